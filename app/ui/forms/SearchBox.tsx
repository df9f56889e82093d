import {MAX_NAME_LENGTH} from '@sailtrack/core/limits';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme';
import {Icon} from '../icons/Icon';
import {TextBox, type TextBoxProps} from './TextBox';

const sheet = StyleSheet.create({
  frame: {
    marginHorizontal: GUTTER,
    marginVertical: 8,
    justifyContent: 'center',
  },
  icon: {position: 'absolute', pointerEvents: 'none'},
  box: {paddingLeft: 36},
});

/** Searches the list under it by name. */
export const SearchBox: FC<TextBoxProps> = props => (
  <View style={sheet.frame}>
    <TextBox
      autoCorrect={false}
      inputMode="search"
      maxLength={MAX_NAME_LENGTH}
      placeholder={props.label}
      style={sheet.box}
      {...props}
    />
    <View style={sheet.icon}>
      <Icon name="magnify" color="textMuted" />
    </View>
  </View>
);
