import type {Context} from '../context';
import {selectSails} from './selection';
import {rebuildSummaries} from './summaries';

/**
 * A sailor's sails as this viewer sees them, each also joined to its `latest` summary, stale or
 * not. A change of zone makes every summary stale at once, and no visitor can wait for them all.
 */
export const selectHistory = (ctx: Context, viewerId: string, userId: string) =>
  selectSails(ctx.db, viewerId)
    .leftJoin('sailSummaries as latest', join =>
      join
        .onRef('latest.sailId', '=', 'sails.id')
        .on('latest.audience', '=', viewerId === userId ? 'owner' : 'others'),
    )
    .where('sails.userId', '=', userId);

/** Gives a `latest` summary to each sail that has never had one. */
export const summariseNewSails = async (
  ctx: Context,
  viewerId: string,
  userId: string,
) => {
  const sails = await selectHistory(ctx, viewerId, userId)
    .where('latest.sailId', 'is', null)
    .execute();
  await rebuildSummaries(ctx, viewerId, sails);
};
