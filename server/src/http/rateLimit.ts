import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import {MINUTE_MS} from '@sailtrack/core/time';
import {ApiError} from '../errors';
import type {App} from './types';

const REQUESTS_A_MINUTE_PER_USER = 3000;
/** Chart tiles and photos, for a whole club behind one address. */
const REQUESTS_A_MINUTE_PER_ADDRESS = 30_000;

/** A route's `config`, for a limit of its own: by user or, on a public route, by address. */
export const perMinute = (max: number) => ({
  rateLimit: {max, timeWindow: MINUTE_MS},
});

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
