import type {FC} from 'react';
import {useText} from '../../helpers/locale';
import {selectOnline} from '../../store/network';
import {selectSignedIn} from '../../store/session';
import {useStoreState} from '../../store/store';
import {Notice} from '../Notice';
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
