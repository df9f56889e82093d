import {wrap180} from '../geo';
import type {Segment} from './types';

/** `west` is within ±180°; across the antimeridian `east` goes past 180°, so it is never the smaller. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** The box round a track; `null` if it has no fixes. */
export const trackBounds = (
  track: Pick<Segment, 'lat' | 'lon'>[],
): Bounds | null => {
  let unwrapped = track.find(({lon}) => lon.length > 0)?.lon[0];
  if (unwrapped === undefined) {
    return null;
  }
  let south = Infinity;
  let north = -Infinity;
  let west = Infinity;
  let east = -Infinity;
  for (const {lat, lon} of track) {
    for (let i = 0; i < lat.length; i++) {
      unwrapped = lon[i] + 360 * Math.round((unwrapped - lon[i]) / 360);
      south = Math.min(south, lat[i]);
      north = Math.max(north, lat[i]);
      west = Math.min(west, unwrapped);
      east = Math.max(east, unwrapped);
    }
  }
  const shift = wrap180(west) - west;
  return {south, west: west + shift, north, east: east + shift};
};
