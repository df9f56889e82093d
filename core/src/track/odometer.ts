import {directionDeg, METRES_PER_NM, MPS_PER_KN} from '../geo';
import {SECOND_MS} from '../time';
import {knownReading} from './columns';
import {createDistanceMeter} from './distanceMeter';
import {BREAK_MS, createFixFilter} from './fixFilter';
import type {Fix} from './types';

interface OdometerStep {
  /** The line is broken before this fix, or this is the first. */
  startsSegment: boolean;
  distanceNm: number;
  /** The receiver's figures, or else worked out from positions. */
  sogKn: number;
  cogDeg: number | null;
}

interface Odometer {
  /** `null` for a fix that is rejected. */
  add: (fix: Fix) => OdometerStep | null;
  /** Ends the segment, as a pause does: the way to the next fix is not counted. */
  breakLine: () => void;
}

/** Shorter than for a finished track, because the boat stands still on screen meanwhile. */
const PATIENCE_MS = 5 * SECOND_MS;

const filterAfter = (afterMs: number) =>
  createFixFilter({breakMs: BREAK_MS, patienceMs: PATIENCE_MS, afterMs});

/** `cleanTrack` and `trackTotals` for fixes as they arrive, in constant time and memory. */
export const createOdometer = (): Odometer => {
  let judge = filterAfter(-1);
  let meter: ReturnType<typeof createDistanceMeter> | null = null;
  let earlierM = 0;
  let lastT = -1;

  const add = (fix: Fix): OdometerStep | null => {
    const verdict = judge(fix);
    const startsSegment =
      verdict === 'starts' || verdict === 'jumps' || verdict === 'replaces';
    const reportedKn = knownReading('sogKn', fix.sogKn);
    const reportedDeg = knownReading('cogDeg', fix.cogDeg);
    if (startsSegment) {
      earlierM += meter && verdict !== 'replaces' ? meter.reading.distanceM : 0;
      meter = createDistanceMeter(fix.t, fix.lat, fix.lon);
    } else if (meter && verdict === 'joins') {
      meter.add(
        fix.t,
        fix.lat,
        fix.lon,
        reportedKn,
        reportedDeg,
        fix.accuracyM,
      );
    } else {
      return null;
    }
    lastT = fix.t;
    const {distanceM, eastMps, northMps, underWay} = meter.reading;
    const seenKn = underWay ? Math.hypot(eastMps, northMps) / MPS_PER_KN : 0;
    return {
      startsSegment,
      distanceNm: (earlierM + distanceM) / METRES_PER_NM,
      // Some phones report exactly zero for a boat that glides.
      sogKn: reportedKn || seenKn,
      cogDeg:
        reportedDeg ?? (underWay ? directionDeg(eastMps, northMps) : null),
    };
  };

  const breakLine = () => {
    judge = filterAfter(lastT);
  };

  return {add, breakLine};
};
