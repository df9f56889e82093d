import {mkdir, open, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Config} from '../config';

export const mediaDir = ({dataDir}: Config) => join(dataDir, 'media');

export const photoFile = (config: Config, id: string) =>
  join(mediaDir(config), `${id}.jpg`);

export const removePhotoFile = (config: Config, id: string) =>
  rm(photoFile(config, id), {force: true});

/** Resolves once both the bytes and the file's name are on the disk. */
export const writePhotoFile = async (
  config: Config,
  id: string,
  jpeg: Buffer,
) => {
  await mkdir(mediaDir(config), {recursive: true});
  await writeFile(photoFile(config, id), jpeg, {flush: true});
  const folder = await open(mediaDir(config));
  await folder.sync().finally(() => folder.close());
};
