import {wrap180} from '../geo';
import {overlapOf, secondsIn, type Span, stepsIn} from './grid';
import {findSwings, type Swing} from './swings';
import {courseOver, lowestIn, meanOver, type Timeline} from './timeline';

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
const settledIn = (timeline: Timeline, wanted: Span, board: Span): Settled => {
  const margin = Math.min(
    stepsIn(timeline, ENTRY_S.near),
    Math.floor((board.to - board.from) / 3),
  );
  const clear = {from: board.from + margin, to: board.to - margin};
  const shared = overlapOf(wanted, clear);
  const span = secondsIn(timeline, shared) >= MIN_SETTLED_S ? shared : clear;
  return {
    ...span,
    courseDeg: courseOver(timeline, span),
    sogKn: meanOver(timeline.sogKn, span),
  };
};

/** A swing, with how the boat sailed on either side of it, as far as `room` goes. */
export const turnOf = (timeline: Timeline, swing: Swing, room: Span): Turn => {
  const {middle} = swing;
  const steps = (seconds: number) => stepsIn(timeline, seconds);
  const before = settledIn(
    timeline,
    {from: middle - steps(ENTRY_S.far), to: middle - steps(ENTRY_S.near)},
    {from: room.from, to: middle},
  );
  const after = settledIn(
    timeline,
    {from: middle + steps(EXIT_S.near), to: middle + steps(EXIT_S.far)},
    {from: middle, to: room.to},
  );
  // The settled courses give the angle; the way between them says which way round it went.
  const sweptDeg =
    meanOver(timeline.courseDeg, after) - meanOver(timeline.courseDeg, before);
  return {
    ...swing,
    room,
    before,
    after,
    angleDeg: sweptDeg + wrap180(after.courseDeg - before.courseDeg - sweptDeg),
    minSogKn: lowestIn(timeline.sogKn, {from: before.to, to: after.from}),
  };
};

export const findTurns = (timeline: Timeline, spells: Span[]): Turn[] =>
  spells.flatMap(spell =>
    findSwings(timeline, spell).map((swing, i, swings) =>
      turnOf(timeline, swing, {
        from: swings[i - 1]?.middle ?? spell.from,
        to: swings[i + 1]?.middle ?? spell.to,
      }),
    ),
  );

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
