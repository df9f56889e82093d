import type {Segment, Stretch, Track} from '../track';
import {type Circle, crossesHidden, isHidden} from './zone';

/** Indexes into a segment; `end` is the first one left out. */
interface Run {
  start: number;
  end: number;
}

const take = (segment: Segment, {start, end}: Run): Segment => ({
  t: segment.t.slice(start, end),
  lat: segment.lat.slice(start, end),
  lon: segment.lon.slice(start, end),
  sogKn: segment.sogKn.slice(start, end),
  cogDeg: segment.cogDeg.slice(start, end),
  accuracyM: segment.accuracyM.slice(start, end),
});

const visibleRuns = (
  {t, lat, lon}: Segment,
  circles: readonly Circle[],
  trim: Stretch | null,
): Run[] => {
  const fromMs = trim ? Date.parse(trim.from) : -Infinity;
  const toMs = trim ? Date.parse(trim.to) : Infinity;
  const runs: Run[] = [];
  let run: Run | undefined;
  let previous = {lat: 0, lon: 0};
  for (let i = 0; i < t.length; i++) {
    const position = {lat: lat[i], lon: lon[i]};
    if (!(t[i] >= fromMs && t[i] <= toMs) || isHidden(position, circles)) {
      run = undefined;
    } else if (run && !crossesHidden(previous, position, circles)) {
      run.end = i + 1;
    } else {
      run = {start: i, end: i + 1};
      runs.push(run);
    }
    previous = position;
  }
  return runs;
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
  track.flatMap(segment =>
    visibleRuns(segment, circles, trim).map(run => take(segment, run)),
  );

/** What the circles take out, for the owner's drawing. Each piece meets the visible line's ends. */
export const hiddenTrack = (
  track: Track,
  circles: readonly Circle[],
  trim: Stretch | null = null,
): Track =>
  cutTrack(track, [], trim).flatMap(segment => {
    const count = segment.t.length;
    const pieces: Run[] = [];
    let start = 0;
    for (const run of visibleRuns(segment, circles, null)) {
      if (run.start > 0) {
        pieces.push({start, end: run.start + 1});
      }
      if (run.end === count) {
        return pieces.map(piece => take(segment, piece));
      }
      start = run.end - 1;
    }
    return [...pieces, {start, end: count}].map(piece => take(segment, piece));
  });
