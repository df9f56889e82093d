import type {Fix, Segment, Track} from './types';

export const emptySegment = (): Segment => ({
  t: [],
  lat: [],
  lon: [],
  sogKn: [],
  cogDeg: [],
  accuracyM: [],
});

export const appendFix = (segment: Segment, fix: Fix): void => {
  segment.t.push(fix.t);
  segment.lat.push(fix.lat);
  segment.lon.push(fix.lon);
  segment.sogKn.push(fix.sogKn);
  segment.cogDeg.push(fix.cogDeg);
  segment.accuracyM.push(fix.accuracyM);
};

export const fixAt = (segment: Segment, index: number): Fix => ({
  t: segment.t[index],
  lat: segment.lat[index],
  lon: segment.lon[index],
  sogKn: segment.sogKn[index],
  cogDeg: segment.cogDeg[index],
  accuracyM: segment.accuracyM[index],
});

export const pointCount = (track: Track): number =>
  track.reduce((count, segment) => count + segment.t.length, 0);

const mapColumns = (
  segment: Segment,
  change: <Value>(column: Value[]) => Value[],
): Segment => ({
  t: change(segment.t),
  lat: change(segment.lat),
  lon: change(segment.lon),
  sogKn: change(segment.sogKn),
  cogDeg: change(segment.cogDeg),
  accuracyM: change(segment.accuracyM),
});

/** The fixes from `start` up to, but not including, `end`. */
export const sliceSegment = (
  segment: Segment,
  start: number,
  end: number,
): Segment => mapColumns(segment, column => column.slice(start, end));

export const pickFixes = (segment: Segment, indexes: number[]): Segment =>
  mapColumns(segment, column => indexes.map(index => column[index]));
