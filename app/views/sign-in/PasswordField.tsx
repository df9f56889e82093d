import {MIN_PASSWORD_LENGTH} from '@sailtrack/core/limits';
import {useFormikContext} from 'formik';
import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useText} from '../../locale/text';
import {TOUCH_TARGET} from '../../theme';
import {TextField} from '../../ui/forms/TextField';
import {IconButton} from '../../ui/IconButton';
import {messages} from './messages';

interface PasswordFieldProps {
  label: string;
  isNew: boolean;
}

const sheet = StyleSheet.create({
  box: {paddingRight: TOUCH_TARGET},
  eye: {position: 'absolute', top: 22, right: 0},
});

export const PasswordField: FC<PasswordFieldProps> = ({label, isNew}) => {
  const text = useText();
  const {submitForm} = useFormikContext();
  const [shown, setShown] = useState(false);
  const rule = text(messages.passwordHint, {min: MIN_PASSWORD_LENGTH});
  return (
    <View>
      <TextField
        name="password"
        label={label}
        hint={isNew ? rule : undefined}
        required
        secureTextEntry={!shown}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        style={sheet.box}
      />
      <IconButton
        icon={shown ? 'eye-off-outline' : 'eye-outline'}
        label={text(shown ? messages.hidePassword : messages.showPassword)}
        onPress={() => setShown(!shown)}
        style={sheet.eye}
      />
    </View>
  );
};
