import type {AnalysedSail, Race, RaceLeg} from '../analysis';
import {directionDeg, type Point, RAD_PER_DEG, wrap180} from '../geo';
import {median, sumOf} from '../maths';
import {SECOND_MS} from '../time';
import {chordM, courseOver, piecesOf, type Span} from '../timeline';
import {apartM, pointOf} from './marks';
import type {Passage, Rival} from './types';

/** The straight line of a leg, and the direction in which progress along it counts. */
export interface Ladder {
  from: Point;
  to: Point;
  upDeg: number;
  windDeg: number;
}

export const RUNGS = 24;
/** Speed is taken over chords this long, which are the same from any device. */
const PIECE_S = 10;
/** A manoeuvre disturbs the speed from this long before its middle until this long after. */
const DISTURBED_S = {before: 8, after: 10, recoveries: 2};
/** On a leg with no steady sailing at all, the rest has to do. */
const DISTURBED_WEIGHT = 0.01;
/** Further off the wind's axis, a leg is one board, and progress is towards the mark. */
const MAX_SKEW_DEG = 30;

export const ladderOf = (from: Point, to: Point, windDeg: number): Ladder => {
  const directDeg = directionDeg(to.x - from.x, to.y - from.y);
  const axisDeg = [windDeg, windDeg + 180].find(
    deg => Math.abs(wrap180(deg - directDeg)) < MAX_SKEW_DEG,
  );
  return {from, to, upDeg: axisDeg ?? directDeg, windDeg};
};

const along = (deg: number) => {
  const [east, north] = [Math.sin, Math.cos].map(f => f(deg * RAD_PER_DEG));
  return (x: number, y: number) => x * east + y * north;
};

const rungsOf = (
  {timeline: {t, x, y}}: AnalysedSail,
  {from, to}: Span,
  firstM: number,
  up: ReturnType<typeof along>,
): Float64Array => {
  const rungM = (up(x[to], y[to]) - firstM) / RUNGS;
  const rungsT = new Float64Array(RUNGS).fill(t[to]);
  let lastM = up(x[from], y[from]);
  for (let i = from + 1, rung = 0; i <= to; i++) {
    const nowM = up(x[i], y[i]);
    while (rung < RUNGS - 1 && nowM >= firstM + (rung + 1) * rungM) {
      const pastM = nowM - firstM - (rung + 1) * rungM;
      const share = nowM > lastM ? Math.min(1, pastM / (nowM - lastM)) : 1;
      rungsT[rung++] = t[i] - share * (t[i] - t[i - 1]);
    }
    lastM = nowM;
  }
  return rungsT;
};

/** The leg in short pieces, each weighted by its time unless a manoeuvre disturbed it. */
const steadyPieces = ({timeline, manoeuvres}: AnalysedSail, leg: Span) => {
  const {t} = timeline;
  const disturbed = manoeuvres
    .filter(turn => turn.t >= t[leg.from] && turn.t <= t[leg.to])
    .map(({t: ms, recoveryS}) => ({
      fromMs: ms - DISTURBED_S.before * SECOND_MS,
      toMs:
        ms +
        (DISTURBED_S.after + DISTURBED_S.recoveries * (recoveryS ?? 0)) *
          SECOND_MS,
    }));
  return piecesOf(timeline, leg, PIECE_S).map(({from, to}) => {
    const isSteady = !disturbed.some(
      ({fromMs, toMs}) => fromMs < t[to] && t[from] < toMs,
    );
    const durationS = (t[to] - t[from]) / SECOND_MS;
    return {
      from,
      to,
      speedMps: chordM(timeline, from, to) / durationS,
      weight: durationS * (isSteady ? 1 : DISTURBED_WEIGHT),
    };
  });
};

const passageOf = (
  sail: AnalysedSail,
  leg: RaceLeg,
  ladder: Ladder,
  gunT: number | null,
): Passage => {
  const {timeline} = sail;
  const {t, x, y} = timeline;
  const startT = gunT ?? t[leg.from];
  const durationS = (t[leg.to] - startT) / SECOND_MS;
  const up = along(ladder.upDeg);
  const [begin, end] = [leg.from, leg.to].map(i => pointOf(sail, i));
  const first = gunT === null ? begin : ladder.from;
  const vmgMps = (up(end.x, end.y) - up(begin.x, begin.y)) / durationS;

  const pieces = steadyPieces(sail, leg);
  const mean = (value: (piece: (typeof pieces)[number]) => number) =>
    sumOf(pieces, piece => piece.weight * value(piece)) /
    sumOf(pieces, ({weight}) => weight);
  const directDeg = directionDeg(
    ladder.to.x - ladder.from.x,
    ladder.to.y - ladder.from.y,
  );
  const isUpwind = Math.abs(wrap180(directDeg - ladder.windDeg)) < 90;
  const right = along(directDeg + (isUpwind ? 90 : -90));
  const sides = [1, -1].map(sign =>
    pieces
      .filter(({weight}) => weight > 1)
      .map(piece => sign * wrap180(courseOver(timeline, piece) - ladder.upDeg))
      .filter(deg => deg > 0),
  );

  const turns = sail.manoeuvres.filter(
    turn => turn.t > t[leg.from] && turn.t < t[leg.to],
  );
  return {
    endT: t[leg.to],
    durationS,
    speedMps: mean(({speedMps}) => speedMps),
    manoeuvresS: sumOf(turns, ({lossM}) => (lossM ?? 0) / vmgMps),
    behindS: (up(first.x, first.y) - up(begin.x, begin.y)) / vmgMps,
    overstoodS: 0,
    angleDeg:
      leg.kind !== 'reach' && sides.every(({length}) => length > 2)
        ? sumOf(sides, median) / 2
        : null,
    rightShare:
      (sumOf(pieces, ({to}) => right(x[to], y[to])) / pieces.length -
        right(ladder.from.x, ladder.from.y)) /
      apartM(ladder.from, ladder.to),
    rungsT: rungsOf(sail, leg, up(first.x, first.y), up),
  };
};

export const passagesOf = (
  sail: AnalysedSail,
  race: Race,
  ladders: Ladder[],
): Passage[] =>
  race.legs.map((leg, i) =>
    passageOf(sail, leg, ladders[i], i === 0 ? race.gun.t : null),
  );

/** A boat that is always in the middle of those still racing, and sails as they typically do. */
export const middleOfFleet = (boats: Rival[], gunT: number): Rival => {
  const passages: Passage[] = [];
  for (let leg = 0; boats.some(boat => boat.passages[leg]); leg++) {
    const all = boats.flatMap(boat => boat.passages[leg] ?? []);
    const typical = (value: (passage: Passage) => number | null) =>
      median(all.flatMap(passage => value(passage) ?? []));
    const endT = typical(passage => passage.endT);
    passages.push({
      endT,
      durationS: (endT - (passages.at(-1)?.endT ?? gunT)) / SECOND_MS,
      speedMps: typical(({speedMps}) => speedMps),
      manoeuvresS: typical(({manoeuvresS}) => manoeuvresS),
      behindS: typical(({behindS}) => behindS),
      overstoodS: typical(({overstoodS}) => overstoodS),
      angleDeg: typical(({angleDeg}) => angleDeg) ?? null,
      rightShare: typical(({rightShare}) => rightShare),
      rungsT: Float64Array.from({length: RUNGS}, (_, rung) =>
        typical(({rungsT}) => rungsT[rung]),
      ),
    });
  }
  return {boat: null, passages};
};
