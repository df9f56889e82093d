import {foldName} from '../../text';
import {SECOND_MS} from '../../time';
import {TrackFileError} from '../errors';
import {createInstruments, type Instruments} from '../instruments/instruments';
import {type Log, MAX_BOATS, newSource, type Source} from '../log';
import {numberOf, orNull, thousandths} from '../numbers';
import {isTimeOfDay} from '../times';
import type {Reader} from '../types';
import {degreesOf} from './cells';
import {type Columns, findColumns} from './columns';
import {createDater} from './dates';
import {createExpeditionRows, isExpeditionHeader} from './expedition';

/** A few unreadable rows are footers or glitches. More are a fault that would bend the track. */
const MAX_UNREADABLE_SHARE = 0.1;
const HARMLESS_UNREADABLE_ROWS = 3;
const MAX_QUOTED_LENGTH = 40;
const ROUNDED_MS = 10 * SECOND_MS;

const hasRoundedTimes = ({sources}: Log): boolean => {
  const times = sources[0]?.track[0].t ?? [];
  const repeats = times.filter((t, i) => t === times[i - 1]).length;
  return (
    repeats > times.length * 0.6 &&
    repeats < times.length - 1 &&
    times.every(t => t % ROUNDED_MS === 0)
  );
};

/** Takes a table's rows, titles and header included. */
export const createTableReader = (log: Log): Reader<string[]> => {
  const dater = createDater(log);
  const boats = new Map<string, {source: Source; instruments: Instruments}>();
  let boatName = '';
  /** The same however her name is typed. */
  let boatKey = '';
  let columns: Columns | null = null;
  let plainRow: ((row: string[]) => string[] | null) | null = null;
  let rowNumber = 0;
  let unreadable = 0;
  let firstFault: TrackFileError | null = null;

  const noteFault = (
    code: 'unreadableTime' | 'unreadablePosition' | 'noDates',
    text: string,
  ) => {
    unreadable++;
    firstFault ??= new TrackFileError(code, {
      value: text
        .slice(0, MAX_QUOTED_LENGTH)
        .replace(/[^ -~\u00a0-\ud7ff]/g, ' '),
      row: rowNumber,
    });
  };

  const boatOf = (row: string[], at: Columns) => {
    // A table may name a boat only on her first row. Expedition's other boats are already left out.
    const named = !plainRow && row[at.boat]?.trim();
    if (named && named !== boatName) {
      boatName = named;
      boatKey = foldName(named).replace(/[ !-/]/g, '');
    }
    let boat = boats.get(boatKey);
    if (!boat) {
      if (boats.size >= MAX_BOATS) {
        throw new TrackFileError('tooManyBoats', {maxBoats: MAX_BOATS});
      }
      const source = newSource({name: boatName || null, isBoat: !!boatName});
      boat = {source, instruments: createInstruments()};
      boats.set(boatKey, boat);
    }
    return boat;
  };

  const readRow = (row: string[], at: Columns) => {
    // A repeated header names no boat.
    if (row[at.boat] && /^[a-z]{3}/i.test(row[at.lat] ?? '')) {
      return;
    }
    const {source, instruments} = boatOf(row, at);
    log.source = source;
    for (const {quantity, index, scale} of at.instruments) {
      if (row[index]) {
        instruments.report(quantity, numberOf(row[index]) * scale);
      }
    }
    if (row[at.lat]) {
      readFix(row, at, instruments);
    }
  };

  const readFix = (row: string[], at: Columns, instruments: Instruments) => {
    const latText = row[at.lat];
    const lonText = row[at.lon] ?? '';
    const lat = degreesOf(latText, row[at.northSouth]);
    const lon = degreesOf(lonText, row[at.eastWest]);
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
      // With no digits it is a logger's way to say "no fix".
      if (/\d/.test(latText) && /\d/.test(lonText)) {
        noteFault(
          'unreadablePosition',
          Math.abs(lat) <= 90 ? lonText : latText,
        );
      }
      return;
    }
    const fix = {
      t: NaN,
      lat,
      lon,
      sogKn: thousandths(numberOf(row[at.speed]) * at.knotsPerUnit),
      cogDeg: orNull(numberOf(row[at.course])),
      accuracyM: orNull(numberOf(row[at.accuracy])),
    };
    const time = row[at.time]?.trim() ?? '';
    const dated = at.date >= 0 && at.date !== at.time && isTimeOfDay(time);
    const text = dated ? `${row[at.date]?.trim()} ${time}` : time;
    if (!dater.add(fix, text, rowNumber, instruments) && time) {
      noteFault(isTimeOfDay(text) ? 'noDates' : 'unreadableTime', text);
    }
  };

  return {
    write: row => {
      rowNumber++;
      if (!columns || (plainRow && isExpeditionHeader(row))) {
        columns = findColumns(row) ?? columns;
        plainRow = isExpeditionHeader(row) ? createExpeditionRows() : null;
        log.northClaims = columns?.instruments;
        log.zoned = columns?.isUtc || undefined;
        return;
      }
      const plain = plainRow ? plainRow(row) : row;
      if (plain) {
        readRow(plain, columns);
      }
    },
    end: () => {
      dater.end();
      const harmless = Math.max(
        HARMLESS_UNREADABLE_ROWS,
        log.timed * MAX_UNREADABLE_SHARE,
      );
      if (firstFault && unreadable > Math.min(harmless, log.timed)) {
        throw firstFault;
      }
      if (hasRoundedTimes(log)) {
        throw new TrackFileError('roundedTimes');
      }
    },
  };
};
