import type {AnalysedSail} from '../analysis';
import {type LegFigures, meanRightM, type RaceTurn} from '../debrief';
import {cosDeg, directionDeg, type Point, RAD_PER_DEG, wrap180} from '../geo';
import {clamp, median, sumOf} from '../maths';
import {SECOND_MS} from '../time';
import {chordM, piecesOf, type Span, stepsIn, type Timeline} from '../timeline';
import {firstIndexFrom} from '../track';
import {pointOf} from './corners';
import type {Passage, Rival} from './types';

/** How progress along a leg is counted. */
export interface Ladder {
  upDeg: number;
  /** On the first leg, the middle of the fleet at the gun. */
  line: Point | null;
}

export const RUNGS = 24;
/** Distance is taken over chords this long, which are the same from any device. */
const PIECE_S = 10;
/** A boat is on her course this long before and after the middle of a turn. */
const TURNING_S = 10;
/** Between fixes further apart, a tack or a bend goes unseen. A leg may have this share of its time so. */
const SEEN = {gapS: 25, missingShare: 0.1};
/** A wider turn is no corner between two boards. */
const MAX_CORNER_DEG = 130;
/** With this many, a shift in one of them does not set the boat's angle. */
const MIN_TURNS = 3;
/** A start is judged by where it has left the boat after this long, or this share of a short first leg. */
const OPENING = {seconds: 60, share: 0.2};
/** Further off the wind's axis, a leg is one board, and progress is towards the mark. */
const MAX_SKEW_DEG = 30;

export const progressDeg = (
  from: Point,
  to: Point,
  windDeg: number,
): number => {
  const directDeg = directionDeg(to.x - from.x, to.y - from.y);
  const axisDeg = [windDeg, windDeg + 180].find(
    deg => Math.abs(wrap180(deg - directDeg)) < MAX_SKEW_DEG,
  );
  return axisDeg ?? directDeg;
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

/** The length of a leg, as a boat that turned in an instant would have sailed it. */
const routeM = (timeline: Timeline, leg: LegFigures, first: number) => {
  const detours = [
    ...leg.incidents.map(({from, to}) => ({from, to, cornerDeg: 0})),
    ...leg.turns.map(({manoeuvre: {t, angleDeg}}) => {
      const middle = firstIndexFrom(timeline.t, t);
      const reach = stepsIn(
        timeline,
        Math.max(TURNING_S, timeline.fixGapS[middle]),
      );
      const cornerDeg = Math.min(angleDeg, MAX_CORNER_DEG);
      return {from: middle - reach, to: middle + reach, cornerDeg};
    }),
  ].sort((a, b) => a.from - b.from);
  let sumM = 0;
  let from = first;
  for (const detour of [...detours, {from: leg.to, to: leg.to, cornerDeg: 0}]) {
    const [begin, end] = [detour.from, detour.to].map(i =>
      clamp(i, from, leg.to),
    );
    const pieces = piecesOf(timeline, {from, to: begin}, PIECE_S);
    sumM +=
      sumOf(pieces, piece => chordM(timeline, piece.from, piece.to)) +
      chordM(timeline, begin, end) / cosDeg(detour.cornerDeg / 2);
    from = end;
  }
  return sumM;
};

const isPatchy = (
  {fixGapS, stepS}: Timeline,
  {from, to, durationS}: LegFigures,
) => {
  let seenS = 0;
  for (let i = from; i < to; i++) {
    seenS += fixGapS[i] <= SEEN.gapS ? stepS : 0;
  }
  return seenS < (1 - SEEN.missingShare) * durationS;
};

export const passageOf = (
  sail: AnalysedSail,
  leg: LegFigures,
  ladder: Ladder,
  turnCostS: (turn: RaceTurn) => number,
): Passage => {
  const {timeline} = sail;
  const up = along(ladder.upDeg);
  const {line} = ladder;
  const openingS = Math.min(OPENING.seconds, OPENING.share * leg.durationS);
  const settled = line
    ? Math.min(
        firstIndexFrom(timeline.t, leg.t + openingS * SECOND_MS),
        leg.to - 1,
      )
    : leg.from;
  const settledS = (timeline.t[leg.to] - timeline.t[settled]) / SECOND_MS;
  const [firstM, settledM, endM] = [
    line ?? pointOf(sail, settled),
    pointOf(sail, settled),
    pointOf(sail, leg.to),
  ].map(({x, y}) => up(x, y));
  const isEarly = ({from}: Span) => line !== null && from < settled;
  // Being slow off the line is the start's fault, even in a tack.
  const earlyS =
    sumOf(leg.turns.filter(isEarly), turn =>
      turnCostS({...turn, lossS: null}),
    ) +
    sumOf(
      leg.incidents.filter(one => isEarly(one) && one.kind !== 'stop'),
      ({lossS}) => lossS,
    );
  const laterS = Math.min(
    sumOf(
      leg.turns.filter(turn => !isEarly(turn)),
      turnCostS,
    ) +
      sumOf(
        leg.incidents.filter(one => !isEarly(one)),
        ({lossS}) => lossS,
      ),
    settledS - 1,
  );
  const sailingS = Math.max(1, leg.durationS - earlyS - laterS);
  return {
    endT: timeline.t[leg.to],
    durationS: leg.durationS,
    // The opening counts at her later pace, so that all which she lost in it shows as distance still to sail.
    routeM: (routeM(timeline, leg, settled) * sailingS) / (settledS - laterS),
    manoeuvresS: earlyS + laterS,
    hadIncident: leg.incidents.length > 0,
    isPatchy: isPatchy(timeline, leg),
    isInDoubt: sail.races.some(
      race => race.lastLegInDoubt && race.to === leg.to,
    ),
    behindS: line
      ? sailingS -
        ((settledS - laterS) * (endM - firstM)) / (endM - settledM || 1)
      : 0,
    overstoodS: leg.beat?.overstanding?.lossS ?? 0,
    angleDeg:
      leg.turns.length >= MIN_TURNS
        ? median(leg.turns.map(({manoeuvre}) => manoeuvre.angleDeg)) / 2
        : null,
    rightShare: meanRightM(timeline, leg) / (leg.straightM || 1),
    rungsT: rungsOf(sail, leg, firstM, up),
  };
};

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
      routeM: typical(passage => passage.routeM),
      manoeuvresS: typical(({manoeuvresS}) => manoeuvresS),
      hadIncident: false,
      isPatchy: typical(passage => +passage.isPatchy) > 0,
      isInDoubt: all.some(({isInDoubt}) => isInDoubt),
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
