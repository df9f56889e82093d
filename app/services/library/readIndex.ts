import {readJson, readText, removePath, writeJson} from '../../device/files';
import type {SailEntry} from '../../store/sails';
import {UNSYNCED} from './entry';
import {
  journalFile,
  listIds,
  readEntry,
  readStoredTrack,
  revisionFile,
  writeEntry,
} from './files';

// The index spares a launch from opening a file for every sail. It is only a copy: whatever it
// lacks, or the journal says has changed, is read from the sail's own file.

const indexFile = (folder: string) => `${folder}/index.json`;

const recoverEntry = async (folder: string, id: string) => {
  // If the server has this sail, the next fetch of all its changes brings the true entry.
  await removePath(revisionFile(folder));
  const first = (await readStoredTrack(folder, id))?.entry;
  if (!first) {
    return undefined;
  }
  // It may have been made private since, so that is the only safe guess.
  const entry: SailEntry = {...first, ...UNSYNCED, visibility: 'private'};
  await writeEntry(folder, entry).catch(() => {});
  return entry;
};

export const readIndex = async (folder: string) => {
  const [index, journal, entryIds, trackIds] = await Promise.all([
    readJson<{entries?: SailEntry[]}>(indexFile(folder)),
    readText(journalFile(folder)),
    listIds(folder, 'sails'),
    listIds(folder, 'tracks'),
  ]);
  const listed = Array.isArray(index?.entries) ? index.entries : [];
  const indexed = new Map(listed.map(entry => [entry.id, entry]));
  journal?.split('\n').forEach(id => indexed.delete(id));

  const ids = new Set([...entryIds, ...trackIds]);
  const hasEntry = new Set(entryIds);
  const entries: SailEntry[] = [];
  let changed = journal !== null;
  for (const id of ids) {
    let entry = hasEntry.has(id) ? indexed.get(id) : undefined;
    if (!entry) {
      changed = true;
      entry = (await readEntry(folder, id)) ?? (await recoverEntry(folder, id));
    }
    if (entry) {
      entries.push(entry);
    }
  }

  if (changed || entries.length !== indexed.size) {
    await writeJson(indexFile(folder), {version: 1, entries}).then(
      () => removePath(journalFile(folder)),
      // On a full disk the old index and its journal go on serving.
      () => {},
    );
  }
  return entries;
};
