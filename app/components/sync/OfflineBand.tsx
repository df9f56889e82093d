import type {FC} from 'react';
import {useText} from '../../locale/text';
import {selectOnline} from '../../store/network';
import {selectSignedIn} from '../../store/session';
import {useStoreState} from '../../store/store';
import {Notice} from '../../ui/Notice';
import {messages} from './messages';

export const OfflineBand: FC = () => {
  const text = useText();
  const cutOff = useStoreState(
    state => selectSignedIn(state) && !selectOnline(state),
  );
  return (
    cutOff && <Notice icon="cloud-off-outline" text={text(messages.offline)} />
  );
};
