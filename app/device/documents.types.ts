export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /** The bytes from `start` up to, but not including, `end`. Calls must not overlap. */
  read: (start: number, end: number) => Promise<Uint8Array>;
  /** Removes any copy that was made to read from. */
  release: () => Promise<void>;
}
