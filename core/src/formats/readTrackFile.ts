import {joinBytes} from './bytes';
import {readerFor} from './detect';
import {TrackFileError} from './errors';
import {Log} from './log';
import {outingsOf} from './outings';
import type {Outing, Reader} from './types';

/** Enough to tell the format, and to find a table's header under its titles. */
const HEAD_BYTES = 16_384;

interface TrackFileOptions {
  /** The file's name: the title of an outing that has none of its own. */
  name?: string;
  /** Where it is known, a file over the limit is refused unread. */
  sizeBytes?: number;
  maxBytes: number;
  /** The share read so far, from 0 to 1. Needs `sizeBytes`. */
  onProgress?: (share: number) => void;
}

/**
 * The outings in a track file, cleaned, earliest first; there is at least one. Throws a
 * `TrackFileError` for a file that can't be used. Other work gets a turn between chunks.
 */
export const readTrackFile = async (
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  {name, sizeBytes = 0, maxBytes, onProgress}: TrackFileOptions,
): Promise<Outing[]> => {
  const checkSize = (bytes: number) => {
    if (bytes > maxBytes) {
      throw new TrackFileError('tooLarge', {maxMb: maxBytes / 1e6});
    }
  };
  checkSize(sizeBytes);

  const log = new Log();
  const firstChunks: Uint8Array[] = [];
  const begin = () => {
    const bytes = joinBytes(firstChunks);
    const chosen = readerFor(bytes.subarray(0, HEAD_BYTES), log);
    chosen.write(bytes);
    return chosen;
  };

  let reader: Reader<Uint8Array> | undefined;
  let readBytes = 0;
  for await (const chunk of chunks) {
    readBytes += chunk.length;
    checkSize(readBytes);
    if (reader) {
      reader.write(chunk);
    } else {
      firstChunks.push(chunk);
      reader = readBytes >= HEAD_BYTES ? begin() : undefined;
    }
    if (sizeBytes > 0) {
      onProgress?.(Math.min(1, readBytes / sizeBytes));
    }
  }
  (reader ?? begin()).end();
  return outingsOf(log, name?.replace(/\.\w+$/, '') ?? null);
};
