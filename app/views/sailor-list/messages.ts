import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('sailorList', {
  followers: 'Followers',
  following: 'Following',
  requests: 'Follow requests',
  blocked: 'Blocked sailors',
  'followers.empty': 'No followers yet.',
  'following.empty': 'Not following anyone yet.',
  'requests.empty': 'No one is waiting for an answer.',
  'blocked.empty': 'You have blocked no one.',
  approve: 'Approve',
  decline: 'Decline {name}',
  remove: 'Remove',
  waiting: 'Waiting',
  unblock: 'Unblock',
});
