import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Switch from 'react-native-ui-lib/switch';
import {TOUCH_TARGET, useTheme} from '../../theme';
import {Column} from '../Layout';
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
  track: {borderWidth: 2, padding: 0},
  thumb: {width: 18, height: 18, marginLeft: 3},
  knob: {pointerEvents: 'none'},
});

/** The whole row is the switch, so the library's is only looked at. */
export const Toggle: FC<ToggleProps> = ({label, hint, value, onChange}) => {
  const {colors} = useTheme();
  const [track, edge, thumb] = value
    ? [colors.accent, colors.accent, colors.background]
    : [colors.surface, colors.outline, colors.outline];
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={sheet.row}>
      <Column grow gap={0}>
        <Text>{label}</Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </Column>
      <View aria-hidden style={sheet.knob}>
        <Switch
          {...{accessibilityRole: 'none', focusable: false}}
          value={value}
          width={46}
          height={28}
          thumbSize={24}
          style={[sheet.track, {backgroundColor: track, borderColor: edge}]}
          thumbStyle={[sheet.thumb, {backgroundColor: thumb}]}
        />
      </View>
    </Touchable>
  );
};
