export interface Message<Id extends string = string> {
  id: Id;
  defaultMessage: string;
}

type Scoped<Scope extends string, Key extends string> = {
  [K in Key]: Message<`${Scope}.${K}`>;
};

/** English texts in ICU syntax, each under an id that the other languages key on. */
export const scopedMessages = <Scope extends string, Key extends string>(
  scope: Scope,
  english: Record<Key, string>,
) =>
  Object.fromEntries(
    Object.entries<string>(english).map(([key, defaultMessage]) => [
      key,
      {id: `${scope}.${key}`, defaultMessage},
    ]),
  ) as Scoped<Scope, Key>;
