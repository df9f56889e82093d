import {isSameStart, type Start} from '../start';
import type {Track} from '../track';
import {type Course, layoutAt} from './course';

/** A sail's starts, with the race's line and final gun in place of the sailor's own timing of it. */
export const withEventStart = (
  starts: Start[],
  course: Course | undefined,
  track: Track,
): Start[] => {
  const gunT = Date.parse(course?.startsAt ?? '');
  const wasAfloat =
    track.some(({t}) => t[0] <= gunT) &&
    track.some(({t}) => t[t.length - 1] >= gunT);
  if (!course || !wasAfloat) {
    return starts;
  }
  const own = starts.find(({gunAt}) => isSameStart(gunAt, gunT));
  const line = layoutAt(course, gunT).startLine ?? own?.line;
  return [
    ...starts.filter(({gunAt}) => !isSameStart(gunAt, gunT)),
    {...starts[0], gunAt: course.startsAt, line},
  ].sort((a, b) => Date.parse(a.gunAt) - Date.parse(b.gunAt));
};
