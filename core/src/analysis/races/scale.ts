import {RAD_PER_DEG} from '../../geo';
import {clamp} from '../../maths';
import {chordM, type Span} from '../../timeline';
import {type Beat, MIN_WAIT_S} from './beats';
import type {Climbing} from './heights';
import {nearestTo} from './straights';

/** What the first beat says of a course, so that the same rules suit a college dinghy and an offshore yacht. */
export interface Scale {
  gun: number;
  /** Where the first beat begins, and a race usually ends: the gun, unless it was a reaching start. */
  foot: number;
  /** The beat's height, up to that of a long inshore course. */
  sizeM: number;
  sogMps: number;
  /** Not racing for this long ends the race. */
  waitS: number;
}

const MAX_SIZE_M = 2500;

// Shares of the course's size.
/** Anything shorter, such as the hop to an offset mark, is part of a rounding. */
export const MIN_LEG = 0.18;
/** The line is somewhere this near to where the boat started. */
export const AT_START = 0.22;
const AT_MARK = 0.13;
/** A gate is wide, but its two marks lie level. */
const SAME_MARK = {apart: 0.3, upwind: AT_MARK};

export const scaleOf = (gun: number, beat: Beat): Scale => ({
  gun,
  foot: beat.from,
  sizeM: Math.min(beat.heightM, MAX_SIZE_M),
  sogMps: beat.sogMps,
  waitS: clamp(beat.durationS / 4, MIN_WAIT_S, 4 * MIN_WAIT_S),
});

export const isSameMark = (
  climbing: Climbing,
  a: number,
  b: number,
  {sizeM}: Scale,
): boolean => {
  const {x, y, t, wind} = climbing;
  const windRad = wind.fromDegAt(t[b]) * RAD_PER_DEG;
  const upwindM =
    (x[b] - x[a]) * Math.sin(windRad) + (y[b] - y[a]) * Math.cos(windRad);
  return (
    chordM(climbing, a, b) < SAME_MARK.apart * sizeM &&
    Math.abs(upwindM) < SAME_MARK.upwind * sizeM
  );
};

/** Where in a span the boat went by the mark that she rounded at `mark`; `null` if she never did. */
export const passOf = (
  climbing: Climbing,
  mark: number,
  span: Span,
  {sizeM}: Scale,
): number | null => {
  const pass = nearestTo(climbing, mark, span);
  return chordM(climbing, mark, pass) < AT_MARK * sizeM ? pass : null;
};
