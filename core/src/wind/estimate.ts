import {meanDirectionDeg, wrap180} from '../geo';
import {median, sumOf} from '../maths';
import {bisectorDeg, type Span, type Timeline, type Turn} from '../timeline';
import {type Corner, findCorners} from './corners';
import type {WindCurve} from './curve';
import {gatherClues, NO_GO_DEG} from './evidence';
import {likeliestWind} from './likeliest';
import {followCourses, ROUGH_DEG, windAtCorners} from './refine';
import {type Wind, windThrough} from './wind';

/** To the wind, over the ground. */
export interface PointingAngles {
  /** How high this boat sailed on a beat. */
  beatDeg: number;
  /** Any higher, and it was motoring or drifting. */
  noGoDeg: number;
}

interface WindEstimate {
  wind: Wind;
  pointing: PointingAngles;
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

/**
 * A rough wind tells the tacks from the gybes; they then give the wind to a few degrees, and the
 * courses between them its shifts. `null` where the track holds no beat to tell it by.
 */
export const estimateWind = (
  timeline: Timeline,
  spells: Span[],
  turns: Turn[],
): WindEstimate | null => {
  const corners = findCorners(timeline, turns);
  if (corners.length === 0) {
    return null;
  }
  const rough = likeliestWind(timeline, gatherClues(timeline, spells, corners));
  const tacks = cornersFacing(timeline, corners, rough, 0);
  if (!makeABeat(tacks)) {
    return null;
  }
  const gybes = cornersFacing(timeline, corners, rough, 180);
  const beat = {
    angleDeg: beatDegOf(tacks),
    sogKn: median(tacks.map(({before}) => before.sogKn)),
  };
  const readings = followCourses(
    timeline,
    spells,
    beat,
    windAtCorners(timeline, tacks, gybes, beat, rough),
  );
  const beating = readings.filter(({closeHauled}) => closeHauled);
  return {
    wind: windThrough(
      readings,
      'track',
      meanDirectionDeg(
        (beating.length > 0 ? beating : readings).map(({fromDeg}) => fromDeg),
      ),
    ),
    pointing: {beatDeg: beat.angleDeg, noGoDeg: NO_GO_DEG.full},
  };
};

/** The sailor's own figure holds all day. */
export const enteredWind = (
  timeline: Timeline,
  turns: Turn[],
  fromDeg: number,
): WindEstimate => {
  const tacks = cornersFacing(
    timeline,
    findCorners(timeline, turns),
    () => fromDeg,
    0,
  );
  const series = timeline.segments.flatMap(({from, to}) => [
    {t: timeline.t[from], fromDeg},
    {t: timeline.t[to], fromDeg},
  ]);
  return {
    wind: windThrough(series, 'entered', fromDeg),
    // An entered wind is seldom exact, so no course is ruled out by it.
    pointing: {
      beatDeg: makeABeat(tacks) ? beatDegOf(tacks) : USUAL_BEAT_DEG,
      noGoDeg: 0,
    },
  };
};
