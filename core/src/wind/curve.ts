import {wrap180} from '../geo';
import {firstIndexFrom} from '../track';

/** A direction through the day: straight between its readings, level before and after them. */
export type WindCurve = (tMs: number) => number;

export interface WindReading {
  t: number;
  fromDeg: number;
}

export const curveThrough = (readings: WindReading[]): WindCurve => {
  const times = readings.map(({t}) => t);
  let index = 0;
  return tMs => {
    // Most callers go through the day in order, and need no search.
    if (!(times[index - 1] < tMs && tMs <= times[index])) {
      index =
        times[index] < tMs && tMs <= times[index + 1]
          ? index + 1
          : firstIndexFrom(times, tMs);
    }
    if (index === 0 || index === times.length) {
      return readings[index && index - 1].fromDeg;
    }
    const before = readings[index - 1];
    const after = readings[index];
    const share = (tMs - before.t) / (after.t - before.t);
    return before.fromDeg + wrap180(after.fromDeg - before.fromDeg) * share;
  };
};

/**
 * A weighted mean round each value, in which a neighbour counts for less by a factor of e every
 * `memoryMs`. `ballast` is the weight of a zero beside each, which wins where weights are scarce.
 */
export const blur = (
  points: {t: number; value: number; weight: number}[],
  memoryMs: number,
  ballast: number,
): number[] => {
  const sums = points.map(({value, weight}) => value * weight);
  const weights = points.map(({weight}) => weight + ballast);
  for (const way of [1, -1]) {
    let sum = 0;
    let weight = 0;
    for (
      let i = way > 0 ? 1 : points.length - 2;
      i >= 0 && i < points.length;
      i += way
    ) {
      const last = points[i - way];
      const kept = Math.exp(-Math.abs(points[i].t - last.t) / memoryMs);
      sum = (sum + last.value * last.weight) * kept;
      weight = (weight + last.weight) * kept;
      sums[i] += sum;
      weights[i] += weight;
    }
  }
  return sums.map((sum, i) => sum / weights[i]);
};
