import type {FindingId} from './findingTexts';

type Values = Record<string, number | string | boolean>;

/** One sentence: `FINDING_TEXTS[id]`, filled with `values`. */
export interface Finding {
  id: FindingId;
  values: Values;
}

export const say = (id: FindingId, values: Values = {}): Finding[] => [
  {id, values},
];

/** By the end of a value's name. The first that fits is used. */
const SUFFIXES = {
  At: 'time',
  S: 'duration',
  M: 'metres',
  Nm: 'distance',
  WindKn: 'windSpeed',
  Kn: 'speed',
  Deg: 'direction',
} as const;

/** The same as the figures beside the sentences use, so that both round alike. */
export type FindingFormats = Record<
  (typeof SUFFIXES)[keyof typeof SUFFIXES],
  (value: number) => string
>;

/** A finding's values as its text wants them, in the reader's own units and clock. */
export const findingValues = (
  {values}: Omit<Finding, 'id'> & {id: string},
  formats: FindingFormats,
): Values =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => {
      const kind = Object.entries(SUFFIXES).find(([end]) => name.endsWith(end));
      return [name, kind ? formats[kind[1]](Number(value)) : value];
    }),
  );
