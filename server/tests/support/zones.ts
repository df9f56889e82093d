import type {LatLon} from '@sailtrack/core/geo';
import {
  linesOf,
  segmentThrough,
  straightRun,
} from '../../../core/src/privacy/testing';
import {type Account, ok} from './client';

export {
  fitCircleCenter,
  linesOf,
  nearestApproachM,
} from '../../../core/src/privacy/testing';

export const CASCAIS = {lat: 38.69, lon: -9.42};
export const HORTA = {lat: 38.531, lon: -28.625};

/** A track straight out from a berth. */
export const leaving = (
  berth: LatLon,
  {courseDeg = 90, forM = 3000, stepM = 10} = {},
) => [segmentThrough(straightRun(berth, courseDeg, forM, stepM))];

export const seenBy = async (viewer: Account, sailId: string) =>
  linesOf((await ok(viewer.get(`/sails/${sailId}?as=others`))).track);
