import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

/** The fields that the sailor has changed, their text trimmed. */
export const changedValues = <Values extends Record<string, string | null>>(
  initial: Values,
  values: Values,
) =>
  pickBy(
    mapValues(values, value => value && value.trim()),
    (value, name) => value !== initial[name],
  ) as Partial<Values>;
