import {RAD_PER_DEG} from '../geo';
import {rounded} from '../maths';
import {chordM, meanOver, piecesOf, secondsIn, type Span} from '../timeline';
import {type Board, foldSpans} from './boards';
import {heelDegOver, windKnOver} from './instruments';
import type {Sailing} from './sailing';
import type {Leg, LegSpan, PointOfSail, WindwardTimeline} from './types';

interface Run extends Span {
  pointOfSail: PointOfSail | null;
}

/** Up to this far below its usual beating angle, a boat is still sailing upwind. */
const FOOTING_DEG = 20;
const MAX_UPWIND_DEG = 72;
const DOWNWIND_DEG = 120;
const PIECE_S = 10;
/** Anything shorter is part of a manoeuvre. */
const MIN_LEG_S = 40;
/** A board that is that short and goes no further than this is a drift, or part of a spin. */
const MIN_BOARD_M = 20;

/** Over the distance sailed, so that time spent stopped head to wind makes no beat. */
const meanAngleDeg = (
  {anglesDeg, sogKn}: WindwardTimeline,
  {from, to}: Span,
) => {
  let sumDeg = 0;
  let sumKn = 0;
  for (let i = from; i <= to; i++) {
    const kn = sogKn[i];
    const deg = anglesDeg[i];
    sumDeg += kn * (deg < 0 ? -deg : deg);
    sumKn += kn;
  }
  return sumDeg / (sumKn || 1);
};

/** `null` when heading into the wind, which no boat does under sail. */
export const pointOfSailIn = (
  sailing: Sailing,
  span: Span,
): PointOfSail | null => {
  const {beatDeg, noGoDeg} = sailing;
  const angleDeg = meanAngleDeg(sailing, span);
  if (angleDeg < noGoDeg) {
    return null;
  }
  if (angleDeg <= Math.min(beatDeg + FOOTING_DEG, MAX_UPWIND_DEG)) {
    return 'upwind';
  }
  return angleDeg < DOWNWIND_DEG ? 'reach' : 'downwind';
};

export const legSpansOf = (sailing: Sailing, board: Board): LegSpan[] => {
  if (
    secondsIn(sailing, board) < MIN_LEG_S &&
    chordM(sailing, board.from, board.to) < MIN_BOARD_M
  ) {
    return [];
  }
  const runOver = ({from, to}: Span): Run => ({
    from,
    to,
    pointOfSail: pointOfSailIn(sailing, {from, to}),
  });
  const alike = (a: Run, b: Run) => a.pointOfSail === b.pointOfSail;
  const runs = foldSpans(
    piecesOf(sailing, board, PIECE_S).map(runOver),
    () => true,
    alike,
  );
  const lasting = foldSpans(
    runs,
    run => secondsIn(sailing, run) >= MIN_LEG_S,
    alike,
  );
  // What was folded in may outweigh the run that took it.
  return foldSpans(
    (lasting.length > 0 ? lasting : [board]).map(runOver),
    () => true,
    alike,
  ).flatMap(({from, to, pointOfSail}) =>
    pointOfSail ? {from, to, pointOfSail, side: board.side} : [],
  );
};

/** Positive towards the wind. */
export const meanVmgKn = (
  {sogKn, anglesDeg}: WindwardTimeline,
  {from, to}: Span,
): number => {
  let sumKn = 0;
  for (let i = from; i <= to; i++) {
    sumKn += sogKn[i] * Math.cos(anglesDeg[i] * RAD_PER_DEG);
  }
  return sumKn / (to - from + 1);
};

export const measureLeg = (timeline: WindwardTimeline, leg: LegSpan): Leg => {
  // The last sample is the next leg's first.
  const own = {from: leg.from, to: leg.to - 1};
  return {
    from: leg.from,
    to: leg.to,
    side: leg.side,
    pointOfSail: leg.pointOfSail,
    t: timeline.t[leg.from],
    durationS: secondsIn(timeline, leg),
    avgSogKn: rounded(meanOver(timeline.sogKn, own), 2),
    vmgKn: rounded(meanVmgKn(timeline, own), 2),
    windAngleDeg: rounded(meanAngleDeg(timeline, own), 1),
    windKn: windKnOver(timeline, own),
    heelDeg: heelDegOver(timeline, own),
  };
};
