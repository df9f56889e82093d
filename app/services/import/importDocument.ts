import {suggestTrim} from '@sailtrack/core/analysis';
import {
  type ClockDoubt,
  type Outing,
  readTrackFile,
  type Refusal,
  shiftOuting,
  trackFingerprint,
} from '@sailtrack/core/formats';
import {distanceM} from '@sailtrack/core/geo';
import {MAX_TITLE_LENGTH} from '@sailtrack/core/limits';
import {
  fixAt,
  outlineLines,
  sliceTrack,
  type Track,
  trackTotals,
} from '@sailtrack/core/track';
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

/** What to add to the times of each outing with the same doubt. */
export type ClockAnswer = (outing: Outing) => number;

interface ImportOptions {
  /** From 0 to 1, and at most once for each hundredth. */
  onProgress: (share: number) => void;
  onSkipped: (refusal: Refusal) => void;
  /** With no answer, the import stops there. */
  askClock: (
    outing: Outing,
    doubt: ClockDoubt,
  ) => Promise<ClockAnswer | undefined>;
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

/** An outline is good to a metre. */
const SAME_START_M = 2;

const findSail = (matches: (sail: SailEntry) => boolean) =>
  selectMySails(store.getState()).find(matches);

/** A sail that came from another phone, or whose clock was corrected, is known by its figures. */
const twinByFigures = (track: Track) => {
  const totals = trackTotals(track);
  return findSail(
    sail =>
      sail.startedAt === totals?.startedAt &&
      sail.endedAt === totals.endedAt &&
      sail.points === totals.points &&
      // A race tracker gives every boat the same times.
      outlineLines(sail.outline).some(([start]) =>
        track.some(
          segment => distanceM(start, fixAt(segment, 0)) < SAME_START_M,
        ),
      ),
  );
};

const titleOf = ({title, boat, track}: Outing) => {
  const name = isName(title) ? title : defaultTitle(track);
  return (boat && boat !== name ? `${boat} · ${name}` : name).slice(
    0,
    MAX_TITLE_LENGTH,
  );
};

const importOuting = async (
  outing: Outing,
  fingerprint: string,
  account: Account,
): Promise<Imported> => {
  const {track, starts} = outing;
  const trim = suggestTrim(track);
  const twin = twinByFigures(trim ? sliceTrack(track, trim) : track);
  const sail =
    twin ??
    (await saveSail(
      {
        track,
        title: titleOf(outing),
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
  {onProgress, onSkipped, askClock, signal}: ImportOptions,
) => {
  const account = currentAccount();
  let shownPercent = 0;
  const outings = await readTrackFile(chunksOf(document, signal), {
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

  const imported: Imported[] = [];
  const answers = new Map<ClockDoubt | null, ClockAnswer | undefined>([
    [null, () => 0],
  ]);
  for (const outing of outings) {
    // Of the times as written, so that a second import is known without a question.
    const fingerprint = trackFingerprint(outing.track);
    const twin = findSail(sail => sail.fingerprint === fingerprint);
    if (twin) {
      imported.push({sail: twin, known: true});
      continue;
    }
    const doubt = outing.clockDoubt;
    if (doubt && !answers.has(doubt)) {
      answers.set(doubt, await askClock(outing, doubt));
    }
    const answer = answers.get(doubt);
    if (!answer || signal.aborted) {
      break;
    }
    const dated = shiftOuting(outing, answer(outing));
    imported.push(await importOuting(dated, fingerprint, account));
  }
  return imported;
};
