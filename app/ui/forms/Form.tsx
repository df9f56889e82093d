import {
  type FormikHelpers,
  type FormikProps,
  FormikProvider,
  type FormikValues,
  useFormik,
} from 'formik';
import type {ReactNode} from 'react';
import type {Schema} from 'yup';
import {errorText} from '../../locale/errorText';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useBackPress} from '../../navigation/useBackPress';
import {useNavigation} from '../../navigation/useNavigation';
import {Button} from '../Button';
import {useDialogs} from '../dialogs/useDialogs';
import {Notice} from '../Notice';
import {Page} from '../Page';
import {ActionBar} from './ActionBar';
import {FaultyFields, useScrollToFault} from './faults';
import {messages} from './messages';

interface FormProps<Values> {
  initialValues: Values;
  schema?: Schema;
  /** Closes the screen itself. What it throws is shown, and nothing typed is lost. */
  onSubmit: (values: Values, helpers: FormikHelpers<Values>) => unknown;
  submitLabel?: string;
  /** Replaces closing the screen, and the question before it. */
  onCancel?: () => void;
  danger?: boolean;
  /** For content that fills the screen and does not scroll, such as a chart. */
  fixed?: boolean;
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode);
}

/** Sections that scroll, over one Cancel / Save pair. */
export const Form = <Values extends FormikValues>({
  initialValues,
  schema,
  onSubmit,
  submitLabel,
  onCancel,
  danger,
  fixed,
  children,
}: FormProps<Values>) => {
  const text = useText();
  const {close} = useNavigation();
  const {confirm} = useDialogs();
  const form = useFormik<Values>({
    initialValues,
    validationSchema: schema,
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      try {
        await onSubmit(values, helpers);
      } catch (error) {
        helpers.setStatus(errorText(error));
      }
    },
  });

  const {faulty, page} = useScrollToFault(form);

  const mayDiscard = () =>
    confirm({
      title: text(messages['discard.title']),
      confirmLabel: text(messages['discard.confirm']),
      cancelLabel: text(messages['discard.cancel']),
      danger: true,
    });
  const cancel =
    onCancel ?? (async () => (!form.dirty || (await mayDiscard())) && close());
  useBackPress(cancel);

  const content = typeof children === 'function' ? children(form) : children;
  return (
    <FormikProvider value={form}>
      <FaultyFields value={faulty}>
        {fixed ? content : <Page ref={page}>{content}</Page>}
      </FaultyFields>
      {!!form.status && <Notice tone="error" text={form.status} />}
      <ActionBar>
        <Button
          grow
          variant="secondary"
          label={text(common.cancel)}
          onPress={cancel}
        />
        <Button
          grow
          variant={danger ? 'danger' : 'primary'}
          label={submitLabel ?? text(common.save)}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ActionBar>
    </FormikProvider>
  );
};
