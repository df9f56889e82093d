import type {AnalysedSail} from '../analysis';
import {bestOf, median} from '../maths';
import {listedLossM, type ManoeuvreFigures, type SailFigures} from './figures';
import {type Finding, say} from './finding';

/** GPS can't tell a smaller loss from none. */
export const LEAST_LOSS_M = 2;
/** A slow recovery takes this long, and this many times the usual. */
const SLOW_RECOVERY = {leastS: 20, times: 2};

const aboutCost = (
  kind: 'tacks' | 'gybes',
  {count, measured, avgLossM}: ManoeuvreFigures,
): Finding[] => {
  if (avgLossM === null) {
    return count > 0 ? say(kind, {count}) : [];
  }
  const cost = {
    count,
    cheap: Math.round(avgLossM) < LEAST_LOSS_M,
    lossM: Math.max(avgLossM, LEAST_LOSS_M),
  };
  return measured === count
    ? say(`${kind}Cost`, cost)
    : say(`${kind}SomeCost`, {...cost, measured});
};

/** An average of the tidy tacks must not pass for the whole story. */
const aboutSlowTack = ({manoeuvres}: AnalysedSail): Finding[] => {
  const tacks = manoeuvres.filter(({kind}) => kind === 'tack');
  const usualS = median(tacks.flatMap(({recoveryS}) => recoveryS ?? []));
  const slowest = bestOf(
    tacks.filter(({lossM}) => lossM === null),
    ({recoveryS}) => recoveryS ?? 0,
  );
  const recoveryS = slowest?.recoveryS ?? 0;
  return slowest &&
    recoveryS >= Math.max(SLOW_RECOVERY.leastS, SLOW_RECOVERY.times * usualS)
    ? say('slowTack', {turnAt: slowest.t, recoveryS})
    : [];
};

export const aboutTacks = (
  sail: AnalysedSail,
  {tacks, quickTacks}: SailFigures,
): Finding[] => {
  const {count, avgLossM, worst} = tacks;
  if (count + quickTacks === 0) {
    return say('noTacks');
  }
  return [
    ...aboutCost('tacks', tacks),
    ...(worst
      ? say('worstTack', {turnAt: worst.t, lossM: listedLossM(worst.lossM)})
      : []),
    ...(avgLossM === null ? [] : aboutSlowTack(sail)),
    ...(quickTacks > 0 ? say('quickTacks', {count: quickTacks}) : []),
  ];
};

export const aboutGybes = ({gybes}: SailFigures): Finding[] =>
  aboutCost('gybes', gybes);
