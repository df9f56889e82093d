import {
  analyseSail,
  type MarkedRace,
  type Race,
  type SailEdits,
} from '@sailtrack/core/analysis';
import {bestOf} from '@sailtrack/core/maths';
import {isSameStart} from '@sailtrack/core/start';
import {isoTime} from '@sailtrack/core/time';
import type {Track} from '@sailtrack/core/track';
import sortBy from 'lodash/sortBy';
import type {TimeRange} from '../../ui/charts/playhead';

/** A race on the screen, found or marked. */
export interface Draft {
  /** Of the gun, each rounding and the finish. */
  times: number[];
  isRace: boolean;
  gunEntered: boolean;
}

/** The edits to save, and the races that they give. A race that is left alone is not stored, so it gains from a better wind or a later release. */
export interface Corrections extends Required<
  Pick<SailEdits, 'starts' | 'markedRaces'>
> {
  drafts: Draft[];
}

/** Two moments of a race stay this far apart. */
const APART_MS = 5000;

export const spanOfDraft = ({times}: Draft): TimeRange => ({
  fromMs: times[0],
  toMs: times[times.length - 1],
});

const timesOf = ({gun, roundings, finish}: Race) =>
  [gun, ...roundings, finish].map(({t}) => t);

const inOrder = (drafts: Draft[]) => sortBy(drafts, ({times}) => times[0]);

const isMarkOf = (draft: Draft) => (marked: MarkedRace) => {
  const {fromMs, toMs} = spanOfDraft(draft);
  return (
    marked.isRace === draft.isRace &&
    Date.parse(marked.from) < toMs &&
    fromMs < Date.parse(marked.to)
  );
};

export const isCorrected = ({markedRaces}: Corrections, draft: Draft) =>
  markedRaces.some(isMarkOf(draft));

export const correctionsOf = (
  races: Race[],
  {starts, markedRaces = []}: SailEdits,
): Corrections => ({
  starts,
  markedRaces,
  drafts: inOrder([
    ...races.map(race => ({
      times: timesOf(race),
      isRace: true,
      gunEntered: race.source === 'entered',
    })),
    ...markedRaces
      .filter(({isRace}) => !isRace)
      .map(({from, to}) => ({
        times: [from, to].map(Date.parse),
        isRace: false,
        gunEntered: false,
      })),
  ]),
});

/** With the draft at `index` changed or, past the end, added. A start that has its gun moves with it. */
export const withDraft = (
  {drafts, starts, markedRaces}: Corrections,
  index: number,
  draft: Draft,
): Corrections => {
  const former = drafts[index] ?? draft;
  const [from, ...roundings] = draft.times.map(isoTime);
  const to = roundings.pop()!;
  const {isRace, gunEntered} = draft;
  return {
    drafts: inOrder([...drafts.filter(other => other !== former), draft]),
    starts: starts.map(start =>
      Date.parse(start.gunAt) === former.times[0]
        ? {...start, gunAt: from}
        : start,
    ),
    markedRaces: [
      ...markedRaces.filter(marked => !isMarkOf(former)(marked)),
      {from, roundings, to, isRace, gunEntered},
    ],
  };
};

/** Where one moment of a race may go: between its neighbours, in this race or the next. */
export const roomFor = (
  {drafts}: Corrections,
  draft: Draft,
  moment: number,
  day: TimeRange,
): TimeRange => {
  const t = draft.times[moment];
  const times = drafts.filter(({isRace}) => isRace).flatMap(race => race.times);
  return {
    fromMs: Math.min(
      t,
      Math.max(
        day.fromMs,
        ...times.filter(other => other < t).map(other => other + APART_MS),
      ),
    ),
    toMs: Math.max(
      t,
      Math.min(
        day.toMs,
        ...times.filter(other => other > t).map(other => other - APART_MS),
      ),
    ),
  };
};

/** A race through the middle of the longest time that has none. */
export const newDraft = (
  {drafts}: Corrections,
  day: TimeRange,
): Draft | null => {
  const spans = drafts.filter(({isRace}) => isRace).map(spanOfDraft);
  const free = [...spans, {fromMs: day.toMs}].map(({fromMs}, i) => [
    spans[i - 1]?.toMs ?? day.fromMs,
    fromMs,
  ]);
  const [fromMs, toMs] = bestOf(free, ([from, to]) => to - from)!;
  const marginMs = Math.round((toMs - fromMs) / 10);
  return marginMs < APART_MS
    ? null
    : {
        times: [fromMs + marginMs, toMs - marginMs],
        isRace: true,
        gunEntered: false,
      };
};

/** With a rounding halfway along a leg; `null` if the leg is too short for one. */
export const withRounding = (draft: Draft, leg: number): Draft | null => {
  const [fromMs, toMs] = draft.times.slice(leg);
  const times = [...draft.times, Math.round((fromMs + toMs) / 2)];
  return toMs - fromMs < 2 * APART_MS ? null : {...draft, times: sortBy(times)};
};

/** What only a new analysis can tell. */
export const readingsOf = (track: Track, saved: SailEdits) => {
  const without = ({starts, markedRaces}: Corrections, draft: Draft) => ({
    ...saved,
    starts,
    markedRaces: markedRaces.filter(marked => !isMarkOf(draft)(marked)),
  });
  const racesUnder = (edits: SailEdits) =>
    analyseSail(track, edits)?.races ?? [];
  return {
    undone: (corrections: Corrections, draft: Draft): Corrections => {
      const edits = without(corrections, draft);
      return correctionsOf(racesUnder(edits), edits);
    },
    /** The course that the track shows from a draft's gun; `null` if it shows none. */
    fromGun: (corrections: Corrections, draft: Draft): Draft | null => {
      const edits = without(corrections, draft);
      const [gunMs] = draft.times;
      const starts = [
        ...edits.starts.filter(({gunAt}) => !isSameStart(gunAt, gunMs)),
        {gunAt: isoTime(gunMs)},
      ];
      const markedRaces = edits.markedRaces.filter(({isRace}) => isRace);
      const race = racesUnder({...edits, starts, markedRaces}).find(
        ({gun}) => gun.t === gunMs,
      );
      const next = corrections.drafts.find(
        other => other.isRace && other.times[0] > gunMs,
      );
      return race && race.finish.t < (next?.times[0] ?? Infinity)
        ? {...draft, times: timesOf(race)}
        : null;
    },
  };
};
