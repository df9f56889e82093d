import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Switch from 'react-native-ui-lib/switch';
import {TOUCH_TARGET, useTheme} from '../../theme';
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
  knob: {pointerEvents: 'none'},
});

/** The whole row is the switch, so the library's is only looked at. */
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
      <View aria-hidden style={sheet.knob}>
        <Switch
          {...{accessibilityRole: 'none', focusable: false}}
          value={value}
          width={46}
          height={28}
          thumbSize={24}
          onColor={colors.accent}
          offColor={colors.outline}
          thumbStyle={{backgroundColor: colors.background}}
        />
      </View>
    </Touchable>
  );
};
