import {randomUUID} from 'node:crypto';
import {setImmediate as letOthersRun} from 'node:timers/promises';
import {isoNow} from '@sailtrack/core/time';
import type {Db} from '../database';
import {orNotFound} from '../errors';
import type {ParsedUpload} from '../workers/parseUpload';
import {TRACK_CHUNK_BYTES} from './limits';

interface StoredTrack {
  trackId: string;
  chunks: number;
}

export const maxBytesOf = ({chunks}: StoredTrack) => chunks * TRACK_CHUNK_BYTES;

/** SQLite works on the main thread, so other requests get a turn between chunks. */
async function* positions(chunks: number) {
  for (let position = 0; position < chunks; position++) {
    if (position > 0) {
      await letOthersRun();
    }
    yield position;
  }
}

export const storeTrack = async (
  db: Db,
  {bytes, points}: ParsedUpload['track'],
): Promise<StoredTrack> => {
  const trackId = randomUUID();
  const chunks = Math.ceil(bytes.length / TRACK_CHUNK_BYTES);
  await db
    .insertInto('tracks')
    .values({id: trackId, points, chunks, createdAt: isoNow()})
    .execute();
  for await (const position of positions(chunks)) {
    const start = position * TRACK_CHUNK_BYTES;
    await db
      .insertInto('trackChunks')
      .values({
        trackId,
        position,
        bytes: bytes.subarray(start, start + TRACK_CHUNK_BYTES),
      })
      .execute();
  }
  return {trackId, chunks};
};

/** The track's JSON. */
export const readTrack = async (db: Db, {trackId, chunks}: StoredTrack) => {
  const pieces = [];
  for await (const position of positions(chunks)) {
    const chunk = await db
      .selectFrom('trackChunks')
      .select('bytes')
      .where('trackId', '=', trackId)
      .where('position', '=', position)
      .executeTakeFirst();
    pieces.push(orNotFound(chunk).bytes);
  }
  return Buffer.concat(pieces);
};

export const removeTrack = async (db: Db, trackId: string) => {
  const track = await db
    .selectFrom('tracks')
    .select('chunks')
    .where('id', '=', trackId)
    .executeTakeFirst();
  for await (const position of positions(track?.chunks ?? 0)) {
    await db
      .deleteFrom('trackChunks')
      .where('trackId', '=', trackId)
      .where('position', '=', position)
      .execute();
  }
  await db.deleteFrom('tracks').where('id', '=', trackId).execute();
};
