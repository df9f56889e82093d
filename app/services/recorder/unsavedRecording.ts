import type {Start} from '@sailtrack/core/analysis';
import {DAY_MS} from '@sailtrack/core/time';
import {
  appendFix,
  BREAK_MS,
  cleanTrack,
  emptySegment,
  type Fix,
} from '@sailtrack/core/track';
import {locationDevice} from '../../device/location';
import type {Recording, WriteFault} from '../../store/recording';
import {type JournalEntry, openJournal} from './journal';
import {createProgress} from './progress';

export type UnsavedRecording = ReturnType<typeof openRecording>;

/** One recording: its journal, and what that adds up to. Calls must not overlap. */
export const openRecording = (id: string) => {
  const journal = openJournal(id);
  const progress = createProgress(id);
  let fault: WriteFault | null = null;

  const write = async (entries: JournalEntry[]) => {
    fault = await journal.append(entries);
    entries.forEach(progress.apply);
  };

  /** Leaves out repeats, late fixes, and a date so wrong that every later fix would seem late. */
  const writeFixes = async (fixes: Fix[]) => {
    const entries: JournalEntry[] = [];
    const latestT = Date.now() + DAY_MS;
    let newestT = progress.newestT();
    for (const fix of fixes) {
      if (fix.t > newestT && fix.t < latestT) {
        entries.push({type: 'fix', fix});
        newestT = fix.t;
      }
    }
    if (entries.length > 0) {
      await write(entries);
    }
  };

  return {
    id,
    write,
    writeFixes,
    isRunning: progress.isRunning,
    isStopped: progress.isStopped,
    owner: progress.owner,
    newestT: progress.newestT,
    view: (): Recording => ({...progress.snapshot(), fault}),
    replay: () => journal.read(progress.apply),
    remove: journal.remove,

    /** Copies in what the location library kept while this code was not running. */
    catchUp: async () =>
      writeFixes(
        // The second copy is only a help: recording goes on without it.
        await locationDevice.keptFixesAfter(progress.newestT()).catch(() => []),
      ),

    /** The whole track, cleaned, and the starts noted along it. */
    read: async () => {
      const segments = [emptySegment()];
      const starts = new Map<string, Start | null>();
      await journal.read(entry => {
        if (entry.type === 'fix') {
          appendFix(segments[segments.length - 1], entry.fix);
        } else if (entry.type === 'run') {
          segments.push(emptySegment());
        } else if (entry.type === 'start') {
          starts.set(entry.key, entry.start);
        }
      });
      const {boatId, eventId} = progress.snapshot();
      return {
        id,
        boatId,
        eventId,
        track: cleanTrack(segments, BREAK_MS),
        starts: [...starts.values()].filter(start => start !== null),
      };
    },
  };
};
