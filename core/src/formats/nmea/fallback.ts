import {MAX_SAIL_POINTS} from '../../limits';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../time';
import type {Fix} from '../../track';
import {TrackFileError} from '../errors';
import type {Log} from '../log';

/** GGA and GLL only repeat RMC, unless it has been silent for this long. */
const MIN_SILENCE_MS = 5 * SECOND_MS;
/** A longer gap may be the logger switched off until another day. */
const SAME_RUN_MS = MINUTE_MS;

/** A time of day, on the day that brings it nearest to `nearMs`. */
const datedMs = (t: number, nearMs: number) =>
  t + Math.round((nearMs - t) / DAY_MS) * DAY_MS;

/** Holds the fixes of GGA and GLL, which have no date, for the stretches of a log that lack RMC. */
export const createFallback = (log: Log) => {
  let fixes: Fix[] = [];
  let datedCount = 0;
  let knownMs = NaN;

  /** The fixes that run up to a date take it. Those before them follow on from the last one. */
  const setDate = (nextMs: number) => {
    let from = fixes.length;
    for (let ms = nextMs; from > datedCount; from--) {
      const t = datedMs(fixes[from - 1].t, ms);
      if (knownMs && !(Math.abs(ms - t) <= SAME_RUN_MS)) {
        break;
      }
      ms = fixes[from - 1].t = t;
    }
    for (let i = datedCount; i < from; i++) {
      knownMs = fixes[i].t = datedMs(fixes[i].t, knownMs);
    }
    datedCount = fixes.length;
    knownMs = nextMs;
  };

  /** At an RMC's time, or with `NaN` at the end of the log. */
  const flush = (nextMs: number) => {
    const earlierMs = knownMs;
    const isWholeLog = !nextMs && log.points === 0;
    setDate(nextMs);
    const spanMs =
      fixes.length > 0 ? fixes[fixes.length - 1].t - fixes[0].t : 0;
    if (!(spanMs < MIN_SILENCE_MS) || isWholeLog) {
      log.lacksDates ||= fixes.length > 0 && !earlierMs && !nextMs;
      // RMC has the speed and course too.
      fixes.filter(({t}) => t !== nextMs).forEach(fix => log.add(fix));
    }
    fixes = [];
    datedCount = 0;
  };

  /** Its time is from midnight, and becomes the likeliest so far. */
  const add = (fix: Fix) => {
    fix.t = datedMs(fix.t, knownMs) || fix.t;
    if (fixes.push(fix) > MAX_SAIL_POINTS) {
      throw new TrackFileError('tooManyPoints', {maxPoints: MAX_SAIL_POINTS});
    }
  };

  return {add, setDate, flush};
};
