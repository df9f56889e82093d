import {directionDeg, METRES_PER_NM, MPS_PER_KN} from '../geo';
import {SECOND_MS} from '../time';
import {knownCogDeg, knownSogKn} from './clean';
import {BREAK_MS, createGate} from './gate';
import {createGauge} from './gauge';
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

const gateAfter = (afterMs: number) =>
  createGate({breakMs: BREAK_MS, patienceMs: PATIENCE_MS, afterMs});

/** `cleanTrack` and `trackTotals` for fixes as they arrive, in constant time and memory. */
export const createOdometer = (): Odometer => {
  let judge = gateAfter(-1);
  let gauge: ReturnType<typeof createGauge> | null = null;
  let earlierM = 0;
  let lastT = -1;

  const add = (fix: Fix): OdometerStep | null => {
    const verdict = judge(fix);
    const startsSegment =
      verdict === 'starts' || verdict === 'jumps' || verdict === 'replaces';
    const reportedKn = knownSogKn(fix.sogKn);
    const reportedDeg = knownCogDeg(fix.cogDeg);
    if (startsSegment) {
      earlierM += gauge && verdict !== 'replaces' ? gauge.reading.distanceM : 0;
      gauge = createGauge(fix.t, fix.lat, fix.lon);
    } else if (gauge && verdict === 'joins') {
      gauge.add(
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
    const {distanceM, eastMps, northMps, underWay} = gauge.reading;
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
    judge = gateAfter(lastT);
  };

  return {add, breakLine};
};
