import {distanceM, type LatLon} from '@sailtrack/core/geo';
import {isHidden} from '@sailtrack/core/privacy';
import {
  advance,
  type Course,
  type Layout,
  NOT_STARTED,
  type Progress,
} from '@sailtrack/core/race';
import {
  ANYONE,
  type GuardedBoat,
  seesPosition,
  unjudgedCircles,
} from '../access';
import type {Move} from '../database/tables/events';
import type {StoredPosition} from './positions';

/** Further than GPS wanders at a berth. */
const UNDER_WAY_M = 50;

export interface JudgedCourse extends Course {
  moves: Move[];
  correctedVersion: number;
}

/** What a boat had done when positions of it were deleted. */
export interface KeptStanding extends Pick<
  Progress,
  'roundedAt' | 'finishedAt'
> {
  untilT: number;
  toGoM: number;
}

export interface JudgedBoat extends GuardedBoat {
  joinedLayout: Layout | null;
  kept: KeptStanding | null;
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

/** A later gun wipes a kept standing, and a course shortened since ends it at that mark. */
export const stillKept = (
  {startsAt, shortenedAtMark}: Course,
  kept: KeptStanding | null,
): KeptStanding | null => {
  if (
    !kept ||
    (kept.roundedAt[0] ?? kept.finishedAt ?? Infinity) <= Date.parse(startsAt)
  ) {
    return null;
  }
  const lastMark = shortenedAtMark ?? Infinity;
  return {
    ...kept,
    roundedAt: kept.roundedAt.slice(0, lastMark + 1),
    finishedAt: kept.roundedAt[lastMark] ?? kept.finishedAt,
  };
};

const firstJudgement = ({kept}: JudgedBoat): Judgement => ({
  progress: {
    ...NOT_STARTED,
    roundedAt: kept?.roundedAt ?? [],
    finishedAt: kept?.finishedAt ?? null,
  },
  last: null,
  seen: null,
  restingAt: null,
});

/** No move applies to a position that had already been received, whatever its time. */
const courseFor = (course: JudgedCourse, fix: StoredPosition): Course => {
  const move = course.moves.find(
    ({version, until}) =>
      fix.courseVersion <= version || (until && fix.t <= Date.parse(until)),
  );
  return move ? {...course, ...move, earlierLayouts: []} : course;
};

const restingPlace = ({restingAt, last}: Judgement, fix: StoredPosition) => {
  const place =
    restingAt ?? (last?.courseVersion === fix.courseVersion ? null : last);
  return place && distanceM(place, fix) <= UNDER_WAY_M ? place : null;
};

/** Takes in a boat's next positions. */
export const judgePositions = (
  course: JudgedCourse,
  boat: JudgedBoat,
  positions: StoredPosition[],
  before = firstJudgement(boat),
) => {
  const unjudged = new Map(
    [...boat.circlesBySender].map(([senderId, circles]) => [
      senderId,
      unjudgedCircles(circles ?? [], boat.joinedLayout),
    ]),
  );
  return positions.reduce((soFar: Judgement, fix): Judgement => {
    const restingAt = restingPlace(soFar, fix);
    const isPublic = seesPosition(ANYONE, boat, fix);
    // Even where the course lies in a zone, a mark put on a berth must not find the boat there.
    const counts =
      isPublic ||
      (!isHidden(fix, unjudged.get(fix.senderId) ?? []) &&
        fix.courseVersion >= course.correctedVersion &&
        !restingAt);
    return {
      progress:
        counts && fix.t > (boat.kept?.untilT ?? 0)
          ? advance(courseFor(course, fix), soFar.progress, fix)
          : soFar.progress,
      last: fix,
      seen: isPublic ? fix : soFar.seen,
      restingAt,
    };
  }, before);
};

/** The boat as the standings rank it. */
export const contenderOf = (
  boat: JudgedBoat & Judgement & {boatId: string; retired: number},
) => {
  const {boatId, progress, seen, kept, retired} = boat;
  return {
    ...progress,
    boatId,
    seen,
    retired: !!retired,
    keptToGoM: kept && (seen?.t ?? 0) <= kept.untilT ? kept.toGoM : undefined,
  };
};
