import type {FC} from 'react';
import {messages as sailRaceMessages} from '../../components/sails/races.messages';
import {useSentence} from '../../components/sails/useSentence';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useFollower} from '../../ui/charts/playhead';
import {useStageShape} from '../../ui/charts/StageLayout';
import {TimeChart} from '../../ui/charts/TimeChart';
import {Section} from '../../ui/forms/Section';
import {Column} from '../../ui/Layout';
import {Findings} from './Findings';
import {messages} from './messages';
import {Moments} from './Moments';
import {Polar} from './Polar';
import {CourseLog} from './race/CourseLog';
import {messages as raceMessages} from './race/messages';
import {StartStory} from './race/StartStory';
import type {RaceProps, Reading} from './reading';
import {SidesTable} from './SidesTable';
import {StartFigures} from './StartFigures';
import {Turns} from './Turns';
import {WindAction} from './WindAction';

/** A race's totals and its start have places of their own. */
const SAID_ELSEWHERE = /^(distance|average|start)/;

const REST_MS = 250;

const RaceBreakdown: FC<RaceProps> = props => {
  const text = useText();
  const {
    study: {analysed, debrief},
    goTo,
  } = props.reading;
  return (
    <>
      <CourseLog {...props} />
      <Section flush title={text(sailRaceMessages.start)}>
        <StartStory {...props} />
      </Section>
      <Section title={text(raceMessages.handling)}>
        <Column gap={0}>
          <Findings
            analysed={analysed}
            findings={debrief.sailing.filter(
              ({id}) => !SAID_ELSEWHERE.test(id),
            )}
            goTo={goTo}
          />
        </Column>
      </Section>
    </>
  );
};

/** The figures behind the summary. */
export const Breakdown: FC<Reading> = reading => {
  const text = useText();
  const format = useFormat();
  const plotsInDeck = useStageShape() === 'wide';
  const {whole, ownId, races, part, study, traces, marks, playhead, goTo} =
    reading;
  const {analysed, debrief} = study;
  const {figures} = debrief;
  const sentence = useSentence(analysed);
  const pagePlayhead = useFollower(playhead, REST_MS);
  if (part.leg === 'start') {
    return null;
  }
  const wholeRace = part.race !== undefined && part.leg === undefined;

  return (
    <>
      {wholeRace && (
        <RaceBreakdown reading={reading} debrief={races[part.race!]} />
      )}
      {races.length === 0 &&
        analysed.starts.map(start => (
          <Section
            key={start.gunAt}
            title={text(messages.start, {
              time: format.timeIn(analysed)(start.gunAt),
            })}>
            <StartFigures start={start} />
          </Section>
        ))}
      <Turns {...reading} />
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
              playhead={pagePlayhead}
            />
          ))}
        </Section>
      )}
      {analysed.legs.length > 0 && (
        <SidesTable figures={figures} notes={debrief.sides.map(sentence)} />
      )}
      {part.leg === undefined && <Polar analysed={analysed} />}
      <Moments {...reading} />
    </>
  );
};
