import {isoTime} from '../time';
import {compassDeg} from '../wind';
import type {AnalysedSail, Race} from './types';

/** Goes up whenever the same track would give other figures, so that stored ones are redone. */
export const ANALYSIS_VERSION = 3;

const timed = <Item extends {t: number}>({t, ...rest}: Item) => ({
  t: isoTime(t),
  ...rest,
});

const raceReportOf = ({
  gun,
  finish,
  source,
  roundings,
  legs,
  lastLegInDoubt,
}: Race) => ({
  gunAt: isoTime(gun.t),
  finishAt: isoTime(finish.t),
  source,
  lastLegInDoubt,
  roundings: roundings.map(timed),
  legs: legs.map(({kind, t, durationS, distanceM}) => ({
    kind,
    startedAt: isoTime(t),
    durationS,
    distanceM,
  })),
});

const analysisOf = (
  {wind, starts, ...sail}: AnalysedSail,
  other?: AnalysedSail,
) => ({
  version: ANALYSIS_VERSION,
  wind: wind && {
    fromDeg: wind.fromDeg,
    source: wind.source,
    sure: wind.sure,
    otherFromDeg: other?.wind?.fromDeg ?? null,
  },
  windKn: sail.windKn,
  current: sail.current,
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
    windKn: leg.windKn,
    heelDeg: leg.heelDeg,
  })),
  shifts: sail.shifts.map(timed),
  tacks: sail.tacks,
  gybes: sail.gybes,
  starts,
  start: starts.at(0) ?? null,
  races: sail.races.map(raceReportOf),
});

/** An analysed sail as JSON, to print, upload or export. Where two winds fit, it has the likelier's analysis. */
export const reportOf = (sail: AnalysedSail) => ({
  startedAt: sail.startedAt,
  endedAt: sail.endedAt,
  points: sail.points,
  durationS: sail.durationS,
  distanceNm: sail.distanceNm,
  maxSogKn: sail.maxSogKn,
  analysis: analysisOf(sail.candidates[0] ?? sail, sail.candidates[1]),
});

export type SailReport = ReturnType<typeof reportOf>;
export type Analysis = SailReport['analysis'];
