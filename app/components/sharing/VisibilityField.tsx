import {VISIBILITIES, type Visibility} from '@sailtrack/core/limits';
import {useField} from 'formik';
import type {FC} from 'react';
import {useText} from '../../locale/text';
import {selectAccount} from '../../store/session';
import {useStoreState} from '../../store/store';
import {ChoiceField} from '../../ui/forms/ChoiceField';
import {Field} from '../../ui/forms/Field';
import type {IconName} from '../../ui/icons/Icon';
import {Text} from '../../ui/Text';
import {messages} from './VisibilityField.messages';

export const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  public: 'earth',
  followers: 'account-multiple-outline',
  private: 'lock-outline',
};

/** Sets the form's `visibility`. */
export const VisibilityField: FC = () => {
  const text = useText();
  const [{value: chosen}] = useField<Visibility>('visibility');
  // Or it would be shown to others at the first sign-in, before a privacy zone could be set.
  if (!useStoreState(selectAccount).userId) {
    return (
      <Field label={text(messages.label)}>
        <Text>{text(messages.withoutAccount)}</Text>
      </Field>
    );
  }
  return (
    <ChoiceField
      name="visibility"
      label={text(messages.label)}
      hint={text(messages[`${chosen}.hint`])}
      choices={VISIBILITIES.map(value => ({
        value,
        label: text(messages[value]),
      }))}
    />
  );
};
