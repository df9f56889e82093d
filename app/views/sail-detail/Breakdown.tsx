import {aboutStart} from '@sailtrack/core/debrief';
import {memo} from 'react';
import type {Study} from '../../components/sails/useStudy';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import type {Playhead} from '../../ui/charts/playhead';
import {Section} from '../../ui/forms/Section';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {messages} from './messages';
import {Moments} from './Moments';
import {Polar} from './Polar';
import {SidesTable} from './SidesTable';
import {StartFigures} from './StartFigures';
import {TimeCharts} from './TimeCharts';
import type {GoTo} from './useFocus';
import {useSentence} from './useSentence';

interface BreakdownProps {
  study: Study;
  playhead: Playhead;
  goTo: GoTo;
}

/** The figures behind the findings. */
export const Breakdown = memo(({study, playhead, goTo}: BreakdownProps) => {
  const text = useText();
  const format = useFormat();
  const {analysed, debrief} = study;
  const {figures} = debrief;
  const sentence = useSentence(analysed);

  return (
    <>
      {analysed.starts.map(start => (
        <Section
          key={start.gunAt}
          title={text(messages.start, {
            time: format.timeIn(analysed)(start.gunAt),
          })}>
          <Touchable onPress={() => goTo(Date.parse(start.gunAt))}>
            {/* The findings have already put a lone start into words. */}
            {analysed.starts.length > 1 ? (
              <Text>{sentence(aboutStart(start)[0])}</Text>
            ) : (
              <StartFigures start={start} />
            )}
          </Touchable>
        </Section>
      ))}
      <TimeCharts study={study} playhead={playhead} />
      {analysed.legs.length > 0 && (
        <SidesTable figures={figures} notes={debrief.sides.map(sentence)} />
      )}
      <Moments analysed={analysed} figures={figures} onPress={goTo} />
      <Polar analysed={analysed} />
    </>
  );
});
