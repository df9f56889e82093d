import {CHANNELS, type Column, COLUMN_NAMES, COLUMNS} from './columns';
import type {Fix, Segment, Track} from './types';

type Values = (number | null)[];

/** A segment of the columns that `valuesOf` gives, less any channel with no value in it. */
export const buildSegment = (
  valuesOf: (name: Column) => Values | undefined,
): Segment => {
  const segment: Partial<Record<Column, Values>> = {};
  for (const name of COLUMN_NAMES) {
    const values = valuesOf(name);
    // An empty channel would also tell a viewer that it had values in a hidden part.
    if (
      COLUMNS[name].kind !== 'channel' ||
      values?.some(value => value !== null)
    ) {
      segment[name] = values;
    }
  }
  return segment as Segment;
};

export const emptySegment = (): Segment => buildSegment(() => []);

// These two run for every fix on an engine with no JIT, so they spell out the columns that are
// always there.

export const appendFix = (segment: Segment, fix: Fix): void => {
  for (let c = 0; c < CHANNELS.length; c++) {
    const name = CHANNELS[c];
    const value = fix[name] ?? null;
    if (value !== null || segment[name]) {
      (segment[name] ??= segment.t.map(() => null)).push(value);
    }
  }
  segment.t.push(fix.t);
  segment.lat.push(fix.lat);
  segment.lon.push(fix.lon);
  segment.sogKn.push(fix.sogKn);
  segment.cogDeg.push(fix.cogDeg);
  segment.accuracyM.push(fix.accuracyM);
};

export const fixAt = (segment: Segment, index: number): Fix => {
  const fix: Fix = {
    t: segment.t[index],
    lat: segment.lat[index],
    lon: segment.lon[index],
    sogKn: segment.sogKn[index],
    cogDeg: segment.cogDeg[index],
    accuracyM: segment.accuracyM[index],
  };
  for (let c = 0; c < CHANNELS.length; c++) {
    const values = segment[CHANNELS[c]];
    if (values) {
      fix[CHANNELS[c]] = values[index];
    }
  }
  return fix;
};

export const pointCount = (track: Track): number =>
  track.reduce((count, segment) => count + segment.t.length, 0);

/** The time of the last fix, of a track that has one. */
export const endMsOf = (track: Track): number => {
  const {t} = track[track.length - 1];
  return t[t.length - 1];
};

/** The fixes from `start` up to, but not including, `end`. */
export const sliceSegment = (
  segment: Segment,
  start: number,
  end: number,
): Segment => buildSegment(name => segment[name]?.slice(start, end));

export const pickFixes = (segment: Segment, indexes: number[]): Segment =>
  buildSegment(name => {
    const values = segment[name];
    return values && indexes.map(index => values[index]);
  });
