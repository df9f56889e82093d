import type {SharedFile} from './share';

/** A zip that is filled one file at a time, and never held in memory. Paths must be safe as file names. */
export interface Archive {
  addText: (path: string, text: string) => Promise<unknown>;
  /** Copies one of the app's own files. */
  addFile: (path: string, source: string) => Promise<unknown>;
  /** Resolves with the HTTP status, and adds the file only on a 200. Rejects when nothing answers. */
  addDownload: (path: string, url: string) => Promise<number>;
  finish: (name: string) => Promise<SharedFile>;
}
