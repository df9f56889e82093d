import {MAX_SAIL_POINTS} from '../../limits';
import type {Fix} from '../../track';
import {TrackFileError} from '../errors';
import type {Instruments} from '../instruments/instruments';
import type {Log, Source} from '../log';
import {isZoned, timeOf} from './cells';

const YEAR_LAST = /^\d\d?[-/ ]/;

/**
 * Gives fixes their times and passes them to the log. 06/07/2025 is June or July, so such fixes
 * wait until a row like 06/13/2025 tells which.
 */
export const createDater = (log: Log) => {
  let monthFirst: boolean | null = null;
  let waiting: {fix: Fix; text: string; row: number; source: Source}[] = [];

  const flush = (order: boolean) => {
    for (const {fix, text, source} of waiting) {
      log.add({...fix, t: timeOf(text, order)}, source);
    }
    waiting = [];
  };

  /** False if `text` is no time. */
  const add = (
    fix: Fix,
    text: string,
    row: number,
    instruments: Instruments,
  ): boolean => {
    const t = timeOf(text, monthFirst ?? false);
    const otherT =
      monthFirst === null && YEAR_LAST.test(text) ? timeOf(text, true) : t;
    fix.t = t || otherT;
    instruments.addTo(fix);
    if (fix.t) {
      log.zoned ??= isZoned(text);
    }
    if (Number.isNaN(t) !== Number.isNaN(otherT)) {
      monthFirst = Number.isNaN(t);
      flush(monthFirst);
    } else if (t && t !== otherT) {
      if (
        waiting.push({fix, text, row, source: log.source}) > MAX_SAIL_POINTS
      ) {
        flush(false);
      }
      return true;
    }
    log.add(fix);
    return !Number.isNaN(fix.t);
  };

  const end = () => {
    if (waiting.length > 0) {
      const [{text, row}] = waiting;
      throw new TrackFileError('ambiguousDate', {value: text, row});
    }
  };

  return {add, end};
};
