import {isoTime} from '../time';
import {compassDeg} from '../wind';
import {lossesTo} from './losses';
import {sideBySide} from './sideBySide';
import type {Fleet, FleetRace} from './types';

const raceReportOf = (race: FleetRace, firstId: string) => {
  const {gunT, source, marks, finish, legs, starters} = race;
  const first = starters.find(({boat}) => boat.id === firstId);
  return {
    gunAt: isoTime(gunT),
    source,
    marks,
    finish,
    lastLegInDoubt: starters.some(one => one.race.lastLegInDoubt),
    boats: starters.map(starter => {
      const {boat, passages, finished} = starter;
      const {roundings, finish: last} = starter.race;
      const losses = first ? lossesTo(starter, first) : [];
      return {
        file: boat.id,
        roundings: [...roundings, ...(finished ? [] : [last])].map(
          ({t, ...place}) => ({t: isoTime(t), ...place}),
        ),
        finishAt: finished ? isoTime(last.t) : null,
        legs: passages.map(({durationS}, leg) => ({
          kind: legs[leg],
          durationS,
          lossS: losses.at(leg)?.lossS ?? null,
          explained: losses.at(leg)?.isExplained ?? false,
        })),
        standing: starter.standing,
      };
    }),
  };
};

/** A fleet as JSON. Each boat is held against the one that `firstId` names. */
export const fleetReportOf = (fleet: Fleet, firstId: string) => {
  const {boats, leftOut, wind, otherWind, races} = fleet;
  const first = boats.find(({id}) => id === firstId);
  return {
    wind: wind && {
      fromDeg: wind.fromDeg,
      source: wind.source,
      sure: wind.sure,
      otherFromDeg: otherWind?.fromDeg ?? null,
    },
    windSeries: (wind?.series ?? []).map(({t, fromDeg}) => ({
      t: isoTime(t),
      fromDeg: compassDeg(fromDeg),
    })),
    boats: boats.map(boat => ({
      file: boat.id,
      clockShiftMs: boat.clockShiftMs,
      sideBySide: (first && first !== boat
        ? sideBySide(boat.sail, first.sail)
        : []
      ).map(({pointOfSail, durationS, fasterKn, higherDeg}) => ({
        pointOfSail,
        durationS,
        fasterKn,
        higherDeg,
      })),
    })),
    leftOut: leftOut.map(({id, why}) => ({file: id, why})),
    races: races.map(race => raceReportOf(race, firstId)),
  };
};
