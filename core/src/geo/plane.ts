import {RAD_PER_DEG, wrap180} from './angles';
import {type LatLon, METRES_PER_DEG} from './sphere';

/** Metres east (`x`) and north (`y`) of a plane's origin. */
export interface Point {
  x: number;
  y: number;
}

export interface Plane {
  toPoint: (position: LatLon) => Point;
  toLatLon: (point: Point) => LatLon;
}

/** A flat map round `origin`: over a race course the Earth's curve is smaller than GPS noise. */
export const planeAt = (origin: LatLon): Plane => {
  const metresPerLonDeg = METRES_PER_DEG * Math.cos(origin.lat * RAD_PER_DEG);
  return {
    toPoint: ({lat, lon}) => ({
      x: wrap180(lon - origin.lon) * metresPerLonDeg,
      y: (lat - origin.lat) * METRES_PER_DEG,
    }),
    toLatLon: ({x, y}) => ({
      lat: origin.lat + y / METRES_PER_DEG,
      lon: wrap180(origin.lon + x / metresPerLonDeg),
    }),
  };
};

/** How far along the segment from `a` to `b` it passes closest to `point`, from 0 to 1. */
export const closestFraction = (point: Point, a: Point, b: Point): number => {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const along = (point.x - a.x) * dx + (point.y - a.y) * dy;
  return along <= 0 ? 0 : Math.min(1, along / (dx * dx + dy * dy));
};

export const distanceToSegmentM = (
  point: Point,
  a: Point,
  b: Point,
): number => {
  const fraction = closestFraction(point, a, b);
  return Math.hypot(
    a.x + (b.x - a.x) * fraction - point.x,
    a.y + (b.y - a.y) * fraction - point.y,
  );
};
