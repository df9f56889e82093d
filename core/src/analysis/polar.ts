import {quantile, sumOf} from '../maths';
import {piecesOf, type Span} from '../timeline';
import {windKnOver} from './instruments';
import type {AnalysedSail, Side, WindwardTimeline} from './types';

export interface PolarPoint {
  side: Side;
  /** The middle of a 10° sector. */
  windAngleDeg: number;
  avgSogKn: number;
  /** The speed that the boat beat for a tenth of the time. */
  bestSogKn: number;
  durationS: number;
}

export interface WindBandPolar {
  fromKn: number;
  toKn: number;
  points: PolarPoint[];
}

const SECTOR_DEG = 10;
const SECTORS = 180 / SECTOR_DEG;
/** A boat passes through every angle as it turns; only those that it held belong in a polar. */
const STEADY = {forS: 10, withinDeg: 15};
const MIN_SECTOR_S = 30;
const BEST_SHARE = 0.9;
/** Wide enough to fill in a day, and narrow enough for a boat to keep its trim. */
const BAND_KN = 4;

type SteadySpan = Span & {side: Side};

const steadySpans = ({timeline, legs}: AnalysedSail): SteadySpan[] =>
  legs
    .flatMap(leg =>
      piecesOf(timeline, leg, STEADY.forS).map(span => ({
        ...span,
        side: leg.side,
      })),
    )
    .filter(
      ({from, to}) =>
        Math.abs(timeline.courseDeg[to] - timeline.courseDeg[from]) <=
        STEADY.withinDeg,
    );

const polarOn = (
  {anglesDeg, sogKn, stepS}: WindwardTimeline,
  spans: SteadySpan[],
  side: Side,
): PolarPoint[] => {
  const sectors = Array.from({length: SECTORS}, (): number[] => []);
  const steady = spans.filter(span => span.side === side);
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

const polarOf = (timeline: WindwardTimeline, spans: SteadySpan[]) => [
  ...polarOn(timeline, spans, 'port'),
  ...polarOn(timeline, spans, 'starboard'),
];

/** Speed by angle to the wind, port first, each side from close-hauled to a run. */
export const speedPolar = (sail: AnalysedSail): PolarPoint[] =>
  polarOf(sail.timeline, steadySpans(sail));

/** A polar for each strength of wind that the instruments measured, lightest first. */
export const polarsByWind = (sail: AnalysedSail): WindBandPolar[] => {
  const bands: SteadySpan[][] = [];
  for (const span of steadySpans(sail)) {
    const kn = windKnOver(sail.timeline, span);
    if (kn !== null) {
      (bands[Math.floor(kn / BAND_KN)] ??= []).push(span);
    }
  }
  return bands
    .map((spans, band) => ({
      fromKn: band * BAND_KN,
      toKn: (band + 1) * BAND_KN,
      points: polarOf(sail.timeline, spans),
    }))
    .filter(({points}) => points.length > 0);
};
