import {sql} from 'kysely';
import type {Db} from './database';
import {isOneOf} from './database/isOneOf';
import {orNotFound} from './errors';

// Who may see what. The rules are SQL conditions, so that a list is filtered before it is paged.
// A `column` names a user id in the query that uses the condition, such as 'posts.userId'.

/** A block works both ways. */
export const notBlocked = (viewerId: string, column: string) =>
  sql<boolean>`not exists (
    select 1 from blocks
    where (blocks."blockerId" = ${viewerId} and blocks."blockedId" = ${sql.ref(column)})
       or (blocks."blockedId" = ${viewerId} and blocks."blockerId" = ${sql.ref(column)}))`;

export const followedBy = (viewerId: string, column: string) =>
  sql<boolean>`exists (
    select 1 from follows as followed
    where followed."followerId" = ${viewerId}
      and followed."followeeId" = ${sql.ref(column)}
      and followed.status = 'accepted')`;

/** For a query on `sails`. */
export const sailVisibleTo = (viewerId: string) =>
  sql<boolean>`(sails."userId" = ${viewerId} or (
    (sails.visibility = 'public'
      or (sails.visibility = 'followers' and ${followedBy(viewerId, 'sails.userId')}))
    and ${notBlocked(viewerId, 'sails.userId')}))`;

/** For a query on `boats`: those that the user owns or crews. */
export const isAboard = (userId: string) =>
  sql<boolean>`boats.id in (
    select id from boats where "ownerId" = ${userId}
    union all
    select "boatId" from crew where "userId" = ${userId})`;

export const findBoatAboard = (db: Db, userId: string, boatId: string) =>
  db
    .selectFrom('boats')
    .selectAll()
    .where('id', '=', boatId)
    .where(isAboard(userId))
    .executeTakeFirst();

export const requireBoatAboard = async (
  db: Db,
  userId: string,
  boatId: string,
) => orNotFound(await findBoatAboard(db, userId, boatId));

export const requireVisibleUser = async (
  db: Db,
  viewerId: string,
  userId: string,
) =>
  orNotFound(
    await db
      .selectFrom('users')
      .select(['id', 'displayName', 'photoId', 'approveFollowers'])
      .where('id', '=', userId)
      .where(notBlocked(viewerId, 'users.id'))
      .executeTakeFirst(),
  );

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
