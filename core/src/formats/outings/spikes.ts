import {distanceM} from '../../geo';
import {NOISE_M, pickFixes, type Segment} from '../../track';

/** The hops on either side that show how fast the boat was going. */
const CONTEXT_HOPS = 3;
/** With fixes this close, no boat could have reached a spike, and cleaning has dropped it. */
const DENSE_INTERVAL_MS = 1100;
const MAX_SPIKE_FIXES = 3;
/** No boat goes this many times faster for one detour than before and after it. */
const MAX_SPEED_RATIO = 2;
/** At an end there is only the one hop to go by. */
const MAX_END_SPEED_RATIO = 4;

/**
 * Drops fixes that lie off the line, out and back. With many seconds between fixes, a boat could
 * have got there, so cleaning keeps them; but not a boat at this one's speed.
 */
export const withoutSpikes = (segment: Segment): Segment => {
  const {t, lat, lon} = segment;
  const last = t.length - 1;
  if (last <= CONTEXT_HOPS || t[last] - t[0] < last * DENSE_INTERVAL_MS) {
    return segment;
  }
  const apartM = (a: number, b: number) =>
    distanceM({lat: lat[a], lon: lon[a]}, {lat: lat[b], lon: lon[b]});
  // Hop i leads to fix i.
  const hopsM = t.map((_, i) => (i > 0 ? apartM(i - 1, i) : 0));
  const speedOf = (hop: number) => hopsM[hop] / (t[hop] - t[hop - 1]) || 0;
  const fastest = (from: number, step: number) => {
    let speed = 0;
    for (let i = 0; i < CONTEXT_HOPS; i++) {
      speed = Math.max(speed, speedOf(from + i * step));
    }
    return speed;
  };

  /** Whether the fixes between these two are a spike. */
  const isDetour = (from: number, to: number) => {
    let pathM = 0;
    for (let hop = from + 1; hop <= to; hop++) {
      pathM += hopsM[hop];
    }
    const usual = Math.max(fastest(from, -1), fastest(to + 1, 1));
    // The way out and the way back alone: what lies between may be as slow as ever.
    const leapsM = hopsM[from + 1] + hopsM[to];
    const leapsMs = t[from + 1] - t[from] + t[to] - t[to - 1];
    const speed = leapsM / leapsMs / MAX_SPEED_RATIO;
    const directM = speed > usual ? apartM(from, to) : Infinity;
    return pathM - directM > 2 * NOISE_M && speed > directM / (t[to] - t[from]);
  };

  const isLeap = (hop: number, inwards: number) =>
    hopsM[hop] > 2 * NOISE_M &&
    speedOf(hop) > MAX_END_SPEED_RATIO * fastest(hop + inwards, inwards);

  // A hop that is found to be false says nothing of the boat's speed.
  const first = isLeap(1, 1) ? 1 : 0;
  const end = isLeap(last, -1) ? last - 1 : last;
  hopsM.fill(0, 0, first + 1).fill(0, end + 1);
  const isKept = t.map((_, i) => i >= first && i <= end);
  for (let count = 1; count <= MAX_SPIKE_FIXES; count++) {
    for (let i = first + 1; i + count <= end; i++) {
      if (
        hopsM[i] + hopsM[i + count] > 2 * NOISE_M &&
        isDetour(i - 1, i + count)
      ) {
        hopsM.fill(0, i, i + count + 1);
        isKept.fill(false, i, i + count);
      }
    }
  }
  const kept = [...t.keys()].filter(i => isKept[i]);
  return kept.length > last ? segment : pickFixes(segment, kept);
};
