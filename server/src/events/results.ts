import {randomUUID} from 'node:crypto';
import type {NewResult, Result} from '@sailtrack/core/api/results';
import {notHeld, type RaceViewer, seesSailor} from '../access';
import type {Db} from '../database';
import {ApiError} from '../errors';
import {notifyAboard} from '../notices/notify';

export const loadResults = (db: Db, eventId: string) =>
  db
    .selectFrom('results')
    .leftJoin('resultNames', 'resultNames.resultId', 'results.id')
    .leftJoin('users', join =>
      join
        .onRef('users.id', '=', 'resultNames.ownerId')
        .on(notHeld('users.id')),
    )
    .select([
      'results.id',
      'boatId',
      'place',
      'elapsedS',
      'code',
      'ownerId',
      'boatName',
      'sailNumber',
      'displayName as ownerName',
    ])
    .where('eventId', '=', eventId)
    .orderBy('place')
    .orderBy('line')
    .execute();

export type ResultRow = Awaited<ReturnType<typeof loadResults>>[number];

/** Once its boat is deleted, a result goes by its own id, so that it can still be corrected. */
const boatIdOf = ({boatId, id}: ResultRow) => boatId ?? id;

export const toResult = (row: ResultRow, viewer: RaceViewer): Result => ({
  boatId: boatIdOf(row),
  place: row.place,
  elapsedS: row.elapsedS,
  code: row.code,
  boatName: row.boatName,
  sailNumber: row.sailNumber,
  ownerName: seesSailor(viewer, row.ownerId) ? row.ownerName : null,
});

/** Replaces the event's results. A boat keeps the name and number under which it was first published. */
export const publishResults = (
  db: Db,
  userId: string,
  eventId: string,
  results: NewResult[],
) =>
  db.transaction().execute(async trx => {
    // First, so that the event's row makes two publishers take turns.
    await trx
      .updateTable('events')
      .set({status: 'official'})
      .where('id', '=', eventId)
      .execute();
    const published = await loadResults(trx, eventId);
    const accepted = await trx
      .selectFrom('registrations')
      .innerJoin('boats', 'boats.id', 'registrations.boatId')
      .select(['boatId', 'ownerId', 'name as boatName', 'sailNumber'])
      .where('eventId', '=', eventId)
      .where('status', '=', 'accepted')
      .execute();
    const known = new Map<
      string,
      Pick<ResultRow, 'id' | 'boatId' | 'ownerId' | 'boatName' | 'sailNumber'>
    >([
      ...accepted.map(
        boat => [boat.boatId, {...boat, id: randomUUID()}] as const,
      ),
      ...published.map(row => [boatIdOf(row), row] as const),
    ]);

    await trx.deleteFrom('results').where('eventId', '=', eventId).execute();
    for (const [line, result] of results.entries()) {
      const boat = known.get(result.boatId);
      if (!boat) {
        throw new ApiError(
          'boat_not_accepted',
          `Boat ${result.boatId} is not accepted for this event.`,
        );
      }
      const {id, boatId, ownerId, boatName, sailNumber} = boat;
      await trx
        .insertInto('results')
        .values({...result, id, eventId, boatId, line})
        .execute();
      // A correction is no news.
      if (boatId && !published.some(row => row.id === id)) {
        await notifyAboard(trx, userId, {kind: 'results', eventId, boatId});
      }
      if (ownerId && boatName !== null && sailNumber !== null) {
        await trx
          .insertInto('resultNames')
          .values({resultId: id, ownerId, boatName, sailNumber})
          .execute();
      }
    }
  });
