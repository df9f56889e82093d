import {bestOf, rounded} from '../maths';
import {secondsIn, type Timeline, type Turn} from '../timeline';
import {firstIndexFrom} from '../track';
import type {Board} from './boards';
import {lossM, recoveryS, wasSeen} from './cost';
import {gentleGybe, MIN_GYBE_KN} from './gybes';
import {momentOf, type Sailing} from './sailing';
import type {AnalysedSail, Manoeuvre} from './types';

/** A turn counts once the new course, or the new side, has held this long. */
const HOLD_S = 30;
/** A boat that settles within this of its old course only swerved. */
const MIN_TURN_DEG = 30;
/** Further round than wearing ship is a circle, whichever side it ends on. */
const CIRCLE_DEG = 290;

const manoeuvreOf = (
  timeline: Timeline,
  turn: Turn,
  kind: Manoeuvre['kind'],
  costM: number | null = null,
  sample = turn.middle,
): Manoeuvre => {
  const {t, lat, lon} = momentOf(timeline, sample);
  const isSeen = wasSeen(timeline, turn);
  return {
    t,
    lat,
    lon,
    kind,
    angleDeg: rounded(Math.abs(turn.angleDeg), 0),
    lossM: costM === null ? null : rounded(costM, 1),
    minSogKn: isSeen ? rounded(turn.minSogKn, 2) : null,
    recoveryS: isSeen ? recoveryS(timeline, turn) : null,
  };
};

const holds = (timeline: Timeline, {middle, room, angleDeg}: Turn) =>
  secondsIn(timeline, {from: middle, to: room.to}) >= HOLD_S &&
  Math.abs(angleDeg) >= MIN_TURN_DEG;

/** With no wind to go by, a turn is only a turn. */
export const plainTurns = (timeline: Timeline, turns: Turn[]): Manoeuvre[] =>
  turns
    .filter(turn => holds(timeline, turn))
    .map(turn => manoeuvreOf(timeline, turn, 'turn'));

/** The boards that held, on the other side from the last one that did. */
const lastingChanges = (timeline: Timeline, boards: Board[]): Set<Board> => {
  const lasting = new Set<Board>();
  let held = boards[0];
  for (const board of boards) {
    if (board.through === null || secondsIn(timeline, board) >= HOLD_S) {
      if (board.side !== held.side) {
        lasting.add(board);
      }
      held = board;
    }
  }
  return lasting;
};

/** The turn in which the boat changed sides at `sample`; `null` if it came round too gently. */
const turnAt = (
  turns: Turn[],
  middles: number[],
  sample: number,
): Turn | null => {
  const next = firstIndexFrom(middles, sample);
  return bestOf(
    turns
      .slice(Math.max(0, next - 1), next + 1)
      .filter(({from, to}) => from <= sample && sample <= to),
    ({middle}) => -Math.abs(middle - sample),
  );
};

/** Whether a board began in a circle, such as a penalty turn: the bow and the stern went through the wind in one go. */
const beginsInCircle = (
  timeline: Timeline,
  boards: Board[],
  index: number,
): boolean =>
  [index - 1, index].some(
    i =>
      boards[i].through &&
      boards[i + 1]?.through &&
      boards[i].through !== boards[i + 1].through &&
      secondsIn(timeline, boards[i]) < HOLD_S,
  );

/** A turn is a tack when the bow passes through the wind, and a gybe when the stern does. */
export const findManoeuvres = (
  sailing: Sailing,
  turns: Turn[],
  boards: Board[],
): Manoeuvre[] => {
  const lasting = lastingChanges(sailing, boards);
  const middles = turns.map(({middle}) => middle);
  const others = new Set(turns);

  const changes = boards.flatMap((board, i) => {
    const {through, from} = board;
    if (
      !through ||
      (!lasting.has(board) &&
        (through === 'stern' || beginsInCircle(sailing, boards, i)))
    ) {
      return [];
    }
    const turn = turnAt(turns, middles, from);
    if (!turn) {
      const next = firstIndexFrom(middles, from);
      const gybe =
        through === 'stern' &&
        gentleGybe(sailing, board, {
          from: Math.max(boards[i - 1].from, middles[next - 1] ?? 0),
          to: Math.min(board.to, middles[next] ?? Infinity),
        });
      return gybe
        ? manoeuvreOf(sailing, gybe, 'gybe', lossM(sailing, gybe, 'downwind'))
        : [];
    }
    const isDrifting =
      Math.max(turn.before.sogKn, turn.after.sogKn) < MIN_GYBE_KN;
    if (
      Math.abs(turn.angleDeg) > CIRCLE_DEG ||
      (through === 'stern' && isDrifting)
    ) {
      return [];
    }
    others.delete(turn);
    // A rounding and a tack can be one long turn, whose middle is not the tack.
    const named = (kind: Manoeuvre['kind'], costM?: number | null) =>
      manoeuvreOf(sailing, turn, kind, costM, from);
    if (through === 'stern') {
      return named('gybe', lossM(sailing, turn, 'downwind'));
    }
    return lasting.has(board)
      ? named('tack', lossM(sailing, turn, 'upwind'))
      : named('quickTack');
  });
  return [...changes, ...plainTurns(sailing, [...others])].sort(
    (a, b) => a.t - b.t,
  );
};

export const countsOf = (
  manoeuvres: Manoeuvre[],
): Pick<AnalysedSail, 'tacks' | 'gybes'> => ({
  tacks: manoeuvres.filter(({kind}) => kind === 'tack').length,
  gybes: manoeuvres.filter(({kind}) => kind === 'gybe').length,
});
