import {quantile, sumOf} from '../maths';
import {piecesOf} from '../timeline';
import type {AnalysedSail, Side} from './types';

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
const SECTORS = 180 / SECTOR_DEG;
/** A boat passes through every angle as it turns; only those that it held belong in a polar. */
const STEADY = {forS: 10, withinDeg: 15};
const MIN_SECTOR_S = 30;
const BEST_SHARE = 0.9;

const polarOn = ({timeline, legs}: AnalysedSail, side: Side): PolarPoint[] => {
  const {courseDeg, anglesDeg, sogKn, stepS} = timeline;
  const sectors = Array.from({length: SECTORS}, (): number[] => []);
  const steady = legs
    .filter(leg => leg.side === side)
    .flatMap(leg => piecesOf(timeline, leg, STEADY.forS))
    .filter(
      ({from, to}) =>
        Math.abs(courseDeg[to] - courseDeg[from]) <= STEADY.withinDeg,
    );
  for (const {from, to} of steady) {
    const angleDeg = Math.abs(anglesDeg[Math.round((from + to) / 2)]);
    sectors[Math.min(SECTORS - 1, Math.floor(angleDeg / SECTOR_DEG))].push(
      ...sogKn.subarray(from, to),
    );
  }
  return sectors.flatMap((speedsKn, sector) =>
    speedsKn.length * stepS < MIN_SECTOR_S
      ? []
      : {
          side,
          windAngleDeg: (sector + 0.5) * SECTOR_DEG,
          avgSogKn: sumOf(speedsKn, kn => kn) / speedsKn.length,
          bestSogKn: quantile(speedsKn, BEST_SHARE),
          durationS: speedsKn.length * stepS,
        },
  );
};

/** Speed by angle to the wind, port first, each side from close-hauled to a run. */
export const speedPolar = (sail: AnalysedSail): PolarPoint[] => [
  ...polarOn(sail, 'port'),
  ...polarOn(sail, 'starboard'),
];
