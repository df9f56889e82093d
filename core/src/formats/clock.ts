import {DAY_MS, fromWallClock} from '../time';
import {shiftEdits, shiftTrack, timeZoneOfTrack} from '../track';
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
