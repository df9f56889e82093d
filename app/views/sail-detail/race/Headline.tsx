import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GUTTER, TOUCH_TARGET} from '../../../theme';
import {Row} from '../../../ui/Layout';
import {Text} from '../../../ui/Text';

interface HeadlineProps {
  title: string;
  children: ReactNode;
}

const sheet = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: GUTTER,
  },
  title: {flexShrink: 1, paddingVertical: 12},
});

/** The first line under the chart, where every point of height counts. */
export const Headline: FC<HeadlineProps> = ({title, children}) => (
  <Row gap={0} style={sheet.row}>
    <Text variant="heading" style={sheet.title}>
      {title}
    </Text>
    {children}
  </Row>
);
