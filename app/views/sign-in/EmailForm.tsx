import {FormikProvider, useFormik} from 'formik';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {type FailureCode, failureOf} from '../../client';
import {messages as signInPromptMessages} from '../../components/sailors/SignInPrompt.messages';
import {errorText} from '../../locale/errorText';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {signInWithEmail} from '../../services/session';
import {Button} from '../../ui/Button';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {yup} from '../../ui/forms/validation';
import {Row} from '../../ui/Layout';
import {Notice} from '../../ui/Notice';
import {EmailField} from './EmailField';
import {messages} from './messages';
import {PasswordField} from './PasswordField';
import {emailRule, nameRule, passwordRule} from './rules';

interface EmailFormProps {
  initialEmail: string;
}

const schema = yup.object({
  email: emailRule,
  password: passwordRule,
  displayName: yup.string().when('create', {is: true, then: () => nameRule}),
});

const FIELD_AT_FAULT: Partial<Record<FailureCode, string>> = {
  bad_credentials: 'password',
  email_taken: 'email',
};

const sheet = StyleSheet.create({
  links: {justifyContent: 'space-around', flexWrap: 'wrap'},
});

/** Signs in or creates an account, keeping what is typed from one to the other. */
export const EmailForm: FC<EmailFormProps> = ({initialEmail}) => {
  const text = useText();
  const {open} = useNavigation();
  const form = useFormik({
    initialValues: {
      create: false,
      displayName: '',
      email: initialEmail,
      password: '',
    },
    validationSchema: schema,
    onSubmit: async ({displayName, ...values}, {setStatus, setFieldError}) => {
      setStatus(undefined);
      try {
        await signInWithEmail(
          values.create ? {...values, displayName} : values,
        );
      } catch (error) {
        const {code} = failureOf(error);
        const field = FIELD_AT_FAULT[code];
        setStatus(code);
        if (field) {
          setFieldError(field, errorText(error));
        }
      }
    },
  });
  const {create, email} = form.values;
  const code: FailureCode | undefined = form.status;
  const title = text(create ? messages.create : signInPromptMessages.signIn);
  useTopBar(title);

  const toggle = () =>
    form.resetForm({values: {...form.values, create: !create}});

  return (
    <FormikProvider value={form}>
      <Section>
        {create && (
          <TextField
            name="displayName"
            label={text(messages.name)}
            hint={text(messages.nameHint)}
            required
            autoFocus
            autoComplete="name"
            autoCapitalize="words"
          />
        )}
        <EmailField />
        <PasswordField label={text(messages.password)} isNew={create} />
        {code && !FIELD_AT_FAULT[code] && (
          <Notice tone="error" text={errorText({code})} />
        )}
        {/* The server does not say which of the two was wrong. */}
        {code === 'bad_credentials' && (
          <Notice
            text={text(messages.offerAccount)}
            action={{label: text(messages.offerAccountAction), onPress: toggle}}
          />
        )}
        <Button
          label={title}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <Row gap={0} style={sheet.links}>
          <Button
            variant="plain"
            label={text(create ? messages.toSignIn : messages.toCreate)}
            onPress={toggle}
          />
          {!create && (
            <Button
              variant="plain"
              label={text(messages['forgot.link'])}
              onPress={() => open('ForgotPassword', {email})}
            />
          )}
        </Row>
      </Section>
    </FormikProvider>
  );
};
