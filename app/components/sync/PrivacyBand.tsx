import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {selectHold} from '../../services/checkpoint';
import {CONFIRMED_WITHIN_MS, selectWaitingPrivacy} from '../../services/outbox';
import {useStoreState} from '../../store/store';
import {Notice} from '../../ui/Notice';
import {useSettled} from '../../ui/useSettled';
import {messages} from './messages';

/** Says when what others can see is not what the app shows. */
export const PrivacyBand: FC = () => {
  const text = useText();
  const {open} = useNavigation();
  const held = useStoreState(selectHold) !== null;
  const count = useStoreState(selectWaitingPrivacy).length;
  const overdue = useSettled(count > 0, CONFIRMED_WITHIN_MS) && count > 0;
  return (
    (held || overdue) && (
      <Notice
        tone="warning"
        icon="shield-alert-outline"
        text={
          held ? text(messages.held) : text(messages.privacyWaiting, {count})
        }
        action={{
          label: text(messages.details),
          onPress: () => open('PrivacyStatus'),
        }}
      />
    )
  );
};
