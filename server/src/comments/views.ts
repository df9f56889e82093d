import type {Comment, SailComments} from '@sailtrack/core/api/comments';
import type {InferResult} from 'kysely';
import {answerVisibleTo, postOpenTo} from '../access';
import {toSailor} from '../accounts/queries';
import type {Context} from '../context';
import type {Db} from '../database';
import {orNotFound} from '../errors';
import {fetchPage} from '../http/paging';
import type {Viewer} from '../http/types';
import {requireOpenPost} from '../posts/answering';
import {findSource} from '../sails/selection';
import {momentsOf} from './moments';

const PAGE_SIZE = 50;
const MAX_PINS = 200;

/** The caller sees to it that the post is open to the viewer. */
export const selectComments = (db: Db, viewerId: string) =>
  db
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .innerJoin('users', 'users.id', 'comments.userId')
    .selectAll('comments')
    .select(['posts.sailId', 'users.displayName', 'users.photoId'])
    .where(answerVisibleTo(viewerId, 'comments'));

type Row = InferResult<ReturnType<typeof selectComments>>[number];

/** The rows are all on one sail, or on none. */
const toComments = async (
  ctx: Context,
  viewer: Viewer,
  rows: Row[],
): Promise<Comment[]> => {
  const {seen} = await momentsOf(
    ctx,
    viewer.id,
    rows.find(({at}) => at)?.sailId ?? null,
  );
  return rows.map(row => ({
    id: row.id,
    postId: row.postId,
    userId: row.userId,
    author: toSailor(viewer, {...row, id: row.userId}),
    text: row.text,
    at: seen(row),
    createdAt: row.createdAt,
  }));
};

export const findComment = async (ctx: Context, viewer: Viewer, id: string) => {
  const rows = await selectComments(ctx.db, viewer.id)
    .where('comments.id', '=', id)
    .execute();
  return orNotFound((await toComments(ctx, viewer, rows))[0]);
};

export const listComments = async (
  ctx: Context,
  viewer: Viewer,
  postId: string,
  {first, cursor}: {first: 'oldest' | 'newest'; cursor?: string},
) => {
  await requireOpenPost(ctx.db, viewer.id, postId);
  const {items, next} = await fetchPage(
    selectComments(ctx.db, viewer.id).where('postId', '=', postId),
    {
      by: ['comments.createdAt', 'comments.id'],
      direction: first === 'oldest' ? 'asc' : 'desc',
      size: PAGE_SIZE,
      cursor,
    },
  );
  return {items: await toComments(ctx, viewer, items), next};
};

/** Cut to its length only once the hidden moments are out, or the length would tell of them. */
export const listPinned = async (
  ctx: Context,
  viewer: Viewer,
  sailId: string,
): Promise<SailComments> => {
  const {db} = ctx;
  orNotFound(await findSource(db, viewer.id, sailId));
  const post = await db
    .selectFrom('posts')
    .select(['id', 'commentsOff'])
    .where('sailId', '=', sailId)
    .where(postOpenTo(viewer.id))
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  const rows = await selectComments(db, viewer.id)
    .where('posts.sailId', '=', sailId)
    .where(postOpenTo(viewer.id))
    .where('at', 'is not', null)
    .orderBy('comments.createdAt')
    .execute();
  const pinned = (await toComments(ctx, viewer, rows)).filter(({at}) => at);
  return {
    post: post ? {id: post.id, commentsOff: post.commentsOff === 1} : null,
    items: pinned.slice(-MAX_PINS),
    next: null,
  };
};
