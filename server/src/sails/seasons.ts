import {seasonShare, sumSeasons} from '@sailtrack/core/summary';
import type {Context} from '../context';
import {selectHistory} from './history';
import {rebuildSummaries} from './summaries';

/**
 * A sailor's seasons, from the sails that this viewer may see. They are always whole: a sail whose
 * edits or zones have changed is waited for, while one of an earlier version counts as it stands.
 */
export const seasonsSeenBy = async (
  ctx: Context,
  viewerId: string,
  userId: string,
) => {
  const rows = await selectHistory(ctx, viewerId, userId)
    .select([
      'latest.madeFrom as latestFrom',
      'latest.year',
      'latest.distanceNm',
      'latest.hours',
    ])
    .execute();
  const shares = [];
  const outdated = [];
  for (const {id, madeFrom, latestFrom, year, distanceNm, hours} of rows) {
    if (latestFrom !== madeFrom) {
      outdated.push({id});
    } else if (year !== null && distanceNm !== null && hours !== null) {
      shares.push({year, sails: 1, distanceNm, hours});
    }
  }
  const rebuilt = await rebuildSummaries(ctx, viewerId, outdated);
  return sumSeasons([
    ...shares,
    ...[...rebuilt.values()]
      .filter(sail => sail.startedAt !== null)
      .map(seasonShare),
  ]);
};
