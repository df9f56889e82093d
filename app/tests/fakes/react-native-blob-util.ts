import {posix} from 'node:path';
import axios from 'axios';
import {killApp, nativeCalls, phone} from '../phone';

// Takes the harsher of the two platforms wherever they differ.

const native = nativeCalls();

const BUNDLE = 'bundle-assets://';

const exists = path => phone.files.has(path) || phone.folders.has(path);

phone.folders.add('/cache');

const bytesOf = path => {
  if (path.startsWith(BUNDLE)) {
    return Buffer.from(path);
  }
  if (!phone.files.has(path)) {
    throw new Error(`ENOENT: no such file '${path}'`);
  }
  return phone.files.get(path)!;
};

const makeFolder = folder => {
  for (let at = folder; at !== '/'; at = posix.dirname(at)) {
    phone.folders.add(at);
  }
};

const refuseUnlessFree = path => {
  if (exists(path) || !phone.folders.has(posix.dirname(path))) {
    throw new Error(`'${path}' exists, or its folder does not`);
  }
};

/** Writes in place, so a kill or a full disk leaves a torn file. */
const store = (path, before, bytes) => {
  makeFolder(posix.dirname(path));
  const kill = phone.onWrite?.(path, bytes);
  const room = Math.min(phone.freeBytes, kill?.killAfterBytes ?? Infinity);
  const written = bytes.subarray(0, Math.min(room, bytes.length));
  phone.files.set(path, Buffer.concat([before, written]));
  phone.freeBytes -= written.length;
  if (kill) {
    phone.onWrite = undefined;
    killApp();
  }
  if (written.length < bytes.length) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
  return written.length;
};

const under = folder =>
  [...phone.files.keys(), ...phone.folders].filter(path =>
    path.startsWith(`${folder}/`),
  );

const readStream = (path, encoding, chunkBytes) => {
  const on: Record<string, (chunk?: string) => void> = {};
  return {
    onData: listener => (on.data = listener),
    onError: listener => (on.error = listener),
    onEnd: listener => (on.end = listener),
    open: native(() => {
      const bytes = bytesOf(path);
      for (let at = 0; at < bytes.length; at += chunkBytes) {
        on.data(bytes.toString(encoding, at, at + chunkBytes));
      }
      on.end();
    }),
  };
};

const nothing = Buffer.alloc(0);

const fs = {
  dirs: {DocumentDir: '/documents', CacheDir: '/cache'},
  asset: name => BUNDLE + name,
  exists: native(exists),
  readFile: native((path, encoding) => bytesOf(path).toString(encoding)),
  readStream: native(readStream),
  stat: native(path => ({path, size: bytesOf(path).length})),
  writeFile: native((path, data, encoding) =>
    store(path, nothing, Buffer.from(data, encoding)),
  ),
  appendFile: native((path, data, encoding) =>
    store(path, phone.files.get(path) ?? nothing, Buffer.from(data, encoding)),
  ),
  mkdir: native(folder => {
    if (exists(folder)) {
      throw new Error(`EEXIST: '${folder}' already exists`);
    }
    makeFolder(folder);
  }),
  cp: native((from, to) => {
    refuseUnlessFree(to);
    store(to, nothing, bytesOf(from));
  }),
  slice: native((from, to, start, end) =>
    store(to, nothing, bytesOf(from).subarray(start, end)),
  ),
  mv: native((from, to) => {
    refuseUnlessFree(to);
    phone.files.set(to, bytesOf(from));
    phone.files.delete(from);
  }),
  unlink: native(path => {
    if (!exists(path)) {
      throw new Error(`Failed to delete '${path}'`);
    }
    for (const gone of phone.files.has(path)
      ? [path]
      : [path, ...under(path)]) {
      phone.files.delete(gone);
      phone.folders.delete(gone);
    }
  }),
  ls: native(folder =>
    under(folder)
      .filter(path => posix.dirname(path) === folder)
      .map(path => posix.basename(path)),
  ),
};

const WRAPPED = 'ReactNativeBlobUtil-file://';

/** Multipart only. Like the library, it resolves whatever the HTTP status. */
const fetch = async (method, url, headers, parts) => {
  const data = new FormData();
  for (const part of parts) {
    const bytes = bytesOf(part.data.slice(WRAPPED.length));
    data.append(
      part.name,
      new Blob([new Uint8Array(bytes)], {type: part.type}),
      part.filename,
    );
  }
  const reply = await axios.request({
    method,
    url,
    headers,
    data,
    responseType: 'text',
    validateStatus: null,
  });
  return {info: () => ({status: reply.status}), text: () => reply.data};
};

/** Writes the reply to the file, whatever the HTTP status. */
const downloadTo = path => async (method, url) => {
  const reply = await axios.request({
    method,
    url,
    responseType: 'arraybuffer',
    validateStatus: null,
  });
  store(path, nothing, Buffer.from(reply.data));
  return {info: () => ({status: reply.status})};
};

export default {
  fs,
  config: ({path}) => ({fetch: path ? downloadTo(path) : fetch}),
  wrap: path => WRAPPED + path,
};
