import {DAY_MS, MINUTE_MS, SECOND_MS} from '@sailtrack/core/time';
import type {TimeRange} from './playhead';

const STEPS_MS = [
  ...[10, 30].map(seconds => seconds * SECOND_MS),
  ...[1, 2, 5, 10, 15, 30, 60, 120, 180, 360, 720].map(
    minutes => minutes * MINUTE_MS,
  ),
];

/** At most `most` round times within a range, on a clock that is `aheadMs` of UTC. */
export const clockTicks = (
  {fromMs, toMs}: TimeRange,
  most: number,
  aheadMs: number,
) => {
  const leastMs = (toMs - fromMs) / Math.max(1, most);
  const stepMs =
    STEPS_MS.find(step => step >= leastMs) ??
    Math.ceil(leastMs / DAY_MS) * DAY_MS;
  const ticks: number[] = [];
  const firstMs = Math.ceil((fromMs + aheadMs) / stepMs) * stepMs - aheadMs;
  for (let t = firstMs; t <= toMs; t += stepMs) {
    ticks.push(t);
  }
  return {stepMs, ticks};
};
