import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {GUTTER, RADIUS, themedSheet, TOUCH_TARGET} from '../theme';
import type {ChooserProps} from './choosers';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipBarProps<Value> extends ChooserProps<Value> {
  /** Underlined words, for the upper of two bars. */
  tabs?: boolean;
  /** Takes more lines, for a mouse, which can't scroll sideways. */
  wrap?: boolean;
}

const GAP = 6;
/** More lines than these make would leave no room for what they choose. */
const MAX_WRAPPED = 16;
/** Of the chip before the chosen one, this much stays in view to show that the bar scrolls. */
const PEEK = 96;

const useSheet = themedSheet(({colors}) => ({
  bar: {flexGrow: 0, flexShrink: 0},
  content: {flexGrow: 1},
  narrow: {width: '100%'},
  wrapped: {flex: 1, flexWrap: 'wrap'},
  row: {flexGrow: 1, flexDirection: 'row'},
  chips: {paddingHorizontal: GUTTER - GAP / 2},
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: GAP / 2,
  },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  chosenChip: {borderColor: colors.accent, backgroundColor: colors.accentFill},
  chipLabel: {fontSize: 14, lineHeight: 18},
  tab: {
    flexGrow: 1,
    paddingHorizontal: 14,
    borderBottomWidth: 3,
    borderColor: colors.background,
  },
  chosenTab: {borderColor: colors.accent},
}));

/** One of any number of short choices, in a row that scrolls to keep it in view. */
export const ChipBar = <Value,>({
  label,
  choices,
  value,
  onChange,
  tabs,
  wrap: mayWrap,
}: ChipBarProps<Value>) => {
  const sheet = useSheet();
  const wrap = mayWrap && choices.length <= MAX_WRAPPED;
  const scroller = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Record<number, number>>({});
  const chosenLeft = lefts[choices.findIndex(choice => choice.value === value)];

  useEffect(() => {
    scroller.current?.scrollTo({x: Math.max(0, (chosenLeft ?? 0) - PEEK)});
  }, [chosenLeft]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={sheet.bar}
      contentContainerStyle={wrap ? sheet.narrow : sheet.content}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[sheet.row, !tabs && sheet.chips, wrap && sheet.wrapped]}>
        {choices.map((choice, index) => {
          const chosen = choice.value === value;
          return (
            <Touchable
              key={choice.label}
              role="radio"
              aria-checked={chosen}
              onLayout={({nativeEvent: {layout}}) =>
                setLefts(known => ({...known, [index]: layout.x}))
              }
              onPress={() => onChange(choice.value)}
              style={[
                sheet.target,
                tabs && [sheet.tab, chosen && sheet.chosenTab],
              ]}>
              {tabs ? (
                <Text
                  variant="strong"
                  centered
                  color={chosen ? 'text' : 'textMuted'}>
                  {choice.label}
                </Text>
              ) : (
                <View style={[sheet.chip, chosen && sheet.chosenChip]}>
                  <Text
                    variant="strong"
                    centered
                    color={chosen ? 'onAccent' : 'text'}
                    style={sheet.chipLabel}>
                    {choice.label}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
};
