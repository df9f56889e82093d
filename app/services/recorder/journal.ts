import type {Start} from '@sailtrack/core/analysis';
import type {Fix} from '@sailtrack/core/track';
import {
  appendText,
  DiskFullError,
  listFolder,
  readLines,
  removePath,
} from '../../device/files';
import {defineFormat} from '../../device/formats';
import {parseJson} from '../../helpers/json';
import type {RecordingDetails, WriteFault} from '../../store/recording';

// A recording is one file of JSON lines that only ever grows. Each append begins with a line break,
// so a line cut short by a kill or a full disk fails to parse and spoils no other.

const FOLDER = 'recordings';
const ENDING = '.jsonl';
const LINES_PER_WRITE = 200;

/** Each entry is of the version that the last `version` entry names. */
export const JOURNAL_FORMAT = defineFormat<JournalEntry>();

export type JournalEntry =
  | {type: 'version'; version: number}
  | {type: 'owner'; folder: string | null}
  | {type: 'fix'; fix: Fix}
  | {type: 'run' | 'pause' | 'interruption' | 'stop'; t: number}
  | {type: 'details'; details: Partial<RecordingDetails>}
  | {type: 'start'; key: string; start: Start | null};

type FixLine = [t: number, lat: number, lon: number, ...(number | null)[]];

const rounded = (value: number | null, decimals: number) =>
  value === null ? null : Number(value.toFixed(decimals));

const lineOf = (entry: JournalEntry) => {
  if (entry.type !== 'fix') {
    return JSON.stringify(entry);
  }
  const {t, lat, lon, sogKn, cogDeg, accuracyM} = entry.fix;
  return JSON.stringify([
    t,
    rounded(lat, 7),
    rounded(lon, 7),
    rounded(sogKn, 2),
    rounded(cogDeg, 1),
    rounded(accuracyM, 1),
  ]);
};

const entryOf = (line: string): JournalEntry | null => {
  const value = parseJson<JournalEntry | FixLine>(line);
  if (!Array.isArray(value)) {
    return value;
  }
  const [t, lat, lon, sogKn, cogDeg, accuracyM] = value;
  return {type: 'fix', fix: {t, lat, lon, sogKn, cogDeg, accuracyM}};
};

/** Calls on one journal must not overlap. */
export const openJournal = (id: string) => {
  const path = `${FOLDER}/${id}${ENDING}`;
  /** What the disk has refused so far. It goes in, in order, as soon as there is room. */
  const unwritten: string[] = [];

  return {
    append: async (entries: JournalEntry[]): Promise<WriteFault | null> => {
      entries.forEach(entry => unwritten.push(lineOf(entry)));
      try {
        while (unwritten.length > 0) {
          const lines = unwritten.slice(0, LINES_PER_WRITE);
          await appendText(path, `\n${lines.join('\n')}`);
          unwritten.splice(0, lines.length);
        }
        return null;
      } catch (error) {
        return error instanceof DiskFullError ? 'diskFull' : 'writeFailed';
      }
    },

    read: async (onEntry: (entry: JournalEntry) => void) => {
      let version = 1;
      const onLine = (line: string) => {
        const entry = entryOf(line);
        if (entry) {
          version = entry.type === 'version' ? entry.version : version;
          onEntry(JOURNAL_FORMAT.upgrade(entry, version));
        }
      };
      onLine(await readLines(path, onLine));
      unwritten.forEach(onLine);
    },

    remove: () => removePath(path),
  };
};

export const listJournalIds = async () =>
  (await listFolder(FOLDER))
    .filter(name => name.endsWith(ENDING))
    .map(name => name.slice(0, -ENDING.length));
