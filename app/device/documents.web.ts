import {chooseFiles} from './chooseFiles.web';
import type {PickedDocument} from './documents.types';

export const pickDocuments = async (): Promise<PickedDocument[]> =>
  (await chooseFiles({multiple: true})).map(file => ({
    name: file.name,
    sizeBytes: file.size,
    read: async (start, end) =>
      new Uint8Array(await file.slice(start, end).arrayBuffer()),
    release: async () => {},
  }));
