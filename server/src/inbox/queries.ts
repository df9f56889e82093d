import type {Inbox, Notice} from '@sailtrack/core/api/inbox';
import {MAX_TITLE_LENGTH, MAX_UNREAD} from '@sailtrack/core/limits';
import {type InferResult, sql} from 'kysely';
import {toSailor} from '../accounts/queries';
import type {Context} from '../context';
import type {Db} from '../database';
import {prepared} from '../database/prepared';
import {readCursor, selectPage, toPage} from '../http/paging';
import type {Viewer} from '../http/types';
import {cheeredBy, countFor, facesFor} from '../posts/tally';
import {toCheerers} from '../posts/views';
import {noteWhoWasNear} from './nearby';
import {visibleNotices} from './selection';

const readUntil = (viewerId: string) =>
  sql<string>`(select "inboxReadUntil" from users where id = ${viewerId})`;

/** The page is chosen first, so that only its own subjects are looked up. */
const selectNotices = (db: Db, viewerId: string, ...after: string[]) =>
  db
    .selectFrom(
      selectPage(
        visibleNotices(db, viewerId).selectAll(),
        {by: ['notices.createdAt', 'notices.id'], direction: 'desc'},
        after,
      ).as('page'),
    )
    .leftJoin('users as sailor', 'sailor.id', 'page.sailorId')
    .leftJoin('posts', 'posts.id', 'page.postId')
    .leftJoin('sails', join =>
      join.on(
        'sails.id',
        '=',
        sql<string>`coalesce(posts."sailId", page."sailId")`,
      ),
    )
    .leftJoin('comments as said', 'said.id', 'page.commentId')
    .leftJoin('boats', 'boats.id', 'page.boatId')
    .leftJoin('events', 'events.id', 'page.eventId')
    .leftJoin('registrations', join =>
      join
        .onRef('registrations.eventId', '=', 'page.eventId')
        .onRef('registrations.boatId', '=', 'page.boatId'),
    )
    .selectAll('page')
    .select([
      'sailor.displayName',
      'sailor.photoId',
      'said.text',
      'boats.name as boatName',
      'events.name as eventName',
      'registrations.status',
      sql<string>`coalesce(sails.title, substr(posts.text, 1, ${sql.lit(MAX_TITLE_LENGTH)}))`.as(
        'title',
      ),
      sql<number>`${countFor(viewerId, 'cheers')} - ${cheeredBy(viewerId)}`.as(
        'cheers',
      ),
      sql<
        string | null
      >`case when page.kind = 'cheer' then ${facesFor(db, viewerId)} end`.as(
        'faces',
      ),
      readUntil(viewerId).as('readUntil'),
    ])
    .orderBy('page.createdAt', 'desc')
    .orderBy('page.id', 'desc');

const readNotices = prepared(selectNotices);

const countUnread = prepared((db, viewerId: string) =>
  db
    .selectFrom(
      visibleNotices(db, viewerId)
        .select('id')
        .where('createdAt', '>', readUntil(viewerId))
        .orderBy('createdAt', 'desc')
        .limit(sql.lit(MAX_UNREAD))
        .as('unread'),
    )
    .select(({fn}) => fn.countAll<number>().as('unread')),
);

type Row = InferResult<ReturnType<typeof selectNotices>>[number];

/** The route's schema keeps, of these fields, those that the kind has. */
const toNotice = (viewer: Viewer, row: Row) =>
  ({
    ...row,
    unread: row.createdAt > row.readUntil,
    sailor:
      row.sailorId && row.displayName
        ? toSailor(viewer, {
            id: row.sailorId,
            displayName: row.displayName,
            photoId: row.photoId,
          })
        : toCheerers(viewer, row.faces)[0],
    others: row.cheers - 1,
    accepted: row.status === 'accepted',
  }) as Notice;

export const readInbox = async (
  ctx: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Inbox> => {
  const {db} = ctx;
  await noteWhoWasNear(ctx, viewer.id);
  const {items, next} = toPage<Row>(
    await readNotices(db, viewer.id, ...readCursor(cursor)),
  );
  const notices = items.map(row => toNotice(viewer, row));
  const onPage = notices.filter(({unread}) => unread).length;
  const hasAllUnread = !cursor && (!next || onPage < notices.length);
  const [{unread}] = hasAllUnread
    ? [{unread: onPage}]
    : await countUnread(db, viewer.id);
  return {items: notices, next, unread};
};

/** It never goes back, so a late retry unreads nothing; nor past the newest notice, so none is read unseen. */
export const markRead = async (
  db: Db,
  userId: string,
  until: string | null | undefined,
) => {
  const newest = await visibleNotices(db, userId)
    .select('createdAt')
    .where(({eb, and}) => and(until ? [eb('createdAt', '<=', until)] : []))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (newest) {
    await db
      .updateTable('users')
      .set({inboxReadUntil: newest.createdAt})
      .where('id', '=', userId)
      .where('inboxReadUntil', '<', newest.createdAt)
      .execute();
  }
};

export const exportNotices = async (ctx: Context, userId: string) => {
  await noteWhoWasNear(ctx, userId);
  return visibleNotices(ctx.db, userId)
    .selectAll()
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
};
