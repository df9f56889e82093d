import FitParser, {type ParsedFit} from 'fit-file-parser';
import {SECOND_MS} from '../time';
import {hasMark, joinBytes} from './bytes';
import {TrackFileError} from './errors';
import {createInstruments} from './instruments/instruments';
import {findInstruments, plainName} from './instruments/names';
import {type Log, newSource} from './log';
import {knotsOf} from './numbers';
import type {Reader} from './types';

/** The parser takes only a whole file. A day at one fix a second is about 3 MB. */
const MAX_BYTES = 30_000_000;
const CHECKSUM_BYTES = 2;
/** FIT counts seconds from the end of 1989. A count under 2²⁸ is from when the device was switched on. */
const FIRST_DATE_MS = Date.UTC(1989, 11, 31) + 2 ** 28 * SECOND_MS;

export const isFit = (head: Uint8Array): boolean => hasMark(head, '.FIT', 8);

/** Several files may be chained. A watch that dies leaves a wrong size in the last header, or none. */
function* filesIn(chain: Uint8Array<ArrayBuffer>) {
  for (let rest = chain; isFit(rest);) {
    const header = new DataView(rest.buffer, rest.byteOffset);
    const present = rest.length - rest[0];
    const size = Math.min(header.getUint32(4, true) || present, present);
    header.setUint32(4, size, true);
    const dataEnd = rest[0] + size;
    const end = dataEnd + (isFit(rest.subarray(dataEnd)) ? 0 : CHECKSUM_BYTES);
    yield rest.slice(0, end).buffer;
    rest = rest.subarray(end);
  }
}

const decode = (bytes: ArrayBuffer): ParsedFit => {
  let parsed: ParsedFit | undefined;
  try {
    new FitParser().parse(bytes, (_, data) => {
      parsed = data;
    });
  } catch {
    // The parser throws for some faults and calls back with nothing for others.
  }
  if (!parsed) {
    throw new TrackFileError('damaged', {format: 'FIT'});
  }
  return parsed;
};

/** What turns a time since switching on into a true one, where the file has both; else 0. */
const switchedOnMs = ({records = [], messages}: ParsedFit): number => {
  const dated = records.findIndex(
    ({timestamp}) => Number(timestamp) >= FIRST_DATE_MS,
  );
  const [correlation] = messages?.timestamp_correlation ?? [];
  const gps = messages?.gps_metadata?.find(({utc_timestamp: utc}) => utc);
  const pairs = [
    [correlation?.timestamp, correlation?.system_timestamp],
    [gps?.utc_timestamp, gps?.timestamp],
    // The clock was set between two records.
    [
      Number(records[dated]?.timestamp) - SECOND_MS,
      records[dated - 1]?.timestamp,
    ],
  ].map(pair => pair.map(Number));
  const [trueMs, countedMs] = pairs.find(
    pair => pair[0] >= FIRST_DATE_MS && pair[1] < FIRST_DATE_MS,
  ) ?? [0, 0];
  return trueMs - countedMs;
};

const readFile = (file: ParsedFit, log: Log): void => {
  const {records = [], events = [], field_descriptions: own = []} = file;
  const shiftMs = switchedOnMs(file);
  const timeOf = ({timestamp}: {timestamp?: Date}) =>
    Number(timestamp) + (Number(timestamp) < FIRST_DATE_MS ? shiftMs : 0);
  const pausesMs = events
    .filter(
      ({event, event_type: type}) =>
        event === 'timer' && /^stop/.test(`${type}`),
    )
    .map(timeOf);

  // The format has no fields for a boat's instruments: a watch's app describes its own.
  const instruments = createInstruments();
  const fields = findInstruments(
    own.map(({field_name: name, units = ''}) => plainName(`${name} ${units}`)),
  );
  if (fields.length > 0) {
    log.northClaims = fields;
  }

  log.source = newSource();
  let pause = 0;
  for (const record of records) {
    const fix = {
      t: timeOf(record),
      lat: record.position_lat ?? NaN,
      lon: record.position_long ?? NaN,
      sogKn: knotsOf(record.enhanced_speed ?? record.speed ?? NaN),
      cogDeg: null,
      accuracyM: record.gps_accuracy ?? null,
    };
    for (; pausesMs[pause] < fix.t; pause++) {
      log.endSegment();
    }
    for (const {quantity, index, scale} of fields) {
      const value = Reflect.get(record, own[index].field_name ?? '');
      instruments.report(quantity, (value ?? NaN) * scale);
    }
    instruments.addTo(fix);
    log.add(fix);
  }
};

export const createFitReader = (log: Log): Reader<Uint8Array> => {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  return {
    write: chunk => {
      chunks.push(chunk);
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_BYTES) {
        throw new TrackFileError('tooLarge', {maxMb: MAX_BYTES / 1e6});
      }
    },
    end: () => {
      for (const file of filesIn(joinBytes(chunks))) {
        readFile(decode(file), log);
      }
    },
  };
};
