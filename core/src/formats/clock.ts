import {DAY_MS, fromWallClock, HOUR_MS} from '../time';
import {shiftEdits, shiftTrack, timeZoneOfTrack, type Track} from '../track';
import type {ClockDoubt, Outing} from './types';

/** GPS counts weeks in ten bits, and an old receiver guesses which round it is in. */
export const ROLLOVER_MS = 1024 * 7 * DAY_MS;
/** A clock that was never set counts from 1980 or, in FIT, from 1989. Boats had no loggers then. */
const FIRST_TRACK_MS = Date.UTC(1995, 0);

export const shiftOuting = (outing: Outing, byMs: number): Outing => ({
  ...shiftEdits(outing, byMs),
  track: shiftTrack(outing.track, byMs),
  clockDoubt: null,
});

/** What to add to an outing's times if they are those of a clock on the shore. */
export const localShiftMs = (outing: Outing): number => {
  const writtenMs = outing.track[0].t[0];
  return fromWallClock(writtenMs, timeZoneOfTrack(outing.track)) - writtenMs;
};

/** How far the clocks on the shore were put forward between two written times; 0 unless the log shows that it followed them. */
const clockChangeMs = (track: Track, lastMs: number, nextMs: number) => {
  const stepMs = nextMs - lastMs;
  // An hour either way, and under half an hour between fixes.
  if (!(Math.abs(Math.abs(stepMs) - HOUR_MS) < HOUR_MS / 2)) {
    return 0;
  }
  const offsetMs = (wallMs: number) =>
    wallMs - fromWallClock(wallMs, timeZoneOfTrack(track));
  // The hour that comes twice has no one offset, so look on either side of it.
  const changeMs =
    stepMs > 0
      ? offsetMs(nextMs) - offsetMs(lastMs)
      : offsetMs(lastMs + HOUR_MS) - offsetMs(nextMs - HOUR_MS);
  return stepMs > changeMs && changeMs * stepMs > 0 ? changeMs : 0;
};

/**
 * Zoneless times with the jump to or from summer time taken out, until a stop of `outingStopMs`.
 * One shift then serves a whole outing, and the hour that comes twice is not lost.
 */
export const withoutClockChange = (
  track: Track,
  outingStopMs: number,
): Track => {
  let lastMs = NaN;
  let aheadMs = 0;
  return track.map(segment => ({
    ...segment,
    t: segment.t.map(ms => {
      aheadMs =
        ms - lastMs >= outingStopMs
          ? 0
          : aheadMs + clockChangeMs(track, lastMs, ms);
      lastMs = ms;
      return ms - aheadMs;
    }),
  }));
};

/** What to add to an outing's times if its doubt is well founded. `null` where only the sailor knows. */
export const otherShiftMs = (outing: Outing): number | null =>
  outing.clockDoubt === 'noZone'
    ? localShiftMs(outing)
    : outing.clockDoubt === 'rollover'
      ? ROLLOVER_MS
      : null;

/** What is doubtful in a track's date alone. */
export const dateDoubtOf = (startMs: number): ClockDoubt | null => {
  if (startMs < FIRST_TRACK_MS) {
    return 'unset';
  }
  return startMs + ROLLOVER_MS < Date.now() ? 'rollover' : null;
};

const doubtOf = (outing: Outing, zoned: boolean): ClockDoubt | null =>
  dateDoubtOf(outing.track[0].t[0]) ??
  (!zoned && localShiftMs(outing) !== 0 ? 'noZone' : null);

/** Marks a clock that is in doubt. One that is a rollover ahead leaves no doubt, and is put back. */
export const withClockChecked = (outing: Outing, zoned: boolean): Outing => {
  const backMs = outing.track[0].t[0] - ROLLOVER_MS;
  const isAhead = backMs + ROLLOVER_MS / 2 > Date.now() && backMs < Date.now();
  const dated = isAhead ? shiftOuting(outing, -ROLLOVER_MS) : outing;
  return {...dated, clockDoubt: doubtOf(dated, zoned)};
};
