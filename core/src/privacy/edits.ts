import type {SailEdits} from '../analysis';
import {distanceM, type Line} from '../geo';
import type {Start} from '../start';
import {isoTime} from '../time';
import {positionAt, type Stretch, type Track} from '../track';
import {type Circle, crossesHidden} from './circles';

const withLineIf = (start: Start, mayShow: (line: Line) => boolean): Start =>
  start.line && mayShow(start.line) ? start : {gunAt: start.gunAt};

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
  const isVisible = (time: string) => {
    const ms = Date.parse(time);
    return spans.some(({fromMs, toMs}) => fromMs <= ms && ms <= toMs);
  };
  const visibleParts = (stretch: Stretch): Stretch[] => {
    const beganMs = Date.parse(stretch.from);
    const endedMs = Date.parse(stretch.to);
    return spans.flatMap(span => {
      const fromMs = Math.max(span.fromMs, beganMs);
      const toMs = Math.min(span.toMs, endedMs);
      return fromMs < toMs ? {from: isoTime(fromMs), to: isoTime(toMs)} : [];
    });
  };
  return {
    windFromDeg: edits.windFromDeg,
    windAnswerDeg: edits.windAnswerDeg,
    windKn: edits.windKn,
    trim: null,
    motoring: edits.motoring.flatMap(visibleParts),
    starts: edits.starts
      .filter(({gunAt}) => isVisible(gunAt))
      .map(start =>
        withLineIf(start, ({pin, boat}) => !crossesHidden(pin, boat, circles)),
      ),
    markedRaces: (edits.markedRaces ?? []).flatMap(race => {
      const parts = visibleParts(race);
      return parts.length === 0
        ? []
        : {
            from: parts[0].from,
            to: parts[parts.length - 1].to,
            roundings: race.roundings.filter(isVisible),
            isRace: race.isRace,
            ...(race.gunEntered && isVisible(race.from) && {gunEntered: true}),
          };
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
  starts: edits.starts.map(start => {
    const fix = positionAt(visible, Date.parse(start.gunAt));
    return withLineIf(start, ({pin, boat}) =>
      [pin, boat].every(end => fix && distanceM(fix, end) <= START_REACH_M),
    );
  }),
});
