import BlobUtil from 'react-native-blob-util';
import {unlinkIfThere} from './disk';

const {fs} = BlobUtil;

/** Both native projects bundle it from assets/. */
const NAME = 'world-z6.pmtiles';

const file = `${fs.dirs.CacheDir}/${NAME}`;

export const overviewUrl = encodeURI(`file://${file}`);

/** MapLibre cannot read an archive inside an Android package, so it reads a copy. */
export const unpackOverview = async () => {
  if (await fs.exists(file)) {
    return;
  }
  const unfinished = `${file}.unfinished`;
  await unlinkIfThere(unfinished);
  await fs.cp(fs.asset(NAME), unfinished);
  await fs.mv(unfinished, file);
};
