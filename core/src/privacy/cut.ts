import {
  type Segment,
  sliceSegment,
  sliceTrack,
  type Stretch,
  type Track,
} from '../track';
import {type Circle, crossesHidden, isHidden} from './zone';

/** Indexes into a segment; `end` is the first one left out. */
interface Run {
  start: number;
  end: number;
}

const visibleRuns = (
  {lat, lon}: Segment,
  circles: readonly Circle[],
): Run[] => {
  const runs: Run[] = [];
  let run: Run | undefined;
  let previous = {lat: 0, lon: 0};
  for (let i = 0; i < lat.length; i++) {
    const position = {lat: lat[i], lon: lon[i]};
    if (isHidden(position, circles)) {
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

const hiddenRuns = (segment: Segment, circles: readonly Circle[]): Run[] => {
  const count = segment.t.length;
  const runs: Run[] = [];
  let start = 0;
  for (const visible of visibleRuns(segment, circles)) {
    if (visible.start > 0) {
      runs.push({start, end: visible.start + 1});
    }
    if (visible.end === count) {
      return runs;
    }
    start = visible.end - 1;
  }
  return [...runs, {start, end: count}];
};

const keeping =
  (findRuns: typeof visibleRuns) =>
  (
    track: Track,
    circles: readonly Circle[],
    trim: Stretch | null = null,
  ): Track =>
    (trim ? sliceTrack(track, trim) : track).flatMap(segment =>
      findRuns(segment, circles).map(({start, end}) =>
        sliceSegment(segment, start, end),
      ),
    );

/**
 * The part of a track that others may see. Fixes are only ever left out, never moved or added, so
 * the result cannot depend on anything that happened inside a circle or outside the trim.
 */
export const cutTrack = keeping(visibleRuns);

/** What the circles take out, for the owner's drawing. Each piece meets the visible line's ends. */
export const hiddenTrack = keeping(hiddenRuns);
