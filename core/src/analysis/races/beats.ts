import {cosDeg, MPS_PER_KN} from '../../geo';
import {meanOver, type Span} from '../../timeline';
import {
  type Climbing,
  elapsedS,
  gainM,
  risesOver,
  usualVmgMps,
} from './heights';

export interface Beat extends Span {
  heightM: number;
  durationS: number;
  vmgMps: number;
  sogMps: number;
}

/** The shortest course, such as a college's, is longer than this. */
const MIN_BEAT_M = 120;
/** Nobody loses this much ground and is still on the same beat. */
const SETBACK_M = 80;
/** A boat is beating while she makes this share of her usual VMG. */
const PACE = 0.45;
/** From one race's finish to the next gun takes longer than this, and a capsize seldom does. */
export const MIN_WAIT_S = 240;
/** Any further below her usual angle, tacks included, and she is reaching. */
const FOOTING_DEG = 22;
const MAX_BEAT_DEG = 70;
const STRIDE = 4;

export const upwindDegOf = ({beatDeg}: Climbing): number =>
  Math.min(beatDeg + FOOTING_DEG, MAX_BEAT_DEG);

export const beatOver = (climbing: Climbing, span: Span): Beat => {
  const [heightM, durationS] = [
    gainM(climbing, span),
    elapsedS(climbing, span),
  ];
  return {
    ...span,
    heightM,
    durationS,
    vmgMps: heightM / durationS,
    sogMps: meanOver(climbing.sogKn, span) * MPS_PER_KN,
  };
};

/** Every stretch of steady work to windward, in a race or not. */
export const findBeats = (climbing: Climbing, span: Span): Beat[] => {
  const isHigh = (rise: Span) => gainM(climbing, rise) >= MIN_BEAT_M;
  const leastShare = cosDeg(upwindDegOf(climbing));
  return risesOver(climbing, span, 0, SETBACK_M, STRIDE)
    .filter(isHigh)
    .flatMap(rise => {
      const paceMps = PACE * usualVmgMps(climbing, rise, STRIDE);
      const about = {
        from: Math.max(span.from, rise.from - STRIDE),
        to: Math.min(span.to, rise.to + STRIDE),
      };
      return risesOver(climbing, about, paceMps, paceMps * MIN_WAIT_S);
    })
    .filter(isHigh)
    .map(rise => beatOver(climbing, rise))
    .filter(({vmgMps, sogMps}) => vmgMps >= leastShare * sogMps);
};
