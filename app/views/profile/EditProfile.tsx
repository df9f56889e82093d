import {MAX_NAME_LENGTH} from '@sailtrack/core/limits';
import {type FC, useState} from 'react';
import {PhotoField} from '../../components/photos/PhotoField';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {
  changeProfile,
  type ProfileSettings,
  selectMyProfile,
} from '../../services/session/profile';
import {useStoreState} from '../../store/store';
import {changedValues} from '../../ui/forms/changedValues';
import {Form} from '../../ui/forms/Form';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {requiredText, yup} from '../../ui/forms/validation';
import {messages} from './messages';

const schema = yup.object({
  displayName: requiredText(MAX_NAME_LENGTH),
});

const PORTRAIT = {
  width: 160,
  height: 160,
  borderRadius: 80,
  alignSelf: 'center',
} as const;

export const EditProfile: FC = () => {
  const text = useText();
  const {close} = useNavigation();
  const me = useStoreState(selectMyProfile);
  const [initial] = useState<ProfileSettings>({
    displayName: me?.displayName ?? '',
    photoUrl: me?.photoUrl ?? null,
  });
  useTopBar(text(messages.edit));
  const save = (values: ProfileSettings) =>
    changeProfile(changedValues(initial, values)).then(close);

  return (
    <Form initialValues={initial} schema={schema} onSubmit={save}>
      <Section>
        <PhotoField frame={PORTRAIT} />
        <TextField
          name="displayName"
          label={text(messages.name)}
          hint={text(messages['name.hint'])}
          required
          autoCapitalize="words"
          autoComplete="name"
        />
      </Section>
    </Form>
  );
};
