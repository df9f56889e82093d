import {isoTime} from '@sailtrack/core/time';
import {type AnswerTable, postOpenTo} from '../access';
import {type Db, lockRows} from '../database';
import {orNotFound} from '../errors';
import {recount} from './tally';

export const requireOpenPost = async (db: Db, viewerId: string, id: string) =>
  orNotFound(
    await db
      .selectFrom('posts')
      .select(['id', 'userId', 'sailId', 'commentsOff'])
      .where('id', '=', id)
      .where(postOpenTo(viewerId))
      .executeTakeFirst(),
  );

/** Runs a change to a post's cheers or comments after any other, and counts them again. */
export const answering = (
  db: Db,
  postId: string,
  change: (trx: Db) => Promise<unknown>,
) =>
  db.transaction().execute(async trx => {
    await trx
      .selectFrom('posts')
      .select('id')
      .where('id', '=', postId)
      .$call(lockRows(trx))
      .execute();
    await change(trx);
    await recount(trx, [postId]);
  });

/** Now, but after all that the post has had, so that those within a millisecond keep their order. */
export const answerTime = async (
  trx: Db,
  table: AnswerTable,
  postId: string,
) => {
  const last = await trx
    .selectFrom(table)
    .select('createdAt')
    .where('postId', '=', postId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return isoTime(
    Math.max(Date.now(), last ? Date.parse(last.createdAt) + 1 : 0),
  );
};
