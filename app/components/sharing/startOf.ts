import type {LatLon} from '@sailtrack/core/geo';
import {sliceTrack, type Stretch, type Track} from '@sailtrack/core/track';

/** Where a sail began, which is not where a trimmed drive to the harbour did. */
export const startOf = (
  track: Track,
  trim: Stretch | null,
): LatLon | undefined => {
  const [first] = trim ? sliceTrack(track, trim) : track;
  return first && {lat: first.lat[0], lon: first.lon[0]};
};
