import type {GroundAt} from '../chart';
import {
  bearingDeg,
  destination,
  distanceM,
  type LatLon,
  MPS_PER_KN,
} from '../geo';
import {median} from '../maths';
import {SECOND_MS} from '../time';
import type {Fix, Track} from '../track';

/** An end of a sail, or a stop on the way, that is not in open water. */
export interface Landfall {
  end: 'start' | 'finish' | 'stopover';
  /** From where the boat lay out to the end of the track: a walk or a ride, if there was one. */
  path: LatLon[];
}

interface Spot extends LatLon {
  t: number;
}

/** A track from one of its ends inwards, so that one rule serves both. */
type Inward = Spot[];

const SPOT_EVERY_MS = 5 * SECOND_MS;

/** A boat tied up, and one swinging on a mooring. A dinghy that waits for a start drifts further. */
const TIED = {withinM: 12, forS: 60};
const MOORED = {withinM: 35, forS: 150};

/** The chart's coast, which lacks most breakwaters and pontoons, is good to about this. */
const ALONGSIDE_M = 200;
/** Moorings lie within this of the shore. */
const INSHORE_M = 600;
/** No one comes alongside faster. */
const BERTHING_KN = 10;
/** A walk, or a boat in harbour. */
const SLOW_KN = 3.5;
/** A boat that is tied up reads less than this. */
const STILL_KN = 1;
const LAST_S = 30;
/** A sail that ends this near its start has come home. */
const ROUND_TRIP_M = 100;
/** Even at a pier's head, the shore takes up this much of the horizon. */
const MAX_UNSAILED_DEG = 120;

/** Anything longer is a drive, which the road trim finds. */
const MAX_TRIP_M = 15_000;
/** A pace this many times the sail's, or this many times less, is not the boat's. */
const OTHER_PACE = 1.4;
const CYCLING_KN = 8;
/** Streets wind, but a way home ends at least this share of its length from where it began. */
const MIN_DIRECTNESS = 0.4;
const STRIDE_M = 100;
/** A stride that takes this long holds a stop, or a pause in the recording: time to leave a boat. */
const STOP_S = 180;
/** Anything shorter lies within the circle round the end in any case. */
const MIN_TRIP_M = 300;

const spotsOf = (track: Track): Spot[] =>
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

const secondsBetween = (a: Spot, b: Spot) => Math.abs(a.t - b.t) / SECOND_MS;

const speedKn = (a: Spot, b: Spot) =>
  distanceM(a, b) / MPS_PER_KN / (secondsBetween(a, b) || 1);

const stridesOf = (spots: Inward): Spot[] => {
  const strides = spots.slice(0, 1);
  for (const spot of spots) {
    if (distanceM(strides[strides.length - 1], spot) > STRIDE_M) {
      strides.push(spot);
    }
  }
  return strides;
};

const liesStill = (spots: Inward) =>
  [TIED, MOORED].some(({withinM, forS}) => {
    const left = spots.findIndex(spot => distanceM(spots[0], spot) > withinM);
    return left < 0 || secondsBetween(spots[0], spots[left - 1]) >= forS;
  });

const hasLandWithin = (place: LatLon, reachM: number, groundAt: GroundAt) =>
  [0.5, 1].some(share =>
    Array.from({length: 16}, (_, i) =>
      destination(place, i * 22.5, reachM * share),
    ).some(near => groundAt(near) === 'land'),
  );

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

const paceKn = (strides: Spot[]) =>
  median(strides.slice(1).map((spot, i) => speedKn(strides[i], spot)));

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

const NO_CHART: GroundAt = () => undefined;

/**
 * For a boat that joins a race, of which one fix is all there is. A boat that moves near the start
 * line is racing, however close the shore: on a small lake the chart has land everywhere.
 */
export const mayBeAtBerth = (
  fix: Pick<Fix, 'lat' | 'lon' | 'sogKn'>,
  startLine?: Record<'pin' | 'boat', LatLon> | null,
  groundAt = NO_CHART,
): boolean => {
  const kn = fix.sogKn ?? 0;
  const isLandWithin = (reachM: number) =>
    (groundAt(fix) ?? 'land') === 'land' ||
    hasLandWithin(fix, reachM, groundAt);
  const isAtStart = Object.values(startLine ?? {}).some(
    end => distanceM(end, fix) < INSHORE_M,
  );
  return kn < STILL_KN
    ? isLandWithin(INSHORE_M)
    : kn < SLOW_KN && !isAtStart && isLandWithin(ALONGSIDE_M);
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

/** Those of a sail's stopovers that are not known to be in open water. */
export const landfallsAt = (
  stopovers: LatLon[],
  groundAt = NO_CHART,
): Landfall[] =>
  stopovers
    .filter(place => mayBeAtBerth({...place, sogKn: 0}, null, groundAt))
    .map(place => ({end: 'stopover', path: [place]}));
