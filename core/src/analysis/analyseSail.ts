import {
  findTurns,
  type Frame,
  type Span,
  type Timeline,
  timelineOf,
  type Turn,
  withoutStretches,
} from '../timeline';
import {cleanTrack, sliceTrack, type Track} from '../track';
import {
  alignedWind,
  findWinds,
  pointingIn,
  type Wind,
  windAnglesDeg,
} from '../wind';
import {findBoards} from './boards';
import {currentOver} from './current';
import {windKnOver} from './instruments';
import {legSpansOf, measureLeg} from './legs';
import {countsOf, findManoeuvres, plainTurns} from './manoeuvres';
import {findRaces} from './races/findRaces';
import {findShifts} from './shifts';
import {summariseStarts} from './starts';
import {sailTotals} from './totals';
import type {AnalysedSail, SailEdits} from './types';

/** All that depends on the wind. */
const sailingIn = (
  timeline: Timeline,
  spells: Span[],
  turns: Turn[],
  wind: Wind,
  edits: Partial<SailEdits>,
  ownWind = wind,
) => {
  const anglesDeg = windAnglesDeg(
    timeline,
    spells,
    alignedWind(timeline, turns, wind),
  );
  const sailing = {
    ...timeline,
    anglesDeg,
    ...pointingIn(timeline, turns, wind),
  };
  const boards = spells.flatMap(spell =>
    findBoards(timeline, anglesDeg, spell),
  );
  const legs = boards
    .flatMap(board => legSpansOf(sailing, board))
    .map(leg => measureLeg(sailing, leg));
  const manoeuvres = findManoeuvres(sailing, turns, boards);
  return {
    timeline: sailing,
    wind,
    current: currentOver(sailing, legs),
    ...countsOf(manoeuvres),
    manoeuvres,
    legs,
    shifts: findShifts(sailing, legs, wind),
    races: findRaces(sailing, ownWind, edits),
  };
};

/** The fixes that count: trimmed, then cleaned. */
export const keptTrack = (recorded: Track, {trim}: Partial<SailEdits>): Track =>
  cleanTrack(trim ? sliceTrack(recorded, trim) : recorded);

/** All that a kept track tells before the wind is known; `null` if it has no fix. Boats that are compared share a frame. */
export const prepareSail = (
  track: Track,
  edits: Partial<SailEdits>,
  frame?: Frame,
) => {
  const {motoring = []} = edits;
  const totals = sailTotals(track, motoring);
  if (!totals) {
    return null;
  }
  const timeline = timelineOf(track, frame);
  const span = {from: 0, to: timeline.t.length - 1};
  const spells = withoutStretches(timeline, timeline.spells, motoring);
  const turns = findTurns(timeline, spells);
  const sail = {
    ...totals,
    track,
    span,
    motoring,
    windKn: edits.windKn ?? windKnOver(timeline, span),
    starts: summariseStarts(track, timeline, edits.starts ?? []),
  };
  return {sail, timeline, spells, turns, edits};
};

export type PreparedSail = NonNullable<ReturnType<typeof prepareSail>>;

/**
 * The sail under the sure one of these winds. If none is, each gives a candidate. A boat in a fleet
 * reads her races by `ownWind`, as she would alone, so that her mistakes are not the others' too.
 */
export const sailUnder = (
  {sail, timeline, spells, turns, edits}: PreparedSail,
  winds: Wind[],
  ownWind?: Wind,
): AnalysedSail => {
  const candidates = winds.map(wind => ({
    ...sail,
    ...sailingIn(timeline, spells, turns, wind, edits, ownWind),
    candidates: [],
  }));
  return (
    candidates.find(({wind}) => wind.sure) ?? {
      ...sail,
      timeline: {...timeline, anglesDeg: new Float64Array(0)},
      wind: null,
      candidates,
      current: null,
      tacks: 0,
      gybes: 0,
      manoeuvres: plainTurns(timeline, turns),
      legs: [],
      shifts: [],
      races: [],
    }
  );
};

/** Everything that a track tells about a sail; `null` if no usable fix is left after the trim. */
export const analyseSail = (
  recorded: Track,
  edits: Partial<SailEdits> = {},
): AnalysedSail | null => {
  const prepared = prepareSail(keptTrack(recorded, edits), edits);
  if (!prepared) {
    return null;
  }
  const {timeline, spells, turns} = prepared;
  return sailUnder(prepared, findWinds(timeline, spells, turns, edits));
};
