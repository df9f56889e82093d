import type {FC} from 'react';
import {Totals} from '../../components/sails/Totals';
import {useText} from '../../locale/text';
import {Section} from '../../ui/forms/Section';
import {Column} from '../../ui/Layout';
import {Findings} from './Findings';
import {messages} from './messages';
import type {Reading} from './reading';
import {StretchChooser} from './StretchChooser';
import {WindAction} from './WindAction';

/** What a coach would say first of the part. */
export const Summary: FC<Reading> = ({
  whole,
  ownId,
  part,
  study,
  choose,
  goTo,
}) => {
  const text = useText();
  const {analysed, debrief} = study;
  return (
    <Section
      title={text(messages.analysis)}
      aside={
        part.race === undefined && (
          <StretchChooser
            whole={whole}
            stretch={part.stretch}
            onChange={stretch => choose({stretch})}
          />
        )
      }>
      <Totals analysed={analysed} />
      <Column gap={0}>
        <Findings analysed={analysed} findings={debrief.sailing} goTo={goTo} />
        {ownId && !whole.wind && (
          <WindAction sailId={ownId} whole={whole} debrief={debrief} />
        )}
      </Column>
    </Section>
  );
};
