import type {FleetBoat, LiveStanding} from '@sailtrack/core/api/live';
import {NO_SIGNAL_MS} from '@sailtrack/core/limits';
import {type RaceFix, rank} from '@sailtrack/core/race';
import {isoTime, SECOND_MS} from '@sailtrack/core/time';
import {ANYONE, type RaceViewer, seesPosition} from '../access';
import {type ResultRow, toResult} from '../events/results';
import type {Race} from './race';

const PRIVATE = {
  t: null,
  lat: null,
  lon: null,
  sogKn: null,
  cogDeg: null,
  positionPrivate: true,
} as const;

const fixOf = ({t, lat, lon, sogKn, cogDeg}: RaceFix) => ({
  t: isoTime(t),
  lat,
  lon,
  sogKn,
  cogDeg,
});

export const fleetOf = (
  race: Race,
  viewer: RaceViewer,
  now: number,
): FleetBoat[] =>
  race.boats.map(boat => {
    const {boatId, sailNumber, heardAt, last} = boat;
    return {
      boatId,
      sailNumber,
      ...(last && seesPosition(viewer, boat, last) ? fixOf(last) : PRIVATE),
      noSignal: now - heardAt >= NO_SIGNAL_MS,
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
        race.boats.map(({boatId, progress, seen, retired}) => ({
          boatId,
          ...progress,
          seen,
          retired: !!retired,
        })),
      );
