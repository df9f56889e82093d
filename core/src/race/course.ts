import {
  bearingDeg,
  destination,
  distanceM,
  type LatLon,
  type Line,
} from '../geo';
import {type Circle, crossesHidden} from '../privacy';

export interface Mark extends LatLon {
  /** Two buoys, either of which may be rounded. */
  gate?: [LatLon, LatLon] | null;
}

/** Where the buoys lie. */
export interface Layout {
  startLine: Line | null;
  marks: Mark[];
  /** Without one, boats finish on the start line, or failing that at the last mark. */
  finishLine: Line | null;
}

export interface Course extends Layout {
  /** The gun. */
  startsAt: string;
  /** The index of the mark at which a shortened race ends. */
  shortenedAtMark: number | null;
  /** How the buoys lay before each move, oldest first. */
  earlierLayouts: (Layout & {until: string})[];
}

/** The course that boats had to sail at a moment. A `null` finish line means the last mark. */
export const layoutAt = (course: Course, t: number): Layout => {
  const {startLine, marks, finishLine} =
    course.earlierLayouts.find(({until}) => t <= Date.parse(until)) ?? course;
  const last = course.shortenedAtMark ?? marks.length;
  const lastMark = marks[last];
  if (!lastMark) {
    const homeLine = marks.length > 0 ? startLine : null;
    return {startLine, marks, finishLine: finishLine ?? homeLine};
  }
  // A race shortened at a gate finishes between its buoys (racing rule 32.2).
  return lastMark.gate
    ? {
        startLine,
        marks: marks.slice(0, last),
        finishLine: {pin: lastMark.gate[0], boat: lastMark.gate[1]},
      }
    : {startLine, marks: marks.slice(0, last + 1), finishLine: null};
};

export const midpoint = (a: LatLon, b: LatLon): LatLon =>
  destination(a, bearingDeg(a, b), distanceM(a, b) / 2);

export const gateBetween = (a: LatLon, b: LatLon): Mark => ({
  ...midpoint(a, b),
  gate: [a, b],
});

export const buoysOf = ({lat, lon, gate}: Mark): LatLon[] =>
  gate ?? [{lat, lon}];

export const endsOf = (line: Line | null): LatLon[] =>
  line ? [line.pin, line.boat] : [];

export const layoutBuoys = (layout: Layout): LatLon[] => [
  ...endsOf(layout.startLine),
  ...layout.marks.flatMap(buoysOf),
  ...endsOf(layout.finishLine),
];

export const distanceToMarkM = (position: LatLon, mark: Mark): number =>
  Math.min(...buoysOf(mark).map(buoy => distanceM(position, buoy)));

/** What a boat steers for once it has rounded so many marks. */
export const nextTarget = (
  {marks, finishLine}: Layout,
  marksRounded: number,
): LatLon | null =>
  marks[marksRounded] ??
  (finishLine && midpoint(finishLine.pin, finishLine.boat));

/** Whether a buoy, a line or the direct way between two marks touches any of the circles. */
export const courseCrosses = (layout: Layout, circles: Circle[]): boolean => {
  const finishLine = layout.finishLine ?? layout.startLine;
  return layoutBuoys({...layout, finishLine}).some((buoy, i, buoys) =>
    crossesHidden(buoys[i - 1] ?? buoy, buoy, circles),
  );
};
