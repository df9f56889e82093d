import type {Context} from '../context';
import type {App} from '../http/types';
import {findSource, selectSails} from './selection';
import {summaryOf} from './summaries';

/** The sails, of this user or aboard their boats, whose summary someone may ask for and is stale. */
async function* staleSources({db}: Context, userId: string) {
  const sailors = await db
    .selectFrom('sails')
    .select('userId')
    .distinct()
    .where(eb => eb('userId', '=', userId).or('boatOwnerId', '=', userId))
    .execute();
  for (const audience of ['others', 'owner'] as const) {
    for (const sailor of sailors) {
      const stale = await selectSails(db, sailor.userId, audience)
        .where('sails.userId', '=', sailor.userId)
        .where('stored.sailId', 'is', null)
        .$if(audience === 'others', sails =>
          sails.where('sails.visibility', '!=', 'private'),
        )
        .orderBy('sails.revision', 'desc')
        .execute();
      for (const {id} of stale) {
        yield findSource(db, sailor.userId, id, audience);
      }
    }
  }
}

/**
 * Once a user's changes have paused, their summaries are rebuilt in the background, one at a time.
 * Otherwise the first visitor after a change of zone would wait for every sail to be analysed.
 */
export const warmSummariesAfterChanges = (app: App) => {
  const {ctx} = app;
  const timers = new Map<string, NodeJS.Timeout>();
  let queue = Promise.resolve();
  let isClosing = false;

  const warm = async (userId: string) => {
    for await (const source of staleSources(ctx, userId)) {
      if (isClosing) {
        return;
      }
      if (source) {
        await summaryOf(ctx, source);
      }
    }
  };

  const enqueue = (userId: string) => {
    timers.delete(userId);
    queue = queue
      .then(() => warm(userId))
      .catch(err => app.log.warn({err}, 'summaries_not_warmed'));
  };

  app.addHook('onResponse', ({routeOptions, viewer}, reply, done) => {
    if (routeOptions.config.outdatesSummaries && reply.statusCode < 300) {
      clearTimeout(timers.get(viewer.id));
      timers.set(
        viewer.id,
        setTimeout(enqueue, ctx.config.warmingDelayMs, viewer.id).unref(),
      );
    }
    done();
  });

  app.addHook('preClose', async () => {
    isClosing = true;
    timers.forEach(clearTimeout);
    await queue;
  });
};
