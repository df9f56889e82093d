import type {FC} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {themedSheet, TOUCH_TARGET, useTheme} from '../../theme';

export interface TextBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
}

const useSheet = themedSheet(({colors}) => ({
  box: {
    minHeight: TOUCH_TARGET,
    paddingVertical: 8,
    paddingHorizontal: 0,
    fontSize: 18,
    color: colors.text,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  multiline: {minHeight: 104, textAlignVertical: 'top'},
  invalid: {borderColor: colors.danger},
}));

/** An underlined input on its own, as for a search. In a form, use TextField. */
export const TextBox: FC<TextBoxProps> = ({
  label,
  invalid,
  style,
  ...props
}) => {
  const sheet = useSheet();
  const {name, colors} = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance={name === 'night' ? 'dark' : 'light'}
      style={[
        sheet.box,
        props.multiline && sheet.multiline,
        invalid && sheet.invalid,
        style,
      ]}
      {...props}
    />
  );
};
