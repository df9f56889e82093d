import BlobUtil from 'react-native-blob-util';
import {absolutePath} from './disk';

export interface PhotoUpload {
  url: string;
  headers: Record<string, string>;
  /** Of one of the app's own files. */
  path: string;
  timeoutMs: number;
}

/** Streams a photo from disk as the multipart field `file`. Any HTTP status resolves. */
export const postPhoto = async ({
  url,
  headers,
  path,
  timeoutMs,
}: PhotoUpload) => {
  const reply = await BlobUtil.config({timeout: timeoutMs}).fetch(
    'POST',
    url,
    {...headers, 'Content-Type': 'multipart/form-data'},
    [
      {
        name: 'file',
        filename: 'photo.jpg',
        type: 'image/jpeg',
        data: BlobUtil.wrap(absolutePath(path)),
      },
    ],
  );
  return {status: reply.info().status, text: String(await reply.text())};
};
