import type {AnalysedSail} from '@sailtrack/core/analysis';
import {
  dateDoubtOf,
  localShiftMs,
  otherShiftMs,
  type Outing,
  shiftOuting,
} from '@sailtrack/core/formats';
import {fromWallClock, isoTime, MINUTE_MS} from '@sailtrack/core/time';
import {timeZoneOfTrack} from '@sailtrack/core/track';

const OFFSET = /^([+-])(\d\d?)(?::?([0-5]\d))?$/;
const START = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d)?$/;
const MAX_OFFSET_HOURS = 14;

const askedShiftMs = (outing: Outing, clock: string): number => {
  const {track, clockDoubt} = outing;
  const [, sign, hours, minutes = 0] = OFFSET.exec(clock) ?? [];
  const wallMs = START.test(clock) && Date.parse(`${clock.replace(' ', 'T')}Z`);
  if (clock === 'utc') {
    return 0;
  }
  if (clock === 'local') {
    return localShiftMs(outing);
  }
  if (clock === 'rollover' && clockDoubt === 'rollover') {
    return otherShiftMs(outing) ?? 0;
  }
  if (+hours <= MAX_OFFSET_HOURS) {
    return (sign === '+' ? -1 : 1) * (+hours * 60 + +minutes) * MINUTE_MS;
  }
  if (wallMs) {
    return fromWallClock(wallMs, timeZoneOfTrack(track)) - track[0].t[0];
  }
  throw new Error(
    '--clock takes utc, local, an offset like +02:00, the true start like 2025-06-14T13:05 or, for an old enough file, rollover.',
  );
};

const assumption = (outing: Outing): string | null => {
  const day = (shiftMs: number) =>
    isoTime(outing.track[0].t[0] + shiftMs).slice(0, 10);
  switch (outing.clockDoubt) {
    case 'noZone':
      return 'The file’s times name no zone, and were taken as UTC. If they are local times, use --clock local.';
    case 'rollover':
      return `The date was taken as written, ${day(0)}. An old GPS can be 1,024 weeks behind: for ${day(otherShiftMs(outing) ?? 0)}, use --clock rollover.`;
    case 'unset':
      return 'The device’s clock was not set, so the date and the time of day are unknown. Give the local time at which the track begins, like --clock 2025-06-14T13:05.';
    default:
      return null;
  }
};

/** The outing on the clock that `--clock` names. Without it, a note says what was assumed. */
export const onClock = (outing: Outing, clock: string | undefined) =>
  clock === undefined
    ? {outing, note: assumption(outing)}
    : {
        outing: shiftOuting(outing, askedShiftMs(outing, clock.trim())),
        note: null,
      };

/** Writes times as they were where the sail was sailed, or from its start if the clock was never set. */
export const clockOf = ({track, startedAt}: AnalysedSail) => {
  const startMs = Date.parse(startedAt);
  if (dateDoubtOf(startMs) === 'unset') {
    return {
      began: 'Date unknown',
      time: (ms: number) => `+${isoTime(ms - startMs).slice(11, 16)}`,
    };
  }
  const timeZone = timeZoneOfTrack(track);
  return {
    began: new Date(startMs).toLocaleString('en-GB', {
      dateStyle: 'medium',
      timeStyle: 'long',
      timeZone,
    }),
    time: (ms: number) =>
      new Date(ms).toLocaleTimeString('en-GB', {timeStyle: 'short', timeZone}),
  };
};
