import {TrackFileError} from './errors';
import {createLogsReader, type Refusal} from './logs';
import {outingsOf} from './outings/outings';
import type {Outing} from './types';

/** An archive's photos and notes are refused like this, and nobody misses them. */
const NO_TRACK = ['empty', 'unknownFormat', 'noColumns', 'spreadsheet'];

interface TrackFileOptions {
  /** The file's name: the title of an outing that has none of its own. */
  name?: string;
  /** Where it is known, a file over the limit is refused unread. */
  sizeBytes?: number;
  /** For the file, and for all that an archive unpacks to. */
  maxBytes: number;
  /** The share read so far, from 0 to 1. Needs `sizeBytes`. */
  onProgress?: (share: number) => void;
  /** A track file in an archive could not be used, though others could. */
  onSkipped?: (refusal: Refusal) => void;
}

/**
 * The outings in a track file, cleaned, earliest first; there is at least one. Throws a
 * `TrackFileError` for a file that can't be used. Other work gets a turn between chunks.
 */
export const readTrackFile = async (
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  {name, sizeBytes = 0, maxBytes, onProgress, onSkipped}: TrackFileOptions,
): Promise<Outing[]> => {
  const checkSize = (bytes: number) => {
    if (bytes > maxBytes) {
      throw new TrackFileError('tooLarge', {maxMb: maxBytes / 1e6});
    }
  };
  checkSize(sizeBytes);

  const {write, end, logs, refusals} = createLogsReader(name ?? null, maxBytes);
  let readBytes = 0;
  for await (const chunk of chunks) {
    readBytes += chunk.length;
    checkSize(readBytes);
    write(chunk);
    if (sizeBytes > 0) {
      onProgress?.(Math.min(1, readBytes / sizeBytes));
    }
  }
  end();

  const skipped = refusals.filter(({error}) => !NO_TRACK.includes(error.code));
  if (logs.length === 0) {
    throw skipped[0]?.error ?? new TrackFileError('noTrackInArchive');
  }
  const outings = outingsOf(logs);
  skipped.forEach(refusal => onSkipped?.(refusal));
  return outings;
};
