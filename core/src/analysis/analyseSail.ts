import {wrap360} from '../geo';
import {rounded} from '../maths';
import {isoTime} from '../time';
import {cleanTrack, sliceTrack, type Track, trackTotals} from '../track';
import {findBoards} from './boards';
import {legSpansOf, measureLeg} from './legs';
import {findManoeuvres, plainTurns} from './manoeuvres';
import {type Motion, motionOf, withoutStretches} from './motion';
import {findShifts} from './shifts';
import {summariseStarts} from './starts';
import {findTurns} from './turns';
import type {Analysis, Manoeuvre, SailEdits, SailReport} from './types';
import {curveThrough, enteredWind, estimateWind, windAnglesDeg} from './wind';

/** Goes up whenever the same track would give other figures, so that stored ones are redone. */
export const ANALYSIS_VERSION = 1;

type Seamanship = Pick<
  Analysis,
  'wind' | 'windSeries' | 'manoeuvres' | 'legs' | 'shifts'
>;

const compassDeg = (deg: number) => rounded(wrap360(deg), 1) % 360;

const readSailing = (
  track: Track,
  motion: Motion,
  edits: Partial<SailEdits>,
): Seamanship => {
  const {windFromDeg = null, motoring = []} = edits;
  const spells = withoutStretches(motion, motion.spells, motoring);
  const turns = findTurns(motion, spells);
  const estimate =
    windFromDeg === null
      ? estimateWind(motion, spells, turns)
      : enteredWind(motion, turns, windFromDeg);
  if (!estimate) {
    return {
      wind: null,
      windSeries: [],
      manoeuvres: plainTurns(track, motion, turns),
      legs: [],
      shifts: [],
    };
  }

  const wind = curveThrough(estimate.readings);
  const anglesDeg = windAnglesDeg(motion, spells, wind);
  const sailing = {
    ...motion,
    track,
    anglesDeg,
    ...estimate.pointing,
  };
  const boards = spells.flatMap(spell => findBoards(motion, anglesDeg, spell));
  const legs = boards.flatMap(board => legSpansOf(sailing, board));
  return {
    wind: {
      fromDeg: compassDeg(estimate.fromDeg),
      source: windFromDeg === null ? 'track' : 'entered',
    },
    windSeries: estimate.readings.map(({t, fromDeg}) => ({
      t: isoTime(t),
      fromDeg: compassDeg(fromDeg),
    })),
    manoeuvres: findManoeuvres(sailing, turns, boards),
    legs: legs.map(leg => measureLeg(sailing, leg)),
    shifts: findShifts(sailing, legs),
  };
};

export const countsOf = (
  manoeuvres: Manoeuvre[],
): Pick<Analysis, 'tacks' | 'gybes'> => ({
  tacks: manoeuvres.filter(({kind}) => kind === 'tack').length,
  gybes: manoeuvres.filter(({kind}) => kind === 'gybe').length,
});

/** Everything that a track tells about a sail; `null` if no usable fix is left after the trim. */
export const analyseSail = (
  recorded: Track,
  edits: Partial<SailEdits> = {},
): SailReport | null => {
  const track = cleanTrack(
    edits.trim ? sliceTrack(recorded, edits.trim) : recorded,
  );
  const totals = trackTotals(track);
  if (!totals) {
    return null;
  }
  const motion = motionOf(track);
  const sailing = readSailing(track, motion, edits);
  const starts = summariseStarts(track, motion, edits.starts ?? []);
  return {
    ...totals,
    analysis: {
      version: ANALYSIS_VERSION,
      ...sailing,
      ...countsOf(sailing.manoeuvres),
      starts,
      start: starts[0] ?? null,
    },
  };
};
