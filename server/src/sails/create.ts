import {NO_EDITS} from '@sailtrack/core/analysis';
import type {SailReceipt} from '@sailtrack/core/api/sails';
import {isoNow} from '@sailtrack/core/time';
import type {Db} from '../database';
import {ApiError, notFound} from '../errors';
import type {ParsedUpload} from '../workers/parseUpload';
import {boatColumns} from './boat';
import {TRACK_CHUNK_BYTES} from './limits';
import {revising} from './revisions';
import {storeTrack} from './tracks';
import {storeVisits} from './visits';

/** The receipt for an earlier upload under this id, if there was one. */
const earlierReceipt = async (db: Db, userId: string, id: string) => {
  const sail = await db
    .selectFrom('sails')
    .innerJoin('tracks', 'tracks.id', 'sails.trackId')
    .select(['sails.userId', 'tracks.points'])
    .where('sails.id', '=', id)
    .executeTakeFirst();
  if (sail?.userId === userId) {
    return {id, points: sail.points};
  }
  if (sail) {
    throw notFound();
  }
  const deleted = await db
    .selectFrom('deletedSails')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (deleted) {
    throw new ApiError('deleted', 'That sail has been deleted.');
  }
};

/** Only ever creates: a repeat changes nothing, and gets the first upload's receipt. */
export const createSail = async (
  db: Db,
  userId: string,
  id: string,
  {settings, analysis, track, visits}: ParsedUpload,
): Promise<SailReceipt> => {
  // A long track goes ahead, chunk by chunk, to keep the transaction short. Housekeeping removes
  // one that no sail comes to refer to.
  const goesAhead =
    track.bytes.length > TRACK_CHUNK_BYTES &&
    !(await earlierReceipt(db, userId, id));
  const stored = goesAhead ? await storeTrack(db, track) : undefined;

  return revising(db, userId, async (trx, revision) => {
    const earlier = await earlierReceipt(trx, userId, id);
    if (earlier) {
      return earlier;
    }
    const {title, visibility, boatId, sailNumber, eventId, ...edits} = settings;
    const boat = await boatColumns(trx, userId, boatId ?? null);
    const {trackId} = stored ?? (await storeTrack(trx, track));
    await trx
      .insertInto('sails')
      .values({
        id,
        userId,
        trackId,
        title,
        visibility,
        eventId,
        ...boat,
        sailNumber: sailNumber ?? boat.sailNumber,
        edits: JSON.stringify({...NO_EDITS, ...edits}),
        editsVersion: 0,
        revision,
        hasVisits: 1,
        createdAt: isoNow(),
      })
      .execute();
    await storeVisits(trx, id, visits, edits);
    if (analysis) {
      await trx
        .insertInto('sailAnalyses')
        .values({sailId: id, analysis})
        .execute();
    }
    return {id, points: track.points};
  });
};
