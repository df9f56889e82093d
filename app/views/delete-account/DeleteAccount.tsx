import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Form} from '../../components/forms/Form';
import {Section} from '../../components/forms/Section';
import {TextField} from '../../components/forms/TextField';
import {yup} from '../../components/forms/validation';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {translate, useText} from '../../helpers/locale';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {deleteAccount, DELETION_WORD as word} from '../../services/deletion';
import {selectMe} from '../../services/session';
import {useStoreState} from '../../store/store';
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
