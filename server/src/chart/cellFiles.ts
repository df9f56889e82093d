import {mkdir, readdir, readFile, rename, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Bounds} from '@sailtrack/core/track';
import type {CellFeature} from './s57Features';

// A cell is two files: a small header, which the server keeps in memory, and its features.

export interface CellHeader {
  version: 1;
  name: string;
  edition: string;
  update: string;
  /** S-57's navigational purpose, from 1 (overview) to 6 (berthing). */
  purpose: number;
  bounds: Bounds;
}

export interface Cell {
  header: CellHeader;
  features: CellFeature[];
}

const HEADER = '.cell.json';
const FEATURES = '.features.json';

export const cellsFolder = (dataDir: string) => join(dataDir, 'chart');

const readJson = async (path: string) =>
  JSON.parse(await readFile(path, 'utf8'));

/** A running server sees the old file or the new, never half of one. */
const replaceJson = async (path: string, value: unknown) => {
  await writeFile(`${path}.unfinished`, JSON.stringify(value));
  await rename(`${path}.unfinished`, path);
};

export const writeCell = async (folder: string, {header, features}: Cell) => {
  await mkdir(folder, {recursive: true});
  await replaceJson(join(folder, header.name + FEATURES), features);
  await replaceJson(join(folder, header.name + HEADER), header);
};

export const readHeaders = async (folder: string) => {
  const headers: CellHeader[] = [];
  for (const file of await readdir(folder)) {
    if (file.endsWith(HEADER)) {
      headers.push(await readJson(join(folder, file)));
    }
  }
  return headers;
};

export const readFeatures = (
  folder: string,
  name: string,
): Promise<CellFeature[]> => readJson(join(folder, name + FEATURES));
