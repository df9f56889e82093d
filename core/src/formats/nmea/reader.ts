import {
  parseLatitude,
  parseLongitude,
  validNmeaChecksum,
} from 'nmea-simple/dist/helpers.js';
import type {Fix} from '../../track';
import {createInstruments} from '../instruments/instruments';
import type {Log} from '../log';
import {numberOf, orNull} from '../numbers';
import {clockMs, dateMs} from '../times';
import type {Reader} from '../types';
import {createFallback} from './fallback';
import {INSTRUMENT_SENTENCES} from './instruments';

const NAMES = [
  'RMC',
  'GGA',
  'GLL',
  'ZDA',
  ...Object.keys(INSTRUMENT_SENTENCES),
];
/** Found anywhere in a line, since loggers put a time or a source before it. */
const SENTENCE = new RegExp(
  `\\$[A-Z]{2}(?:${NAMES.join('|')}),[\\w,.+-]{0,120}(?:\\*[\\dA-F]{2})?`,
  'gi',
);
const MAX_SENTENCE_LENGTH = 140;

export const isNmea = (head: string): boolean =>
  /\$[A-Z]{5},[\w,.+-]{0,120}(?:\*[\dA-F]{2}|$)/im.test(head);

const timeOfDayMs = (field = ''): number =>
  clockMs(`${field.slice(0, 2)}:${field.slice(2, 4)}:${field.slice(4)}`);

/** A fix at the position in the four fields from `at` on. */
const fixOf = (fields: string[], at: number, t: number): Fix => {
  const isWhole = /^[NS][EW]$/.test(fields[at + 1] + fields[at + 3]);
  return {
    t,
    lat: isWhole ? parseLatitude(fields[at], fields[at + 1]) : NaN,
    lon: isWhole ? parseLongitude(fields[at + 2], fields[at + 3]) : NaN,
    sogKn: null,
    cogDeg: null,
    accuracyM: null,
  };
};

/**
 * RMC has everything; GGA and GLL stand in where it is missing. Fields are read here because the
 * library's packets turn an empty field into 0 and drop most fractions of a second.
 */
export const createNmeaReader = (log: Log): Reader<string> => {
  const instruments = createInstruments();
  const fallback = createFallback(log);
  let rest = '';
  let hasChecksums = false;

  const readRmc = (fields: string[]) => {
    const date = fields[9] ?? '';
    const dayMs = dateMs(date.slice(4), date.slice(2, 4), date.slice(0, 2));
    const fix = fixOf(fields, 3, timeOfDayMs(fields[1]) + (dayMs || 0));
    fix.sogKn = orNull(numberOf(fields[7]));
    fix.cogDeg = orNull(numberOf(fields[8]));
    if (dayMs && fix.t) {
      fallback.flush(fix.t);
      instruments.addTo(fix);
      log.add(fix);
    } else {
      addUndated(fix);
    }
  };

  const addUndated = (fix: Fix) => {
    if (!Number.isNaN(fix.t + fix.lat)) {
      fallback.add(fix);
      instruments.addTo(fix);
    }
  };

  const read = (sentence: string) => {
    const summed = sentence.includes('*');
    hasChecksums ||= summed;
    // In a log with checksums, a sentence without one was cut short.
    if (summed ? !validNmeaChecksum(sentence) : hasChecksums) {
      return;
    }
    const fields = (summed ? sentence.slice(0, -3) : sentence)
      .toUpperCase()
      .split(',');
    const name = fields[0].slice(3);
    if (name === 'RMC' && fields[2] === 'A') {
      readRmc(fields);
    } else if (name === 'GGA' && numberOf(fields[6]) > 0) {
      addUndated(fixOf(fields, 2, timeOfDayMs(fields[1])));
    } else if (name === 'GLL' && fields[6] === 'A') {
      addUndated(fixOf(fields, 1, timeOfDayMs(fields[5])));
    } else if (name === 'ZDA' && fields[4]) {
      const t =
        dateMs(fields[4], fields[3], fields[2]) + timeOfDayMs(fields[1]);
      if (t) {
        fallback.setDate(t);
      }
    } else {
      INSTRUMENT_SENTENCES[name]?.(fields, instruments.report);
    }
  };

  const readAll = (text: string) => text.match(SENTENCE)?.forEach(read);

  return {
    write: chunk => {
      const text = rest + chunk;
      const last = text.lastIndexOf('$');
      const mayBeCut = last >= 0 && text.length - last < MAX_SENTENCE_LENGTH;
      rest = mayBeCut ? text.slice(last) : '';
      readAll(mayBeCut ? text.slice(0, last) : text);
    },
    end: () => {
      readAll(rest);
      fallback.flush(NaN);
    },
  };
};
