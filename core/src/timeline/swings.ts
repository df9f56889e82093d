import {type Span, stepsIn} from './grid';
import type {Timeline} from './timeline';

/** The samples over which the course swung one way, far and fast enough to be a turn. */
export interface Swing extends Span {
  middle: number;
}

/** A turn is a change of course of 60° or more within 20 s. */
const TURN_DEG = 60;
const TURN_S = 20;

interface OpenSwing extends Span {
  peakDeg: number;
  steepest: Span;
}

/** Mid-turn is where the course was halfway round. */
const closed = (
  {courseDeg}: Timeline,
  {from, to, steepest, peakDeg}: OpenSwing,
): Swing => {
  const halfwayDeg = courseDeg[steepest.from] + peakDeg / 2;
  let middle = steepest.from;
  while (
    ((courseDeg[middle] + courseDeg[middle + 1]) / 2 - halfwayDeg) * peakDeg <
      0 &&
    middle < steepest.to - 1
  ) {
    middle++;
  }
  return {from, to, middle};
};

/** In time order, each with a middle of its own. */
export const findSwings = (timeline: Timeline, spell: Span): Swing[] => {
  const {courseDeg, fixGapS, stepS} = timeline;
  const wholeReach = stepsIn(timeline, TURN_S / 2);
  const halfReach = stepsIn(timeline, TURN_S / 4);
  const swings: Swing[] = [];
  const close = (open: OpenSwing) => {
    const swing = closed(timeline, open);
    if (swing.middle > (swings[swings.length - 1]?.middle ?? spell.from)) {
      swings.push(swing);
    }
  };

  let open: OpenSwing | null = null;
  for (let i = spell.from; i <= spell.to; i++) {
    // A course is measured between fixes, which spreads a turn over the time between them.
    const spread = fixGapS[i] > stepS ? Math.round(fixGapS[i] / stepS / 2) : 1;
    // In a tacking drill the whole 20 s holds a turn each way, and they cancel; half of it does not.
    const isQuick =
      i - halfReach >= spell.from &&
      i + halfReach <= spell.to &&
      Math.abs(courseDeg[i + halfReach] - courseDeg[i - halfReach]) >= TURN_DEG;
    const reach = isQuick ? halfReach : wholeReach + spread;
    const from = i - reach > spell.from ? i - reach : spell.from;
    const to = i + reach < spell.to ? i + reach : spell.to;
    const turnedDeg = courseDeg[to] - courseDeg[from];

    // Half the threshold closes a swing, so that a wobble does not make two of one.
    if (open && turnedDeg * Math.sign(open.peakDeg) < TURN_DEG / 2) {
      close(open);
      open = null;
    }
    if (turnedDeg >= TURN_DEG || turnedDeg <= -TURN_DEG) {
      open ??= {from, to, peakDeg: 0, steepest: {from, to}};
      open.to = Math.max(open.to, to);
      if (Math.abs(turnedDeg) > Math.abs(open.peakDeg)) {
        open.peakDeg = turnedDeg;
        open.steepest = {from, to};
      }
    }
  }
  if (open) {
    close(open);
  }
  return swings;
};
