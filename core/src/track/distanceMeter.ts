import {MPS_PER_KN} from '../geo';
import {BERTH_M, createMooringCheck, MAX_BERTH_CROSSING_MS} from './mooring';
import {createSmoother, type Step} from './smoother';
import {steadyByPositions, steadyByReceiver} from './steadiness';

/** After a step this long, GPS noise is small beside the distance run. */
const LONG_STEP_S = 5;
/** One bad fix spoils two steps, so a top speed can't be much above that of the last step but one. */
const MAX_SPEED_RISE = 1.15;
const VELOCITY_LAG_S_PER_NOISE_M = 15;
const MAX_VELOCITY_LAG_S = 8;
/** A poor fix wanders further: this many times its stated accuracy. */
const BERTH_ACCURACIES = 4;

interface Reading {
  distanceM: number;
  topKn: number;
  /** Velocity from positions alone. */
  eastMps: number;
  northMps: number;
  /** False while the movement could be GPS noise. */
  underWay: boolean;
}

const followVelocity = (
  reading: Reading,
  {count, dtS, eastM, northM, noiseM}: Step,
) => {
  // Nothing yet says whether the first short step is movement or a poor first fix.
  if (count > 1 || dtS >= LONG_STEP_S) {
    const wantedS = noiseM * VELOCITY_LAG_S_PER_NOISE_M;
    const lagS = wantedS < MAX_VELOCITY_LAG_S ? wantedS : MAX_VELOCITY_LAG_S;
    const pull = lagS > dtS ? dtS / lagS : 1;
    reading.eastMps += (eastM / dtS - reading.eastMps) * pull;
    reading.northMps += (northM / dtS - reading.northMps) * pull;
  }
};

/** The receiver's own speed is the better one, unless the positions belie it. */
const speedKnOf = ({eastMps, northMps}: Reading, sogKn: number | null) => {
  const seenKn =
    Math.sqrt(eastMps * eastMps + northMps * northMps) / MPS_PER_KN;
  return sogKn && sogKn < 2 * seenKn + 5 ? sogKn : seenKn;
};

/**
 * Measures one unbroken line, fix by fix, from its first fix on.
 *
 * Summing hops would count noise as distance. So the smoothed path counts only while the boat moves
 * steadily. Otherwise only straight progress out of a berth-sized circle counts, which keeps a drift.
 */
export const createDistanceMeter = (
  firstT: number,
  firstLat: number,
  firstLon: number,
) => {
  const reading: Reading = {
    distanceM: 0,
    topKn: 0,
    eastMps: 0,
    northMps: 0,
    underWay: false,
  };
  const smooth = createSmoother(firstT, firstLat, firstLon);
  const byReceiver = steadyByReceiver();
  const byPositions = steadyByPositions();
  const takeBackIfMoored = createMooringCheck(reading, firstT);
  // The speeds of the last two steps, and what each held since the step before it.
  let lastKn = 0;
  let olderKn = 0;
  let lastHeldKn = 0;
  let olderHeldKn = 0;
  // From the centre of the berth to the smoothed position, and how much of that is counted.
  let outEastM = 0;
  let outNorthM = 0;
  let countedM = 0;
  let berthT = firstT;

  const add = (
    t: number,
    lat: number,
    lon: number,
    sogKn: number | null,
    cogDeg: number | null,
    accuracyM: number | null,
  ) => {
    const step = smooth(t, lat, lon);
    if (!step) {
      return;
    }
    followVelocity(reading, step);
    const steady =
      sogKn && cogDeg !== null
        ? byReceiver(step, sogKn, cogDeg)
        : byPositions(step);

    outEastM += step.eastM;
    outNorthM += step.northM;
    const outM = Math.sqrt(outEastM * outEastM + outNorthM * outNorthM);
    const leaves =
      steady ||
      (outM >= BERTH_M && outM >= (accuracyM ?? 0) * BERTH_ACCURACIES);
    reading.underWay =
      leaves || (reading.underWay && t - berthT < MAX_BERTH_CROSSING_MS);
    if (reading.underWay && outM > countedM) {
      reading.distanceM += outM - countedM;
      countedM = outM;
    }
    if (leaves) {
      const kn = speedKnOf(reading, sogKn);
      const heldKn = step.dtS >= LONG_STEP_S || kn < lastKn ? kn : lastKn;
      const bestKn = heldKn > olderHeldKn ? heldKn : olderHeldKn;
      const boundKn = (kn < olderKn ? kn : olderKn) * MAX_SPEED_RISE;
      if (bestKn > reading.topKn && boundKn > reading.topKn) {
        reading.topKn = Math.min(bestKn, boundKn);
      }
      olderKn = lastKn;
      olderHeldKn = lastHeldKn;
      lastKn = kn;
      lastHeldKn = heldKn;
      outEastM = outNorthM = countedM = 0;
      berthT = t;
    }
    takeBackIfMoored(t, step, steady && !!sogKn && cogDeg !== null);
  };

  return {reading, add};
};
