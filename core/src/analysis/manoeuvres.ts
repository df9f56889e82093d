import {bestOf, rounded} from '../maths';
import {firstIndexFrom, type Track} from '../track';
import type {Board} from './boards';
import {lossM, recoveryS, wasSeen} from './cost';
import {type Motion, secondsIn} from './motion';
import {placeOf, type Sailing} from './sailing';
import type {Turn} from './turns';
import type {Manoeuvre} from './types';

/** A turn counts once the new course, or the new side, has held this long. */
const HOLD_S = 30;
/** A boat that settles within this of its old course only swerved. */
const MIN_TURN_DEG = 30;

const manoeuvreOf = (
  track: Track,
  motion: Motion,
  turn: Turn,
  kind: Manoeuvre['kind'],
  costM: number | null = null,
): Manoeuvre => ({
  ...placeOf(track, motion, turn.middle),
  kind,
  angleDeg: rounded(Math.abs(turn.angleDeg), 0),
  lossM: costM === null ? null : rounded(costM, 1),
  minSogKn: wasSeen(motion, turn) ? rounded(turn.minSogKn, 2) : null,
  recoveryS: wasSeen(motion, turn) ? recoveryS(motion, turn) : null,
});

const holds = (motion: Motion, {middle, room, angleDeg}: Turn) =>
  secondsIn(motion, {from: middle, to: room.to}) >= HOLD_S &&
  Math.abs(angleDeg) >= MIN_TURN_DEG;

/** With no wind to go by, a turn is only a turn. */
export const plainTurns = (
  track: Track,
  motion: Motion,
  turns: Turn[],
): Manoeuvre[] =>
  turns
    .filter(turn => holds(motion, turn))
    .map(turn => manoeuvreOf(track, motion, turn, 'turn'));

/** The boards that held, on the other side from the last one that did. */
const lastingChanges = (motion: Motion, boards: Board[]): Set<Board> => {
  const lasting = new Set<Board>();
  let held = boards[0];
  for (const board of boards) {
    if (board.through === null || secondsIn(motion, board) >= HOLD_S) {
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

/** A turn is a tack when the bow passes through the wind, and a gybe when the stern does. */
export const findManoeuvres = (
  sailing: Sailing,
  turns: Turn[],
  boards: Board[],
): Manoeuvre[] => {
  const lasting = lastingChanges(sailing, boards);
  const middles = turns.map(({middle}) => middle);
  const others = new Set(turns);

  const changes = boards.flatMap(board => {
    const turn = board.through && turnAt(turns, middles, board.from);
    if (!turn || (board.through === 'stern' && !lasting.has(board))) {
      return [];
    }
    others.delete(turn);
    const named = (kind: Manoeuvre['kind'], costM?: number | null) => ({
      ...manoeuvreOf(sailing.track, sailing, turn, kind, costM),
      // A rounding and a tack can be one long turn, whose middle is not the tack.
      ...placeOf(sailing.track, sailing, board.from),
    });
    if (board.through === 'stern') {
      return named('gybe', lossM(sailing, turn, 'downwind'));
    }
    return lasting.has(board)
      ? named('tack', lossM(sailing, turn, 'upwind'))
      : named('quickTack');
  });
  return [...changes, ...plainTurns(sailing.track, sailing, [...others])].sort(
    (a, b) => Date.parse(a.t) - Date.parse(b.t),
  );
};
