import {LRUCache} from 'lru-cache';
import {ApiError} from '../errors';

/** Allows `max` attempts for a key within a window that starts at the first. */
export const createThrottle = (max: number, windowMs: number) => {
  const attempts = new LRUCache<string, number>({
    max: 100_000,
    ttl: windowMs,
    noUpdateTTL: true,
  });
  return {
    attempt: (key: string) => {
      const count = attempts.get(key) ?? 0;
      if (count >= max) {
        throw new ApiError(
          'rate_limited',
          'Too many attempts. Try again later.',
        );
      }
      attempts.set(key, count + 1);
    },
    forgive: (key: string) => attempts.delete(key),
  };
};
