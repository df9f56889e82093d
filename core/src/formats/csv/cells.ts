import {numberOf} from '../numbers';
import {countedTimeMs, hasZone, writtenTimeMs} from '../times';

const SEXAGESIMAL =
  /^([nsew])? ?([-−])?(\d{1,3}(?:[.,]\d+)?)(?:[°º: ] ?(?:(\d\d?(?:[.,]\d+)?)['′’: ]? ?(?:(\d\d?(?:[.,]\d+)?)(?:["″”]|'')?)?)?)? ?([nsew])?$/i;
/** As in NMEA: the minutes follow the degrees with nothing between. Only a hemisphere tells it from a count. */
const RUN_TOGETHER = /^(\d{2,3})([0-5]\d[.,]\d+) ?([nsew])$/i;
const MAX_DEGREES_LENGTH = 40;

/** 38.69, 38,69, 38.69 N, 3841.4N, N 38° 41.4' or 38°41'24"N, in degrees; else `NaN`. */
export const degreesOf = (cell: string, hemisphere = ''): number => {
  const plain = numberOf(/\d\s+\d/.test(cell) ? '' : cell);
  const packed =
    !(Math.abs(plain) < 360) && RUN_TOGETHER.exec((cell + hemisphere).trim());
  if (packed) {
    return degreesOf(`${packed[1]} ${packed[2]} ${packed[3]}`);
  }
  if (!Number.isNaN(plain)) {
    return /^\s*[sw]/i.test(hemisphere) ? -Math.abs(plain) : plain;
  }
  const match =
    cell.length <= MAX_DEGREES_LENGTH && SEXAGESIMAL.exec(cell.trim());
  if (!match) {
    return NaN;
  }
  const [, before = '', minus, deg, min = '0', sec = '0', after = ''] = match;
  const size = numberOf(deg) + numberOf(min) / 60 + numberOf(sec) / 3600;
  return minus || /[sw]/i.test(before + after + hemisphere) ? -size : size;
};

/** A count that is a time is over 29,000, so its first group can't be a whole part. */
const GROUPED_DIGITS = /^\d{1,3}([,.'’])\d{3}(?:\1\d{3})*(?:[.,]\d+)?$/;

const countOf = (text: string): number => {
  const grouping = GROUPED_DIGITS.exec(text)?.[1];
  return numberOf(grouping ? text.split(grouping).join('') : text);
};

/** A written time or a count since some epoch, in epoch milliseconds; else `NaN`. */
export const timeOf = (text: string, monthFirst: boolean): number =>
  // Most times have a colon, and finding that one is no number is slow.
  (!text.includes(':') && countedTimeMs(countOf(text))) ||
  writtenTimeMs(text, monthFirst);

const MAX_SPREADSHEET_DAYS = 1e5;

/** Of a readable time. A count is in UTC, but for a spreadsheet's days. */
export const isZoned = (text: string): boolean =>
  countedTimeMs(countOf(text))
    ? countOf(text) > MAX_SPREADSHEET_DAYS
    : hasZone(text);
