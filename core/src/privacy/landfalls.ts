import type {GroundAt} from '../chart';
import {bearingDeg, distanceM, type LatLon} from '../geo';
import type {Track} from '../track';
import {ALONGSIDE_M, hasLandWithin, INSHORE_M, NO_CHART} from './shore';
import {
  liesAtFirst,
  MAX_TRIP_M,
  MIN_TRIP_M,
  MOORED,
  OTHER_PACE,
  paceKn,
  secondsBetween,
  SLOW_KN,
  speedKn,
  type Spot,
  spotsOf,
  STOP_S,
  STRIDE_M,
  stridesOf,
  TIED,
} from './spots';

/** An end of a sail, or a stop on the way, that is not in open water. */
export interface Landfall {
  end: 'start' | 'finish' | 'stopover';
  /** From where the boat lay out to the end of the track: a walk or a ride, if there was one. */
  path: LatLon[];
}

/** A track from one of its ends inwards, so that one rule serves both. */
type Inward = Spot[];

/** No one comes alongside faster. */
const BERTHING_KN = 10;
const LAST_S = 30;
/** A sail that ends this near its start has come home. */
const ROUND_TRIP_M = 100;
/** Even at a pier's head, the shore takes up this much of the horizon. */
const MAX_UNSAILED_DEG = 120;

const CYCLING_KN = 8;
/** Streets wind, but a way home ends at least this share of its length from where it began. */
const MIN_DIRECTNESS = 0.4;

const liesStill = (spots: Inward) =>
  [TIED, MOORED].some(lying => liesAtFirst(spots, lying)) ||
  spots.every(spot => distanceM(spots[0], spot) <= MOORED.withinM);

/** With no chart, the only sign of open water: the boat has sailed on every side of this end. */
const isSailedRound = (spots: Inward) => {
  const [end] = spots;
  const degs = spots
    .filter(
      spot =>
        distanceM(end, spot) > MOORED.withinM &&
        distanceM(end, spot) < INSHORE_M,
    )
    .map(spot => bearingDeg(end, spot))
    .sort((a, b) => a - b);
  return (
    degs.length > 0 &&
    degs.every(
      (deg, i) => (degs[i + 1] ?? degs[0] + 360) - deg < MAX_UNSAILED_DEG,
    )
  );
};

const isAtLanding = (spots: Inward, groundAt: GroundAt): boolean => {
  const [end] = spots;
  const farEnd = spots[spots.length - 1];
  const kn = speedKn(
    end,
    spots.find(spot => secondsBetween(end, spot) >= LAST_S) ?? farEnd,
  );
  const ground = groundAt(end);
  const inshore = ground
    ? hasLandWithin(end, INSHORE_M, groundAt)
    : !isSailedRound(spots);
  return (
    ground === 'land' ||
    liesStill(spots) ||
    (kn < BERTHING_KN && hasLandWithin(end, ALONGSIDE_M, groundAt)) ||
    (inshore && (kn < SLOW_KN || distanceM(end, farEnd) < ROUND_TRIP_M))
  );
};

const isUnlikeTheBoat = (trip: Spot[], sail: Spot[]) => {
  const [tripKn, sailKn] = [paceKn(trip), paceKn(sail)];
  const isOtherPace =
    tripKn > sailKn * OTHER_PACE || tripKn < sailKn / OTHER_PACE;
  // At a boat's pace, it may be the sail, and what lies beyond the stop the way home.
  return (
    tripKn < SLOW_KN ||
    (isOtherPace && (tripKn > CYCLING_KN || 2 * trip.length < sail.length))
  );
};

/**
 * A walk or a ride between this end and the boat; empty if there is none. It leads one way, over no
 * open water, to the sea or to a stop beyond which the pace is another.
 */
const tripAshore = (spots: Inward, groundAt: GroundAt): Spot[] => {
  const strides = stridesOf(spots);
  let landing = -1;
  let runM = 0;
  let afloat = 0;
  for (let i = 1; i < strides.length - 2; i++) {
    const [before, here, next] = strides.slice(i - 1, i + 2);
    const ground = groundAt(here);
    runM += distanceM(before, here);
    afloat +=
      ground && ground !== 'land' && !hasLandWithin(here, STRIDE_M, groundAt)
        ? 1
        : 0;
    // A stride in ten allows for a bridge, or a pier that the chart lacks.
    if (runM > MAX_TRIP_M || afloat > 1 + i / 10) {
      break;
    }
    const isOneWay =
      distanceM(strides[0], here) > Math.max(MIN_TRIP_M, runM * MIN_DIRECTNESS);
    const reachesCoast = ground === 'sea' && groundAt(before) === 'land';
    const changesOver = () =>
      secondsBetween(here, next) >= STOP_S &&
      isUnlikeTheBoat(strides.slice(0, i + 1), strides.slice(i + 1));
    if (isOneWay && (reachesCoast || changesOver())) {
      landing = i + 1;
    }
  }
  return strides.slice(0, landing + 1);
};

/** The ends of a track that are ashore, at a berth or at a mooring, or that may be. */
export const findLandfalls = (
  track: Track,
  groundAt = NO_CHART,
): Landfall[] => {
  const forwards = spotsOf(track);
  const inwardFrom = {start: forwards, finish: [...forwards].reverse()};
  return (['start', 'finish'] as const).flatMap(end => {
    const spots = inwardFrom[end];
    const trip = tripAshore(spots, groundAt).reverse();
    const path =
      trip.length === 0 && spots.length > 0 && isAtLanding(spots, groundAt)
        ? [spots[0]]
        : trip;
    return path.length > 0
      ? {end, path: path.map(({lat, lon}) => ({lat, lon}))}
      : [];
  });
};
