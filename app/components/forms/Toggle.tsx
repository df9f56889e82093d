import {useField} from 'formik';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Switch from 'react-native-ui-lib/switch';
import {TOUCH_TARGET, useTheme} from '../../helpers/theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const sheet = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
  },
  words: {flex: 1},
  drawing: {pointerEvents: 'none'},
});

/** The whole row is the switch. */
export const Toggle: FC<ToggleProps> = ({label, hint, value, onChange}) => {
  const {colors} = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={sheet.row}>
      <View style={sheet.words}>
        <Text>{label}</Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </View>
      <View aria-hidden style={sheet.drawing}>
        <Switch
          disabled
          value={value}
          disabledColor={value ? colors.accent : colors.outline}
          thumbStyle={{backgroundColor: colors.background}}
        />
      </View>
    </Touchable>
  );
};

interface ToggleFieldProps extends Pick<ToggleProps, 'label' | 'hint'> {
  name: string;
}

export const ToggleField: FC<ToggleFieldProps> = ({name, ...props}) => {
  const [{value}, , {setValue}] = useField<boolean>(name);
  return <Toggle {...props} value={value} onChange={on => setValue(on)} />;
};
