import type {AnalysedSail, Leg, Manoeuvre, Side} from '../analysis';
import {MPS_PER_KN} from '../geo';
import {bestOf, spreadOf, sumOf} from '../maths';

/** Averages over time. VMG is a positive figure, upwind and downwind alike. */
export interface Pace {
  durationS: number;
  avgSogKn: number;
  vmgKn: number;
  windAngleDeg: number;
  /** Both are `null` without an instrument. */
  windKn: number | null;
  heelDeg: number | null;
}

/** Each is `null` where the boat did no such sailing. */
export interface SideFigures {
  all: Omit<Pace, 'vmgKn'> | null;
  upwind: Pace | null;
  reach: Omit<Pace, 'vmgKn'> | null;
  downwind: Pace | null;
}

export type CostedManoeuvre = Manoeuvre & {lossM: number};

export interface ManoeuvreFigures {
  count: number;
  /** How many have a loss that could be measured. */
  measured: number;
  /** Of those; `null` where they are too few, or too scattered, to speak for the rest. */
  avgLossM: number | null;
  /** Each is `null` unless it stands out from the rest by more than noise. */
  best: CostedManoeuvre | null;
  worst: CostedManoeuvre | null;
}

export interface SailFigures extends Record<Side, SideFigures> {
  both: SideFigures;
  /** The two sides' upwind angles, in whole degrees, added up. Leeway and current are in it. */
  tackingAngleDeg: number | null;
  tacks: ManoeuvreFigures;
  gybes: ManoeuvreFigures;
  quickTacks: number;
}

/** With less time on a side, its angle is that of a turn. */
const MIN_BEAT_S = 60;
/** An average speaks for them all if half were measured, or this many. */
const FAIR_SAMPLE = 5;
/** Where some gained ground, an average with a bigger standard error than both is made of gusts and shifts. */
const MAX_ERROR = {m: 2, share: 0.5};
const MIN_TO_RANK = 3;
/** One loss is good to a few metres, or to about a second's sailing on a fast boat. */
const LOSS_NOISE = {leastM: 3, s: 1.2};
const STANDS_OUT = 2;

const meanOf = (legs: Leg[], field: keyof Pace): number | null => {
  const known = legs.filter(leg => leg[field] !== null);
  const durationS = sumOf(known, leg => leg.durationS);
  return durationS > 0
    ? sumOf(known, leg => leg[field]! * leg.durationS) / durationS
    : null;
};

const paceOf = (legs: Leg[]): Pace | null => {
  const durationS = sumOf(legs, leg => leg.durationS);
  return durationS > 0
    ? {
        durationS,
        avgSogKn: meanOf(legs, 'avgSogKn')!,
        vmgKn: Math.abs(meanOf(legs, 'vmgKn')!),
        windAngleDeg: meanOf(legs, 'windAngleDeg')!,
        windKn: meanOf(legs, 'windKn'),
        heelDeg: meanOf(legs, 'heelDeg'),
      }
    : null;
};

const sideFigures = (legs: Leg[]): SideFigures => ({
  all: paceOf(legs),
  upwind: paceOf(legs.filter(({pointOfSail}) => pointOfSail === 'upwind')),
  reach: paceOf(legs.filter(({pointOfSail}) => pointOfSail === 'reach')),
  downwind: paceOf(legs.filter(({pointOfSail}) => pointOfSail === 'downwind')),
});

/** In whole metres, as they are listed, so that the list adds up to the average. */
export const listedLossM = (lossM: number): number => Math.round(lossM) + 0;

/** How far out one manoeuvre's loss can be, at this speed. */
export const lossNoiseM = (sogKn = 0): number =>
  Math.max(LOSS_NOISE.leastM, LOSS_NOISE.s * MPS_PER_KN * sogKn);

export const manoeuvreFigures = (
  manoeuvres: Manoeuvre[],
  pace: Pick<Pace, 'avgSogKn'> | null,
): ManoeuvreFigures => {
  const count = manoeuvres.length;
  const costed = manoeuvres.filter(
    (manoeuvre): manoeuvre is CostedManoeuvre => manoeuvre.lossM !== null,
  );
  const measured = costed.length;
  const {mean, deviation} = spreadOf(
    costed.map(({lossM}) => listedLossM(lossM)),
  );
  const enough =
    measured >= FAIR_SAMPLE ||
    (measured === count ? count > 0 : measured > 1 && measured * 2 >= count);
  const noiseM = lossNoiseM(pace?.avgSogKn);
  const drowned =
    costed.some(({lossM}) => lossM < -noiseM) &&
    deviation / Math.sqrt(measured) >
      Math.max(MAX_ERROR.m, MAX_ERROR.share * mean);
  const fair = enough && !drowned;
  const furthest = (way: number) => {
    const one = bestOf(costed, ({lossM}) => way * lossM);
    if (!one || !fair || measured < MIN_TO_RANK) {
      return null;
    }
    const rest = spreadOf(
      costed.filter(other => other !== one).map(({lossM}) => lossM),
    );
    const outM = way * (one.lossM - rest.mean);
    return outM >= STANDS_OUT * Math.max(noiseM, rest.deviation) ? one : null;
  };
  const [best, worst] = [furthest(-1), furthest(1)];
  return {
    count,
    measured,
    avgLossM: fair ? mean : null,
    // Ground gained beyond the noise came from a gust or a shift, and not from the crew.
    best: best && best.lossM >= -noiseM ? best : null,
    worst: worst && worst.lossM >= STANDS_OUT * noiseM ? worst : null,
  };
};

/** Port against starboard, and the tacks and gybes summed up. */
export const sailFigures = ({legs, manoeuvres}: AnalysedSail): SailFigures => {
  const ofKind = (wanted: Manoeuvre['kind']) =>
    manoeuvres.filter(({kind}) => kind === wanted);
  const both = sideFigures(legs);
  const port = sideFigures(legs.filter(({side}) => side === 'port'));
  const starboard = sideFigures(legs.filter(({side}) => side === 'starboard'));
  const beats = [port, starboard].flatMap(({upwind}) =>
    upwind && upwind.durationS >= MIN_BEAT_S ? upwind : [],
  );
  return {
    port,
    starboard,
    both,
    tackingAngleDeg:
      beats.length === 2
        ? sumOf(beats, ({windAngleDeg}) => Math.round(windAngleDeg))
        : null,
    tacks: manoeuvreFigures(ofKind('tack'), both.upwind),
    gybes: manoeuvreFigures(ofKind('gybe'), both.downwind),
    quickTacks: ofKind('quickTack').length,
  };
};
