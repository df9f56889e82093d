import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useResetPasswordMutation} from '../../store/signInApi';
import {Form} from '../../ui/forms/Form';
import {Section} from '../../ui/forms/Section';
import {yup} from '../../ui/forms/validation';
import {showToast} from '../../ui/Toast';
import {messages} from './messages';
import {PasswordField} from './PasswordField';
import {passwordRule} from './rules';

interface ResetPasswordProps {
  /** From the link in the email. */
  token?: string;
}

const schema = yup.object({password: passwordRule});

export const ResetPassword: FC<ResetPasswordProps> = ({token = ''}) => {
  const text = useText();
  const {close} = useNavigation();
  const [resetPassword] = useResetPasswordMutation();
  useTopBar(text(messages['reset.title']));
  return (
    <Form
      initialValues={{password: ''}}
      schema={schema}
      onCancel={close}
      onSubmit={async ({password}) => {
        await resetPassword({token, password}).unwrap();
        await close();
        showToast(text(messages['reset.done']));
      }}>
      <Section>
        <PasswordField label={text(messages['reset.password'])} isNew />
      </Section>
    </Form>
  );
};
