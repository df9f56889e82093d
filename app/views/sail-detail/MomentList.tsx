import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinFacts, useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {GUTTER, themedSheet} from '../../theme';
import {Button} from '../../ui/Button';
import {Section} from '../../ui/forms/Section';
import {Icon} from '../../ui/icons/Icon';
import {Row} from '../../ui/Layout';
import {type ColorRole, Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {messages} from './messages';
import type {GoTo} from './useFocus';

export interface Moment {
  t: number;
  /** How long it lasted, if it was more than an instant. */
  durationS?: number;
  title: string;
  color?: ColorRole;
  badge?: ReactNode;
  value: string;
  details?: (string | false)[];
}

interface MomentListProps<Item> {
  title: string;
  items: Item[];
  describe: (item: Item) => Moment;
  withDays: boolean;
  /** One row, until it is tapped. */
  folded: boolean;
  onPress: GoTo;
}

const FIRST_SHOWN = 5;
/** A passage has thousands of legs. */
const MORE_SHOWN = 60;

const useSheet = themedSheet(({colors}) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  time: {fontVariant: ['tabular-nums']},
  words: {flex: 1},
  head: {flexWrap: 'wrap'},
  value: {marginLeft: 'auto'},
}));

/** Things that happened, in time order. A tap goes there on the chart. */
export const MomentList = <Item,>({
  title,
  items,
  describe,
  withDays,
  folded,
  onPress,
}: MomentListProps<Item>) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const [opened, setOpened] = useState(false);
  if (items.length === 0) {
    return null;
  }
  if (folded && !opened) {
    return (
      <Touchable
        aria-expanded={false}
        onPress={() => setOpened(true)}
        style={sheet.row}>
        <Text grow>{title}</Text>
        <Text color="textMuted">{format.number(items.length)}</Text>
        <Icon name="chevron-down" color="outline" />
      </Touchable>
    );
  }
  return (
    <Section flush title={`${title} (${format.number(items.length)})`}>
      {items
        .slice(0, shown)
        .map(describe)
        .map(({t, durationS, title: name, color, badge, value, details}) => (
          <Touchable
            key={t}
            onPress={() => onPress(t, durationS)}
            style={sheet.row}>
            <Text variant="caption" style={sheet.time}>
              {withDays && `${format.day(t)}\n`}
              {format.time(t)}
            </Text>
            <View style={sheet.words}>
              <Row gap={8} style={sheet.head}>
                <Text variant="strong" color={color}>
                  {name}
                </Text>
                {badge}
                <Text style={sheet.value}>{value}</Text>
              </Row>
              {details && (
                <Text variant="caption">{joinFacts(...details)}</Text>
              )}
            </View>
          </Touchable>
        ))}
      {items.length > shown && (
        <Button
          variant="plain"
          label={text(messages.showMore, {count: items.length - shown})}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Section>
  );
};
