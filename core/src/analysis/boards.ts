import {secondsIn, type Span, type Timeline} from '../timeline';
import type {Side} from './types';

/** A spell of sailing with the wind on one side. */
export interface Board extends Span {
  side: Side;
  /** Which end of the boat passed through the wind to begin it; `null` on getting under way. */
  through: 'bow' | 'stern' | null;
}

/** This near head to wind or dead downwind, the course can't tell the side: the last one stands. */
const UNSURE_DEG = 10;
/** A shorter change of side is a luff or a wave. */
const MIN_BOARD_S = 8;

const changesOfSide = (anglesDeg: Float64Array, spell: Span): Board[] => {
  const boards: Board[] = [];
  let sign = 0;
  let crossed = spell.from;
  for (let i = spell.from; i <= spell.to; i++) {
    const deg = anglesDeg[i];
    const offWindDeg = deg < 0 ? -deg : deg;
    if (deg * sign > 0) {
      crossed = i + 1;
    } else if (offWindDeg > UNSURE_DEG && offWindDeg < 180 - UNSURE_DEG) {
      const last = boards[boards.length - 1];
      let through: Board['through'] = null;
      if (last) {
        last.to = crossed;
        through =
          Math.abs(anglesDeg[crossed - 1] - anglesDeg[crossed]) < 180
            ? 'bow'
            : 'stern';
      }
      boards.push({
        from: crossed,
        to: spell.to,
        side: deg > 0 ? 'starboard' : 'port',
        through,
      });
      sign = Math.sign(deg);
      crossed = i + 1;
    }
  }
  return boards;
};

/** Folds each span that fails `stands` into the one before it, and joins neighbours that are alike. */
export const foldSpans = <Kind extends Span>(
  spans: Kind[],
  stands: (span: Kind) => boolean,
  alike: (a: Kind, b: Kind) => boolean,
): Kind[] => {
  const folded: Kind[] = [];
  for (const span of spans) {
    const last = folded[folded.length - 1];
    if (last && (!stands(span) || alike(last, span))) {
      last.to = span.to;
    } else if (stands(span)) {
      folded.push({...span, from: last ? span.from : spans[0].from});
    }
  }
  return folded;
};

export const findBoards = (
  timeline: Timeline,
  anglesDeg: Float64Array,
  spell: Span,
): Board[] =>
  foldSpans(
    changesOfSide(anglesDeg, spell),
    board => secondsIn(timeline, board) >= MIN_BOARD_S,
    (a, b) => a.side === b.side,
  ).map((board, i) => (i > 0 ? board : {...board, through: null}));
