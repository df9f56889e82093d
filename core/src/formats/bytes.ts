export const joinBytes = (chunks: Uint8Array[]): Uint8Array<ArrayBuffer> => {
  const joined = new Uint8Array(
    chunks.reduce((sum, {length}) => sum + length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    joined.set(chunk, offset);
    offset += chunk.length;
  }
  return joined;
};

/** Whether the bytes at `offset` are the character codes of `mark`. */
export const hasMark = (bytes: Uint8Array, mark: string, offset = 0): boolean =>
  String.fromCharCode(...bytes.subarray(offset, offset + mark.length)) === mark;
