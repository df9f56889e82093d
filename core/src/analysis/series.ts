import {type LatLon, wrap360} from '../geo';
import {positionAt, type Track} from '../track';
import {cosDeg, quantile} from './maths';
import {meanOver, piecesOf} from './motion';
import {revisit, stretchOf} from './revisit';
import type {SailReport, Side} from './types';

export interface SeriesPoint extends LatLon {
  /** Epoch milliseconds. */
  t: number;
  sogKn: number;
  /** Positive towards the wind. Like `side`, `null` outside the legs: at rest, motoring, no wind. */
  vmgKn: number | null;
  side: Side | null;
  windFromDeg: number | null;
}

export interface PolarPoint {
  side: Side;
  /** The middle of a 10° sector. */
  windAngleDeg: number;
  avgSogKn: number;
  /** The speed that the boat beat for a tenth of the time. */
  bestSogKn: number;
  durationS: number;
}

const SECTOR_DEG = 10;
/** A boat passes through every angle as it turns; only those that it held belong in a polar. */
const STEADY = {forS: 10, withinDeg: 15};
const MIN_SECTOR_S = 30;
const BEST_SHARE = 0.9;

/** For charts and track colours: about `maxPoints` in all, in one list for each unbroken line. */
export const sailSeries = (
  track: Track,
  report: SailReport,
  maxPoints = 600,
): SeriesPoint[][] => {
  const sail = revisit(track, report.analysis, stretchOf(report));
  const {t, sogKn, anglesDeg, legs, wind} = sail;
  const stride = Math.ceil(t.length / maxPoints);
  const reach = Math.floor(stride / 2);
  let next = 0;

  return sail.segments.map(({from, to}) => {
    const points: SeriesPoint[] = [];
    for (let step = from; step < to + stride; step += stride) {
      const i = Math.min(step, to);
      while (
        next < legs.length &&
        (legs[next].to < i || legs[next + 1]?.from <= i)
      ) {
        next++;
      }
      const leg = legs[next]?.from <= i ? legs[next] : null;
      const near = {
        from: Math.max(from, i - reach),
        to: Math.min(to, i + reach),
      };
      const {lat, lon} = positionAt(sail.track, t[i])!;
      let vmgKn = null;
      if (leg) {
        const inLeg = {
          from: Math.max(near.from, leg.from),
          to: Math.min(near.to, leg.to),
        };
        vmgKn = 0;
        for (let k = inLeg.from; k <= inLeg.to; k++) {
          vmgKn +=
            (sogKn[k] * cosDeg(anglesDeg[k])) / (inLeg.to - inLeg.from + 1);
        }
      }
      points.push({
        t: t[i],
        lat,
        lon,
        sogKn: meanOver(sogKn, near),
        vmgKn,
        side: leg?.side ?? null,
        windFromDeg: wind && wrap360(wind(t[i])),
      });
    }
    return points;
  });
};

/** Speed by angle to the wind, port first, each side from close-hauled to a run. */
export const speedPolar = (track: Track, report: SailReport): PolarPoint[] => {
  const sail = revisit(track, report.analysis, stretchOf(report));
  const {courseDeg, anglesDeg, sogKn, stepS} = sail;
  const sectors = new Map<number, number[]>();
  for (const leg of sail.legs) {
    for (const {from, to} of piecesOf(sail, leg, STEADY.forS)) {
      if (Math.abs(courseDeg[to] - courseDeg[from]) > STEADY.withinDeg) {
        continue;
      }
      const angleDeg = Math.min(
        179,
        Math.abs(anglesDeg[Math.round((from + to) / 2)]),
      );
      const middleDeg = (Math.floor(angleDeg / SECTOR_DEG) + 0.5) * SECTOR_DEG;
      const key = leg.side === 'port' ? -middleDeg : middleDeg;
      const speedsKn = sectors.get(key) ?? [];
      speedsKn.push(...sogKn.subarray(from, to));
      sectors.set(key, speedsKn);
    }
  }
  return [...sectors]
    .map(([key, speedsKn]): PolarPoint => ({
      side: key < 0 ? 'port' : 'starboard',
      windAngleDeg: Math.abs(key),
      avgSogKn: speedsKn.reduce((sum, kn) => sum + kn) / speedsKn.length,
      bestSogKn: quantile(speedsKn, BEST_SHARE),
      durationS: speedsKn.length * stepS,
    }))
    .filter(({durationS}) => durationS >= MIN_SECTOR_S)
    .sort(
      (a, b) =>
        Number(a.side > b.side) - Number(a.side < b.side) ||
        a.windAngleDeg - b.windAngleDeg,
    );
};
