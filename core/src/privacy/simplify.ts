import {
  firstIndexFrom,
  fixAt,
  MAX_OUTLINE_POINTS,
  type Outline,
  outlineOf,
  pickFixes,
  type Segment,
  simplifyTrack,
  type Track,
} from '../track';
import {type Circle, crossesHidden} from './circles';
import {cutTrack} from './cut';

/** Room in an outline for the fixes that lead its line round a circle. */
const SPARE_POINTS = 20;

/** The fixes to add between two kept ones, so that the line between them stays outside. */
const detour = (
  segment: Segment,
  from: number,
  to: number,
  circles: readonly Circle[],
): number[] => {
  if (
    to - from < 2 ||
    !crossesHidden(fixAt(segment, from), fixAt(segment, to), circles)
  ) {
    return [];
  }
  const middle = Math.floor((from + to) / 2);
  return [
    ...detour(segment, from, middle, circles),
    middle,
    ...detour(segment, middle, to, circles),
  ];
};

/** Simplifies a clean, cut track to about `points` fixes, with no shortcut across a circle. */
export const simplifyVisible = (
  visible: Track,
  points: number,
  circles: readonly Circle[],
): Track => {
  const byStart = new Map(visible.map(segment => [segment.t[0], segment]));
  const simplified = simplifyTrack(visible, points).map(coarse => {
    const full = byStart.get(coarse.t[0]) ?? coarse;
    const kept = coarse.t.map(t => firstIndexFrom(full.t, t));
    return pickFixes(
      full,
      kept.flatMap((index, i) => [
        ...detour(full, kept[i - 1] ?? index, index, circles),
        index,
      ]),
    );
  });
  return cutTrack(simplified, circles);
};

export const visibleOutline = (
  visible: Track,
  circles: readonly Circle[],
): Outline =>
  outlineOf(
    simplifyVisible(visible, MAX_OUTLINE_POINTS - SPARE_POINTS, circles),
  );
