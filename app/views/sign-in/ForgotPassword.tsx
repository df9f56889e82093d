import type {FC} from 'react';
import {selectLanguage, useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useAskForResetMutation} from '../../store/signInApi';
import {useStoreState} from '../../store/store';
import {Form} from '../../ui/forms/Form';
import {Section} from '../../ui/forms/Section';
import {yup} from '../../ui/forms/validation';
import {showToast} from '../../ui/Toast';
import {EmailField} from './EmailField';
import {messages} from './messages';
import {emailRule} from './rules';

interface ForgotPasswordProps {
  email: string;
}

const schema = yup.object({email: emailRule});

export const ForgotPassword: FC<ForgotPasswordProps> = props => {
  const text = useText();
  const {close} = useNavigation();
  const language = useStoreState(selectLanguage);
  const [askForReset] = useAskForResetMutation();
  useTopBar(text(messages['forgot.title']));
  return (
    <Form
      initialValues={{email: props.email}}
      schema={schema}
      submitLabel={text(messages['forgot.send'])}
      onCancel={close}
      onSubmit={async ({email}) => {
        await askForReset({email, language}).unwrap();
        await close();
        showToast(text(messages['forgot.sent'], {email: email.trim()}));
      }}>
      <Section>
        <EmailField hint={text(messages['forgot.hint'])} />
      </Section>
    </Form>
  );
};
