import {chordM, type Span, stepsIn} from '../../timeline';
import type {Climbing} from './heights';
import {MIN_LEG, passOf, type Scale} from './scale';
import {straightOver} from './straights';

export interface SailedLeg extends Span {
  isBeat: boolean;
}

/** A mark is looked for this far into the legs on either side of it. */
const WITHIN = {seconds: 300, share: 0.45};
/** Two legs nearer than this in their angle to the wind differ only in their side. */
const MIN_CHANGE_DEG = 25;
/** A boat that has overstood speeds up across the wind before the mark, so that counts for less. */
const ACROSS_WEIGHT = 0.75;

/**
 * The sample at which one way of sailing best gives way to another: the change point of the speeds up
 * and across the wind. Across counts to either side alike, so a tack or a gybe is no change.
 */
const changeIn = ({x, y, heightM}: Climbing, {from, to}: Span): number => {
  const count = to - from;
  const acrossM = new Float64Array(count + 1);
  for (let i = from; i < to; i++) {
    const dx = x[i + 1] - x[i];
    const dy = y[i + 1] - y[i];
    const up = heightM[i + 1] - heightM[i];
    const squared = dx * dx + dy * dy - up * up;
    acrossM[i - from + 1] =
      acrossM[i - from] + (squared > 0 ? Math.sqrt(squared) : 0);
  }
  const meanUp = (heightM[to] - heightM[from]) / count;
  const meanAcross = acrossM[count] / count;
  let sample = Math.floor((from + to) / 2);
  let most = 0;
  for (let n = 1; n < count; n++) {
    const up = heightM[from + n] - heightM[from] - n * meanUp;
    const across = (acrossM[n] - n * meanAcross) * ACROSS_WEIGHT;
    const change = (up * up + across * across) / (n * (count - n));
    if (change > most) {
      most = change;
      sample = from + n;
    }
  }
  return sample;
};

const aboutMark = (climbing: Climbing, before: Span, after: Span): Span => {
  const within = ({from, to}: Span) =>
    Math.min(
      stepsIn(climbing, WITHIN.seconds),
      Math.floor(WITHIN.share * (to - from)),
    );
  return {from: after.from - within(before), to: after.from + within(after)};
};

/** Where one leg gives way to the next, more exactly than their ends say. */
export const roundingBetween = (
  climbing: Climbing,
  before: Span,
  after: Span,
): number => {
  const [a, b] = [before, after].map(leg => straightOver(climbing, leg));
  return Math.abs(a.offWindDeg - b.offWindDeg) < MIN_CHANGE_DEG
    ? after.from
    : changeIn(climbing, aboutMark(climbing, before, after));
};

/** The sample of each rounding. */
export const roundingsOf = (
  climbing: Climbing,
  legs: SailedLeg[],
  scale: Scale,
): number[] => {
  const roundings: number[] = [];
  legs.slice(1).forEach((after, i) => {
    const before = legs[i];
    const about = aboutMark(climbing, before, after);
    // Between two legs off the wind the change is faint, and an earlier lap knows better where the mark lies.
    const pass = (before.isBeat || after.isBeat ? [] : roundings)
      .map(mark => passOf(climbing, mark, about, scale))
      .find(sample => sample !== null);
    roundings.push(pass ?? roundingBetween(climbing, before, after));
  });
  // Only now that its ends are known does a hop to an offset mark show as one.
  const isOffset = (sample: number, i: number) =>
    i > 0 &&
    legs[i - 1].isBeat &&
    !legs[i + 1].isBeat &&
    chordM(climbing, roundings[i - 1], sample) < MIN_LEG * scale.sizeM;
  return roundings.filter((sample, i) => !isOffset(sample, i));
};
