import {directionDeg, RAD_PER_DEG, wrap180} from './angles';

export interface LatLon {
  lat: number;
  lon: number;
}

/** A start or finish line. */
export interface Line {
  pin: LatLon;
  boat: LatLon;
}

export const EARTH_RADIUS_M = 6371008.8;
export const METRES_PER_DEG = EARTH_RADIUS_M * RAD_PER_DEG;

/** Great-circle distance, by the haversine, which stays exact over a few metres. */
export const distanceM = (a: LatLon, b: LatLon): number => {
  const sinLat = Math.sin(((b.lat - a.lat) * RAD_PER_DEG) / 2);
  const sinLon = Math.sin(((b.lon - a.lon) * RAD_PER_DEG) / 2);
  const cosLats = Math.cos(a.lat * RAD_PER_DEG) * Math.cos(b.lat * RAD_PER_DEG);
  const haversine = sinLat * sinLat + cosLats * sinLon * sinLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/** The course on leaving `from`. */
export const bearingDeg = (from: LatLon, to: LatLon): number => {
  const fromLat = from.lat * RAD_PER_DEG;
  const toLat = to.lat * RAD_PER_DEG;
  const dLon = (to.lon - from.lon) * RAD_PER_DEG;
  return directionDeg(
    Math.sin(dLon) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) -
      Math.sin(fromLat) * Math.cos(toLat) * Math.cos(dLon),
  );
};

export const destination = (
  from: LatLon,
  courseDeg: number,
  runM: number,
): LatLon => {
  const arc = runM / EARTH_RADIUS_M;
  const course = courseDeg * RAD_PER_DEG;
  const lat = from.lat * RAD_PER_DEG;
  const sinLat =
    Math.sin(lat) * Math.cos(arc) +
    Math.cos(lat) * Math.sin(arc) * Math.cos(course);
  const dLon = Math.atan2(
    Math.sin(course) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return {
    lat: Math.asin(sinLat) / RAD_PER_DEG,
    lon: wrap180(from.lon + dLon / RAD_PER_DEG),
  };
};
