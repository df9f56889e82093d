import {IntlMessageFormat} from 'intl-messageformat';

/** Fills one of the ICU messages that the app translates. */
export const inEnglish = (
  message: string,
  values: Record<string, string | number | boolean>,
): string => String(new IntlMessageFormat(message, 'en').format(values));
