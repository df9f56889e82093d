import type {FC, Ref} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {GUTTER} from '../theme';

interface GroupProps extends ViewProps {
  ref?: Ref<View>;
  gap?: number;
  /** Keeps clear of the screen's edges. */
  padded?: boolean;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

const sheet = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  padded: {padding: GUTTER},
  grow: {flex: 1},
});

export const Column: FC<GroupProps> = ({
  gap = 12,
  padded,
  grow,
  style,
  ...props
}) => (
  <View
    style={[
      {rowGap: gap, columnGap: gap},
      padded && sheet.padded,
      grow && sheet.grow,
      style,
    ]}
    {...props}
  />
);

export const Row: FC<GroupProps> = ({style, ...props}) => (
  <Column style={[sheet.row, style]} {...props} />
);
