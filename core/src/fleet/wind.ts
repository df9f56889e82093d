import {directionDeg, meanDirectionDeg, RAD_PER_DEG, wrap180} from '../geo';
import {bestOf, sumOf} from '../maths';
import {SECOND_MS} from '../time';
import type {Timeline} from '../timeline';
import {firstIndexFrom} from '../track';
import {compassDeg, meanWindDeg, type Wind, windThrough} from '../wind';
import {inTurn, type Pauses} from './steps';

/** What one boat alone made of the wind: one that is sure, two that fit, or none. */
export interface Witness {
  timeline: Timeline;
  winds: Wind[];
}

interface Reading {
  fromDeg: number;
  weight: number;
  /** The boat's course, to the right of that wind. */
  offDeg: number;
}

const TICK_MS = 30 * SECOND_MS;
/** Winds this close are one wind, seen from different boats. */
const SAME_WIND_DEG = 75;
const POINT_DEG = 15;
/** A boat's course follows the wind only on a beat. Off it, her wind is a guess from her last turns. */
const BEATING_DEG = 70;
const OFF_THE_WIND_WEIGHT = 0.1;
/** Any deeper, a boat points at the mark, whatever the wind. */
const RUNNING_DEG = {from: 120, to: 160};
/** A reading this far from the mean counts for half. */
const STRAY_DEG = 10;

export const isLike = (wind: Wind, deg: number) =>
  Math.abs(wrap180(wind.fromDeg - deg)) <= SAME_WIND_DEG;

const meanOf = (readings: Reading[], weightOf: (item: Reading) => number) =>
  directionDeg(
    sumOf(readings, r => weightOf(r) * Math.sin(r.fromDeg * RAD_PER_DEG)),
    sumOf(readings, r => weightOf(r) * Math.cos(r.fromDeg * RAD_PER_DEG)),
  );

const agreedDeg = (readings: Reading[]): number => {
  const roughDeg = meanOf(readings, ({weight}) => weight);
  return meanOf(
    readings,
    ({fromDeg, weight}) =>
      weight / (1 + (wrap180(fromDeg - roughDeg) / STRAY_DEG) ** 2),
  );
};

/** Boats that run on opposite gybes at one time have the wind between them, which no boat alone can see. */
const betweenGybes = (readings: Reading[], ticks: number): Reading[] => {
  const gybes = [1, -1].map(side =>
    readings
      .filter(
        ({offDeg}) =>
          side * offDeg > RUNNING_DEG.from && side * offDeg < RUNNING_DEG.to,
      )
      .map(({fromDeg, offDeg}) => fromDeg + offDeg),
  );
  const pairs = Math.min(...gybes.map(({length}) => length));
  if (pairs < ticks) {
    return [];
  }
  const fromDeg = meanDirectionDeg(gybes.map(meanDirectionDeg)) + 180;
  return [{fromDeg, offDeg: 180, weight: (2 * pairs) / ticks}];
};

/** Adds a boat's reading at each tick for which she was under way. */
const addReadings = (
  byTick: Map<number, Reading[]>,
  {t, courseDeg, spells}: Timeline,
  wind: Wind,
) => {
  for (const {from, to} of spells) {
    const firstMs = Math.ceil(t[from] / TICK_MS) * TICK_MS;
    for (let ms = firstMs; ms <= t[to]; ms += TICK_MS) {
      const fromDeg = wind.fromDegAt(ms);
      const offDeg = wrap180(courseDeg[firstIndexFrom(t, ms)] - fromDeg);
      const readings = byTick.get(ms) ?? [];
      readings.push({
        fromDeg,
        offDeg,
        weight: Math.abs(offDeg) < BEATING_DEG ? 1 : OFF_THE_WIND_WEIGHT,
      });
      byTick.set(ms, readings);
    }
  }
};

/** Instruments while a boat that has them was out, and otherwise the boats whose wind was near this. */
function* pooledWind(
  witnesses: Witness[],
  nearDeg: number,
): Pauses<Wind | null> {
  const measured = new Map<number, Reading[]>();
  const estimated = new Map<number, Reading[]>();
  yield* inTurn(witnesses, ({timeline, winds}) => {
    const wind = winds.find(one => isLike(one, nearDeg));
    if (wind) {
      addReadings(
        wind.source === 'instruments' ? measured : estimated,
        timeline,
        wind,
      );
    }
  });
  const ticks = [...new Map([...estimated, ...measured])]
    .sort(([a], [b]) => a - b)
    .map(([t, readings]) => {
      const around = [-1, 0, 1].map(i => estimated.get(t + i * TICK_MS) ?? []);
      const running = measured.has(t)
        ? []
        : betweenGybes(around.flat(), around.length);
      return {
        t,
        fromDeg: agreedDeg([...readings, ...running]),
        beating: 2 * sumOf(readings, ({weight}) => weight) > readings.length,
      };
    });
  const beats = ticks.filter(({beating}) => beating);
  return ticks.length > 0
    ? windThrough(
        ticks,
        measured.size > 0 ? 'instruments' : 'fleet',
        meanWindDeg(beats.length > 0 ? beats : ticks),
      )
    : null;
}

/** The fleet's one wind; or two that fit, the likelier first; or none. */
export function* fleetWinds(witnesses: Witness[]): Pauses<Wind[]> {
  const all = witnesses.flatMap(({winds}) => winds);
  const likelier = witnesses.flatMap(({winds}) => winds[0] ?? []);
  const measured = all.filter(({source}) => source === 'instruments');
  const sure = measured.length > 0 ? measured : all.filter(w => w.sure);
  const votes = (winds: Wind[], deg: number) =>
    winds.filter(wind => isLike(wind, deg)).length;
  // Boats that are unsure only break a tie: on one course they all make the same mistake.
  const favourite = (among: Wind[]) => {
    const pointDeg = bestOf(
      [
        ...new Set(
          among.map(w => Math.round(w.fromDeg / POINT_DEG) * POINT_DEG),
        ),
      ].sort((a, b) => a - b),
      deg => votes(sure, deg) + votes(likelier, deg) / (likelier.length + 1),
    );
    return pointDeg === null
      ? null
      : meanDirectionDeg(
          among.filter(wind => isLike(wind, pointDeg)).map(w => w.fromDeg),
        );
  };
  const firstDeg = favourite(all);
  if (firstDeg === null) {
    return [];
  }
  const otherDeg = favourite(all.filter(wind => !isLike(wind, firstDeg)));
  const isSure =
    measured.length > 0 ||
    votes(sure, firstDeg) > (otherDeg === null ? 0 : votes(sure, otherDeg));
  const winds: Wind[] = [];
  for (const deg of isSure || otherDeg === null
    ? [firstDeg]
    : [firstDeg, otherDeg]) {
    const wind = yield* pooledWind(witnesses, deg);
    winds.push(...(wind ? [{...wind, sure: isSure}] : []));
  }
  return winds;
}

/** It holds for all the time that any boat was out. */
export const enteredWind = (timelines: Timeline[], fromDeg: number): Wind => {
  const ends = timelines.flatMap(({t}) =>
    t.length > 0 ? [t[0], t[t.length - 1]] : [],
  );
  return windThrough(
    [Math.min(...ends), Math.max(...ends)].map(t => ({t, fromDeg})),
    'entered',
    compassDeg(fromDeg),
  );
};
