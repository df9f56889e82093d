import {wrap180} from '../geo';
import {median} from '../maths';
import {bisectorDeg, type Settled, type Timeline, type Turn} from '../timeline';
import type {WindCurve} from './curve';
import type {Wind} from './wind';

/** To the wind, over the ground. */
export interface PointingAngles {
  /** How high this boat sailed on a beat. */
  beatDeg: number;
  /** Any higher, and it was motoring or drifting. */
  noGoDeg: number;
}

const USUAL_BEAT_DEG = 45;
const NO_GO_DEG = 18;
const MIN_ALIGNING_TACKS = 3;
/** Outside this, a tack was not from close-hauled to close-hauled, whatever the boat and the tide. */
const TACK_DEG = {least: 50, most: 130};

/** A rough wind is right to within this. */
export const ROUGH_DEG = 30;

/** The turns whose middle lies along a direction: the wind's for the tacks, its opposite for the gybes. */
export const turnsFacing = <Kind extends Turn>(
  {t}: Timeline,
  turns: Kind[],
  degAt: WindCurve,
): Kind[] =>
  turns.filter(
    turn =>
      Math.abs(wrap180(bisectorDeg(turn) - degAt(t[turn.middle]))) < ROUGH_DEG,
  );

const closeHauledTacks = (timeline: Timeline, turns: Turn[], wind: WindCurve) =>
  turnsFacing(timeline, turns, wind).filter(
    ({angleDeg}) =>
      Math.abs(angleDeg) >= TACK_DEG.least &&
      Math.abs(angleDeg) <= TACK_DEG.most,
  );

export const beatDegIn = (
  timeline: Timeline,
  turns: Turn[],
  wind: WindCurve,
): number =>
  median(
    closeHauledTacks(timeline, turns, wind).map(({angleDeg}) =>
      Math.abs(angleDeg),
    ),
  ) / 2 || USUAL_BEAT_DEG;

/**
 * The wind to measure a boat's courses against. A vane or a compass some degrees out would make one
 * side seem to point higher all day, so a measured wind is turned to lie along the middle of the tacks.
 */
export const alignedWind = (
  timeline: Timeline,
  turns: Turn[],
  {source, fromDegAt}: Wind,
): WindCurve => {
  const tacks =
    source === 'instruments'
      ? closeHauledTacks(timeline, turns, fromDegAt)
      : [];
  if (tacks.length < MIN_ALIGNING_TACKS) {
    return fromDegAt;
  }
  const angleDeg = ({from, to, courseDeg}: Settled) =>
    wrap180(courseDeg - fromDegAt((timeline.t[from] + timeline.t[to]) / 2));
  const offDeg = median(
    tacks.map(({before, after}) => (angleDeg(before) + angleDeg(after)) / 2),
  );
  return t => fromDegAt(t) + offDeg;
};

export const pointingIn = (
  timeline: Timeline,
  turns: Turn[],
  {source, fromDegAt}: Wind,
): PointingAngles => ({
  beatDeg: beatDegIn(timeline, turns, fromDegAt),
  // An entered wind is seldom exact, so no course is ruled out by it.
  noGoDeg: source === 'entered' ? 0 : NO_GO_DEG,
});
