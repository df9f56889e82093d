import type {Db} from '../database';
import {isOneOf} from '../database/isOneOf';
import {ApiError} from '../http/errors';

/** Someone on a socket. It outlasts their token, but not the session that gave it. */
export interface Onlooker {
  userId: string;
  sessionId: string;
}

export const sessionEnded = () =>
  new ApiError(
    'unauthorized',
    'The token has expired or its session has ended.',
  );

export const liveSessionIds = async (db: Db, onlookers: Onlooker[]) => {
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where(
      isOneOf(db, 'id', new Set(onlookers.map(({sessionId}) => sessionId))),
    )
    .execute();
  return new Set(sessions.map(({id}) => id));
};

export const NO_ONE: ReadonlySet<string> = new Set();

/** The blocks that these users are part of, as whom each side may not see. */
export const blocksOf = async (db: Db, userIds: string[]) => {
  const blocks = await db
    .selectFrom('blocks')
    .select(['blockerId', 'blockedId'])
    .where(({or}) =>
      or([
        isOneOf(db, 'blockerId', userIds),
        isOneOf(db, 'blockedId', userIds),
      ]),
    )
    .execute();
  const unseen = new Map<string, Set<string>>();
  const hide = (from: string, userId: string) =>
    unseen.set(from, (unseen.get(from) ?? new Set<string>()).add(userId));
  for (const {blockerId, blockedId} of blocks) {
    hide(blockerId, blockedId);
    hide(blockedId, blockerId);
  }
  return unseen;
};

export const blockedWith = async (db: Db, userId: string) =>
  (await blocksOf(db, [userId])).get(userId) ?? NO_ONE;
