import {firstIndexFrom, type Track} from '../track';
import type {Board} from './boards';
import {lossM, recoveryS} from './cost';
import {rounded} from './maths';
import {type Motion, secondsIn} from './motion';
import {placeOf, type Sailing} from './sailing';
import type {Turn} from './turns';
import type {Manoeuvre} from './types';

/** A turn counts once the new course, or the new side, has held this long. */
const HOLD_S = 30;

const describe = (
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
  minSogKn: rounded(turn.minSogKn, 2),
  recoveryS: recoveryS(motion, turn),
});

const holds = (motion: Motion, {middle, room, angleDeg}: Turn) =>
  secondsIn(motion, {from: middle, to: room.to}) >= HOLD_S &&
  Math.abs(angleDeg) >= 30;

/** With no wind to go by, a turn is only a turn. */
export const plainTurns = (
  track: Track,
  motion: Motion,
  turns: Turn[],
): Manoeuvre[] =>
  turns
    .filter(turn => holds(motion, turn))
    .map(turn => describe(track, motion, turn, 'turn'));

/** The boards that end on the other side from the last one that held. */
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

export const findManoeuvres = (
  sailing: Sailing,
  turns: Turn[],
  boards: Board[],
): Manoeuvre[] => {
  const lasting = lastingChanges(sailing, boards);
  const changes = boards.filter(({through}) => through !== null);
  const samples = changes.map(({from}) => from);
  const unclaimed = new Set(changes);

  return turns.flatMap(turn => {
    const named = (kind: Manoeuvre['kind'], costM?: number | null) =>
      describe(sailing.track, sailing, turn, kind, costM);
    // Where turns crowd, each owns the time up to halfway to the next.
    const from = Math.max(
      turn.from,
      Math.min(turn.middle, (turn.room.from + turn.middle) / 2),
    );
    const to = Math.min(turn.to, (turn.middle + turn.room.to) / 2);
    const within = changes.slice(
      firstIndexFrom(samples, from),
      firstIndexFrom(samples, to + 1),
    );
    const board = within.filter(change => unclaimed.delete(change)).pop();
    if (board?.through === 'bow') {
      return lasting.has(board)
        ? named('tack', lossM(sailing, turn, 'upwind'))
        : named('quickTack');
    }
    if (board && secondsIn(sailing, board) >= HOLD_S) {
      return named('gybe', lossM(sailing, turn, 'downwind'));
    }
    return holds(sailing, turn) ? named('turn') : [];
  });
};
