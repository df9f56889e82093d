import {LONGEST_VISIT_MS, secondsTogether} from '@sailtrack/core/nearby';
import {sql} from 'kysely';
import {mayBePaired, sailMatchableFor} from '../access';
import type {Context} from '../context';
import type {Db} from '../database';
import {isOneOf} from '../database/isOneOf';
import {selectSails} from '../sails/selection';
import {presencesOf} from './presences';

/** Every pair that may have been together, with one of these sails first. The index reads only that water and time. */
const selectCandidates = (db: Db, sailIds: string[]) =>
  db
    .selectFrom('sailVisits as one')
    // In SQLite a cross join fixes the order of the tables.
    .crossJoin('sailVisits as other')
    .select(['one.sailId as oneId', 'other.sailId as otherId'])
    .distinct()
    .where(isOneOf(db, 'one.sailId', sailIds))
    .where(
      sql<boolean>`other.square = one.square
        and other."fromMs" between one."fromMs" - ${sql.lit(LONGEST_VISIT_MS)} and one."toMs"
        and other."toMs" >= one."fromMs"
        and other."sailId" != one."sailId"`,
    );

/** Of the candidates, those that the viewer may be told of, and whose visible parts were together. */
const confirm = async (
  ctx: Context,
  viewerId: string,
  candidates: {oneId: string; otherId: string}[],
) => {
  if (candidates.length === 0) {
    return [];
  }
  const ids = new Set(candidates.flatMap(pair => [pair.oneId, pair.otherId]));
  const rows = await selectSails(ctx.db, viewerId, 'others')
    .select(['sails.userId', 'sails.eventId'])
    .select(sailMatchableFor(viewerId).as('isMatchable'))
    .where(isOneOf(ctx.db, 'sails.id', ids))
    .execute();
  const visible = new Map(rows.map(sail => [sail.id, sail]));
  const pairs = candidates.flatMap(({oneId, otherId}) => {
    const [one, other] = [visible.get(oneId), visible.get(otherId)];
    return one && other && mayBePaired(one, other) ? {one, other} : [];
  });
  const presences = await presencesOf(ctx, viewerId, [
    ...new Set(pairs.flatMap(({one, other}) => [one, other])),
  ]);
  return pairs.flatMap(({one, other}) => {
    const [mine, theirs] = [presences.get(one.id), presences.get(other.id)];
    const togetherS = mine && theirs && secondsTogether(mine, theirs);
    return togetherS ? {one, other, togetherS} : [];
  });
};

/** Who sailed with this sail, as this viewer may be told now, longest together first. */
export const sailsNear = async (
  ctx: Context,
  viewerId: string,
  sailId: string,
) => {
  const candidates = await selectCandidates(ctx.db, [sailId]).execute();
  return (await confirm(ctx, viewerId, candidates))
    .map(({other: {id, userId}, togetherS}) => ({id, userId, togetherS}))
    .sort((a, b) => b.togetherS - a.togetherS || (a.id < b.id ? 1 : -1));
};
