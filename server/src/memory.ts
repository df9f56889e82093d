import pLimit from 'p-limit';
import {ApiError} from './errors';

// What keeps the whole process within the memory that docs/server.md asks for.

export const MB = 2 ** 20;

/** About a day's sailing. Work on anything larger takes its turn. */
export const LARGE_BYTES = 8 * MB;

/** The largest upload just fits. */
const LARGE_BUDGET_BYTES = 256 * MB;
/** Everyday transfers have room beside it. */
const BUDGET_BYTES = LARGE_BUDGET_BYTES + 64 * MB;

const held = {large: 0, all: 0};

/** One transfer's share of the memory that all bodies on their way in or out may fill. */
export const openLease = () => {
  let ownBytes = 0;
  let isReleased = false;
  const largePart = (bytes: number) => (bytes > LARGE_BYTES ? bytes : 0);
  const resize = (wanted: number) => {
    // Work that was under way can still come through after the client has gone.
    const bytes = isReleased ? 0 : wanted;
    const large = held.large + largePart(bytes) - largePart(ownBytes);
    const all = held.all + bytes - ownBytes;
    if (large > LARGE_BUDGET_BYTES || all > BUDGET_BYTES) {
      throw new ApiError(
        'busy',
        'Too many large transfers. Try again shortly.',
      );
    }
    Object.assign(held, {large, all});
    ownBytes = bytes;
  };
  return {
    resize,
    release: () => {
      isReleased = true;
      resize(0);
    },
    /** Passes a body on, and grows with it. What is only announced holds nothing. */
    async *meter(chunks: AsyncIterable<Buffer>, weight = 1) {
      for await (const chunk of chunks) {
        resize(ownBytes + chunk.length * weight);
        yield chunk;
      }
    },
  };
};

/** Runs the jobs that take hundreds of megabytes one after another. */
export const oneLargeJobAtATime = pLimit(1);

export type Lease = ReturnType<typeof openLease>;
