import {layoutAt, toGoM} from '@sailtrack/core/race';
import {findBoatAboard} from '../access';
import {type Db, eraseDeletedRows, lockRows} from '../database';
import {notFound} from '../errors';
import {contenderOf, type KeptStanding} from './judging';
import {loadRaceOf, selectEntries} from './race';

interface EntryKey {
  eventId: string;
  boatId: string;
}

const standingOf = async (trx: Db, {eventId, boatId}: EntryKey) => {
  const entry = selectEntries(trx, eventId).where('boatId', '=', boatId);
  const {event, boats} = await loadRaceOf(trx, eventId, await entry.execute());
  return boats
    .map((boat): KeptStanding => ({
      roundedAt: boat.progress.roundedAt,
      finishedAt: boat.progress.finishedAt,
      untilT: boat.lastT,
      toGoM: toGoM(layoutAt(event, Infinity), contenderOf(boat)),
    }))
    .at(0);
};

/** Deletes those of a boat's positions that match, and keeps what they came to. Resolves to whether there were any. */
const erasePositions = async (
  db: Db,
  key: EntryKey,
  matching: {senderId?: string; removed?: 1},
) => {
  const erased = await db.transaction().execute(async trx => {
    const entry = await trx
      .selectFrom('registrations')
      .select(['positions', 'removals'])
      .where(({and}) => and(key))
      .$call(lockRows(trx))
      .executeTakeFirst();
    const standing = entry && (await standingOf(trx, key));
    const {numDeletedRows} = await trx
      .deleteFrom('positions')
      .where(({and}) => and({...key, ...matching}))
      .executeTakeFirst();
    if (!entry || numDeletedRows === 0n) {
      return false;
    }
    await trx
      .updateTable('registrations')
      .set({
        keptStanding: JSON.stringify(standing),
        positions: entry.positions - Number(numDeletedRows),
        removals: entry.removals + 1,
      })
      .where(({and}) => and(key))
      .execute();
    return true;
  });
  if (erased) {
    await eraseDeletedRows(db);
  }
  return erased;
};

/** The boat's owner removes all of its track. Others remove what they sent, even after leaving the crew. */
export const removeFromReplay = async (
  db: Db,
  userId: string,
  eventId: string,
  boatId: string,
) => {
  const boat = await findBoatAboard(db, userId, boatId);
  const matching = boat?.ownerId === userId ? {} : {senderId: userId};
  if (!(await erasePositions(db, {eventId, boatId}, matching)) && !boat) {
    throw notFound();
  }
};

/** Finishes the removals of version 0.1.0, which only marked the positions. */
export const eraseMarkedPositions = async (db: Db) => {
  const entries = await db
    .selectFrom('registrations')
    .select(['eventId', 'boatId'])
    .where('removals', '>', 0)
    .where('keptStanding', 'is', null)
    .execute();
  for (const key of entries) {
    await erasePositions(db, key, {removed: 1});
  }
};
