import type {Season} from '@sailtrack/core/api/sails';
import type {Context} from '../context';
import {selectHistory} from './history';
import {rebuildSummaries} from './summaries';

/** The stale sails that one visitor waits for: about 25 of three hours. */
const MAX_REBUILT_POINTS = 270_000;
/** What a sail costs however short it is, in points. */
const OVERHEAD_POINTS = 1000;

const firstWithin = <Row extends {points: number}>(
  rows: Row[],
  maxPoints: number,
) => {
  let spent = 0;
  return rows.filter(({points}) => {
    const fits = spent < maxPoints;
    spent += points + OVERHEAD_POINTS;
    return fits;
  });
};

/**
 * A sailor's totals for each year (UTC) with a sail, newest first, from what this viewer may see.
 * A sail that is still stale counts only for its owner: its old figures include what is now hidden.
 */
export const seasonsSeenBy = async (
  ctx: Context,
  viewerId: string,
  userId: string,
  maxPoints = MAX_REBUILT_POINTS,
): Promise<Season[]> => {
  const rows = await selectHistory(ctx, viewerId, userId)
    .innerJoin('tracks', 'tracks.id', 'sails.trackId')
    .select([
      'tracks.points',
      'stored.sailId as freshId',
      'latest.sailId as latestId',
      'latest.startedAt',
      'latest.distanceNm',
      'latest.durationS',
    ])
    .orderBy('sails.revision', 'desc')
    .execute();
  const stale = rows.filter(row => row.latestId && !row.freshId);
  const rebuilt = await rebuildSummaries(ctx, viewerId, [
    ...rows.filter(row => !row.latestId),
    ...firstWithin(stale, maxPoints),
  ]);

  const seasons = new Map<number, Season>();
  for (const row of rows) {
    const {startedAt, distanceNm, durationS} = rebuilt.get(row.id) ?? row;
    const counts = row.freshId || rebuilt.has(row.id) || viewerId === userId;
    if (counts && startedAt) {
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
