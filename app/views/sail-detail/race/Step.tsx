import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {GUTTER, themedSheet, TOUCH_TARGET} from '../../../theme';
import {Icon} from '../../../ui/icons/Icon';
import {Row} from '../../../ui/Layout';
import {type ColorRole, Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';

interface StepProps {
  /** On the rail. */
  node: ReactNode;
  /** Where the rail begins or ends. */
  end?: 'first' | 'last';
  title: string;
  value?: string;
  color?: ColorRole;
  details?: (string | false | null)[];
  /** It leads to a page of its own, and not only to a place on the chart. */
  opens?: boolean;
  onPress: () => void;
}

const useSheet = themedSheet(({colors}) => ({
  step: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: GUTTER,
  },
  rail: {width: 24, alignItems: 'center', gap: 2},
  line: {width: 2, backgroundColor: colors.divider},
  above: {height: 10},
  below: {flex: 1},
  hidden: {opacity: 0},
  node: {height: 22, justifyContent: 'center'},
  words: {flex: 1, paddingTop: 12, paddingBottom: 4},
  value: {fontVariant: ['tabular-nums']},
  // Lines break between facts, and not within one.
  facts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 14},
  fact: {flexShrink: 1},
  chevron: {width: 20, marginLeft: -8, marginRight: -6, paddingTop: 13},
}));

/** One thing that happened in a race, on the line that joins them all. */
export const Step: FC<StepProps> = ({
  node,
  end,
  title,
  value,
  color,
  details = [],
  opens,
  onPress,
}) => {
  const sheet = useSheet();
  const variant = opens || color ? 'strong' : 'body';
  return (
    <Touchable onPress={onPress} style={sheet.step}>
      <View aria-hidden style={sheet.rail}>
        <View
          style={[sheet.line, sheet.above, end === 'first' && sheet.hidden]}
        />
        <View style={sheet.node}>{node}</View>
        <View
          style={[sheet.line, sheet.below, end === 'last' && sheet.hidden]}
        />
      </View>
      <View style={sheet.words}>
        <Row gap={8}>
          <Text grow variant={variant} color={color}>
            {title}
          </Text>
          {!!value && (
            <Text variant={variant} color={color} style={sheet.value}>
              {value}
            </Text>
          )}
        </Row>
        <View style={sheet.facts}>
          {details.map(
            fact =>
              !!fact && (
                <Text key={fact} variant="caption" style={sheet.fact}>
                  {fact}
                </Text>
              ),
          )}
        </View>
      </View>
      <View style={sheet.chevron}>
        {opens && <Icon name="chevron-right" color="outline" size={20} />}
      </View>
    </Touchable>
  );
};
