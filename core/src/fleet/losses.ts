import {RAD_PER_DEG} from '../geo';
import {bestOf, sumOf} from '../maths';
import {SECOND_MS} from '../time';
import {firstIndexFrom} from '../track';
import {RUNGS} from './passages';
import type {FleetRace, Passage, Rival, Starter} from './types';

export const CAUSES = ['speed', 'route', 'manoeuvres'] as const;
export type Cause = (typeof CAUSES)[number];

/** Whole seconds lost; negative when gained. The causes add up to the total. */
export type Loss = Record<Cause | 'total', number>;

/** What explains most of a route's loss. `side` is a different side of the course. */
export type RouteReason = 'start' | 'overstanding' | 'angle' | 'side' | null;

export interface LegLoss {
  lossS: Loss;
  /** Behind at the end of the leg: the sum of the totals so far. */
  gapS: number;
  routeReason: RouteReason;
}

/** A reason is named only if it explains this much of the route's loss. */
const MOSTLY = 0.6;
/** Boats took different sides if this share of the leg's length lay between them, on average. */
const SPLIT_SHARE = 0.12;

const sailingS = ({durationS, manoeuvresS}: Passage) => durationS - manoeuvresS;

/** Rounds each part, then moves the one that rounding changed most until they add up. */
const inWholeSeconds = (total: number, exact: Record<Cause, number>): Loss => {
  const loss = {total, ...exact};
  CAUSES.forEach(cause => (loss[cause] = Math.round(exact[cause]) + 0));
  const short = total - sumOf(CAUSES, cause => loss[cause]);
  loss[bestOf(CAUSES, cause => short * (exact[cause] - loss[cause]))!] += short;
  return loss;
};

const reasonFor = (
  routeS: number,
  own: Passage,
  other: Passage,
): RouteReason => {
  const secant = (deg: number) => 1 / Math.cos(deg * RAD_PER_DEG);
  const explained = {
    start: own.behindS - other.behindS,
    overstanding: own.overstoodS - other.overstoodS,
    angle:
      own.angleDeg === null || other.angleDeg === null
        ? 0
        : sailingS(other) * (secant(own.angleDeg) / secant(other.angleDeg) - 1),
  };
  const reasons = Object.keys(explained) as (keyof typeof explained)[];
  const share = (reason: keyof typeof explained) => explained[reason] / routeS;
  const best = bestOf(reasons, share)!;
  if (share(best) >= MOSTLY) {
    return best;
  }
  const isSplit = Math.abs(own.rightShare - other.rightShare) >= SPLIT_SHARE;
  return isSplit && 1 - sumOf(reasons, share) >= MOSTLY ? 'side' : null;
};

/**
 * Without its manoeuvres, a leg's time is its distance over its speed. So the rest of a difference
 * is partly distance, which is the route, and partly speed.
 */
const lossOn = (own: Passage, other: Passage) => {
  const total = Math.round(own.durationS - other.durationS);
  const manoeuvres = own.manoeuvresS - other.manoeuvresS;
  const meanM = sumOf([own, other], p => sailingS(p) * p.speedMps) / 2;
  const speed = meanM / own.speedMps - meanM / other.speedMps;
  const route = total - manoeuvres - speed;
  return {
    lossS: inWholeSeconds(total, {speed, route, manoeuvres}),
    routeReason: reasonFor(route, own, other),
  };
};

const sharedLegs = (boat: Rival, rival: Rival) =>
  boat.passages
    .slice(0, rival.passages.length)
    .map((own, leg) => ({own, other: rival.passages[leg]}));

/** What a boat lost to a rival on each leg that both completed. */
export const lossesTo = (boat: Rival, rival: Rival): LegLoss[] =>
  sharedLegs(boat, rival).map(({own, other}) => ({
    ...lossOn(own, other),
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
