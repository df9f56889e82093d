import type {MyEvent} from '@sailtrack/core/api/events';
import {isOpen} from '@sailtrack/core/race';
import type {FC} from 'react';
import {messages as raceMessages} from '../../components/race/messages';
import {joinFacts} from '../../locale/format';
import {useText} from '../../locale/text';
import {Button} from '../../ui/Button';
import {Section} from '../../ui/forms/Section';
import {Column} from '../../ui/Layout';
import {ListRow} from '../../ui/lists/ListRow';
import {messages} from './messages';
import {useEntryActions} from './useEntryActions';

interface MyEntriesProps {
  event: MyEvent;
}

export const MyEntries: FC<MyEntriesProps> = ({event}) => {
  const text = useText();
  const {register, withdraw, removeTrack, isBusy} = useEntryActions(event);
  const open = isOpen(event.status);
  const entries = event.myRegistrations.filter(
    ({status, tracked}) => status !== 'withdrawn' || tracked,
  );
  const isEntered = entries.some(({status}) => status !== 'withdrawn');
  if (!open && entries.length === 0) {
    return null;
  }
  return (
    <Section flush title={text(messages.myBoats)}>
      {entries.map(entry => (
        <Column key={entry.boatId} gap={0}>
          <ListRow
            icon="sail-boat"
            title={joinFacts(entry.boatName, entry.sailNumber)}
            subtitle={text(raceMessages[`registration.${entry.status}`])}
            trailing={
              open &&
              entry.status !== 'withdrawn' && (
                <Button
                  compact
                  variant="plainDanger"
                  label={text(messages.withdraw)}
                  onPress={() => withdraw(entry)}
                />
              )
            }
          />
          {entry.tracked && (
            <ListRow
              danger
              icon="eye-off-outline"
              title={text(messages.removeTrack)}
              onPress={() => removeTrack(entry)}
            />
          )}
        </Column>
      ))}
      {open && (
        <Column padded>
          <Button
            variant={isEntered ? 'secondary' : 'primary'}
            label={text(
              isEntered ? messages.registerAnother : messages.register,
            )}
            busy={isBusy}
            onPress={register}
          />
        </Column>
      )}
    </Section>
  );
};
