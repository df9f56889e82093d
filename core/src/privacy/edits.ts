import type {SailEdits} from '../analysis';
import {distanceM} from '../geo';
import {isoTime} from '../time';
import {positionAt, type Track} from '../track';
import {type Circle, crossesHidden} from './circles';

/**
 * The edits that may go to others with `visible`, the track from `cutTrack`. A time is as telling
 * as a position: the minute that the engine started gives the distance from the berth.
 */
export const cutEdits = (
  edits: SailEdits,
  visible: Track,
  circles: readonly Circle[],
): SailEdits => {
  const spans = visible.map(({t}) => ({fromMs: t[0], toMs: t[t.length - 1]}));
  return {
    windFromDeg: edits.windFromDeg,
    windAnswerDeg: edits.windAnswerDeg,
    windKn: edits.windKn,
    trim: null,
    motoring: edits.motoring.flatMap(stretch => {
      const beganMs = Date.parse(stretch.from);
      const endedMs = Date.parse(stretch.to);
      return spans.flatMap(span => {
        const fromMs = Math.max(span.fromMs, beganMs);
        const toMs = Math.min(span.toMs, endedMs);
        return fromMs < toMs ? {from: isoTime(fromMs), to: isoTime(toMs)} : [];
      });
    }),
    starts: edits.starts.filter(({gunAt, line}) => {
      const gunMs = Date.parse(gunAt);
      return (
        spans.some(({fromMs, toMs}) => fromMs <= gunMs && gunMs <= toMs) &&
        !crossesHidden(line.pin, line.boat, circles)
      );
    }),
  };
};

/** Further than a boat is from either end of its line at the gun. */
const START_REACH_M = 2000;

/**
 * For a sail that someone else's zones cut. Its sailor can draw start lines anywhere, even after
 * leaving the crew, and would find those zones by which lines `cutEdits` leaves out.
 */
export const withoutFarStarts = (
  edits: SailEdits,
  visible: Track,
): SailEdits => ({
  ...edits,
  starts: edits.starts.filter(({gunAt, line: {pin, boat}}) => {
    const fix = positionAt(visible, Date.parse(gunAt));
    return (
      fix && [pin, boat].every(end => distanceM(fix, end) <= START_REACH_M)
    );
  }),
});
