import {directionDeg, MPS_PER_KN, type Point, RAD_PER_DEG} from '../geo';
import {ramp, rounded, sumOf} from '../maths';
import {piecesOf, secondsIn, type Span} from '../timeline';
import {compassDeg} from '../wind';
import type {Current, Leg, WindwardTimeline} from './types';

/** The boat's velocity in knots, as its log and compass give it and as the GPS does. */
interface Velocities {
  water: Point;
  ground: Point;
}

const PIECE_S = 30;
const MIN_PIECES = 20;
/** A keelboat's usual leeway close-hauled, which fades away as it bears off. */
const LEEWAY = {deg: 4, fadesDeg: [120, 45]} as const;
/** On like headings, an error of the log or compass can't be told from a current. */
const MIN_SPREAD_KN = 2;
/** A log 30% out, or a compass 17° out, is broken. */
const MAX_MISCALIBRATION = 0.3;
/** Unknown leeway alone can pass for this much. */
const MIN_CURRENT_KN = 0.3;

const velocitiesOver = (timeline: WindwardTimeline, span: Span): Velocities => {
  const {x, y, anglesDeg, channels} = timeline;
  const {from, to} = span;
  const water = {x: 0, y: 0};
  for (let i = from; i < to; i++) {
    const leewayDeg =
      LEEWAY.deg * ramp(Math.abs(anglesDeg[i]), ...LEEWAY.fadesDeg);
    const rad =
      (channels.headingDeg![i] - Math.sign(anglesDeg[i]) * leewayDeg) *
      RAD_PER_DEG;
    const kn = channels.boatSpeedKn![i] / (to - from);
    water.x += kn * Math.sin(rad);
    water.y += kn * Math.cos(rad);
  }
  const metresPerKn = secondsIn(timeline, span) * MPS_PER_KN;
  return {
    water,
    ground: {
      x: (x[to] - x[from]) / metresPerKn,
      y: (y[to] - y[from]) / metresPerKn,
    },
  };
};

/**
 * Fits ground = water, scaled and turned by the errors of log and compass, + current, by least
 * squares. `null` without those instruments, or where the current is lost in what the fit leaves.
 */
export const currentOver = (
  timeline: WindwardTimeline,
  legs: Leg[],
): Current | null => {
  if (!timeline.channels.headingDeg || !timeline.channels.boatSpeedKn) {
    return null;
  }
  const pieces = legs
    .flatMap(leg => piecesOf(timeline, leg, PIECE_S))
    .map(span => velocitiesOver(timeline, span))
    .filter(({water}) => Number.isFinite(water.x));
  const mean = (value: (piece: Velocities) => number) =>
    sumOf(pieces, value) / pieces.length;
  const [east, north] = [
    mean(({water}) => water.x),
    mean(({water}) => water.y),
  ];
  const spread = mean(({water: w}) => (w.x - east) ** 2 + (w.y - north) ** 2);
  const along =
    mean(({water: w, ground: g}) => (w.x - east) * g.x + (w.y - north) * g.y) /
    spread;
  const across =
    mean(({water: w, ground: g}) => (w.x - east) * g.y - (w.y - north) * g.x) /
    spread;

  const setEast = ({water: w, ground: g}: Velocities) =>
    g.x - along * w.x + across * w.y;
  const setNorth = ({water: w, ground: g}: Velocities) =>
    g.y - along * w.y - across * w.x;
  const set = {x: mean(setEast), y: mean(setNorth)};
  const kn = Math.hypot(set.x, set.y);
  const scatterKn = Math.sqrt(
    mean(piece => setEast(piece) ** 2 + setNorth(piece) ** 2) - kn ** 2 + 1e-9,
  );
  return pieces.length >= MIN_PIECES &&
    spread >= MIN_SPREAD_KN ** 2 &&
    Math.hypot(along - 1, across) <= MAX_MISCALIBRATION &&
    kn >= Math.max(MIN_CURRENT_KN, scatterKn)
    ? {towardsDeg: compassDeg(directionDeg(set.x, set.y)), kn: rounded(kn, 1)}
    : null;
};
