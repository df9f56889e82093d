import {momentOf, type RaceLeg, wasSeen} from '../../analysis';
import {meanOver, stepsIn, type Timeline} from '../../timeline';
import {around, dipAround, holds, overlap, slowestIn, usualKn} from './pace';
import {AT_MARK_S} from './turns';
import type {Incident, RoundingFigures} from './types';

const IN_S = [-14, -6] as const;
const OUT_S = [6, 14] as const;
/** The speeds that the boat held on either leg, near enough to have had the mark's breeze. */
const BEFORE_S = [-120, -10] as const;
const AFTER_S = [10, 200] as const;
/** A dip is the rounding's if it is at its lowest here, and is over by the end of `ROOM_S`. */
const LOWEST_S = [-10, 30] as const;
const ROOM_S = [-30, 100] as const;

/** A boat that had this share of its speed, this long before a later tack or gybe, lost it in that. */
const INTO_TURN = {s: 10, share: 0.7};

/** `turns` are the samples of the tacks and gybes. */
export const measureRounding = (
  timeline: Timeline,
  before: RaceLeg,
  after: RaceLeg,
  incidents: Incident[],
  turns: number[],
): Omit<RoundingFigures, 'tacks' | 'gybes'> => {
  const mark = after.from;
  const near = (window: readonly [number, number]) =>
    around(timeline, mark, window, {from: before.from, to: after.to});
  const meanKn = (window: readonly [number, number]) =>
    meanOver(timeline.sogKn, near(window)) || timeline.sogKn[mark];
  // The slower leg's speed, since gathering way on the faster one is no fault.
  const fullKn = Math.min(
    usualKn(timeline, near(BEFORE_S)),
    usualKn(timeline, near(AFTER_S)),
  );
  const slowest = slowestIn(timeline, near(LOWEST_S));
  const {isClear, ...dip} = dipAround(timeline, slowest, fullKn, near(ROOM_S));
  const isOfTurn = turns.some(
    turn =>
      (turn - mark) * timeline.stepS >= AT_MARK_S &&
      holds(dip, turn) &&
      timeline.sogKn[turn - stepsIn(timeline, INTO_TURN.s)] >=
        INTO_TURN.share * fullKn,
  );
  const isKnown = isClear && !isOfTurn && wasSeen(timeline, {middle: mark});
  const isOwn = !incidents.some(incident => overlap(incident, dip));
  const leftSlowly = dip.from < Math.min(dip.to, near(OUT_S).to);
  return {
    ...momentOf(timeline, mark),
    inKn: meanKn(IN_S),
    outKn: meanKn(OUT_S),
    recoveryS: isKnown
      ? Math.max(0, leftSlowly ? dip.to - mark : 0) * timeline.stepS
      : null,
    loss:
      isKnown && isOwn && dip.lossS > 0
        ? {...dip, minSogKn: timeline.sogKn[slowest]}
        : null,
  };
};
