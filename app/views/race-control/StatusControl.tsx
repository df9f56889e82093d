import type {RaceEvent} from '@sailtrack/core/api/events';
import type {EventStatus} from '@sailtrack/core/limits';
import type {FC} from 'react';
import {messages as raceMessages} from '../../components/race/messages';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useUpdateEventMutation} from '../../store/eventsApi';
import {Button} from '../../ui/Button';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Section} from '../../ui/forms/Section';
import {Text} from '../../ui/Text';
import {showError} from '../../ui/Toast';
import {messages as eventMessages} from '../event/messages';
import {messages} from './messages';

interface StatusControlProps {
  event: RaceEvent;
}

export const StatusControl: FC<StatusControlProps> = ({event}) => {
  const text = useText();
  const {askBefore} = useDialogs();
  const {open} = useNavigation();
  const [update, {isLoading}] = useUpdateEventMutation();
  const {id, status} = event;
  const setStatus = (next: EventStatus) =>
    update({id, status: next}).unwrap().catch(showError);

  const finish = () =>
    askBefore(() => setStatus('finished'), {
      title: text(messages['finish.title']),
      message: text(messages['finish.message']),
      confirmLabel: text(messages.finish),
    });

  return (
    <Section title={text(raceMessages[`status.${status}`])}>
      <Text>{text(messages[`about.${status}`])}</Text>
      {status === 'scheduled' && (
        <Button
          large
          busy={isLoading}
          label={text(messages.setLive)}
          onPress={() => setStatus('live')}
        />
      )}
      {status === 'live' && (
        <Button
          large
          busy={isLoading}
          label={text(messages.finish)}
          onPress={finish}
        />
      )}
      {status === 'finished' && (
        <>
          <Button
            large
            label={text(eventMessages.publish)}
            onPress={() => open('EditResults', {event})}
          />
          <Button
            variant="secondary"
            busy={isLoading}
            label={text(messages.reopen)}
            onPress={() => setStatus('live')}
          />
        </>
      )}
    </Section>
  );
};
