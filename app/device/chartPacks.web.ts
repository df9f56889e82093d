import {
  areaTiles,
  boxOf,
  CHART_FONT,
  glyphsUrl,
  tilePath,
  tileUrl,
} from '@sailtrack/core/chart';
import {isoNow} from '@sailtrack/core/time';
import type {Bounds} from '@sailtrack/core/track';
import type {DBSchema} from 'idb';
import {newId} from '../helpers/id';
import type {ChartPack, PackListener} from './chartPacks.types';
import {openDatabase} from './database.web';

interface StoredPack extends ChartPack {
  serverUrl: string;
  filesDone: number;
}

interface Schema extends DBSchema {
  packs: {key: string; value: StoredPack};
  files: {key: [packId: string, url: string]; value: ArrayBuffer};
}

const BATCH = 48;

const database = openDatabase<Schema>('sailtrack-chart', created => {
  created.createObjectStore('packs', {keyPath: 'id'});
  created.createObjectStore('files');
});

const urlsOf = ({serverUrl, bounds}: StoredPack) => [
  glyphsUrl(serverUrl, CHART_FONT, '0-255'),
  ...areaTiles(boxOf(bounds)).map(tile => tileUrl(serverUrl, tilePath(tile))),
];

const fetchFile = async (url: string) => {
  const response = await fetch(url, {cache: 'no-store'});
  if (!response.ok) {
    throw new Error(`${response.status} for ${url}`);
  }
  return {url, data: await response.arrayBuffer()};
};

/** Each batch is stored with the count so far, so a download can stop anywhere and carry on. */
const download = async (id: string, onProgress: PackListener['onProgress']) => {
  const db = await database;
  let pack = await db.get('packs', id);
  const urls = pack ? urlsOf(pack) : [];
  while (pack && pack.filesDone < urls.length) {
    const batch = urls.slice(pack.filesDone, pack.filesDone + BATCH);
    const files = await Promise.all(batch.map(fetchFile));
    const change = db.transaction(['packs', 'files'], 'readwrite');
    if (!(await change.objectStore('packs').getKey(id))) {
      return;
    }
    const filesDone: number = pack.filesDone + files.length;
    pack = {
      ...pack,
      filesDone,
      progress: filesDone / urls.length,
      bytes: files.reduce((sum, {data}) => sum + data.byteLength, pack.bytes),
    };
    await Promise.all([
      change.objectStore('packs').put(pack),
      ...files.map(({url, data}) =>
        change.objectStore('files').put(data, [id, url]),
      ),
      change.done,
    ]);
    onProgress(pack);
  }
};

export const listPacks = async (): Promise<ChartPack[]> =>
  (await database).getAll('packs');

export const resumePack = async (id: string, listener: PackListener) => {
  download(id, listener.onProgress).catch(() => listener.onFailure(id));
};

export const createPack = async (
  serverUrl: string,
  bounds: Bounds,
): Promise<ChartPack> => {
  const savedAt = isoNow();
  const pack = {id: newId(), bounds, savedAt, bytes: 0, progress: 0};
  await (await database).add('packs', {...pack, serverUrl, filesDone: 0});
  return pack;
};

export const deletePack = async (id: string) => {
  const change = (await database).transaction(['packs', 'files'], 'readwrite');
  await Promise.all([
    change.objectStore('packs').delete(id),
    change.objectStore('files').delete(IDBKeyRange.bound([id], [id, []])),
    change.done,
  ]);
};

/** On the phone, MapLibre looks in its packs by itself. */
export const savedChartFile = async (url: string) => {
  const db = await database;
  const ids = await db.getAllKeys('packs');
  const copies = await Promise.all(ids.map(id => db.get('files', [id, url])));
  return copies.find(Boolean);
};
