import {wrap180} from '../geo';
import {ramp, sumOf} from '../maths';
import {
  bisectorDeg,
  dipOf,
  isZigzag,
  secondsIn,
  type Timeline,
  type Turn,
} from '../timeline';

/** A turn that may be a tack on a beat or a gybe on a run: either way, the wind blows along its middle. */
export interface Corner extends Turn {
  /** From 0 to 1: how likely it is one of the two, and not a mark rounding or a pre-start turn. */
  likeness: number;
  /** Above 0 where it looks more like a tack, below where more like a gybe. */
  leaning: number;
}

// Each pair runs from where a sign says nothing, or says gybe, to where it speaks in full.
const NARROW_DEG = [45, 65] as const;
const WIDE_DEG = [155, 125] as const;
const EVEN_SPEED = [0.4, 0.75] as const;
const SETTLED_S = [-10, 30] as const;
/** Luffing through the wind costs a boat a quarter of its speed or more. */
const TACK_DIP = [0.1, 0.3] as const;
/** Boats tack through wider angles than they gybe through. */
const TACK_ANGLE_DEG = [55, 95] as const;
const DEEPER_DIP = [-0.2, 0.2] as const;
const SLOWER = [1.15, 0.85] as const;
/** A boat that planes or foils is always faster downwind than upwind. A keelboat need not be. */
const PLANING_KN = [7, 11] as const;

/** Among other turns, one with no dip and no turn back is more likely a change of course at a mark. */
const LONE_TURN_LIKENESS = 0.3;
/** A sail's only turn fits a beat as well as anything, if the speed stayed the same. */
const SAME_SPEED = 0.95;
/** How much each sign counts towards the leaning. */
const WEIGHTS = {dip: 0.5, deeper: 0.5, angle: 0.7, slower: 1.5};
/** Boats tack more than they gybe, so a zigzag that fits a beat and a run equally is a beat. */
const TACK_PRIOR = 0.5;
/** A crew's gybes are all alike. If each counted in full, a long run could turn the wind round. */
const INDEPENDENT_CORNERS = 4;
const SAME_SERIES_DEG = 45;

const sign = (value: number, range: readonly [number, number]) =>
  2 * ramp(value, ...range) - 1;

const speedOf = ({before, after}: Turn) => (before.sogKn + after.sogKn) / 2;

const evennessOf = ({before, after}: Turn) =>
  Math.min(before.sogKn, after.sogKn) /
  (Math.max(before.sogKn, after.sogKn) || 1);

/** The same speed, and a steady course, on both sides of a turn of about a right angle. */
const shapeOf = (timeline: Timeline, turn: Turn): number =>
  ramp(Math.abs(turn.angleDeg), ...NARROW_DEG) *
  ramp(Math.abs(turn.angleDeg), ...WIDE_DEG) *
  ramp(evennessOf(turn), ...EVEN_SPEED) *
  ramp(
    Math.min(secondsIn(timeline, turn.before), secondsIn(timeline, turn.after)),
    ...SETTLED_S,
  );

/** For each turn, how many in a row face the same way: the tacks of one beat, or the gybes of one run. */
const seriesSizes = (turns: Turn[]): number[] => {
  const sizes: number[] = [];
  let first = 0;
  turns.forEach((turn, i) => {
    const next = turns[i + 1];
    if (
      !next ||
      Math.abs(wrap180(bisectorDeg(next) - bisectorDeg(turn))) > SAME_SERIES_DEG
    ) {
      sizes.length = i + 1;
      sizes.fill(i + 1 - first, first);
      first = i + 1;
    }
  });
  return sizes;
};

export const findCorners = (timeline: Timeline, turns: Turn[]): Corner[] => {
  const shaped = turns.filter(turn => shapeOf(timeline, turn) > 0);
  const usualKn = sumOf(shaped, speedOf) / shaped.length;
  const usualDip = sumOf(shaped, dipOf) / shaped.length;
  const sizes = seriesSizes(shaped);
  const planing = ramp(usualKn, ...PLANING_KN);

  return shaped.map((turn, i) => {
    const dipped = ramp(dipOf(turn), ...TACK_DIP);
    const zigzags =
      isZigzag(shaped, i) ||
      (turns.length === 1 && evennessOf(turn) >= SAME_SPEED);
    const leaning =
      TACK_PRIOR +
      WEIGHTS.dip * dipped +
      WEIGHTS.deeper * sign(dipOf(turn) - usualDip, DEEPER_DIP) +
      WEIGHTS.angle * sign(Math.abs(turn.angleDeg), TACK_ANGLE_DEG) +
      WEIGHTS.slower * sign(speedOf(turn) / usualKn, SLOWER) * planing;
    return {
      ...turn,
      likeness:
        shapeOf(timeline, turn) *
        (zigzags ? 1 : Math.max(dipped, LONE_TURN_LIKENESS)),
      leaning: leaning * Math.min(1, INDEPENDENT_CORNERS / sizes[i]),
    };
  });
};
