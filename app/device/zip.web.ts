import {Zip, ZipDeflate} from 'fflate';
import {readBlob} from './disk.web';
import type {Archive} from './zip.types';

const TYPE = 'application/zip';

let lastUri = '';

export const removeArchive = async (): Promise<void> =>
  URL.revokeObjectURL(lastUri);

export const openArchive = async (): Promise<Archive> => {
  await removeArchive();
  // The browser keeps blobs outside the page's memory, and on disk once they are large.
  const parts: Blob[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    parts.push(new Blob([chunk as BlobPart]));
  });

  const add = (path: string, bytes: Uint8Array) => {
    const file = new ZipDeflate(path, {level: 1});
    zip.add(file);
    file.push(bytes, true);
  };
  const addBlob = async (path: string, blob: Blob) =>
    add(path, new Uint8Array(await blob.arrayBuffer()));

  return {
    addText: async (path, text) => add(path, new TextEncoder().encode(text)),
    addFile: async (path, source) => addBlob(path, await readBlob(source)),
    addDownload: async (path, url) => {
      const reply = await fetch(url);
      if (reply.status === 200) {
        await addBlob(path, await reply.blob());
      }
      return reply.status;
    },
    finish: async name => {
      zip.end();
      lastUri = URL.createObjectURL(new Blob(parts, {type: TYPE}));
      return {uri: lastUri, name, type: TYPE};
    },
  };
};
