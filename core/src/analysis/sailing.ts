import type {LatLon} from '../geo';
import {rounded} from '../maths';
import {isoTime} from '../time';
import {positionAt, type Track} from '../track';
import type {Motion} from './motion';
import type {PointingAngles} from './wind';

/** A track seen against the wind. */
export interface WindwardMotion extends Motion {
  track: Track;
  /** Between course and wind; positive on starboard tack. */
  anglesDeg: Float64Array;
}

export type Sailing = WindwardMotion & PointingAngles;

/** When and where a sample was. */
export const placeOf = (
  track: Track,
  {t}: Motion,
  sample: number,
): LatLon & {t: string} => {
  const {lat, lon} = positionAt(track, t[sample])!;
  return {t: isoTime(t[sample]), lat: rounded(lat, 6), lon: rounded(lon, 6)};
};
