import {useField} from 'formik';
import {type Choice, RadioList, Segments} from '../choosers';
import {Field, type FieldProps} from './Field';

const CHOOSERS = {segments: Segments, list: RadioList};

interface ChoiceFieldProps<Value> extends Omit<FieldProps, 'error'> {
  name: string;
  choices: readonly Choice<Value>[];
  look?: keyof typeof CHOOSERS;
}

export const ChoiceField = <Value,>({
  name,
  choices,
  look = 'segments',
  ...field
}: ChoiceFieldProps<Value>) => {
  const [{value}, {touched, error}, {setValue}] = useField<Value>(name);
  const Chooser = CHOOSERS[look];
  return (
    <Field {...field} error={touched ? error : undefined}>
      <Chooser
        label={field.label}
        choices={choices}
        value={value}
        onChange={chosen => setValue(chosen)}
      />
    </Field>
  );
};
