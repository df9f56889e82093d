import type {LatLon} from '@sailtrack/core/geo';
import {type Circle, isHidden} from '@sailtrack/core/privacy';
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

/** For a query on `posts`. One with a sail is seen only where the sail is. */
export const postVisibleTo = (viewerId: string) =>
  sql<boolean>`(case when posts."sailId" is null then ${notBlocked(viewerId, 'posts.userId')}
    else exists (select 1 from sails where sails.id = posts."sailId" and ${sailVisibleTo(viewerId)}) end)`;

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

export const isClubAdmin = async (db: Db, userId: string, clubId: string) =>
  !!(await db
    .selectFrom('clubAdmins')
    .select('userId')
    .where('clubId', '=', clubId)
    .where('userId', '=', userId)
    .executeTakeFirst());

// A race is judged once, in memory, for all who watch it. So its rules are functions.

export interface RaceViewer {
  id: string | null;
  /** Those on the other side of a block. */
  blockedIds: ReadonlySet<string>;
}

/** Any viewer who sends for no boat and is in no block. */
export const ANYONE: RaceViewer = {id: null, blockedIds: new Set()};

/** These users, if they are in a block, and those on its other side, by id. */
export const viewersInBlocks = async (db: Db, userIds: string[]) => {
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
  const viewers = new Map<string, {id: string; blockedIds: Set<string>}>();
  const part = (id: string, otherId: string) => {
    const viewer = viewers.get(id) ?? {id, blockedIds: new Set()};
    viewers.set(id, viewer);
    viewer.blockedIds.add(otherId);
  };
  for (const {blockerId, blockedId} of blocks) {
    part(blockerId, blockedId);
    part(blockedId, blockerId);
  }
  return viewers;
};

export const raceViewer = async (db: Db, id: string): Promise<RaceViewer> =>
  (await viewersInBlocks(db, [id])).get(id) ?? {...ANYONE, id};

export const seesSailor = ({blockedIds}: RaceViewer, id: string | null) =>
  id !== null && !blockedIds.has(id);

export interface GuardedBoat {
  ownerId: string;
  /** For each user who has sent for it: their zones and the owner's. */
  circlesBySender: Map<string, Circle[]>;
}

interface SentPosition extends LatLon {
  senderId: string;
  removed: number;
}

/** The circles that cut a sender's positions, live and in replay, or `null` where none may be seen. */
export const circlesAgainst = (
  viewer: RaceViewer,
  {ownerId, circlesBySender}: GuardedBoat,
  {senderId, removed}: SentPosition,
): Circle[] | null => {
  if (removed) {
    return null;
  }
  if (senderId === viewer.id) {
    return [];
  }
  return seesSailor(viewer, senderId) && seesSailor(viewer, ownerId)
    ? (circlesBySender.get(senderId) ?? null)
    : null;
};

export const seesPosition = (
  viewer: RaceViewer,
  boat: GuardedBoat,
  position: SentPosition,
) => {
  const circles = circlesAgainst(viewer, boat, position);
  return circles !== null && !isHidden(position, circles);
};
