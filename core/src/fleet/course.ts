import type {AnalysedSail} from '../analysis';
import {wrap180} from '../geo';
import {bestOf, median} from '../maths';
import {courseOver, stepsIn} from '../timeline';
import {firstIndexFrom} from '../track';
import {buoysOf, ENOUGH_CORNERS, finishOf, spreadM} from './buoys';
import {
  apartM,
  commonest,
  type Corner,
  cornersOf,
  gatherCorners,
  middleOf,
  pointOf,
  type Reading,
} from './corners';
import {type Course, passingOf, type Waypoint} from './following';
import type {Pauses} from './steps';

/** How near a mark boats pass: in metres, as a share of a usual leg, and in spreads of the fleet's roundings. */
const REACH = {leastM: 40, legShare: 0.06, spreads: 3};
/** As a share of a usual leg. Boats that pass further from one spot are on their way home, not at a line or a mark. */
const MAX_SPREAD = 0.08;
/** A mark that fewer boats found for themselves is not looked for in the others' tracks. */
const MIN_FOUND_SHARE = 0.2;
/** A boat that missed a mark in her own reading still vouches for it, if she turned this much there. */
const TURN = {leastDeg: 25, overS: 40};

const isFinish = (corners: Iterable<Corner>) => {
  const ends = Array.from(corners, ({after}) => after === null);
  return 2 * ends.filter(Boolean).length > ends.length;
};

const waypointOf = (corners: Corner[], legM: number) => {
  const buoys = isFinish(corners) ? [finishOf(corners)] : buoysOf(corners);
  const spread = spreadM(corners, buoys);
  return {
    kind: commonest(corners.map(({before}) => before)),
    buoys,
    isScattered: spread > MAX_SPREAD * legM,
    reachM: Math.max(
      REACH.leastM,
      REACH.legShare * legM,
      REACH.spreads * spread,
    ),
    corners: new Map(corners.map(corner => [corner.sail, corner])),
    elapsedMs: median(corners.map(({elapsedMs}) => elapsedMs)),
  };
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

/** The gathered corners that most of the boats rounded, each with its index. */
function* agreedOf(
  gathered: Corner[][],
  sails: AnalysedSail[],
  gunT: number,
  legM: number,
) {
  const reached = new Map(
    sails.map(sail => [sail, firstIndexFrom(sail.timeline.t, gunT)]),
  );
  const agreed: {waypoint: Waypoint; index: number}[] = [];
  for (const [index, corners] of gathered.entries()) {
    if (corners.length < MIN_FOUND_SHARE * sails.length) {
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
    const isWayHome = waypoint.isScattered && sails.length >= ENOUGH_CORNERS;
    if (!isWayHome && 2 * vouching.length > sails.length) {
      passings.forEach(({sail, sample}) => reached.set(sail, sample));
      agreed.push({waypoint, index});
      if (isFinish(corners) && 2 * corners.length >= sails.length) {
        break;
      }
    }
    yield;
  }
  return agreed;
}

function* waypointsOf(
  boats: Corner[][],
  gunT: number,
  legM: number,
): Pauses<Waypoint[]> {
  const sails = boats.map(([{sail}]) => sail);
  const gathered = gatherCorners(boats, legM);
  yield;
  const roundedBy = (sail: AnalysedSail, from = 0) =>
    gathered.slice(from).filter(all => all.some(one => one.sail === sail));
  const marked = boats.find(([{isMarked}]) => isMarked);
  if (marked) {
    return roundedBy(marked[0].sail).map(corners => waypointOf(corners, legM));
  }
  const agreed = yield* agreedOf(gathered, sails, gunT, legM);
  const waypoints = agreed.map(({waypoint}) => waypoint);
  const last = agreed.at(-1);
  if (
    sails.length >= ENOUGH_CORNERS ||
    (last && isFinish(last.waypoint.corners.values()))
  ) {
    return waypoints;
  }
  // Of a few boats, half may retire. The one that went on longest then gives the rest of the course.
  const rests = sails.map(sail => roundedBy(sail, (last?.index ?? -1) + 1));
  const isSeen = (corners: Corner[]) => corners.some(one => !one.isInDoubt);
  const rest = bestOf(rests, all => all.length + all.filter(isSeen).length)!;
  const hasFinished =
    last && isSeen(gathered[last.index].filter(({after}) => after === null));
  return hasFinished && rest.length === 1
    ? waypoints
    : [...waypoints, ...rest.map(corners => waypointOf(corners, legM))];
}

/** Whether no boat was seen to finish. Enough boats that all pass one spot show a line there even so. */
export const endsInDoubt = ({waypoints}: Course): boolean => {
  const corners = [...waypoints[waypoints.length - 1].corners.values()];
  return (
    waypoints.length > 1 &&
    corners.length < ENOUGH_CORNERS &&
    corners.every(({isInDoubt}) => isInDoubt)
  );
};

/** The course that most of these boats sailed, or that a sailor marked. Each boat's own reading has its own mistakes. */
export function* courseOf(readings: Reading[], gunT: number): Pauses<Course> {
  const boats = readings.map(reading => cornersOf(reading, gunT));
  const legM = median(
    boats.map(corners =>
      median(corners.map(to => apartM(pointOf(to.sail, to.legFrom), to))),
    ),
  );
  return {
    gunT,
    start: middleOf(
      readings.map(({sail}) =>
        pointOf(sail, firstIndexFrom(sail.timeline.t, gunT)),
      ),
    ),
    waypoints: yield* waypointsOf(boats, gunT, legM),
  };
}
