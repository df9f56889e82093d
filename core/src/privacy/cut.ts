import type {LatLon} from '../geo';
import {
  firstIndexFrom,
  type Segment,
  sliceSegment,
  sliceTrack,
  type Stretch,
  type Track,
  trackBounds,
} from '../track';
import {type Circle, circlesNear, crossesHidden, isHidden} from './circles';

/** So many fixes at a time are tested against only the circles near them. */
const BATCH = 256;

/** The batch includes the fix before it, since the line from there is tested too. */
const circlesNearBatch = (
  {lat, lon}: Segment,
  start: number,
  circles: readonly Circle[],
) => {
  const batch = (column: number[]) =>
    column.slice(Math.max(0, start - 1), start + BATCH);
  const bounds = trackBounds([{lat: batch(lat), lon: batch(lon)}]);
  return bounds ? circlesNear(bounds, circles) : [];
};

const cutSegment = (segment: Segment, circles: readonly Circle[]): Track => {
  const {lat, lon} = segment;
  const runs: {start: number; end: number}[] = [];
  let previous: LatLon | null = null;
  let near = circles;
  for (let i = 0; i < lat.length; i++) {
    if (i % BATCH === 0) {
      near = circlesNearBatch(segment, i, circles);
    }
    const position = {lat: lat[i], lon: lon[i]};
    if (isHidden(position, near)) {
      previous = null;
      continue;
    }
    if (previous && !crossesHidden(previous, position, near)) {
      runs[runs.length - 1].end = i + 1;
    } else {
      runs.push({start: i, end: i + 1});
    }
    previous = position;
  }
  return runs.map(({start, end}) => sliceSegment(segment, start, end));
};

/**
 * The part of a track that others may see. Fixes are only ever left out, never moved or added, so
 * the result cannot depend on anything that happened inside a circle or outside the trim.
 */
export const cutTrack = (
  track: Track,
  circles: readonly Circle[],
  trim: Stretch | null = null,
): Track =>
  (trim ? sliceTrack(track, trim) : track).flatMap(segment =>
    cutSegment(segment, circles),
  );

/** The rest of `track` beside its cut, for the owner's drawing. Each piece meets the visible line. */
export const hiddenTrack = (track: Track, visible: Track): Track => {
  let next = 0;
  return track.flatMap(segment => {
    const {t} = segment;
    const pieces: Track = [];
    let start = 0;
    while (visible[next]?.t[0] <= t[t.length - 1]) {
      const shown = visible[next++].t;
      const first = firstIndexFrom(t, shown[0]);
      if (first > 0) {
        pieces.push(sliceSegment(segment, start, first + 1));
      }
      start = first + shown.length - 1;
      if (start >= t.length - 1) {
        return pieces;
      }
    }
    return [...pieces, sliceSegment(segment, start, t.length)];
  });
};
