import {meanDirectionDeg, wrap180} from '../geo';
import {bestOf, sumOf} from '../maths';
import type {Timeline} from '../timeline';
import {BIN_DEG, BINS, type Clue} from './clues';
import {curveThrough, type WindCurve} from './curve';
import {likeliestPath} from './likeliest';

export interface RoughWind {
  fromDegAt: WindCurve;
  /** That the wind was within `SAME_DEG` of this, going by the clues alone. */
  chance: number;
}

const SAME_DEG = 40;
/** Any nearer, and a second wind would not put the boat on another tack. */
const OTHER_DEG = 90;
/** Where the other wind fits better than this too, the boat's own habits may be all that parts the two, and a lead counts for less. */
const FAIR_FIT = 3;
/** An answer is a compass point, given for a track that may since have been trimmed or cut. */
const ANSWER_DEG = 45;

/**
 * The likeliest wind through the day, and the likeliest other: the same swings, turned to come from
 * elsewhere. With `answerDeg`, the first is the likeliest that comes from about there.
 */
export const roughWinds = (
  timeline: Timeline,
  clues: Clue[],
  answerDeg: number | null,
): RoughWind[] => {
  const path = likeliestPath(timeline, clues);
  const totals = new Array<number>(BINS).fill(0);
  clues.forEach(({scores}, i) => {
    for (let turn = 0, bin = path[i]; turn < BINS; turn++, bin++) {
      totals[turn] += scores[bin % BINS];
    }
  });
  const turnings = totals.map((total, turn) => ({deg: turn * BIN_DEG, total}));
  const within = (limitDeg: number, deg: number) =>
    turnings.filter(
      turning => Math.abs(wrap180(turning.deg - deg)) <= limitDeg,
    );
  const likeliestOf = (some: typeof turnings) =>
    bestOf(some, ({total}) => total)!.deg;

  const meanDeg = meanDirectionDeg(path.map(bin => bin * BIN_DEG));
  const firstDeg =
    answerDeg === null
      ? 0
      : likeliestOf(within(ANSWER_DEG, answerDeg - meanDeg));
  const otherDeg = likeliestOf(within(180 - OTHER_DEG, firstDeg + 180));
  const otherFit =
    totals[otherDeg / BIN_DEG] - sumOf(totals, total => total) / BINS;
  const doubt = Math.max(1, otherFit / FAIR_FIT);
  const oddsOf = (some: typeof turnings) =>
    sumOf(some, ({total}) => Math.exp((total - totals[0]) / doubt));
  const curve = curveThrough(
    clues.flatMap(({from, to}, i) =>
      [from, to].map(end => ({t: timeline.t[end], fromDeg: path[i] * BIN_DEG})),
    ),
  );
  return [firstDeg, otherDeg].map(deg => ({
    fromDegAt: t => curve(t) + deg,
    chance: oddsOf(within(SAME_DEG, deg)) / oddsOf(turnings),
  }));
};
