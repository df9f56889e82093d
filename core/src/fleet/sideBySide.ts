import type {AnalysedSail, Leg} from '../analysis';
import {MPS_PER_KN, wrap180} from '../geo';
import {rounded, spreadOf} from '../maths';
import {SECOND_MS} from '../time';
import {chordM, courseOver, type Span} from '../timeline';
import {firstIndexFrom} from '../track';
import {apartM, pointOf} from './corners';

/** Two boats on one tack, close enough to share a breeze. */
export interface LineUp {
  pointOfSail: Leg['pointOfSail'];
  durationS: number;
  stretches: {fromMs: number; toMs: number}[];
  /** Of the first boat over the second, or 0 where noise and gusts could explain it. */
  fasterKn: number;
  higherDeg: number;
}

const PIECE_MS = 20 * SECOND_MS;
/** Boats share a breeze within this distance, or this much sailing if that is further. */
const NEAR = {metres: 100, seconds: 15};
/** A boat is still gathering way, or already turning, this near the ends of a board. */
const SETTLING_MS = {after: 15 * SECOND_MS, before: 5 * SECOND_MS};
const MAX_DIVERGENCE_DEG = 20;
const MIN_PIECES = 4;
/** A gust lasts about this many pieces, which are then one piece of evidence. */
const PIECES_A_GUST = 3;
const CLEAR_ERRORS = 2.5;
const LEAST = {kn: 0.05, deg: 1};

const spanAt = ({timeline: {t}}: AnalysedSail, fromMs: number): Span => ({
  from: firstIndexFrom(t, fromMs),
  to: firstIndexFrom(t, fromMs + PIECE_MS),
});

const pieceAt = (sails: AnalysedSail[], leg: Leg, fromMs: number) => {
  const [a, b] = sails.map(sail => {
    const {timeline} = sail;
    const span = spanAt(sail, fromMs);
    const seconds = (span.to - span.from) * timeline.stepS;
    return {
      at: pointOf(sail, span.from),
      mps: chordM(timeline, span.from, span.to) / seconds,
      courseDeg: courseOver(timeline, span),
    };
  });
  const rightDeg = wrap180(a.courseDeg - b.courseDeg);
  return apartM(a.at, b.at) <= Math.max(NEAR.metres, NEAR.seconds * a.mps) &&
    Math.abs(rightDeg) <= MAX_DIVERGENCE_DEG
    ? {
        fromMs,
        pointOfSail: leg.pointOfSail,
        fasterKn: (a.mps - b.mps) / MPS_PER_KN,
        higherDeg: leg.side === 'starboard' ? rightDeg : -rightDeg,
      }
    : [];
};

const clearMean = (values: number[], least: number, decimals: number) => {
  const {mean, deviation} = spreadOf(values);
  const error = deviation / Math.sqrt(values.length / PIECES_A_GUST);
  return Math.abs(mean) >= Math.max(least, CLEAR_ERRORS * error)
    ? rounded(mean, decimals)
    : 0;
};

const endOf = ({t, durationS}: Leg) => t + durationS * SECOND_MS;

/** Round a start and between races, nobody is trying to go fast. */
const isInEarnest = ({races}: AnalysedSail, t: number) =>
  races.length === 0 ||
  races.some(({gun, finish}) => gun.t <= t && t + PIECE_MS <= finish.t);

/** How two boats of one fleet went side by side, on each point of sail; within one race if its times are given. */
export const sideBySide = (
  a: AnalysedSail,
  b: AnalysedSail,
  {fromMs = -Infinity, toMs = Infinity} = {},
): LineUp[] => {
  const ends = b.legs.map(endOf);
  const pieces = a.legs.flatMap(leg =>
    b.legs
      .slice(firstIndexFrom(ends, leg.t), firstIndexFrom(ends, endOf(leg)) + 1)
      .filter(o => o.side === leg.side && o.pointOfSail === leg.pointOfSail)
      .flatMap(other => {
        const firstMs = Math.max(fromMs, leg.t, other.t) + SETTLING_MS.after;
        const lastMs =
          Math.min(toMs, endOf(leg), endOf(other)) - SETTLING_MS.before;
        return Array.from({length: (lastMs - firstMs) / PIECE_MS}, (_, i) =>
          pieceAt([a, b], leg, firstMs + i * PIECE_MS),
        ).flat();
      }),
  );
  return (['upwind', 'reach', 'downwind'] as const).flatMap(pointOfSail => {
    const own = pieces.filter(
      piece =>
        piece.pointOfSail === pointOfSail &&
        [a, b].every(sail => isInEarnest(sail, piece.fromMs)),
    );
    if (own.length < MIN_PIECES) {
      return [];
    }
    const stretches: LineUp['stretches'] = [];
    for (const piece of own) {
      const joined = stretches.at(-1)?.toMs === piece.fromMs && stretches.pop();
      stretches.push({
        fromMs: (joined || piece).fromMs,
        toMs: piece.fromMs + PIECE_MS,
      });
    }
    return {
      pointOfSail,
      durationS: (own.length * PIECE_MS) / SECOND_MS,
      stretches,
      fasterKn: clearMean(
        own.map(({fasterKn}) => fasterKn),
        LEAST.kn,
        1,
      ),
      higherDeg: clearMean(
        own.map(({higherDeg}) => higherDeg),
        LEAST.deg,
        0,
      ),
    };
  });
};
