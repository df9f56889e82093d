import type {IncomingMessage} from 'node:http';
import {ApiError} from '../http/errors';
import type {WorkerPool} from '../workers/pool';
import {MAX_BUFFERED_BYTES, MAX_UPLOAD_BYTES} from './limits';
import type {ParsedUpload} from './parseUpload';

const checkSize = (bytes: number) => {
  if (bytes > MAX_UPLOAD_BYTES) {
    throw new ApiError(
      'too_large',
      `A sail may take up to ${MAX_UPLOAD_BYTES} bytes.`,
    );
  }
};

/** Gives the function that reads an upload, within a memory budget that all uploads share. */
export const createUploadReceiver = (workers: WorkerPool) => {
  let bufferedBytes = 0;

  return async (request: IncomingMessage): Promise<ParsedUpload> => {
    checkSize(Number(request.headers['content-length']));
    const chunks: Buffer[] = [];
    let bytes = 0;
    try {
      // The connection must outlive a refusal, or the client would never hear it.
      for await (const chunk of request.iterator({destroyOnReturn: false})) {
        chunks.push(chunk);
        bytes += chunk.length;
        bufferedBytes += chunk.length;
        checkSize(bytes);
        if (bufferedBytes > MAX_BUFFERED_BYTES) {
          throw new ApiError('busy', 'Too many uploads. Try again shortly.');
        }
      }
      const body = Buffer.concat(chunks.splice(0));
      const upload = await workers.run('parseUpload', body);
      if ('code' in upload) {
        throw new ApiError(upload.code, upload.message);
      }
      return upload;
    } finally {
      bufferedBytes -= bytes;
      request.resume();
    }
  };
};
