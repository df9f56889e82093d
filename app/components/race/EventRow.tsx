import type {RaceEvent} from '@sailtrack/core/api/clubs';
import {isOpen} from '@sailtrack/core/race';
import type {FC} from 'react';
import {useFormat} from '../../helpers/format';
import {useText} from '../../helpers/locale';
import {useNavigation} from '../../navigation/useNavigation';
import {Chip} from '../Chip';
import {ListRow} from '../ListRow';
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
  const icon = ICONS[status];
  return (
    <ListRow
      {...(status === 'live'
        ? {leading: <Chip tone="accent" icon={icon} label={label} />}
        : {icon})}
      title={name}
      subtitle={useFormat().dated('EEE d MMM yyyy, HH:mm')(startsAt)}
      value={isOpen(status) ? undefined : label}
      onPress={() => open('Event', {eventId: id})}
    />
  );
};
