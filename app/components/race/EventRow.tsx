import type {RaceEvent} from '@sailtrack/core/api/events';
import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {Chip} from '../../ui/Chip';
import {ListRow} from '../../ui/lists/ListRow';
import {messages} from './messages';

interface EventRowProps {
  event: RaceEvent;
}

const ICONS = {
  scheduled: 'calendar-blank-outline',
  live: 'access-point',
  finished: 'flag-checkered',
  official: 'trophy-outline',
} as const;

export const EventRow: FC<EventRowProps> = ({
  event: {id, name, startsAt, status},
}) => {
  const text = useText();
  const {open} = useNavigation();
  const label = text(messages[`status.${status}`]);
  const mark = status === 'live' ? <Chip tone="accent" label={label} /> : label;
  return (
    <ListRow
      icon={ICONS[status]}
      title={name}
      subtitle={useFormat().dated('EEE d MMM yyyy, HH:mm')(startsAt)}
      value={status === 'scheduled' ? undefined : mark}
      onPress={() => open('Event', {eventId: id})}
    />
  );
};
