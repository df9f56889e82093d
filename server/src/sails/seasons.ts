import type {Season} from '@sailtrack/core/api/sails';
import type {Context} from '../context';
import {selectHistory} from './history';
import {rebuildSummaries} from './summaries';

/** Past these, the most recently changed, a stale sail counts with the figures that it last showed. */
const MAX_STALE_REBUILDS = 20;

/** A sailor's totals for each year (UTC) with a sail, newest first, from what this viewer may see. */
export const seasonsSeenBy = async (
  ctx: Context,
  viewerId: string,
  userId: string,
): Promise<Season[]> => {
  const rows = await selectHistory(ctx, viewerId, userId)
    .select([
      'stored.sailId as freshId',
      'latest.sailId as latestId',
      'latest.startedAt',
      'latest.distanceNm',
      'latest.durationS',
    ])
    .orderBy('sails.revision')
    .execute();
  const stale = rows.filter(row => row.latestId && !row.freshId);
  const rebuilt = await rebuildSummaries(ctx, viewerId, [
    ...rows.filter(row => !row.latestId),
    ...stale.slice(-MAX_STALE_REBUILDS),
  ]);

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
