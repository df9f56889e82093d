import {MAX_SAIL_POINTS} from '../../limits';
import type {Fix} from '../../track';
import {TrackFileError} from '../errors';
import type {Log} from '../log';
import {timeOf} from './cells';

const YEAR_LAST = /^\d\d?[-/ ]/;

/**
 * Gives fixes their times and passes them to the log. 06/07/2025 is June or July, so such fixes
 * wait until a row like 06/13/2025 tells which.
 */
export const createDater = (log: Log) => {
  let monthFirst: boolean | null = null;
  let waiting: {fix: Fix; text: string; row: number}[] = [];

  const flush = (order: boolean) => {
    for (const {fix, text} of waiting) {
      log.add({...fix, t: timeOf(text, order)});
    }
    waiting = [];
  };

  /** False if `text` is no time. */
  const add = (fix: Fix, text: string, row: number): boolean => {
    fix.t = timeOf(text, monthFirst ?? false);
    if (monthFirst === null && YEAR_LAST.test(text)) {
      const otherT = timeOf(text, true);
      if (Number.isNaN(fix.t) !== Number.isNaN(otherT)) {
        monthFirst = Number.isNaN(fix.t);
        fix.t ||= otherT;
        flush(monthFirst);
      } else if (fix.t && fix.t !== otherT) {
        if (waiting.push({fix, text, row}) > MAX_SAIL_POINTS) {
          flush(false);
        }
        return true;
      }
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
