import {randomInt} from 'node:crypto';
import {
  type Circle,
  drawZoneOffset,
  hiddenCircles,
  type ZoneSettings,
} from '@sailtrack/core/privacy';

const DEFAULT_RADIUS_M = 500;
const RANDOM_STEPS = 2 ** 47;

/** No zone yet, but already the secret offset that every later one will have. */
export const firstZone = (): ZoneSettings => ({
  privacyCenter: null,
  privacyRadiusM: DEFAULT_RADIUS_M,
  privacyOffset: drawZoneOffset(() => randomInt(RANDOM_STEPS) / RANDOM_STEPS),
});

export const readZone = (zone: string): ZoneSettings => JSON.parse(zone);

/** What these values of `users.zone` hide. */
export const circlesOf = (...zones: (string | null)[]): Circle[] =>
  hiddenCircles(
    ...[...new Set(zones)].map(zone => (zone ? readZone(zone) : null)),
  );
