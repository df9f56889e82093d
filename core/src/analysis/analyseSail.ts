import {
  findTurns,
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
    races: findRaces(sailing, spells, edits),
  };
};

/** Everything that a track tells about a sail; `null` if no usable fix is left after the trim. */
export const analyseSail = (
  recorded: Track,
  edits: Partial<SailEdits> = {},
): AnalysedSail | null => {
  const track = cleanTrack(
    edits.trim ? sliceTrack(recorded, edits.trim) : recorded,
  );
  const {motoring = []} = edits;
  const totals = sailTotals(track, motoring);
  if (!totals) {
    return null;
  }
  const timeline = timelineOf(track);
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
  const candidates = findWinds(timeline, spells, turns, edits).map(wind => ({
    ...sail,
    ...sailingIn(timeline, spells, turns, wind, edits),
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
