import type {Position} from '@sailtrack/core/api/live';
import {NO_SIGNAL_MS} from '@sailtrack/core/limits';
import {DAY_MS} from '@sailtrack/core/time';
import {findBoatAboard} from '../access';
import {type Db, lockRows} from '../database';
import {ApiError} from '../errors';
import {requireEventRow} from '../events/queries';
import {openSessionIds, sessionEnded, type SocketSession} from './sessions';

/** A month at one position every 5 s. */
const MAX_POSITIONS_A_BOAT = 520_000;

/** Leaves out repeated and late positions, so that stored ones only ever move forward. */
const inOrder = (positions: Position[], afterT: number) => {
  let lastT = afterT;
  return positions.filter(({t}) => {
    const isNewer = t > lastT;
    lastT = Math.max(lastT, t);
    return isNewer;
  });
};

const requireMaySend = async (
  db: Db,
  sender: SocketSession,
  {eventId, boatId}: Position,
) => {
  if ((await openSessionIds(db, [sender])).size === 0) {
    throw sessionEnded();
  }
  if (!(await findBoatAboard(db, sender.userId, boatId))) {
    throw new ApiError(
      'forbidden',
      "Only a boat's owner and crew can send for it.",
    );
  }
  const event = await requireEventRow(db, eventId);
  if (event.status !== 'live') {
    throw new ApiError('event_not_live', 'The event is not live.');
  }
  return event;
};

/** Stores positions of one boat. Resolves to the number refused for lying far in the future. */
export const storePositions = (
  db: Db,
  sender: SocketSession,
  positions: Position[],
) =>
  db.transaction().execute(async trx => {
    const [{eventId, boatId}] = positions;
    const event = await requireMaySend(trx, sender, positions[0]);
    const entry = await trx
      .selectFrom('registrations')
      .selectAll()
      .where('eventId', '=', eventId)
      .where('boatId', '=', boatId)
      .$call(lockRows(trx))
      .executeTakeFirst();
    if (entry?.status !== 'accepted') {
      throw new ApiError(
        'boat_not_accepted',
        'The boat is not accepted for this event.',
      );
    }
    const now = Date.now();
    const isTaken =
      entry.phoneId !== null && entry.phoneId !== sender.sessionId;
    if (isTaken && now - entry.heardAt < NO_SIGNAL_MS) {
      throw new ApiError(
        'boat_in_use',
        'Another phone is sending for this boat.',
      );
    }
    if (entry.positions >= MAX_POSITIONS_A_BOAT) {
      throw new ApiError(
        'limit_reached',
        `A race keeps ${MAX_POSITIONS_A_BOAT} positions a boat.`,
      );
    }

    // One position from a broken clock would make every true one after it look late.
    const latestT = Math.max(now, Date.parse(event.startsAt)) + DAY_MS;
    const believable = positions.filter(({t}) => t <= latestT);
    const rows = inOrder(believable, entry.lastT).map(
      ({t, lat, lon, sogKn, cogDeg}) => ({
        eventId,
        boatId,
        t,
        lat,
        lon,
        sogKn,
        cogDeg,
        senderId: sender.userId,
        courseVersion: event.courseVersion,
        removed: 0 as const,
      }),
    );
    if (rows.length > 0) {
      await trx.insertInto('positions').values(rows).execute();
      await trx
        .updateTable('registrations')
        .set({
          phoneId: sender.sessionId,
          ...(entry.lastT === 0 && {joinedLayout: event.layout}),
          heardAt: now,
          lastT: rows[rows.length - 1].t,
          positions: entry.positions + rows.length,
        })
        .where('eventId', '=', eventId)
        .where('boatId', '=', boatId)
        .execute();
    }
    return positions.length - believable.length;
  });

export const loadPositions = (
  db: Db,
  eventId: string,
  boatId: string,
  afterT: number,
  untilT: number,
) =>
  db
    .selectFrom('positions')
    .select(['t', 'lat', 'lon', 'sogKn', 'cogDeg', 'senderId', 'courseVersion'])
    .where('eventId', '=', eventId)
    .where('boatId', '=', boatId)
    .where('t', '>', afterT)
    .where('t', '<=', untilT)
    .orderBy('t')
    .execute();

export type StoredPosition = Awaited<ReturnType<typeof loadPositions>>[number];
