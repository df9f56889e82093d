import type {FC} from 'react';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {selectHold} from '../../services/checkpoint';
import {selectWaitingPrivacy} from '../../services/outbox';
import {useStoreState} from '../../store/store';
import {Section} from '../../ui/forms/Section';
import {Column} from '../../ui/Layout';
import {ListRow} from '../../ui/lists/ListRow';
import {Page} from '../../ui/Page';
import {Empty} from '../../ui/states/Empty';
import {HoldReview} from './HoldReview';
import {messages} from './messages';

export const PrivacyStatus: FC = () => {
  const text = useText();
  const hold = useStoreState(selectHold);
  const waiting = useStoreState(selectWaitingPrivacy);
  useTopBar(text(messages.title));
  if (!hold && waiting.length === 0) {
    return <Empty icon="shield-check-outline" text={text(messages.empty)} />;
  }
  return (
    <Page>
      {hold && <HoldReview hold={hold} blocked={waiting.length > 0} />}
      {waiting.length > 0 && (
        <Section flush title={text(messages.waiting)}>
          {waiting.map(({id, type, name}) => (
            <ListRow
              key={id}
              icon="clock-outline"
              title={text(messages[`change.${type}`])}
              subtitle={name ?? undefined}
            />
          ))}
          <Column padded>
            <SyncBadge subject={waiting[0].subject} />
          </Column>
        </Section>
      )}
    </Page>
  );
};
