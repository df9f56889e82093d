import {type FC, useMemo} from 'react';
import {messages as sailMessages} from '../../components/sails/messages';
import {vmgPlot, windPlot} from '../../components/sails/plots';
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
  const windDeg = analysed.wind?.fromDeg;

  const charts = useMemo(
    () => [
      {title: messages.speed, showValue: format.speed, plotted: speeds},
      ...(windDeg === undefined
        ? []
        : [
            {
              title: sailMessages.vmg,
              showValue: format.speed,
              plotted: vmgPlot(coarseSeries, range),
            },
            {
              title: messages.windDirection,
              showValue: format.direction,
              plotted: windPlot(coarseSeries, range, windDeg),
            },
          ]),
    ],
    [coarseSeries, range, speeds, windDeg, format],
  );

  return (
    <Section title={text(messages.overTime)}>
      <Column gap={8}>
        {charts.map(({title, ...chart}) => (
          <TimeChart
            key={title.id}
            title={text(title)}
            playhead={playhead}
            {...chart}
          />
        ))}
      </Column>
    </Section>
  );
};
