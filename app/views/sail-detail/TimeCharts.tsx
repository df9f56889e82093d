import {isEstimate} from '@sailtrack/core/debrief';
import {type FC, useMemo} from 'react';
import {messages as sailMessages} from '../../components/sails/messages';
import {instrumentPlot, vmgPlot, windPlot} from '../../components/sails/plots';
import type {Study} from '../../components/sails/useStudy';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import type {Playhead} from '../../ui/charts/playhead';
import {TimeChart} from '../../ui/charts/TimeChart';
import {Section} from '../../ui/forms/Section';
import {Column} from '../../ui/Layout';
import {messages} from './messages';

interface TimeChartsProps {
  study: Study;
  playhead: Playhead;
}

export const TimeCharts: FC<TimeChartsProps> = ({
  study: {coarseSeries, range, analysed, speeds},
  playhead,
}) => {
  const text = useText();
  const format = useFormat();
  const {wind} = analysed;

  const charts = useMemo(
    () => [
      {title: messages.speed, showValue: format.speed, plotted: speeds},
      {
        title: sailMessages.vmg,
        showValue: format.speed,
        plotted: wind && vmgPlot(coarseSeries, range),
      },
      {
        title:
          wind && isEstimate(wind)
            ? messages.windEstimate
            : messages.windDirection,
        showValue: format.direction,
        // An entered wind would be a straight line.
        plotted:
          wind && wind.source !== 'entered'
            ? windPlot(coarseSeries, range, wind.fromDeg)
            : null,
      },
      {
        title: messages.windSpeed,
        showValue: format.windSpeed,
        plotted: instrumentPlot(coarseSeries, range, 'windKn'),
      },
      {
        title: messages.heel,
        showValue: format.angle,
        plotted: instrumentPlot(coarseSeries, range, 'heelDeg'),
      },
    ],
    [coarseSeries, range, speeds, wind, format],
  );

  return (
    <Section title={text(messages.overTime)}>
      <Column gap={8}>
        {charts.map(
          ({title, plotted, showValue}) =>
            plotted && (
              <TimeChart
                key={title.id}
                title={text(title)}
                playhead={playhead}
                plotted={plotted}
                showValue={showValue}
              />
            ),
        )}
      </Column>
    </Section>
  );
};
