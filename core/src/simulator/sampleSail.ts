import {destination, type LatLon} from '../geo';
import type {Start} from '../start';
import {isoTime, SECOND_MS} from '../time';
import type {Step} from './script';
import {CASCAIS_BAY, type SimulatedSail, simulateSail} from './simulateSail';
import type {WindPlan} from './wind';

interface SampleSail extends SimulatedSail {
  starts: Start[];
  /** In the order of rounding. */
  marks: LatLon[];
}

/** The summer northerly, with a few shifts to find. */
const NORTADA: WindPlan = {
  fromDeg: 340,
  swing: {deg: 2, periodS: 500},
  shifts: [
    {atS: 600, deltaDeg: 12},
    {atS: 880, deltaDeg: -13},
    {atS: 1950, deltaDeg: -12},
    {atS: 2260, deltaDeg: 13},
  ],
};

const PRE_START: Step[] = [
  {windAngleDeg: 100, forS: 70},
  {windAngleDeg: -115, forS: 110},
  {windAngleDeg: -60, forS: 20},
  {windAngleDeg: 70, forS: 25},
  {windAngleDeg: 42, forS: 35},
];
const LATE_S = 3;
const BEAT_M = 2000;

/** Two laps of a windward-leeward race off Cascais, from the pre-start to the finish. */
export const sampleSail = (startedAt = '2025-06-14T13:00:00Z'): SampleSail => {
  const day = {
    wind: NORTADA,
    origin: CASCAIS_BAY,
    startedAt,
    seed: 69,
    noiseM: 1,
  };
  // The line is laid through the point where the pre-start ends.
  const [{t, lat, lon}] = simulateSail({...day, script: PRE_START}).track;
  const last = t.length - 1;
  const crossing = {lat: lat[last], lon: lon[last]};
  const line = {
    pin: destination(crossing, NORTADA.fromDeg - 90, 140),
    boat: destination(crossing, NORTADA.fromDeg + 90, 60),
  };
  const windward = destination(crossing, NORTADA.fromDeg, BEAT_M);
  const leeward = destination(crossing, NORTADA.fromDeg, 150);
  const beyondFinish = destination(crossing, NORTADA.fromDeg + 190, 60);

  return {
    ...simulateSail({
      ...day,
      script: [
        ...PRE_START,
        {to: windward, boardS: 200},
        {to: leeward, boardS: 190},
        {to: windward, boardS: 200},
        {to: beyondFinish, boardS: 190},
      ],
    }),
    starts: [{gunAt: isoTime(t[last] - LATE_S * SECOND_MS), line}],
    marks: [windward, leeward, windward],
  };
};
