import type {LiveStanding} from '@sailtrack/core/api/live';
import type {Registration} from '@sailtrack/core/api/registrations';
import type {Result} from '@sailtrack/core/api/results';
import type {ResultCode} from '@sailtrack/core/limits';
import {draftResults} from '@sailtrack/core/race';

export interface ResultRow extends Pick<
  Result,
  'boatId' | 'boatName' | 'sailNumber'
> {
  /** As typed. */
  elapsed: string;
  code: ResultCode | null;
  tiedWith?: string;
  /** Why the officer should look twice. */
  doubt?: 'untracked' | 'notSeenFinishing';
}

export interface ResultSources {
  startsAt: string;
  registrations: Registration[];
  standings: LiveStanding[];
  published: Result[];
}

/** What is published, if anything, and then every other accepted boat. */
export const firstRows = (
  {startsAt, registrations, standings, published}: ResultSources,
  clock: (durationS: number) => string,
): ResultRow[] => {
  const listed = new Set(published.map(({boatId}) => boatId));
  const rest = new Map(
    registrations
      .filter(
        ({boatId, status}) => status === 'accepted' && !listed.has(boatId),
      )
      .map(entry => [entry.boatId, entry]),
  );
  const drafts = draftResults(startsAt, standings, [...rest.keys()]).map(
    draft => {
      const {boatName, sailNumber, tracked} = rest.get(draft.boatId)!;
      const doubt: ResultRow['doubt'] = tracked
        ? 'notSeenFinishing'
        : 'untracked';
      return {
        ...draft,
        boatName,
        sailNumber,
        doubt: draft.elapsedS || draft.code ? undefined : doubt,
      };
    },
  );
  const official = published.map((row, i) => {
    const above = published[i - 1];
    return above?.place === row.place && !row.code
      ? {...row, tiedWith: above.boatId}
      : row;
  });
  return [...official, ...drafts].map(({elapsedS, code = null, ...row}) => ({
    ...row,
    code,
    elapsed: elapsedS ? clock(elapsedS) : '',
  }));
};

/** Moves a boat to a place of its own among those without a code. */
export const movedTo = (
  rows: ResultRow[],
  row: ResultRow,
  place: number,
): ResultRow[] => {
  const placed = rows.filter(other => other !== row && !other.code);
  placed.splice(place - 1, 0, {...row, tiedWith: undefined});
  return [...placed, ...rows.filter(({code}) => code)];
};
