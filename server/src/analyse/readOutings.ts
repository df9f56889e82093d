import {createReadStream, statSync} from 'node:fs';
import {basename} from 'node:path';
import {
  readTrackFile,
  type Refusal,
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

/** Fails with one line that names the file and the cause. `skipped` has a line for each file in an archive that was of no use. */
export const readOutings = async (path: string) => {
  async function* chunks() {
    yield* createReadStream(path);
  }
  try {
    const refusals: Refusal[] = [];
    const outings = await readTrackFile(chunks(), {
      name: basename(path),
      sizeBytes: statSync(path).size,
      maxBytes: MAX_TRACK_FILE_BYTES,
      onSkipped: refusal => refusals.push(refusal),
    });
    const skipped = refusals.map(
      async ({fileName, error}) =>
        `Left out ${fileName}: ${await causeOf(error)}`,
    );
    return {outings, skipped: await Promise.all(skipped)};
  } catch (error) {
    throw new Error(`${path}: ${await causeOf(error)}`);
  }
};
