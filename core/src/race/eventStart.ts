import type {Start} from '../start';
import {MINUTE_MS} from '../time';
import type {Track} from '../track';
import {type Course, layoutAt} from './course';

/** Closer than this, two guns are one start timed twice: a sequence takes at least three minutes. */
const SAME_START_MS = 2 * MINUTE_MS;

/** A sail's starts, with the race's line and final gun in place of the sailor's own timing of it. */
export const withEventStart = (
  starts: Start[],
  course: Course | undefined,
  track: Track,
): Start[] => {
  const gunT = Date.parse(course?.startsAt ?? '');
  const line = course && layoutAt(course, gunT).startLine;
  const wasAfloat =
    track.some(({t}) => t[0] <= gunT) &&
    track.some(({t}) => t[t.length - 1] >= gunT);
  if (!line || !wasAfloat) {
    return starts;
  }
  return [
    ...starts.filter(
      ({gunAt}) => Math.abs(Date.parse(gunAt) - gunT) > SAME_START_MS,
    ),
    {...starts[0], gunAt: course.startsAt, line},
  ].sort((a, b) => Date.parse(a.gunAt) - Date.parse(b.gunAt));
};
