import {meanDirectionDeg, wrap180} from '../geo';
import {bestOf, sumOf} from '../maths';
import type {Span, Timeline} from '../timeline';
import {addSign, BIN_DEG, BINS, gatherClues} from './clues';
import {curveThrough, type WindCurve} from './curve';
import {likeliestPath} from './likeliest';
import {isHabit, type Sign} from './signs';

export interface RoughWind {
  fromDegAt: WindCurve;
  /** That the wind was within `SAME_DEG` of this, going by the signs alone. */
  chance: number;
}

/** The likeliest wind, turned by `deg` all day, and its score from the boat's habits and from the other signs. */
interface Turning {
  deg: number;
  habits: number;
  facts: number;
}

const SAME_DEG = 40;
/** Any nearer, and a second wind would not put the boat on another tack. */
const OTHER_DEG = 90;
/** Where the boat's habits fit the reverse better than this too, their lead counts for less. */
const FAIR_FIT = 3;
/** An answer is a compass point, given for a track that may since have been trimmed or cut. */
const ANSWER_DEG = 45;

const within = (turnings: Turning[], limitDeg: number, ofDeg: number) =>
  turnings.filter(({deg}) => Math.abs(wrap180(deg - ofDeg)) <= limitDeg);

const likeliestDeg = (turnings: Turning[]) =>
  bestOf(turnings, ({habits, facts}) => habits + facts)!.deg;

/** It grows in step with the habits' lead, so that more of the same sailing leaves the odds as they were. */
const doubtOf = (turnings: Turning[]): number => {
  const mean = sumOf(turnings, ({habits}) => habits) / BINS;
  const fits = [0, 180].map(deg =>
    Math.max(...within(turnings, SAME_DEG, deg).map(({habits}) => habits)),
  );
  return Math.max(1, (Math.min(...fits) - mean) / FAIR_FIT);
};

/**
 * The likeliest wind through the day, and the likeliest other: the same swings, turned to come from
 * elsewhere. With `answerDeg`, the first is the likeliest that comes from about there.
 */
export const roughWinds = (
  timeline: Timeline,
  spells: Span[],
  signs: Sign[],
  answerDeg: number | null,
): RoughWind[] => {
  const clues = gatherClues(timeline, spells, signs);
  const path = likeliestPath(timeline, clues);
  const curve = curveThrough(
    clues.flatMap(({from, to}, i) =>
      [from, to].map(end => ({t: timeline.t[end], fromDeg: path[i] * BIN_DEG})),
    ),
  );
  const totals = new Array<number>(BINS).fill(0);
  clues.forEach(({scores}, i) => {
    for (let turn = 0, bin = path[i]; turn < BINS; turn++, bin++) {
      totals[turn] += scores[bin % BINS];
    }
  });
  const facts = new Float32Array(BINS);
  for (const sign of signs) {
    if (!isHabit(sign)) {
      addSign(facts, sign, curve(timeline.t[sign.sample]));
    }
  }
  const turnings = totals.map((total, turn) => ({
    deg: turn * BIN_DEG,
    habits: total - facts[turn],
    facts: facts[turn],
  }));

  const meanDeg = meanDirectionDeg(path.map(bin => bin * BIN_DEG));
  const firstDeg =
    answerDeg === null
      ? 0
      : likeliestDeg(within(turnings, ANSWER_DEG, answerDeg - meanDeg));
  const otherDeg = likeliestDeg(
    within(turnings, 180 - OTHER_DEG, firstDeg + 180),
  );
  const doubt = doubtOf(turnings);
  const scoreOf = (turning: Turning) => turning.habits / doubt + turning.facts;
  const best = Math.max(...turnings.map(scoreOf));
  const oddsOf = (some: Turning[]) =>
    sumOf(some, turning => Math.exp(scoreOf(turning) - best));
  return [firstDeg, otherDeg].map(deg => ({
    fromDegAt: t => curve(t) + deg,
    chance: oddsOf(within(turnings, SAME_DEG, deg)) / oddsOf(turnings),
  }));
};
