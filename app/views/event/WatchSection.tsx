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
  event: {id: eventId, status, startsAt},
}) => {
  const text = useText();
  const {open} = useNavigation();
  // Saved sails make a replay too, of a race that nobody set live.
  const hasBegun = status !== 'scheduled' || Date.parse(startsAt) < Date.now();
  return (
    <>
      {isOpen(status) && (
        <ListRow
          icon="radar"
          title={text(messages.live)}
          onPress={() => open('LiveRace', {eventId})}
        />
      )}
      {hasBegun && (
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
