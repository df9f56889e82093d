import {directionDeg, MPS_PER_KN, RAD_PER_DEG} from '../geo';
import {quantile} from '../maths';
import type {Track} from '../track';
import {type Channels, channelsOf} from './channels';
import {
  chordM,
  type Frame,
  type Grid,
  gridOf,
  type Span,
  stepsIn,
} from './grid';
import {spellsUnderWay} from './spells';

/** A track resampled once. All analysis, and every screen, reads its samples. */
export interface Timeline extends Grid {
  /** The clean fixes that it was made from. */
  track: Track;
  /** 0 at rest; see `speedAt`. */
  sogKn: Float64Array;
  /** Not wrapped: a full circle to starboard adds 360, so that a difference is a turn. */
  courseDeg: Float64Array;
  spells: Span[];
  channels: Channels;
}

/** Wobble of this share of a step's length leaves the course good to about 5°. */
const MAX_WOBBLE = 0.1;
const MAX_SMOOTHING_PASSES = 12;
const WOBBLE_SAMPLES = 101;
/** Between sparser fixes a boat goes so far that a bend is its own. */
const MAX_NOISY_GAP_S = 10;

/** How far the track typically strays from a straight line at a steady speed, in steps. */
const wobbleOf = (grid: Grid, {from, to}: Span): number => {
  const {x, y, fixGapS} = grid;
  const stride = Math.ceil((to - from) / WOBBLE_SAMPLES);
  const wobbles: number[] = [];
  for (let i = from + 1; i < to; i += stride) {
    // Between two fixes the samples lie on a straight line, however noisy the fixes are.
    const gapS = fixGapS[i] <= MAX_NOISY_GAP_S ? fixGapS[i] : 0;
    const reach = Math.min(stepsIn(grid, gapS), i - from, to - i);
    const [before, after] = [i - reach, i + reach];
    const bendM = Math.hypot(
      x[before] + x[after] - 2 * x[i],
      y[before] + y[after] - 2 * y[i],
    );
    wobbles.push((2 * bendM) / (chordM(grid, before, after) || 1));
  }
  // The calmest quarter, so that the boat's own turns are not taken for noise.
  return quantile(wobbles, 0.25);
};

const smooth = (values: Float64Array, {from, to}: Span) => {
  let before = values[from];
  for (let i = from + 1; i < to; i++) {
    const value = values[i];
    values[i] = (before + value + value + values[i + 1]) / 4;
    before = value;
  }
};

/** Smooths only as much as this receiver needs at this boat's speed. */
const steady = (grid: Grid, spell: Span) => {
  for (
    let pass = 0;
    pass < MAX_SMOOTHING_PASSES && wobbleOf(grid, spell) > MAX_WOBBLE;
    pass++
  ) {
    smooth(grid.x, spell);
    smooth(grid.y, spell);
  }
};

const differentiate = (timeline: Timeline, {from, to}: Span) => {
  const {x, y, reportedKn, sogKn, courseDeg} = timeline;
  const stepKn = 1 / (timeline.stepS * MPS_PER_KN);
  let lastDeg = 0;
  let lastM = 0;
  for (let i = from; i <= to; i++) {
    const before = i > from ? i - 1 : i;
    const after = i < to ? i + 1 : i;
    // Step by step, since the straight line from before to after would cut a corner.
    const nextEast = x[after] - x[i];
    const nextNorth = y[after] - y[i];
    const nextM = Math.sqrt(nextEast * nextEast + nextNorth * nextNorth);
    const seenKn = ((lastM + nextM) * stepKn) / (after - before);
    lastM = nextM;
    const kn = reportedKn[i];
    // The receiver's Doppler speed is the better one, unless the positions belie it.
    sogKn[i] = kn > seenKn / 2 && kn < seenKn * 1.5 + 1 ? kn : seenKn;
    const deg =
      Math.atan2(x[after] - x[before], y[after] - y[before]) / RAD_PER_DEG;
    lastDeg = deg + 360 * Math.round((lastDeg - deg) / 360);
    courseDeg[i] = lastDeg;
  }
};

/** Speed and course through a clean track, in a frame of its own or one that it shares. */
export const timelineOf = (track: Track, shared?: Frame): Timeline => {
  const grid = gridOf(track, shared);
  const timeline = {
    ...grid,
    track,
    sogKn: new Float64Array(grid.t.length),
    courseDeg: new Float64Array(grid.t.length),
    spells: spellsUnderWay(grid),
    channels: channelsOf(track, grid),
  };
  for (const spell of timeline.spells) {
    steady(timeline, spell);
    differentiate(timeline, spell);
  }
  return timeline;
};

export const meanOver = (values: Float64Array, {from, to}: Span): number => {
  let sum = 0;
  for (let i = from; i <= to; i++) {
    sum += values[i];
  }
  return sum / (to - from + 1);
};

export const lowestIn = (values: Float64Array, {from, to}: Span): number => {
  let lowest = values[from];
  for (let i = from + 1; i <= to; i++) {
    if (values[i] < lowest) {
      lowest = values[i];
    }
  }
  return lowest;
};

/** The course made good. */
export const courseOver = ({x, y}: Grid, {from, to}: Span): number =>
  directionDeg(x[to] - x[from], y[to] - y[from]);
