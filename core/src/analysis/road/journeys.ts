import {meanDirectionDeg, MPS_PER_KN, wrap180} from '../../geo';
import {quantile, sumOf} from '../../maths';
import {MINUTE_MS} from '../../time';
import {
  bisectorDeg,
  chordM,
  findTurns,
  meanOver,
  overlapOf,
  piecesOf,
  secondsIn,
  type Span,
  type Timeline,
} from '../../timeline';

/** A few seconds under way. */
export interface Piece extends Span {
  sogKn: number;
}

/** A fast trip from one place to another, with nothing in it that only a boat would do. */
export interface Journey extends Span {
  topKn: number;
  /** How often it came down from road speed to a halt. */
  halts: number;
}

/** Town traffic: 26 km/h. */
const ROAD_KN = 14;
/** Only record attempts sail faster. */
export const BEYOND_SAIL_KN = 55;
export const MIN_JOURNEY_M = 1000;
/** Roads wind, but a journey still ends at least this share of its length from where it began. */
const MIN_DIRECTNESS = 1 / 3;
/** Lights and queues hold a car up for less than this. */
const HOLD_UP_MS = 5 * MINUTE_MS;
/** A car takes a sharp corner slower than this; a foiler tacks and gybes faster. */
const CORNERING_KN = 12;
/** Tacks and gybes all lie along the wind, to within this; a road bends every way. */
const ON_AXIS_DEG = 20;
const HALT_KN = 2;
const PIECE_S = 10;
const TOP_SHARE = 0.9;

export const piecesUnderWay = (timeline: Timeline): Piece[] =>
  timeline.spells
    .flatMap(spell => piecesOf(timeline, spell, PIECE_S))
    .map(span => ({...span, sogKn: meanOver(timeline.sogKn, span)}));

export const piecesIn = (pieces: Piece[], span: Span): Piece[] =>
  pieces.filter(({from, to}) => from >= span.from && to <= span.to);

export const topKnOf = (pieces: Piece[]): number =>
  quantile(
    pieces.map(({sogKn}) => sogKn),
    TOP_SHARE,
  );

/** Spells at road speed, hold-ups included. */
const fastRuns = ({t}: Timeline, pieces: Piece[]): Span[] => {
  const runs: Span[] = [];
  for (const {from, to} of pieces.filter(({sogKn}) => sogKn >= ROAD_KN)) {
    const last = runs[runs.length - 1];
    if (last && t[from] - t[last.to] < HOLD_UP_MS) {
      last.to = to;
    } else {
      runs.push({from, to});
    }
  }
  return runs;
};

const haltsIn = ({sogKn}: Timeline, {from, to}: Span): number => {
  let halts = 0;
  let driving = false;
  for (const kn of sogKn.subarray(from, to)) {
    halts += driving && kn < HALT_KN ? 1 : 0;
    driving = kn >= (driving ? HALT_KN : ROAD_KN);
  }
  return halts;
};

const zigzagsAtSpeed = (timeline: Timeline, run: Span): boolean => {
  const spells = timeline.spells
    .map(spell => overlapOf(spell, run))
    .filter(({from, to}) => from < to);
  const turns = findTurns(timeline, spells);
  // Doubled, so that a tack's middle and a gybe's, 180° apart, fall together.
  const axesDeg = turns
    .filter(({minSogKn}) => minSogKn >= CORNERING_KN)
    .map(turn => 2 * bisectorDeg(turn));
  const windAxisDeg = meanDirectionDeg(axesDeg);
  const sailed = axesDeg.filter(
    deg => Math.abs(wrap180(deg - windAxisDeg)) < 2 * ON_AXIS_DEG,
  );
  return sailed.length > Math.max(1, turns.length / 2);
};

export const findJourneys = (timeline: Timeline, pieces: Piece[]): Journey[] =>
  fastRuns(timeline, pieces).flatMap(run => {
    const own = piecesIn(pieces, run);
    const topKn = topKnOf(own);
    const runM = sumOf(
      own,
      piece => piece.sogKn * MPS_PER_KN * secondsIn(timeline, piece),
    );
    const isOneWay =
      chordM(timeline, run.from, run.to) >
      Math.max(MIN_JOURNEY_M, runM * MIN_DIRECTNESS);
    return isOneWay &&
      (topKn > BEYOND_SAIL_KN || !zigzagsAtSpeed(timeline, run))
      ? {...run, topKn, halts: haltsIn(timeline, run)}
      : [];
  });
