import {createGzipReader, createZipReader, isGzip, isZip} from './archive';
import {joinBytes} from './bytes';
import {readerFor} from './detect';
import {TrackFileError} from './errors';
import {Log} from './log';
import type {Reader} from './types';

/** Enough to tell the format, and to find a table's header under its titles. */
const HEAD_BYTES = 16_384;
/** A bulk export is a zip of gzipped files. */
const MAX_ARCHIVE_DEPTH = 2;
/** These end the reading of a whole archive. */
const LIMITS = ['unpacksTooLarge', 'tooManyPoints', 'tooManyFiles'];

export interface Refusal {
  fileName: string;
  error: TrackFileError;
}

/** Holds back the first bytes, until there are enough to choose their reader. */
const byHead = (
  choose: (head: Uint8Array) => Reader<Uint8Array>,
): Reader<Uint8Array> => {
  const chunks: Uint8Array[] = [];
  let heldBytes = 0;
  let reader: Reader<Uint8Array> | undefined;
  const begin = () => {
    const bytes = joinBytes(chunks.splice(0));
    reader = choose(bytes.subarray(0, HEAD_BYTES));
    reader.write(bytes);
    return reader;
  };
  return {
    write: chunk => {
      if (reader) {
        reader.write(chunk);
        return;
      }
      chunks.push(chunk);
      heldBytes += chunk.length;
      if (heldBytes >= HEAD_BYTES) {
        begin();
      }
    },
    end: () => (reader ?? begin()).end(),
  };
};

/** Reads a track file into a log, or an archive into a log or a refusal for each of its files. */
export const createLogsReader = (fileName: string | null, maxBytes: number) => {
  const logs: Log[] = [];
  const refusals: Refusal[] = [];
  let points = 0;
  let unpackedBytes = 0;

  const counted = ({write, end}: Reader<Uint8Array>): Reader<Uint8Array> => ({
    write: chunk => {
      unpackedBytes += chunk.length;
      if (unpackedBytes > maxBytes) {
        throw new TrackFileError('unpacksTooLarge', {maxMb: maxBytes / 1e6});
      }
      write(chunk);
    },
    end,
  });

  /** One file of no use does not spoil the rest. */
  const openEntry = (name: string, depth: number): Reader<Uint8Array> => {
    let reader: Reader<Uint8Array> | null = open(name, depth);
    const attempt = (step: () => void) => {
      try {
        step();
      } catch (error) {
        if (!(error instanceof TrackFileError) || LIMITS.includes(error.code)) {
          throw error;
        }
        refusals.push({fileName: name, error});
        reader = null;
      }
    };
    return counted({
      write: chunk => attempt(() => reader?.write(chunk)),
      end: () => attempt(() => reader?.end()),
    });
  };

  const open = (name: string | null, depth: number): Reader<Uint8Array> =>
    byHead(head => {
      if (depth < MAX_ARCHIVE_DEPTH && isGzip(head)) {
        const inner = name?.replace(/\.gz$/i, '') ?? null;
        return createGzipReader(counted(open(inner, depth + 1)));
      }
      if (depth < MAX_ARCHIVE_DEPTH && isZip(head)) {
        return createZipReader(entry => openEntry(entry, depth + 1));
      }
      const log = new Log(name, points);
      const {write, end} = readerFor(head, log);
      return {
        write,
        end: () => {
          end();
          log.checkTimes();
          logs.push(log);
          points += log.points;
        },
      };
    });

  return {...open(fileName, 0), logs, refusals};
};
