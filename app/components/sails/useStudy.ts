import {
  type AnalysedSail,
  sailSeries,
  type SeriesPoint,
  sliceSail,
} from '@sailtrack/core/analysis';
import {type Debrief, debriefOf} from '@sailtrack/core/debrief';
import type {Stretch} from '@sailtrack/core/track';
import {useMemo} from 'react';
import {rangeOf, type TimeRange} from '../../ui/charts/playhead';
import type {Plotted} from '../../ui/charts/Plot';
import {type Instruments, instrumentsOf} from './instruments';
import {speedPlot} from './plots';

/** A sail, or one stretch of it, with all that its screen draws from. */
export interface Study {
  analysed: AnalysedSail;
  debrief: Debrief;
  range: TimeRange;
  /** Fine enough for the chart, and for the figures under the scrubber. */
  series: SeriesPoint[][];
  /** About one point for each pixel of a plot. */
  coarseSeries: SeriesPoint[][];
  speeds: Plotted;
  instrumentsAt: (t: number) => Instruments | null;
}

const CHART_POINTS = 5000;
const PLOT_POINTS = 360;

export const useStudy = (
  whole: AnalysedSail,
  stretch: Stretch | null = null,
): Study =>
  useMemo(() => {
    const analysed = (stretch && sliceSail(whole, stretch)) ?? whole;
    const range = rangeOf(analysed.startedAt, analysed.endedAt);
    const coarseSeries = sailSeries(analysed, PLOT_POINTS);
    const series = sailSeries(analysed, CHART_POINTS);
    return {
      analysed,
      debrief: debriefOf(analysed),
      range,
      series,
      instrumentsAt: instrumentsOf(analysed, series),
      coarseSeries,
      speeds: speedPlot(coarseSeries, range, analysed.maxSogKn),
    };
  }, [whole, stretch]);
