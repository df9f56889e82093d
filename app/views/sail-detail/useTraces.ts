import {isEstimate} from '@sailtrack/core/debrief';
import {useMemo} from 'react';
import {messages as sailMessages} from '../../components/sails/messages';
import {instrumentPlot, vmgPlot, windPlot} from '../../components/sails/plots';
import type {Study} from '../../components/sails/useStudy';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import type {Trace} from '../../ui/charts/TimeChart';
import {messages} from './messages';

/** Each figure that this sail has through time, speed first. */
export const useTraces = ({
  coarseSeries,
  range,
  analysed: {wind},
  speeds,
  instrumentsAt,
}: Study): Trace[] => {
  const text = useText();
  const format = useFormat();
  return useMemo(
    () =>
      (
        [
          {
            title: messages.speed,
            field: 'sogKn',
            showValue: format.speed,
            plotted: speeds,
          },
          {
            title: sailMessages.vmg,
            field: 'vmgKn',
            showValue: format.speed,
            plotted: wind && vmgPlot(coarseSeries, range),
          },
          {
            title:
              wind && isEstimate(wind)
                ? messages.windEstimate
                : messages.windDirection,
            field: 'windFromDeg',
            showValue: format.direction,
            // An entered wind would be a straight line.
            plotted:
              wind && wind.source !== 'entered'
                ? windPlot(coarseSeries, range, wind.fromDeg)
                : null,
          },
          {
            title: messages.windSpeed,
            field: 'windKn',
            showValue: format.windSpeed,
            plotted: instrumentPlot(coarseSeries, range, 'windKn'),
          },
          {
            title: messages.heel,
            field: 'heelDeg',
            showValue: format.angle,
            plotted: instrumentPlot(coarseSeries, range, 'heelDeg'),
          },
        ] as const
      ).flatMap(({title, field, plotted, showValue}) =>
        plotted
          ? {
              title: text(title),
              plotted,
              showValue,
              valueAt: t => instrumentsAt(t)?.[field] ?? null,
            }
          : [],
      ),
    [coarseSeries, range, speeds, instrumentsAt, wind, format, text],
  );
};
