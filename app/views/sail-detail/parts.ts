import {type AnalysedSail, stretchOf} from '@sailtrack/core/analysis';
import type {Stretch} from '@sailtrack/core/track';
import {startRange} from '../../components/sails/raceMarks';
import {stretchOver} from '../../ui/charts/playhead';

/** What the chart, the plots and the figures show. With neither a race nor a stretch, the whole day. */
export interface Part {
  /** Both are indices. */
  race?: number;
  leg?: number | 'start';
  stretch?: Stretch;
}

export const DAY: Part = {};

export const stretchOfPart = (
  {races, timeline}: AnalysedSail,
  {race, leg, stretch}: Part,
): Stretch | null => {
  if (race === undefined) {
    return stretch ?? null;
  }
  return leg === 'start'
    ? stretchOver(startRange(races[race]))
    : stretchOf(
        timeline,
        leg === undefined ? races[race] : races[race].legs[leg],
      );
};

/** The race that a moment lies in, or else the day. */
export const partAt = ({races}: AnalysedSail, t: number): Part => {
  const race = races.findIndex(({gun, finish}) => gun.t <= t && t <= finish.t);
  return race < 0 ? DAY : {race};
};

/** What is left of a choice after an edit has taken races, legs or the sail's ends away. */
export const survivingPart = (sail: AnalysedSail, part: Part): Part => {
  const {race, leg, stretch} = part;
  if (race === undefined) {
    const within =
      stretch && sail.startedAt <= stretch.from && stretch.to <= sail.endedAt;
    return within ? part : DAY;
  }
  if (race >= sail.races.length) {
    return DAY;
  }
  return typeof leg === 'number' && leg >= sail.races[race].legs.length
    ? {race}
    : part;
};
