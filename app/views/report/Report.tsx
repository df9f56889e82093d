import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  type ReportReason,
} from '@sailtrack/core/limits';
import type {FC} from 'react';
import {translate, useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useReportMutation} from '../../store/socialApi';
import {ChoiceField} from '../../ui/forms/ChoiceField';
import {Form} from '../../ui/forms/Form';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {yup} from '../../ui/forms/validation';
import {Text} from '../../ui/Text';
import {showToast} from '../../ui/Toast';
import {messages} from './messages';

interface ReportProps {
  userId: string;
  name: string;
  postId?: string;
  commentId?: string;
}

interface ReportValues {
  reason: ReportReason | null;
  note: string;
}

const initialValues: ReportValues = {reason: null, note: ''};

const schema = yup.object({
  reason: yup.string().required(() => translate(messages['reason.missing'])),
  note: yup.string().trim().max(MAX_REPORT_NOTE_LENGTH),
});

export const Report: FC<ReportProps> = ({userId, name, postId, commentId}) => {
  const text = useText();
  const {close} = useNavigation();
  const [report] = useReportMutation();
  const about = commentId ? 'comment' : postId ? 'post' : 'sailor';
  useTopBar(text(messages[`title.${about}`]));

  const send = async ({reason, note}: ReportValues) => {
    await report({
      userId,
      postId,
      commentId,
      reason: reason ?? 'other',
      note,
    }).unwrap();
    showToast(text(messages.sent));
    await close();
  };

  return (
    <Form
      initialValues={initialValues}
      schema={schema}
      onSubmit={send}
      submitLabel={text(messages.submit)}>
      <Section>
        <Text>{text(messages.explanation, {name})}</Text>
        <ChoiceField
          required
          look="list"
          name="reason"
          label={text(messages.reason)}
          choices={REPORT_REASONS.map(value => ({
            value,
            label: text(messages[`reason.${value}`]),
          }))}
        />
        <TextField multiline name="note" label={text(messages.note)} />
      </Section>
    </Form>
  );
};
