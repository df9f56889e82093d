import type {FC} from 'react';
import {useDisclaimer} from '../../components/dialogs/useDisclaimer';
import {Section} from '../../components/forms/Section';
import {ListRow} from '../../components/ListRow';
import {Page} from '../../components/Page';
import {useText} from '../../helpers/locale';
import {useTopBar} from '../../navigation/useTopBar';
import {AccountSettings} from './AccountSettings';
import {DataSettings} from './DataSettings';
import {DisplaySettings} from './DisplaySettings';
import {messages} from './messages';
import {PrivacySettings} from './PrivacySettings';
import {RacingSettings} from './RacingSettings';

export const Settings: FC = () => {
  const text = useText();
  const disclaimer = useDisclaimer();
  useTopBar(text(messages.title));
  return (
    <Page>
      <DisplaySettings />
      <RacingSettings />
      <PrivacySettings />
      <AccountSettings />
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
