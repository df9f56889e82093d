import {Gunzip, Unzip, type UnzipFile, UnzipInflate} from 'fflate';
import {hasMark} from './bytes';
import {TrackFileError} from './errors';
import {tidyName} from './tidyName';
import type {Reader} from './types';

/** Deflate can swell a thousandfold, so this much unpacks to a few megabytes at most. */
const STEP_BYTES = 4096;
const MAX_ENTRIES = 10_000;
/** What only Excel's and OpenDocument's files hold. */
const OFFICE_ENTRY = /^(?:\[Content_Types\]\.xml|mimetype)$|^xl\//;
/** Folders, and the hidden files that macOS adds. */
const NO_FILE = /\/$|(?:^|\/)\.[^/]*$/;

export const isGzip = (head: Uint8Array) => hasMark(head, '\x1f\x8b');
export const isZip = (head: Uint8Array) => hasMark(head, 'PK\x03\x04');

/** Unpacks in small steps, so that a limit stops it in time. One that ends early gives what it has. */
const unpacking = (
  format: string,
  stream: Gunzip | Unzip,
  end: () => void,
): Reader<Uint8Array> => ({
  write: chunk => {
    try {
      for (let at = 0; at < chunk.length; at += STEP_BYTES) {
        stream.push(chunk.subarray(at, at + STEP_BYTES));
      }
    } catch (error) {
      throw error instanceof TrackFileError
        ? error
        : new TrackFileError('damaged', {format});
    }
  },
  end,
});

export const createGzipReader = (
  content: Reader<Uint8Array>,
): Reader<Uint8Array> =>
  unpacking('gzip', new Gunzip(chunk => content.write(chunk)), content.end);

/** `open` gives the reader for each file in the archive. */
export const createZipReader = (
  open: (name: string) => Reader<Uint8Array>,
): Reader<Uint8Array> => {
  let entries = 0;
  let content: Reader<Uint8Array> | undefined;

  const readEntry = (entry: UnzipFile) => {
    if (OFFICE_ENTRY.test(entry.name)) {
      throw new TrackFileError('spreadsheet');
    }
    if (++entries > MAX_ENTRIES) {
      throw new TrackFileError('tooManyFiles', {maxFiles: MAX_ENTRIES});
    }
    content?.end();
    const reader = NO_FILE.test(entry.name)
      ? undefined
      : open(tidyName(entry.name.slice(entry.name.lastIndexOf('/') + 1)) ?? '');
    content = reader;
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      reader?.write(chunk);
    };
    entry.start();
  };

  const zip = new Unzip(readEntry);
  zip.register(UnzipInflate);
  return unpacking('zip', zip, () => content?.end());
};
