import type {FC} from 'react';
import {messages as raceMessages} from '../../components/race/messages';
import {PlaceRow} from '../../components/race/PlaceRow';
import {type EventProps, useEvent} from '../../components/race/useEvent';
import {usePlaceRows} from '../../components/race/usePlaceRows';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useResultsQuery} from '../../store/eventsApi';
import {Column} from '../../ui/Layout';
import {List} from '../../ui/lists/List';
import {Text} from '../../ui/Text';
import {messages as eventMessages} from '../event/messages';
import {messages} from './messages';

export const Results: FC<EventProps> = ({eventId}) => {
  const text = useText();
  const {open} = useNavigation();
  const {ofResult} = usePlaceRows();
  const {data: event} = useEvent(eventId);
  const {data, error, refetch} = useResultsQuery(eventId);
  const isPublished = !!data?.results.length;
  const edit = event?.isAdmin && {
    label: text(isPublished ? eventMessages.correct : eventMessages.publish),
    onPress: () => open('EditResults', {event}),
  };
  const seeStandings = {
    label: text(messages.seeStandings),
    onPress: () => open('LiveRace', {eventId}),
  };
  useTopBar(
    text(eventMessages.results),
    edit && isPublished ? [{icon: 'pencil-outline', ...edit}] : [],
  );

  return (
    <>
      {event && (
        <Column padded gap={2}>
          <Text variant="heading">{event.name}</Text>
          {isPublished && (
            <Text variant="caption">{text(raceMessages.official)}</Text>
          )}
        </Column>
      )}
      <List
        role={isPublished ? 'list' : undefined}
        items={data?.results}
        error={error}
        onRefresh={refetch}
        keyExtractor={({boatId}) => boatId}
        renderItem={({item}) => <PlaceRow {...ofResult(item)} />}
        empty={{
          icon: 'trophy-outline',
          text: text(messages.none),
          action: edit || seeStandings,
        }}
      />
    </>
  );
};
