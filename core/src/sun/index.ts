import {getPosition} from 'suncalc';
import type {LatLon} from '../geo';

/** The sun's centre sets 0.833° below the horizon, to which suncalc adds 0.484° of refraction. */
const SUNSET_ALTITUDE_DEG = -0.349;

/** By the sun's height rather than by a table of times, so polar day and night need no special case. */
export const isNight = ({lat, lon}: LatLon, tMs: number): boolean =>
  getPosition(new Date(tMs), lat, lon).altitude < SUNSET_ALTITUDE_DEG;
