import type {FastifyRequest} from 'fastify';
import {ApiError} from '../errors';
import type {App, Viewer} from '../http/types';
import {photoLink} from '../media/links';
import {sessionForToken} from './tokens';

export const viewerOf = (request: FastifyRequest, id: string): Viewer => {
  const {config, sign} = request.server.ctx;
  const origin = config.origin ?? `${request.protocol}://${request.host}`;
  const photoUrl = (photoId: string | null) =>
    photoId && origin + photoLink(sign, photoId, id);
  return {id, photoUrl: photoUrl as Viewer['photoUrl']};
};

/** Every route needs a token, unless its config says `public`. */
export const authenticateRequests = (app: App) => {
  app.decorateRequest('viewer');
  app.decorateRequest('sessionId', '');
  app.addHook('onRequest', async (request, reply) => {
    if (request.is404 || request.routeOptions.config.public) {
      return;
    }
    // No cache may answer in the server's place: access can end at any moment.
    reply.header('cache-control', 'no-store');
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token && (await sessionForToken(app.ctx.db, token));
    if (!session) {
      throw new ApiError(
        'unauthorized',
        'The token is missing or has expired.',
      );
    }
    request.viewer = viewerOf(request, session.userId);
    request.sessionId = session.id;
  });
};
