import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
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
  track: {width: 46, padding: 3, borderWidth: 2, borderRadius: 14},
  thumb: {width: 18, height: 18, borderRadius: 9},
  on: {alignSelf: 'flex-end'},
});

/** The whole row is the switch, so the knob is only a drawing. */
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
      <View style={sheet.words}>
        <Text>{label}</Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </View>
      <View style={[sheet.track, {backgroundColor: track, borderColor: edge}]}>
        <View
          style={[sheet.thumb, value && sheet.on, {backgroundColor: thumb}]}
        />
      </View>
    </Touchable>
  );
};
