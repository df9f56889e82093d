import type {AnalysedSail, RaceLegKind} from '../analysis';
import {MPS_PER_KN, type Point} from '../geo';
import {bestOf} from '../maths';
import {stepsIn} from '../timeline';
import {firstIndexFrom} from '../track';
import {apartM, type Corner, MAX_PACE_RATIO} from './corners';

/** A mark or the finish, and the leg that leads to it. */
export interface Waypoint {
  kind: RaceLegKind;
  buoys: Point[];
  /** A boat that comes no nearer has not passed it. */
  reachM: number;
  /** By the boats' own readings. */
  corners: Map<AnalysedSail, Corner>;
  /** The usual time from the gun. */
  elapsedMs: number;
}

export interface Course {
  gunT: number;
  /** The middle of the fleet at the gun. */
  start: Point;
  /** The last is the finish. */
  waypoints: Waypoint[];
}

/** A boat crosses the finishing line within this of passing nearest its middle. */
const FINISHING_S = 40;
const WIDE_REACHES = 5;

export const centreOf = ({buoys: [a, b = a]}: Waypoint): Point => ({
  x: (a.x + b.x) / 2,
  y: (a.y + b.y) / 2,
});

/** The sample at which a boat came nearest on her first visit after `from`; `null` if she did not come in time. */
export const passingOf = (
  sail: AnalysedSail,
  waypoint: Waypoint,
  from: number,
  gunT: number,
): number | null => {
  const {t, x, y, sogKn, fixGapS} = sail.timeline;
  const own = waypoint.corners.get(sail);
  const ownSample = own && own.sample > from ? own.sample : null;
  if (own?.isMarked) {
    return ownSample;
  }
  // On the way to one buoy of a gate she may pass close by the other.
  const [a, b = a] = own
    ? [bestOf(waypoint.buoys, buoy => -apartM(buoy, own))!]
    : waypoint.buoys;
  const firstMs = gunT + waypoint.elapsedMs / MAX_PACE_RATIO;
  const lastMs = gunT + waypoint.elapsedMs * MAX_PACE_RATIO;
  let nearest: number | null = null;
  let nearestM = Infinity;
  for (
    let i = Math.max(from + 1, firstIndexFrom(t, firstMs));
    t[i] <= lastMs;
    i++
  ) {
    const offM = Math.sqrt(
      Math.min(
        (x[i] - a.x) ** 2 + (y[i] - a.y) ** 2,
        (x[i] - b.x) ** 2 + (y[i] - b.y) ** 2,
      ),
    );
    // Between sparse fixes a track cuts the corner.
    const reachM = waypoint.reachM + (fixGapS[i] * sogKn[i] * MPS_PER_KN) / 2;
    if (offM < reachM && offM < nearestM) {
      nearest = i;
      nearestM = offM;
    } else if (offM > nearestM + 2 * reachM && i > (ownSample ?? 0)) {
      break;
    }
  }
  return nearest ?? ownSample;
};

/** The finish is a line, taken to be square to the last leg. A boat that turns short of it finishes where she came nearest. */
const crossingNear = (
  {timeline}: AnalysedSail,
  [before, nearest]: number[],
  from: Point,
  to: Point,
): number => {
  const {x, y} = timeline;
  const beyond = (i: number) =>
    (x[i] - to.x) * (to.x - from.x) + (y[i] - to.y) * (to.y - from.y);
  const steps = stepsIn(timeline, FINISHING_S);
  for (
    let i = Math.max(before + 1, nearest - steps);
    i <= nearest + steps;
    i++
  ) {
    if (beyond(i) + beyond(i + 1) >= 0) {
      return i;
    }
  }
  return nearest;
};

/** A boat's samples at the gun and at each waypoint in turn, as far as she followed the course. */
export const follow = (
  sail: AnalysedSail,
  {gunT, start, waypoints}: Course,
): number[] => {
  const samples = [firstIndexFrom(sail.timeline.t, gunT)];
  for (const [i, waypoint] of waypoints.entries()) {
    const from = samples[i];
    // A boat that went on round the course did pass this mark, though her track is wide of it.
    const wide = {...waypoint, reachM: WIDE_REACHES * waypoint.reachM};
    const sample =
      passingOf(sail, waypoint, from, gunT) ??
      (i + 1 < waypoints.length && passingOf(sail, waypoints[i + 1], from, gunT)
        ? passingOf(sail, wide, from, gunT)
        : null);
    if (sample === null) {
      return samples;
    }
    samples.push(sample);
  }
  const finish = waypoints.at(-1);
  if (finish && !finish.corners.get(sail)?.isMarked) {
    const [from, to] = [start, ...waypoints.map(centreOf)].slice(-2);
    samples[waypoints.length] = crossingNear(sail, samples.slice(-2), from, to);
  }
  return samples;
};
