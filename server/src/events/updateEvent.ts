import type {EventChanges} from '@sailtrack/core/api/events';
import type {Layout} from '@sailtrack/core/race';
import {type Db, lockRows} from '../database';
import type {EventTables} from '../database/tables/events';
import {ApiError, orNotFound} from '../errors';
import {movesOf} from './queries';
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

/** In a live race a move applies from now on. Any other change is a correction of what has been. */
const layoutHistory = (
  event: EventRow,
  raceTime: string | null,
  correction = false,
): Partial<EventRow> => {
  const courseVersion = event.courseVersion + 1;
  if (correction || event.status !== 'live') {
    return {
      courseVersion,
      correctedVersion: courseVersion,
      ...(correction && {earlierLayouts: '[]'}),
    };
  }
  const moves = movesOf(event);
  if (moves.length >= MAX_COURSE_MOVES) {
    throw new ApiError(
      'limit_reached',
      `A course can be moved ${MAX_COURSE_MOVES} times in a race.`,
    );
  }
  moves.push({
    ...JSON.parse(event.layout),
    version: event.courseVersion,
    until: raceTime,
  });
  return {courseVersion, earlierLayouts: JSON.stringify(moves)};
};

export const updateEvent = (
  db: Db,
  id: string,
  changes: EventChanges,
  raceTime: string | null,
) =>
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
          layoutHistory(event, raceTime, correction)),
        layout,
        shortenedAtMark: isOnCourse ? shortenedAtMark : null,
      })
      .where('id', '=', id)
      .execute();
  });
