export const encodeJson = (value: unknown): Uint8Array =>
  Buffer.from(JSON.stringify(value));

export const decodeJson = <Value>(bytes: Uint8Array): Value =>
  JSON.parse(new TextDecoder().decode(bytes));
