import type {AnalysedSail} from '../../analysis';
import {wasOver} from '../aboutStart';
import type {Finding} from '../finding';
import {measureRaces} from '../race/measureRaces';
import {costsOf} from './costs';
import {praiseOf} from './praise';
import {type Case, evidenceOf, remark, startEvidence} from './remark';
import type {RaceDebrief, RaceInFleet, Topic, Verdict} from './types';

const MAX_COSTS = 3;

const standingOf = ({boats, places}: RaceInFleet): Finding | null =>
  places.length > 1
    ? {
        id: 'race.places',
        values: {boats, first: places[0], last: places[places.length - 1]},
      }
    : null;

/** That costs the race, and not a number of seconds. */
const stayedOver = ({
  start: {lineDistAtGunM, restart},
}: Case): Finding | null =>
  lineDistAtGunM !== null && wasOver({lineDistAtGunM}) && !restart
    ? {id: 'race.stayedOver', values: {distanceM: -lineDistAtGunM}}
    : null;

const verdictOf = (all: Case, praisedLast: Topic | null): Verdict => {
  const isInDoubt = all.race.lastLegInDoubt;
  const facts = isInDoubt
    ? {
        ...all,
        legs: all.legs.slice(0, -1),
        roundings: all.roundings.slice(0, -1),
      }
    : all;
  const costs = costsOf(facts);
  const over = stayedOver(facts);
  const startSeen =
    (facts.start.lineDistAtGunM ?? facts.fleet?.startBehindS ?? null) !== null;
  const {topic, evidence} = costs.at(0) ?? {
    topic: over ? ('start' as const) : ('speed' as const),
    evidence: over ? startEvidence(facts) : evidenceOf(facts, [facts.race]),
  };
  return {
    costs: costs.slice(0, MAX_COSTS),
    noCosts:
      costs.length > 0 || over
        ? null
        : {id: 'race.noCosts', values: {startSeen}},
    unjudged: isInDoubt ? {id: 'race.unjudged', values: {}} : null,
    wentWell: praiseOf(facts, costs, praisedLast),
    practise: remark(topic, `practise.${topic}`, {}, evidence),
    standing: over ?? (facts.fleet && standingOf(facts.fleet)),
  };
};

/** Each of a whole sail's races, measured and judged. `inFleet` goes by the same index. */
export const debriefRaces = (
  sail: AnalysedSail,
  inFleet: (RaceInFleet | null)[] = [],
): RaceDebrief[] => {
  const {timeline} = sail;
  const day = measureRaces(sail);
  let praised: Topic | null = null;
  return day.map((figures, i) => {
    const verdict = verdictOf(
      {...figures, timeline, fleet: inFleet[i] ?? null},
      praised,
    );
    praised = verdict.wentWell.topic;
    return {...figures, verdict};
  });
};
