import {sql} from 'kysely';
import {followedBy} from '../access';
import type {Db} from '../database';
import {readCursor} from '../http/paging';
import {newestFirst, visiblePosts} from './views';

// A feed can be read in two ways. By author, it costs one index look-up for each sailor followed.
// By time, it costs a look at everyone's posts until a page is full, which is soon when the viewer
// follows many. Neither depends on how many posts there are, nor on how far down the page is.

const MANY_FOLLOWS = 300;
/** How far the reading by time goes before it gives way, in case the many are all quiet. */
const RECENT_POSTS = 2000;

const followsMany = async (db: Db, viewerId: string) =>
  !!(await db
    .selectFrom('follows')
    .select('followeeId')
    .where('followerId', '=', viewerId)
    .limit(1)
    .offset(MANY_FOLLOWS)
    .executeTakeFirst());

const pageByAuthor = (db: Db, viewerId: string, cursor?: string) =>
  newestFirst(
    visiblePosts(db, viewerId).where(
      sql<boolean>`posts."userId" in (
        select "followeeId" from follows where "followerId" = ${viewerId} and status = 'accepted'
        union all select ${viewerId})`,
    ),
    cursor,
  );

const pageByTime = (db: Db, viewerId: string, cursor?: string) => {
  const below = cursor
    ? sql`where "createdAt" <= ${readCursor(cursor)[0]}`
    : sql``;
  return newestFirst(
    visiblePosts(db, viewerId)
      .where(
        sql<boolean>`posts."createdAt" >= coalesce((
          select "createdAt" from posts ${below}
          order by "createdAt" desc limit 1 offset ${sql.lit(RECENT_POSTS)}), '')`,
      )
      .where(
        sql<boolean>`(posts."userId" = ${viewerId} or ${followedBy(viewerId, 'posts.userId')})`,
      ),
    cursor,
  );
};

/** The ids on one page of a viewer's feed: their own posts and those of the sailors they follow. */
export const feedPage = async (db: Db, viewerId: string, cursor?: string) => {
  const recent =
    (await followsMany(db, viewerId)) &&
    (await pageByTime(db, viewerId, cursor));
  return recent && recent.next ? recent : pageByAuthor(db, viewerId, cursor);
};
