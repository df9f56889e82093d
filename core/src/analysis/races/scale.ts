import {MPS_PER_KN, RAD_PER_DEG} from '../../geo';
import {clamp} from '../../maths';
import {chordM, meanOver, type Span, stepsIn} from '../../timeline';
import {type Beat, beatOver, MIN_WAIT_S} from './beats';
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

const SIZE_M = {least: 200, most: 2500};

// Shares of the course's size.
/** Anything shorter, such as the hop to an offset mark, is part of a rounding. */
export const MIN_LEG = 0.18;
/** The line is somewhere this near to where the boat started. */
export const AT_START = 0.22;
/** A finishing line may lie this far from the start, and a mark be moved this far. */
export const NEAR = 0.5;
const AT_MARK = 0.13;
/** A gate is wide, but its two marks lie level. */
const SAME_MARK = {apart: 0.3, upwind: AT_MARK};

export const scaleOf = (
  climbing: Climbing,
  gun: number,
  {from, to}: Span,
): Scale => {
  const beat = beatOver(climbing, {from: Math.max(gun, from), to});
  return {
    gun,
    foot: beat.from,
    sizeM: clamp(beat.heightM, SIZE_M.least, SIZE_M.most),
    sogMps: beat.sogMps,
    waitS: clamp(beat.durationS / 4, MIN_WAIT_S, 4 * MIN_WAIT_S),
  };
};

/** With no beat to go by, a course is as large as this much sailing, at no less than a drift. */
const OPENING = {seconds: 600, leastMps: 1};

/** For a race from an entered gun, which may begin on any point of sail. */
export const scaleAfter = (
  climbing: Climbing,
  beats: Beat[],
  {from: gun, to}: Span,
): Scale => {
  const opening = {
    from: gun,
    to: Math.min(to, gun + stepsIn(climbing, OPENING.seconds)),
  };
  const beat = beats.find(
    ({from, to: top}) => from < opening.to && gun < (from + top) / 2,
  );
  if (beat) {
    return scaleOf(climbing, gun, beat);
  }
  const sogMps = Math.max(
    meanOver(climbing.sogKn, opening) * MPS_PER_KN,
    OPENING.leastMps,
  );
  const sizeM = Math.min(sogMps * OPENING.seconds, SIZE_M.most);
  return {gun, foot: gun, sizeM, sogMps, waitS: MIN_WAIT_S};
};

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
