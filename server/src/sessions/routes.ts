import cookie from '@fastify/cookie';
import {
  emailSignInSchema,
  providerSignInSchema,
  refreshSchema,
  sessionSchema,
  signInOptionsSchema,
} from '@sailtrack/core/api/accounts';
import {noContentSchema} from '@sailtrack/core/api/common';
import type {FastifyRequest} from 'fastify';
import {perMinute} from '../http/rateLimit';
import type {Routes} from '../http/types';
import {createProviderSignIn, providersSetUp} from '../providers/signIn';
import {createEmailSignIn} from './emailSignIn';
import {COOKIE_PATH, REFRESH_COOKIE, sessionReply} from './reply';
import {endSession, refreshSession, startSession} from './tokens';

/** A whole club can sign in at once from behind one address. */
const config = {public: true, ...perMinute(600)};

const refreshTokenOf = (
  request: Pick<FastifyRequest, 'cookies'> & {
    body: {refreshToken?: string | null};
  },
) => request.body.refreshToken ?? request.cookies[REFRESH_COOKIE] ?? '';

export const sessionRoutes: Routes = async app => {
  const {ctx} = app;
  const signInByEmail = createEmailSignIn(ctx);
  const signInByProvider = createProviderSignIn(ctx);
  await app.register(cookie);

  app.get('/auth/options', {
    config,
    schema: {
      summary: 'The providers that are set up, and whether mail is',
      response: {200: signInOptionsSchema},
    },
    handler: async () => ({
      providers: providersSetUp(ctx.config),
      mail: Boolean(ctx.config.mail.smtpUrl),
    }),
  });

  app.post('/auth/email', {
    config,
    schema: {
      summary: 'Sign in, or with `create` register, by email and password',
      body: emailSignInSchema,
      response: {200: sessionSchema},
    },
    handler: async ({body, ip}, reply) => {
      const userId = await signInByEmail(body, ip);
      return sessionReply(
        reply,
        await startSession(ctx, userId),
        body.useCookie,
      );
    },
  });

  app.post('/auth/token', {
    config,
    schema: {
      summary:
        'Sign in or register with a token from Apple, Google or Facebook',
      body: providerSignInSchema,
      response: {200: sessionSchema},
    },
    handler: async ({body}, reply) => {
      const tokens = await startSession(ctx, await signInByProvider(body));
      return sessionReply(reply, tokens, body.useCookie);
    },
  });

  app.post('/auth/refresh', {
    config,
    schema: {
      summary: 'Trade a refresh token for a new pair of tokens',
      body: refreshSchema,
      response: {200: sessionSchema},
    },
    handler: async (request, reply) => {
      const tokens = await refreshSession(ctx, refreshTokenOf(request));
      return sessionReply(reply, tokens, !request.body.refreshToken);
    },
  });

  app.post('/auth/sign-out', {
    config,
    schema: {
      summary: 'End the session of a refresh token',
      body: refreshSchema,
      response: {204: noContentSchema},
    },
    handler: async (request, reply) => {
      await endSession(ctx, refreshTokenOf(request));
      reply.clearCookie(REFRESH_COOKIE, {path: COOKIE_PATH}).code(204);
    },
  });
};
