import type {FC, ReactNode} from 'react';
import {messages as signInPromptMessages} from '../../components/sailors/SignInPrompt.messages';
import {useText} from '../../locale/text';
import {selectMe, signOut} from '../../services/session';
import {selectNextBySubject} from '../../store/outbox';
import {signInRequested} from '../../store/session';
import {useStoreDispatch, useStoreState} from '../../store/store';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Section} from '../../ui/forms/Section';
import {ListRow} from '../../ui/lists/ListRow';
import {messages} from './messages';

interface AccountSettingsProps {
  /** More rows, for a sailor who is signed in. */
  children?: ReactNode;
}

export const AccountSettings: FC<AccountSettingsProps> = ({children}) => {
  const text = useText();
  const dispatch = useStoreDispatch();
  const {askBefore} = useDialogs();
  const me = useStoreState(selectMe);
  const count = useStoreState(state => selectNextBySubject(state).size);

  const askToSignOut = () =>
    askBefore(signOut, {
      title: text(messages['account.signOutQuestion']),
      message:
        count > 0 ? text(messages['account.unsent'], {count}) : undefined,
      confirmLabel: text(messages['account.signOut']),
    });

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
