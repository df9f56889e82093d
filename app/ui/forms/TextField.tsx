import {useField} from 'formik';
import type {FC} from 'react';
import {Field, type FieldProps} from './Field';
import {TextBox, type TextBoxProps} from './TextBox';

interface TextFieldProps extends Omit<FieldProps, 'error'>, TextBoxProps {
  name: string;
}

export const TextField: FC<TextFieldProps> = ({
  name,
  label,
  required,
  hint,
  ...props
}) => {
  const [{value}, {touched, error}, {setValue, setTouched}] =
    useField<string>(name);
  const shownError = touched ? error : undefined;
  return (
    <Field label={label} required={required} hint={hint} error={shownError}>
      <TextBox
        label={label}
        value={value}
        invalid={!!shownError}
        onChangeText={typed => setValue(typed)}
        // Leaving an empty field is no mistake yet, and an error would move the button being tapped.
        onBlur={() => value !== '' && setTouched(true)}
        {...props}
      />
    </Field>
  );
};
