import type {EventChanges} from '@sailtrack/core/api/events';
import type {Course, Layout} from '@sailtrack/core/race';
import {isoTime} from '@sailtrack/core/time';
import {type Db, lockRows} from '../database';
import type {EventTables} from '../database/tables/events';
import {ApiError, orNotFound} from '../errors';
import {loadResults} from './results';

type EventRow = EventTables['events'];

const MAX_COURSE_MOVES = 200;

const lockEvent = async (trx: Db, id: string) =>
  orNotFound(
    await trx
      .selectFrom('events')
      .selectAll()
      .where('id', '=', id)
      .$call(lockRows(trx))
      .executeTakeFirst(),
  );

/** "Now" in a race is its newest position, so that a race played in from a recording has one too. */
const raceClock = async (db: Db, eventId: string) => {
  const {lastT} = await db
    .selectFrom('registrations')
    .select(({fn}) => fn.max('lastT').as('lastT'))
    .where('eventId', '=', eventId)
    .executeTakeFirstOrThrow();
  return lastT ?? 0;
};

/** In a live race a move applies from now on. Any other change is a correction of what has been. */
const layoutHistory = async (
  db: Db,
  event: EventRow,
  correction = false,
): Promise<Partial<EventRow>> => {
  const nowT = await raceClock(db, event.id);
  if (correction) {
    return {correctedUntil: nowT, earlierLayouts: '[]'};
  }
  if (event.status !== 'live' || nowT === 0) {
    return {correctedUntil: nowT};
  }
  const earlier: Course['earlierLayouts'] = JSON.parse(event.earlierLayouts);
  if (earlier.length >= MAX_COURSE_MOVES) {
    throw new ApiError(
      'limit_reached',
      `A course can be moved ${MAX_COURSE_MOVES} times in a race.`,
    );
  }
  earlier.push({
    ...JSON.parse(event.layout),
    until: isoTime(nowT),
  });
  return {earlierLayouts: JSON.stringify(earlier)};
};

export const updateEvent = (db: Db, id: string, changes: EventChanges) =>
  db.transaction().execute(async trx => {
    const event = await lockEvent(trx, id);
    const before: Layout = JSON.parse(event.layout);
    const {
      startLine = before.startLine,
      marks = before.marks,
      finishLine = before.finishLine,
      shortenedAtMark = event.shortenedAtMark,
      correction,
      ...plain
    } = changes;
    const isOnCourse = (shortenedAtMark ?? -1) < marks.length;
    if (!isOnCourse && changes.shortenedAtMark !== undefined) {
      throw new ApiError(
        'invalid_request',
        'The course has no such mark to shorten at.',
      );
    }
    if (
      plain.status === 'official' &&
      (await loadResults(trx, id)).length === 0
    ) {
      throw new ApiError(
        'no_results',
        'Publish results to make an event official.',
      );
    }
    const layout = JSON.stringify({startLine, marks, finishLine});
    await trx
      .updateTable('events')
      .set({
        ...plain,
        ...(layout !== event.layout &&
          (await layoutHistory(trx, event, correction))),
        layout,
        shortenedAtMark: isOnCourse ? shortenedAtMark : null,
      })
      .where('id', '=', id)
      .execute();
  });
