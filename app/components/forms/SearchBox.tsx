import {MAX_NAME_LENGTH} from '@sailtrack/core/limits';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {GUTTER} from '../../helpers/theme';
import {TextBox, type TextBoxProps} from './TextBox';

const sheet = StyleSheet.create({
  box: {marginHorizontal: GUTTER, marginVertical: 8},
});

/** Searches the list under it by name. */
export const SearchBox: FC<TextBoxProps> = props => (
  <TextBox
    autoCorrect={false}
    inputMode="search"
    maxLength={MAX_NAME_LENGTH}
    placeholder={props.label}
    style={sheet.box}
    {...props}
  />
);
