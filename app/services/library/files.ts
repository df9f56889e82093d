import {
  analyseSail,
  ANALYSIS_VERSION,
  reportOf,
  type SailEdits,
  type SailReport,
} from '@sailtrack/core/analysis';
import type {Track} from '@sailtrack/core/track';
import {
  appendText,
  listFolder,
  readJson,
  removePath,
  writeJson,
} from '../../device/files';
import type {SailEntry} from '../../store/sails';
import {editsOf} from './entry';

// A sail is three files. Its track is written first and never changes; its entry holds all that
// does change; its report is a kept copy of the analysis.

export const SHELVES = ['tracks', 'sails', 'reports'] as const;
type Shelf = (typeof SHELVES)[number];

const VERSION = 1;
const ENDING = '.json';

export const sailFile = (folder: string, shelf: Shelf, id: string) =>
  `${folder}/${shelf}/${encodeURIComponent(id)}${ENDING}`;

/** The ids of the entries that have changed since the index was written. */
export const journalFile = (folder: string) => `${folder}/index-journal.txt`;

/** How far the server's changes have been fetched. */
export const revisionFile = (folder: string) => `${folder}/revision.json`;

export const listIds = async (folder: string, shelf: Shelf) =>
  (await listFolder(`${folder}/${shelf}`))
    .filter(name => name.endsWith(ENDING))
    .map(name => decodeURIComponent(name.slice(0, -ENDING.length)));

interface StoredTrack {
  /** As it was at first: enough to list the sail again should its own file be lost. */
  entry: SailEntry;
  track: Track;
}

export const readStoredTrack = (folder: string, id: string) =>
  readJson<StoredTrack>(sailFile(folder, 'tracks', id));

export const writeStoredTrack = (folder: string, file: StoredTrack) =>
  writeJson(sailFile(folder, 'tracks', file.entry.id), {
    version: VERSION,
    ...file,
  });

export const readEntry = async (folder: string, id: string) =>
  (await readJson<{entry?: SailEntry}>(sailFile(folder, 'sails', id)))?.entry;

export const writeEntry = async (folder: string, entry: SailEntry) => {
  // The line break comes first, to part this id from one that was cut short.
  await appendText(journalFile(folder), `\n${entry.id}`);
  await writeJson(sailFile(folder, 'sails', entry.id), {
    version: VERSION,
    entry,
  });
};

export const removeFiles = async (
  folder: string,
  id: string,
  shelves: readonly Shelf[] = SHELVES,
) => {
  for (const shelf of shelves) {
    await removePath(sailFile(folder, shelf, id));
  }
};

const reportKey = (edits: SailEdits) =>
  JSON.stringify([ANALYSIS_VERSION, editsOf(edits)]);

/** The analysis can always be done again, so a failure to keep it is no error. */
export const keepReport = (
  folder: string,
  entry: SailEntry,
  report: SailReport,
) =>
  writeJson(sailFile(folder, 'reports', entry.id), {
    key: reportKey(entry),
    report,
  }).catch(() => {});

/** The kept report, unless the edits or the analysis itself have changed since. */
export const reportFor = async (
  folder: string,
  entry: SailEntry,
  track: Track,
) => {
  const kept = await readJson<{key: string; report: SailReport}>(
    sailFile(folder, 'reports', entry.id),
  );
  if (kept?.key === reportKey(entry)) {
    return kept.report;
  }
  const sail = analyseSail(track, editsOf(entry));
  const report = sail && reportOf(sail);
  if (report) {
    await keepReport(folder, entry, report);
  }
  return report;
};
