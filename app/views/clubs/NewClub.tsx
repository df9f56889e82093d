import {MAX_NAME_LENGTH} from '@sailtrack/core/limits';
import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useCreateClubMutation} from '../../store/clubsApi';
import {Form} from '../../ui/forms/Form';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {requiredText, yup} from '../../ui/forms/validation';
import {messages} from './messages';

interface NewClubProps {
  /** What a search failed to find. */
  name?: string;
}

const schema = yup.object({
  name: requiredText(MAX_NAME_LENGTH),
});

export const NewClub: FC<NewClubProps> = ({name = ''}) => {
  const text = useText();
  const {replace} = useNavigation();
  const [createClub] = useCreateClubMutation();
  useTopBar(text(messages.create));

  const save = async (values: {name: string}) => {
    const {id} = await createClub(values).unwrap();
    await replace('Club', {clubId: id});
  };

  return (
    <Form initialValues={{name}} schema={schema} onSubmit={save}>
      <Section>
        <TextField
          name="name"
          required
          autoFocus
          autoCapitalize="words"
          label={text(messages.name)}
          hint={text(messages.nameHint)}
        />
      </Section>
    </Form>
  );
};
