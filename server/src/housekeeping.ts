import {DAY_MS, HOUR_MS, isoNow} from '@sailtrack/core/time';
import type {Context} from './context';
import type {App} from './http/types';
import {removeUnusedPhotos} from './media/photos';
import {sendRevocations} from './providers/revocations';
import {removeTrack} from './sails/tracks';

/** A phone may upload a post's photos, and then find no signal for the post itself. */
const UNUSED_PHOTO_LIFE_MS = 30 * DAY_MS;

/** Removes what has expired, and what an upload or a deletion left behind when it was cut short. */
export const tidyUp = async (ctx: Context) => {
  const {db} = ctx;
  for (const table of [
    'sessionTokens',
    'sessions',
    'deletedSessions',
    'passwordResets',
    'appleRevocations',
  ] as const) {
    await db.deleteFrom(table).where('expiresAt', '<', isoNow()).execute();
  }
  const strayTracks = await db
    .selectFrom('tracks')
    .leftJoin('sails', 'sails.trackId', 'tracks.id')
    .select('tracks.id')
    .where('sails.id', 'is', null)
    .where('tracks.createdAt', '<', isoNow(-HOUR_MS))
    .execute();
  for (const {id} of strayTracks) {
    await removeTrack(db, id);
  }
  await removeUnusedPhotos(ctx, {
    uploadedBefore: isoNow(-UNUSED_PHOTO_LIFE_MS),
  });
  await sendRevocations(ctx);
};

export const scheduleHousekeeping = (app: App) => {
  const timer = setInterval(() => {
    tidyUp(app.ctx).catch(err => app.log.error({err}, 'housekeeping_failed'));
  }, HOUR_MS).unref();
  app.addHook('preClose', async () => clearInterval(timer));
};
