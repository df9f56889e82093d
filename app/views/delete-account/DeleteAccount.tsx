import type {FC} from 'react';
import {translate, useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {deleteAccount, DELETION_WORD as word} from '../../services/deletion';
import {selectMe} from '../../services/session';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {Form} from '../../ui/forms/Form';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {yup} from '../../ui/forms/validation';
import {Text} from '../../ui/Text';
import {showToast} from '../../ui/Toast';
import {messages} from './messages';

const schema = yup.object({
  typed: yup.string().test({
    test: typed => typed?.trim() === word,
    message: () => translate(messages['word.wrong'], {word}),
  }),
});

export const DeleteAccount: FC = () => {
  const text = useText();
  const {open, close} = useNavigation();
  const me = useStoreState(selectMe);
  useTopBar(text(messages.title));
  return (
    <Form
      danger
      initialValues={{typed: ''}}
      schema={schema}
      submitLabel={text(messages.title)}
      onCancel={close}
      onSubmit={() =>
        deleteAccount().then(() => showToast(text(messages.done)))
      }>
      <Section>
        <Text>
          {text(messages.goes, {account: me?.email ?? me?.displayName})}
        </Text>
        <Text color="textMuted">{text(messages.stays)}</Text>
        <Button
          variant="secondary"
          icon="download-outline"
          label={text(messages.exportFirst)}
          onPress={() => open('Export')}
        />
        <TextField
          name="typed"
          label={text(messages.word, {word})}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Section>
    </Form>
  );
};
