import {wrap180} from '../geo';
import {bestOf, median, sumOf} from '../maths';
import {bisectorDeg, type Span, type Timeline, type Turn} from '../timeline';
import {type Corner, findCorners} from './corners';
import type {WindCurve} from './curve';
import {gatherClues, NO_GO_DEG} from './evidence';
import {likeliestWind} from './likeliest';
import {followCourses, ROUGH_DEG, windAtCorners} from './refine';
import {meanWindDeg, type Wind, windThrough} from './wind';

/** To the wind, over the ground. */
export interface PointingAngles {
  /** How high this boat sailed on a beat. */
  beatDeg: number;
  /** Any higher, and it was motoring or drifting. */
  noGoDeg: number;
}

/** One fair tack makes a beat; a couple of doubtful corners don't. */
const MIN_BEAT_LIKENESS = 0.8;
const USUAL_BEAT_DEG = 45;

/** The corners whose middle lies at `offWindDeg`: 0 for the tacks, 180 for the gybes. */
const cornersFacing = (
  {t}: Timeline,
  corners: Corner[],
  wind: WindCurve,
  offWindDeg: number,
) =>
  corners.filter(
    corner =>
      Math.abs(
        wrap180(bisectorDeg(corner) + offWindDeg - wind(t[corner.middle])),
      ) < ROUGH_DEG,
  );

const makeABeat = (tacks: Corner[]) =>
  sumOf(tacks, ({likeness}) => likeness) >= MIN_BEAT_LIKENESS;

const beatDegOf = (tacks: Corner[]) =>
  median(tacks.map(({angleDeg}) => Math.abs(angleDeg))) / 2;

/** The tacks and gybes give the wind to a few degrees, and the courses between them its shifts. */
const refined = (
  timeline: Timeline,
  spells: Span[],
  corners: Corner[],
  rough: WindCurve,
): Wind => {
  const tacks = cornersFacing(timeline, corners, rough, 0);
  const gybes = cornersFacing(timeline, corners, rough, 180);
  const beat = {
    angleDeg: tacks.length > 0 ? beatDegOf(tacks) : USUAL_BEAT_DEG,
    sogKn: median(tacks.map(({before}) => before.sogKn)) ?? 1,
  };
  const readings = followCourses(
    timeline,
    spells,
    beat,
    windAtCorners(timeline, tacks, gybes, beat, rough),
  );
  const beating = readings.filter(({closeHauled}) => closeHauled);
  return windThrough(
    readings,
    'track',
    meanWindDeg(beating.length > 0 ? beating : readings),
  );
};

/** The winds that fit the track, the likelier first. */
export const estimateWinds = (
  timeline: Timeline,
  spells: Span[],
  turns: Turn[],
  answerDeg: number | null,
): Wind[] => {
  const corners = findCorners(timeline, turns);
  if (corners.length === 0) {
    return [];
  }
  const rough = likeliestWind(timeline, gatherClues(timeline, spells, corners));
  if (makeABeat(cornersFacing(timeline, corners, rough, 0))) {
    return [refined(timeline, spells, corners, rough)];
  }
  if (!makeABeat(cornersFacing(timeline, corners, rough, 180))) {
    return [];
  }
  const winds = [0, 180].map(turnedDeg =>
    refined(timeline, spells, corners, t => rough(t) + turnedDeg),
  );
  return answerDeg === null
    ? winds.map(wind => ({...wind, sure: false}))
    : [bestOf(winds, ({fromDeg}) => -Math.abs(wrap180(fromDeg - answerDeg)))!];
};

export const pointingIn = (
  timeline: Timeline,
  turns: Turn[],
  {source, fromDegAt}: Wind,
): PointingAngles => {
  const tacks = cornersFacing(
    timeline,
    findCorners(timeline, turns),
    fromDegAt,
    0,
  );
  return {
    beatDeg: makeABeat(tacks) ? beatDegOf(tacks) : USUAL_BEAT_DEG,
    // An entered wind is seldom exact, so no course is ruled out by it.
    noGoDeg: source === 'entered' ? 0 : NO_GO_DEG.full,
  };
};
