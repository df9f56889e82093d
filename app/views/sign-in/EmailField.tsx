import type {FC} from 'react';
import {useText} from '../../locale/text';
import {TextField} from '../../ui/forms/TextField';
import {messages} from './messages';

interface EmailFieldProps {
  hint?: string;
}

export const EmailField: FC<EmailFieldProps> = ({hint}) => (
  <TextField
    name="email"
    label={useText()(messages.email)}
    hint={hint}
    required
    inputMode="email"
    autoComplete="email"
    textContentType="username"
    autoCapitalize="none"
    autoCorrect={false}
  />
);
