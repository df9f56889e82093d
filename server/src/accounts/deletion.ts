import type {Context} from '../context';
import {eraseDeletedRows} from '../database';
import {removePhotoFile} from '../media/files';
import {queueRevocations} from '../providers/revocations';
import {removeTrack} from '../sails/tracks';
import {lockUser} from './queries';

/**
 * The schema's foreign keys decide what goes with the user and what stays for other people. Tracks
 * and photos follow one by one; were that cut short, housekeeping would finish it.
 */
export const deleteAccount = async ({db, config}: Context, userId: string) => {
  const {sails, photos} = await db.transaction().execute(async trx => {
    await lockUser(trx, userId);
    const owned = {
      sails: await trx
        .selectFrom('sails')
        .select('trackId')
        .where('userId', '=', userId)
        .execute(),
      photos: await trx
        .selectFrom('media')
        .select('id')
        .where('userId', '=', userId)
        .execute(),
    };
    await queueRevocations(trx, userId);
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    return owned;
  });
  for (const {id} of photos) {
    await removePhotoFile(config, id);
  }
  for (const {trackId} of sails) {
    await removeTrack(db, trackId);
  }
  await eraseDeletedRows(db);
};
