import FitParser, {type ParsedFit} from 'fit-file-parser';
import {hasMark, joinBytes} from './bytes';
import {TrackFileError} from './errors';
import type {Log} from './log';
import {knotsOf} from './numbers';
import type {Reader} from './types';

export const isFit = (head: Uint8Array): boolean => hasMark(head, '.FIT', 8);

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

/** The parser takes only a whole file, which is small: a day's sail is about 3 MB. */
export const createFitReader = (log: Log): Reader<Uint8Array> => {
  const chunks: Uint8Array[] = [];
  return {
    write: chunk => chunks.push(chunk),
    end: () => {
      const {records = [], events = []} = decode(joinBytes(chunks).buffer);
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
