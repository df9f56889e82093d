import {MAX_FACES} from '@sailtrack/core/limits';
import {sql} from 'kysely';
import {
  acrossBlocks,
  answerShown,
  type AnswerTable,
  notBlocked,
} from '../access';
import {type Db, isPostgres, lockRows} from '../database';
import {isOneOf} from '../database/isOneOf';
import {notify, retract} from '../notices/notify';

// A post keeps its counts, so that reading one costs the same with 5,000 cheers as with 5.

/** The kept count, put right for the few sailors whom this viewer sees differently from everyone else. */
export const countFor = (viewerId: string, table: AnswerTable) =>
  sql<number>`cast(${sql.ref(`posts.${table}`)} + coalesce((
    select sum((
      select count(*) filter (where "userId" = ${viewerId}) - count(*) filter (where ${answerShown(table)})
      from ${sql.table(table)} where "userId" = apart.id and "postId" = posts.id))
    from (${acrossBlocks(viewerId)}
      union select "userId" from restores where "userId" = ${viewerId} and held = 1) as apart), 0) as integer)`;

export const cheeredBy = (viewerId: string) =>
  sql<number>`(select count(*) from cheers where "userId" = ${viewerId} and "postId" = posts.id)`;

export type Face = [id: string, displayName: string, photoId: string | null];

/** `Face[]` in JSON, or `null`: the latest who cheered, the viewer aside. */
export const facesFor = (db: Db, viewerId: string) => {
  const [list, row] = isPostgres(db)
    ? ['json_agg', 'json_build_array']
    : ['json_group_array', 'json_array'];
  return sql<string | null>`case when posts.cheers > 0 then (
    select cast(${sql.raw(list)}(${sql.raw(row)}(id, "displayName", "photoId")) as text) from (
      select users.id, "displayName", "photoId" from cheers join users on users.id = cheers."userId"
      where "postId" = posts.id and cheers."userId" != ${viewerId}
        and ${notBlocked(viewerId, 'cheers.userId')} and ${answerShown('cheers')}
      order by cheers."createdAt" desc, cheers."userId" desc limit ${sql.lit(MAX_FACES)}) as faces) end`;
};

const shown = (table: AnswerTable) =>
  sql`from ${sql.table(table)} where "postId" = posts.id and ${answerShown(table)}`;

/** Call with every change to a post's cheers or comments, or to whether they are shown. */
export const recount = async (trx: Db, postIds: string[]) => {
  const chosen = isOneOf(trx, 'id', postIds);
  await trx
    .selectFrom('posts')
    .select('id')
    .where(chosen)
    .orderBy('id')
    .$call(lockRows(trx))
    .execute();
  const posts = await trx
    .updateTable('posts')
    .set({
      cheers: sql`(select count(*) ${shown('cheers')})`,
      comments: sql`(select count(*) ${shown('comments')})`,
    })
    .where(chosen)
    .returning([
      'id',
      'userId',
      sql<
        string | null
      >`(select "createdAt" ${shown('cheers')} and "userId" != posts."userId"
        order by "createdAt" desc limit 1)`.as('cheeredAt'),
    ])
    .execute();
  // One notice stands for all of a post's cheers, and has the time of the latest that is left.
  for (const {id: postId, userId, cheeredAt} of posts) {
    const fact = {kind: 'cheer', postId} as const;
    await (cheeredAt
      ? notify(trx, [userId], fact, cheeredAt)
      : retract(trx, fact));
  }
};

/** The ids of the posts, or of one author's, that a sailor has cheered or commented on. */
export const postsAnsweredBy = async (
  db: Db,
  userId: string,
  authorId?: string,
) => {
  const posts = await db
    .selectFrom('posts')
    .select('id')
    .where(
      sql<boolean>`id in (select "postId" from cheers where "userId" = ${userId}
      union all select "postId" from comments where "userId" = ${userId})`,
    )
    .where(({and}) => and(authorId ? {userId: authorId} : {}))
    .execute();
  return posts.map(({id}) => id);
};
