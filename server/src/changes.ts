import {isoNow, MINUTE_MS} from '@sailtrack/core/time';

/** A phone whose clock is further ahead would lock a field against its owner's other phones. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/**
 * Keeps the fields that have not changed since the user made this change, so that a late retry
 * never undoes a newer one. `changeTimes` is the row's column of that name: a time a field, as JSON.
 */
export const newerChanges = <Changes extends {changedAt?: string}>(
  changeTimes: string,
  {changedAt, ...changes}: Changes,
) => {
  const times: Record<string, string> = JSON.parse(changeTimes);
  const dated = changedAt && changedAt <= isoNow(CLOCK_TOLERANCE_MS);
  const newer = Object.entries(changes).filter(
    ([field]) => !dated || changedAt >= (times[field] ?? ''),
  );
  for (const [field] of newer) {
    times[field] = dated ? changedAt : isoNow();
  }
  return {
    changes: Object.fromEntries(newer) as Partial<typeof changes>,
    changeTimes: JSON.stringify(times),
  };
};
