import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {selectSignedIn} from '../../store/session';
import {useStoreState} from '../../store/store';
import {Section} from '../../ui/forms/Section';
import {ListRow} from '../../ui/lists/ListRow';
import {messages as deleteAccountMessages} from '../delete-account/messages';
import {messages} from '../export/messages';

export const DataSettings: FC = () => {
  const text = useText();
  const {open} = useNavigation();
  const signedIn = useStoreState(selectSignedIn);
  return (
    <Section flush title={text(messages.section)}>
      <ListRow
        icon="download-outline"
        title={text(messages.title)}
        onPress={() => open('Export')}
      />
      {signedIn && (
        <ListRow
          danger
          icon="delete-outline"
          title={text(deleteAccountMessages.title)}
          onPress={() => open('DeleteAccount')}
        />
      )}
    </Section>
  );
};
