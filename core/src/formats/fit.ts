import FitParser, {type ParsedFit} from 'fit-file-parser';
import {hasMark, joinBytes} from './bytes';
import {TrackFileError} from './errors';
import type {Log} from './log';
import {knotsOf} from './numbers';
import type {Reader} from './types';

/** The parser takes only a whole file. A day at one fix a second is about 3 MB. */
const MAX_BYTES = 30_000_000;

export const isFit = (head: Uint8Array): boolean => hasMark(head, '.FIT', 8);

/** A watch that dies while recording leaves a wrong size in the header, or none. */
const withTrueSize = (bytes: Uint8Array<ArrayBuffer>): ArrayBuffer => {
  const header = new DataView(bytes.buffer);
  const stated = header.getUint32(4, true);
  const present = bytes.length - bytes[0];
  if (stated === 0 || stated > present) {
    header.setUint32(4, present, true);
  }
  return bytes.buffer;
};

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
      const {records = [], events = []} = decode(
        withTrueSize(joinBytes(chunks)),
      );
      const pausesMs = events
        .filter(
          ({event, event_type: type}) =>
            event === 'timer' && /^stop/.test(`${type}`),
        )
        .map(({timestamp}) => Number(timestamp));
      let pause = 0;
      for (const record of records) {
        const t = Number(record.timestamp);
        for (; pausesMs[pause] < t; pause++) {
          log.endSegment();
        }
        log.add({
          t,
          lat: record.position_lat ?? NaN,
          lon: record.position_long ?? NaN,
          sogKn: knotsOf(record.enhanced_speed ?? record.speed ?? NaN),
          cogDeg: null,
          accuracyM: record.gps_accuracy ?? null,
        });
      }
    },
  };
};
