import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import {fileOfUri} from './disk';
import type {PickedDocument} from './documents.types';

const {fs} = BlobUtil;

const unlessCancelled = (error: unknown) => {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
};

const copyOf = async (
  picked: DocumentPickerResponse,
): Promise<PickedDocument> => {
  const name = picked.name ?? '';
  // Android hands over a stream, which may come from the network and can't be read in slices.
  const [copy] = await keepLocalCopy({
    files: [{uri: picked.uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // It fails when it is read, as in a browser, and so stops no other file.
    const read = () => Promise.reject(new Error(copy.copyError));
    return {name, sizeBytes: 1, read, release: async () => {}};
  }
  const path = fileOfUri(copy.localUri);
  const slicePath = `${path}.slice`;
  return {
    name,
    sizeBytes: Number((await fs.stat(path)).size),
    // The library's own stream would pour the whole file into memory, however slow the reader.
    read: async (start, end) => {
      await fs.slice(path, slicePath, start, end);
      return toByteArray(await fs.readFile(slicePath, 'base64'));
    },
    release: async () => {
      await Promise.allSettled([fs.unlink(path), fs.unlink(slicePath)]);
    },
  };
};

/** None when the user cancels. Any file can be chosen: phones know no type for most track formats. */
export const pickDocuments = async (): Promise<PickedDocument[]> => {
  const picked = await pick({mode: 'import', allowMultiSelection: true}).catch(
    unlessCancelled,
  );
  return Promise.all(picked.map(copyOf));
};
