import {cosDeg} from '../geo';
import {bestOf, sumOf} from '../maths';
import {SECOND_MS} from '../time';
import {firstIndexFrom} from '../track';
import {RUNGS} from './passages';
import type {FleetRace, Passage, Rival, Starter} from './types';

export const CAUSES = ['speed', 'route', 'manoeuvres'] as const;
export type Cause = (typeof CAUSES)[number];

/** Whole seconds lost; negative when gained. The causes add up to the total. */
export type Loss = Record<Cause | 'total', number>;

/** A part of the route's loss. `side` is a different side of the course, and `route` is distance that nothing explains. */
export interface RoutePart {
  reason: 'start' | 'overstanding' | 'angle' | 'side' | 'route';
  lossS: number;
}

export interface LegLoss {
  lossS: Loss;
  /** Behind at the end of the leg: the sum of the totals so far. */
  gapS: number;
  /** They add up to the route's loss. */
  route: RoutePart[];
  /** `false` where a track has too few positions: only the total holds then. */
  isExplained: boolean;
}

/** A start or a layline that cost less is not worth telling from the rest. */
const MIN_PART_S = 5;
/** The angle is the reason if it explains this much, and the side if the angle leaves this much. */
const MOSTLY = 0.6;
/** Boats took different sides if this share of the leg's length lay between them, on average. */
const SPLIT_SHARE = 0.12;
/** A few tacks tell a boat's angle to the wind no better than this. */
const CLEAR_ANGLE_DEG = 2;

const sailingS = ({durationS, manoeuvresS}: Passage) => durationS - manoeuvresS;

/** Rounds each part, then moves the one that rounding changed most until they add up. */
const inWholeSeconds = (total: number, exact: Record<Cause, number>): Loss => {
  const loss = {total, ...exact};
  CAUSES.forEach(cause => (loss[cause] = Math.round(exact[cause]) + 0));
  const short = total - sumOf(CAUSES, cause => loss[cause]);
  loss[bestOf(CAUSES, cause => short * (exact[cause] - loss[cause]))!] += short;
  return loss;
};

const angleLossS = (own: Passage, other: Passage) => {
  const [a, b] = [own.angleDeg, other.angleDeg];
  return a !== null && b !== null && Math.abs(a - b) >= CLEAR_ANGLE_DEG
    ? sailingS(other) * (cosDeg(b) / cosDeg(a) - 1)
    : 0;
};

const reasonFor = (
  lossS: number,
  own: Passage,
  other: Passage,
): RoutePart['reason'] => {
  if (Math.abs(lossS) < MIN_PART_S) {
    return 'route';
  }
  const share = angleLossS(own, other) / lossS;
  if (share >= MOSTLY) {
    return 'angle';
  }
  const isSplit = Math.abs(own.rightShare - other.rightShare) >= SPLIT_SHARE;
  return isSplit && 1 - share >= MOSTLY ? 'side' : 'route';
};

const partsOf = (routeS: number, own: Passage, other: Passage): RoutePart[] => {
  const measured = (
    [
      {
        reason: 'start',
        lossS: Math.round(own.behindS) - Math.round(other.behindS),
      },
      {reason: 'overstanding', lossS: own.overstoodS - other.overstoodS},
    ] as const
  ).filter(({lossS}) => Math.abs(lossS) >= MIN_PART_S);
  const lossS = routeS - sumOf(measured, part => part.lossS);
  return [...measured, {reason: reasonFor(lossS, own, other), lossS}];
};

/**
 * Without its manoeuvres, a leg's time is its distance over its speed. So the rest of a difference
 * is partly distance, which is the route, and partly speed.
 */
const lossOn = (own: Passage, other: Passage) => {
  const total = Math.round(own.durationS - other.durationS);
  const manoeuvres = own.manoeuvresS - other.manoeuvresS;
  const meanPace = sumOf([own, other], p => sailingS(p) / (p.routeM || 1)) / 2;
  const route = (own.routeM - other.routeM) * meanPace;
  const speed = total - manoeuvres - route;
  const lossS = inWholeSeconds(total, {speed, route, manoeuvres});
  return {lossS, route: partsOf(lossS.route, own, other)};
};

const sharedLegs = (boat: Rival, rival: Rival) =>
  boat.passages
    .slice(0, rival.passages.length)
    .map((own, leg) => ({own, other: rival.passages[leg]}));

/** What a boat lost to a rival on each leg that both completed. */
export const lossesTo = (boat: Rival, rival: Rival): LegLoss[] =>
  sharedLegs(boat, rival)
    .filter(({own}) => !own.isInDoubt)
    .map(({own, other}) => ({
      ...lossOn(own, other),
      isExplained: !own.isPatchy && !other.isPatchy,
      gapS: Math.round((own.endT - other.endT) / SECOND_MS),
    }));

export const totalLoss = (legs: LegLoss[]): Loss => {
  const sum = (part: keyof Loss) => sumOf(legs, ({lossS}) => lossS[part]);
  return {
    total: sum('total'),
    speed: sum('speed'),
    route: sum('route'),
    manoeuvres: sum('manoeuvres'),
  };
};

/** How long after the rival a boat reached each rung of the course, at the time that she did. */
export const gapSeries = (
  {gunT}: FleetRace,
  boat: Rival,
  rival: Rival,
): {t: number; gapS: number}[] => {
  const legs = sharedLegs(boat, rival);
  return [
    {t: gunT, gapS: legs[0].own.behindS - legs[0].other.behindS},
    ...legs.flatMap(({own, other}) =>
      Array.from(own.rungsT, (t, rung) => ({
        t,
        gapS: (t - other.rungsT[rung]) / SECOND_MS,
      })),
    ),
  ];
};

/** The leader first. Boats are ranked by the last rung that they had reached, and by who reached it first. */
export const orderAt = ({starters}: FleetRace, tMs: number): Starter[] =>
  starters
    .map(starter => {
      const {passages} = starter;
      const racing = passages.findIndex(({endT}) => endT > tMs);
      const leg = racing < 0 ? passages.length - 1 : racing;
      const rungs = leg * RUNGS + firstIndexFrom(passages[leg].rungsT, tMs + 1);
      const last = Math.max(0, rungs - 1);
      const since = passages[Math.floor(last / RUNGS)].rungsT[last % RUNGS];
      return {starter, rungs, since};
    })
    .sort((a, b) => b.rungs - a.rungs || a.since - b.since)
    .map(({starter}) => starter);
