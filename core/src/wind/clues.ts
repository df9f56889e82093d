import {wrap360} from '../geo';
import {piecesOf, type Span, type Timeline} from '../timeline';
import {type Sign, SIGNS} from './signs';

export const BIN_DEG = 10;
export const BINS = 360 / BIN_DEG;

/** What about two minutes of sailing say for and against each wind direction: the sum of its signs. */
export interface Clue extends Span {
  scores: Float32Array;
}

const CLUE_S = 120;
/** It would take a thousand of such signs to matter. */
const NEGLIGIBLE = 0.002;

/** Adds a sign to the score of each direction, counted from `zeroDeg`. */
export const addSign = (
  scores: Float32Array,
  {kind, fromDeg, strength, spread}: Sign,
  zeroDeg = 0,
) => {
  const usual = SIGNS[kind];
  const {full, none} = spread ?? usual;
  const score = usual.weight * strength;
  if (score < NEGLIGIBLE && score > -NEGLIGIBLE) {
    return;
  }
  const slope = score / (none - full);
  const centre = Math.round(wrap360(fromDeg - zeroDeg)) + 360;
  let bin = Math.floor((centre - none) / BIN_DEG) + 1;
  for (let off = bin * BIN_DEG - centre; off < none; off += BIN_DEG, bin++) {
    const offDeg = off < 0 ? -off : off;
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
  const clueAt = new Uint32Array(timeline.t.length);
  spans.forEach(({from, to}, i) => clueAt.fill(i, from, to + 1));
  for (const sign of signs) {
    addSign(clues[clueAt[sign.sample]].scores, sign);
  }
  return clues;
};
