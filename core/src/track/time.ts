import {bearingDeg, wrap180, wrap360} from '../geo';
import {SECOND_MS} from '../time';
import {COLUMNS, READINGS} from './columns';
import {fixAt, sliceSegment} from './segment';
import type {Fix, Stretch, Track} from './types';

/** The index of the first of the ascending `times` at or after `t`; their count if none is. */
export const firstIndexFrom = (times: ArrayLike<number>, t: number): number => {
  let low = 0;
  let high = times.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (times[middle] < t) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

/** The fixes within `stretch`, both ends included. */
export const sliceTrack = (track: Track, stretch: Stretch): Track => {
  const fromMs = Date.parse(stretch.from);
  const afterMs = Date.parse(stretch.to) + 1;
  return track.flatMap(segment => {
    const start = firstIndexFrom(segment.t, fromMs);
    const end = firstIndexFrom(segment.t, afterMs);
    return start < end ? [sliceSegment(segment, start, end)] : [];
  });
};

const between = (a: Fix, b: Fix, t: number): Fix => {
  const share = (t - a.t) / (b.t - a.t);
  const fix = {
    ...a,
    t,
    lat: a.lat + (b.lat - a.lat) * share,
    lon: wrap180(a.lon + wrap180(b.lon - a.lon) * share),
  };
  for (const name of READINGS) {
    const [from, to] = [a[name], b[name]];
    if (typeof from === 'number' && typeof to === 'number') {
      fix[name] = COLUMNS[name].circular
        ? wrap360(from + wrap180(to - from) * share)
        : from + (to - from) * share;
    } else if (from !== undefined) {
      fix[name] = null;
    }
  }
  return fix;
};

const segmentAt = (track: Track, tMs: number) =>
  track.find(({t}) => t[0] <= tMs && tMs <= t[t.length - 1]);

/** Where the boat was at `tMs`; `null` before the track, after it and in a break. */
export const positionAt = (track: Track, tMs: number): Fix | null => {
  const segment = segmentAt(track, tMs);
  if (!segment) {
    return null;
  }
  const index = firstIndexFrom(segment.t, tMs);
  const next = fixAt(segment, index);
  return next.t === tMs ? next : between(fixAt(segment, index - 1), next, tMs);
};

/** Either way from the moment: enough to steady GPS noise, and less than a tack takes. */
const COURSE_REACH_MS = 2 * SECOND_MS;

/** The course at a position on the track: the receiver's, or else that of the fixes around it. */
export const courseAt = (track: Track, {t, cogDeg}: Fix): number | null => {
  const segment = cogDeg === null && segmentAt(track, t);
  if (!segment || segment.t.length < 2) {
    return cogDeg;
  }
  const from = firstIndexFrom(segment.t, t - COURSE_REACH_MS + 1) - 1;
  const to = firstIndexFrom(segment.t, t + COURSE_REACH_MS);
  return bearingDeg(
    fixAt(segment, Math.max(from, 0)),
    fixAt(segment, Math.min(to, segment.t.length - 1)),
  );
};
