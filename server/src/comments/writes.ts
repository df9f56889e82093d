import type {NewComment} from '@sailtrack/core/api/comments';
import {answerShown} from '../access';
import type {Context} from '../context';
import type {Db} from '../database';
import {ApiError, notFound} from '../errors';
import {notify} from '../notices/notify';
import {answering, answerTime, requireOpenPost} from '../posts/answering';
import {momentsOf} from './moments';
import {selectComments} from './views';

/** The writers of so many of the latest comments hear of the next. */
const CONVERSATION = 20;

const findStored = (db: Db, id: string) =>
  db
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .select(['postId', 'comments.userId', 'posts.userId as postAuthorId'])
    .where('comments.id', '=', id)
    .executeTakeFirst();

const wasDeletedBy = async (db: Db, userIds: string[], id: string) =>
  !!(await db
    .selectFrom('deletedComments')
    .select('id')
    .where('userId', 'in', userIds)
    .where('id', '=', id)
    .executeTakeFirst());

const latestWriters = async (db: Db, postId: string) => {
  const comments = await db
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .select('comments.userId')
    .where('postId', '=', postId)
    .where(answerShown('comments'))
    .orderBy('comments.createdAt', 'desc')
    .limit(CONVERSATION)
    .execute();
  return comments.map(({userId}) => userId);
};

/** It only creates: a repeat changes nothing, and a deleted id stays deleted. */
export const addComment = async (
  ctx: Context,
  userId: string,
  postId: string,
  id: string,
  {text, at}: NewComment,
) => {
  const {sailId} = await requireOpenPost(ctx.db, userId, postId);
  const {pin} = await momentsOf(ctx, userId, at ? sailId : null);
  await answering(ctx.db, postId, async trx => {
    const post = await requireOpenPost(trx, userId, postId);
    if (await wasDeletedBy(trx, [userId, post.userId], id)) {
      throw new ApiError('deleted', 'That comment has been deleted.');
    }
    const stored = await findStored(trx, id);
    if (stored?.userId === userId && stored.postId === postId) {
      return;
    }
    if (stored) {
      throw notFound();
    }
    if (post.commentsOff) {
      throw new ApiError('comments_off', 'Comments on this post are off.');
    }
    const told = [post.userId, ...(await latestWriters(trx, postId))].filter(
      each => each !== userId,
    );
    const createdAt = await answerTime(trx, 'comments', postId);
    await trx
      .insertInto('comments')
      .values({id, postId, userId, text, ...pin(at ?? null), createdAt})
      .execute();
    await notify(
      trx,
      told,
      {kind: 'comment', sailorId: userId, postId, commentId: id},
      createdAt,
    );
  });
};

const markDeleted = (db: Db, userId: string, id: string) =>
  db
    .insertInto('deletedComments')
    .values({userId, id})
    .onConflict(conflict => conflict.doNothing())
    .execute();

/** For its author, even one who no longer sees the post, and for the post's. Says whether it was theirs to delete. */
export const deleteComment = async (db: Db, userId: string, id: string) => {
  const stored = await findStored(db, id);
  if (!stored || ![stored.userId, stored.postAuthorId].includes(userId)) {
    return false;
  }
  await answering(db, stored.postId, async trx => {
    await trx.deleteFrom('comments').where('id', '=', id).execute();
    await markDeleted(trx, userId, id);
  });
  return true;
};

/** Even an id that has not arrived yet is marked as deleted: its comment may still be on the way. */
export const deleteOrRefuse = async (
  db: Db,
  userId: string,
  postId: string,
  id: string,
) => {
  if (
    (await deleteComment(db, userId, id)) ||
    (await wasDeletedBy(db, [userId], id))
  ) {
    return;
  }
  await requireOpenPost(db, userId, postId);
  if (
    await selectComments(db, userId)
      .where('comments.id', '=', id)
      .where('postId', '=', postId)
      .executeTakeFirst()
  ) {
    throw new ApiError(
      'forbidden',
      "Only its author, or the post's, deletes a comment.",
    );
  }
  await markDeleted(db, userId, id);
  throw notFound();
};
