import {parseUnsafeNmeaSentence} from 'nmea-simple';
import {MAX_SAIL_POINTS} from '../limits';
import {DAY_MS} from '../time';
import type {Fix} from '../track';
import {TrackFileError} from './errors';
import {blankFix, type Log} from './log';
import {numberOf, orNull} from './numbers';
import {clockMs} from './times';
import type {Reader} from './types';

/** Found anywhere in a line, since loggers put a time or a source before it. */
const SENTENCE =
  /\$[A-Z]{2}(?:RMC|GGA|GLL|ZDA),[\w,.+-]{0,120}(?:\*[\dA-F]{2})?/gi;
const MAX_SENTENCE_LENGTH = 140;

export const isNmea = (head: string): boolean =>
  /\$[A-Z]{5},[\w,.+-]{0,120}(?:\*[\dA-F]{2}|$)/im.test(head);

// The parser reads an empty field as 0 and drops most fractions of a second, so those come from
// the fields themselves.
const timeOfDayMs = (field = ''): number =>
  clockMs(field.replace(/^(\d\d)(\d\d)/, '$1:$2:'));

const parse = (sentence: string) => {
  try {
    const packet = parseUnsafeNmeaSentence(sentence);
    return packet.chxOk || !sentence.includes('*') ? packet : null;
  } catch {
    return null;
  }
};

/** RMC has everything. A log without it needs GGA or GLL for positions and ZDA for the date. */
export const createNmeaReader = (log: Log): Reader<string> => {
  let rest = '';
  let hasRmc = false;
  let hasChecksums = false;
  let undated = false;
  let knownMs = NaN;
  let spareFixes: Fix[] = [];

  const setClock = (date: Date, time: string) => {
    knownMs = Math.floor(date.getTime() / DAY_MS) * DAY_MS + timeOfDayMs(time);
  };

  const addSpare = (lat: number, lon: number, time: string) => {
    // On the day that brings it nearest to the last full date, which may be across midnight.
    const ofDayMs = timeOfDayMs(time);
    const t = ofDayMs + Math.round((knownMs - ofDayMs) / DAY_MS) * DAY_MS;
    if (Number.isNaN(t)) {
      undated = true;
    } else if (spareFixes.length <= MAX_SAIL_POINTS) {
      knownMs = t;
      spareFixes.push({...blankFix(), t, lat, lon});
    }
  };

  const read = (sentence: string) => {
    const summed = sentence.includes('*');
    hasChecksums ||= summed;
    const needed = !hasRmc || sentence.startsWith('RMC', 3);
    // In a log with checksums, a sentence without one was cut short.
    const packet = needed && summed === hasChecksums && parse(sentence);
    if (!packet) {
      return;
    }
    const fields = sentence.split(/[,*]/);
    if (packet.sentenceId === 'RMC' && packet.status === 'valid' && fields[3]) {
      hasRmc = true;
      spareFixes = [];
      setClock(packet.datetime, fields[1]);
      log.add({
        t: knownMs,
        lat: packet.latitude,
        lon: packet.longitude,
        sogKn: orNull(numberOf(fields[7])),
        cogDeg: orNull(numberOf(fields[8])),
        accuracyM: null,
      });
    } else if (packet.sentenceId === 'ZDA') {
      setClock(
        new Date(Date.UTC(+fields[4], +fields[3] - 1, +fields[2])),
        fields[1],
      );
    } else if (packet.sentenceId === 'GGA' && packet.fixType !== 'none') {
      addSpare(packet.latitude, packet.longitude, fields[1]);
    } else if (packet.sentenceId === 'GLL' && packet.status === 'valid') {
      addSpare(packet.latitude, packet.longitude, fields[5]);
    }
  };

  const readAll = (text: string) =>
    text.match(SENTENCE)?.forEach(sentence => read(sentence.toUpperCase()));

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
      spareFixes.forEach(fix => log.add(fix));
      if (log.points === 0 && undated) {
        throw new TrackFileError('noDates');
      }
    },
  };
};
