import type {DBSchema, IDBPObjectStore} from 'idb';
import once from 'lodash/once';
import {openDatabase} from './database.web';

// A file is the pieces written to its path, in order, so that an append is one insert.

interface Schema extends DBSchema {
  pieces: {
    key: number;
    value: {path: string; data: string | Blob};
    indexes: {path: string};
  };
}

type Pieces = IDBPObjectStore<Schema, ['pieces'], 'pieces', 'readwrite'>;

const database = openDatabase<Schema>('sailtrack-files', created =>
  created
    .createObjectStore('pieces', {autoIncrement: true})
    .createIndex('path', 'path'),
);

const inside = (folder: string) =>
  IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

const piecesOf = async (path: string) =>
  (await (await database).getAllFromIndex('pieces', 'path', path)).map(
    piece => piece.data,
  );

const change = async (work: (pieces: Pieces) => Promise<unknown>) => {
  const {store, done} = (await database).transaction('pieces', 'readwrite');
  await Promise.all([work(store), done]);
};

const erase = async (pieces: Pieces, paths: string | IDBKeyRange) => {
  const keys = await pieces.index('path').getAllKeys(paths);
  await Promise.all(keys.map(key => pieces.delete(key)));
};

const replace = (path: string, data: string | Blob) =>
  change(async pieces => {
    await erase(pieces, path);
    await pieces.add({path, data});
  });

export const exists = async (path: string) =>
  (await (await database).getKeyFromIndex('pieces', 'path', path)) !==
  undefined;

export const read = async (path: string) => {
  const pieces = await piecesOf(path);
  return pieces.length > 0 ? pieces.join('') : null;
};

export const readChunks = async (
  path: string,
  onChunk: (text: string) => void,
) => {
  (await piecesOf(path)).forEach(piece => onChunk(String(piece)));
};

export const readBlob = async (path: string) => new Blob(await piecesOf(path));

export const write = (path: string, text: string) => replace(path, text);

/** Or the browser may clear the files to make room. Plain HTTP has no way to ask. */
const askToPersist = once(
  () => window.isSecureContext && navigator.storage.persist(),
);

/** Only recordings and sails are appended to, so a mere visitor is asked nothing. */
export const append = (path: string, text: string) => {
  void askToPersist();
  return change(pieces => pieces.add({path, data: text}));
};

export const copyIn = async (source: string, path: string) =>
  replace(path, await (await fetch(source)).blob());

export const move = (from: string, to: string) =>
  change(async pieces => {
    const moving = await pieces.index('path').getAll(from);
    if (moving.length > 0) {
      await Promise.all([erase(pieces, from), erase(pieces, to)]);
      await Promise.all(moving.map(({data}) => pieces.add({path: to, data})));
    }
  });

export const remove = (path: string) =>
  change(pieces =>
    Promise.all([erase(pieces, path), erase(pieces, inside(path))]),
  );

export const list = async (folder: string) => {
  const paths = (await database).transaction('pieces').store.index('path');
  const names = new Set<string>();
  let cursor = await paths.openKeyCursor(inside(folder), 'nextunique');
  while (cursor) {
    names.add(cursor.key.slice(folder.length + 1).split('/')[0]);
    cursor = await cursor.continue();
  }
  return [...names];
};

export const uri = async (path: string) =>
  URL.createObjectURL(await readBlob(path));

export const isFull = (error: Error) => error.name === 'QuotaExceededError';
