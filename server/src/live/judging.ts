import {distanceM, type LatLon} from '@sailtrack/core/geo';
import {
  advance,
  type Course,
  NOT_STARTED,
  type Progress,
} from '@sailtrack/core/race';
import {ANYONE, type GuardedBoat, seesPosition} from '../access';
import type {StoredPosition} from './positions';

/** Further than GPS wanders at a berth. */
const UNDER_WAY_M = 50;

export interface JudgedCourse extends Course {
  /** Positions up to this `t` were sent before the buoys were last corrected. */
  correctedUntil: number;
}

/** What a boat's positions come to. */
export interface Judgement {
  progress: Progress;
  last: StoredPosition | null;
  /** Its last position that anyone may see. */
  seen: StoredPosition | null;
  /** Where it has lain since the course last changed, if it has not sailed on. */
  restingAt: LatLon | null;
}

const UNHEARD: Judgement = {
  progress: NOT_STARTED,
  last: null,
  seen: null,
  restingAt: null,
};

const restingPlace = (
  {restingAt, last}: Judgement,
  changeTimes: number[],
  fix: StoredPosition,
) => {
  const place =
    restingAt ??
    (last && changeTimes.some(t => last.t <= t && t < fix.t) ? last : null);
  return place && distanceM(place, fix) <= UNDER_WAY_M ? place : null;
};

/** Takes in a boat's next positions. */
export const judgePositions = (
  course: JudgedCourse,
  boat: GuardedBoat,
  positions: StoredPosition[],
  before = UNHEARD,
) => {
  const changeTimes = [
    course.correctedUntil,
    ...course.earlierLayouts.map(({until}) => Date.parse(until)),
  ];
  return positions.reduce((soFar: Judgement, fix): Judgement => {
    const restingAt = restingPlace(soFar, changeTimes, fix);
    const isPublic = seesPosition(ANYONE, boat, fix);
    // Or an admin could find a berth by moving marks until the boat had rounded one.
    const counts = isPublic || (fix.t > course.correctedUntil && !restingAt);
    return {
      progress: counts ? advance(course, soFar.progress, fix) : soFar.progress,
      last: fix,
      seen: isPublic ? fix : soFar.seen,
      restingAt,
    };
  }, before);
};
