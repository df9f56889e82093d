import type {LatLon} from '@sailtrack/core/geo';
import type {Visibility} from '@sailtrack/core/limits';
import {type Circle, isHidden, widerThan} from '@sailtrack/core/privacy';
import {
  type Course,
  courseCrosses,
  type Layout,
  type Progress,
} from '@sailtrack/core/race';
import {isoNow} from '@sailtrack/core/time';
import {sql, type SqlBool} from 'kysely';
import type {Db} from './database';
import {isOneOf} from './database/isOneOf';
import {orNotFound} from './errors';

// Who may see what. The rules are SQL conditions, so that a list is filtered before it is paged.
// A `column` names a user id in the query that uses the condition, such as 'posts.userId'.

/** A block works both ways. An id comes twice where each has blocked the other. */
export const acrossBlocks = (viewerId: string) =>
  sql<{
    id: string;
  }>`select "blockedId" as id from blocks where "blockerId" = ${viewerId}
    union all
    select "blockerId" from blocks where "blockedId" = ${viewerId}`;

export const notBlocked = (viewerId: string, column: string) =>
  sql<boolean>`${sql.ref(column)} not in (${acrossBlocks(viewerId)})`;

/** After a restore, an account may show what its owner has hidden since: see `checkpoints/hold.ts`. */
export const notHeld = (column: string) =>
  sql<boolean>`not exists (
    select 1 from restores where restores."userId" = ${sql.ref(column)} and restores.held = 1)`;

/** Not for followers and crew, who can read things of the viewer's, and so are listed even when held. */
export const sailorVisibleTo = (viewerId: string, column: string) =>
  sql<boolean>`(${sql.ref(column)} = ${viewerId} or (${notBlocked(viewerId, column)} and ${notHeld(column)}))`;

export const followedBy = (viewerId: string, column: string) =>
  sql<boolean>`exists (
    select 1 from follows as followed
    where followed."followerId" = ${viewerId}
      and followed."followeeId" = ${sql.ref(column)}
      and followed.status = 'accepted')`;

const visibleIn = (table: 'sails' | 'posts') => (viewerId: string) => {
  const author = `${table}.userId`;
  const visibility = sql.ref(`${table}.visibility`);
  return sql<boolean>`(${sql.ref(author)} = ${viewerId} or (
    (${visibility} = 'public' or (${visibility} = 'followers' and ${followedBy(viewerId, author)}))
    and ${notBlocked(viewerId, author)} and ${notHeld(author)}))`;
};

/** For a query on `sails`. While the boat's owner is held, a zone that should cut it may be missing. */
export const sailVisibleTo = (viewerId: string) =>
  sql<boolean>`(${visibleIn('sails')(viewerId)}
    and (sails."userId" = ${viewerId} or ${notHeld('sails.boatOwnerId')}))`;

/** For `selectSails`: my own, a followed sailor's, or anyone's where both of us have asked for that. */
export const sailMatchableFor = (viewerId: string) =>
  sql<SqlBool>`(sails."userId" = ${viewerId} or ${followedBy(viewerId, 'sails.userId')}
    or (sailor."matchPublicSails" = 1 and exists (
      select 1 from users where id = ${viewerId} and "matchPublicSails" = 1)))`;

interface VisibleSail {
  userId: string;
  eventId: string | null;
  isMatchable: SqlBool;
}

/** Whether a viewer who may see both sails may also be told that they were together. */
export const mayBePaired = (one: VisibleSail, other: VisibleSail) =>
  one.userId !== other.userId &&
  ((!!one.isMatchable && !!other.isMatchable) ||
    (one.eventId !== null && one.eventId === other.eventId));

/** For a query on `posts`. */
export const postVisibleTo = visibleIn('posts');

/** A post whose sail the viewer may not see is withheld with it. Lists find that out as they read the sail. */
export const postOpenTo = (viewerId: string) =>
  sql<boolean>`(${postVisibleTo(viewerId)} and (posts."sailId" is null
    or exists (select 1 from sails where sails.id = posts."sailId" and ${sailVisibleTo(viewerId)})))`;

/** What answers a post. */
export type AnswerTable = 'cheers' | 'comments';

