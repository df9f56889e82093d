import type {Language} from '@sailtrack/core/limits';
import type {translations} from '.';

/** The ids that every language has. */
type Translated = keyof (typeof translations)[Exclude<Language, 'en'>];

export interface Message<Id extends string = string> {
  id: Id;
  defaultMessage: string;
}

type Scoped<Scope extends string, Key extends string> = {
  [K in Key]: Message<`${Scope}.${K}`>;
};

/** English texts in ICU syntax. One whose id another language lacks does not compile. */
export const scopedMessages = <Scope extends string, Key extends string>(
  scope: Scope,
  english: {
    [K in Key]: `${Scope}.${K}` extends Translated
      ? string
      : {missingFromI18n: `${Scope}.${K}`};
  },
) =>
  Object.fromEntries(
    Object.entries(english).map(([key, defaultMessage]) => [
      key,
      {id: `${scope}.${key}`, defaultMessage},
    ]),
  ) as Scoped<Scope, Key>;
