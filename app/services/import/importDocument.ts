import {suggestTrim} from '@sailtrack/core/analysis';
import {
  type Outing,
  readTrackFile,
  trackFingerprint,
} from '@sailtrack/core/formats';
import {MAX_TITLE_LENGTH} from '@sailtrack/core/limits';
import {sliceTrack, type Totals, trackTotals} from '@sailtrack/core/track';
import type {Account} from '../../client';
import type {PickedDocument} from '../../device/documents.types';
import {currentAccount} from '../../store/currentAccount';
import type {SailEntry} from '../../store/sails';
import {store} from '../../store/store';
import {saveSail, selectMySails} from '../library';
import {defaultTitle} from './defaultTitle';
import {isName} from './isName';

/** A week of our own GPX, at one fix a second, is about 170 MB. */
const MAX_FILE_BYTES = 180e6;
/** Small enough that the screen gets a turn many times a second. */
const CHUNK_BYTES = 64 * 1024;

interface ImportOptions {
  /** From 0 to 1, and at most once for each hundredth. */
  onProgress: (share: number) => void;
  signal: AbortSignal;
}

export interface Imported {
  sail: SailEntry;
  /** It was among my sails already, and has been left as it was. */
  known: boolean;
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

/** A sail that came from another phone has no fingerprint, and is known by its figures. */
const sameFigures = (sail: Totals, totals: Totals | null) =>
  sail.startedAt === totals?.startedAt &&
  sail.endedAt === totals.endedAt &&
  sail.points === totals.points;

const importOuting = async (
  {title, track, starts}: Outing,
  account: Account,
): Promise<Imported> => {
  const fingerprint = trackFingerprint(track);
  const trim = suggestTrim(track);
  const totals = trackTotals(trim ? sliceTrack(track, trim) : track);
  const twin = selectMySails(store.getState()).find(sail =>
    sail.fingerprint
      ? sail.fingerprint === fingerprint
      : sameFigures(sail, totals),
  );
  const sail =
    twin ??
    (await saveSail(
      {
        track,
        title: isName(title)
          ? title.trim().slice(0, MAX_TITLE_LENGTH)
          : defaultTitle(track),
        visibility: 'private',
        edits: {trim, starts},
        fingerprint,
      },
      account,
    ));
  return {sail, known: !!twin};
};

/** Adds each outing in a track file to my sails. Throws a `TrackFileError` for a file of no use. */
export const importDocument = async (
  document: PickedDocument,
  {onProgress, signal}: ImportOptions,
) => {
  const account = currentAccount();
  let shownPercent = 0;
  const outings = await readTrackFile(chunksOf(document, signal), {
    name: document.name,
    sizeBytes: document.sizeBytes,
    maxBytes: MAX_FILE_BYTES,
    onProgress: share => {
      if (Math.floor(share * 100) > shownPercent) {
        shownPercent = Math.floor(share * 100);
        onProgress(share);
      }
    },
  }).finally(document.release);

  const imported: Imported[] = [];
  for (const outing of outings) {
    if (!signal.aborted) {
      imported.push(await importOuting(outing, account));
    }
  }
  return imported;
};
