import {SECOND_MS} from '../time';
import {type Fix, fixAt, type Track} from '../track';

const STEPS_PER_DEG = 100_000;

const markOf = ({t, lat, lon}: Fix): string =>
  [t / SECOND_MS, lat * STEPS_PER_DEG, lon * STEPS_PER_DEG]
    .map(value => Math.round(value).toString(36))
    .join('.');

/**
 * Where and when a track begins and ends, to the metre and the second: the same for a sail
 * imported twice or exported and read back, and different for two boats in one race.
 * It gives away the ends of the track, so it stays with the owner.
 */
export const trackFingerprint = (track: Track): string => {
  const segments = track.filter(({t}) => t.length > 0);
  const last = segments[segments.length - 1];
  return last
    ? `${markOf(fixAt(segments[0], 0))}~${markOf(fixAt(last, last.t.length - 1))}`
    : '';
};
