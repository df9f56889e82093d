import {RAD_PER_DEG} from '../geo';
import {
  bisectorDeg,
  overlapOf,
  secondsIn,
  type Span,
  stepsIn,
  type Timeline,
  type Turn,
} from '../timeline';
import {pointOfSailIn} from './legs';
import type {Sailing} from './sailing';

/** A boat is back to speed at this share of what it had, or of what it settles at. */
export const RECOVERED_SHARE = 0.95;
/** The cost is counted from before the helm goes down until the last of the speed is back. */
const LEAD_IN_S = 12;
const RUN_OUT_RECOVERIES = 1.75;
const MIN_RUN_OUT_S = 20;
const MAX_RUN_OUT_S = 60;
/** The steady sailing on either side that the manoeuvre is held against. */
const REFERENCE_S = {wanted: 40, least: 10};
/** With less than this share of the VMG on one side, the wind changed, and that drowns the loss. */
const MIN_LIKE_VMG = 0.7;
/** With sparser fixes the whole manoeuvre can fall between two of them. */
const MAX_FIX_GAP_S = 15;

export const wasSeen = (
  {fixGapS}: Timeline,
  {middle}: Pick<Turn, 'middle'>,
): boolean => fixGapS[middle] <= MAX_FIX_GAP_S;

/** Seconds from mid-turn until the boat was back to speed; `null` if it turned again first. */
export const recoveryS = (
  {sogKn, stepS}: Timeline,
  turn: Turn,
): number | null => {
  const {before, after, middle, minSogKn} = turn;
  const wantedKn = RECOVERED_SHARE * Math.min(before.sogKn, after.sogKn);
  if (minSogKn >= wantedKn) {
    return 0;
  }
  for (
    let i = Math.max(middle, sogKn.indexOf(minSogKn, before.to));
    i <= after.to;
    i++
  ) {
    if (sogKn[i] >= wantedKn) {
      return (i - middle) * stepS;
    }
  }
  return null;
};

/**
 * The ground lost to windward (to leeward in a gybe) against a boat that changed sides in an
 * instant and kept its VMG. `null` unless the boat was steady on a beat, or on a run, on both sides.
 */
export const lossM = (
  sailing: Sailing,
  turn: Turn,
  heading: 'upwind' | 'downwind',
): number | null => {
  const {x, y, fixGapS} = sailing;
  const {middle, room} = turn;
  const steps = (seconds: number) => stepsIn(sailing, seconds);
  const runOutS = Math.max(
    MIN_RUN_OUT_S,
    RUN_OUT_RECOVERIES * (recoveryS(sailing, turn) ?? MAX_RUN_OUT_S),
  );
  const from = middle - steps(LEAD_IN_S + fixGapS[middle] / 2);
  const to = middle + steps(Math.min(runOutS, MAX_RUN_OUT_S));
  const clear = {
    from: room.from + steps(MIN_RUN_OUT_S),
    to: room.to - steps(LEAD_IN_S),
  };
  const entry = overlapOf(
    {from: from - steps(REFERENCE_S.wanted), to: from},
    clear,
  );
  const exit = overlapOf({from: to, to: to + steps(REFERENCE_S.wanted)}, clear);
  const isSteady = (span: Span) =>
    secondsIn(sailing, span) >= REFERENCE_S.least &&
    pointOfSailIn(sailing, span) === heading;
  if (!wasSeen(sailing, turn) || !isSteady(entry) || !isSteady(exit)) {
    return null;
  }

  // Measured along the turn's own middle, so that an error in the wind adds nothing.
  const axis = bisectorDeg(turn) * RAD_PER_DEG;
  const gainM = (a: number, b: number) =>
    (x[b] - x[a]) * Math.sin(axis) + (y[b] - y[a]) * Math.cos(axis);
  const perStepM = (span: Span) =>
    gainM(span.from, span.to) / (span.to - span.from);
  const [entryM, exitM] = [perStepM(entry), perStepM(exit)];
  return Math.min(entryM, exitM) > Math.max(entryM, exitM) * MIN_LIKE_VMG
    ? entryM * (middle - from) + exitM * (to - middle) - gainM(from, to)
    : null;
};
