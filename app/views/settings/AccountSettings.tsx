import type {FC, ReactNode} from 'react';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {Section} from '../../components/forms/Section';
import {ListRow} from '../../components/ListRow';
import {messages as signInPromptMessages} from '../../components/states/SignInPrompt.messages';
import {showError} from '../../components/Toast';
import {useText} from '../../helpers/locale';
import {selectMe, signOut} from '../../services/session';
import {selectNextBySubject} from '../../store/outbox';
import {signInRequested} from '../../store/session';
import {useStoreDispatch, useStoreState} from '../../store/store';
import {messages} from './messages';

interface AccountSettingsProps {
  /** More rows, for a sailor who is signed in. */
  children?: ReactNode;
}

export const AccountSettings: FC<AccountSettingsProps> = ({children}) => {
  const text = useText();
  const dispatch = useStoreDispatch();
  const {confirm} = useDialogs();
  const me = useStoreState(selectMe);
  const count = useStoreState(state => selectNextBySubject(state).size);

  const askToSignOut = async () => {
    const confirmed = await confirm({
      title: text(messages['account.signOutQuestion']),
      message:
        count > 0 ? text(messages['account.unsent'], {count}) : undefined,
      confirmLabel: text(messages['account.signOut']),
    });
    if (confirmed) {
      await signOut().catch(showError);
    }
  };

  return (
    <Section flush title={text(messages['account.title'])}>
      {me ? (
        <>
          <ListRow
            icon="logout"
            title={text(messages['account.signOut'])}
            subtitle={me.email ?? me.displayName}
            onPress={askToSignOut}
          />
          {children}
        </>
      ) : (
        <ListRow
          icon="login"
          title={text(signInPromptMessages.signIn)}
          onPress={() => dispatch(signInRequested())}
        />
      )}
    </Section>
  );
};
