import {meanDirectionDeg, wrap180} from '../../geo';
import {median, sumOf} from '../../maths';
import type {Motion, Span} from '../motion';
import {bisectorDeg, type Turn} from '../turns';
import {type Corner, findCorners} from './corners';
import type {WindCurve, WindReading} from './curve';
import {gatherClues, NO_GO_DEG} from './evidence';
import {likeliestWind} from './likeliest';
import {followCourses, ROUGH_DEG, windAtCorners} from './refine';

/** To the wind, over the ground. */
export interface PointingAngles {
  /** How high this boat sailed on a beat. */
  beatDeg: number;
  /** Any higher, and it was motoring or drifting. */
  noGoDeg: number;
}

interface WindEstimate {
  /** The mean over the time spent beating. */
  fromDeg: number;
  readings: WindReading[];
  pointing: PointingAngles;
}

/** One fair tack makes a beat; a couple of doubtful corners don't. */
const MIN_BEAT_LIKENESS = 0.8;
const USUAL_BEAT_DEG = 45;

/** The corners whose middle lies at `offWindDeg`: 0 for the tacks, 180 for the gybes. */
const cornersFacing = (
  {t}: Motion,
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
  motion: Motion,
  spells: Span[],
  turns: Turn[],
): WindEstimate | null => {
  const corners = findCorners(motion, turns);
  if (corners.length === 0) {
    return null;
  }
  const rough = likeliestWind(motion, gatherClues(motion, spells, corners));
  const tacks = cornersFacing(motion, corners, rough, 0);
  if (!makeABeat(tacks)) {
    return null;
  }
  const gybes = cornersFacing(motion, corners, rough, 180);
  const beat = {
    angleDeg: beatDegOf(tacks),
    sogKn: median(tacks.map(({before}) => before.sogKn)),
  };
  const readings = followCourses(
    motion,
    spells,
    beat,
    windAtCorners(motion, tacks, gybes, beat, rough),
  );
  const beating = readings.filter(({closeHauled}) => closeHauled);
  return {
    fromDeg: meanDirectionDeg(
      (beating.length > 0 ? beating : readings).map(({fromDeg}) => fromDeg),
    ),
    readings,
    pointing: {beatDeg: beat.angleDeg, noGoDeg: NO_GO_DEG.full},
  };
};

/** The sailor's own figure holds all day. */
export const enteredWind = (
  motion: Motion,
  turns: Turn[],
  fromDeg: number,
): WindEstimate => {
  const tacks = cornersFacing(
    motion,
    findCorners(motion, turns),
    () => fromDeg,
    0,
  );
  return {
    fromDeg,
    readings: motion.segments.flatMap(({from, to}) => [
      {t: motion.t[from], fromDeg},
      {t: motion.t[to], fromDeg},
    ]),
    // An entered wind is seldom exact, so no course is ruled out by it.
    pointing: {
      beatDeg: makeABeat(tacks) ? beatDegOf(tacks) : USUAL_BEAT_DEG,
      noGoDeg: 0,
    },
  };
};
