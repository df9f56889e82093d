import {readBlob} from './disk.web';
import type {PhotoUpload} from './upload';

export const postPhoto = async ({
  url,
  headers,
  path,
  timeoutMs,
}: PhotoUpload) => {
  const body = new FormData();
  body.append('file', await readBlob(path), 'photo.jpg');
  const signal = AbortSignal.timeout(timeoutMs);
  const reply = await fetch(url, {method: 'POST', headers, body, signal});
  return {status: reply.status, text: await reply.text()};
};
