import type {SeriesPoint} from '@sailtrack/core/analysis';
import {wrap180} from '@sailtrack/core/geo';
import type {TimeRange} from '../../ui/charts/playhead';
import type {Curve, Plotted} from '../../ui/charts/Plot';
import {runsOf} from './runs';

/** A steady wind is drawn as steady, not blown up to fill the plot. */
const MIN_WIND_SWING_DEG = 10;

const valuesOf = (curves: Curve[]) =>
  curves.flatMap(({samples}) => samples.map(({value}) => value));

const fromZero = (curves: Curve[], range: TimeRange, atLeast = 1): Plotted => ({
  curves,
  range,
  min: 0,
  max: Math.ceil(Math.max(atLeast, ...valuesOf(curves))),
});

/** Its scale takes in the top speed, which the plotted averages fall short of. */
export const speedPlot = (
  series: SeriesPoint[][],
  range: TimeRange,
  maxSogKn: number,
): Plotted =>
  fromZero(
    series.map(line => ({
      color: 'accent',
      filled: true,
      samples: line.map(({t, sogKn}) => ({t, value: sogKn})),
    })),
    range,
    Math.max(1, maxSogKn),
  );

export const vmgPlot = (series: SeriesPoint[][], range: TimeRange): Plotted =>
  fromZero(
    series
      .flatMap(line => runsOf(line, ({side}) => side))
      .flatMap(({key: side, items}) => {
        const samples = items.flatMap(({t, vmgKn}) =>
          vmgKn === null ? [] : {t, value: Math.abs(vmgKn)},
        );
        return side
          ? {samples, color: side, dashed: side === 'port', filled: true}
          : [];
      }),
    range,
  );

/** An instrument's readings, broken where it gave none; `null` if it gave none at all. */
export const instrumentPlot = (
  series: SeriesPoint[][],
  range: TimeRange,
  field: 'windKn' | 'heelDeg',
): Plotted | null => {
  const curves = series
    .flatMap(line => runsOf(line, point => point[field] !== null))
    .filter(({key: known}) => known)
    .map(({items}): Curve => ({
      color: field === 'windKn' ? 'wind' : 'accent',
      filled: true,
      samples: items.flatMap(({t, [field]: value}) =>
        value === null ? [] : {t, value},
      ),
    }));
  return curves.length > 0 ? fromZero(curves, range) : null;
};

/** Measured from the day's wind, so that a northerly does not leap between 359° and 0°. */
export const windPlot = (
  series: SeriesPoint[][],
  range: TimeRange,
  meanDeg: number,
): Plotted => {
  const curves = series.map((line): Curve => ({
    color: 'wind',
    samples: line.map(({t, windFromDeg}) => ({
      t,
      value: meanDeg + wrap180((windFromDeg ?? meanDeg) - meanDeg),
    })),
  }));
  const values = [
    ...valuesOf(curves),
    meanDeg - MIN_WIND_SWING_DEG,
    meanDeg + MIN_WIND_SWING_DEG,
  ];
  return {
    curves,
    range,
    min: Math.min(...values) - 1,
    max: Math.max(...values) + 1,
  };
};
