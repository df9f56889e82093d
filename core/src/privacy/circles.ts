import {
  closestFraction,
  distanceM,
  type LatLon,
  METRES_PER_DEG,
  RAD_PER_DEG,
  wrap180,
} from '../geo';
import type {Bounds} from '../track';

export interface Circle {
  center: LatLon;
  radiusM: number;
}

const contains = ({center, radiusM}: Circle, position: LatLon): boolean =>
  // Latitude alone clears most of a track, with no trigonometry.
  Math.abs(position.lat - center.lat) * METRES_PER_DEG <= radiusM &&
  distanceM(center, position) <= radiusM;

const touches = (circle: Circle, from: LatLon, to: LatLon): boolean => {
  const {center, radiusM} = circle;
  const radiusDeg = radiusM / METRES_PER_DEG;
  if (
    Math.min(from.lat, to.lat) > center.lat + radiusDeg ||
    Math.max(from.lat, to.lat) < center.lat - radiusDeg
  ) {
    return false;
  }
  // Measured from the line's own start, so that it goes the short way round wherever the circle is.
  const lonScale = Math.cos(center.lat * RAD_PER_DEG);
  const runLon = wrap180(to.lon - from.lon);
  const runLat = to.lat - from.lat;
  const fraction = closestFraction(
    {x: wrap180(center.lon - from.lon) * lonScale, y: center.lat - from.lat},
    {x: 0, y: 0},
    {x: runLon * lonScale, y: runLat},
  );
  return contains(circle, {
    lat: from.lat + runLat * fraction,
    lon: from.lon + runLon * fraction,
  });
};

export const isHidden = (
  position: LatLon,
  circles: readonly Circle[],
): boolean => circles.some(circle => contains(circle, position));

/** Whether any of the straight line between two positions is hidden. */
export const crossesHidden = (
  from: LatLon,
  to: LatLon,
  circles: readonly Circle[],
): boolean => circles.some(circle => touches(circle, from, to));

/** Every circle that reaches into the box, and perhaps some that only come close. */
export const circlesNear = (
  {south, west, north, east}: Bounds,
  circles: readonly Circle[],
): Circle[] =>
  circles.filter(({center, radiusM}) => {
    const radiusDeg = radiusM / METRES_PER_DEG;
    if (center.lat < south - radiusDeg || center.lat > north + radiusDeg) {
      return false;
    }
    // Taken at the circle's poleward edge. Round the pole itself it is zero or less.
    const lonScale = Math.cos((Math.abs(center.lat) + radiusDeg) * RAD_PER_DEG);
    const gapDeg =
      Math.abs(wrap180(center.lon - (west + east) / 2)) - (east - west) / 2;
    return Math.max(0, gapDeg) * lonScale <= radiusDeg;
  });
