import {METRES_PER_DEG, RAD_PER_DEG, wrap180} from '../geo';
import {SECOND_MS} from '../time';

/** Faster fixes are skipped: they add noise and work, and no distance. */
const MIN_STEP_MS = 900;
/** How many steps the running averages remember. */
const MEMORY_STEPS = 20;
const MAX_NOISE_M = 6;
const LAG_S_PER_NOISE_M = 1.5;

/** The last move of the smoothed position. */
export interface Step {
  count: number;
  /** This step's share in a running average. */
  weight: number;
  dtS: number;
  eastM: number;
  northM: number;
  noiseM: number;
}

/**
 * Smooths a line's positions, from its first fix on, as much as this receiver's noise calls for.
 * It reuses one `step`, because it runs for every fix on an engine with no JIT.
 */
export const createSmoother = (
  lastT: number,
  lastLat: number,
  lastLon: number,
) => {
  const step: Step = {
    count: 0,
    weight: 1,
    dtS: 0,
    eastM: 0,
    northM: 0,
    noiseM: 0,
  };
  let lastEastMps = 0;
  let lastNorthMps = 0;
  let noiseM2 = 0;
  // From the smoothed position to the last fix.
  let lagEastM = 0;
  let lagNorthM = 0;

  return (t: number, lat: number, lon: number): Step | null => {
    if (t - lastT < MIN_STEP_MS) {
      return null;
    }
    const dtS = (t - lastT) / SECOND_MS;
    const cosLat = Math.cos(((lat + lastLat) / 2) * RAD_PER_DEG);
    const eastM = wrap180(lon - lastLon) * cosLat * METRES_PER_DEG;
    const northM = (lat - lastLat) * METRES_PER_DEG;
    lastT = t;
    lastLat = lat;
    lastLon = lon;
    if (++step.count <= MEMORY_STEPS) {
      step.weight = 1 / step.count;
    }

    // How far the last fix lay off the line between its neighbours: 3σ² for noise of σ an axis.
    const leverS = (dtS * step.dtS) / (dtS + step.dtS);
    const offEastM = (eastM / dtS - lastEastMps) * leverS;
    const offNorthM = (northM / dtS - lastNorthMps) * leverS;
    const offM2 = offEastM * offEastM + offNorthM * offNorthM;
    lastEastMps = eastM / dtS;
    lastNorthMps = northM / dtS;
    noiseM2 += (offM2 / 3 - noiseM2) * step.weight;
    if (noiseM2 > MAX_NOISE_M * MAX_NOISE_M) {
      noiseM2 = MAX_NOISE_M * MAX_NOISE_M;
    }
    step.noiseM = Math.sqrt(noiseM2);

    const lagS = step.noiseM * LAG_S_PER_NOISE_M;
    const pull = lagS > dtS ? dtS / lagS : 1;
    step.dtS = dtS;
    step.eastM = (lagEastM + eastM) * pull;
    step.northM = (lagNorthM + northM) * pull;
    lagEastM += eastM - step.eastM;
    lagNorthM += northM - step.northM;
    return step;
  };
};
