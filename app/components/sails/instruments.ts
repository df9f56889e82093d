import type {AnalysedSail, SeriesPoint} from '@sailtrack/core/analysis';
import {courseAt, firstIndexFrom, positionAt} from '@sailtrack/core/track';
import {clampTo, rangeOf} from '../../ui/charts/playhead';

export interface Instruments extends SeriesPoint {
  cogDeg: number | null;
}

/** What every figure that follows the playhead shows, so that no two disagree. `null` in a break in the track. */
export const instrumentsOf = (
  {track, motoring, maxSogKn}: AnalysedSail,
  series: SeriesPoint[][],
) => {
  const points = series.flat();
  const times = points.map(({t}) => t);
  return (t: number): Instruments | null => {
    const fix = positionAt(track, t);
    const point = points[Math.min(points.length - 1, firstIndexFrom(times, t))];
    if (!fix || !point) {
      return null;
    }
    // Top speed has to be held for some seconds; one fix's flicker must not seem to beat it, though a tow may.
    const towed = motoring.some(
      ({from, to}) => clampTo(rangeOf(from, to), t) === t,
    );
    const sogKn = Math.min(point.sogKn, towed ? Infinity : maxSogKn);
    return {
      ...point,
      sogKn,
      vmgKn: point.vmgKn && Math.abs(point.vmgKn),
      cogDeg: sogKn ? courseAt(track, fix) : null,
    };
  };
};
