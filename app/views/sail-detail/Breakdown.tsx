import {speedPolar} from '@sailtrack/core/analysis';
import {sailFigures} from '@sailtrack/core/debrief';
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
  const {analysed} = study;
  const figures = useMemo(() => sailFigures(analysed), [analysed]);
  const polar = useMemo(() => speedPolar(analysed), [analysed]);

  return (
    <>
      {analysed.starts.map(start => (
        <Section
          key={start.gunAt}
          title={text(messages.start, {
            time: format.timeIn(analysed)(start.gunAt),
          })}>
          <Touchable onPress={() => goTo(Date.parse(start.gunAt))}>
            <StartFigures start={start} />
          </Touchable>
        </Section>
      ))}
      <TimeCharts study={study} playhead={playhead} />
      {analysed.legs.length > 0 && <SidesTable figures={figures} />}
      <Moments analysed={analysed} figures={figures} onPress={goTo} />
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
