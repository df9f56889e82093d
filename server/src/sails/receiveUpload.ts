import type {IncomingMessage} from 'node:http';
import {ApiError} from '../errors';
import {openLease} from '../memory';
import type {ParsedUpload} from '../workers/parseUpload';
import type {WorkerPool} from '../workers/pool';
import {MAX_UPLOAD_BYTES} from './limits';

const checkSize = (bytes: number) => {
  if (bytes > MAX_UPLOAD_BYTES) {
    throw new ApiError(
      'too_large',
      `A sail may take up to ${MAX_UPLOAD_BYTES} bytes.`,
    );
  }
};

/** Gives the function that reads an upload, within the memory that all transfers share. */
export const createUploadReceiver =
  (workers: WorkerPool) =>
  async (request: IncomingMessage): Promise<ParsedUpload> => {
    const lease = openLease();
    try {
      checkSize(Number(request.headers['content-length']));
      const chunks: Buffer[] = [];
      let bytes = 0;
      // The connection must outlive a refusal, or the client would never hear it.
      for await (const chunk of lease.meter(
        request.iterator({destroyOnReturn: false}),
      )) {
        chunks.push(chunk);
        bytes += chunk.length;
        checkSize(bytes);
      }
      const upload = await workers.run('parseUpload', bytes, async () =>
        Buffer.concat(chunks.splice(0)),
      );
      if ('code' in upload) {
        throw new ApiError(upload.code, upload.message);
      }
      return upload;
    } finally {
      lease.release();
      request.resume();
    }
  };
