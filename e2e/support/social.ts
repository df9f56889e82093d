import {randomUUID} from 'node:crypto';
import type {SailUpload} from '@sailtrack/core/api/sails';
import type {PostUpload} from '@sailtrack/core/api/social';
import type {Account} from './accounts';

export const follow = (follower: Account, {user}: Account) =>
  follower.call('PUT', `/users/${user.id}/follow`);

export const publish = (author: Account, post: Partial<PostUpload>) =>
  author.call('PUT', `/posts/${randomUUID()}`, {type: 'training', ...post});

/** Uploads a sail and posts it. Returns the sail's id. */
export const postSail = async (sailor: Account, sail: SailUpload) => {
  const sailId = randomUUID();
  await sailor.call('PUT', `/sails/${sailId}`, sail);
  await publish(sailor, {sailId});
  return sailId;
};
