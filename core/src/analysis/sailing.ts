import {rounded} from '../maths';
import type {Timeline} from '../timeline';
import {positionAt} from '../track';
import type {PointingAngles} from '../wind';
import type {Moment, WindwardTimeline} from './types';

export type Sailing = WindwardTimeline & PointingAngles;

export const momentOf = ({track, t}: Timeline, sample: number): Moment => {
  const {lat, lon} = positionAt(track, t[sample])!;
  return {t: t[sample], lat: rounded(lat, 6), lon: rounded(lon, 6)};
};
