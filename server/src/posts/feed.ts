import {type RawBuilder, sql} from 'kysely';
import {followedBy} from '../access';
import type {Db} from '../database';
import {prepared} from '../database/prepared';
import {readCursor, selectPage, toPage} from '../http/paging';
import {NEWEST_FIRST, visiblePosts} from './selection';

// A feed can be read in two ways. By author, it costs one index look-up for each sailor followed.
// By time, it costs a look at everyone's posts until a page is full, which is soon when the viewer
// follows many. Neither depends on how many posts there are, nor on how far down the page is.

const MANY_FOLLOWS = 300;
/** How far the reading by time goes before it gives way, in case the many are all quiet. */
const RECENT_POSTS = 2000;

const followPastMany = prepared((db, viewerId: string) =>
  db
    .selectFrom('follows')
    .select('followeeId')
    .where('followerId', '=', viewerId)
    .where('status', '=', sql.lit('accepted'))
    .limit(sql.lit(1))
    .offset(sql.lit(MANY_FOLLOWS)),
);

const byAuthor = (viewerId: string) =>
  sql<boolean>`posts."userId" in (
    select "followeeId" from follows where "followerId" = ${viewerId} and status = 'accepted'
    union all select ${viewerId})`;

const byTime = (viewerId: string, [createdAt]: string[]) => {
  const below = createdAt ? sql`where "createdAt" <= ${createdAt}` : sql``;
  return sql<boolean>`posts."createdAt" >= coalesce((
      select "createdAt" from posts ${below}
      order by "createdAt" desc limit 1 offset ${sql.lit(RECENT_POSTS)}), '')
    and (posts."userId" = ${viewerId} or ${followedBy(viewerId, 'posts.userId')})`;
};

const feedReader = (
  ofFollowed: (viewerId: string, after: string[]) => RawBuilder<boolean>,
) =>
  prepared((db, viewerId: string, ...after: string[]) =>
    selectPage(
      visiblePosts(db, viewerId).where(ofFollowed(viewerId, after)),
      NEWEST_FIRST,
      after,
    ),
  );

const readByAuthor = feedReader(byAuthor);
const readByTime = feedReader(byTime);

/** The ids on one page of a viewer's feed: their own posts and those of the sailors they follow. */
export const feedPage = async (db: Db, viewerId: string, cursor?: string) => {
  const after = readCursor(cursor);
  const followsMany = (await followPastMany(db, viewerId)).length > 0;
  const recent = followsMany
    ? toPage(await readByTime(db, viewerId, ...after))
    : null;
  return recent?.next
    ? recent
    : toPage(await readByAuthor(db, viewerId, ...after));
};
