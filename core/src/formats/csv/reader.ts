import Papa from 'papaparse';
import {TrackFileError} from '../errors';
import type {Log} from '../log';
import type {Reader} from '../types';
import {findColumns} from './columns';
import {createTableReader} from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 100;
const MAX_ROW_LENGTH = 1_000_000;

const withUnixLineEnds = (text: string) => text.replace(/\r\n?/g, '\n');

/** The separator is the one that splits some early line into a header. */
const findDelimiter = (head: string): string => {
  const lines = withUnixLineEnds(head).split('\n', MAX_TITLE_ROWS);
  for (const line of lines) {
    const found = DELIMITERS.find(delimiter =>
      findColumns(Papa.parse<string[]>(line, {delimiter}).data[0] ?? []),
    );
    if (found) {
      return found;
    }
  }
  const isTable =
    !/^\s*[[{]|\0/.test(head) &&
    DELIMITERS.some(
      mark => lines.filter(line => line.includes(mark)).length > 1,
    );
  throw new TrackFileError(isTable ? 'noColumns' : 'unknownFormat');
};

export const createCsvReader = (log: Log, head: string): Reader<string> => {
  const config = {delimiter: findDelimiter(head), newline: '\n' as const};
  const table = createTableReader(log);
  let rest = '';
  let heldReturn = '';

  // Papa's core parser can leave the last row unread, which is how its own streamers use it.
  const parse = (text: string, hasMore: boolean) => {
    const {data, errors, meta}: Papa.ParseResult<string[]> = new Papa.Parser(
      config,
    ).parse(text, 0, hasMore);
    data.forEach(row => table.write(row));
    rest = text.slice(meta.cursor);
    // A quote that never closes swallows the rows after it.
    const swallowed =
      errors.some(({code}) => code === 'MissingQuotes') &&
      text.trim().includes('\n');
    if (swallowed || rest.length > MAX_ROW_LENGTH) {
      throw new TrackFileError('damaged', {format: 'CSV'});
    }
  };

  return {
    write: chunk => {
      const text = heldReturn + chunk;
      heldReturn = text.endsWith('\r') ? '\r' : '';
      parse(
        rest + withUnixLineEnds(heldReturn ? text.slice(0, -1) : text),
        true,
      );
    },
    end: () => {
      parse(rest, false);
      table.end();
    },
  };
};
