import {METRES_PER_DEG, MPS_PER_KN, RAD_PER_DEG, wrap180} from '../geo';

/** Faster fixes are skipped: they add noise and work, and no distance. */
const MIN_STEP_MS = 900;
/** After a step this long, GPS noise is small beside the distance run. */
const LONG_STEP_S = 5;
/** How many steps the noise and the steadiness are averaged over. */
const MEMORY_STEPS = 20;
const MAX_NOISE_M = 6;
const POSITION_LAG_S_PER_M = 1.5;
const VELOCITY_LAG_S_PER_M = 15;
const MAX_VELOCITY_LAG_S = 8;
const MIN_STEADY_STEPS = 4;
const MIN_STEADY_KN = 1.5;
const MIN_STEADY_MPS2 = (MIN_STEADY_KN * MPS_PER_KN) ** 2;
const MAX_STEADY_TURN_DEG = 50;
/** Further than GPS wanders at a mooring. */
const BERTH_M = 35;
/** A poor fix wanders further: this many times its stated accuracy. */
const BERTH_ACCURACIES = 4;
/** A boat slower than this over the berth, half a knot, has stopped. */
const MAX_BERTH_CROSSING_MS = 140_000;

export interface Reading {
  distanceM: number;
  topKn: number;
  /** Velocity from positions alone. */
  eastMps: number;
  northMps: number;
  /** False while the movement could be GPS noise. */
  underWay: boolean;
}

/**
 * Measures one unbroken line, fix by fix, from its first fix on.
 *
 * Summing hops would count noise as distance. So positions are smoothed, as much as this receiver's
 * noise calls for, and the path counts only while successive steps agree on a direction, as a boat's
 * do even in a tight circle. Otherwise only straight progress out of a berth-sized circle counts,
 * which keeps a slow drift.
 *
 * The state is plain numbers because this loop runs for every fix on an engine with no JIT.
 */
export const createGauge = (
  lastT: number,
  lastLat: number,
  lastLon: number,
) => {
  const reading: Reading = {
    distanceM: 0,
    topKn: 0,
    eastMps: 0,
    northMps: 0,
    underWay: false,
  };
  let steps = 0;
  let lastDtS = 0;
  let lastKn = 0;
  // The last hop's velocity, as given, and the last two, smoothed.
  let rawX = 0;
  let rawY = 0;
  let lastX = 0;
  let lastY = 0;
  let olderX = 0;
  let olderY = 0;
  // From the smoothed position to the last fix.
  let lagX = 0;
  let lagY = 0;
  let noiseM2 = 0;
  let agreement = 0;
  let power = 0;
  // The share of steps at which the receiver's own speed and course were a moving boat's.
  let reportedSteady = 0;
  let lastCogDeg = 0;
  // From the centre of the berth to the smoothed position, and how much of that is counted.
  let berthX = 0;
  let berthY = 0;
  let berthT = lastT;
  let countedM = 0;

  const add = (
    t: number,
    lat: number,
    lon: number,
    sogKn: number | null,
    cogDeg: number | null,
    accuracyM: number | null,
  ) => {
    if (t - lastT < MIN_STEP_MS) {
      return;
    }
    const dtS = (t - lastT) / 1000;
    const cosLat = Math.cos((lat + lastLat) * 0.5 * RAD_PER_DEG);
    const hopX = wrap180(lon - lastLon) * cosLat * METRES_PER_DEG;
    const hopY = (lat - lastLat) * METRES_PER_DEG;
    steps++;
    const weight = 1 / (steps < MEMORY_STEPS ? steps : MEMORY_STEPS);

    // How far the last fix lay off the line between its neighbours: 3σ² for noise of σ an axis.
    const leverS = (dtS * lastDtS) / (dtS + lastDtS);
    const offX = (hopX / dtS - rawX) * leverS;
    const offY = (hopY / dtS - rawY) * leverS;
    noiseM2 += ((offX * offX + offY * offY) / 3 - noiseM2) * weight;
    if (noiseM2 > MAX_NOISE_M * MAX_NOISE_M) {
      noiseM2 = MAX_NOISE_M * MAX_NOISE_M;
    }
    const noiseM = Math.sqrt(noiseM2);

    const lagS = noiseM * POSITION_LAG_S_PER_M;
    const pull = lagS > dtS ? dtS / lagS : 1;
    const stepX = (lagX + hopX) * pull;
    const stepY = (lagY + hopY) * pull;
    lagX += hopX - stepX;
    lagY += hopY - stepY;
    const x = stepX / dtS;
    const y = stepY / dtS;

    // Neighbouring steps share a fix and its noise, so each is compared with the last but one.
    agreement += (x * olderX + y * olderY - agreement) * weight;
    power += (x * x + y * y - power) * weight;
    let steady =
      agreement > MIN_STEADY_MPS2 &&
      agreement > power / 2 &&
      agreement * dtS * dtS > 1.5 * noiseM2;
    if (sogKn && cogDeg !== null) {
      const turnDeg = steps > 1 ? wrap180(cogDeg - lastCogDeg) : 0;
      const moving =
        sogKn >= MIN_STEADY_KN &&
        turnDeg < MAX_STEADY_TURN_DEG &&
        turnDeg > -MAX_STEADY_TURN_DEG;
      reportedSteady += ((moving ? 1 : 0) - reportedSteady) * weight;
      steady = reportedSteady > 0.75;
      lastCogDeg = cogDeg;
    }

    if (steps > 1 || dtS >= LONG_STEP_S) {
      const wantedS = noiseM * VELOCITY_LAG_S_PER_M;
      const velocityLagS =
        wantedS < MAX_VELOCITY_LAG_S ? wantedS : MAX_VELOCITY_LAG_S;
      const follow = velocityLagS > dtS ? dtS / velocityLagS : 1;
      reading.eastMps += (x - reading.eastMps) * follow;
      reading.northMps += (y - reading.northMps) * follow;
    }

    berthX += stepX;
    berthY += stepY;
    const outM = Math.sqrt(berthX * berthX + berthY * berthY);
    const leaves =
      (steady && steps >= MIN_STEADY_STEPS) ||
      (outM >= BERTH_M && outM >= (accuracyM ?? 0) * BERTH_ACCURACIES);
    if ((leaves || reading.underWay) && outM > countedM) {
      reading.distanceM += outM - countedM;
      countedM = outM;
    }
    if (leaves) {
      const {eastMps, northMps} = reading;
      const seenKn =
        Math.sqrt(eastMps * eastMps + northMps * northMps) / MPS_PER_KN;
      // The receiver's own speed is the better one, unless the positions belie it.
      const kn = sogKn && sogKn < 2 * seenKn + 5 ? sogKn : seenKn;
      const heldKn = dtS >= LONG_STEP_S || kn < lastKn ? kn : lastKn;
      if (heldKn > reading.topKn) {
        reading.topKn = heldKn;
      }
      lastKn = kn;
      berthX = berthY = countedM = 0;
      berthT = t;
    }
    reading.underWay =
      leaves || (reading.underWay && t - berthT < MAX_BERTH_CROSSING_MS);

    olderX = lastX;
    olderY = lastY;
    lastX = x;
    lastY = y;
    rawX = hopX / dtS;
    rawY = hopY / dtS;
    lastDtS = dtS;
    lastT = t;
    lastLat = lat;
    lastLon = lon;
  };

  return {reading, add};
};
