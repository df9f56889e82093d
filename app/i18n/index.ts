import type {Language} from '@sailtrack/core/limits';

/** English needs no map: it stands beside each screen. */
export const translations: Record<Language, Record<string, string>> = {
  en: {},
  es: {},
  fr: {},
  it: {},
  pl: {},
  pt: {},
};
