import {answerVisibleTo} from '../access';
import type {Db} from '../database';
import {fetchPage, mapPage} from '../http/paging';
import type {Viewer} from '../http/types';
import {answering, answerTime, requireOpenPost} from '../posts/answering';
import {toListedSailor, visibleSailors} from '../sailors/lists';

export const cheer = (db: Db, userId: string, postId: string) =>
  answering(db, postId, async trx => {
    await requireOpenPost(trx, userId, postId);
    await trx
      .insertInto('cheers')
      .values({
        userId,
        postId,
        createdAt: await answerTime(trx, 'cheers', postId),
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await trx
      .deleteFrom('deletedCheers')
      .where(({and}) => and({userId, postId}))
      .execute();
  });

/** A sailor can take theirs back even from a post that they no longer see. */
export const takeBackCheer = (db: Db, userId: string, postId: string) =>
  answering(db, postId, async trx => {
    const taken = await trx
      .deleteFrom('cheers')
      .where(({and}) => and({userId, postId}))
      .returning(['userId', 'postId'])
      .executeTakeFirst();
    await (taken
      ? trx.insertInto('deletedCheers').values(taken).execute()
      : requireOpenPost(trx, userId, postId));
  });

export const listCheerers = async (
  db: Db,
  viewer: Viewer,
  postId: string,
  cursor?: string,
) => {
  await requireOpenPost(db, viewer.id, postId);
  const cheerers = visibleSailors(db, viewer.id)
    .innerJoin('cheers', 'cheers.userId', 'users.id')
    .innerJoin('posts', 'posts.id', 'cheers.postId')
    .where('cheers.postId', '=', postId)
    .where(answerVisibleTo(viewer.id, 'cheers'));
  const page = await fetchPage(cheerers, {
    by: ['cheers.createdAt', 'cheers.userId'],
    direction: 'desc',
    cursor,
  });
  return mapPage(page, row => toListedSailor(viewer, row));
};
