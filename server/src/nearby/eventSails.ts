import type {EventSail} from '@sailtrack/core/api/nearby';
import {isoTime, MINUTE_MS} from '@sailtrack/core/time';
import type {Context} from '../context';
import {requireEventRow} from '../events/queries';
import type {Viewer} from '../http/types';
import {sailsWithOwners} from '../sails/views';

/** A sail that begins later lacks too much of the race to stand for its boat. */
const LATEST_BEGINNING_MS = 10 * MINUTE_MS;

/** For each accepted boat, the saved sail of this race of which the viewer may see most. */
export const eventSails = async (
  ctx: Context,
  viewer: Viewer,
  eventId: string,
): Promise<EventSail[]> => {
  const {startsAt} = await requireEventRow(ctx.db, eventId);
  const begunBy = isoTime(Date.parse(startsAt) + LATEST_BEGINNING_MS);
  const entered = await ctx.db
    .selectFrom('sails')
    .innerJoin('registrations as entry', join =>
      join
        .onRef('entry.eventId', '=', 'sails.eventId')
        .onRef('entry.boatId', '=', 'sails.boatId'),
    )
    .select('sails.id')
    .where('sails.eventId', '=', eventId)
    .where('entry.status', '=', 'accepted')
    .orderBy('sails.id')
    .execute();
  const racing = (await sailsWithOwners(ctx, viewer, entered))
    .filter(sail => sail.startedAt !== null)
    .filter(
      ({startedAt, endedAt}) => startedAt <= begunBy && endedAt > startsAt,
    )
    .sort((a, b) => a.points - b.points);
  return [...new Map(racing.map(sail => [sail.boatId, sail])).values()];
};
