import type {SailEdits} from '@sailtrack/core/analysis';
import {wrap360} from '@sailtrack/core/geo';
import {MAX_TITLE_LENGTH, MAX_WIND_KN} from '@sailtrack/core/limits';
import {rounded} from '@sailtrack/core/maths';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import type {SailEntry, SailSettings} from '../../store/sails';
import {
  decimal,
  parseDecimal,
  requiredText,
  yup,
} from '../../ui/forms/validation';

export interface EditValues extends Omit<
  SailSettings,
  'windFromDeg' | 'windKn'
> {
  /** As typed. Empty leaves the wind to the track. */
  wind: string;
  /** Its strength as typed, in the sailor's units. */
  breeze: string;
  clockShiftMs: number;
}

const windSchema = decimal().min(0).max(360);

export const editSchema = (unitsPerKn: number) =>
  yup.object({
    title: requiredText(MAX_TITLE_LENGTH),
    wind: windSchema,
    breeze: decimal()
      .min(0)
      .max(Math.floor(MAX_WIND_KN * unitsPerKn)),
  });

export const valuesOf = (
  {
    title,
    visibility,
    boatId,
    sailNumber,
    eventId,
    windFromDeg,
    windAnswerDeg,
    windKn = null,
    clockShiftMs = 0,
    trim,
    motoring,
    starts,
  }: SailEntry,
  unitsPerKn: number,
): EditValues => ({
  title,
  visibility,
  boatId,
  sailNumber,
  eventId,
  windAnswerDeg,
  clockShiftMs,
  trim,
  motoring,
  starts,
  wind: String(windFromDeg ?? ''),
  breeze: windKn === null ? '' : String(rounded(windKn * unitsPerKn, 1)),
});

export const windOf = (typed: string): SailEdits['windFromDeg'] =>
  windSchema.isValidSync(typed) ? wrap360(parseDecimal(typed)) : null;

const settingsOf = (
  {wind, breeze, title, ...rest}: EditValues,
  unitsPerKn: number,
): SailSettings => ({
  ...rest,
  title: title.trim(),
  windFromDeg: windOf(wind),
  windKn: breeze.trim() ? parseDecimal(breeze) / unitsPerKn : null,
});

/** Only what the sailor changed: the rest may have been changed on another phone meanwhile. */
export const changesOf = (
  opened: EditValues,
  values: EditValues,
  unitsPerKn: number,
): Partial<SailSettings> => {
  const before = settingsOf(opened, unitsPerKn);
  return pickBy(
    settingsOf(values, unitsPerKn),
    (value, field) => !isEqual(value, before[field as keyof SailSettings]),
  );
};

/** The list with the item at `index` replaced, removed or, past the end, added. */
export const withItem = <Item>(
  list: Item[],
  index: number,
  ...item: Item[]
): Item[] => [...list.slice(0, index), ...item, ...list.slice(index + 1)];
