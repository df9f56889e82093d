import type {Account} from '../../client';
import {
  appendText,
  readJson,
  readText,
  removePath,
  writeJson,
} from '../../device/files';
import {defineFormat} from '../../device/formats';
import {listRecordIds} from '../../store/records';
import {dropReplies} from '../../store/replies';
import {entryOfVersion1, type SailEntry, sailRecords} from '../../store/sails';
import {listTrackIds, readTrackFile} from './tracks';

// The index spares a launch from opening a file for every sail. It is only a copy: whatever it
// lacks, or its journal says has changed, is read from the sail's own file.

const FORMAT = defineFormat<{entries: SailEntry[]}>(
  ({entries}: {entries: object[]}) => ({entries: entries.map(entryOfVersion1)}),
);

/** The kept reply that says how far the server's changes have been fetched. */
export const CHANGES_URL = '/me/sails';

const indexFile = ({folder}: Account) => `${folder}/index.json`;
const journalFile = ({folder}: Account) => `${folder}/index-journal.txt`;

/** Before they are written. A line break comes first, to part an id from one that was cut short. */
export const noteChanged = (account: Account, entries: SailEntry[]) =>
  appendText(journalFile(account), entries.map(({id}) => `\n${id}`).join(''));

const recoverEntry = async (account: Account, id: string) => {
  // If the server has this sail, the next fetch of all its changes brings the true entry.
  await dropReplies(account, CHANGES_URL);
  const first = (await readTrackFile(account, id))?.entry;
  if (!first) {
    return null;
  }
  // It may have been made private since, so that is the only safe guess.
  const entry: SailEntry = {...first, uploaded: false, visibility: 'private'};
  await sailRecords.note(account, entry);
  return entry;
};

export const readEntries = async (account: Account) => {
  const [index, journal, entryIds, trackIds] = await Promise.all([
    readJson(indexFile(account), FORMAT),
    readText(journalFile(account)),
    listRecordIds(sailRecords.folderOf(account)),
    listTrackIds(account),
  ]);
  const indexed = new Map(index?.entries.map(entry => [entry.id, entry]));
  journal?.split('\n').forEach(id => indexed.delete(id));

  const hasEntry = new Set(entryIds);
  const entries: SailEntry[] = [];
  let changed = journal !== null;
  for (const id of new Set([...entryIds, ...trackIds])) {
    let entry = hasEntry.has(id) ? indexed.get(id) : null;
    if (!entry) {
      changed = true;
      entry =
        (await sailRecords.read(account, id)) ??
        (await recoverEntry(account, id));
    }
    if (entry) {
      entries.push(entry);
    }
  }

  if (changed || entries.length !== indexed.size) {
    await writeJson(indexFile(account), FORMAT, {entries}).then(
      () => removePath(journalFile(account)),
      // On a full disk the old index and its journal go on serving.
      () => {},
    );
  }
  return entries;
};
