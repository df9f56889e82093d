import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme';
import {Row} from '../Layout';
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
  head: {paddingHorizontal: GUTTER, marginBottom: 8},
  inset: {paddingHorizontal: GUTTER, gap: 16},
});

export const Section: FC<SectionProps> = ({title, aside, flush, children}) => (
  <View style={sheet.section}>
    {!!title && (
      <Row gap={8} style={sheet.head}>
        <Text variant="heading" grow>
          {title}
        </Text>
        {aside}
      </Row>
    )}
    <View style={!flush && sheet.inset}>{children}</View>
  </View>
);
