import {bestOf, sumOf} from '../../maths';
import {wasOver} from '../aboutStart';
import {around} from '../race/pace';
import {AT_MARK_S} from '../race/turns';
import {sideShift, timedTurns, TURN_S} from './costs';
import {type Case, evidenceOf, nameOf, remark, startEvidence} from './remark';
import type {Cost, Remark, Topic} from './types';

const LEAST_GAIN_S = 10;
/** A good start is this prompt, at this share of full speed. */
const GOOD_START = {withinS: 3, share: 0.85};
const MIN_TURNS = 3;
const MIN_MARKS = 2;
/** A rounding that costs no more kept its speed. */
const CLEAN_ROUNDING_S = 3;

const rightSide = (facts: Case): Remark[] =>
  facts.legs.flatMap((leg, i) => {
    const {paid, lostS} = facts.fleet?.legs[i] ?? {};
    const shift = sideShift(facts, leg);
    if (paid) {
      return lostS === 0 && leg.side === paid.side
        ? remark(
            'side',
            'race.sidePaid',
            {...nameOf(leg), side: paid.side, seconds: Math.round(paid.gainS)},
            evidenceOf(facts, [leg]),
          )
        : [];
    }
    return shift && -shift.lossS >= LEAST_GAIN_S
      ? remark(
          'side',
          'race.rightSide',
          {
            nth: leg.nth,
            degrees: Math.abs(shift.deltaDeg),
            side: shift.side,
            seconds: -shift.lossS,
          },
          evidenceOf(facts, [leg], shift),
        )
      : [];
  });

const goodStart = (facts: Case): Remark[] => {
  const {secondsLate, lineDistAtGunM, speedAtGunKn, fullSpeedKn} = facts.start;
  if (lineDistAtGunM === null) {
    return (facts.fleet?.startBehindS ?? Infinity) <= GOOD_START.withinS
      ? [remark('start', 'race.frontRow', {}, startEvidence(facts))]
      : [];
  }
  return !wasOver({lineDistAtGunM}) &&
    (secondsLate ?? Infinity) <= GOOD_START.withinS &&
    speedAtGunKn >= GOOD_START.share * fullSpeedKn
    ? [
        remark(
          'start',
          'race.goodStart',
          {seconds: Math.max(1, Math.ceil(secondsLate!)), sogKn: speedAtGunKn},
          startEvidence(facts),
        ),
      ]
    : [];
};

const goodTurns = (facts: Case, topic: 'tacks' | 'gybes'): Remark[] => {
  const turns = timedTurns(facts, topic);
  const eachS = Math.round(sumOf(turns, ({lossS}) => lossS) / turns.length);
  const made = sumOf(facts.legs, leg => leg[topic]);
  return turns.length >= Math.max(MIN_TURNS, made / 2) &&
    eachS <= TURN_S.sharp + 1
    ? [
        remark(
          topic,
          topic === 'tacks' ? 'race.goodTacks' : 'race.goodGybes',
          {seconds: Math.max(1, eachS), cheap: eachS < 1},
          evidenceOf(facts, turns),
        ),
      ]
    : [];
};

const goodLaylines = (facts: Case): Remark[] => {
  const beats = facts.legs.slice(0, -1).filter(({beat}) => beat);
  return beats.length >= MIN_MARKS &&
    beats.every(({beat}) => beat!.overstoodM === 0)
    ? [remark('layline', 'race.goodLaylines', {}, evidenceOf(facts, beats))]
    : [];
};

const goodRoundings = (facts: Case): Remark[] => {
  const {roundings, legs, timeline, race} = facts;
  return roundings.length >= MIN_MARKS &&
    legs.every(({incidents}) => incidents.length === 0) &&
    roundings.every(
      ({recoveryS, loss}) =>
        recoveryS !== null && (loss?.lossS ?? 0) <= CLEAN_ROUNDING_S,
    )
    ? [
        remark(
          'rounding',
          'race.goodRoundings',
          {},
          evidenceOf(
            facts,
            legs
              .slice(1)
              .map(({from}) =>
                around(timeline, from, [-AT_MARK_S, AT_MARK_S], race),
              ),
            roundings[0],
          ),
        ),
      ]
    : [];
};

const fastestLeg = (facts: Case): Remark => {
  const leg = bestOf(facts.legs, ({avgSogKn}) => avgSogKn)!;
  return remark(
    'speed',
    'race.fastestLeg',
    {...nameOf(leg), sogKn: leg.avgSogKn},
    evidenceOf(facts, [leg]),
  );
};

/** The rarest thing that was done well: never one that cost time elsewhere in the race, and if it can be, not the last race's again. */
export const praiseOf = (
  facts: Case,
  costs: Cost[],
  praisedLast: Topic | null,
): Remark => {
  const good = [
    ...rightSide(facts),
    ...goodStart(facts),
    ...goodTurns(facts, 'tacks'),
    ...goodRoundings(facts),
    ...goodLaylines(facts),
    ...goodTurns(facts, 'gybes'),
  ].filter(({topic}) => costs.every(cost => cost.topic !== topic));
  return (
    good.find(({topic}) => topic !== praisedLast) ??
    good.at(0) ??
    fastestLeg(facts)
  );
};
