import type {FC} from 'react';
import {useDisclaimer} from '../../components/map/useDisclaimer';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {Section} from '../../ui/forms/Section';
import {ListRow} from '../../ui/lists/ListRow';
import {Page} from '../../ui/Page';
import {messages as inboxMessages} from '../inbox/messages';
import {AccountSettings} from './AccountSettings';
import {DataSettings} from './DataSettings';
import {DisplaySettings} from './DisplaySettings';
import {messages} from './messages';
import {PrivacySettings} from './PrivacySettings';
import {RacingSettings} from './RacingSettings';

export const Settings: FC = () => {
  const text = useText();
  const {open} = useNavigation();
  const disclaimer = useDisclaimer();
  useTopBar(text(messages.title));
  return (
    <Page>
      <DisplaySettings />
      <RacingSettings />
      <PrivacySettings />
      <AccountSettings>
        <ListRow
          icon="bell-outline"
          title={text(inboxMessages.settings)}
          onPress={() => open('NoticeSettings')}
        />
      </AccountSettings>
      <DataSettings />
      <Section flush title={text(messages.about)}>
        <ListRow
          icon="alert-outline"
          title={disclaimer.label}
          onPress={disclaimer.onPress}
        />
      </Section>
    </Page>
  );
};
