import {wrap360} from '../geo';
import {piecesOf, type Span, type Timeline} from '../timeline';
import {firstIndexFrom} from '../track';
import {type Sign, SIGNS} from './signs';

export const BIN_DEG = 10;
export const BINS = 360 / BIN_DEG;

/** What about two minutes of sailing say for and against each wind direction: the sum of its signs. */
export interface Clue extends Span {
  scores: Float32Array;
}

const CLUE_S = 120;

/** Adds a sign to the score of each direction, counted from `zeroDeg`. */
export const addSign = (
  scores: Float32Array,
  {kind, fromDeg, strength, spread}: Sign,
  zeroDeg = 0,
) => {
  const {full, none} = spread ?? SIGNS[kind];
  const score = SIGNS[kind].weight * strength;
  const centre = wrap360(fromDeg - zeroDeg) + 360;
  const last = (centre + none) / BIN_DEG;
  const slope = score / (none - full);
  for (let bin = Math.ceil((centre - none) / BIN_DEG); bin <= last; bin++) {
    const offDeg =
      bin * BIN_DEG > centre ? bin * BIN_DEG - centre : centre - bin * BIN_DEG;
    scores[bin % BINS] += offDeg > full ? (none - offDeg) * slope : score;
  }
};

export const gatherClues = (
  timeline: Timeline,
  spells: Span[],
  signs: Sign[],
): Clue[] => {
  const spans = spells.flatMap(spell => piecesOf(timeline, spell, CLUE_S));
  const table = new Float32Array(spans.length * BINS);
  const clues = spans.map(({from, to}, i) => ({
    from,
    to,
    scores: table.subarray(i * BINS, (i + 1) * BINS),
  }));
  const ends = spans.map(({to}) => to);
  for (const sign of signs) {
    addSign(clues[firstIndexFrom(ends, sign.sample)].scores, sign);
  }
  return clues;
};
