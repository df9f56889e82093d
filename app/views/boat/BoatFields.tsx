import {MAX_NAME_LENGTH, MAX_SAIL_NUMBER_LENGTH} from '@sailtrack/core/limits';
import type {FC} from 'react';
import {PhotoField} from '../../components/photos/PhotoField';
import {useText} from '../../locale/text';
import {RADIUS} from '../../theme';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {requiredText, yup} from '../../ui/forms/validation';
import {messages} from './messages';

interface BoatFieldsProps {
  sailNumberHint?: string;
}

export const boatSchema = yup.object({
  name: requiredText(MAX_NAME_LENGTH),
  className: yup.string().trim().max(MAX_NAME_LENGTH),
  sailNumber: yup.string().trim().max(MAX_SAIL_NUMBER_LENGTH),
});

const PHOTO_FRAME = {aspectRatio: 2, borderRadius: RADIUS};

export const BoatFields: FC<BoatFieldsProps> = ({sailNumberHint}) => {
  const text = useText();
  return (
    <Section>
      <PhotoField frame={PHOTO_FRAME} />
      <TextField
        name="name"
        label={text(messages.name)}
        required
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        name="className"
        label={text(messages.className)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        name="sailNumber"
        label={text(messages.sailNumber)}
        hint={sailNumberHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Section>
  );
};
