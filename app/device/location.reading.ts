import {MPS_PER_KN} from '@sailtrack/core/geo';
import type {Fix} from '@sailtrack/core/track';

type Measure = number | null | undefined;

/** A phone's and a browser's positions have this much in common. */
interface Reading {
  timestamp: string | number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: Measure;
    speed?: Measure;
    heading?: Measure;
  };
}

/** Phones give -1 for what they don't know, and browsers NaN or null. */
const known = (value: Measure) =>
  typeof value === 'number' && value >= 0 ? value : null;

export const fixOf = ({timestamp, coords}: Reading): Fix => {
  const speedMps = known(coords.speed);
  return {
    t: new Date(timestamp).getTime(),
    lat: coords.latitude,
    lon: coords.longitude,
    sogKn: speedMps === null ? null : speedMps / MPS_PER_KN,
    cogDeg: known(coords.heading),
    accuracyM: known(coords.accuracy),
  };
};
