import {sql} from 'kysely';
import type {Context} from '../context';
import {unlessGone} from '../errors';
import type {App} from '../http/types';
import {maxBytesOf, readTrack} from '../sails/tracks';
import {storeVisits} from '../sails/visits';

/** About a second's work. */
const SAILS_AT_ONCE = 50;

/** Gives visits to the newest sails that an earlier release stored without. Resolves to whether there were any. */
export const addMissingVisits = async ({db, workers}: Context) => {
  const sails = await db
    .selectFrom('sails')
    .innerJoin('tracks', 'tracks.id', 'sails.trackId')
    .select(['sails.id', 'trackId', 'chunks'])
    .where('hasVisits', '=', sql.lit(0))
    .orderBy('sails.createdAt', 'desc')
    .limit(SAILS_AT_ONCE)
    .execute();
  for (const sail of sails) {
    const visits = await workers
      .run('findVisits', maxBytesOf(sail), async () => ({
        trackJson: await readTrack(db, sail),
      }))
      .catch(unlessGone);
    await db.transaction().execute(async trx => {
      // Whoever sets the flag stores them: a request or another process may be at it too.
      const claimed = await trx
        .updateTable('sails')
        .set({hasVisits: 1})
        .where('id', '=', sail.id)
        .where('hasVisits', '=', 0)
        .returning('edits')
        .executeTakeFirst();
      if (claimed && visits) {
        await storeVisits(trx, sail.id, visits, JSON.parse(claimed.edits));
      }
    });
  }
  return sails.length > 0;
};

export const addMissingVisitsAfterStart = (app: App) => {
  let isClosing = false;
  let work: Promise<void> | undefined;
  const addAll = async () => {
    while (!isClosing && (await addMissingVisits(app.ctx)));
  };
  const timer = setTimeout(() => {
    work = addAll().catch(err => app.log.warn({err}, 'visits_not_added'));
  }, app.ctx.config.rebuildDelayMs).unref();

  app.addHook('preClose', async () => {
    isClosing = true;
    clearTimeout(timer);
    await work;
  });
};
