import {MPS_PER_KN, wrap360} from '../geo';
import {ramp} from '../maths';
import {
  bisectorDeg,
  chordM,
  courseOver,
  meanOver,
  piecesOf,
  secondsIn,
  type Span,
  type Timeline,
} from '../timeline';
import type {Corner} from './corners';

// Every score here is a log-likelihood: it adds up, and 1 is worth odds of about 3 to 1.

export const BIN_DEG = 5;
export const BINS = 360 / BIN_DEG;

/** What about a minute of sailing says for and against each wind direction. */
export interface Clue extends Span {
  scores: Float32Array;
}

const CLUE_S = 60;
const COURSE_S = 20;
/** No boat holds a course within 18° of the wind, and few within 30°. */
export const NO_GO_DEG = {full: 18, none: 30};
/** Mild, because boats do motor and drift head to wind. */
const NO_GO_PER_S = 0.015;
/** Below this a boat may be drifting, and its course says nothing. */
const STEERAGE_MPS = {none: 0.4, full: 1};
/** Through a tack the course made good points into the wind, though the boat never held it. */
const STRAIGHTNESS = {none: 0.85, full: 0.95};

const CORNER_SCORE = 2.5;
/** How far the wind may be from the middle of a tack or gybe. */
const TURN_SPREAD_DEG = {full: 0, none: 30};

/** Adds `score` in full near a direction, fading to nothing further off. */
const addAround = (
  scores: Float32Array,
  centreDeg: number,
  score: number,
  {full: fullDeg, none: zeroDeg}: {full: number; none: number},
) => {
  const centre = wrap360(centreDeg) + 360;
  const last = (centre + zeroDeg) / BIN_DEG;
  const slope = score / (zeroDeg - fullDeg);
  for (let bin = Math.ceil((centre - zeroDeg) / BIN_DEG); bin <= last; bin++) {
    const offDeg =
      bin * BIN_DEG > centre ? bin * BIN_DEG - centre : centre - bin * BIN_DEG;
    scores[bin % BINS] += offDeg > fullDeg ? (zeroDeg - offDeg) * slope : score;
  }
};

const addCourse = (scores: Float32Array, timeline: Timeline, span: Span) => {
  const seconds = secondsIn(timeline, span);
  const madeGoodMps = chordM(timeline, span.from, span.to) / seconds;
  const straightness =
    madeGoodMps / (meanOver(timeline.sogKn, span) * MPS_PER_KN || 1);
  const weight =
    ramp(madeGoodMps, STEERAGE_MPS.none, STEERAGE_MPS.full) *
    ramp(straightness, STRAIGHTNESS.none, STRAIGHTNESS.full);
  addAround(
    scores,
    courseOver(timeline, span),
    -NO_GO_PER_S * seconds * weight,
    NO_GO_DEG,
  );
};

const addCorner = (scores: Float32Array, corner: Corner) => {
  const {likeness, leaning} = corner;
  const asTack = likeness * Math.max(0, CORNER_SCORE + leaning);
  const asGybe = likeness * Math.max(0, CORNER_SCORE - leaning);
  addAround(scores, bisectorDeg(corner), asTack, TURN_SPREAD_DEG);
  addAround(scores, bisectorDeg(corner) + 180, asGybe, TURN_SPREAD_DEG);
};

export const gatherClues = (
  timeline: Timeline,
  spells: Span[],
  corners: Corner[],
): Clue[] => {
  const spans = spells.flatMap(spell => piecesOf(timeline, spell, CLUE_S));
  const table = new Float32Array(spans.length * BINS);
  let next = 0;
  return spans.map((span, i) => {
    const scores = table.subarray(i * BINS, (i + 1) * BINS);
    for (const piece of piecesOf(timeline, span, COURSE_S)) {
      addCourse(scores, timeline, piece);
    }
    while (next < corners.length && corners[next].middle <= span.to) {
      addCorner(scores, corners[next++]);
    }
    return {...span, scores};
  });
};
