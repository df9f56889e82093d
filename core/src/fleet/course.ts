import type {AnalysedSail, RaceLegKind} from '../analysis';
import {MPS_PER_KN, type Point, wrap180} from '../geo';
import {bestOf, median} from '../maths';
import {courseOver, stepsIn} from '../timeline';
import {firstIndexFrom} from '../track';
import {
  apartM,
  buoysOf,
  commonest,
  type Corner,
  cornersOf,
  gatherCorners,
  MAX_PACE_RATIO,
  middleOf,
  pointOf,
  type Reading,
  spreadM,
} from './marks';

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

/** How near a mark boats pass: in metres, as a share of a usual leg, and in spreads of the fleet's roundings. */
const REACH = {leastM: 40, legShare: 0.06, spreads: 3};
/** A mark that fewer boats found for themselves is not looked for in the others' tracks. */
const MIN_FOUND_SHARE = 0.2;
/** A boat that missed a mark in her own reading still vouches for it, if she turned this much there. */
const TURN = {leastDeg: 25, overS: 40};

const waypointOf = (corners: Corner[], legM: number): Waypoint => {
  const buoys = buoysOf(corners, legM);
  return {
    kind: commonest(corners.map(({before}) => before)),
    buoys,
    reachM: Math.max(
      REACH.leastM,
      REACH.legShare * legM,
      REACH.spreads * spreadM(corners, buoys),
    ),
    corners: new Map(corners.map(corner => [corner.sail, corner])),
    elapsedMs: median(corners.map(({elapsedMs}) => elapsedMs)),
  };
};

/** The sample at which a boat came nearest on her first visit after `from`; `null` if she did not come in time. */
const passingOf = (
  sail: AnalysedSail,
  waypoint: Waypoint,
  from: number,
  gunT: number,
): number | null => {
  const {t, x, y, sogKn, fixGapS} = sail.timeline;
  const own = waypoint.corners.get(sail);
  // On the way to one buoy of a gate she may pass close by the other.
  const [a, b = a] = own
    ? [bestOf(waypoint.buoys, buoy => -apartM(buoy, own))!]
    : waypoint.buoys;
  const [firstMs, lastMs] = [1 / MAX_PACE_RATIO, MAX_PACE_RATIO].map(
    ratio => gunT + ratio * waypoint.elapsedMs,
  );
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
    } else if (offM > nearestM + 2 * reachM && !(own && i < own.sample)) {
      break;
    }
  }
  return nearest ?? (own && own.sample > from ? own.sample : null);
};

/** The samples at which a boat passed each waypoint in turn, as far as she followed the course. */
export const follow = (sail: AnalysedSail, course: Course): number[] => {
  const samples: number[] = [];
  for (const waypoint of course.waypoints) {
    const from = samples.at(-1) ?? firstIndexFrom(sail.timeline.t, course.gunT);
    const sample = passingOf(sail, waypoint, from, course.gunT);
    if (sample === null) {
      break;
    }
    samples.push(sample);
  }
  return samples;
};

const turnsAt = ({timeline}: AnalysedSail, sample: number): boolean => {
  const steps = stepsIn(timeline, TURN.overS);
  const before = {from: Math.max(0, sample - steps), to: sample};
  const after = {
    from: sample,
    to: Math.min(timeline.t.length - 1, sample + steps),
  };
  const turnDeg = courseOver(timeline, after) - courseOver(timeline, before);
  return Math.abs(wrap180(turnDeg)) >= TURN.leastDeg;
};

/** The course that most of these boats sailed. Each has her own reading of it, with its own mistakes. */
export const courseOf = (readings: Reading[], gunT: number): Course => {
  const boats = readings.map(reading => cornersOf(reading, gunT));
  const starts = readings.map(({sail}) =>
    pointOf(sail, firstIndexFrom(sail.timeline.t, gunT)),
  );
  const legM = median(
    boats.map((corners, boat) =>
      median(
        corners.map((to, i) => apartM(corners[i - 1] ?? starts[boat], to)),
      ),
    ),
  );

  // Mark by mark, each boat's place on the course moves on; one that has left it has no say.
  const reached = new Map(
    readings.map(({sail}) => [sail, firstIndexFrom(sail.timeline.t, gunT)]),
  );
  const waypoints: Waypoint[] = [];
  for (const corners of gatherCorners(boats, legM)) {
    if (corners.length < MIN_FOUND_SHARE * readings.length) {
      continue;
    }
    const waypoint = waypointOf(corners, legM);
    const passings = [...reached].flatMap(([sail, from]) => {
      const sample = passingOf(sail, waypoint, from, gunT);
      return sample === null ? [] : {sail, sample};
    });
    const vouching = passings.filter(
      ({sail, sample}) => waypoint.corners.has(sail) || turnsAt(sail, sample),
    );
    if (2 * vouching.length > reached.size) {
      waypoints.push(waypoint);
      passings.forEach(({sail, sample}) => reached.set(sail, sample));
    }
  }
  return {gunT, start: middleOf(starts), waypoints};
};
