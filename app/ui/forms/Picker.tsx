import type {FC} from 'react';
import {UNKNOWN} from '../../locale/format';
import {themedSheet, TOUCH_TARGET} from '../../theme';
import type {ChooserProps} from '../choosers';
import {useDialogs} from '../dialogs/useDialogs';
import {Icon} from '../icons/Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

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

interface PickerButtonProps {
  label: string;
  chosen: string;
  onPress: () => void;
}

export const PickerButton: FC<PickerButtonProps> = ({
  label,
  chosen,
  onPress,
}) => {
  const sheet = useSheet();
  return (
    <Touchable
      aria-label={`${label}: ${chosen}`}
      onPress={onPress}
      style={sheet.picker}>
      <Text style={sheet.chosen}>{chosen}</Text>
      <Icon name="menu-down" color="textMuted" />
    </Touchable>
  );
};

/** Shows the current choice, and the rest in a dialog. */
export const Picker = <Value,>({
  label,
  choices,
  value,
  onChange,
}: ChooserProps<Value>) => {
  const {choose} = useDialogs();
  const chosen =
    choices.find(choice => choice.value === value)?.label ?? UNKNOWN;

  const pick = async () => {
    const picked = await choose({title: label, choices, value});
    if (picked !== undefined) {
      onChange(picked);
    }
  };

  return <PickerButton label={label} chosen={chosen} onPress={pick} />;
};
