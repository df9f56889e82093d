const MB = 2 ** 20;

/** The longest sail allowed, with every number at full precision. */
export const MAX_UPLOAD_BYTES = 256 * MB;
/** What all uploads in progress may hold in memory together. */
export const MAX_BUFFERED_BYTES = 2 * MAX_UPLOAD_BYTES;
export const MAX_ANALYSIS_BYTES = 8 * MB;
export const TRACK_CHUNK_BYTES = 2 * MB;
