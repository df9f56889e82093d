import {mkdir, open, readdir, rm, stat, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Config} from '../config';
import type {Context} from '../context';
import {HOUR_MS} from '../time';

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

/** Files with no row, left by an upload or a deletion that was cut short. */
export const removeStrayPhotoFiles = async ({db, config}: Context) => {
  await mkdir(mediaDir(config), {recursive: true});
  const files = await readdir(mediaDir(config));
  const photos = await db.selectFrom('media').select('id').execute();
  const known = new Set(photos.map(({id}) => photoFile(config, id)));
  for (const file of files.map(name => join(mediaDir(config), name))) {
    // A new file's row may be on its way.
    if (!known.has(file) && (await stat(file)).mtimeMs < Date.now() - HOUR_MS) {
      await rm(file, {force: true});
    }
  }
};
