import {SECOND_MS} from '../time';
import {cleanTrack, sliceTrack, type Stretch, type Track} from '../track';
import type {LegSpan} from './legs';
import {motionOf, spanOf} from './motion';
import type {WindwardMotion} from './sailing';
import type {Analysis, SailReport} from './types';
import {curveThrough, windAnglesDeg, type WindCurve} from './wind';

/** A stored analysis laid over the samples of its track again. */
export interface Revisit extends WindwardMotion {
  wind: WindCurve | null;
  legs: LegSpan[];
}

export const stretchOf = ({startedAt, endedAt}: SailReport): Stretch => ({
  from: startedAt,
  to: endedAt,
});

export const revisit = (
  recorded: Track,
  {windSeries, legs}: Analysis,
  stretch: Stretch,
): Revisit => {
  const track = cleanTrack(sliceTrack(recorded, stretch));
  const motion = motionOf(track);
  const spans = legs
    .map(({startedAt, durationS, side, pointOfSail}) => {
      const fromMs = Date.parse(startedAt);
      // Up to the first sample of the next leg, however the two grids lie.
      const toMs = fromMs + (durationS + motion.stepS) * SECOND_MS - 1;
      return {...spanOf(motion, fromMs, toMs), side, pointOfSail};
    })
    .filter(({from, to}) => from < to);
  const readings = windSeries.map(({t, fromDeg}) => ({
    t: Date.parse(t),
    fromDeg,
  }));
  const wind = readings.length > 0 ? curveThrough(readings) : null;
  const anglesDeg = wind
    ? windAnglesDeg(motion, spans, wind)
    : new Float64Array(0);
  return {...motion, track, wind, anglesDeg, legs: spans};
};
