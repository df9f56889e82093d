import {MINUTE_MS} from '@sailtrack/core/time';
import {LRUCache} from 'lru-cache';
import {ApiError} from '../errors';

const SOCKETS_A_USER = 200;

/** A boat sends 12. This many lets one account play in a whole fleet's recorded race. */
const MESSAGES_A_MINUTE_PER_USER = 60_000;

/** Counts each user's sockets and messages, and throws past a limit. */
export const createQuota = (isEnforced: boolean) => {
  const sockets = new Map<string, number>();
  const messages = new LRUCache<string, number>({
    max: 50_000,
    ttl: MINUTE_MS,
    noUpdateTTL: true,
  });
  return {
    /** Returns the way to give the socket back. */
    takeSocket: (userId: string) => {
      const open = sockets.get(userId) ?? 0;
      if (isEnforced && open >= SOCKETS_A_USER) {
        throw new ApiError(
          'rate_limited',
          `An account can have ${SOCKETS_A_USER} sockets open.`,
        );
      }
      sockets.set(userId, open + 1);
      return () => {
        const left = (sockets.get(userId) ?? 1) - 1;
        return left > 0 ? sockets.set(userId, left) : sockets.delete(userId);
      };
    },
    countMessages: (userId: string, count: number) => {
      const sent = (messages.get(userId) ?? 0) + count;
      messages.set(userId, sent);
      if (isEnforced && sent > MESSAGES_A_MINUTE_PER_USER) {
        throw new ApiError(
          'rate_limited',
          'Too many messages. Try again in a minute.',
        );
      }
    },
  };
};

export type Quota = ReturnType<typeof createQuota>;
