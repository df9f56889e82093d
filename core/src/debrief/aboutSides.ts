import type {AnalysedSail, Leg, Side} from '../analysis';
import {spreadOf} from '../maths';
import {meanOver, overlapOf, secondsIn, stepsIn} from '../timeline';
import type {Pace, SailFigures} from './figures';
import {type Finding, say} from './finding';

/** With less time on a side, one gust decides the comparison. */
const MIN_SIDE_S = 120;
/** From mid-tack: clear of the turn, and near enough to it for both boards to have the same breeze. */
const BEFORE_S = {far: 135, near: 15};
const AFTER_S = {near: 30, far: 150};
const MIN_BOARD_S = 20;
/** Boards agree when this many, and this share of them, point one way, by so many standard errors. */
const AGREEMENT = {pairs: 5, share: 0.8, errors: 3};
/** It shows in a table to one decimal, in knots and in any smaller unit. */
const VISIBLE_KN = 0.1;
/** Trim and helming make no boat this much faster on one side: waves, a tide or the breeze do. */
const MAX_OWN_GAIN = 0.1;
/** Averages that are closer than this need no explaining. */
const EVEN = 0.03;
/** Boat speed follows the wind's, so this much more of it explains a gain. */
const MORE_BREEZE = 1.03;

/** For each tack from beat to beat: how much faster the boat was on `side` than just before or after. */
const gainsKn = ({legs, timeline}: AnalysedSail, side: Side): number[] => {
  const steps = (seconds: number) => stepsIn(timeline, seconds);
  const speedKn = (leg: Leg, from: number, to: number) => {
    const board = overlapOf(
      {from, to},
      {from: leg.from + steps(AFTER_S.near), to: leg.to - steps(BEFORE_S.near)},
    );
    return leg.pointOfSail === 'upwind' &&
      secondsIn(timeline, board) >= MIN_BOARD_S
      ? meanOver(timeline.sogKn, board)
      : NaN;
  };
  return legs
    .slice(1)
    .map((after, i) => {
      const before = legs[i];
      const tack = after.from;
      const gainKn =
        speedKn(after, tack, tack + steps(AFTER_S.far)) -
        speedKn(before, tack - steps(BEFORE_S.far), tack);
      const sign = after.side === side ? 1 : -1;
      return before.side === after.side ? NaN : sign * gainKn;
    })
    .filter(Number.isFinite);
};

const gapOf = (fast: Pace, slow: Pace) => fast.avgSogKn / slow.avgSogKn - 1;

/** Whether the boat's own speed differed between the sides, or only the averages do. */
export const aboutSides = (
  sail: AnalysedSail,
  figures: SailFigures,
): Finding[] => {
  const [port, starboard] = [figures.port.upwind, figures.starboard.upwind];
  if (
    !port ||
    !starboard ||
    Math.min(port.durationS, starboard.durationS) < MIN_SIDE_S
  ) {
    return [];
  }
  const [side, other]: Side[] =
    port.avgSogKn > starboard.avgSogKn
      ? ['port', 'starboard']
      : ['starboard', 'port'];
  const [fast, slow] = side === 'port' ? [port, starboard] : [starboard, port];

  const gains = gainsKn(sail, side);
  const pairs = gains.length;
  const wins = gains.filter(kn => kn > 0).length;
  const {mean: meanKn, deviation} = spreadOf(gains);
  const errorKn = deviation / Math.sqrt(pairs);
  const boardsAgree =
    pairs >= AGREEMENT.pairs &&
    wins >= AGREEMENT.share * pairs &&
    meanKn >= Math.max(VISIBLE_KN, AGREEMENT.errors * errorKn);
  const tableAgrees =
    fast.avgSogKn - slow.avgSogKn > VISIBLE_KN && fast.vmgKn >= slow.vmgKn;

  // A cross-current helps the same side downwind too.
  const [fastRun, slowRun] = [figures[side].downwind, figures[other].downwind];
  const explained =
    Math.max(gapOf(fast, slow), meanKn / slow.avgSogKn) > MAX_OWN_GAIN ||
    sail.current !== null ||
    (fast.windKn ?? 0) > (slow.windKn ?? 0) * MORE_BREEZE ||
    (fastRun && slowRun && gapOf(fastRun, slowRun) > EVEN);

  if (boardsAgree && tableAgrees && !explained) {
    const speeds = {fastKn: fast.avgSogKn, slowKn: slow.avgSogKn};
    return say('fasterSide', {side, wins, pairs, ...speeds});
  }
  return gapOf(fast, slow) > EVEN && fast.avgSogKn - slow.avgSogKn > VISIBLE_KN
    ? say('unevenSides', {side})
    : say('evenSides');
};
