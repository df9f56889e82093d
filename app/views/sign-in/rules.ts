import {
  EMAIL_PATTERN,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@sailtrack/core/limits';
import {translate} from '../../locale/text';
import {messages} from '../../ui/forms/messages';
import {requiredText, yup} from '../../ui/forms/validation';

export const emailRule = requiredText(MAX_EMAIL_LENGTH).matches(
  EMAIL_PATTERN,
  () => translate(messages.notEmail),
);

export const passwordRule = yup
  .string()
  .required()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const nameRule = requiredText(MAX_NAME_LENGTH);
