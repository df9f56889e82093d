import type {FC} from 'react';
import {messages as raceMessages} from '../../components/sails/races.messages';
import {Totals} from '../../components/sails/Totals';
import {useText} from '../../locale/text';
import {Section} from '../../ui/forms/Section';
import {Column} from '../../ui/Layout';
import {Findings} from './Findings';
import {messages} from './messages';
import {GunLink} from './race/GunLink';
import {Headline} from './race/Headline';
import {LegSummary} from './race/LegSummary';
import {RaceList} from './race/RaceList';
import {StartStory} from './race/StartStory';
import {Verdict} from './race/Verdict';
import type {RaceProps, Reading} from './reading';
import {StretchChooser} from './StretchChooser';
import {WindAction} from './WindAction';

const DaySummary: FC<Reading> = reading => {
  const text = useText();
  const {whole, ownId, races, part, study, choose, goTo} = reading;
  const {analysed, debrief} = study;
  return (
    <>
      {races.length > 0 && !part.stretch && <RaceList {...reading} />}
      <Section
        title={text(messages.analysis)}
        aside={
          <StretchChooser
            whole={whole}
            stretch={part.stretch}
            onChange={stretch => choose({stretch})}
          />
        }>
        <Totals analysed={analysed} />
        <Column gap={0}>
          <Findings
            analysed={analysed}
            findings={debrief.sailing}
            goTo={goTo}
          />
          {ownId && !whole.wind && (
            <WindAction sailId={ownId} whole={whole} debrief={debrief} />
          )}
        </Column>
      </Section>
    </>
  );
};

const StartSummary: FC<RaceProps> = ({reading, debrief}) => (
  <>
    <Headline title={useText()(raceMessages.start)}>
      <GunLink
        whole={reading.whole}
        ownId={reading.ownId}
        race={debrief.race}
      />
    </Headline>
    <StartStory reading={reading} debrief={debrief} />
  </>
);

/** What a coach would say first of the part. */
export const Summary: FC<Reading> = reading => {
  const {race, leg} = reading.part;
  if (race === undefined) {
    return <DaySummary {...reading} />;
  }
  const props = {reading, debrief: reading.races[race]};
  if (leg === undefined) {
    return (
      <>
        <Verdict {...props} />
        <Section>
          <Totals analysed={reading.study.analysed} />
        </Section>
      </>
    );
  }
  return leg === 'start' ? (
    <StartSummary {...props} />
  ) : (
    <LegSummary {...props} index={leg} />
  );
};
