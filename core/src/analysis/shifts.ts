import {wrap180} from '../geo';
import type {LegSpan} from './legs';
import {rounded} from './maths';
import {
  courseOver,
  meanOver,
  overlapOf,
  secondsIn,
  type Span,
  stepsIn,
} from './motion';
import {placeOf, type Sailing} from './sailing';
import type {Shift} from './types';

/** A shift is a change of heading of 8° or more over two minutes, on one tack. */
const SHIFT_DEG = 8;
/** The two headings are means over these times before and after, so they are 2 min apart. */
const WINDOW_S = {near: 20, far: 100, least: 40};
const SEARCH_STEP_S = 10;
/** Coming out of a tack and going into the next, the heading is the helm's doing. */
const SETTLING_S = 20;
/** A boat that gains this share of speed as it falls off, or loses it heading up, was steered there. */
const STEERED_SPEED_SHARE = 0.1;

interface Candidate {
  sample: number;
  deltaDeg: number;
  /** Highest at the moment when the heading moved. */
  sharpnessDeg: number;
}

const candidateAt = (
  sailing: Sailing,
  leg: LegSpan,
  steady: Span,
  sample: number,
): Candidate | null => {
  const near = stepsIn(sailing, WINDOW_S.near);
  const far = stepsIn(sailing, WINDOW_S.far);
  const before = overlapOf({from: sample - far, to: sample - near}, steady);
  const after = overlapOf({from: sample + near, to: sample + far}, steady);
  if (
    Math.min(secondsIn(sailing, before), secondsIn(sailing, after)) <
    WINDOW_S.least
  ) {
    return null;
  }
  const change = (a: Span, b: Span) =>
    wrap180(courseOver(sailing, b) - courseOver(sailing, a));
  const deltaDeg = change(before, after);
  if (Math.abs(deltaDeg) < SHIFT_DEG) {
    return null;
  }
  const speedGain = Math.log(
    meanOver(sailing.sogKn, after) / meanOver(sailing.sogKn, before),
  );
  if ((isLift(leg, deltaDeg) ? -speedGain : speedGain) > STEERED_SPEED_SHARE) {
    return null;
  }
  const sharpnessDeg = Math.abs(
    change({from: before.from, to: sample}, {from: sample, to: after.to}),
  );
  return {sample, deltaDeg, sharpnessDeg};
};

const isLift = ({side}: LegSpan, deltaDeg: number) =>
  deltaDeg > 0 === (side === 'starboard');

const shiftsOn = (sailing: Sailing, leg: LegSpan): Shift[] => {
  const settling = stepsIn(sailing, SETTLING_S);
  const steady = {from: leg.from + settling, to: leg.to - settling};
  const apart = stepsIn(sailing, WINDOW_S.near + WINDOW_S.far);
  const found: Candidate[] = [];
  for (
    let i = steady.from;
    i <= steady.to;
    i += stepsIn(sailing, SEARCH_STEP_S)
  ) {
    const next = candidateAt(sailing, leg, steady, i);
    const last = found[found.length - 1];
    if (!next) {
      continue;
    }
    if (!last || i - last.sample > apart || last.deltaDeg * next.deltaDeg < 0) {
      found.push(next);
    } else if (next.sharpnessDeg > last.sharpnessDeg) {
      found[found.length - 1] = next;
    }
  }
  return found.map(({sample, deltaDeg}) => ({
    ...placeOf(sailing.track, sailing, sample),
    deltaDeg: rounded(deltaDeg, 0),
    effect: isLift(leg, deltaDeg) ? 'lift' : 'header',
  }));
};

/** Only close-hauled does the heading follow the wind. */
export const findShifts = (sailing: Sailing, legs: LegSpan[]): Shift[] =>
  legs
    .filter(({pointOfSail}) => pointOfSail === 'upwind')
    .flatMap(leg => shiftsOn(sailing, leg));
