import {wrap360} from '../../geo';
import {ramp} from '../maths';
import {
  chordM,
  courseOver,
  type Motion,
  piecesOf,
  secondsIn,
  type Span,
} from '../motion';
import {bisectorDeg, dipOf, type Turn} from '../turns';

// Every score here is a log-likelihood: it adds up, and 1 is worth odds of about 3 to 1.

export const BIN_DEG = 5;
export const BINS = 360 / BIN_DEG;

/** What about a minute of sailing says for and against each wind direction. */
export interface Clue extends Span {
  scores: Float32Array;
}

const CLUE_S = 60;
const COURSE_S = 20;
/** No boat holds a course within 25° of the wind, and few within 35°. */
const NO_GO_DEG = {certain: 22, possible: 38};
/** Mild, because boats do motor and drift head to wind. */
const NO_GO_PER_S = 0.02;
/** Below this a boat may be drifting, and its course says nothing. */
const STEERAGE_MPS = {none: 0.4, full: 1};

const TACK_SCORE = 3;
const GYBE_SCORE = 2;
/** How far the wind may be from the middle of a tack or gybe. */
const TURN_SPREAD_DEG = 30;
/** Faster than this a boat planes or foils, and is always quicker downwind than upwind. */
const PLANING_KN = {never: 7, always: 11};

const addAround = (
  scores: Float32Array,
  centreDeg: number,
  score: number,
  fullDeg: number,
  zeroDeg: number,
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

const addCourse = (scores: Float32Array, motion: Motion, span: Span) => {
  const seconds = secondsIn(motion, span);
  const madeGoodMps = chordM(motion, span.from, span.to) / seconds;
  const weight = ramp(madeGoodMps, STEERAGE_MPS.none, STEERAGE_MPS.full);
  addAround(
    scores,
    courseOver(motion, span),
    -NO_GO_PER_S * seconds * weight,
    NO_GO_DEG.certain,
    NO_GO_DEG.possible,
  );
};

const speedOf = ({before, after}: Turn) => (before.sogKn + after.sogKn) / 2;

/**
 * From 0 to 1: how much a turn looks like one corner of a zigzag, with a like speed and a steady
 * course on either side. A mark rounding changes the speed, and pre-start turns come too fast.
 */
export const zigzagShare = (motion: Motion, turn: Turn): number => {
  const {before, after} = turn;
  const angleDeg = Math.abs(turn.angleDeg);
  const evenness =
    Math.min(before.sogKn, after.sogKn) /
    (Math.max(before.sogKn, after.sogKn) || 1);
  const settledS = Math.min(
    secondsIn(motion, before),
    secondsIn(motion, after),
  );
  return (
    ramp(angleDeg, 45, 65) *
    ramp(angleDeg, 150, 115) *
    ramp(evenness, 0.5, 0.8) *
    ramp(settledS, -10, 30)
  );
};

/** From -1 for a sure gybe to 1 for a sure tack, beside the day's other zigzag turns. */
const tackLeaning = (
  turn: Turn,
  usual: {sogKn: number; dip: number},
): number => {
  const slowedMore = ramp(dipOf(turn) - usual.dip, -0.2, 0.2) * 2 - 1;
  const slower = ramp(speedOf(turn) / usual.sogKn, 1.15, 0.85) * 2 - 1;
  const planing = ramp(usual.sogKn, PLANING_KN.never, PLANING_KN.always);
  return planing * slower + (1 - planing / 2) * slowedMore;
};

const meanOf = (turns: Turn[], value: (turn: Turn) => number) =>
  turns.reduce((sum, turn) => sum + value(turn), 0) / turns.length;

export const gatherClues = (
  motion: Motion,
  spells: Span[],
  turns: Turn[],
): Clue[] => {
  const zigzags = turns.filter(turn => zigzagShare(motion, turn) > 0);
  const usual = {sogKn: meanOf(zigzags, speedOf), dip: meanOf(zigzags, dipOf)};
  const spans = spells.flatMap(spell => piecesOf(motion, spell, CLUE_S));
  const table = new Float32Array(spans.length * BINS);
  let next = 0;
  return spans.map((span, i) => {
    const scores = table.subarray(i * BINS, (i + 1) * BINS);
    for (const piece of piecesOf(motion, span, COURSE_S)) {
      addCourse(scores, motion, piece);
    }
    for (; next < zigzags.length && zigzags[next].middle <= span.to; next++) {
      const turn = zigzags[next];
      const share = zigzagShare(motion, turn);
      const leaning = tackLeaning(turn, usual);
      addAround(
        scores,
        bisectorDeg(turn),
        share * (TACK_SCORE + leaning),
        0,
        TURN_SPREAD_DEG,
      );
      addAround(
        scores,
        bisectorDeg(turn) + 180,
        share * (GYBE_SCORE - leaning),
        0,
        TURN_SPREAD_DEG,
      );
    }
    return {...span, scores};
  });
};
