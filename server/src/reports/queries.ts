import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import type {NewReport} from '@sailtrack/core/api/social';
import {isoNow} from '@sailtrack/core/time';
import {postOpenTo, postVisibleTo} from '../access';
import {lockUser} from '../accounts/queries';
import {selectComments} from '../comments/views';
import type {Context} from '../context';
import type {Db} from '../database';
import {orNotFound} from '../errors';
import {removeUnusedPhotos} from '../media/photos';

const photoIdsOf = async (db: Db, of: 'post' | 'report', id: string) => {
  const photos = await db
    .selectFrom(`${of}Photos`)
    .select('photoId')
    .where(`${of}Id`, '=', id)
    .orderBy('position')
    .execute();
  return photos.map(({photoId}) => photoId);
};

export const reportedPhotoIds = (db: Db, reportId: string) =>
  photoIdsOf(db, 'report', reportId);

/** What is reported, as it is now. Blocking someone does not stop their report of a profile. */
const evidenceFor = async (
  trx: Db,
  reporterId: string,
  {userId, postId, commentId}: NewReport,
) => {
  const {displayName, photoId} = await lockUser(trx, userId);
  if (commentId) {
    const comment = await selectComments(trx, reporterId)
      .clearSelect()
      .select(['postId', 'comments.text'])
      .where('comments.id', '=', commentId)
      .where('comments.userId', '=', userId)
      .where(postOpenTo(reporterId))
      .executeTakeFirst();
    return {...orNotFound(comment), displayName, commentId, photoIds: []};
  }
  if (!postId) {
    return {displayName, postId: null, photoIds: photoId ? [photoId] : []};
  }
  const post = await trx
    .selectFrom('posts')
    .leftJoin('sails', 'sails.id', 'posts.sailId')
    .select(['text', 'sailId', 'title as sailTitle'])
    .where('posts.id', '=', postId)
    .where('posts.userId', '=', userId)
    .where(postVisibleTo(reporterId))
    .executeTakeFirst();
  return {
    ...orNotFound(post),
    displayName,
    postId,
    commentId: null,
    photoIds: await photoIdsOf(trx, 'post', postId),
  };
};

/** A second report replaces the first, unless what it is about has changed in between. */
export const fileReport = (db: Db, reporterId: string, report: NewReport) =>
  db.transaction().execute(async trx => {
    const {photoIds, ...copy} = await evidenceFor(trx, reporterId, report);
    const earlier = await trx
      .selectFrom('reports')
      .select('id')
      .where(({and}) => and({...copy, reporterId, userId: report.userId}))
      .execute();
    for (const {id} of earlier) {
      if (isDeepStrictEqual(await reportedPhotoIds(trx, id), photoIds)) {
        await trx.deleteFrom('reports').where('id', '=', id).execute();
      }
    }
    const reportId = randomUUID();
    await trx
      .insertInto('reports')
      .values({
        ...report,
        ...copy,
        id: reportId,
        reporterId,
        createdAt: isoNow(),
      })
      .execute();
    for (const [position, photoId] of photoIds.entries()) {
      await trx
        .insertInto('reportPhotos')
        .values({reportId, position, photoId})
        .execute();
    }
  });

/** Also deletes the photos that only they still kept. Resolves to the number closed. */
export const closeReports = async (
  ctx: Context,
  which: {id: string} | {postId: string; commentId: null} | {commentId: string},
) => {
  const reports = await ctx.db
    .selectFrom('reports')
    .select('id')
    .where(({and}) => and(which))
    .execute();
  for (const {id} of reports) {
    const photoIds = await reportedPhotoIds(ctx.db, id);
    await ctx.db.deleteFrom('reports').where('id', '=', id).execute();
    await removeUnusedPhotos(ctx, photoIds);
  }
  return reports.length;
};
