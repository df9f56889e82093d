import type {Race} from '@sailtrack/core/analysis';
import {MINUTE_MS} from '@sailtrack/core/time';
import type {TimeRange} from '../../ui/charts/playhead';
import type {TimeMark} from '../../ui/charts/TimeMarks';

export const GUN_ICON = 'flag';
export const FINISH_ICON = 'flag-checkered';

/** Guns, finishes and roundings, for a time axis. */
export const raceMarks = (races: Race[]): TimeMark[] => [
  ...races.map(({gun}): TimeMark => ({t: gun.t, head: GUN_ICON})),
  ...races.map(({finish}): TimeMark => ({t: finish.t, head: FINISH_ICON})),
  ...races.flatMap(({roundings}) =>
    roundings.map(({t}, index) => ({t, head: index + 1})),
  ),
];

/** The approach, and how it came out. */
export const startRange = ({gun}: Race): TimeRange => ({
  fromMs: gun.t - 2 * MINUTE_MS,
  toMs: gun.t + MINUTE_MS,
});
