import {createSelector} from '@reduxjs/toolkit';
import type {Follow, ListedSailor} from '@sailtrack/core/api/social';
import {isGone} from '../../client';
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
}

const isMyFollow = ({action}: RelationChange) =>
  action === 'follow' || action === 'unfollow';

const relationChanges = defineOutboxKind<RelationChange>({
  name: 'relation',
  // A follower removed at sea must be gone before that day's sail goes up.
  subject: change =>
    isMyFollow(change) ? `follow:${change.userId}` : PRIVACY_SUBJECT,
  waitsFor: change => (isMyFollow(change) ? [PRIVACY_SUBJECT] : []),
  send: async ({action, userId}, {account, request}) => {
    const [method, url] = CALLS[action];
    await request({method, url: url.replace(':id', userId)}).catch(error => {
      if (!isGone(error)) {
        throw error;
      }
    });
    await reloadShown(account, 'Relation');
  },
});

export const changeRelation = (action: RelationAction, userId: string) =>
  relationChanges.enqueue({action, userId});

/** The changes that are on their way, as questions to lay over what the server says. */
export const selectRelations = createSelector(
  [relationChanges.selectWaiting],
  waiting => {
    const latest = (userId: string, ...among: RelationAction[]) =>
      waiting
        .filter(
          ({payload}) =>
            payload.userId === userId && among.includes(payload.action),
        )
        .at(-1)?.payload.action;

    const followOf = (sailor: ListedSailor): Follow['follow'] => {
      const action = latest(sailor.id, 'follow', 'unfollow', 'block');
      if (action !== 'follow') {
        return action ? 'none' : sailor.follow;
      }
      return sailor.approveFollowers ? 'pending' : 'accepted';
    };

    return {
      followOf,
      justBlocked: (id: string) => latest(id, 'block', 'unblock') === 'block',
      justUnblocked: (id: string) =>
        latest(id, 'block', 'unblock') === 'unblock',
      justUnfollowed: (id: string) =>
        latest(id, 'follow', 'unfollow') === 'unfollow',
      justRemoved: (id: string) => !!latest(id, 'remove'),
      justApproved: (id: string) => !!latest(id, 'approve'),
    };
  },
);

export type Relations = ReturnType<typeof selectRelations>;
