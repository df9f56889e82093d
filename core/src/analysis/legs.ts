import {RAD_PER_DEG} from '../geo';
import {type Board, foldSpans} from './boards';
import {isoTime, rounded} from './maths';
import {type Motion, piecesOf, secondsIn, type Span} from './motion';
import type {Sailing} from './sailing';
import type {Leg, PointOfSail, Side} from './types';

/** A spell on one side and one point of sail. */
export interface LegSpan extends Span {
  side: Side;
  pointOfSail: PointOfSail;
}

/** Up to this far below its usual beating angle, a boat is still sailing upwind. */
const FOOTING_DEG = 20;
const DOWNWIND_DEG = 120;
const PIECE_S = 10;
/** Anything shorter is part of a manoeuvre. */
const MIN_LEG_S = 40;

const meanAngleDeg = (anglesDeg: Float64Array, {from, to}: Span) => {
  let sumDeg = 0;
  for (let i = from; i <= to; i++) {
    sumDeg += anglesDeg[i] < 0 ? -anglesDeg[i] : anglesDeg[i];
  }
  return sumDeg / (to - from + 1);
};

export const pointOfSailIn = (
  {anglesDeg, beatDeg}: Sailing,
  span: Span,
): PointOfSail => {
  const angleDeg = meanAngleDeg(anglesDeg, span);
  if (angleDeg <= beatDeg + FOOTING_DEG) {
    return 'upwind';
  }
  return angleDeg < DOWNWIND_DEG ? 'reach' : 'downwind';
};

export const legSpansOf = (sailing: Sailing, board: Board): LegSpan[] => {
  const legOver = ({from, to}: Span): LegSpan => ({
    from,
    to,
    side: board.side,
    pointOfSail: pointOfSailIn(sailing, {from, to}),
  });
  const alike = (a: LegSpan, b: LegSpan) => a.pointOfSail === b.pointOfSail;
  const runs = foldSpans(
    piecesOf(sailing, board, PIECE_S).map(legOver),
    () => true,
    alike,
  );
  const legs = foldSpans(
    runs,
    run => secondsIn(sailing, run) >= MIN_LEG_S,
    alike,
  );
  return legs.length > 0 ? legs : [legOver(board)];
};

export const measureLeg = (
  {t, sogKn, stepS}: Motion,
  anglesDeg: Float64Array,
  leg: LegSpan,
): Leg => {
  const {from, to, side, pointOfSail} = leg;
  let sumKn = 0;
  let windwardKn = 0;
  for (let i = from; i < to; i++) {
    sumKn += sogKn[i];
    windwardKn += sogKn[i] * Math.cos(anglesDeg[i] * RAD_PER_DEG);
  }
  return {
    side,
    pointOfSail,
    startedAt: isoTime(t[from]),
    durationS: (to - from) * stepS,
    avgSogKn: rounded(sumKn / (to - from), 2),
    vmgKn: rounded(windwardKn / (to - from), 2),
    windAngleDeg: rounded(meanAngleDeg(anglesDeg, leg), 1),
  };
};
