import {
  findTurns,
  type Timeline,
  timelineOf,
  withoutStretches,
} from '../timeline';
import {cleanTrack, sliceTrack, type Track, trackTotals} from '../track';
import {enteredWind, estimateWind, windAnglesDeg} from '../wind';
import {findBoards} from './boards';
import {legSpansOf, measureLeg} from './legs';
import {countsOf, findManoeuvres, plainTurns} from './manoeuvres';
import {findShifts} from './shifts';
import {summariseStarts} from './starts';
import type {AnalysedSail, SailEdits} from './types';

type Seamanship = Pick<
  AnalysedSail,
  'timeline' | 'wind' | 'manoeuvres' | 'legs' | 'shifts'
>;

const readSailing = (
  timeline: Timeline,
  {windFromDeg = null, motoring = []}: Partial<SailEdits>,
): Seamanship => {
  const spells = withoutStretches(timeline, timeline.spells, motoring);
  const turns = findTurns(timeline, spells);
  const estimate =
    windFromDeg === null
      ? estimateWind(timeline, spells, turns)
      : enteredWind(timeline, turns, windFromDeg);
  if (!estimate) {
    return {
      timeline: {...timeline, anglesDeg: new Float64Array(0)},
      wind: null,
      manoeuvres: plainTurns(timeline, turns),
      legs: [],
      shifts: [],
    };
  }

  const {wind, pointing} = estimate;
  const anglesDeg = windAnglesDeg(timeline, spells, wind.fromDegAt);
  const sailing = {...timeline, anglesDeg, ...pointing};
  const boards = spells.flatMap(spell =>
    findBoards(timeline, anglesDeg, spell),
  );
  const legs = boards
    .flatMap(board => legSpansOf(sailing, board))
    .map(leg => measureLeg(sailing, leg));
  return {
    timeline: sailing,
    wind,
    manoeuvres: findManoeuvres(sailing, turns, boards),
    legs,
    shifts: findShifts(sailing, legs),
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
  const totals = trackTotals(track);
  if (!totals) {
    return null;
  }
  const timeline = timelineOf(track);
  const sailing = readSailing(timeline, edits);
  return {
    ...totals,
    track,
    span: {from: 0, to: timeline.t.length - 1},
    ...sailing,
    ...countsOf(sailing.manoeuvres),
    starts: summariseStarts(track, timeline, edits.starts ?? []),
  };
};
