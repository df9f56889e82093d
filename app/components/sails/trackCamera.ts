import type {LatLon} from '@sailtrack/core/geo';
import {sumOf} from '@sailtrack/core/maths';
import type {Track} from '@sailtrack/core/track';
import range from 'lodash/range';
import type {CameraGoal} from '../map';

/** Enough to find a track's edges to a pixel or two. */
const FIT_POINTS = 400;

/** Shows all of a track and of `others`, such as a start line, with `bearingDeg` at the top. `null` with no fix. */
export const trackCamera = (
  track: Track,
  bearingDeg: number,
  others: LatLon[] = [],
): CameraGoal | null => {
  const fixes = sumOf(track, ({t}) => t.length);
  const stride = Math.ceil(fixes / FIT_POINTS);
  const points = track.flatMap(({lat, lon}) =>
    range(0, lat.length, stride).map(i => ({lat: lat[i], lon: lon[i]})),
  );
  return fixes > 0 ? {points: [...points, ...others], bearingDeg} : null;
};
