import type {FleetBoat, LiveStanding} from '@sailtrack/core/api/live';
import {NO_SIGNAL_MS} from '@sailtrack/core/limits';
import {rank} from '@sailtrack/core/race';
import {isoTime, SECOND_MS} from '@sailtrack/core/time';
import {ANYONE, type RaceViewer, seesBoat, seesPosition} from '../access';
import {type ResultRow, toResult} from '../events/results';
import {contenderOf} from './judging';
import type {Race} from './race';

/** Never `noSignal`, which would tell when the phone was switched off, and so how far in the berth is. */
const PRIVATE = {
  t: null,
  lat: null,
  lon: null,
  sogKn: null,
  cogDeg: null,
  noSignal: false,
  positionPrivate: true,
} as const;

export const fleetOf = (
  race: Race,
  viewer: RaceViewer,
  now: number,
): FleetBoat[] =>
  race.boats
    .filter(boat => seesBoat(viewer, boat, race.event))
    .map(boat => {
      const {boatId, sailNumber, heardAt, last} = boat;
      if (!last || !seesPosition(viewer, boat, last)) {
        return {boatId, sailNumber, ...PRIVATE};
      }
      const {t, lat, lon, sogKn, cogDeg} = last;
      const noSignal = now - heardAt >= NO_SIGNAL_MS;
      return {
        boatId,
        sailNumber,
        t: isoTime(t),
        lat,
        lon,
        sogKn,
        cogDeg,
        noSignal,
      };
    });

const officialStandings = (
  {event, boats}: Race,
  results: ResultRow[],
): LiveStanding[] => {
  const rounded = new Map(
    boats.map(({boatId, progress}) => [boatId, progress.roundedAt.length]),
  );
  return results.map(row => {
    const {boatId, place, elapsedS, code} = toResult(row, ANYONE);
    const finishT =
      elapsedS && Date.parse(event.startsAt) + elapsedS * SECOND_MS;
    return {
      boatId,
      place,
      marksRounded: rounded.get(boatId) ?? 0,
      finishedAt: finishT ? isoTime(finishT) : undefined,
      code: code ?? undefined,
    };
  });
};

export const standingsOf = (race: Race): LiveStanding[] =>
  race.results
    ? officialStandings(race, race.results)
    : rank(
        race.event,
        race.boats
          .filter(boat => seesBoat(ANYONE, boat, race.event))
          .map(contenderOf),
      );
