import {
  meanOver,
  overlapOf,
  type Span,
  stepsIn,
  type Timeline,
  type Turn,
  turnOf,
} from '../timeline';
import type {Board} from './boards';

/** A smaller step in the course is the helm following the waves, or the wind moving behind the boat. */
const MIN_GYBE_DEG = 18;
/** Any slower, and a drifting boat's course wanders by as much. */
export const MIN_GYBE_KN = 2;
/** The step is between the mean courses over this long on either side. */
const COURSE_S = 16;
/** The wind is only known to some degrees, so the side may seem to change this long before or after the gybe. */
const SEARCH_S = 30;

/**
 * The gybe that began a board, where it was too narrow or too slow to be a turn, as it is under a
 * spinnaker. `null` if the boat only wandered across the wind.
 */
export const gentleGybe = (
  timeline: Timeline,
  board: Board,
  room: Span,
): Turn | null => {
  const [reach, search] = [COURSE_S, SEARCH_S].map(seconds =>
    stepsIn(timeline, seconds),
  );
  const way = board.side === 'starboard' ? 1 : -1;
  const courseDeg = (from: number, to: number) =>
    meanOver(timeline.courseDeg, overlapOf({from, to}, room));
  let middle = 0;
  let steepestDeg = MIN_GYBE_DEG;
  for (
    let i = Math.max(room.from + 1, board.from - search);
    i < Math.min(room.to, board.from + search);
    i++
  ) {
    const stepDeg =
      way * (courseDeg(i + 1, i + reach) - courseDeg(i - reach, i - 1));
    if (stepDeg > steepestDeg) {
      [middle, steepestDeg] = [i, stepDeg];
    }
  }
  return middle > 0 && timeline.sogKn[middle] >= MIN_GYBE_KN
    ? turnOf(timeline, {from: middle, to: middle, middle}, room)
    : null;
};
