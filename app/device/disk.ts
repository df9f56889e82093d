import BlobUtil from 'react-native-blob-util';

// The raw calls behind files.ts, which puts them in order. Use that module instead.

const {fs} = BlobUtil;

const CHUNK_BYTES = 1024 * 1024;

// No move replaces a file atomically on both platforms. So a new text is written beside the
// file, and the former one is set aside until the new one is whole and in place.
const UNFINISHED = '.unfinished';
const FORMER = '.former';

/** iOS may move the app's folder at an update, so only relative paths are ever stored. */
export const absolutePath = (path: string) => `${fs.dirs.DocumentDir}/${path}`;

export const fileOfUri = (fileUri: string) =>
  decodeURI(fileUri).replace(/^file:\/\//, '');

export const unlinkIfThere = async (file: string) => {
  if (await fs.exists(file)) {
    await fs.unlink(file);
  }
};

/** Where the file's last whole text is, or `null` if there is none. */
const locate = async (path: string) => {
  const file = absolutePath(path);
  if (await fs.exists(file)) {
    return file;
  }
  return (await fs.exists(file + FORMER)) ? file + FORMER : null;
};

const putInPlace = async (source: string, file: string) => {
  if (await fs.exists(file)) {
    await unlinkIfThere(file + FORMER);
    await fs.mv(file, file + FORMER);
  }
  await fs.mv(source, file);
  await unlinkIfThere(file + FORMER);
};

const makeFolderOf = async (file: string) => {
  const folder = file.slice(0, file.lastIndexOf('/'));
  // `mkdir` refuses a folder that exists. Any other failure shows in the write that follows.
  await fs.mkdir(folder).catch(() => {});
};

export const exists = async (path: string) => (await locate(path)) !== null;

export const read = async (path: string): Promise<string | null> => {
  const file = await locate(path);
  return file && fs.readFile(file, 'utf8');
};

export const readChunks = async (
  path: string,
  onChunk: (text: string) => void,
) => {
  const file = await locate(path);
  if (!file) {
    return;
  }
  const stream = await fs.readStream(file, 'utf8', CHUNK_BYTES);
  await new Promise<void>((resolve, reject) => {
    stream.onData(chunk => {
      try {
        onChunk(chunk as string);
      } catch (error) {
        reject(error);
      }
    });
    stream.onError(reject);
    stream.onEnd(resolve);
    stream.open();
  });
};

export const write = async (path: string, text: string) => {
  const file = absolutePath(path);
  try {
    await fs.writeFile(file + UNFINISHED, text, 'utf8');
  } catch (error) {
    await unlinkIfThere(file + UNFINISHED);
    throw error;
  }
  await putInPlace(file + UNFINISHED, file);
};

export const append = async (path: string, text: string) => {
  await fs.appendFile(absolutePath(path), text, 'utf8');
};

export const copyIn = async (uri: string, path: string) => {
  const file = absolutePath(path);
  await makeFolderOf(file);
  await fs.cp(fileOfUri(uri), file);
};

export const move = async (from: string, to: string) => {
  const source = await locate(from);
  if (source) {
    await makeFolderOf(absolutePath(to));
    await putInPlace(source, absolutePath(to));
  }
};

export const remove = async (path: string) => {
  for (const ending of [UNFINISHED, FORMER, '']) {
    await unlinkIfThere(absolutePath(path) + ending);
  }
};

export const list = async (folder: string) => {
  const place = absolutePath(folder);
  const names = (await fs.exists(place)) ? await fs.ls(place) : [];
  const whole = names
    .filter(name => !name.endsWith(UNFINISHED))
    .map(name =>
      name.endsWith(FORMER) ? name.slice(0, -FORMER.length) : name,
    );
  return [...new Set(whole)];
};

export const uri = async (path: string) =>
  encodeURI(`file://${absolutePath(path)}`);

/** The library passes on only the system's words; 640 is Cocoa's "out of space" in any language. */
export const isFull = (error: Error) =>
  /ENOSPC|No space left|Code=(640|28)\b/.test(error.message);
