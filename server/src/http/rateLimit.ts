import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import {MINUTE_MS} from '@sailtrack/core/time';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {ApiError} from '../errors';
import type {App} from './types';

const REQUESTS_A_MINUTE_PER_USER = 3000;
/** Chart tiles and photos, for a whole club behind one address. */
const REQUESTS_A_MINUTE_PER_ADDRESS = 30_000;

/** A route's `config`, for a limit of its own: by user or, on a public route, by address. */
export const perMinute = (max: number) => ({
  rateLimit: {max, timeWindow: MINUTE_MS},
});

/** For what is not a request: so many `points` for a key in `duration` seconds, or at once where that is 0. */
export const createLimit = (
  allowance: {points: number; duration: number},
  refusal = 'Too many attempts. Try again later.',
) => {
  const limiter = new RateLimiterMemory(allowance);
  return {
    take: (key: string, points = 1) =>
      limiter.consume(key, points).catch(() => {
        throw new ApiError('rate_limited', refusal);
      }),
    giveBack: (key: string) => limiter.reward(key),
    reset: (key: string) => limiter.delete(key),
  };
};

export const limitRequestRate = async (app: App) => {
  if (!app.ctx.config.rateLimit) {
    return;
  }
  await app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    cache: 50_000,
    keyGenerator: request => request.viewer?.id ?? normalizeIP(request.ip),
    max: request =>
      request.viewer
        ? REQUESTS_A_MINUTE_PER_USER
        : REQUESTS_A_MINUTE_PER_ADDRESS,
    errorResponseBuilder: (_request, {after}) =>
      new ApiError('rate_limited', `Too many requests. Try again in ${after}.`),
  });
};
