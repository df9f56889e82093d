import {type FoundSailor, TIES} from '@sailtrack/core/api/social';
import {foldCode, foldName} from '@sailtrack/core/text';
import {type InferResult, sql, type SqlBool} from 'kysely';
import type {Db} from '../database';
import {isOneOf} from '../database/isOneOf';
import {isLike} from '../database/like';
import {fetchPage} from '../http/paging';
import type {Viewer} from '../http/types';
import {toListedSailor, visibleSailors} from './lists';
import {tiesOf} from './ties';

const MAX_SUGGESTIONS = 10;

const otherSailors = (db: Db, viewerId: string) =>
  visibleSailors(db, viewerId)
    .where('users.id', '!=', viewerId)
    .leftJoin(tiesOf(viewerId), 'ties.id', 'users.id')
    .select([
      'ties.closeness',
      sql<SqlBool>`exists (select 1 from follows
        where "followerId" = users.id and "followeeId" = ${viewerId} and status = 'accepted')`.as(
        'followsMe',
      ),
    ]);

/** `codes` choose among a sailor's boats. */
const describe = async (
  db: Db,
  viewer: Viewer,
  rows: InferResult<ReturnType<typeof otherSailors>>,
  codes: string[] = [],
): Promise<FoundSailor[]> => {
  const ids = rows.map(({id}) => id);
  const boats = await db
    .selectFrom('boats')
    .select(['ownerId', 'className', 'sailNumber', 'searchCodes'])
    .where(isOneOf(db, 'ownerId', ids))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  const hits = ({searchCodes}: (typeof boats)[number]) =>
    codes.filter(code => searchCodes.includes(code)).length;
  boats.sort((a, b) => hits(b) - hits(a));
  return rows.map(row => ({
    ...toListedSailor(viewer, row),
    followsMe: !!row.followsMe,
    tie: row.closeness === null ? null : TIES[row.closeness],
    boat: boats.find(({ownerId}) => ownerId === row.id) ?? null,
  }));
};

const nameIsLike = (pattern: string, words: string) =>
  isLike('users.searchName', pattern, words);

const ownsBoatLike = (code: string) =>
  sql<boolean>`users.id in (select "ownerId" from boats where ${isLike('searchCodes', '%?%', code)})`;

/**
 * Sailors with every word in their name, or in a boat's class or sail number. First come names that
 * begin so, then those with a later word that does, then exact classes and numbers.
 */
export const searchSailors = async (
  db: Db,
  viewer: Viewer,
  typed: string,
  cursor?: string,
) => {
  const name = foldName(typed);
  const words = name.split(' ');
  const codes = words.map(word => foldCode(word) || word);
  const matches = otherSailors(db, viewer.id).where(({and, or}) =>
    and(
      words.map((word, i) =>
        or([nameIsLike('%?%', word), ownsBoatLike(codes[i])]),
      ),
    ),
  );
  const rank = sql<string>`(case
    when ${nameIsLike('?%', name)} then '0' when ${nameIsLike('% ?%', name)} then '1'
    when users.id in (select "ownerId" from boats
      where ${isLike('searchCodes', '? %', codes.join(''))} or ${isLike('searchCodes', '% ?', codes.join(''))}) then '2'
    else '3' end || substr(users."searchName", 1, 100))`;
  const {items, next} = await fetchPage(matches, {
    by: [rank, 'users.id'],
    direction: 'asc',
    cursor,
  });
  return {items: await describe(db, viewer, items, codes), next};
};

/** The sailors most closely tied to the viewer, of those not yet followed. */
export const suggestSailors = async (db: Db, viewer: Viewer) => {
  const rows = await otherSailors(db, viewer.id)
    .where('ties.id', 'is not', null)
    // The join's own column. By any other, PostgreSQL expects one row, and pairs every sailor with every tie.
    .where('mine.followeeId', 'is', null)
    .orderBy('ties.closeness')
    .orderBy('users.searchName')
    .orderBy('users.id')
    .limit(MAX_SUGGESTIONS)
    .execute();
  return {items: await describe(db, viewer, rows), next: null};
};
