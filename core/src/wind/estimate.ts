import type {Span, Timeline, Turn} from '../timeline';
import {findCorners} from './corners';
import {courseSigns, findCourses, heelSigns, paceOf} from './courses';
import {startSigns} from './raceStarts';
import {refinedWind} from './refine';
import {roughWinds} from './rough';
import {isSure} from './sure';
import {turnSigns, zigzagSigns} from './turnSigns';
import type {Wind} from './wind';

/** Unless two winds hold this much of the chance between them, the true one may well be a third. */
const WORTH_ASKING = 0.7;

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
  const starts = startSigns(timeline, turns, corners);
  const signs = [
    ...courseSigns(courses, paceAt),
    ...heelSigns(timeline, courses),
    ...turnSigns(timeline, corners),
    ...zigzagSigns(corners),
    ...starts,
  ];
  const [first, other] = roughWinds(timeline, spells, signs, answerDeg);
  const refined = ({fromDegAt}: typeof first) =>
    refinedWind(timeline, spells, corners, fromDegAt);

  if (answerDeg !== null || isSure(timeline, corners, starts, first)) {
    return [refined(first)];
  }
  return first.chance + other.chance >= WORTH_ASKING
    ? [first, other].map(rough => ({...refined(rough), sure: false}))
    : [];
};
