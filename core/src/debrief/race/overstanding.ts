import {momentOf, type WindwardTimeline} from '../../analysis';
import {MPS_PER_KN, RAD_PER_DEG, wrap180} from '../../geo';
import {median} from '../../maths';
import {
  chordM,
  courseOver,
  secondsIn,
  type Span,
  stepsIn,
} from '../../timeline';
import {around, middleOf, usualKn} from './pace';
import type {BeatFigures} from './types';

/** A shorter board is part of the rounding. */
const MIN_BOARD_S = 24;
/** The board before the tack shows where close-hauled was. */
const ENTRY_S = [-100, -8] as const;
/** Long enough for the gusts to even out. */
const BEATING_S = [-300, 0] as const;
/** Any less is a safe layline, a header or the helm's wandering. Any more is the way to a spreader mark. */
const FREE_DEG = {least: 11, most: 48};
/** Sheets eased, a boat goes faster. One that was only headed does not. */
const MIN_SPEED_GAIN = 1.03;
/** A longer free board is a leg of its own, whose mark was taken for a tack. */
const MAX_SHARE_OF_BEAT = 0.75;
/** At the mark the boat bears away this far from its approach. */
const BORNE_AWAY_DEG = 20;

const sinDeg = (deg: number) => Math.sin(deg * RAD_PER_DEG);

/** A board without the bearing away at its end. */
const approachOf = (
  {courseDeg, anglesDeg}: WindwardTimeline,
  board: Span,
): Span => {
  const middle = middleOf(board);
  const heldDeg = median(courseDeg.subarray(board.from, board.to + 1));
  const side = Math.sign(anglesDeg[middle]);
  let {to} = board;
  while (to > middle && side * (heldDeg - courseDeg[to]) > BORNE_AWAY_DEG) {
    to--;
  }
  return {from: board.from, to};
};

/**
 * A boat that tacks beyond the layline comes to the mark freer than close-hauled, and faster. The
 * cost is the way out past the layline and the longer way back, less what the extra speed repaid.
 */
export const measureOverstanding = (
  timeline: WindwardTimeline,
  boards: Span[],
  tackingDeg: number,
): Pick<BeatFigures, 'overstoodM' | 'overstanding'> => {
  const freeDeg = (index: number, approach: Span) => {
    const entry = around(timeline, approach.from, ENTRY_S, boards[index - 1]);
    const turnedDeg =
      courseOver(timeline, approach) - courseOver(timeline, entry);
    return Math.abs(wrap180(turnedDeg)) - tackingDeg;
  };
  const isLong = (board: Span) => secondsIn(timeline, board) >= MIN_BOARD_S;

  // A boat on the port layline tacks once more, at the mark.
  for (
    let last = boards.length - 1;
    last >= Math.max(1, boards.length - 2);
    last--
  ) {
    const approach = approachOf(timeline, boards[last]);
    if (!isLong(boards[last - 1])) {
      break;
    }
    const deg = freeDeg(last, approach);
    if (!isLong(approach) || deg > FREE_DEG.most) {
      continue;
    }
    const beatKn = usualKn(
      timeline,
      around(timeline, approach.from, BEATING_S, {
        from: boards[0].from,
        to: approach.from,
      }),
    );
    const freeKn = usualKn(timeline, approach);
    const backM = chordM(timeline, approach.from, approach.to);
    const isFetch =
      backM > MAX_SHARE_OF_BEAT * chordM(timeline, boards[0].from, approach.to);
    if (deg < FREE_DEG.least || freeKn < MIN_SPEED_GAIN * beatKn || isFetch) {
      return {overstoodM: deg < FREE_DEG.least ? 0 : null, overstanding: null};
    }
    const distanceM = backM * sinDeg(deg);
    const outM = distanceM / sinDeg(tackingDeg);
    const laylineM = (backM * sinDeg(tackingDeg + deg)) / sinDeg(tackingDeg);
    const lossS = ((outM - laylineM) / beatKn + backM / freeKn) / MPS_PER_KN;
    const crossed =
      approach.from - stepsIn(timeline, outM / beatKn / MPS_PER_KN);
    return {
      overstoodM: distanceM,
      overstanding: {
        from: Math.max(boards[last - 1].from, crossed),
        to: approach.to,
        distanceM,
        tack: momentOf(timeline, approach.from),
        lossS: Math.max(0, Math.round(lossS)),
      },
    };
  }
  return {overstoodM: null, overstanding: null};
};
