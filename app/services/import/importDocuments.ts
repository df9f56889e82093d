import {
  type ClockDoubt,
  type Outing,
  shiftOuting,
  trackFingerprint,
} from '@sailtrack/core/formats';
import {MAX_NAME_LENGTH} from '@sailtrack/core/limits';
import {endMsOf} from '@sailtrack/core/track';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type {PickedDocument} from '../../device/documents.types';
import {breathe} from '../../helpers/steps';
import {currentAccount} from '../../store/currentAccount';
import {type OtherBoat, otherBoatRecords} from '../../store/otherBoats';
import {store} from '../../store/store';
import {otherBoatId, selectMySails} from '../library';
import {isMachineMade, isName} from './isName';
import {type Imported, keepAsMine, keepAsOthers} from './keepOuting';
import {readDocument} from './readDocument';

/** What to add to the times of each outing with the same doubt. */
export type ClockAnswer = (outing: Outing) => number;

export interface ImportStage {
  name: string;
  /** Of all the files, from 0 to 1. At 1 they have been read, and are being kept. */
  share: number;
}

export interface Skipped {
  fileName: string;
  error: unknown;
}

/** A question that gets no answer ends the import there. */
interface ImportOptions {
  /** A lone boat is then taken as someone else's, and not as mine. */
  toCompare?: boolean;
  onProgress: (stage: ImportStage) => void;
  askClock: (
    outing: Outing,
    doubt: ClockDoubt,
  ) => Promise<ClockAnswer | undefined>;
  /** Which of these boats is mine; `null` for none. */
  askMine: (boats: string[]) => Promise<string | null | undefined>;
  signal: AbortSignal;
}

export interface ImportOutcome {
  mine: Imported[];
  others: OtherBoat[];
  skipped: Skipped[];
}

interface Found {
  outing: Outing;
  document: PickedDocument;
  /** No other boat of this import has it. */
  boat: string;
  /** Of the times as written, so that a second import is known without a question. */
  fingerprint: string;
}

/** People name a file after its boat, if only by her number, and devices a track after its day. */
const boatNameOf = ({boat, title}: Outing, all: Outing[], fileName: string) => {
  if (boat === null) {
    const stem = fileName.replace(/(\.\w{1,4})?(\.gz)?$/i, '');
    return isName(title) && (!stem || isMachineMade(stem))
      ? title
      : stem || '1';
  }
  // In an archive the reader only counts the boats, and each has her own file's name as her title.
  const hasOwnTitle = all.every(
    other => other.title !== title || [boat, null].includes(other.boat),
  );
  return title && hasOwnTitle && !isName(boat) ? title : boat;
};

const readAll = async (
  documents: PickedDocument[],
  skipped: Skipped[],
  {onProgress, signal}: ImportOptions,
) => {
  const found: Found[] = [];
  const taken = new Set<string>();
  for (const [index, document] of documents.entries()) {
    const {name} = document;
    const outings = await readDocument(document, {
      signal,
      onSkipped: refusal => skipped.push(refusal),
      onProgress: share =>
        onProgress({name, share: (index + share) / documents.length}),
    }).catch(error => {
      skipped.push({fileName: name, error});
      return [];
    });
    const names = new Map<string | null, string>();
    for (const outing of outings) {
      if (!names.has(outing.boat)) {
        const wanted = boatNameOf(outing, outings, name).slice(
          0,
          MAX_NAME_LENGTH,
        );
        let free = wanted;
        for (let number = 2; taken.has(free); number++) {
          free = `${wanted} (${number})`;
        }
        taken.add(free);
        names.set(outing.boat, free);
      }
      const fingerprint = trackFingerprint(outing.track);
      found.push({
        outing,
        document,
        boat: names.get(outing.boat)!,
        fingerprint,
      });
    }
  }
  return uniqBy(found, 'fingerprint');
};

const myTwinOf = ({fingerprint}: Found) =>
  selectMySails(store.getState()).find(
    sail => sail.fingerprint === fingerprint,
  );

const othersTwinOf = ({fingerprint}: Found): OtherBoat | undefined =>
  otherBoatRecords.selectById(store.getState())[otherBoatId(fingerprint)];

const isFleet = (found: Found[]) =>
  found.some(
    ({outing: {boat, track}}, index) =>
      boat !== null ||
      found
        .slice(0, index)
        .some(
          ({outing: other}) =>
            other.track[0].t[0] < endMsOf(track) &&
            track[0].t[0] < endMsOf(other.track),
        ),
  );

/** The names of my boats among those found, or `undefined` if the sailor gives up. */
const myBoatsAmong = async (
  found: Found[],
  {toCompare, askMine}: ImportOptions,
) => {
  // In one file, the reader has named whichever boats were out together.
  const isOneFile = found.every(({document}) => document === found[0].document);
  const [doubtful, mine] = partition(
    found,
    toCompare || (!isOneFile && isFleet(found))
      ? () => true
      : ({outing}) => outing.boat !== null,
  );
  const boats = uniq(doubtful.map(({boat}) => boat));
  const known = doubtful.filter(myTwinOf);
  const isSettled =
    known.length > 0 || boats.length < 2 || doubtful.every(othersTwinOf);
  const picked = isSettled ? null : await askMine(boats);
  return picked === undefined
    ? undefined
    : [picked, ...[...mine, ...known].map(({boat}) => boat)];
};

/** Each outing in some track files becomes a sail of mine, or someone else's boat. A bad file stops no other. */
export const importDocuments = async (
  documents: PickedDocument[],
  options: ImportOptions,
): Promise<ImportOutcome> => {
  const {onProgress, askClock, signal} = options;
  const account = currentAccount();
  const outcome: ImportOutcome = {mine: [], others: [], skipped: []};
  const found = await readAll(documents, outcome.skipped, options);
  const myBoats = !signal.aborted && (await myBoatsAmong(found, options));
  if (!myBoats) {
    return outcome;
  }

  const answers = new Map<unknown, ClockAnswer | undefined>([[null, () => 0]]);
  for (const each of found) {
    const {outing, document, boat, fingerprint} = each;
    const isMine = myBoats.includes(boat);
    const myTwin = myTwinOf(each);
    const othersTwin = !isMine && othersTwinOf(each);
    if (myTwin) {
      outcome.mine.push({sail: myTwin, known: true});
      continue;
    }
    if (othersTwin) {
      outcome.others.push(othersTwin);
      continue;
    }
    const doubt = outing.clockDoubt;
    // A clock that was never set is wrong in a way of its own.
    const question = doubt === 'unset' ? document : doubt;
    if (doubt && !answers.has(question)) {
      answers.set(question, await askClock(outing, doubt));
    }
    const answer = answers.get(question);
    if (!answer || signal.aborted) {
      break;
    }
    onProgress({name: outing.boat ?? document.name, share: 1});
    await breathe();
    const dated = shiftOuting(outing, answer(outing));
    if (isMine) {
      outcome.mine.push(await keepAsMine(dated, fingerprint, account));
    } else {
      outcome.others.push(
        await keepAsOthers(dated, boat, fingerprint, account),
      );
    }
  }
  return outcome;
};
