import {wrap180} from '../geo';
import {rounded, sumOf} from '../maths';
import {
  courseOver,
  meanOver,
  type Timeline,
  piecesOf,
  type Span,
  stepsIn,
} from '../timeline';
import {momentOf, type Sailing} from './sailing';
import type {LegSpan, Shift} from './types';

/** A shift is a change of heading of 8° or more over two minutes, on one tack. */
const SHIFT_DEG = 8;
/** The two headings are means over these times before and after, so they are 2 min apart. */
const WINDOW_S = {near: 10, far: 110, least: 40};
const PIECE_S = 10;
/** Coming out of a tack and going into the next, the heading is the helm's doing. */
const SETTLING_S = 20;
/** A boat that gains this share of speed as it falls off, or loses it heading up, was steered there. */
const STEERED_SPEED_SHARE = 0.07;
/** A shift is this many times the weaving of the helm, or it can't be told from it. */
const CLEAR_OF_WEAVING = 1.5;
/** A bigger change of heading on one tack is far more often a change of plan. */
const MAX_SHIFT_DEG = 30;

interface Candidate {
  sample: number;
  deltaDeg: number;
  /** Highest at the moment when the heading moved. */
  sharpnessDeg: number;
}

const isLift = ({side}: LegSpan, deltaDeg: number) =>
  deltaDeg > 0 === (side === 'starboard');

const changeDeg = (timeline: Timeline, before: Span, after: Span) =>
  wrap180(courseOver(timeline, after) - courseOver(timeline, before));

/** The standard deviation of the course. */
const weavingDeg = (timeline: Timeline, span: Span): number => {
  const pieces = piecesOf(timeline, span, PIECE_S);
  return Math.sqrt(
    sumOf(pieces, piece => changeDeg(timeline, span, piece) ** 2) /
      pieces.length,
  );
};

const wasSteered = (
  sailing: Sailing,
  leg: LegSpan,
  before: Span,
  after: Span,
): boolean => {
  const deltaDeg = changeDeg(sailing, before, after);
  const [high, low] = isLift(leg, deltaDeg) ? [after, before] : [before, after];
  return (
    meanOver(sailing.sogKn, low) >
      meanOver(sailing.sogKn, high) * (1 + STEERED_SPEED_SHARE) ||
    Math.abs(deltaDeg) > MAX_SHIFT_DEG ||
    Math.abs(deltaDeg) <
      CLEAR_OF_WEAVING *
        Math.hypot(weavingDeg(sailing, before), weavingDeg(sailing, after))
  );
};

const shiftsOn = (sailing: Sailing, leg: LegSpan): Shift[] => {
  const [near, far, least, settling, stride] = [
    WINDOW_S.near,
    WINDOW_S.far,
    WINDOW_S.least,
    SETTLING_S,
    PIECE_S,
  ].map(seconds => stepsIn(sailing, seconds));
  const from = leg.from + settling;
  const to = leg.to - settling;
  const windowsAt = (sample: number, gap: number): [Span, Span] => [
    {from: Math.max(from, sample - far), to: sample - gap},
    {from: sample + gap, to: Math.min(to, sample + far)},
  ];

  const found: Candidate[] = [];
  for (
    let sample = from + least + near;
    sample <= to - least - near;
    sample += stride
  ) {
    const deltaDeg = changeDeg(sailing, ...windowsAt(sample, near));
    if (Math.abs(deltaDeg) < SHIFT_DEG) {
      continue;
    }
    const next = {
      sample,
      deltaDeg,
      sharpnessDeg: Math.abs(changeDeg(sailing, ...windowsAt(sample, 0))),
    };
    const last = found[found.length - 1];
    if (
      !last ||
      sample - last.sample > near + far ||
      last.deltaDeg * deltaDeg < 0
    ) {
      found.push(next);
    } else if (next.sharpnessDeg > last.sharpnessDeg) {
      found[found.length - 1] = next;
    }
  }
  return found
    .filter(({sample}) => !wasSteered(sailing, leg, ...windowsAt(sample, near)))
    .map(({sample, deltaDeg}) => ({
      ...momentOf(sailing, sample),
      deltaDeg: rounded(deltaDeg, 0),
      effect: isLift(leg, deltaDeg) ? 'lift' : 'header',
    }));
};

/** Only close-hauled does the heading follow the wind. */
export const findShifts = (sailing: Sailing, legs: LegSpan[]): Shift[] =>
  legs
    .filter(({pointOfSail}) => pointOfSail === 'upwind')
    .flatMap(leg => shiftsOn(sailing, leg));
