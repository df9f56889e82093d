import {StyleSheet, View} from 'react-native';
import {GUTTER, TOUCH_TARGET} from '../theme';
import {Icon} from './icons/Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export interface ChooserProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

const sheet = StyleSheet.create({
  choice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
  },
  padded: {paddingHorizontal: GUTTER},
  words: {flex: 1},
});

export const RadioList = <Value,>({
  label,
  choices,
  value,
  onChange,
  padded,
}: ChooserProps<Value> & {padded?: boolean}) => (
  <View role="radiogroup" aria-label={label}>
    {choices.map((choice, index) => {
      const checked = choice.value === value;
      return (
        <Touchable
          key={index}
          role="radio"
          aria-checked={checked}
          onPress={() => onChange(choice.value)}
          style={[sheet.choice, padded && sheet.padded]}>
          <Icon
            name={checked ? 'radiobox-marked' : 'radiobox-blank'}
            color={checked ? 'accent' : 'outline'}
          />
          <View style={sheet.words}>
            <Text>{choice.label}</Text>
            {!!choice.hint && <Text variant="caption">{choice.hint}</Text>}
          </View>
        </Touchable>
      );
    })}
  </View>
);
