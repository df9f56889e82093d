import {bearingDeg, distanceM} from '../geo';
import {SECOND_MS} from '../time';
import {
  type Course,
  distanceToMarkM,
  type Layout,
  layoutAt,
  midpoint,
} from './course';
import {isDropout, timesVia, unseenRoundings} from './dropout';
import {
  closestApproach,
  crossingTime,
  type Hop,
  hopFrom,
  type RaceFix,
  roundingRadiusM,
} from './hop';

/** How far a boat has got. Times are epoch milliseconds. */
export interface Progress {
  last: RaceFix | null;
  /** When it was closest to each mark that it has rounded. */
  roundedAt: number[];
  finishedAt: number | null;
  /** While it is still at the latest of those marks: how close it has come. */
  nearestM: number | null;
  /** A recent dropout that may have hidden a rounding. */
  dropout: Hop | null;
}

export const NOT_STARTED: Progress = {
  last: null,
  roundedAt: [],
  finishedAt: null,
  nearestM: null,
  dropout: null,
};

/** How long after a dropout the boat's course can still show what it did unseen. */
const DROPOUT_DOUBT_MS = 45 * SECOND_MS;

/** Over less than this, GPS noise decides the direction. */
const CLEAR_MOVE_M = 10;

/** This close, a boat has reached a mark that is also the finish. */
const ALONGSIDE_M = 5;

/** A rounding counts from the edge of the circle, but is timed at the closest approach. */
const retimeRounding = (
  layout: Layout,
  progress: Progress,
  hop: Hop,
): Progress => {
  const {roundedAt, nearestM} = progress;
  const mark = layout.marks[roundedAt.length - 1];
  if (!mark || nearestM === null) {
    return progress;
  }
  const approach = closestApproach(hop, mark);
  const hasLeft = distanceToMarkM(hop.to, mark) > roundingRadiusM(hop);
  return {
    ...progress,
    roundedAt:
      approach.distanceM < nearestM
        ? [...roundedAt.slice(0, -1), approach.t]
        : roundedAt,
    nearestM: hasLeft ? null : Math.min(nearestM, approach.distanceM),
  };
};

const sinceRounding = ({roundedAt}: Progress, hop: Hop): Hop =>
  hopFrom(hop, roundedAt[roundedAt.length - 1] ?? 0);

const roundMarks = (layout: Layout, progress: Progress, hop: Hop): Progress => {
  const mark = layout.marks[progress.roundedAt.length];
  const approach = mark && closestApproach(sinceRounding(progress, hop), mark);
  if (!approach || approach.distanceM > roundingRadiusM(hop)) {
    return progress;
  }
  const rounded = {
    ...progress,
    roundedAt: [...progress.roundedAt, approach.t],
    nearestM: approach.distanceM,
    dropout: null,
  };
  return roundMarks(layout, rounded, hop);
};

const roundUnseenMarks = (
  layout: Layout,
  progress: Progress,
  fix: RaceFix,
): Progress => {
  const {dropout, roundedAt} = progress;
  if (!dropout || fix.t - dropout.to.t > DROPOUT_DOUBT_MS) {
    return {...progress, dropout: null};
  }
  const cogDeg =
    distanceM(dropout.to, fix) > CLEAR_MOVE_M
      ? bearingDeg(dropout.to, fix)
      : fix.cogDeg;
  const times =
    cogDeg === null
      ? []
      : unseenRoundings(layout, roundedAt.length, dropout, {...fix, cogDeg});
  return times.length === 0
    ? progress
    : {
        ...progress,
        roundedAt: [...roundedAt, ...times],
        nearestM: null,
        dropout: null,
      };
};

const finishTime = (
  layout: Layout,
  progress: Progress,
  hop: Hop,
): number | null => {
  const {marks, startLine, finishLine} = layout;
  const {roundedAt, nearestM} = progress;
  const lastMark = marks[marks.length - 1];
  if (roundedAt.length < marks.length) {
    return null;
  }
  if (finishLine) {
    const courseSide = lastMark ?? startLine?.pin ?? null;
    const leg = sinceRounding(progress, hop);
    const crossedAt = crossingTime(leg, finishLine, courseSide);
    const passedUnseen =
      isDropout(leg) &&
      crossingTime(leg, finishLine, courseSide, Infinity) !== null;
    return crossedAt === null && passedUnseen
      ? (timesVia(leg, [midpoint(finishLine.pin, finishLine.boat)])?.[0] ??
          null)
      : crossedAt;
  }
  const isPast =
    lastMark &&
    (nearestM === null ||
      nearestM <= ALONGSIDE_M ||
      distanceToMarkM(hop.to, lastMark) > nearestM + CLEAR_MOVE_M);
  return isPast ? (roundedAt[marks.length - 1] ?? null) : null;
};

/** Takes in a boat's next fix, in constant time. A repeated or late one changes nothing. */
export const advance = (
  course: Course,
  before: Progress,
  fix: RaceFix,
): Progress => {
  if (before.last && fix.t <= before.last.t) {
    return before;
  }
  const gunT = Date.parse(course.startsAt);
  if (fix.t <= gunT || before.finishedAt !== null) {
    return {...before, last: fix};
  }
  const layout = layoutAt(course, fix.t);
  // What a boat did before it was first heard is not guessed: the gun may have been postponed.
  const hop = hopFrom({from: before.last ?? fix, to: fix}, gunT);

  let progress = roundMarks(layout, retimeRounding(layout, before, hop), hop);
  const unseen = sinceRounding(progress, hop);
  if (isDropout(unseen)) {
    progress = {...progress, dropout: unseen};
  }
  progress = roundUnseenMarks(layout, progress, fix);
  return {
    ...progress,
    last: fix,
    finishedAt: finishTime(layout, progress, hop),
  };
};

export const judge = (course: Course, fixes: readonly RaceFix[]): Progress =>
  fixes.reduce((progress, fix) => advance(course, progress, fix), NOT_STARTED);
