import {View} from 'react-native';
import {RADIUS, themedSheet, TOUCH_TARGET} from '../../theme';
import type {ChooserProps} from '../RadioList';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

const useSheet = themedSheet(({colors}) => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  checked: {backgroundColor: colors.accentFill, borderColor: colors.accent},
  label: {fontSize: 15, lineHeight: 18},
}));

/** A few short choices, side by side. */
export const Segments = <Value,>({
  label,
  choices,
  value,
  onChange,
}: ChooserProps<Value>) => {
  const sheet = useSheet();
  return (
    <View role="radiogroup" aria-label={label} style={sheet.segments}>
      {choices.map((choice, index) => {
        const checked = choice.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(choice.value)}
            style={[sheet.segment, checked && sheet.checked]}>
            <Text
              variant="strong"
              centered
              color={checked ? 'onAccent' : 'text'}
              style={sheet.label}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};
