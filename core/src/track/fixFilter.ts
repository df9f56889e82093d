import {METRES_PER_DEG, RAD_PER_DEG, wrap180} from '../geo';
import {MINUTE_MS, SECOND_MS} from '../time';
import {COLUMNS, MAX_SPEED_MPS} from './columns';
import type {Fix, Segment} from './types';

export const MAX_ACCURACY_M = 50;
/** A gap this long is a break in the line. */
export const BREAK_MS = MINUTE_MS;

const MAX_ACCELERATION_MPS2 = 4;
const MAX_SPEED_GAIN_MPS = 25;
/** What GPS noise alone can put between two good fixes. */
export const NOISE_M = 30;
const MIN_RIVAL_FIXES = 3;
const LAST_TIME_MS = COLUMNS.t.max;

type Verdict =
  /** Continues the line. */
  | 'joins'
  /** Starts a line: the first fix, or the first after a gap. */
  | 'starts'
  | 'unusable'
  /** Out of the boat's reach: starts a rival line, which is a spike unless it lasts. */
  | 'strays'
  /** Continues the rival line. */
  | 'followsStray'
  /** The rival line has lasted: the line breaks and carries on from there. */
  | 'jumps'
  /** The rival line has outgrown the line, which was itself the error. */
  | 'replaces';

interface FilterRules {
  /** A gap this long starts a new line. */
  breakMs: number;
  /** How long a rival line must last to be believed. */
  patienceMs: number;
  /** Fixes up to this time are late. */
  afterMs: number;
}

interface Run {
  startT: number;
  last: Fix;
  count: number;
  speedMps: number;
}

// Written so that NaN fails.
const isUsable = (
  t: number,
  lat: number,
  lon: number,
  accuracyM: number | null,
): boolean =>
  t >= 0 &&
  t <= LAST_TIME_MS &&
  lat >= -90 &&
  lat <= 90 &&
  lon >= -180 &&
  lon <= 180 &&
  (lat !== 0 || lon !== 0) &&
  (accuracyM === null || accuracyM <= MAX_ACCURACY_M);

const runFrom = (fix: Fix, speedMps = MAX_SPEED_MPS): Run => ({
  startT: fix.t,
  last: fix,
  count: 1,
  speedMps,
});

/** How far `fix` is from the end of `run`; `Infinity` if the boat can't have got there. */
const hopM = ({last, speedMps}: Run, fix: Fix): number => {
  const dtS = (fix.t - last.t) / SECOND_MS;
  const north = fix.lat - last.lat;
  const east = wrap180(fix.lon - last.lon) * Math.cos(fix.lat * RAD_PER_DEG);
  const metres = Math.sqrt(east * east + north * north) * METRES_PER_DEG;
  const doubtM = (fix.accuracyM ?? 0) + (last.accuracyM ?? 0);
  const neededMps = (metres - (doubtM > NOISE_M ? doubtM : NOISE_M)) / dtS;
  return dtS > 0 &&
    neededMps <= MAX_SPEED_MPS &&
    neededMps <= speedMps + MAX_SPEED_GAIN_MPS &&
    neededMps <= speedMps + MAX_ACCELERATION_MPS2 * dtS
    ? metres
    : Infinity;
};

const extend = (run: Run, fix: Fix, metres: number): void => {
  const hopMps = (metres * SECOND_MS) / (fix.t - run.last.t);
  run.speedMps = run.count > 1 ? (run.speedMps + hopMps) / 2 : hopMps;
  run.last = fix;
  run.count++;
};

/**
 * Whether the filter would take every fix without a second look, as it does on most tracks that are
 * already clean. This is a third of the work of asking it.
 */
export const isPlainlySound = (segment: Segment, afterMs: number): boolean => {
  const {t, lat, lon, accuracyM} = segment;
  const nearDeg2 = (NOISE_M / METRES_PER_DEG) ** 2;
  const count = t.length;
  for (let i = 1; i < count; i++) {
    const dtMs = t[i] - t[i - 1];
    const north = lat[i] - lat[i - 1];
    const east = lon[i] - lon[i - 1];
    if (
      !(
        dtMs > 0 &&
        dtMs < BREAK_MS &&
        north * north + east * east < nearDeg2
      ) ||
      !isUsable(t[i], lat[i], lon[i], accuracyM[i])
    ) {
      return false;
    }
  }
  return t[0] > afterMs && isUsable(t[0], lat[0], lon[0], accuracyM[0]);
};

/** Judges the fixes of one segment as they come, in constant time and memory. */
export const createFixFilter = ({
  breakMs,
  patienceMs,
  afterMs,
}: FilterRules) => {
  let line: Run | null = null;
  let rival: Run | null = null;
  let floorMs = afterMs;

  const challenge = (held: Run, stray: Run): Verdict => {
    const lasted = stray.last.t - stray.startT >= patienceMs;
    const outgrew = stray.count > held.count;
    if (stray.count < MIN_RIVAL_FIXES || !(lasted || outgrew)) {
      return 'followsStray';
    }
    line = stray;
    rival = null;
    return outgrew && held.last.t - held.startT < BREAK_MS
      ? 'replaces'
      : 'jumps';
  };

  return (fix: Fix): Verdict => {
    if (!isUsable(fix.t, fix.lat, fix.lon, fix.accuracyM) || fix.t <= floorMs) {
      return 'unusable';
    }
    if (rival && fix.t - rival.last.t >= breakMs) {
      rival = null;
    }
    if (!line || (!rival && fix.t - line.last.t >= breakMs)) {
      floorMs = line && line.count > 1 ? line.last.t : floorMs;
      line = runFrom(fix);
      return 'starts';
    }
    // After a lone fix, an earlier time may mean that the lone fix's clock was wrong.
    if (fix.t <= line.last.t && line.count > 1) {
      return 'unusable';
    }
    const fromLineM =
      fix.t - line.last.t < breakMs ? hopM(line, fix) : Infinity;
    const fromRivalM = rival ? hopM(rival, fix) : Infinity;
    if (rival && fromRivalM < fromLineM) {
      extend(rival, fix, fromRivalM);
      return challenge(line, rival);
    }
    if (fromLineM === Infinity) {
      // The position may have jumped, but the boat's speed has not: a receiver can slide to its new place.
      const isSoon = fix.t - line.last.t < patienceMs;
      rival = runFrom(fix, isSoon ? line.speedMps : undefined);
      return 'strays';
    }
    extend(line, fix, fromLineM);
    rival = null;
    return 'joins';
  };
};
