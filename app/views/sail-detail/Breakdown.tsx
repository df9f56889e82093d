import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useStageShape} from '../../ui/charts/StageLayout';
import {TimeChart} from '../../ui/charts/TimeChart';
import {Section} from '../../ui/forms/Section';
import {Column} from '../../ui/Layout';
import {Findings} from './Findings';
import {messages} from './messages';
import {Moments} from './Moments';
import {Polar} from './Polar';
import type {Reading} from './reading';
import {SidesTable} from './SidesTable';
import {StartFigures} from './StartFigures';
import {useSentence} from './useSentence';
import {WindAction} from './WindAction';

/** The figures behind the summary. */
export const Breakdown: FC<Reading> = ({
  whole,
  ownId,
  part,
  study,
  traces,
  marks,
  playhead,
  goTo,
}) => {
  const text = useText();
  const format = useFormat();
  const plotsInDeck = useStageShape() === 'wide';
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
          <StartFigures start={start} />
        </Section>
      ))}
      {debrief.wind.length > 0 && (
        <Section title={text(messages.wind)}>
          <Column gap={0}>
            <Findings analysed={analysed} findings={debrief.wind} goTo={goTo} />
            {ownId && whole.wind && (
              <WindAction sailId={ownId} whole={whole} debrief={debrief} />
            )}
          </Column>
        </Section>
      )}
      {!plotsInDeck && (
        <Section title={text(messages.overTime)}>
          {traces.map(trace => (
            <TimeChart
              key={trace.title}
              {...trace}
              marks={marks}
              playhead={playhead}
            />
          ))}
        </Section>
      )}
      {analysed.legs.length > 0 && (
        <SidesTable figures={figures} notes={debrief.sides.map(sentence)} />
      )}
      {part.leg === undefined && <Polar analysed={analysed} />}
      <Moments
        analysed={analysed}
        figures={figures}
        folded={whole.races.length > 0}
        onPress={goTo}
      />
    </>
  );
};
