import type {SailEdits} from '@sailtrack/core/analysis';
import {wrap360} from '@sailtrack/core/geo';
import {MAX_TITLE_LENGTH} from '@sailtrack/core/limits';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import type {SailEntry, SailSettings} from '../../store/sails';
import {
  decimal,
  parseDecimal,
  requiredText,
  yup,
} from '../../ui/forms/validation';

export interface EditValues extends Omit<SailSettings, 'windFromDeg'> {
  /** As typed. Empty leaves the wind to the track. */
  wind: string;
}

const windSchema = decimal().min(0).max(360);

export const editSchema = yup.object({
  title: requiredText(MAX_TITLE_LENGTH),
  wind: windSchema,
});

export const valuesOf = ({
  title,
  visibility,
  boatId,
  sailNumber,
  eventId,
  windFromDeg,
  trim,
  motoring,
  starts,
}: SailEntry): EditValues => ({
  title,
  visibility,
  boatId,
  sailNumber,
  eventId,
  trim,
  motoring,
  starts,
  wind: String(windFromDeg ?? ''),
});

export const windOf = (typed: string): SailEdits['windFromDeg'] =>
  windSchema.isValidSync(typed) ? wrap360(parseDecimal(typed)) : null;

const settingsOf = ({wind, title, ...rest}: EditValues): SailSettings => ({
  ...rest,
  title: title.trim(),
  windFromDeg: windOf(wind),
});

/** Only what the sailor changed: the rest may have been changed on another phone meanwhile. */
export const changesOf = (
  opened: EditValues,
  values: EditValues,
): Partial<SailSettings> => {
  const before = settingsOf(opened);
  return pickBy(
    settingsOf(values),
    (value, field) => !isEqual(value, before[field as keyof SailSettings]),
  );
};

/** The list with the item at `index` replaced, removed or, past the end, added. */
export const withItem = <Item>(
  list: Item[],
  index: number,
  ...item: Item[]
): Item[] => [...list.slice(0, index), ...item, ...list.slice(index + 1)];
