import type {GroundAt} from '../chart';
import {destination, type LatLon} from '../geo';

/** The chart's coast, which lacks most breakwaters and pontoons, is good to about this. */
export const ALONGSIDE_M = 200;
/** Moorings lie within this of the shore. */
export const INSHORE_M = 600;

export const NO_CHART: GroundAt = () => undefined;

export const groundsWithin = (
  place: LatLon,
  reachM: number,
  groundAt: GroundAt,
) =>
  [0.5, 1].flatMap(share =>
    Array.from({length: 16}, (_, i) =>
      groundAt(destination(place, i * 22.5, reachM * share)),
    ),
  );

export const hasLandWithin = (
  place: LatLon,
  reachM: number,
  groundAt: GroundAt,
) => groundsWithin(place, reachM, groundAt).includes('land');

/** With no chart it may be, and so may any place on a lake that the chart lacks. */
export const mayBeByLand = (
  place: LatLon,
  reachM: number,
  groundAt: GroundAt,
) =>
  (groundAt(place) ?? 'land') === 'land' ||
  hasLandWithin(place, reachM, groundAt);
