import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER, themedSheet} from '../../theme';

interface ActionBarProps {
  children: ReactNode;
}

const useSheet = themedSheet(({colors}) => ({
  bar: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));

/** The buttons that stay at the foot of a screen. */
export const ActionBar: FC<ActionBarProps> = ({children}) => (
  <View style={useSheet().bar}>{children}</View>
);
