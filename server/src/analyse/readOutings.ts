import {createReadStream, statSync} from 'node:fs';
import {basename} from 'node:path';
import {
  type Outing,
  readTrackFile,
  TRACK_FILE_MESSAGES,
  TrackFileError,
} from '@sailtrack/core/formats';
import {MAX_TRACK_FILE_BYTES} from '@sailtrack/core/limits';

const SYSTEM_MESSAGES: Partial<Record<string, string>> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder, not a track file.',
  EACCES: 'You have no permission to read this file.',
};

const causeOf = async (error: unknown): Promise<string> => {
  if (error instanceof TrackFileError) {
    const {inEnglish} = await import('./english');
    return inEnglish(TRACK_FILE_MESSAGES[error.code], error.values);
  }
  const {code = '', message} = error as NodeJS.ErrnoException;
  return SYSTEM_MESSAGES[code] ?? message;
};

/** Fails with one line that names the file and the cause. */
export const readOutings = async (path: string): Promise<Outing[]> => {
  async function* chunks() {
    yield* createReadStream(path);
  }
  try {
    return await readTrackFile(chunks(), {
      name: basename(path),
      sizeBytes: statSync(path).size,
      maxBytes: MAX_TRACK_FILE_BYTES,
    });
  } catch (error) {
    throw new Error(`${path}: ${await causeOf(error)}`);
  }
};
