import type {FleetBoat, LiveStanding} from '@sailtrack/core/api/live';
import {NO_SIGNAL_MS} from '@sailtrack/core/limits';
import {type Circle, isHidden} from '@sailtrack/core/privacy';
import {rank} from '@sailtrack/core/race';
import {isoTime, SECOND_MS} from '@sailtrack/core/time';
import {NO_ONE} from '../access';
import {type ResultRow, toResult} from '../events/results';
import type {StoredPosition} from './positions';
import type {Race, RacingBoat} from './race';

export interface Audience {
  /** `null` for everyone who sends for no boat and is in no block. */
  viewerId: string | null;
  blockedIds: ReadonlySet<string>;
}

export const EVERYONE: Audience = {viewerId: null, blockedIds: NO_ONE};

/** The one rule for positions, live and in replay: the circles that cut them, or `null` for none at all. */
export const circlesAgainst = (
  {viewerId, blockedIds}: Audience,
  {ownerId, circlesBySender}: RacingBoat,
  {senderId, removed}: StoredPosition,
): Circle[] | null => {
  if (removed) {
    return null;
  }
  if (senderId === viewerId) {
    return [];
  }
  return blockedIds.has(senderId) || blockedIds.has(ownerId)
    ? null
    : (circlesBySender.get(senderId) ?? null);
};

const PRIVATE = {
  t: null,
  lat: null,
  lon: null,
  sogKn: null,
  cogDeg: null,
  positionPrivate: true,
} as const;

export const fleetOf = (
  race: Race,
  audience: Audience,
  now: number,
): FleetBoat[] =>
  race.boats.map(boat => {
    const {boatId, sailNumber, heardAt, last} = boat;
    const {t, lat, lon, sogKn, cogDeg} = last;
    const circles = circlesAgainst(audience, boat, last);
    return {
      boatId,
      sailNumber,
      ...(circles && !isHidden(last, circles)
        ? {t: isoTime(t), lat, lon, sogKn, cogDeg}
        : PRIVATE),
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
    const {boatId, place, elapsedS, code} = toResult(row, NO_ONE);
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
