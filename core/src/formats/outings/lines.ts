import {
  cleanTrack,
  endMsOf,
  firstIndexFrom,
  pickFixes,
  type Segment,
  sliceSegment,
  type Track,
} from '../../track';
import {dropoutMsOf, withTrueSegments} from './habit';
import {withoutSpikes} from './spikes';

const inTimeOrder = (segment: Segment): Segment => {
  const {t} = segment;
  return t.every((time, i) => i === 0 || time >= t[i - 1])
    ? segment
    : pickFixes(
        segment,
        t.map((_, i) => i).sort((a, b) => t[a] - t[b] || a - b),
      );
};

/** Puts clean segments in time order. Where several cover the same time, the first counts. */
export const withoutOverlaps = <Item extends {segment: Segment}>(
  items: Item[],
): Item[] => {
  let endMs = -Infinity;
  return [...items]
    .sort((a, b) => a.segment.t[0] - b.segment.t[0])
    .flatMap(item => {
      const {segment} = item;
      const from = firstIndexFrom(segment.t, endMs + 1);
      endMs = Math.max(endMs, endMsOf([segment]));
      return from === 0
        ? item
        : cleanTrack([sliceSegment(segment, from, Infinity)]).map(piece => ({
            ...item,
            segment: piece,
          }));
    });
};

/** One logger's points as a clean track. Only here, with all of them in view, is its habit known. */
export const linesOf = (written: Track): Track => {
  const track = withTrueSegments(written).map(inTimeOrder);
  const dropoutMs = dropoutMsOf(track);
  const lines = track
    .flatMap(segment => cleanTrack([segment], dropoutMs))
    .flatMap(line => {
      const kept = withoutSpikes(line);
      return kept === line ? line : cleanTrack([kept]);
    });
  return withoutOverlaps(lines.map(segment => ({segment}))).map(
    ({segment}) => segment,
  );
};
