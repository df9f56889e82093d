import type {RaceEvent} from '@sailtrack/core/api/events';
import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useCancelEventMutation} from '../../store/eventsApi';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Section} from '../../ui/forms/Section';
import {ListRow} from '../../ui/lists/ListRow';
import {messages} from './messages';

interface OfficerSectionProps {
  event: RaceEvent;
}

export const OfficerSection: FC<OfficerSectionProps> = ({event}) => {
  const text = useText();
  const {open, close} = useNavigation();
  const {askBefore} = useDialogs();
  const [cancelEvent] = useCancelEventMutation();
  const {id: eventId, clubId, status} = event;

  const cancel = () =>
    askBefore(() => cancelEvent(eventId).unwrap().then(close), {
      title: text(messages['cancel.title']),
      message: text(messages['cancel.message']),
      confirmLabel: text(messages.cancel),
      cancelLabel: text(messages['cancel.keep']),
      danger: true,
    });

  return (
    <Section flush title={text(messages.officer)}>
      <ListRow
        icon="flag-outline"
        title={text(messages.control)}
        onPress={() => open('RaceControl', {eventId})}
      />
      <ListRow
        icon="clipboard-list-outline"
        title={text(messages.registrations)}
        onPress={() => open('Registrations', {eventId})}
      />
      <ListRow
        icon="pencil-outline"
        title={text(messages.edit)}
        onPress={() => open('EditEvent', {clubId, event})}
      />
      <ListRow
        icon="podium"
        title={text(
          status === 'official' ? messages.correct : messages.publish,
        )}
        onPress={() => open('EditResults', {event})}
      />
      {status === 'scheduled' && (
        <ListRow
          danger
          icon="calendar-remove-outline"
          title={text(messages.cancel)}
          onPress={cancel}
        />
      )}
    </Section>
  );
};
