import type {LatLon} from '../geo';
import {type BoatKind, BOATS} from './boats';
import type {Orders, Situation} from './helm';

/** Hold an angle to the wind: positive on starboard, negative on port. */
export interface SailStep {
  windAngleDeg: number;
  forS: number;
}

/** Hold a course and speed whatever the wind: motoring, driving, or at rest with `sogKn: 0`. */
export interface DriveStep {
  courseDeg: number;
  sogKn: number;
  forS: number;
}

/** Sail to a mark, tacking or gybing on the laylines and after about `boardS` on one side. */
export interface MarkStep {
  to: LatLon;
  boardS?: number;
}

/** Gives an order at every tick. `now` is kept up to date between them. */
export type Routine = (now: Situation) => Orders;

export type Step = SailStep | DriveStep | MarkStep | Routine;

const zigzag = (angleDeg: number, turns: number, forS: number): SailStep[] =>
  Array.from({length: turns + 1}, (_, board) => ({
    windAngleDeg: board % 2 ? -angleDeg : angleDeg,
    forS,
  }));

/** Close-hauled, beginning on starboard. */
export const beatSteps = (
  tacks: number,
  boardS = 120,
  boat: BoatKind = 'keelboat',
): SailStep[] => zigzag(BOATS[boat].beatDeg, tacks, boardS);

/** Downwind, beginning on starboard. */
export const runSteps = (
  gybes: number,
  boardS = 120,
  boat: BoatKind = 'keelboat',
): SailStep[] => zigzag(BOATS[boat].runDeg, gybes, boardS);

/** To and fro across the wind, or a little above that, with a gybe at each end. */
export const reachSteps = (
  gybes: number,
  boardS = 60,
  angleDeg = 85,
): SailStep[] =>
  zigzag(angleDeg, gybes, boardS).flatMap((board, i) => {
    const awayDeg = 150 * Math.sign(board.windAngleDeg);
    return i > 0
      ? [
          {windAngleDeg: -awayDeg, forS: 3},
          {windAngleDeg: awayDeg, forS: 3},
          board,
        ]
      : board;
  });

export const restStep = (forS: number): DriveStep => ({
  courseDeg: 0,
  sogKn: 0,
  forS,
});
