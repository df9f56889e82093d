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

/** How the boat sailed once it had settled, just before or after a turn. */
export interface Settled extends Span {
  courseDeg: number;
  sogKn: number;
}

export interface Turn extends Span {
  middle: number;
  /** Positive to starboard, between the settled courses. */
  angleDeg: number;
  minSogKn: number;
  before: Settled;
  after: Settled;
  /** From the previous turn to the next. */
  room: Span;
}

interface Swing extends Span {
  middle: number;
}

/** A turn is a change of course of 60° or more within 20 s. */
const TURN_DEG = 60;
const TURN_S = 20;
/** The settled courses are read this far from mid-turn: a boat sails low to build speed. */
const ENTRY_S = {near: 12, far: 60};
const EXIT_S = {near: 20, far: 70};
const MIN_SETTLED_S = 6;

/** Narrows the window in which the course changed down to where it did. */
const swingIn = ({courseDeg}: Motion, window: Span, steepest: Span): Swing => {
  const halfwayDeg = (courseDeg[steepest.from] + courseDeg[steepest.to]) / 2;
  const way = Math.sign(courseDeg[steepest.to] - halfwayDeg);
  let middle = steepest.from;
  while (
    way * (courseDeg[middle] + courseDeg[middle + 1] - 2 * halfwayDeg) < 0 &&
    middle < steepest.to - 1
  ) {
    middle++;
  }
  return {...window, middle};
};

const findSwings = (motion: Motion, spell: Span): Swing[] => {
  const {courseDeg, fixGapS, stepS} = motion;
  const swings: Swing[] = [];
  const reach = stepsIn(motion, TURN_S / 2);
  let open: {
    way: number;
    peakDeg: number;
    window: Span;
    steepest: Span;
  } | null = null;
  for (let i = spell.from; i <= spell.to; i++) {
    // A course is measured between fixes, which spreads a turn over the time between them.
    const wide =
      reach + (fixGapS[i] > stepS ? Math.round(fixGapS[i] / stepS / 2) : 1);
    const from = i - wide > spell.from ? i - wide : spell.from;
    const to = i + wide < spell.to ? i + wide : spell.to;
    const turnedDeg = courseDeg[to] - courseDeg[from];
    // Half the threshold closes a swing, so that a wobble does not make two of one.
    if (open && turnedDeg * open.way < TURN_DEG / 2) {
      swings.push(swingIn(motion, open.window, open.steepest));
      open = null;
    }
    if (turnedDeg >= TURN_DEG || turnedDeg <= -TURN_DEG) {
      open ??= {
        way: Math.sign(turnedDeg),
        peakDeg: 0,
        window: {from, to},
        steepest: {from, to},
      };
      open.window.to = to;
      if (Math.abs(turnedDeg) > open.peakDeg) {
        open.peakDeg = Math.abs(turnedDeg);
        open.steepest = {from, to};
      }
    }
  }
  return open
    ? [...swings, swingIn(motion, open.window, open.steepest)]
    : swings;
};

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
  findSwings(motion, spell)
    .filter(({middle}, i, all) => middle > (all[i - 1]?.middle ?? spell.from))
    .map((swing, i, swings) => {
      const {middle} = swing;
      const steps = (seconds: number) => stepsIn(motion, seconds);
      const room = {
        from: swings[i - 1]?.middle ?? spell.from,
        to: swings[i + 1]?.middle ?? spell.to,
      };
      const before = settledIn(
        motion,
        {from: middle - steps(ENTRY_S.far), to: middle - steps(ENTRY_S.near)},
        {from: Math.min(room.from, middle), to: middle},
      );
      const after = settledIn(
        motion,
        {from: middle + steps(EXIT_S.near), to: middle + steps(EXIT_S.far)},
        {from: middle, to: Math.max(room.to, middle)},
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
