import {buffer} from 'node:stream/consumers';
import type {FastifyRequest} from 'fastify';
import {ApiError} from '../errors';
import {type Lease, MB} from '../memory';

export const MAX_PHOTO_BYTES = 25 * MB;

export const receivePhoto = async (request: FastifyRequest, lease: Lease) => {
  try {
    const {file} = (await request.file()) ?? {};
    if (!file) {
      throw new ApiError('invalid_request', 'The form has no file.');
    }
    const bytes = await buffer(lease.meter(file));
    if (file.truncated) {
      throw new ApiError('too_large', 'A photo may take up to 25 MB.');
    }
    return bytes;
  } catch (error) {
    // The rest is read and dropped, or the client would never hear the refusal.
    request.raw.unpipe().resume();
    // The parser's own errors, for a broken form, carry no status.
    const {statusCode = 400} = error as {statusCode?: number};
    throw Object.assign(error as Error, {statusCode});
  }
};
