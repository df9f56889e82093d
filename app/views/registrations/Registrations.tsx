import type {Registration} from '@sailtrack/core/api/registrations';
import type {RegistrationStatus} from '@sailtrack/core/limits';
import type {FC} from 'react';
import {messages as raceMessages} from '../../components/race/messages';
import type {EventProps} from '../../components/race/useEvent';
import {joinFacts} from '../../locale/format';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {
  useRegistrationsQuery,
  useUpdateRegistrationMutation,
} from '../../store/eventsApi';
import {Button} from '../../ui/Button';
import {IconButton} from '../../ui/IconButton';
import {Column, Row} from '../../ui/Layout';
import {List} from '../../ui/lists/List';
import {ListRow} from '../../ui/lists/ListRow';
import {showError} from '../../ui/Toast';
import {messages as eventMessages} from '../event/messages';
import {messages} from './messages';

export const Registrations: FC<EventProps> = ({eventId}) => {
  const text = useText();
  const {data, error, refetch} = useRegistrationsQuery(eventId);
  const [update] = useUpdateRegistrationMutation();
  const waiting = data?.items.filter(({status}) => status === 'pending') ?? [];
  useTopBar(text(eventMessages.registrations));

  const decide = (entries: Registration[], status: RegistrationStatus) =>
    Promise.all(
      entries.map(({boatId}) => update({eventId, boatId, status}).unwrap()),
    ).catch(showError);

  const drawEntry = (entry: Registration) => {
    const {boatName: boat, sailNumber, className, ownerName, status} = entry;
    return (
      <ListRow
        title={joinFacts(boat, sailNumber)}
        subtitle={joinFacts(
          ownerName,
          className,
          text(raceMessages[`registration.${status}`]),
        )}
        trailing={
          <Row gap={0}>
            {status !== 'accepted' && (
              <IconButton
                icon="check"
                label={text(messages.accept, {boat})}
                onPress={() => decide([entry], 'accepted')}
              />
            )}
            {status !== 'withdrawn' && (
              <IconButton
                icon="close"
                color="danger"
                label={text(messages.decline, {boat})}
                onPress={() => decide([entry], 'withdrawn')}
              />
            )}
          </Row>
        }
      />
    );
  };

  return (
    <List
      items={data?.items}
      error={error}
      onRefresh={refetch}
      keyExtractor={({boatId}) => boatId}
      renderItem={({item}) => drawEntry(item)}
      empty={{
        icon: 'clipboard-list-outline',
        text: text(messages.none),
        action: {label: text(messages.refresh), onPress: refetch},
      }}
      ListHeaderComponent={
        waiting.length > 0 ? (
          <Column padded>
            <Button
              label={text(messages.acceptAll, {count: waiting.length})}
              onPress={() => decide(waiting, 'accepted')}
            />
          </Column>
        ) : null
      }
    />
  );
};
