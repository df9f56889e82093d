import {sumOf} from '../maths';
import type {Span, Timeline, Turn} from '../timeline';
import {gatherClues} from './clues';
import {
  bothWays,
  costlyTack,
  findCorners,
  tackShape,
  uTurnShape,
} from './corners';
import {courseSigns, findCourses, heelSigns, paceOf} from './courses';
import {turnsFacing} from './pointing';
import {startSigns} from './raceStarts';
import {refinedWind} from './refine';
import {roughWinds} from './rough';
import {turnSigns, zigzagSigns} from './turnSigns';
import type {Wind} from './wind';

/** The chance at which a wind is stated. Signs are less independent than it assumes, and it errs on the low side. */
const SURE = 0.75;
/** Where it seemed to tack against the reverse too, only weak signs are left, and it takes more of them. */
const SURE_BOTH_WAYS = 0.85;
/** Unless two winds hold this much of the chance between them, the true one may well be a third. */
const WORTH_ASKING = 0.7;
/** A wind is only sure if the boat beat against it, with at least half of a fair tack. */
const MIN_TACKS = 0.5;
/** On a day of reaching to and fro, a stray corner or two is no beat. */
const MIN_TACKS_PER_U_TURN = 0.25;

/**
 * The wind that the track settles; or two that fit it, the likelier first; or none. Signs give a rough
 * wind, which tells the tacks from the gybes, and those then give it to a few degrees.
 */
export const estimateWinds = (
  timeline: Timeline,
  spells: Span[],
  turns: Turn[],
  answerDeg: number | null,
): Wind[] => {
  if (turns.length === 0) {
    return [];
  }
  const courses = findCourses(timeline, spells);
  const paceAt = paceOf(timeline, courses);
  const corners = findCorners(timeline, turns, paceAt);
  const clues = gatherClues(timeline, spells, [
    ...courseSigns(courses, paceAt),
    ...heelSigns(timeline, courses),
    ...turnSigns(timeline, corners, paceAt),
    ...zigzagSigns(corners, paceAt),
    ...startSigns(timeline, turns, corners),
  ]);
  const [first, other] = roughWinds(timeline, clues, answerDeg);
  const refined = ({fromDegAt}: typeof first) =>
    refinedWind(timeline, spells, corners, fromDegAt);

  const tacks = sumOf(
    turnsFacing(timeline, corners, first.fromDegAt),
    tackShape,
  );
  const sure =
    bothWays(timeline, corners, first.fromDegAt, costlyTack) > MIN_TACKS
      ? SURE_BOTH_WAYS
      : SURE;
  if (
    answerDeg !== null ||
    (first.chance >= sure &&
      tacks >=
        Math.max(MIN_TACKS, MIN_TACKS_PER_U_TURN * sumOf(corners, uTurnShape)))
  ) {
    return [refined(first)];
  }
  return first.chance + other.chance >= WORTH_ASKING
    ? [first, other].map(rough => ({...refined(rough), sure: false}))
    : [];
};
