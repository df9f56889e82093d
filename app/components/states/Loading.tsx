import type {FC} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useText} from '../../helpers/locale';
import {useTheme} from '../../helpers/theme';
import {common} from '../messages';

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
