import {lockUser} from '../accounts/queries';
import type {Context} from '../context';
import {eraseDeletedRows} from '../database';
import {eraseDisownedPhotos} from '../media/photos';
import {postsAnsweredBy, recount} from '../posts/tally';
import {queueRevocations} from '../providers/revocations';
import {keepBerthHidden} from '../sails/boat';
import {removeTrack} from '../sails/tracks';
import {markSessionsDeleted} from '../sessions/tokens';

/**
 * The schema's foreign keys decide what goes with the user and what stays for other people. Tracks
 * and photos follow one by one; were that cut short, housekeeping would finish it.
 */
export const deleteAccount = async (ctx: Context, userId: string) => {
  const {db} = ctx;
  const tracks = await db.transaction().execute(async trx => {
    await lockUser(trx, userId);
    await queueRevocations(trx, userId);
    await markSessionsDeleted(trx, userId);
    const sails = await trx
      .deleteFrom('sails')
      .where('userId', '=', userId)
      .returning('trackId')
      .execute();
    await keepBerthHidden(trx, userId);
    const answered = await postsAnsweredBy(trx, userId);
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    await recount(trx, answered);
    return sails;
  });
  await eraseDisownedPhotos(ctx);
  for (const {trackId} of tracks) {
    await removeTrack(db, trackId);
  }
  await eraseDeletedRows(db);
};
