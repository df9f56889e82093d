import {MINUTE_MS} from '../time';
import type {Timeline} from '../timeline';
import {BIN_DEG, BINS, type Clue} from './clues';

/** A swing of 40° has to explain as much as one clear tack does. */
const SWING_COST_PER_DEG = 0.1;
/** After a calm or a stop this long, a new wind is half as surprising. */
const FORGETTING_MS = 20 * MINUTE_MS;

/** Lets each direction take over a neighbour's score, less the cost of the swing. */
const spread = (
  totals: Float32Array,
  origins: Uint8Array,
  costPerBin: number,
) => {
  let best = 0;
  for (let bin = 0; bin < BINS; bin++) {
    origins[bin] = bin;
    if (totals[bin] > totals[best]) {
      best = bin;
    }
  }
  // Nothing can improve on the best bin, so one lap from it each way round is enough.
  for (const way of [1, BINS - 1]) {
    for (let lap = 1, from = best; lap < BINS; lap++) {
      const to = (from + way) % BINS;
      const offered = totals[from] - costPerBin;
      if (offered > totals[to]) {
        totals[to] = offered;
        origins[to] = origins[from];
      }
      from = to;
    }
  }
};

/**
 * The bin for each clue that best explains them all: the Viterbi path of a hidden Markov
 * model. A swing costs by its size, however slow, so a long reach is no reason for the wind to wander.
 */
export const likeliestPath = ({t}: Timeline, clues: Clue[]): number[] => {
  const totals = new Float32Array(BINS);
  const origins = new Uint8Array(clues.length * BINS);
  clues.forEach(({from, scores}, i) => {
    const idleMs = i > 0 ? t[from] - t[clues[i - 1].to] : 0;
    const costPerBin =
      (SWING_COST_PER_DEG * BIN_DEG) / (1 + idleMs / FORGETTING_MS);
    spread(totals, origins.subarray(i * BINS), costPerBin);
    for (let bin = 0; bin < BINS; bin++) {
      totals[bin] += scores[bin];
    }
  });

  const path: number[] = [];
  let bin = totals.indexOf(Math.max(...totals));
  for (let i = clues.length - 1; i >= 0; i--) {
    path.push(bin);
    bin = origins[i * BINS + bin];
  }
  return path.reverse();
};
