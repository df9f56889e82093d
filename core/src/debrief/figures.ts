import type {AnalysedSail, Leg, Manoeuvre, Side} from '../analysis';
import {bestOf, median, sumOf} from '../maths';

/** Averages over time. VMG is a positive figure, upwind and downwind alike. */
export interface Pace {
  durationS: number;
  avgSogKn: number;
  vmgKn: number;
  windAngleDeg: number;
}

/** Each is `null` where the boat did no such sailing. */
export interface SideFigures {
  all: Omit<Pace, 'vmgKn'> | null;
  upwind: Pace | null;
  downwind: Pace | null;
}

export type CostedManoeuvre = Manoeuvre & {lossM: number};

export interface ManoeuvreFigures {
  count: number;
  /** How many have a loss that could be measured. */
  measured: number;
  avgLossM: number | null;
  /** Both are `null` unless there are two to compare. */
  best: CostedManoeuvre | null;
  worst: CostedManoeuvre | null;
}

export interface SailFigures extends Record<Side, SideFigures> {
  both: SideFigures;
  /** Over the ground, so with leeway and current in it. */
  tackingAngleDeg: number | null;
  tacks: ManoeuvreFigures;
  gybes: ManoeuvreFigures;
  quickTacks: number;
}

const paceOf = (legs: Leg[]): Pace | null => {
  const durationS = sumOf(legs, leg => leg.durationS);
  const mean = (field: keyof Pace) =>
    sumOf(legs, leg => leg[field] * leg.durationS) / durationS;
  return durationS > 0
    ? {
        durationS,
        avgSogKn: mean('avgSogKn'),
        vmgKn: Math.abs(mean('vmgKn')),
        windAngleDeg: mean('windAngleDeg'),
      }
    : null;
};

const sideFigures = (legs: Leg[]): SideFigures => ({
  all: paceOf(legs),
  upwind: paceOf(legs.filter(({pointOfSail}) => pointOfSail === 'upwind')),
  downwind: paceOf(legs.filter(({pointOfSail}) => pointOfSail === 'downwind')),
});

const isCosted = (manoeuvre: Manoeuvre): manoeuvre is CostedManoeuvre =>
  manoeuvre.lossM !== null;

const manoeuvreFigures = (manoeuvres: Manoeuvre[]): ManoeuvreFigures => {
  const costed = manoeuvres.filter(isCosted);
  const best = bestOf(costed, ({lossM}) => -lossM);
  const worst = bestOf(costed, ({lossM}) => lossM);
  return {
    count: manoeuvres.length,
    measured: costed.length,
    avgLossM:
      costed.length > 0
        ? sumOf(costed, ({lossM}) => lossM) / costed.length
        : null,
    best: best === worst ? null : best,
    worst: best === worst ? null : worst,
  };
};

/** Port against starboard, and the tacks and gybes summed up. */
export const sailFigures = ({legs, manoeuvres}: AnalysedSail): SailFigures => {
  const ofKind = (wanted: Manoeuvre['kind']) =>
    manoeuvres.filter(({kind}) => kind === wanted);
  const tacks = ofKind('tack');
  // A tack with a measured loss went from close-hauled to close-hauled, as all do on a beat.
  const beatOnly = legs.every(({pointOfSail}) => pointOfSail === 'upwind');
  const anglesDeg = (beatOnly ? tacks : tacks.filter(isCosted)).map(
    ({angleDeg}) => angleDeg,
  );
  return {
    port: sideFigures(legs.filter(({side}) => side === 'port')),
    starboard: sideFigures(legs.filter(({side}) => side === 'starboard')),
    both: sideFigures(legs),
    tackingAngleDeg: anglesDeg.length > 0 ? median(anglesDeg) : null,
    tacks: manoeuvreFigures(tacks),
    gybes: manoeuvreFigures(ofKind('gybe')),
    quickTacks: ofKind('quickTack').length,
  };
};
