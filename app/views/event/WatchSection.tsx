import type {RaceEvent} from '@sailtrack/core/api/clubs';
import {isOpen} from '@sailtrack/core/race';
import type {FC} from 'react';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useText} from '../../helpers/locale';
import {useNavigation} from '../../navigation/useNavigation';
import {selectServerUrl} from '../../store/session';
import {useStoreState} from '../../store/store';
import {messages} from './messages';

interface WatchSectionProps {
  event: RaceEvent;
}

export const WatchSection: FC<WatchSectionProps> = ({
  event: {id: eventId, status},
}) => {
  const text = useText();
  const {open} = useNavigation();
  const serverUrl = useStoreState(selectServerUrl);
  return (
    <>
      {isOpen(status) && (
        <ListRow
          icon="radar"
          title={text(messages.live)}
          onPress={() => open('LiveRace', {eventId})}
        />
      )}
      {status !== 'scheduled' && (
        <ListRow
          icon="play-circle-outline"
          title={text(messages.replay)}
          onPress={() => open('FleetReplay', {eventId})}
        />
      )}
      <ListRow
        icon="trophy-outline"
        title={text(messages.results)}
        onPress={() => open('Results', {eventId})}
      />
      <Column padded gap={2}>
        <Text variant="label">{text(messages.link)}</Text>
        <Text
          selectable
          variant="caption">{`${serverUrl}/app/events/${eventId}`}</Text>
      </Column>
    </>
  );
};
