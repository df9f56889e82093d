import {SECOND_MS} from '@sailtrack/core/time';
import {
  appendFix,
  emptySegment,
  type Fix,
  pointCount,
  simplifyTrack,
  sliceSegment,
  type Track,
} from '@sailtrack/core/track';

const MAX_POINTS = 1000;
const STEP_MS = 4 * SECOND_MS;

/** The track so far, for drawing only: it keeps its shape, and never more than `MAX_POINTS`. */
export const createTrail = () => {
  let trail: Track = [];

  return {
    extend: (fix: Fix, startsSegment: boolean) => {
      if (pointCount(trail) >= MAX_POINTS) {
        trail = simplifyTrack(trail, MAX_POINTS / 2);
      }
      if (startsSegment) {
        trail.push(emptySegment());
      }
      const segment = trail[trail.length - 1];
      const {t} = segment;
      // The tip follows the boat until it is a whole step from the point before.
      if (t[t.length - 1] - t[t.length - 2] < STEP_MS) {
        Object.values(segment).forEach(column => column.pop());
      }
      appendFix(segment, fix);
    },

    /** The store freezes what it is given, and the last segment is still growing. */
    copy: (): Track =>
      trail.map((segment, index) =>
        index < trail.length - 1 ? segment : sliceSegment(segment, 0, Infinity),
      ),
  };
};
