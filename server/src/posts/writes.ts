import type {PostChanges, PostUpload} from '@sailtrack/core/api/social';
import {narrowerOf} from '@sailtrack/core/privacy';
import {isoTime} from '@sailtrack/core/time';
import {lockUser} from '../accounts/queries';
import {newerChanges} from '../changes';
import type {Context} from '../context';
import type {Db} from '../database';
import {toFlag} from '../database/columns';
import {ApiError, notFound, orNotFound} from '../errors';
import {removeUnusedPhotos} from '../media/photos';
import {ownPhotoId} from '../media/queries';

const latestMs = new WeakMap<Context, number>();

/** Never the same twice, so that posts made within a millisecond keep their order. */
const postingTime = (ctx: Context) => {
  const ms = Math.max(Date.now(), (latestMs.get(ctx) ?? 0) + 1);
  latestMs.set(ctx, ms);
  return isoTime(ms);
};

const wasDeleted = async (db: Db, userId: string, id: string) =>
  !!(await db
    .selectFrom('deletedPosts')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst());

const requireOwnSail = async (db: Db, userId: string, id: string) =>
  orNotFound(
    await db
      .selectFrom('sails')
      .select('visibility')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirst(),
  );

const setPhotos = async (
  trx: Db,
  userId: string,
  postId: string,
  links: string[],
) => {
  await trx.deleteFrom('postPhotos').where('postId', '=', postId).execute();
  for (const [position, link] of links.entries()) {
    const photoId = await ownPhotoId(trx, userId, link);
    await trx
      .insertInto('postPhotos')
      .values({postId, position, photoId})
      .execute();
  }
};

/** Runs a change to a post after any other of its author's, then deletes the photos that it let go. */
const changing = async (
  ctx: Context,
  userId: string,
  id: string,
  change: (trx: Db) => Promise<void>,
) => {
  const photos = await ctx.db.transaction().execute(async trx => {
    await lockUser(trx, userId);
    const former = await trx
      .selectFrom('postPhotos')
      .select('photoId')
      .where('postId', '=', id)
      .execute();
    await change(trx);
    return former;
  });
  await removeUnusedPhotos(
    ctx,
    photos.map(({photoId}) => photoId),
  );
};

/** Creates the post, or replaces it unless it has been edited since. Its place in feeds stays. */
export const savePost = (
  ctx: Context,
  userId: string,
  id: string,
  {changedAt, ...post}: PostUpload,
) =>
  changing(ctx, userId, id, async trx => {
    if (await wasDeleted(trx, userId, id)) {
      throw new ApiError('deleted', 'That post has been deleted.');
    }
    const stored = await trx
      .selectFrom('posts')
      .select(['userId', 'sailId', 'visibility', 'changeTimes'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (stored && stored.userId !== userId) {
      throw notFound();
    }
    // As one field: an old text must never meet a newer choice of sail, and so of audience.
    const {changes, changeTimes} = newerChanges(stored?.changeTimes ?? '{}', {
      changedAt,
      post,
    });
    if (!changes.post) {
      return;
    }
    const {photoUrls, visibility, ...content} = changes.post;
    const sail = content.sailId
      ? await requireOwnSail(trx, userId, content.sailId)
      : undefined;
    const fields = {
      ...content,
      visibility: narrowerOf(
        visibility ?? stored?.visibility,
        sail?.visibility,
      ),
    };
    await (
      stored
        ? trx
            .updateTable('posts')
            .set({...fields, changeTimes})
            .where('id', '=', id)
        : trx.insertInto('posts').values({
            ...fields,
            changeTimes,
            id,
            userId,
            createdAt: postingTime(ctx),
          })
    ).execute();
    await setPhotos(trx, userId, id, photoUrls);
    if (stored && stored.sailId !== content.sailId) {
      // They were moments of the other sail.
      await trx
        .updateTable('comments')
        .set({at: null})
        .where('postId', '=', id)
        .execute();
    }
  });

export const updatePost = (
  db: Db,
  userId: string,
  id: string,
  requested: PostChanges,
) =>
  db.transaction().execute(async trx => {
    await lockUser(trx, userId);
    const stored = orNotFound(
      await trx
        .selectFrom('posts')
        .select('changeTimes')
        .where('id', '=', id)
        .where('userId', '=', userId)
        .executeTakeFirst(),
    );
    const {
      changes: {commentsOff},
      changeTimes,
    } = newerChanges(stored.changeTimes, requested);
    if (commentsOff !== undefined) {
      await trx
        .updateTable('posts')
        .set({commentsOff: toFlag(commentsOff), changeTimes})
        .where('id', '=', id)
        .execute();
    }
  });

/** The id stays taken, so that a late retry cannot bring the post back. */
export const deletePost = (ctx: Context, userId: string, id: string) =>
  changing(ctx, userId, id, async trx => {
    if (!(await wasDeleted(trx, userId, id))) {
      orNotFound(
        await trx
          .deleteFrom('posts')
          .where('id', '=', id)
          .where('userId', '=', userId)
          .returning('id')
          .executeTakeFirst(),
      );
      await trx.insertInto('deletedPosts').values({userId, id}).execute();
    }
  });
