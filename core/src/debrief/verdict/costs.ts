import {bestOf, median, spreadOf, sumOf} from '../../maths';
import {wasOver} from '../aboutStart';
import type {Finding} from '../finding';
import {isTack, sampleOf} from '../race/turns';
import type {
  LastingShift,
  LegFigures,
  RaceFigures,
  RaceTurn,
} from '../race/types';
import {type Case, evidenceOf, nameOf, remark, startEvidence} from './remark';
import type {Cost, Evidence, Topic} from './types';

/** A wave, a puff or the GPS accounts for less. A start is timed against a line, and so more finely. */
const LEAST_COST_S = 10;
const LEAST_AT_START_S = 5;
/** A sharp tack or gybe costs about this in a light boat. Turns are slow if they average this much more than a good one. */
export const TURN_S = {sharp: 3, slowBy: 2};
const MIN_TURNS = 3;
/** Even without the worst, slow turns are this many standard errors dearer than a good one. */
const SLOW_ERRORS = 1.5;

const cost = (
  topic: Topic,
  id: Finding['id'],
  lossS: number,
  values: Finding['values'],
  evidence: Evidence,
): Cost => ({
  ...remark(topic, id, {...values, seconds: Math.round(lossS)}, evidence),
  lossS: Math.round(lossS),
});

const atTheStart = (facts: Case): Cost[] => {
  const {start, fleet} = facts;
  const {secondsLate, lineDistAtGunM, restart, buildUp, bias} = start;
  const evidence = startEvidence(facts);
  const costs: Cost[] = [];
  const add = (id: Finding['id'], lossS: number, values: Finding['values']) =>
    costs.push(cost('start', id, lossS, values, evidence));

  if (lineDistAtGunM === null) {
    add('race.behindFleet', fleet?.startBehindS ?? 0, {});
  } else if (wasOver({lineDistAtGunM})) {
    add('race.wentBack', restart?.lossS ?? 0, {distanceM: -lineDistAtGunM});
  } else {
    add('race.late', secondsLate ?? 0, {distanceM: Math.abs(lineDistAtGunM)});
  }
  // A late boat's speed at the gun is not the one that it crossed at.
  if (buildUp && costs[0].lossS < LEAST_AT_START_S) {
    const {speedAtGunKn: sogKn, fullSpeedKn: fullKn} = start;
    add('race.slowStart', buildUp.lossS, {sogKn, fullKn});
  }
  if (bias?.end) {
    const {end, gaveAwayM, gaveAwayS} = bias;
    costs.push(
      cost('lineBias', 'race.wrongEnd', gaveAwayS, {end, gaveAwayM}, evidence),
    );
  }
  return costs;
};

const atLaylines = (facts: Case): Cost[] =>
  facts.legs.flatMap(({beat, nth}) => {
    const over = beat?.overstanding;
    return over
      ? cost(
          'layline',
          'race.overstood',
          over.lossS,
          {nth, distanceM: over.distanceM},
          evidenceOf(facts, [over], over.tack),
        )
      : [];
  });

/** One boat can only go by the wind that it met. A fleet shows which side paid, and that none did. */
export const sideShift = (
  {fleet}: Case,
  {beat}: LegFigures,
): LastingShift | null =>
  !fleet && beat?.shift && beat.shift.side !== 'middle' ? beat.shift : null;

const onTheWrongSide = (facts: Case): Cost[] =>
  facts.legs.flatMap((leg, i) => {
    const {paid, lostS = 0} = facts.fleet?.legs[i] ?? {};
    const shift = sideShift(facts, leg);
    if (paid) {
      return cost(
        'side',
        'race.otherSidePaid',
        lostS,
        {...nameOf(leg), side: paid.side},
        evidenceOf(facts, [leg]),
      );
    }
    return shift
      ? cost(
          'side',
          'race.wrongSide',
          shift.lossS,
          {nth: leg.nth, degrees: Math.abs(shift.deltaDeg), side: shift.side},
          evidenceOf(facts, [leg], shift),
        )
      : [];
  });

export type TimedTurn = RaceTurn & {lossS: number};

