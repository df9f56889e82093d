import {
  closestFraction,
  distanceToSegmentM,
  type LatLon,
  type Line,
  planeAt,
} from '../geo';
import {lineFrame} from '../start';
import type {Fix} from '../track';
import {buoysOf, type Mark} from './course';

export type RaceFix = Omit<Fix, 'accuracyM'>;

/** The straight line between two of a boat's fixes. */
export interface Hop {
  from: RaceFix;
  to: RaceFix;
}

/** Covers a mark laid 30 m from where it was entered, a wide rounding and GPS error. */
const ROUNDING_RADIUS_M = 75;

/** A fast boat turns wider still, and its hops cut more off the corner. */
const FAST_ROUNDING_RADIUS_M = 100;
const FAST_KN = 15;

export const roundingRadiusM = ({from, to}: Hop): number =>
  Math.max(from.sogKn ?? 0, to.sogKn ?? 0) > FAST_KN
    ? FAST_ROUNDING_RADIUS_M
    : ROUNDING_RADIUS_M;

/** The committee boat swings on its anchor, and both ends were pinged with a phone. */
const LINE_MARGIN_M = 15;

/** The rest of a hop, from a moment within it. */
export const hopFrom = ({from, to}: Hop, t: number): Hop => {
  if (t <= from.t) {
    return {from, to};
  }
  const plane = planeAt(to);
  const {x, y} = plane.toPoint(from);
  const left = (to.t - t) / (to.t - from.t);
  return {
    from: {...from, ...plane.toLatLon({x: x * left, y: y * left}), t},
    to,
  };
};

const timeAt = ({from, to}: Hop, fraction: number): number =>
  Math.round(from.t + (to.t - from.t) * fraction);

interface Approach {
  t: number;
  distanceM: number;
}

const ORIGIN = {x: 0, y: 0};

export const closestApproach = (hop: Hop, mark: Mark): Approach =>
  buoysOf(mark)
    .map(buoy => {
      const plane = planeAt(buoy);
      const from = plane.toPoint(hop.from);
      const to = plane.toPoint(hop.to);
      return {
        t: timeAt(hop, closestFraction(ORIGIN, from, to)),
        distanceM: distanceToSegmentM(ORIGIN, from, to),
      };
    })
    .reduce((a, b) => (b.distanceM < a.distanceM ? b : a));

/** When a hop crosses a line, made `marginM` longer at each end, coming from `courseSide`. */
export const crossingTime = (
  hop: Hop,
  line: Line,
  courseSide: LatLon | null,
  marginM = LINE_MARGIN_M,
): number | null => {
  const frame = lineFrame(line);
  const crossing = frame.crossing(hop.from, hop.to, marginM);
  const sideM = courseSide ? frame.toPoint(courseSide).y : 0;
  // A last mark abeam of the line doesn't say which way boats cross.
  const wrongWay =
    Math.abs(sideM) > LINE_MARGIN_M && sideM > 0 === crossing?.toCourseSide;
  return crossing && !wrongWay ? timeAt(hop, crossing.fraction) : null;
};
