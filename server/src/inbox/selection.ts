import type {NoticeKind} from '@sailtrack/core/limits';
import {type RawBuilder, sql} from 'kysely';
import {
  answerShown,
  isAboard,
  notHeld,
  postOpenTo,
  sailorVisibleTo,
} from '../access';
import type {Db} from '../database';

/** A count, not `exists`, which PostgreSQL may answer by going through the whole table once. */
const has = (rows: RawBuilder<unknown>) =>
  sql`(select count(*) from ${rows}) > 0`;

/** For each kind, whether its subject is still there for this viewer. */
const standing = (
  viewerId: string,
): Record<NoticeKind, RawBuilder<unknown>> => {
  const follow = (status: string) =>
    has(
      sql`follows where "followerId" = notices."sailorId" and "followeeId" = ${viewerId} and status = ${sql.lit(status)}`,
    );
  const aboard = has(
    sql`boats where id = notices."boatId" and ${isAboard(viewerId)} and ${notHeld('boats.ownerId')}`,
  );
  return {
    // `recount` retracts it.
    cheer: sql`true`,
    comment: has(sql`comments join posts on posts.id = comments."postId"
      where comments.id = notices."commentId" and ${postOpenTo(viewerId)} and ${answerShown('comments')}`),
    follow: follow('accepted'),
    request: follow('pending'),
    crew: aboard,
    entry: sql`${aboard} and ${has(sql`registrations
      where "eventId" = notices."eventId" and "boatId" = notices."boatId" and status != 'pending'`)}`,
    results: sql`${aboard} and ${has(sql`events where id = notices."eventId" and status = 'official'`)}`,
    // `noteWhoWasNear` has just seen to it.
    nearby: sql`true`,
  };
};

export const visibleNotices = (db: Db, viewerId: string) => {
  const cases = Object.entries(standing(viewerId)).map(
    ([kind, stands]) => sql`when ${sql.lit(kind)} then ${stands}`,
  );
  return db.selectFrom('notices').where('notices.userId', '=', viewerId)
    .where(sql<boolean>`case
      when notices."sailorId" is null or ${sailorVisibleTo(viewerId, 'notices.sailorId')}
      then case notices.kind ${sql.join(cases, sql` `)} end end`);
};
