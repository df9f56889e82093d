import type {GroundAt} from '../chart';
import {distanceM, type LatLon} from '../geo';
import {SECOND_MS} from '../time';
import type {Track} from '../track';
import type {Landfall} from './landfalls';
import {
  ALONGSIDE_M,
  groundsWithin,
  INSHORE_M,
  mayBeByLand,
  NO_CHART,
} from './shore';
import {
  type Lying,
  MAX_TRIP_M,
  MIN_TRIP_M,
  OTHER_PACE,
  paceKn,
  secondsBetween,
  SLOW_KN,
  type Spot,
  spotsOf,
  STOP_S,
  STRIDE_M,
  stridesOf,
  TIED,
} from './spots';

/** A boat swings this far across her mooring or anchor. One that is becalmed, or waits for a start, drifts further. */
export const STAY: Lying = {withinM: 60, forS: 20 * 60};

/** Time to take crew aboard. */
const CALL: Lying = {...TIED, forS: STOP_S};

/** Slower is a drift. */
const STROLL_KN = 1.5;
/** So many strides before a landing, the boat is in water that the chart has, unless it lacks the whole lake. */
const APPROACH = 8;
/** The chart is asked about so many places of a round trip. */
const SAMPLES = 9;

/** Where the boat may have lain on the way, as for lunch or the night. Only the chart can tell. */
export interface Stopover {
  /** That place and, if the track left it and came back, the way that it went. */
  path: LatLon[];
  isBrief?: boolean;
  roundTrip?: {approach?: LatLon; isAtWalkingPace: boolean};
}

/** Whether the recording ran or was paused. */
const findStays = (track: Track, {withinM, forS}: Lying): Stopover[] => {
  const stays: Stopover[] = [];
  let stay: {place: LatLon; fromT: number; toT: number} | undefined;
  let hasSetOff = false;
  for (const segment of track) {
    segment.t.forEach((t, i) => {
      const place = {lat: segment.lat[i], lon: segment.lon[i]};
      if (stay && distanceM(stay.place, place) <= withinM) {
        stay.toT = t;
        return;
      }
      if (stay && hasSetOff && stay.toT - stay.fromT >= forS * SECOND_MS) {
        stays.push({path: [stay.place]});
      }
      hasSetOff = stay !== undefined;
      stay = {place, fromT: t, toT: t};
    });
  }
  return stays;
};

/** The stride at which the track is back at this one, looking forwards or backwards. */
const returnTo = (strides: Spot[], from: number, step: 1 | -1) => {
  const end = from + (step * 2 * MAX_TRIP_M) / STRIDE_M;
  let hasLeft = false;
  for (let i = from + step; i !== end && strides[i]; i += step) {
    const awayM = distanceM(strides[from], strides[i]);
    if (hasLeft && awayM <= 2 * STRIDE_M) {
      return i;
    }
    hasLeft ||= awayM > MIN_TRIP_M;
  }
};

/** A sailor who takes the phone ashore leaves a stop and comes back to it, so the boat never seems to stay. */
const findRoundTrips = (track: Track): Stopover[] => {
  const strides = stridesOf(spotsOf(track));
  const kn = paceKn(strides);
  return strides.flatMap((stride, i) => {
    const isStop =
      strides[i + 1] && secondsBetween(stride, strides[i + 1]) >= STOP_S;
    return (isStop ? ([1, -1] as const) : []).flatMap(step => {
      const back = returnTo(strides, i, step);
      if (back === undefined) {
        return [];
      }
      const [from, to] = [Math.min(i, back), Math.max(i, back)];
      const trip = strides.slice(from, to + 1);
      const tripKn = paceKn(trip);
      return {
        path: trip.map(({lat, lon}) => ({lat, lon})),
        roundTrip: {
          approach: strides[from - APPROACH] ?? strides[to + APPROACH],
          isAtWalkingPace:
            tripKn > STROLL_KN && tripKn < Math.min(SLOW_KN, kn / OTHER_PACE),
        },
      };
    });
  });
};

export const findStopovers = (track: Track): Stopover[] => [
  ...findRoundTrips(track),
  ...findStays(track, STAY),
  ...findStays(track, CALL).map(call => ({...call, isBrief: true})),
];

const mayBeAshore = (
  {path, isBrief, roundTrip}: Stopover,
  groundAt: GroundAt,
) => {
  if (isBrief) {
    // A calm is as still, so it takes a shore that the chart has, with water beside it.
    const grounds = groundsWithin(path[0], ALONGSIDE_M, groundAt);
    return (
      grounds.includes('land') &&
      grounds.some(ground => ground && ground !== 'land')
    );
  }
  if (!roundTrip) {
    return mayBeByLand(path[0], INSHORE_M, groundAt);
  }
  const {approach, isAtWalkingPace} = roundTrip;
  const samples = Array.from(
    {length: SAMPLES},
    (_, i) => path[Math.floor(((i + 0.5) / SAMPLES) * path.length)],
  );
  const isMostly = (holds: (place: LatLon) => boolean) =>
    samples.filter(holds).length >= (2 / 3) * SAMPLES;
  return isAtWalkingPace
    ? isMostly(place => mayBeByLand(place, STRIDE_M, groundAt))
    : !!approach &&
        (groundAt(approach) ?? 'land') !== 'land' &&
        isMostly(place => groundAt(place) === 'land');
};

/** Those of a sail's stopovers that are not known to be in open water. */
export const landfallsAt = (
  stopovers: Stopover[],
  groundAt = NO_CHART,
): Landfall[] =>
  stopovers
    .filter(stopover => mayBeAshore(stopover, groundAt))
    .map(({path}) => ({end: 'stopover', path}));
