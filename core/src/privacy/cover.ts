import {bearingDeg, destination, distanceM, type LatLon} from '../geo';
import {MAX_PRIVACY_RADIUS_M} from '../limits';
import {isoTime} from '../time';
import {pointCount, sliceTrack, type Stretch, type Track} from '../track';
import {type Circle, isHidden} from './circles';
import {cutTrack} from './cut';
import type {Landfall} from './landfalls';

/** Every place that is to be hidden lies at least this far inside its circle. */
export const USUAL_RADIUS_M = 500;
/** The landing's circle reaches out over the water, so it is kept small. Those inland need not be. */
const LANDING_REACH_M = 200;
const INLAND_REACH_M = MAX_PRIVACY_RADIUS_M - USUAL_RADIUS_M;
const RADIUS_STEP_M = 100;

/** The circle for as much of a path, from its beginning, as lies within reach of one centre. */
const circleAlong = (path: LatLon[], reachM: number): Circle => {
  const [first] = path;
  let circle = {center: first, radiusM: USUAL_RADIUS_M};
  for (let i = 1; i < path.length; i++) {
    const center = destination(
      first,
      bearingDeg(first, path[i]),
      distanceM(first, path[i]) / 2,
    );
    const spreadM = Math.max(
      ...path.slice(0, i + 1).map(place => distanceM(center, place)),
    );
    if (spreadM > reachM) {
      break;
    }
    circle = {
      center,
      radiusM:
        USUAL_RADIUS_M + Math.ceil(spreadM / RADIUS_STEP_M) * RADIUS_STEP_M,
    };
  }
  return circle;
};

/** The circles that must be added to `zones`, for each landfall to be hidden from its landing to its door. */
export const coverLandfalls = (
  landfalls: Landfall[],
  zones: readonly Circle[],
): Circle[] => {
  const added: Circle[] = [];
  // Well inside a new circle, or its cut end would lie on the doorstep.
  const isCovered = (place: LatLon) =>
    added.some(
      ({center, radiusM}) =>
        distanceM(center, place) <= radiusM - USUAL_RADIUS_M / 2,
    );
  for (const {path} of landfalls) {
    path.forEach((place, i) => {
      if (!isHidden(place, zones) && !isCovered(place)) {
        added.push(
          circleAlong(
            path.slice(i),
            i === 0 ? LANDING_REACH_M : INLAND_REACH_M,
          ),
        );
      }
    });
  }
  return added;
};

/** A track that comes this near a place again shows that the boat called there. */
const CALLING_M = 100;

/**
 * The trim from where a track first leaves the circles to where it last enters them. It is `null`
 * if that leaves nothing, or leaves a landfall in view: no trim can hide the middle of a sail.
 */
export const trimToHide = (
  track: Track,
  landfalls: Landfall[],
  circles: readonly Circle[],
): Stretch | null => {
  const times = cutTrack(track, circles).flatMap(({t}) => [
    t[0],
    t[t.length - 1],
  ]);
  const [from, to] = [times[0], times[times.length - 1]];
  const trim = from < to ? {from: isoTime(from), to: isoTime(to)} : null;
  const places = landfalls
    .flatMap(({path}) => path)
    .map(center => ({center, radiusM: CALLING_M}));
  const kept = trim ? sliceTrack(track, trim) : [];
  return pointCount(cutTrack(kept, places)) === pointCount(kept) ? trim : null;
};
