import {type AnalysedSail, type Manoeuvre, wasSeen} from '../analysis';
import {bestOf} from '../maths';
import {lossNoiseM} from './figures';
import {around, holds} from './race/pace';
import {isTack, sampleOf} from './race/turns';

export interface CurvePoint {
  /** From mid-turn. */
  atS: number;
  sogKn: number;
}

const CURVE_S = [-20, 40] as const;
/** A boat that had no speed to lose made no good turn. */
const MIN_SHARE_OF_SPEED = 0.7;

/** The boat's speed through a tack or gybe. Empty where the fixes are too sparse to show it. */
export const speedCurve = (
  {timeline}: AnalysedSail,
  manoeuvre: Manoeuvre,
): CurvePoint[] => {
  const middle = sampleOf(timeline, manoeuvre);
  const spell = timeline.spells.find(one => holds(one, middle));
  if (!spell || !wasSeen(timeline, {middle})) {
    return [];
  }
  const {from, to} = around(timeline, middle, CURVE_S, spell);
  return Array.from(timeline.sogKn.subarray(from, to + 1), (sogKn, i) => ({
    atS: (from + i - middle) * timeline.stepS,
    sogKn,
  }));
};

/** The sail's cheapest tack, or gybe, at a speed like this one's. It can be this one. */
export const bestLike = (
  {timeline, manoeuvres}: AnalysedSail,
  manoeuvre: Manoeuvre,
): Manoeuvre | null => {
  const entryKn = (one: Manoeuvre) => {
    const whole = {from: 0, to: timeline.t.length - 1};
    return timeline.sogKn[
      around(timeline, sampleOf(timeline, one), CURVE_S, whole).from
    ];
  };
  const sogKn = entryKn(manoeuvre);
  const kind = isTack(manoeuvre) ? 'tack' : manoeuvre.kind;
  return bestOf(
    manoeuvres.filter(
      one =>
        one.kind === kind &&
        // Ground gained beyond the noise came from a gust or a shift.
        (one.lossM ?? -Infinity) >= -lossNoiseM(sogKn) &&
        entryKn(one) >= MIN_SHARE_OF_SPEED * sogKn,
    ),
    ({lossM}) => -lossM!,
  );
};
