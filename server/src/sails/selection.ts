import {SUMMARY_VERSION} from '@sailtrack/core/summary';
import {sql} from 'kysely';
import {sailVisibleTo} from '../access';
import type {Db} from '../database';
import type {Audience} from '../database/tables/sails';

/**
 * The sails that a viewer may see, each joined to its summary for that viewer. The join is on all
 * that a summary is made from, so a stale one is simply not found.
 */
export const selectSails = (db: Db, viewerId: string, as?: Audience) => {
  const audience = as
    ? sql.lit(as)
    : sql<Audience>`case when sails."userId" = ${viewerId} then 'owner' else 'others' end`;
  const madeFrom = sql<string>`sails."editsVersion" ||
    case when ${audience} = 'owner' then ''
    else ':' || sailor."zoneVersion" || ':' || coalesce("boatOwner"."zoneVersion", -1) end`;
  return db
    .selectFrom('sails')
    .innerJoin('users as sailor', 'sailor.id', 'sails.userId')
    .leftJoin('users as boatOwner', 'boatOwner.id', 'sails.boatOwnerId')
    .leftJoin('sailSummaries as stored', join =>
      join
        .onRef('stored.sailId', '=', 'sails.id')
        .on('stored.audience', '=', audience)
        .on('stored.version', '=', sql.lit(SUMMARY_VERSION))
        .on('stored.madeFrom', '=', madeFrom),
    )
    .where(sailVisibleTo(viewerId))
    .select(['sails.id', audience.as('audience'), madeFrom.as('madeFrom')]);
};

export const LISTED_COLUMNS = [
  'sails.userId',
  'sails.title',
  'sails.visibility',
  'sails.boatId',
  'sails.sailNumber',
  'sails.eventId',
  'stored.summary',
] as const;

/** One sail, with all that is needed to cut its track. */
export const findSource = (
  db: Db,
  viewerId: string,
  id: string,
  as?: Audience,
) =>
  selectSails(db, viewerId, as)
    .innerJoin('tracks', 'tracks.id', 'sails.trackId')
    .select(LISTED_COLUMNS)
    .select([
      'sails.trackId',
      'sails.edits',
      'sails.boatOwnerId',
      'sails.keptCircles',
      'tracks.chunks',
      'sailor.displayName',
      'sailor.photoId',
      'sailor.zone as sailorZone',
      'boatOwner.zone as boatOwnerZone',
    ])
    .where('sails.id', '=', id)
    .executeTakeFirst();

export type Source = NonNullable<Awaited<ReturnType<typeof findSource>>>;
