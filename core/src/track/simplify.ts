import {planeAt} from '../geo';
import {fixAt, pickFixes, pointCount} from './segment';
import type {Segment, Track} from './types';

/** Deeper than this, a long span is split in the middle: a long even beat would otherwise cost n². */
const MAX_FREE_DEPTH = 24;
const SHORT_SPAN = 512;

/**
 * For each fix, the square of the tolerance at which Douglas–Peucker would drop it, so that one
 * pass serves any number of points. The ends rank above the rest.
 */
const rankFixes = (segment: Segment): Float64Array => {
  const {lat, lon} = segment;
  const count = lat.length;
  const plane = planeAt(fixAt(segment, 0));
  const xs = new Float64Array(count);
  const ys = new Float64Array(count);
  for (let i = 0; i < count; i++) {
    const {x, y} = plane.toPoint({lat: lat[i], lon: lon[i]});
    xs[i] = x;
    ys[i] = y;
  }
  const ranks = new Float64Array(count);
  ranks[0] = ranks[count - 1] = Infinity;

  const split = (from: number, to: number, cap: number, depth: number) => {
    if (to - from < 2) {
      return;
    }
    const dx = xs[to] - xs[from];
    const dy = ys[to] - ys[from];
    const lengthM2 = dx * dx + dy * dy;
    const middle = Math.floor((from + to) / 2);
    let worst = middle;
    let worstM2 = 0;
    for (let i = from + 1; i < to; i++) {
      const x = xs[i] - xs[from];
      const y = ys[i] - ys[from];
      const along = x * dx + y * dy;
      const share = along <= 0 ? 0 : along < lengthM2 ? along / lengthM2 : 1;
      const offX = x - dx * share;
      const offY = y - dy * share;
      if (offX * offX + offY * offY > worstM2) {
        worstM2 = offX * offX + offY * offY;
        worst = i;
      }
    }
    const pivot =
      depth > MAX_FREE_DEPTH && to - from > SHORT_SPAN ? middle : worst;
    ranks[pivot] = Math.min(worstM2, cap);
    split(from, pivot, ranks[pivot], depth + 1);
    split(pivot, to, ranks[pivot], depth + 1);
  };
  split(0, count - 1, Number.MAX_VALUE, 0);
  return ranks;
};

/** The longest segments, in their order, as many as there is room for with two ends each. */
const segmentsThatFit = (track: Track, maxPoints: number): Track => {
  const kept = new Set(
    track
      .filter(({t}) => t.length > 0)
      .sort((a, b) => b.t.length - a.t.length)
      .slice(0, Math.floor(maxPoints / 2)),
  );
  return track.filter(segment => kept.has(segment));
};

/** At most `maxPoints` of the track's own fixes: those that matter most to its shape. */
export const simplifyTrack = (track: Track, maxPoints: number): Track => {
  if (pointCount(track) <= maxPoints) {
    return track;
  }
  const segments = segmentsThatFit(track, maxPoints);
  const ranks = segments.map(rankFixes);
  const sorted = new Float64Array(pointCount(segments));
  let offset = 0;
  for (const segmentRanks of ranks) {
    sorted.set(segmentRanks, offset);
    offset += segmentRanks.length;
  }
  const bestDropped = sorted.sort()[sorted.length - maxPoints - 1] ?? -1;
  return segments.map((segment, s) => {
    const indexes: number[] = [];
    for (let i = 0; i < ranks[s].length; i++) {
      if (ranks[s][i] > bestDropped) {
        indexes.push(i);
      }
    }
    return pickFixes(segment, indexes);
  });
};
