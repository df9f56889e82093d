import {chooseFiles} from './chooseFiles.web';
import type {PickedDocument} from './documents.types';

export const pickDocument = async (): Promise<PickedDocument | null> => {
  const [file] = await chooseFiles();
  return file
    ? {
        name: file.name,
        sizeBytes: file.size,
        read: async (start, end) =>
          new Uint8Array(await file.slice(start, end).arrayBuffer()),
        release: async () => {},
      }
    : null;
};
