import type {RaceEvent} from '@sailtrack/core/api/events';
import {isOpen} from '@sailtrack/core/race';
import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {ListRow} from '../../ui/lists/ListRow';
import {messages} from './messages';

interface WatchSectionProps {
  event: RaceEvent;
}

export const WatchSection: FC<WatchSectionProps> = ({
  event: {id: eventId, status},
}) => {
  const text = useText();
  const {open} = useNavigation();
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
          onPress={() => open('CompareEvent', {eventId})}
        />
      )}
      <ListRow
        icon="trophy-outline"
        title={text(messages.results)}
        onPress={() => open('Results', {eventId})}
      />
    </>
  );
};
