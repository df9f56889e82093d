import {promisify} from 'node:util';
import {gzip} from 'node:zlib';

/**
 * Gzips into memory of exactly the result's size, so that a cache holds no more than it counts.
 * zlib's result is a view of 16 KB, and a small `Buffer` copy would hold on to a shared 8 KB.
 */
export const gzipToKeep = async (data: string | Uint8Array) =>
  Buffer.from(new Uint8Array(await promisify(gzip)(data)).buffer);
