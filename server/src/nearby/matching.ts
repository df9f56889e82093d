import {LONGEST_VISIT_MS, secondsTogether} from '@sailtrack/core/nearby';
import {sql} from 'kysely';
import {mayBePaired, sailMatchableFor} from '../access';
import type {Context} from '../context';
import type {Db} from '../database';
import {prepared} from '../database/prepared';
import {selectSails} from '../sails/selection';
import {presencesOf} from './presences';

/** The sails that may have been together with this one, and itself. The index reads only that water and time. */
const selectVisitors = (db: Db, sailId: string) =>
  db
    .selectFrom('sailVisits as one')
    // In SQLite a cross join fixes the order of the tables.
    .crossJoin('sailVisits as other')
    .select('other.sailId')
    .where('one.sailId', '=', sailId)
    .where(
      sql<boolean>`other.square = one.square
        and other."fromMs" between one."fromMs" - ${sql.lit(LONGEST_VISIT_MS)} and one."toMs"
        and other."toMs" >= one."fromMs"`,
    );

const readCandidates = prepared((db, viewerId: string, sailId: string) =>
  selectSails(db, viewerId, 'others')
    .select(['sails.userId', 'sails.eventId'])
    .select(sailMatchableFor(viewerId).as('isMatchable'))
    .where('sails.id', 'in', selectVisitors(db, sailId)),
);

/** Who sailed with this sail, as this viewer may be told now, longest together first. With no one, it is one query. */
export const sailsNear = async (
  ctx: Context,
  viewerId: string,
  sailId: string,
) => {
  const visible = await readCandidates(ctx.db, viewerId, sailId);
  const sail = visible.find(({id}) => id === sailId);
  const others = visible.filter(other => sail && mayBePaired(sail, other));
  if (!sail || others.length === 0) {
    return [];
  }
  const presences = await presencesOf(ctx, viewerId, [sail, ...others]);
  const own = presences.get(sailId);
  return others
    .flatMap(({id, userId}) => {
      const theirs = presences.get(id);
      const togetherS = own && theirs && secondsTogether(own, theirs);
      return togetherS ? {id, userId, togetherS} : [];
    })
    .sort((a, b) => b.togetherS - a.togetherS || (a.id < b.id ? 1 : -1));
};
