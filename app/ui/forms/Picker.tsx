import type {FC} from 'react';
import {UNKNOWN} from '../../locale/format';
import {themedSheet, TOUCH_TARGET} from '../../theme';
import type {ChooserProps} from '../choosers';
import {useDialogs} from '../dialogs/useDialogs';
import {Icon} from '../icons/Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Field, type FieldProps} from './Field';

const useSheet = themedSheet(({colors}) => ({
  picker: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  chosen: {flex: 1, fontSize: 18},
}));

interface PickerButtonProps extends FieldProps {
  chosen: string;
  onPress: () => void;
}

export const PickerButton: FC<PickerButtonProps> = ({
  chosen,
  onPress,
  ...field
}) => {
  const sheet = useSheet();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${chosen}`}
        onPress={onPress}
        style={sheet.picker}>
        <Text style={sheet.chosen}>{chosen}</Text>
        <Icon name="menu-down" color="textMuted" />
      </Touchable>
    </Field>
  );
};

/** A field that shows the current choice, and the rest in a dialog. */
export const Picker = <Value,>({
  choices,
  value,
  onChange,
  ...field
}: ChooserProps<Value> & FieldProps) => {
  const {choose} = useDialogs();
  const chosen =
    choices.find(choice => choice.value === value)?.label ?? UNKNOWN;

  const pick = async () => {
    const picked = await choose({title: field.label, choices, value});
    if (picked !== undefined) {
      onChange(picked);
    }
  };

  return <PickerButton {...field} chosen={chosen} onPress={pick} />;
};
