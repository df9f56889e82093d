import type {FC} from 'react';
import {useText} from '../../locale/text';
import {signInRequested} from '../../store/session';
import {useStoreDispatch} from '../../store/store';
import {Empty} from '../../ui/states/Empty';
import {messages} from './SignInPrompt.messages';

/** Stands in for whatever needs an account. */
export const SignInPrompt: FC = () => {
  const text = useText();
  const dispatch = useStoreDispatch();
  return (
    <Empty
      icon="account-group-outline"
      text={text(messages.text)}
      action={{
        label: text(messages.signIn),
        onPress: () => dispatch(signInRequested()),
      }}
    />
  );
};
