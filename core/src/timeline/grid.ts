import {cosDeg, type LatLon, METRES_PER_DEG, wrap180} from '../geo';
import {sumOf} from '../maths';
import {SECOND_MS} from '../time';
import {pointCount, type Segment, type Track} from '../track';

/** A run of samples, both ends included. */
export interface Span {
  from: number;
  to: number;
}

/** A clock and a plane. Boats in one frame are sampled at the same moments, in the same metres. */
export interface Frame {
  stepS: number;
  origin: LatLon;
}

/** A track at even steps of time, so that no rule depends on how often the device reported. */
export interface Grid extends Frame {
  t: Float64Array;
  /** Metres east and north of the origin. */
  x: Float64Array;
  y: Float64Array;
  /** The receiver's own speed, or 0 where it gave none. */
  reportedKn: Float64Array;
  /** The time between the fixes on either side. */
  fixGapS: Float32Array;
  segments: Span[];
}

/** Fine enough for a dinghy's tack, and half the work of one sample a second. */
const FINEST_STEP_S = 2;
/** Keeps the work in step with the number of fixes when a tracker reports only now and then. */
const MAX_SAMPLES_PER_FIX = 4;

const linesOf = (track: Track) => track.filter(({t}) => t.length > 1);

/** The frame that suits these tracks. */
export const frameFor = (tracks: Track[]): Frame => {
  const lines = tracks.flatMap(linesOf);
  const durationS = sumOf(lines, ({t}) => t[t.length - 1] - t[0]) / SECOND_MS;
  const fixIntervalS = durationS / (pointCount(lines) || 1);
  return {
    stepS: Math.max(
      FINEST_STEP_S,
      Math.round(fixIntervalS / MAX_SAMPLES_PER_FIX),
    ),
    origin: {lat: lines[0]?.lat[0] ?? 0, lon: lines[0]?.lon[0] ?? 0},
  };
};

/** Where the last segment ended, so that the next is measured from there. */
interface Easting {
  lon: number;
  eastM: number;
}

const resample = (
  grid: Grid,
  {t, lat, lon, sogKn}: Segment,
  span: Span & {firstMs: number},
  last: Easting,
): Easting => {
  const {x, y, reportedKn, fixGapS} = grid;
  const stepMs = grid.stepS * SECOND_MS;
  const originLat = grid.origin.lat;
  let next = 1;
  let lastLon = last.lon;
  let eastM = last.eastM;
  for (let i = span.from, ms = span.firstMs; i <= span.to; i++, ms += stepMs) {
    while (t[next] < ms && next < t.length - 1) {
      next++;
    }
    const fix = next - 1;
    const gapMs = t[next] - t[fix];
    const share = (ms - t[fix]) / gapMs;
    const nowLat = lat[fix] + (lat[next] - lat[fix]) * share;
    const nowLon = lon[fix] + wrap180(lon[next] - lon[fix]) * share;
    // Summed step by step, so that north stays north on a passage of any length.
    eastM += wrap180(nowLon - lastLon) * cosDeg(nowLat) * METRES_PER_DEG;
    const fromKn = sogKn[fix];
    const toKn = sogKn[next];
    grid.t[i] = ms;
    x[i] = eastM;
    y[i] = (nowLat - originLat) * METRES_PER_DEG;
    reportedKn[i] = fromKn && toKn ? fromKn + (toKn - fromKn) * share : 0;
    fixGapS[i] = gapMs / SECOND_MS;
    lastLon = nowLon;
  }
  return {lon: lastLon, eastM};
};

/** In a shared frame the samples fall on its clock's ticks; alone, each line's first is at its first fix. */
export const gridOf = (track: Track, shared?: Frame): Grid => {
  const {stepS, origin} = shared ?? frameFor([track]);
  const stepMs = stepS * SECOND_MS;
  let count = 0;
  const lines = linesOf(track).flatMap(line => {
    const {t} = line;
    const firstMs = shared ? Math.ceil(t[0] / stepMs) * stepMs : t[0];
    const from = count;
    count += Math.floor((t[t.length - 1] - firstMs) / stepMs) + 1;
    return count > from ? {line, from, to: count - 1, firstMs} : [];
  });
  const grid = {
    stepS,
    origin,
    t: new Float64Array(count),
    x: new Float64Array(count),
    y: new Float64Array(count),
    reportedKn: new Float64Array(count),
    fixGapS: new Float32Array(count),
    segments: lines.map(({from, to}) => ({from, to})),
  };
  lines.reduce((last, span) => resample(grid, span.line, span, last), {
    lon: origin.lon,
    eastM: 0,
  });
  return grid;
};

/** A time as a number of steps, at least one. */
export const stepsIn = ({stepS}: Grid, seconds: number): number =>
  Math.max(1, Math.round(seconds / stepS));

export const secondsIn = ({stepS}: Grid, {from, to}: Span): number =>
  (to - from) * stepS;

export const overlapOf = (a: Span, b: Span): Span => ({
  from: Math.max(a.from, b.from),
  to: Math.min(a.to, b.to),
});

/** The straight line between two samples. */
export const chordM = ({x, y}: Grid, from: number, to: number): number =>
  Math.hypot(x[to] - x[from], y[to] - y[from]);

/** Cuts a span into near-equal pieces of about `seconds`, each starting where the last ended. */
export const piecesOf = (
  grid: Grid,
  {from, to}: Span,
  seconds: number,
): Span[] => {
  const count = Math.max(1, Math.round((to - from) / stepsIn(grid, seconds)));
  const edge = (piece: number) =>
    from + Math.round(((to - from) * piece) / count);
  const pieces: Span[] = [];
  for (let piece = 0; piece < count; piece++) {
    pieces.push({from: edge(piece), to: edge(piece + 1)});
  }
  return pieces;
};
