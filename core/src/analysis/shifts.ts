import {meanDirectionDeg, wrap180} from '../geo';
import {rounded, sumOf} from '../maths';
import {
  courseOver,
  meanOver,
  piecesOf,
  type Span,
  stepsIn,
  type Timeline,
} from '../timeline';
import type {Wind} from '../wind';
import {momentOf, type Sailing} from './sailing';
import type {LegSpan, Shift} from './types';

/** A shift is a change of heading of 8° or more over two minutes, on one tack. */
const SHIFT_DEG = 8;
/** The two headings are means over these times before and after, so they are 2 min apart. */
const WINDOW_S = {near: 10, far: 110, least: 40};
const PIECE_S = 10;
/** Coming out of a tack and going into the next, the heading is the helm's doing. */
const SETTLING_S = 20;
/** A lift this soon after another point of sail is a boat still heading up, and a header this soon before one is a boat bearing away. */
const OPEN_END_S = {upwind: 0, reach: 150, downwind: 120};
/** Any further below its usual beating angle, a boat is steering for a mark and not by the wind. */
const CLOSE_HAULED_DEG = 12;
/** A boat whose speed changes by this factor was getting going, stopping or becalmed. */
const MAX_SPEED_RATIO = 1.28;
/** A boat that gains this share of speed as it falls off, or loses it heading up, was steered there. */
const STEERED_SPEED_SHARE = 0.1;
/** A shift is this many times the weaving of the helm, or it can't be told from it. */
const CLEAR_OF_WEAVING = 1.2;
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
  const gain = meanOver(sailing.sogKn, low) / meanOver(sailing.sogKn, high);
  return (
    gain > 1 + STEERED_SPEED_SHARE ||
    gain < 1 / MAX_SPEED_RATIO ||
    Math.abs(meanOver(sailing.anglesDeg, low)) >
      sailing.beatDeg + CLOSE_HAULED_DEG ||
    Math.abs(deltaDeg) > MAX_SHIFT_DEG ||
    Math.abs(deltaDeg) <
      CLEAR_OF_WEAVING *
        Math.hypot(weavingDeg(sailing, before), weavingDeg(sailing, after))
  );
};

/** The moments of a leg at which the heading moved enough, each with the spans that it is measured between. */
const changesOn = (sailing: Sailing, leg: LegSpan) => {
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
  return found.map(change => ({
    ...change,
    windows: windowsAt(change.sample, near),
  }));
};

/** How far the instruments' wind moved. */
const measuredDeg = (
  {t}: Timeline,
  {fromDegAt}: Wind,
  windows: [Span, Span],
) => {
  const [beforeDeg, afterDeg] = windows.map(({from, to}) =>
    meanDirectionDeg([...t.subarray(from, to + 1)].map(fromDegAt)),
  );
  return wrap180(afterDeg - beforeDeg);
};

/** Only close-hauled does the heading follow the wind. With instruments, a shift is one that they saw too, and has their size. */
export const findShifts = (
  sailing: Sailing,
  legs: LegSpan[],
  wind: Wind,
): Shift[] =>
  legs.flatMap((leg, i) => {
    if (leg.pointOfSail !== 'upwind') {
      return [];
    }
    const isAtOpenEnd = (sample: number, lift: boolean) => {
      const beside = legs[lift ? i - 1 : i + 1]?.pointOfSail ?? 'reach';
      const steps = lift ? sample - leg.from : leg.to - sample;
      return steps * sailing.stepS < OPEN_END_S[beside];
    };

    return changesOn(sailing, leg).flatMap(({sample, deltaDeg, windows}) => {
      const lift = isLift(leg, deltaDeg);
      const isMeasured = wind.source === 'instruments';
      const windDeg = isMeasured
        ? measuredDeg(sailing, wind, windows)
        : deltaDeg;
      const isShift = isMeasured
        ? windDeg * Math.sign(deltaDeg) >= SHIFT_DEG &&
          Math.abs(windDeg) <= MAX_SHIFT_DEG
        : !isAtOpenEnd(sample, lift) && !wasSteered(sailing, leg, ...windows);
      return isShift
        ? {
            ...momentOf(sailing, sample),
            deltaDeg: rounded(windDeg, 0),
            effect: lift ? 'lift' : 'header',
          }
        : [];
    });
  });
