import {wrap180} from '../geo';
import {
  courseOver,
  meanOver,
  lowestIn,
  type Motion,
  overlapOf,
  secondsIn,
  type Span,
  stepsIn,
} from './motion';
import {findSwings, type Swing} from './swings';

/** How the boat sailed once it had settled, just before or after a turn. */
export interface Settled extends Span {
  courseDeg: number;
  sogKn: number;
}

export interface Turn extends Swing {
  /** Positive to starboard, between the settled courses. */
  angleDeg: number;
  minSogKn: number;
  before: Settled;
  after: Settled;
  /** From the previous turn to the next. */
  room: Span;
}

/** The settled courses are read this far from mid-turn: a boat sails low to build speed. */
const ENTRY_S = {near: 12, far: 60};
const EXIT_S = {near: 20, far: 70};
const MIN_SETTLED_S = 6;
const SAME_AXIS_DEG = 25;

/** Where turns come too fast for the usual window, the middle of the board has to do. */
const settledIn = (motion: Motion, wanted: Span, board: Span): Settled => {
  const margin = Math.min(
    stepsIn(motion, ENTRY_S.near),
    Math.floor((board.to - board.from) / 3),
  );
  const clear = {from: board.from + margin, to: board.to - margin};
  const shared = overlapOf(wanted, clear);
  const span = secondsIn(motion, shared) >= MIN_SETTLED_S ? shared : clear;
  return {
    ...span,
    courseDeg: courseOver(motion, span),
    sogKn: meanOver(motion.sogKn, span),
  };
};

const turnsOf = (motion: Motion, spell: Span): Turn[] =>
  findSwings(motion, spell).map((swing, i, swings) => {
    const {middle} = swing;
    const steps = (seconds: number) => stepsIn(motion, seconds);
    const room = {
      from: swings[i - 1]?.middle ?? spell.from,
      to: swings[i + 1]?.middle ?? spell.to,
    };
    const before = settledIn(
      motion,
      {from: middle - steps(ENTRY_S.far), to: middle - steps(ENTRY_S.near)},
      {from: room.from, to: middle},
    );
    const after = settledIn(
      motion,
      {from: middle + steps(EXIT_S.near), to: middle + steps(EXIT_S.far)},
      {from: middle, to: room.to},
    );
    // The settled courses give the angle; the way between them says which way round it went.
    const sweptDeg =
      meanOver(motion.courseDeg, after) - meanOver(motion.courseDeg, before);
    return {
      ...swing,
      room,
      before,
      after,
      angleDeg:
        sweptDeg + wrap180(after.courseDeg - before.courseDeg - sweptDeg),
      minSogKn: lowestIn(motion.sogKn, {from: before.to, to: after.from}),
    };
  });

export const findTurns = (motion: Motion, spells: Span[]): Turn[] =>
  spells.flatMap(spell => turnsOf(motion, spell));

/** The course halfway through a turn: the wind's direction, if it was a tack on a beat. */
export const bisectorDeg = ({before, angleDeg}: Turn): number =>
  before.courseDeg + angleDeg / 2;

/** The share of its speed that the boat lost in the turn. */
export const dipOf = ({before, after, minSogKn}: Turn): number =>
  1 - minSogKn / (Math.min(before.sogKn, after.sogKn) || 1);

/** Whether a turn undoes the one before it, or is undone by the next, as on a beat or a run. */
export const isZigzag = (turns: Turn[], index: number): boolean => {
  const turn = turns[index];
  return [turns[index - 1], turns[index + 1]].some(
    other =>
      other !== undefined &&
      turn.angleDeg * other.angleDeg < 0 &&
      Math.abs(wrap180(bisectorDeg(turn) - bisectorDeg(other))) < SAME_AXIS_DEG,
  );
};
