import {MB} from '../memory';

/** The longest sail allowed, with every number at full precision. */
export const MAX_UPLOAD_BYTES = 256 * MB;
export const TRACK_CHUNK_BYTES = 2 * MB;
