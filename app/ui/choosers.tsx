import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {GUTTER, RADIUS, themedSheet, TOUCH_TARGET} from '../theme';
import {Icon} from './icons/Icon';
import {Column} from './Layout';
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
  value?: Value;
  onChange: (value: Value) => void;
}

interface RadioGroupProps<Value> extends ChooserProps<Value> {
  style?: StyleProp<ViewStyle>;
  choiceStyle: (checked: boolean) => StyleProp<ViewStyle>;
  renderChoice: (choice: Choice<Value>, checked: boolean) => ReactNode;
}

const useSheet = themedSheet(({colors}) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
  },
  padded: {paddingHorizontal: GUTTER},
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

const RadioGroup = <Value,>({
  label,
  choices,
  value,
  onChange,
  style,
  choiceStyle,
  renderChoice,
}: RadioGroupProps<Value>) => (
  <View role="radiogroup" aria-label={label} style={style}>
    {choices.map((choice, index) => (
      <Touchable
        key={index}
        role="radio"
        aria-checked={choice.value === value}
        onPress={() => onChange(choice.value)}
        style={choiceStyle(choice.value === value)}>
        {renderChoice(choice, choice.value === value)}
      </Touchable>
    ))}
  </View>
);

/** Choices one under another, each with room for a hint. */
export const RadioList = <Value,>({
  padded,
  ...props
}: ChooserProps<Value> & {padded?: boolean}) => {
  const sheet = useSheet();
  return (
    <RadioGroup
      {...props}
      choiceStyle={() => [sheet.row, padded && sheet.padded]}
      renderChoice={({label, hint}, checked) => (
        <>
          <Icon
            name={checked ? 'radiobox-marked' : 'radiobox-blank'}
            color={checked ? 'accent' : 'outline'}
          />
          <Column grow gap={0}>
            <Text>{label}</Text>
            {!!hint && <Text variant="caption">{hint}</Text>}
          </Column>
        </>
      )}
    />
  );
};

/** A few short choices, side by side. */
export const Segments = <Value,>(props: ChooserProps<Value>) => {
  const sheet = useSheet();
  return (
    <RadioGroup
      {...props}
      style={sheet.segments}
      choiceStyle={checked => [sheet.segment, checked && sheet.checked]}
      renderChoice={({label}, checked) => (
        <Text
          variant="strong"
          centered
          color={checked ? 'onAccent' : 'text'}
          style={sheet.label}>
          {label}
        </Text>
      )}
    />
  );
};
