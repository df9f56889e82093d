import {distanceM, type LatLon} from '../geo';
import {lineFrame} from '../start';
import {isoTime} from '../time';
import {type Course, distanceToMarkM, type Layout, layoutAt} from './course';

interface Contender {
  boatId: string;
  roundedAt: readonly number[];
  finishedAt: number | null;
  retired: boolean;
  /** Its last fix that everyone may see: a hidden one would show in the order. */
  seen: (LatLon & {t: number}) | null;
  /** In place of `seen`, once that fix has been deleted. */
  keptToGoM?: number;
}

export interface Standing {
  boatId: string;
  place: number;
  marksRounded: number;
  finishedAt?: string;
  retired?: boolean;
}

const distanceToNextM = (
  {marks, finishLine}: Layout,
  marksRounded: number,
  position: LatLon,
): number => {
  const mark = marks[marksRounded];
  if (mark || !finishLine) {
    return mark ? distanceToMarkM(position, mark) : 0;
  }
  return Math.abs(lineFrame(finishLine).distanceM(position));
};

/** To the next mark, or the finish. */
export const toGoM = (
  layout: Layout,
  {roundedAt, seen, keptToGoM}: Contender,
): number => {
  if (keptToGoM !== undefined || !seen) {
    return keptToGoM ?? Number.MAX_VALUE;
  }
  const rounded = roundedAt.length;
  const mark = layout.marks[rounded - 1];
  // Still closing on the mark that it counts as rounded, it has to go by way of that mark.
  return mark && seen.t <= (roundedAt[rounded - 1] ?? 0)
    ? distanceM(seen, mark) + distanceToNextM(layout, rounded, mark)
    : distanceToNextM(layout, rounded, seen);
};

/** Finishers by their time, then by marks rounded and distance to the next; retired boats last. */
export const rank = (
  course: Course,
  contenders: readonly Contender[],
  t = Infinity,
): Standing[] => {
  const layout = layoutAt(course, t);
  return contenders
    .map(boat => ({
      ...boat,
      finishT: boat.finishedAt ?? Number.MAX_VALUE,
      toGoM: toGoM(layout, boat),
    }))
    .sort(
      (a, b) =>
        Number(a.retired) - Number(b.retired) ||
        a.finishT - b.finishT ||
        b.roundedAt.length - a.roundedAt.length ||
        a.toGoM - b.toGoM ||
        (a.boatId < b.boatId ? -1 : 1),
    )
    .map(({boatId, roundedAt, finishedAt, retired}, i) => ({
      boatId,
      place: i + 1,
      marksRounded: roundedAt.length,
      ...(finishedAt !== null && {finishedAt: isoTime(finishedAt)}),
      ...(retired && {retired}),
    }));
};
