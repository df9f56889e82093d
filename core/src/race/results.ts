import type {ResultCode} from '../limits';
import {SECOND_MS} from '../time';
import type {Standing} from './standings';

interface DraftResult {
  boatId: string;
  elapsedS: number | null;
  code: ResultCode | null;
}

type Outcome = Pick<Standing, 'boatId' | 'finishedAt' | 'retired'>;

/** In whole seconds. */
export const elapsedSince = (gunAt: string, finishedAt: string): number =>
  Math.round((Date.parse(finishedAt) - Date.parse(gunAt)) / SECOND_MS);

/**
 * Results for an officer to check, in the order of the standings. A boat that was not tracked
 * gets no code: it may well have finished.
 */
export const draftResults = (
  startsAt: string,
  standings: readonly Standing[],
  acceptedBoatIds: readonly string[],
): DraftResult[] => {
  const accepted = new Set(acceptedBoatIds);
  const tracked = standings.filter(({boatId}) => accepted.delete(boatId));
  const draft = ({boatId, finishedAt, retired}: Outcome): DraftResult => ({
    boatId,
    elapsedS: finishedAt ? elapsedSince(startsAt, finishedAt) : null,
    code: retired ? 'DNF' : null,
  });
  return [
    ...tracked.filter(({retired}) => !retired),
    ...[...accepted].map(boatId => ({boatId})),
    ...tracked.filter(({retired}) => retired),
  ].map(draft);
};

interface Unplaced {
  boatId: string;
  code: ResultCode | null;
  /** The boat whose place it shares. It holds only while that is the boat above. */
  tiedWith?: string;
}

/** Places in list order. Boats with a code go last, scored as entries plus one (racing rule A5.2). */
export const placeResults = <Row extends Unplaced>(
  rows: readonly Row[],
): (Row & {place: number})[] => {
  let place = 0;
  return [
    ...rows
      .filter(({code}) => !code)
      .map((row, i, placed) => {
        const isTied = i > 0 && row.tiedWith === placed[i - 1].boatId;
        place = isTied ? place : i + 1;
        return {...row, place};
      }),
    ...rows
      .filter(({code}) => code)
      .map(row => ({...row, place: rows.length + 1})),
  ];
};
