import {MINUTE_MS} from '@sailtrack/core/time';
import BlobUtil from 'react-native-blob-util';
import {BEST_SPEED, zip} from 'react-native-zip-archive';
import {absolutePath, unlinkIfThere} from './disk';
import type {Archive} from './zip.types';

const {fs} = BlobUtil;

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

const FOLDER = `${fs.dirs.CacheDir}/archive`;
const CONTENTS = `${FOLDER}/contents`;

const makeRoomFor = async (path: string) => {
  const file = `${CONTENTS}/${path}`;
  const folder = file.slice(0, file.lastIndexOf('/'));
  if (!(await fs.exists(folder))) {
    await fs.mkdir(folder);
  }
  return file;
};

/** Removes the last archive, finished or not. */
export const removeArchive = () => unlinkIfThere(FOLDER);

/** There is one at a time. It outlives the share sheet, since the app that receives it may read it later. */
export const openArchive = async (): Promise<Archive> => {
  await removeArchive();
  return {
    addText: async (path, text) =>
      fs.writeFile(await makeRoomFor(path), text, 'utf8'),

    addFile: async (path, source) =>
      fs.cp(absolutePath(source), await makeRoomFor(path)),

    addDownload: async (path, url) => {
      const file = await makeRoomFor(path);
      const reply = await BlobUtil.config({
        path: file,
        timeout: DOWNLOAD_TIMEOUT_MS,
      }).fetch('GET', url);
      const {status} = reply.info();
      if (status !== 200) {
        await unlinkIfThere(file);
      }
      return status;
    },

    finish: async name => {
      const file = await zip(CONTENTS, `${FOLDER}/${name}`, BEST_SPEED);
      await fs.unlink(CONTENTS);
      return {uri: `file://${file}`, name, type: 'application/zip'};
    },
  };
};
