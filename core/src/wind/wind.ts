import {meanDirectionDeg, wrap360} from '../geo';
import {rounded} from '../maths';
import {curveThrough, type WindCurve, type WindReading} from './curve';

/** The first of these that there is wins. */
export type WindSource = 'entered' | 'instruments' | 'fleet' | 'track';

/** The direction of the wind through a sail, whatever told it. */
export interface Wind {
  source: WindSource;
  /** `false` where another wind fits as well. */
  sure: boolean;
  /** One figure for the whole of it. */
  fromDeg: number;
  /** In time order. */
  series: WindReading[];
  fromDegAt: WindCurve;
}

/** To a tenth of a degree, from 0 up to 360. */
export const compassDeg = (deg: number): number =>
  rounded(wrap360(deg), 1) % 360;

export const meanWindDeg = (readings: WindReading[]): number =>
  compassDeg(meanDirectionDeg(readings.map(({fromDeg}) => fromDeg)));

export const windThrough = (
  series: WindReading[],
  source: WindSource,
  fromDeg = meanWindDeg(series),
): Wind => ({
  source,
  sure: true,
  fromDeg,
  series,
  fromDegAt: curveThrough(series),
});
