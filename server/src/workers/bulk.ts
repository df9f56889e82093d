/** Smaller arrays may share their memory with other buffers, and are cheap to copy anyway. */
const BULK_BYTES = 2 ** 20;

/** The memory of the large byte arrays in a value, which is moved between threads and not copied. */
export const bulkIn = (value: unknown): ArrayBuffer[] => {
  if (value instanceof Uint8Array) {
    return value.length >= BULK_BYTES ? [value.buffer as ArrayBuffer] : [];
  }
  return value?.constructor === Object
    ? Object.values(value).flatMap(bulkIn)
    : [];
};
