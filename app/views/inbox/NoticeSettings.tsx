import {NOTICE_KINDS} from '@sailtrack/core/limits';
import xor from 'lodash/xor';
import type {FC} from 'react';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {changeMe, meSubject, selectMe} from '../../services/session';
import {useStoreState} from '../../store/store';
import {Toggle} from '../../ui/forms/Toggle';
import {Column} from '../../ui/Layout';
import {Page} from '../../ui/Page';
import {Text} from '../../ui/Text';
import {showError} from '../../ui/Toast';
import {messages} from './messages';

export const NoticeSettings: FC = () => {
  const text = useText();
  const silenced = useStoreState(selectMe)?.silenced ?? [];
  useTopBar(text(messages.settings));
  return (
    <Page>
      <Column padded gap={8}>
        <Text color="textMuted">{text(messages['settings.hint'])}</Text>
        {NOTICE_KINDS.map(kind => (
          <Toggle
            key={kind}
            label={text(messages[`kind.${kind}`])}
            value={!silenced.includes(kind)}
            onChange={() =>
              changeMe({silenced: xor(silenced, [kind])}).catch(showError)
            }
          />
        ))}
        <SyncBadge subject={meSubject('silenced')} />
      </Column>
    </Page>
  );
};
