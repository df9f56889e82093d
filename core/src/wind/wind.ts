import {wrap360} from '../geo';
import {rounded} from '../maths';
import {curveThrough, type WindCurve, type WindReading} from './curve';

export type WindSource = 'entered' | 'track';

/** The wind through a sail, whatever told it. */
export interface Wind {
  source: WindSource;
  /** One figure for the whole of it. */
  fromDeg: number;
  /** In time order. */
  series: WindReading[];
  fromDegAt: WindCurve;
}

/** To a tenth of a degree, from 0 up to 360. */
export const compassDeg = (deg: number): number =>
  rounded(wrap360(deg), 1) % 360;

export const windThrough = (
  series: WindReading[],
  source: WindSource,
  fromDeg: number,
): Wind => ({
  source,
  fromDeg: compassDeg(fromDeg),
  series,
  fromDegAt: curveThrough(series),
});
