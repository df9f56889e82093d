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
const ENTRY_S = [-120, 0] as const;
const TURNING_S = 6;
const HELD_DEG = 8;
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

/** Where the course changes by less, the track does not show where the mark was. */
const MIN_ROUNDING_DEG = 35;
const AWAY_S = [4, 60] as const;

const UNKNOWN = {overstoodM: null, overstanding: null};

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

/** The boat's last long board, and the one before it. A boat on the port layline tacks once more, at the mark. */
const lastTackIn = (
  timeline: WindwardTimeline,
  boards: Span[],
  tackingDeg: number,
) => {
  const isLong = (board: Span) => secondsIn(timeline, board) >= MIN_BOARD_S;
  const margin = stepsIn(timeline, TURNING_S);
  const settledIn = ({from, to}: Span) => ({
    from: from + margin,
    to: to - margin,
  });
  for (let i = boards.length - 1; i >= Math.max(1, boards.length - 2); i--) {
    const before = boards[i - 1];
    const approach = approachOf(timeline, boards[i]);
    if (isLong(before) && isLong(approach)) {
      const courseDeg = courseOver(timeline, settledIn(approach));
      const offDeg = (span: Span) =>
        Math.abs(wrap180(courseDeg - courseOver(timeline, span)));
      const freeDeg =
        offDeg(settledIn(around(timeline, approach.from, ENTRY_S, before))) -
        tackingDeg;
      if (freeDeg <= FREE_DEG.most) {
        // The last board on the same tack is a second opinion, if the wind has held since.
        const same = boards[i - 2];
        const sameDeg =
          same && isLong(same) ? offDeg(settledIn(same)) : Infinity;
        const held = Math.abs(sameDeg - freeDeg) <= HELD_DEG;
        return {
          before,
          approach,
          courseDeg,
          freeDeg: held ? (freeDeg + sameDeg) / 2 : freeDeg,
        };
      }
    }
  }
  return null;
};

/**
 * A boat that tacks beyond the layline comes to the mark freer than close-hauled, and faster. The
 * cost is the way out past the layline and the longer way back, less what the extra speed repaid.
 * `next` is the leg after the mark.
 */
export const measureOverstanding = (
  timeline: WindwardTimeline,
  boards: Span[],
  next: Span | undefined,
  tackingDeg: number,
): Pick<BeatFigures, 'overstoodM' | 'overstanding'> => {
  // A finish is a line, and boats bear away once over it.
  const tack = next && lastTackIn(timeline, boards, tackingDeg);
  if (!tack) {
    return UNKNOWN;
  }
  const {before, approach, courseDeg, freeDeg} = tack;
  if (freeDeg < FREE_DEG.least) {
    return {overstoodM: 0, overstanding: null};
  }
  const beat = {from: boards[0].from, to: approach.from};
  const beatKn = usualKn(
    timeline,
    around(timeline, approach.from, BEATING_S, beat),
  );
  const freeKn = usualKn(timeline, approach);
  const backM = chordM(timeline, approach.from, approach.to);
  const distanceM = backM * sinDeg(freeDeg);
  const outM = distanceM / sinDeg(tackingDeg);
  const awayDeg = courseOver(
    timeline,
    around(timeline, next.from, AWAY_S, next),
  );
  if (
    freeKn < MIN_SPEED_GAIN * beatKn ||
    backM > MAX_SHARE_OF_BEAT * chordM(timeline, beat.from, approach.to) ||
    outM > chordM(timeline, before.from, before.to) ||
    Math.abs(wrap180(awayDeg - courseDeg)) < MIN_ROUNDING_DEG
  ) {
    return UNKNOWN;
  }
  const laylineM = (backM * sinDeg(tackingDeg + freeDeg)) / sinDeg(tackingDeg);
  const lossS = ((outM - laylineM) / beatKn + backM / freeKn) / MPS_PER_KN;
  return {
    overstoodM: distanceM,
    overstanding: {
      from: Math.max(
        before.from,
        approach.from - stepsIn(timeline, outM / beatKn / MPS_PER_KN),
      ),
      to: approach.to,
      distanceM,
      tack: momentOf(timeline, approach.from),
      lossS: Math.max(0, Math.round(lossS)),
    },
  };
};
