import {isoTime} from '../time';
import {compassDeg} from '../wind';
import type {AnalysedSail} from './types';

/** Goes up whenever the same track would give other figures, so that stored ones are redone. */
export const ANALYSIS_VERSION = 1;

const timed = <Item extends {t: number}>({t, ...rest}: Item) => ({
  t: isoTime(t),
  ...rest,
});

/** An analysed sail as JSON: what the command prints, and what is uploaded and exported. */
export const reportOf = ({wind, starts, ...sail}: AnalysedSail) => ({
  startedAt: sail.startedAt,
  endedAt: sail.endedAt,
  points: sail.points,
  durationS: sail.durationS,
  distanceNm: sail.distanceNm,
  maxSogKn: sail.maxSogKn,
  analysis: {
    version: ANALYSIS_VERSION,
    wind: wind && {fromDeg: wind.fromDeg, source: wind.source},
    windSeries: (wind?.series ?? []).map(({t, fromDeg}) =>
      timed({t, fromDeg: compassDeg(fromDeg)}),
    ),
    manoeuvres: sail.manoeuvres.map(timed),
    legs: sail.legs.map(leg => ({
      side: leg.side,
      pointOfSail: leg.pointOfSail,
      startedAt: isoTime(leg.t),
      durationS: leg.durationS,
      avgSogKn: leg.avgSogKn,
      vmgKn: leg.vmgKn,
      windAngleDeg: leg.windAngleDeg,
    })),
    shifts: sail.shifts.map(timed),
    tacks: sail.tacks,
    gybes: sail.gybes,
    starts,
    start: starts.at(0) ?? null,
  },
});

export type SailReport = ReturnType<typeof reportOf>;
export type Analysis = SailReport['analysis'];
