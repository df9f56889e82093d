import {
  closestFraction,
  destination,
  directionDeg,
  distanceM,
  type LatLon,
  METRES_PER_DEG,
  RAD_PER_DEG,
  wrap180,
} from '../geo';

export interface Circle {
  center: LatLon;
  radiusM: number;
}

/** How far an account's hidden circle sits from its chosen centre. A secret, drawn once. */
export interface ZoneOffset {
  eastM: number;
  northM: number;
}

/** The fields of an account that decide what is hidden. */
export interface ZoneSettings {
  privacyCenter: LatLon | null;
  privacyRadiusM: number;
  privacyOffset: ZoneOffset;
}

const MIN_OFFSET_M = 50;
/** The largest offset, and so the extra radius that keeps the chosen circle covered. */
export const ZONE_MARGIN_M = 150;

/** `random` gives [0, 1) and must be unpredictable. Every spot in the ring is equally likely. */
export const drawZoneOffset = (random: () => number): ZoneOffset => {
  const lengthM = Math.sqrt(
    MIN_OFFSET_M ** 2 + random() * (ZONE_MARGIN_M ** 2 - MIN_OFFSET_M ** 2),
  );
  const angle = random() * 2 * Math.PI;
  return {eastM: lengthM * Math.sin(angle), northM: lengthM * Math.cos(angle)};
};

/**
 * What these accounts' zones hide: a sailor's, and on a boat also its owner's. Cut ends give away
 * the centre of the circle that cut them, so that is never the centre that the sailor chose.
 */
export const hiddenCircles = (
  ...accounts: (ZoneSettings | null | undefined)[]
): Circle[] =>
  accounts.flatMap(account => {
    if (!account?.privacyCenter) {
      return [];
    }
    const {eastM, northM} = account.privacyOffset;
    return {
      center: destination(
        account.privacyCenter,
        directionDeg(eastM, northM),
        Math.hypot(eastM, northM),
      ),
      radiusM: account.privacyRadiusM + ZONE_MARGIN_M,
    };
  });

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
