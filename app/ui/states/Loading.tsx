import type {FC} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useTheme} from '../../theme';

const sheet = StyleSheet.create({spinner: {flexGrow: 1, padding: 24}});

export const Loading: FC = () => {
  const text = useText();
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.accent}
      aria-label={text(common.loading)}
      style={sheet.spinner}
    />
  );
};