export const timedTurns = (
  {legs}: RaceFigures,
  topic: 'tacks' | 'gybes',
): TimedTurn[] =>
  legs
    .flatMap(({turns}) => turns)
    .filter(
      (turn): turn is TimedTurn =>
        turn.lossS !== null && isTack(turn.manoeuvre) === (topic === 'tacks'),
    );

/** A heavy boat takes longer to come round, and loses about half of that time however well it is done. */
const goodTurnS = ({timeline}: Case, turns: TimedTurn[]): number => {
  const {courseDeg, stepS} = timeline;
  const swingsS = turns.map(({manoeuvre}) => {
    const middle = sampleOf(timeline, manoeuvre);
    const fastestDeg = Math.max(
      ...[middle - 1, middle, middle + 1].map(i =>
        Math.abs(courseDeg[i + 1] - courseDeg[i - 1]),
      ),
    );
    return (manoeuvre.angleDeg / fastestDeg) * 2 * stepS;
  });
  return Math.max(TURN_S.sharp, Math.round(median(swingsS) / 2));
};

/** Every turn costs something. The fault is what they cost beyond a good one. */
const inTurns = (facts: Case, topic: 'tacks' | 'gybes'): Cost[] => {
  const turns = timedTurns(facts, topic);
  const worst = bestOf(turns, ({lossS}) => lossS);
  if (!worst) {
    return [];
  }
  const rest = turns.filter(turn => turn !== worst).map(({lossS}) => lossS);
  const {mean: restS, deviation} = spreadOf(rest);
  const meanS = sumOf(turns, ({lossS}) => lossS) / turns.length;
  const goodS = goodTurnS(facts, turns);
  if (
    turns.length >= MIN_TURNS &&
    meanS >= goodS + TURN_S.slowBy &&
    restS - goodS > (SLOW_ERRORS * deviation) / Math.sqrt(rest.length)
  ) {
    const eachS = Math.round(meanS);
    const values = {count: turns.length, each: eachS, good: goodS};
    const id = topic === 'tacks' ? 'race.slowTacks' : 'race.slowGybes';
    return [
      cost(
        topic,
        id,
        turns.length * (eachS - goodS),
        values,
        evidenceOf(facts, turns),
      ),
    ];
  }
  const usualS = Math.max(restS || 0, TURN_S.sharp);
  const id = topic === 'tacks' ? 'race.badTack' : 'race.badGybe';
  return worst.lossS - usualS >= Math.max(LEAST_COST_S, 2.5 * (deviation || 0))
    ? [
        cost(
          topic,
          id,
          worst.lossS - usualS,
          {turnAt: worst.manoeuvre.t},
          evidenceOf(facts, [worst], worst.manoeuvre),
        ),
      ]
    : [];
};

const atRoundings = (facts: Case): Cost[] =>
  facts.roundings.flatMap(({loss, ...mark}, i) =>
    loss
      ? cost(
          'rounding',
          'race.slowRounding',
          loss.lossS,
          {mark: i + 1, minKn: loss.minSogKn},
          evidenceOf(facts, [loss], mark),
        )
      : [],
  );

const inIncidents = (facts: Case): Cost[] =>
  facts.legs.flatMap(leg =>
    leg.incidents.map(incident => {
      const {kind, lossS, turns, usualKn, minSogKn: minKn} = incident;
      const values = {...nameOf(leg), turns, usualKn, minKn};
      return cost(
        kind,
        `race.${kind}`,
        lossS,
        values,
        evidenceOf(facts, [incident]),
      );
    }),
  );

/** All that cost more than noise, the dearest first. */
export const costsOf = (facts: Case): Cost[] =>
  [
    ...atTheStart(facts),
    ...inIncidents(facts),
    ...atLaylines(facts),
    ...onTheWrongSide(facts),
    ...atRoundings(facts),
    ...inTurns(facts, 'tacks'),
    ...inTurns(facts, 'gybes'),
  ]
    .filter(
      ({topic, lossS}) =>
        lossS >= (topic === 'start' ? LEAST_AT_START_S : LEAST_COST_S),
    )
    .sort((a, b) => b.lossS - a.lossS);
