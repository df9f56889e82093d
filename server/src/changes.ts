import {isoNow, isoTime, MINUTE_MS} from '@sailtrack/core/time';

/** A phone whose clock is further ahead would lock a field against its owner's other phones. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** When each field of a row was last changed. */
export type ChangeTimes = Record<string, string>;

/**
 * Keeps the fields that have not changed since the user made this change, so that a late retry
 * never undoes a newer one. `changeTimes` is the row's column of that name, as JSON.
 */
export const newerChanges = <Changes extends {changedAt?: string}>(
  changeTimes: string,
  {changedAt, ...changes}: Changes,
) => {
  const times: ChangeTimes = JSON.parse(changeTimes);
  const dated = changedAt && changedAt <= isoNow(CLOCK_TOLERANCE_MS);
  const newer = Object.entries(changes).filter(
    ([field]) => !dated || changedAt >= (times[field] ?? ''),
  );
  for (const [field] of newer) {
    // An undated change is the newest, even after one from a clock that was ahead.
    const justAfterMs = Date.parse(times[field] ?? isoTime(0)) + 1;
    times[field] = dated
      ? changedAt
      : isoTime(Math.max(Date.now(), justAfterMs));
  }
  return {
    changes: Object.fromEntries(newer) as Partial<typeof changes>,
    changeTimes: JSON.stringify(times),
  };
};
