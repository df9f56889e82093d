import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme';
import {Text} from '../Text';

interface SectionProps {
  title?: string;
  /** Beside the title, at the right. */
  aside?: ReactNode;
  /** For rows and tiles that run from edge to edge. */
  flush?: boolean;
  children: ReactNode;
}

const sheet = StyleSheet.create({
  section: {marginTop: 20},
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    marginBottom: 8,
  },
  title: {flex: 1},
  inset: {paddingHorizontal: GUTTER, gap: 16},
});

export const Section: FC<SectionProps> = ({title, aside, flush, children}) => (
  <View style={sheet.section}>
    {!!title && (
      <View style={sheet.head}>
        <Text variant="heading" style={sheet.title}>
          {title}
        </Text>
        {aside}
      </View>
    )}
    <View style={!flush && sheet.inset}>{children}</View>
  </View>
);
