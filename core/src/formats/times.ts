import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../time';

/** No GPS track is older than GPS time. */
const EARLIEST_MS = Date.UTC(1980, 0, 6);
const LATEST_MS = Date.UTC(2100, 0, 1);

export const isBelievable = (t: number) => t >= EARLIEST_MS && t < LATEST_MS;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
/** The one spelling that every engine's `Date.parse` reads alike. */
const STANDARD = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)[t _]?(\d\d)(\d\d)(\d\d)/;
const DATE_AND_REST =
  /^(\d{1,4}|[a-z]{3,9})([-/. ]) ?(\d{1,2}|[a-z]{3,9})[-/., ]{1,2}(\d{1,4})(?:t|[,_ ]{1,3})(.+)$/;
const CLOCK =
  /^(\d\d?)[:.](\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)? ?(?:([ap])\.?m\.?)? ?(?:z|utc|gmt)? ?(?:([+-])(\d\d?):?(\d\d)?)?$/;
const MAX_TIME_LENGTH = 64;

/** Milliseconds from midnight UTC; a time with no zone is in UTC. `NaN` if it is no time of day. */
export const clockMs = (text: string): number => {
  const match = CLOCK.exec(text);
  if (!match) {
    return NaN;
  }
  const [, h, m, s = 0, fraction = 0, half, sign, zoneH = 0, zoneM = 0] = match;
  const hours = half ? (+h % 12) + (half === 'p' ? 12 : 0) : +h;
  const zoneMs = +zoneH * HOUR_MS + +zoneM * MINUTE_MS;
  return hours > 24 || +m > 59 || +s > 60
    ? NaN
    : hours * HOUR_MS +
        +m * MINUTE_MS +
        Math.round(Number(`${s}.${fraction}`) * SECOND_MS) +
        (sign === '-' ? zoneMs : -zoneMs);
};

export const isTimeOfDay = (text: string): boolean =>
  text.length < 20 && !Number.isNaN(clockMs(text.toLowerCase()));

/** Of a readable time. */
export const hasZone = (text: string): boolean =>
  /(?:z|utc|gmt|[+-]\d\d?:?(?:\d\d)?)$/i.test(text);

export const dateMs = (year: string, month: string, day: string): number => {
  const monthIndex = +month ? +month - 1 : MONTHS.indexOf(month.slice(0, 3));
  const century = year.length > 2 ? 0 : +year < 80 ? 2000 : 1900;
  const ms = Date.UTC(century + +year, monthIndex, +day);
  // Date.UTC would carry 31 April into May.
  return new Date(ms).getUTCMonth() === monthIndex ? ms : NaN;
};

/**
 * A written date and time in epoch milliseconds, or `NaN`. `monthFirst` settles 06/07/2025 only:
 * a leading year, a month's name and dots each leave no doubt.
 */
export const writtenTimeMs = (text: string, monthFirst = false): number => {
  if (STANDARD.test(text)) {
    return Date.parse(text);
  }
  const match =
    text.length <= MAX_TIME_LENGTH &&
    DATE_AND_REST.exec(
      text
        .toLowerCase()
        .replace(/\s+/g, ' ')
        .replace(WEEKDAY, '')
        .replace(COMPACT, '$1-$2-$3t$4:$5:$6'),
    );
  if (!match) {
    return NaN;
  }
  const [, first, separator, second, third, rest] = match;
  if (+first && first.length === 4) {
    return dateMs(first, second, third) + clockMs(rest);
  }
  const swapped = !+first || (monthFirst && +second && separator !== '.');
  return (
    (swapped ? dateMs(third, first, second) : dateMs(third, second, first)) +
    clockMs(rest)
  );
};

/** No two of these give a believable time for the same count. */
const COUNTS = [
  {unitMs: DAY_MS, fromMs: Date.UTC(1899, 11, 30)}, // spreadsheet days
  {unitMs: 1e3, fromMs: 0},
  {unitMs: 1, fromMs: 0},
  {unitMs: 1e-3, fromMs: 0},
  {unitMs: 1e-6, fromMs: 0},
  {unitMs: 1e-4, fromMs: Date.UTC(1601, 0, 1)}, // Windows file time
];

/** A count of days, seconds or smaller units in epoch milliseconds, or `NaN`. */
export const countedTimeMs = (count: number): number => {
  for (const {unitMs, fromMs} of COUNTS) {
    const ms = Math.round(count * unitMs + fromMs);
    if (isBelievable(ms)) {
      return ms;
    }
  }
  return NaN;
};
