import type {FindingFormats} from '@sailtrack/core/debrief';
import {wrap360} from '@sailtrack/core/geo';

const duration = (seconds: number): string => {
  const minutes = Math.round(seconds / 60);
  if (Math.round(seconds) < 60) {
    return `${Math.round(seconds)} s`;
  }
  return minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
};

/** All but the time of day, which depends on where the sail was. */
export const FORMATS: Omit<FindingFormats, 'time'> = {
  duration,
  metres: metres => `${Math.round(metres)} m`,
  distance: nm => `${nm.toFixed(2)} nm`,
  speed: kn => `${kn.toFixed(1)} kn`,
  windSpeed: kn => `${Math.round(kn)} kn`,
  direction: deg => `${String(wrap360(Math.round(deg))).padStart(3, '0')}°`,
};
