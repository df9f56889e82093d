import {setImmediate as letOthersRun} from 'node:timers/promises';
import pLimit from 'p-limit';
import type {Db} from '../database';
import type {App} from '../http/types';
import {findSource, selectSails} from './selection';
import {summaryOf} from './summaries';

/** The sails of this sailor whose summary someone may ask for and is stale. Others' come first. */
async function* staleSources(db: Db, userId: string) {
  for (const audience of ['others', 'owner'] as const) {
    const stale = await selectSails(db, userId, audience)
      .where('sails.userId', '=', userId)
      .where('stored.sailId', 'is', null)
      .$if(audience === 'others', sails =>
        sails.where('sails.visibility', '!=', 'private'),
      )
      .orderBy('sails.revision', 'desc')
      .execute();
    for (const {id} of stale) {
      yield findSource(db, userId, id, audience);
    }
  }
}

/** Everyone with a sail or, given a user, they and whoever has sailed their boats. */
const sailorsOf = (db: Db, userId = '') =>
  db
    .selectFrom('sails')
    .select('userId')
    .distinct()
    .$if(!!userId, sails =>
      sails.where(eb =>
        eb('userId', '=', userId).or('boatOwnerId', '=', userId),
      ),
    )
    .execute();

/**
 * Rebuilds stale summaries in the background, one at a time: a user's once their changes have
 * paused, and everyone's after a start. What is stale is read from the database, so a kill loses nothing.
 */
export const rebuildStaleSummaries = (app: App) => {
  const {ctx} = app;
  const timers = new Map<string | undefined, NodeJS.Timeout>();
  const oneAtATime = pLimit(1);
  const warn = (err: unknown) => app.log.warn({err}, 'summary_not_rebuilt');
  let isClosing = false;

  const rebuild = async (sailorId: string) => {
    for await (const source of staleSources(ctx.db, sailorId)) {
      if (isClosing) {
        return;
      }
      if (source) {
        await summaryOf(ctx, source).catch(warn);
      }
    }
  };

  const sweep = async (userId?: string) => {
    timers.delete(userId);
    for (const sailor of await sailorsOf(ctx.db, userId)) {
      await letOthersRun();
      if (!isClosing) {
        await oneAtATime(rebuild, sailor.userId);
      }
    }
  };

  const schedule = (userId?: string) => {
    clearTimeout(timers.get(userId));
    const start = () => sweep(userId).catch(warn);
    timers.set(userId, setTimeout(start, ctx.config.rebuildDelayMs).unref());
  };

  app.addHook('onReady', async () => schedule());

  app.addHook('onResponse', ({routeOptions, viewer}, reply, done) => {
    if (routeOptions.config.outdatesSummaries && reply.statusCode < 300) {
      schedule(viewer.id);
    }
    done();
  });

  app.addHook('preClose', async () => {
    isClosing = true;
    timers.forEach(clearTimeout);
    await oneAtATime(() => {});
  });
};
