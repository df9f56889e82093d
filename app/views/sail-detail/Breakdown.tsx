import {sailFigures, speedPolar} from '@sailtrack/core/analysis';
import {memo, useMemo} from 'react';
import type {Study} from '../../components/sails/useStudy';
import {PolarChart} from '../../components/wind/PolarChart';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import type {Playhead} from '../../ui/charts/playhead';
import {Section} from '../../ui/forms/Section';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {SidesLegend} from './Legend';
import {messages} from './messages';
import {Moments} from './Moments';
import {SidesTable} from './SidesTable';
import {StartFigures} from './StartFigures';
import {TimeCharts} from './TimeCharts';
import type {GoTo} from './useFocus';

interface BreakdownProps {
  study: Study;
  playhead: Playhead;
  goTo: GoTo;
}

/** The figures behind the findings. */
export const Breakdown = memo(({study, playhead, goTo}: BreakdownProps) => {
  const text = useText();
  const format = useFormat();
  const {track, report} = study;
  const {analysis} = report;
  const figures = useMemo(() => sailFigures(analysis), [analysis]);
  const polar = useMemo(() => speedPolar(track, report), [track, report]);

  return (
    <>
      {analysis.starts.map(start => (
        <Section
          key={start.gunAt}
          title={text(messages.start, {
            time: format.timeIn(report)(start.gunAt),
          })}>
          <Touchable onPress={() => goTo(start.gunAt)}>
            <StartFigures start={start} />
          </Touchable>
        </Section>
      ))}
      <TimeCharts study={study} playhead={playhead} />
      {analysis.legs.length > 0 && <SidesTable figures={figures} />}
      <Moments report={report} figures={figures} onPress={goTo} />
      {polar.length > 0 && (
        <Section title={text(messages.polar)}>
          <Text variant="caption">{text(messages['polar.hint'])}</Text>
          <PolarChart name={text(messages.polar)} points={polar} />
          <SidesLegend />
        </Section>
      )}
    </>
  );
});
