import {readTrackFile, type Refusal} from '@sailtrack/core/formats';
import type {PickedDocument} from '../../device/documents.types';

/** A week of our own GPX, at one fix a second, is about 170 MB. */
const MAX_FILE_BYTES = 180e6;
/** Small enough that the screen gets a turn many times a second. */
const CHUNK_BYTES = 64 * 1024;

interface ReadOptions {
  /** From 0 to 1, and at most once for each hundredth. */
  onProgress: (share: number) => void;
  onSkipped: (refusal: Refusal) => void;
  signal: AbortSignal;
}

async function* chunksOf(document: PickedDocument, signal: AbortSignal) {
  for (let at = 0; at < document.sizeBytes; at += CHUNK_BYTES) {
    if (signal.aborted) {
      throw new Error('The import was cancelled.');
    }
    yield await document.read(
      at,
      Math.min(at + CHUNK_BYTES, document.sizeBytes),
    );
  }
}

/** The outings in a picked file. Throws a `TrackFileError` for a file of no use. */
export const readDocument = (
  document: PickedDocument,
  {onProgress, onSkipped, signal}: ReadOptions,
) => {
  let shownPercent = 0;
  return readTrackFile(chunksOf(document, signal), {
    name: document.name,
    sizeBytes: document.sizeBytes,
    maxBytes: MAX_FILE_BYTES,
    onSkipped,
    onProgress: share => {
      if (Math.floor(share * 100) > shownPercent) {
        shownPercent = Math.floor(share * 100);
        onProgress(share);
      }
    },
  }).finally(document.release);
};
