import * as yup from 'yup';
import {translate} from '../../locale/text';
import {messages} from './messages';

yup.setLocale({
  mixed: {
    required: () => translate(messages.required),
    notType: () => translate(messages.notNumber),
  },
  string: {
    min: ({min}) => translate(messages.tooShort, {min}),
    max: ({max}) => translate(messages.tooLong, {max}),
  },
  number: {
    min: ({min}) => translate(messages.tooSmall, {min}),
    max: ({max}) => translate(messages.tooLarge, {max}),
  },
});

/** A number as people type it: 2,5 and 2.5 are the same. */
export const parseDecimal = (typed: string): number =>
  typed.trim() === '' ? NaN : Number(typed.replace(',', '.'));

export const requiredText = (maxLength: number) =>
  yup.string().trim().required().max(maxLength);

export const decimal = () =>
  yup
    .number()
    .transform((value: number, typed: unknown) =>
      typeof typed === 'string' ? parseDecimal(typed) : value,
    );

/** yup, with its errors in the sailor's language. */
export {yup};
