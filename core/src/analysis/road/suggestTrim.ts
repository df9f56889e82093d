import {distanceM, MINUTE_MS, MPS_PER_KN} from '../geo';
import {cleanTrack, positionAt, type Stretch, type Track} from '../track';
import {isoTime, quantile, sumOf} from './maths';
import {
  meanOver,
  type Motion,
  motionOf,
  overlapOf,
  piecesOf,
  secondsIn,
  type Span,
} from './motion';
import {findTurns} from './turns';

/** Town traffic, 26 km/h. */
const ROAD_KN = 14;
/** Only record attempts sail faster. */
const BEYOND_SAIL_KN = 55;
/** Few foilers hold more, and every main road does: 78 km/h. */
const MAIN_ROAD_KN = 42;
const PIECE_S = 10;
/** Lights and queues hold a car up for less than this. */
const HOLD_UP_MS = 5 * MINUTE_MS;
/** A car takes a sharp corner slower than this; a foiler tacks and gybes faster. */
const CORNERING_KN = 12;
const STANDSTILL_KN = 2;
const MIN_JOURNEY_M = 1000;
/** More time under way than this is a sail, and not a walk or a crawl through a car park. */
const MIN_SAIL_S = 600;

interface Piece extends Span {
  sogKn: number;
}

const topKn = (pieces: Piece[]) =>
  quantile(
    pieces.map(({sogKn}) => sogKn),
    0.9,
  );
const isIn = (outer: Span, {from, to}: Span) =>
  from >= outer.from && to <= outer.to;

/** Spells at road speed, hold-ups included. */
const fastRuns = ({t}: Motion, pieces: Piece[]): Span[] => {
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

const standstillsIn = ({sogKn}: Motion, {from, to}: Span): number => {
  let count = 0;
  for (let i = from, fast = false; i <= to; i++) {
    count += fast && sogKn[i] < STANDSTILL_KN ? 1 : 0;
    fast = sogKn[i] >= (fast ? STANDSTILL_KN : ROAD_KN);
  }
  return count;
};

const zigzagsAtSpeed = (motion: Motion, run: Span): boolean => {
  const spells = motion.spells
    .map(spell => overlapOf(spell, run))
    .filter(({from, to}) => from < to);
  const turns = findTurns(motion, spells);
  return (
    turns.filter(({minSogKn}) => minSogKn >= CORNERING_KN).length * 2 >
    turns.length
  );
};

export const suggestTrim = (recorded: Track): Stretch | null => {
  const track = cleanTrack(recorded);
  const motion = motionOf(track);
  const {t, spells} = motion;
  const pieces = spells
    .flatMap(spell => piecesOf(motion, spell, PIECE_S))
    .map(span => ({...span, sogKn: meanOver(motion.sogKn, span)}));
  const at = (sample: number) => positionAt(track, t[sample])!;
  const underWayS = (span: Span) =>
    sumOf(pieces, piece => (isIn(span, piece) ? secondsIn(motion, piece) : 0));

  const journeys = fastRuns(motion, pieces).filter(run => {
    const own = pieces.filter(piece => isIn(run, piece));
    const runM = sumOf(
      own,
      piece => piece.sogKn * MPS_PER_KN * secondsIn(motion, piece),
    );
    const isOneWay =
      distanceM(at(run.from), at(run.to)) > Math.max(MIN_JOURNEY_M, runM / 3);
    return (
      isOneWay && (topKn(own) > BEYOND_SAIL_KN || !zigzagsAtSpeed(motion, run))
    );
  });

  // The sail is the longest time under way between journeys.
  const edges = [
    0,
    ...journeys.flatMap(({from, to}) => [from, to]),
    t.length - 1,
  ];
  const gaps = journeys
    .concat({from: 0, to: 0})
    .map((_, i) => ({from: edges[2 * i], to: edges[2 * i + 1]}));
  const sails = gaps.filter(gap => underWayS(gap) >= MIN_SAIL_S);
  const kept =
    sails.length > 0
      ? sails
      : gaps.filter(gap => underWayS(gap) >= MIN_SAIL_S / 5);
  if (journeys.length === 0 || kept.length === 0) {
    return null;
  }
  const sail = {from: kept[0].from, to: kept[kept.length - 1].to};
  const afloat = pieces.filter(piece => isIn(sail, piece));

  /** Where the sail ends on the side of this journey; `null` if the boat could have sailed it. */
  const shoreAt = (
    journey: Span | undefined,
    end: 'from' | 'to',
  ): number | null => {
    if (!journey) {
      return null;
    }
    const roadKn = topKn(pieces.filter(piece => isIn(journey, piece)));
    const farEnd = at(journey[end]);
    const leadsAway = afloat.every(
      ({from}) => distanceM(at(from), farEnd) > MIN_JOURNEY_M / 2,
    );
    // Nobody gets from a boat into a car without stopping.
    const stops = spells
      .map(spell => spell[end])
      .filter(i => i >= sail.from && i <= sail.to)
      .filter(
        i =>
          underWayS({
            from: Math.min(i, sail[end]),
            to: Math.max(i, sail[end]),
          }) <
          MIN_SAIL_S / 2,
      );
    const stop = end === 'to' ? stops[stops.length - 1] : stops[0];
    const drivesLikeCar =
      roadKn > 2 * topKn(afloat) || standstillsIn(motion, journey) >= 2;
    const isRoad =
      roadKn > BEYOND_SAIL_KN ||
      (leadsAway &&
        drivesLikeCar &&
        (stop !== undefined || roadKn > MAIN_ROAD_KN));
    return isRoad ? (stop ?? sail[end]) : null;
  };

  const from = shoreAt(
    journeys.find(({to}) => to === sail.from),
    'from',
  );
  const to = shoreAt(
    journeys.find(journey => journey.from === sail.to),
    'to',
  );
  const last = track[track.length - 1].t;
  return from === null && to === null
    ? null
    : {
        from: isoTime(from === null ? track[0].t[0] : t[from]),
        to: isoTime(to === null ? last[last.length - 1] : t[to]),
      };
};
