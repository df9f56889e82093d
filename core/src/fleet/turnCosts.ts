import type {RaceTurn} from '../debrief';
import {median, sumOf} from '../maths';

/** Of a normal spread, the standard deviation over the median deviation. */
const MEDIAN_TO_STANDARD = 1.48;
/** By which gusts and shifts blur one turn's cost, though a few turns may happen to agree better. */
const LEAST_NOISE_S = 2.5;
/** In standard errors: a boat's turns, or one turn, must be this far from the rest to count as different. */
const CLEAR_ERRORS = 3;
const USUAL_ERRORS = 2.5;

const isGybe = ({manoeuvre}: RaceTurn) => manoeuvre.kind === 'gybe';

/** For one kind of turn. `boats` has each boat's measured costs. */
const pricesOf = (boats: number[][]) => {
  const middlesS = boats.map(median);
  const deviationsS = boats.flatMap((costs, boat) =>
    costs.map(cost => Math.abs(cost - middlesS[boat])),
  );
  const noiseS = Math.max(
    LEAST_NOISE_S,
    MEDIAN_TO_STANDARD * median(deviationsS) || 0,
  );
  const clearS = CLEAR_ERRORS * noiseS;
  // A shift in mid-turn, or a turn that went wrong, says nothing of the usual one.
  const usual = boats.map((costs, boat) =>
    costs.filter(
      cost => Math.abs(cost - middlesS[boat]) <= USUAL_ERRORS * noiseS,
    ),
  );
  const sumsS = usual.map(costs => sumOf(costs, cost => cost));
  const fleetSumS = sumOf(sumsS, sum => sum);
  const turns = sumOf(usual, ({length}) => length);
  return usual.map(({length}, boat) => {
    const ownS = sumsS[boat] / length;
    const othersS = (fleetSumS - sumsS[boat]) / (turns - length);
    const differs =
      Math.abs(ownS - othersS) >
      clearS * Math.sqrt(1 / length + 1 / (turns - length));
    const usualS = Math.max(0, differs ? ownS : fleetSumS / turns || 0);
    return (costS: number | null) =>
      costS !== null && costS > usualS + clearS ? costS : usualS;
  });
};

/**
 * For each boat, the seconds at which one of her turns is counted. A gust hides about as much as a
 * tack costs, so it is the fleet's usual cost, unless her turns, or this one, clearly cost otherwise.
 */
export const turnCostsOf = (
  boats: RaceTurn[][],
): ((turn: RaceTurn) => number)[] => {
  const [tacks, gybes] = [false, true].map(gybing =>
    pricesOf(
      boats.map(turns =>
        turns.flatMap(turn =>
          isGybe(turn) === gybing ? (turn.lossS ?? []) : [],
        ),
      ),
    ),
  );
  return boats.map(
    (_, boat) => turn => (isGybe(turn) ? gybes : tacks)[boat](turn.lossS),
  );
};