/**
 * For a query on a post and its cheers or comments: those that a reader in no block gets. One that
 * a block hides from the post's author is hidden from all, since that author could not delete it.
 */
export const answerShown = (table: AnswerTable) => {
  const sailor = sql.ref(`${table}.userId`);
  return sql<boolean>`(${notHeld(`${table}.userId`)}
    and not exists (select 1 from blocks where "blockerId" = posts."userId" and "blockedId" = ${sailor})
    and not exists (select 1 from blocks where "blockedId" = posts."userId" and "blockerId" = ${sailor}))`;
};

export const answerVisibleTo = (viewerId: string, table: AnswerTable) =>
  sql<boolean>`(${sql.ref(`${table}.userId`)} = ${viewerId}
    or (${notBlocked(viewerId, `${table}.userId`)} and ${answerShown(table)}))`;

/** Call with every change of a sail's visibility. Its posts narrow with it, but never widen. */
export const narrowPostsOf = (
  trx: Db,
  sailId: string,
  visibility: Visibility,
) =>
  trx
    .updateTable('posts')
    .set({visibility})
    .where('sailId', '=', sailId)
    .where(isOneOf(trx, 'visibility', widerThan(visibility)))
    .execute();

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
      .where(sailorVisibleTo(viewerId, 'users.id'))
      .executeTakeFirst(),
  );

/** A photo is seen by its uploader, and wherever the profile, boat or post that shows it is. */
export const requireVisiblePhoto = async (
  db: Db,
  viewerId: string,
  id: string,
) =>
  orNotFound(
    await db
      .selectFrom('media')
      .select('id')
      .where('id', '=', id)
      .where(
        sql<boolean>`(media."userId" = ${viewerId}
          or exists (select 1 from users where "photoId" = media.id and ${sailorVisibleTo(viewerId, 'users.id')})
          or exists (select 1 from boats where "photoId" = media.id and ${sailorVisibleTo(viewerId, 'boats.ownerId')})
          or exists (select 1 from "postPhotos" join posts on posts.id = "postId"
            where "photoId" = media.id and ${postVisibleTo(viewerId)}))`,
      )
      .executeTakeFirst(),
  );

export const isClubAdmin = async (db: Db, userId: string, clubId: string) =>
  !!(await db
    .selectFrom('clubAdmins')
    .select('userId')
    .where('clubId', '=', clubId)
    .where('userId', '=', userId)
    .executeTakeFirst());

/** For a query on `registrations` and `events`. See `seesBoat`. */
export const joiningVisibleTo = (viewerId: string) =>
  sql<boolean>`(events."startsAt" <= ${isoNow()} or exists (
    select 1 from positions as sent
    where sent."eventId" = events.id and sent."boatId" = registrations."boatId" and sent."senderId" = ${viewerId}))`;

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
  /** For each user who has sent for it: their zones and the owner's, or `null` while either is held. */
  circlesBySender: Map<string, Circle[] | null>;
}

interface SentPosition extends LatLon {
  senderId: string;
}

/** The circles that cut a sender's positions, live and in replay, or `null` where none may be seen. */
export const circlesAgainst = (
  viewer: RaceViewer,
  {ownerId, circlesBySender}: GuardedBoat,
  {senderId}: SentPosition,
): Circle[] | null => {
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

/**
 * A boat that joins at its berth is listed once it has come out, or at the gun: the time from
 * joining to coming out would measure the way.
 */
export const seesBoat = (
  viewer: RaceViewer,
  boat: GuardedBoat & {seen: LatLon | null; progress: Progress},
  {startsAt}: Course,
) =>
  boat.seen !== null ||
  boat.progress.roundedAt.length > 0 ||
  boat.circlesBySender.has(viewer.id ?? '') ||
  startsAt <= isoNow();

/**
 * The zones in which a boat's positions do not even count for the standings: all but those that the
 * course touched when it joined, of which its sailor was warned. Or an admin could try marks in them.
 */
export const unjudgedCircles = (
  circles: Circle[],
  joinedLayout: Layout | null,
) =>
  joinedLayout
    ? circles.filter(circle => !courseCrosses(joinedLayout, [circle]))
    : [];
