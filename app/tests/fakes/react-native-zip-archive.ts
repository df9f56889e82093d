import {zipSync} from 'fflate';
import {nativeCalls, phone} from '../phone';

export const BEST_SPEED = 1;

/** Zips what is in the folder, without the folder itself. */
export const zip = nativeCalls()((folder, target, level) => {
  const entries = [...phone.files]
    .filter(([path]) => path.startsWith(`${folder}/`))
    .map(([path, bytes]) => [
      path.slice(folder.length + 1),
      new Uint8Array(bytes),
    ]);
  phone.files.set(
    target,
    Buffer.from(zipSync(Object.fromEntries(entries), {level})),
  );
  return target;
});
