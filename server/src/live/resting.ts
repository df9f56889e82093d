import {distanceM, type LatLon} from '@sailtrack/core/geo';
import type {Course, RaceFix} from '@sailtrack/core/race';

/** Further than GPS wanders at a berth. */
const UNDER_WAY_M = 50;

/** The moments, on the race's clock, at which buoys were moved or corrected. */
export const courseChangeTimes = (
  {earlierLayouts}: Course,
  correctedUntil: number,
) => [correctedUntil, ...earlierLayouts.map(({until}) => Date.parse(until))];

/** Where a boat was when the course changed, for as long as it stays there; else `null`. */
export const restingPlace = (
  before: LatLon | null,
  changeTimes: number[],
  previous: RaceFix | undefined,
  fix: RaceFix,
): LatLon | null => {
  const place =
    before ??
    (previous && changeTimes.some(t => previous.t <= t && t < fix.t)
      ? previous
      : null);
  return place && distanceM(place, fix) <= UNDER_WAY_M ? place : null;
};
