import {randomUUID} from 'node:crypto';
import type {Page} from '@sailtrack/core/api/common';
import {type Account, type Client, ok} from './client';

/** Returns the post's id. */
export const publish = async (author: Account, fields = {}) => {
  const id = randomUUID();
  await ok(
    author.put(`/posts/${id}`, {
      type: 'training',
      text: 'Flat water',
      ...fields,
    }),
  );
  return id;
};

export const cheer = (sailor: Client, postId: string) =>
  ok(sailor.put(`/posts/${postId}/cheer`));

export const comment = (
  sailor: Client,
  postId: string,
  fields = {},
  id: string = randomUUID(),
) =>
  ok(
    sailor.put(`/posts/${postId}/comments/${id}`, {
      text: 'Why the turn?',
      ...fields,
    }),
  );

export const follow = (follower: Account, followee: Account) =>
  ok(follower.put(`/users/${followee.id}/follow`));

/** The ids on every page of a list. */
export const idsIn = async (
  viewer: Client,
  path: string,
  afterPage = async () => {},
) => {
  const ids: string[] = [];
  let cursor: string | null = '';
  do {
    const query: string =
      cursor && `${path.includes('?') ? '&' : '?'}cursor=${cursor}`;
    const page = await ok(viewer.call<Page<{id: string}>>('GET', path + query));
    ids.push(...page.items.map(({id}) => id));
    cursor = page.next;
    await afterPage();
  } while (cursor);
  return ids;
};
