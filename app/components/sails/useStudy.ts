import {
  analyseStretch,
  type SailReport,
  sailSeries,
  type SeriesPoint,
} from '@sailtrack/core/analysis';
import {sliceTrack, type Stretch, type Track} from '@sailtrack/core/track';
import {useMemo} from 'react';
import {rangeOf, type TimeRange} from '../../ui/charts/playhead';
import type {Plotted} from '../../ui/charts/Plot';
import {speedPlot} from './plots';

/** A sail, or one stretch of it, with all that its screen draws from. */
export interface Study {
  track: Track;
  report: SailReport;
  range: TimeRange;
  /** Fine enough for the chart, and for the figures under the scrubber. */
  series: SeriesPoint[][];
  /** About one point for each pixel of a plot. */
  coarseSeries: SeriesPoint[][];
  speeds: Plotted;
}

const CHART_POINTS = 5000;
const PLOT_POINTS = 360;

export const useStudy = (
  recorded: Track,
  whole: SailReport,
  stretch: Stretch | null,
): Study =>
  useMemo(() => {
    const report =
      (stretch && analyseStretch(recorded, whole, stretch)) ?? whole;
    const track = sliceTrack(recorded, {
      from: report.startedAt,
      to: report.endedAt,
    });
    const range = rangeOf(report.startedAt, report.endedAt);
    const coarseSeries = sailSeries(track, report, PLOT_POINTS);
    return {
      track,
      report,
      range,
      series: sailSeries(track, report, CHART_POINTS),
      coarseSeries,
      speeds: speedPlot(coarseSeries, range),
    };
  }, [recorded, whole, stretch]);
