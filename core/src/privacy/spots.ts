import {distanceM, type LatLon, MPS_PER_KN} from '../geo';
import {median} from '../maths';
import {SECOND_MS} from '../time';
import type {Track} from '../track';

// A track thinned for telling a boat under way from one that lies still, and from a sailor on foot.

export interface Spot extends LatLon {
  t: number;
}

const SPOT_EVERY_MS = 5 * SECOND_MS;
export const STRIDE_M = 100;
/** A stride that takes this long holds a stop, or a pause in the recording: time to leave a boat. */
export const STOP_S = 180;

/** A walk, or a boat in harbour. */
export const SLOW_KN = 3.5;
/** A pace this many times the sail's, or this many times less, is not the boat's. */
export const OTHER_PACE = 1.4;
/** A shorter way ashore lies within the circle round the landing in any case. */
export const MIN_TRIP_M = 300;
/** Anything longer is a drive, which the road trim finds. */
export const MAX_TRIP_M = 15_000;

export interface Lying {
  withinM: number;
  forS: number;
}

/** A boat tied up, and one swinging on a mooring. A dinghy that waits for a start drifts further. */
export const TIED: Lying = {withinM: 12, forS: 60};
export const MOORED: Lying = {withinM: 35, forS: 150};

export const spotsOf = (track: Track): Spot[] =>
  track.flatMap(({t, lat, lon}) => {
    const spots: Spot[] = [];
    let nextT = -Infinity;
    for (let i = 0; i < t.length; i++) {
      if (t[i] >= nextT || i === t.length - 1) {
        spots.push({t: t[i], lat: lat[i], lon: lon[i]});
        nextT = t[i] + SPOT_EVERY_MS;
      }
    }
    return spots;
  });

export const stridesOf = (spots: Spot[]): Spot[] => {
  const strides = spots.slice(0, 1);
  for (const spot of spots) {
    if (distanceM(strides[strides.length - 1], spot) > STRIDE_M) {
      strides.push(spot);
    }
  }
  return strides;
};

export const secondsBetween = (a: Spot, b: Spot) =>
  Math.abs(a.t - b.t) / SECOND_MS;

export const speedKn = (a: Spot, b: Spot) =>
  distanceM(a, b) / MPS_PER_KN / (secondsBetween(a, b) || 1);

export const paceKn = (strides: Spot[]) =>
  median(strides.slice(1).map((spot, i) => speedKn(strides[i], spot)));

/** Whether the boat lay so at the first of these spots, which run forwards or backwards in time. */
export const liesAtFirst = (spots: Spot[], {withinM, forS}: Lying) => {
  const left = spots.findIndex(spot => distanceM(spots[0], spot) > withinM);
  const last = spots[(left < 0 ? spots.length : left) - 1];
  return secondsBetween(spots[0], last) >= forS;
};
