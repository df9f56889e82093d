import {isUpcoming} from '@sailtrack/core/race';
import type {FC} from 'react';
import {EventRow} from '../../components/race/EventRow';
import {useText} from '../../locale/text';
import {useMyEventsQuery} from '../../store/eventsApi';
import {Section} from '../../ui/forms/Section';
import {messages} from './messages';

const MAX_SHOWN = 3;

/** The way to today's race, in one tap and with no connection. */
export const NextEvents: FC = () => {
  const text = useText();
  const {data} = useMyEventsQuery();
  const events = (data?.items ?? [])
    .filter(event => isUpcoming(event, Date.now()))
    .reverse()
    .slice(0, MAX_SHOWN);
  return (
    events.length > 0 && (
      <>
        <Section flush title={text(messages.myEvents)}>
          {events.map(event => (
            <EventRow key={event.id} event={event} />
          ))}
        </Section>
        <Section title={text(messages.clubs)}>{null}</Section>
      </>
    )
  );
};
