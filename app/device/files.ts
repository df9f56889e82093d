import {withLock} from '../helpers/lock';
import * as disk from './disk';
import {type Format, hasMetNewerData, refuseNewerData} from './formats';

// The app's own files. Paths are relative, such as `recordings/a.log`, and folders are made as
// needed. Calls on one path run in the order made. None of them depends on a timer.

export class DiskFullError extends Error {
  readonly code = 'disk_full';
}

const inOrder = <Result>(path: string, task: () => Promise<Result>) =>
  withLock(path, task).catch((error: Error) => {
    throw disk.isFull(error) ? new DiskFullError(error.message) : error;
  });

const replacing = (path: string, task: () => Promise<void>) =>
  inOrder(path, async () => (hasMetNewerData() ? refuseNewerData() : task()));

export const fileExists = (path: string) =>
  inOrder(path, () => disk.exists(path));

/** `null` when there is no such file. */
export const readText = (path: string) => inOrder(path, () => disk.read(path));

/**
 * Reads a file of ASCII lines a chunk at a time. Resolves with what follows the last line break:
 * nothing, unless an append was cut short.
 */
export const readLines = async (
  path: string,
  onLine: (line: string) => void,
) => {
  let rest = '';
  await inOrder(path, () =>
    disk.readChunks(path, chunk => {
      const lines = (rest + chunk).split('\n');
      rest = lines.pop() ?? '';
      lines.forEach(line => onLine(line));
    }),
  );
  return rest;
};

/** Replaces the file. However the write ends, the file holds the old text or the new, whole. */
export const writeText = (path: string, text: string) =>
  replacing(path, () => disk.write(path, text));

/** Constant work. A kill or a full disk may leave only the first part of `text` in the file. */
export const appendText = (path: string, text: string) =>
  inOrder(path, () => disk.append(path, text));

/** `null` when the file is missing or damaged. */
export const readJson = async <Value extends object>(
  path: string,
  format: Format<Value>,
) => format.parse(await readText(path));

export const writeJson = <Value extends object>(
  path: string,
  format: Format<Value>,
  value: Value,
) => writeText(path, format.print(value));

/** Keeps a copy of a temporary file, such as a picked photo, under a path not yet used. */
export const keepFile = (uri: string, path: string) =>
  inOrder(path, () => disk.copyIn(uri, path));

/** An address that an `Image` can show. It holds until the app closes: store the path instead. */
export const fileUri = (path: string) => inOrder(path, () => disk.uri(path));

/** Replaces `to`. Does nothing when `from` is missing. */
export const moveFile = (from: string, to: string) =>
  replacing(from, () => withLock(to, () => disk.move(from, to)));

/** Removes a file, or a folder with all that is in it. Does nothing when it is missing. */
export const removePath = (path: string) =>
  replacing(path, () => disk.remove(path));

/** The names in a folder, in no set order; none when it is missing. */
export const listFolder = (folder: string) =>
  inOrder(folder, () => disk.list(folder));
