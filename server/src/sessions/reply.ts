import type {Session} from '@sailtrack/core/api/accounts';
import {SECOND_MS} from '@sailtrack/core/time';
import type {FastifyReply} from 'fastify';
import {findUser} from '../accounts/queries';
import {viewerOf} from './authentication';
import {SESSION_LIFE_MS, type SessionTokens} from './tokens';

export const REFRESH_COOKIE = 'sailtrack_refresh';
export const COOKIE_PATH = '/auth';

export const sessionReply = async (
  reply: FastifyReply,
  {userId, token, refreshToken}: SessionTokens,
  useCookie = false,
): Promise<Session> => {
  const {db, config} = reply.server.ctx;
  reply.header('cache-control', 'no-store');
  if (useCookie) {
    reply.setCookie(REFRESH_COOKIE, refreshToken, {
      path: COOKIE_PATH,
      httpOnly: true,
      sameSite: 'strict',
      secure: config.origin?.startsWith('https:') || 'auto',
      maxAge: SESSION_LIFE_MS / SECOND_MS,
    });
  }
  return {
    token,
    refreshToken: useCookie ? null : refreshToken,
    user: await findUser(db, viewerOf(reply.request, userId)),
  };
};
