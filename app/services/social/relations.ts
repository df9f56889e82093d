import type {Sailor} from '@sailtrack/core/api/accounts';
import type {Notice} from '@sailtrack/core/api/inbox';
import type {FoundSailor, ListedSailor} from '@sailtrack/core/api/social';
import remove from 'lodash/remove';
import {unlessGone} from '../../client';
import type {SailorListName} from '../../store/socialApi';
import type {RootState} from '../../store/store';
import {defineOutboxKind, PRIVACY_SUBJECT} from '../outbox';
import {reloadShown} from './reload';

const CALLS = {
  follow: ['PUT', '/users/:id/follow'],
  unfollow: ['DELETE', '/users/:id/follow'],
  approve: ['PUT', '/me/followers/:id'],
  remove: ['DELETE', '/me/followers/:id'],
  block: ['PUT', '/users/:id/block'],
  unblock: ['DELETE', '/users/:id/block'],
} as const;

export type RelationAction = keyof typeof CALLS;

interface RelationChange {
  action: RelationAction;
  userId: string;
  /** To list while the change waits. Version 1 did not store it. */
  sailor?: Sailor;
}

const isMyFollow = ({action}: RelationChange) =>
  action === 'follow' || action === 'unfollow';

export const relationChanges = defineOutboxKind<RelationChange>({
  name: 'relation',
  // A follower removed at sea must be gone before that day's sail goes up.
  subject: change =>
    isMyFollow(change) ? `follow:${change.userId}` : PRIVACY_SUBJECT,
  waitsFor: change => (isMyFollow(change) ? [PRIVACY_SUBJECT] : []),
  merge: (_, newer) => (isMyFollow(newer) ? newer : null),
  privacyChange: ({action, sailor}) =>
    action === 'follow' || action === 'unfollow'
      ? null
      : {type: action, name: sailor?.displayName},
  send: async ({action, userId}, {account, request}) => {
    const [method, url] = CALLS[action];
    await request({method, url: url.replace(':id', userId)}).catch(unlessGone);
    await reloadShown(account, 'Relation');
  },
});

export const changeRelation = (
  action: RelationAction,
  {id, displayName, photoUrl}: Sailor,
) =>
  relationChanges.enqueue({
    action,
    userId: id,
    sailor: {id, displayName, photoUrl},
  });

export const selectShownSailor = relationChanges.layOver(
  (_, sailor: ListedSailor) => sailor,
  (sailor, {payload: {action, userId}}) => {
    if (userId === sailor.id && action === 'follow') {
      sailor.follow = sailor.approveFollowers ? 'pending' : 'accepted';
    } else if (userId === sailor.id && ['unfollow', 'block'].includes(action)) {
      sailor.follow = 'none';
    }
  },
);

/** What takes a sailor off each list of mine, and off any other. */
const LEAVING: Record<SailorListName['list'] | 'other', RelationAction[]> = {
  followers: ['block', 'remove'],
  requests: ['block', 'remove', 'approve'],
  following: ['block'],
  blocked: ['unblock'],
  other: ['block'],
};

export type ShownSailor = ListedSailor &
  Partial<FoundSailor> & {waiting?: boolean};

const selectListed = relationChanges.layOver(
  (_, sailors: ShownSailor[], _list: keyof typeof LEAVING) => sailors,
  (sailors, {payload: {action, userId, sailor}}, _, list) => {
    if (LEAVING[list].includes(action)) {
      remove(sailors, {id: userId});
    } else if (list === 'blocked' && action === 'block' && sailor) {
      remove(sailors, {id: userId});
      sailors.unshift({
        ...sailor,
        follow: 'none',
        approveFollowers: false,
        waiting: true,
      });
    }
  },
);

const NONE: ShownSailor[] = [];

/** `undefined` while nothing is known of the list. */
export const selectShownSailors = (
  state: RootState,
  sailors: ListedSailor[] | undefined,
  list: keyof typeof LEAVING,
) => {
  const shown = selectListed(state, sailors ?? NONE, list);
  return sailors || shown.length > 0 ? shown : undefined;
};

export const selectShownNotices = relationChanges.layOver(
  (_, notices: Notice[] | undefined) => notices,
  (notices, {payload: {action, userId}}) =>
    remove(
      notices ?? [],
      notice =>
        'sailor' in notice &&
        notice.sailor.id === userId &&
        (action === 'block' ||
          (action === 'approve' && notice.kind === 'request') ||
          (action === 'remove' && ['follow', 'request'].includes(notice.kind))),
    ),
);
