import type {Season} from '@sailtrack/core/api/sails';
import type {Context} from '../context';
import {selectSails} from './selection';
import {rebuildSummaries} from './summaries';

/** A sailor's totals for each year (UTC) with a sail, newest first, from what this viewer may see. */
export const seasonsSeenBy = async (
  ctx: Context,
  viewerId: string,
  userId: string,
): Promise<Season[]> => {
  const rows = await selectSails(ctx.db, viewerId)
    .select([
      'stored.sailId',
      'stored.startedAt',
      'stored.distanceNm',
      'stored.durationS',
    ])
    .where('sails.userId', '=', userId)
    .orderBy('sails.revision')
    .execute();
  const stale = rows.filter(row => !row.sailId);
  const rebuilt = await rebuildSummaries(ctx, viewerId, stale);

  const seasons = new Map<number, Season>();
  for (const row of rows) {
    const {startedAt, distanceNm, durationS} = rebuilt.get(row.id) ?? row;
    if (startedAt) {
      const year = new Date(startedAt).getUTCFullYear();
      const season = seasons.get(year);
      seasons.set(year, {
        year,
        sails: (season?.sails ?? 0) + 1,
        distanceNm: (season?.distanceNm ?? 0) + (distanceNm ?? 0),
        hours: (season?.hours ?? 0) + (durationS ?? 0) / 3600,
      });
    }
  }
  return [...seasons.values()].sort((a, b) => b.year - a.year);
};
