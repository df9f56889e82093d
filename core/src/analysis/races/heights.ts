import {RAD_PER_DEG} from '../../geo';
import {clamp, median, quantile} from '../../maths';
import {SECOND_MS} from '../../time';
import type {Span} from '../../timeline';
import type {Wind} from '../../wind';
import type {Sailing} from '../sailing';

/** A sail, with how far to windward of its beginning the boat has come. Laps make a sawtooth of that. */
export interface Climbing extends Sailing {
  heightM: Float64Array;
  wind: Wind;
  /** Any further off the wind, and this boat is running. */
  runFromDeg: number;
}

/** The wind moves too slowly to need looking up at every sample. */
const LOOK_UP_STEPS = 30;
const RATE_BANDS = 9;
export const DOWNWIND_DEG = 115;
/** A faster boat runs at any angle downwind: a dinghy's broad reach is a foiler's run. */
const PLANING_KN = 10;
/** A slower one is reaching when she sails this much higher than on her deeper runs. */
const RUN = {slackDeg: 22, leastDeg: 126, mostDeg: 140};

const runFromDegIn = ({anglesDeg, sogKn}: Sailing) => {
  const degs: number[] = [];
  const knots: number[] = [];
  for (let i = 0; i < anglesDeg.length; i += LOOK_UP_STEPS) {
    const deg = Math.abs(anglesDeg[i]);
    if (deg > DOWNWIND_DEG) {
      degs.push(deg);
      knots.push(sogKn[i]);
    }
  }
  return median(knots) <= PLANING_KN
    ? clamp(quantile(degs, 0.75) - RUN.slackDeg, RUN.leastDeg, RUN.mostDeg)
    : DOWNWIND_DEG;
};

export const climbingIn = (sailing: Sailing, wind: Wind): Climbing => {
  const {t, x, y} = sailing;
  const heightM = new Float64Array(t.length);
  for (let from = 0; from < t.length; from += LOOK_UP_STEPS) {
    const windRad = wind.fromDegAt(t[from]) * RAD_PER_DEG;
    const east = Math.sin(windRad);
    const north = Math.cos(windRad);
    const baseM = heightM[from] - x[from] * east - y[from] * north;
    const to = Math.min(from + LOOK_UP_STEPS, t.length - 1);
    for (let i = from + 1; i <= to; i++) {
      heightM[i] = baseM + x[i] * east + y[i] * north;
    }
  }
  return {...sailing, heightM, wind, runFromDeg: runFromDegIn(sailing)};
};

export const gainM = ({heightM}: Climbing, {from, to}: Span): number =>
  heightM[to] - heightM[from];

/** By the clock, so that a gap in the recording counts. */
export const elapsedS = ({t}: Sailing, {from, to}: Span): number =>
  (t[to] - t[from]) / SECOND_MS;

/**
 * Each span in which the boat drew ahead of a pacer that makes `paceMps` to windward. It ends at her
 * greatest lead, once she has given back `setbackM` of that.
 */
export const risesOver = (
  {t, heightM}: Climbing,
  span: Span,
  paceMps: number,
  setbackM: number,
  stride = 1,
): Span[] => {
  const pace = paceMps / SECOND_MS;
  const rises: Span[] = [];
  let from = span.from;
  let to = from;
  let lowM = Infinity;
  let highM = -Infinity;
  for (let i = from; i <= span.to; i += stride) {
    const leadM = heightM[i] - pace * t[i];
    if (leadM <= lowM || leadM < highM - setbackM) {
      if (to > from) {
        rises.push({from, to});
      }
      from = to = i;
      lowM = highM = leadM;
    } else if (leadM > highM) {
      to = i;
      highM = leadM;
    }
  }
  return to > from ? [...rises, {from, to}] : rises;
};

/** How fast most of a rise's height was gained, whatever pauses it has. */
export const usualVmgMps = (
  climbing: Climbing,
  {from, to}: Span,
  stride = 1,
): number => {
  const {t, heightM} = climbing;
  const bandM = gainM(climbing, {from, to}) / RATE_BANDS;
  const rates: number[] = [];
  let last = from;
  for (let i = from; i <= to; i += stride) {
    if (heightM[i] >= heightM[last] + bandM && i > last) {
      rates.push(((heightM[i] - heightM[last]) * SECOND_MS) / (t[i] - t[last]));
      last = i;
    }
  }
  return median(rates);
};
