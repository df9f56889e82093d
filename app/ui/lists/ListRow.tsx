import type {FC, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER, themedSheet} from '../../theme';
import {Icon, type IconName} from '../icons/Icon';
import {Row} from '../Layout';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current choice, a figure or a chip, at the right. */
  value?: string | ReactElement;
  icon?: IconName;
  leading?: ReactNode;
  /** A control of its own, beside the part that is tapped. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
}

const useSheet = themedSheet(({colors}) => ({
  row: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  // A value goes under the words when it would squeeze them.
  wordsAndValue: {flexWrap: 'wrap', columnGap: 12},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 130},
  value: {flexShrink: 1},
  // A control goes under a picture and a name, rather than break the name in two.
  withPicture: {flexBasis: 236},
  beforeTrailing: {paddingRight: 8},
  trailing: {paddingRight: GUTTER, paddingVertical: 4, maxWidth: '55%'},
}));

export const ListRow: FC<ListRowProps> = ({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  danger,
  onPress,
}) => {
  const sheet = useSheet();
  const main = [
    sheet.main,
    !!leading && sheet.withPicture,
    !!trailing && sheet.beforeTrailing,
  ];
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={danger ? 'danger' : 'textMuted'} />}
      <Row grow gap={0} style={sheet.wordsAndValue}>
        <View style={sheet.words}>
          <Text color={danger ? 'danger' : 'text'}>{title}</Text>
          {!!subtitle && <Text variant="caption">{subtitle}</Text>}
        </View>
        {typeof value === 'string' ? (
          <Text color="textMuted" style={sheet.value}>
            {value}
          </Text>
        ) : (
          value
        )}
      </Row>
      {onPress && !trailing && !danger && (
        <Icon name="chevron-right" color="outline" />
      )}
    </>
  );
  return (
    <Row gap={0} style={sheet.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={main}>
          {content}
        </Touchable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {trailing && <View style={sheet.trailing}>{trailing}</View>}
    </Row>
  );
};
