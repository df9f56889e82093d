import {
  bearingDeg,
  type LatLon,
  type Line,
  planeAt,
  type Point,
  RAD_PER_DEG,
  wrap180,
  wrap360,
} from '../geo';

export interface Crossing {
  /** How far along the hop, from 0 to 1. */
  fraction: number;
  toCourseSide: boolean;
}

/** A line as a helm sees it from the pre-start side. */
export interface LineFrame {
  lengthM: number;
  /** Square to the line, towards the course side. */
  courseDeg: number;
  /** Whether the pin is the left-hand end, as it is on most lines. */
  pinOnLeft: boolean;
  /** Metres to the right of the left-hand end (`x`) and over the line (`y`). */
  toPoint: (position: LatLon) => Point;
  /** To the segment, so to the nearer end beyond the ends. Negative on the course side. */
  distanceM: (position: LatLon) => number;
  /** Where a hop cuts the line, made `marginM` longer at each end. */
  crossing: (from: LatLon, to: LatLon, marginM?: number) => Crossing | null;
}

/** A direction this close to the line's own says nothing about which side the course is on. */
const ALONG_LINE_DEG = 20;

/**
 * `towardsDeg` is any direction that leads onto the course: the wind's at an upwind start, or the
 * bearing of the first mark. Without it the committee boat is taken to be the starboard end.
 */
export const lineFrame = (
  line: Line,
  towardsDeg: number | null = null,
): LineFrame => {
  const usualCourseDeg = bearingDeg(line.pin, line.boat) - 90;
  const pinOnLeft =
    towardsDeg === null ||
    Math.abs(wrap180(towardsDeg - usualCourseDeg)) < 90 + ALONG_LINE_DEG;

  const plane = planeAt(pinOnLeft ? line.pin : line.boat);
  const rightEnd = plane.toPoint(pinOnLeft ? line.boat : line.pin);
  const lengthM = Math.hypot(rightEnd.x, rightEnd.y);
  const angle = Math.atan2(rightEnd.y, rightEnd.x);
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);

  const toPoint = (position: LatLon): Point => {
    const {x, y} = plane.toPoint(position);
    return {x: x * cos + y * sin, y: y * cos - x * sin};
  };

  return {
    lengthM,
    courseDeg: wrap360(-angle / RAD_PER_DEG),
    pinOnLeft,
    toPoint,
    distanceM: position => {
      const {x, y} = toPoint(position);
      const awayM = Math.hypot(Math.max(-x, 0, x - lengthM), y);
      return y > 0 ? -awayM : awayM;
    },
    crossing: (from, to, marginM = 0) => {
      const a = toPoint(from);
      const b = toPoint(to);
      if (a.y > 0 === b.y > 0) {
        return null;
      }
      const fraction = a.y / (a.y - b.y);
      const x = a.x + (b.x - a.x) * fraction;
      return x >= -marginM && x <= lengthM + marginM
        ? {fraction, toCourseSide: b.y > 0}
        : null;
    },
  };
};
