import type {Writable} from 'node:stream';
import type {FastifyError, FastifyRequest} from 'fastify';
import type {Config} from '../config';
import type {App} from './types';

/**
 * A log holds a route's pattern and never its URL, where a tile's path is a position and a query
 * may be a token; and an error's own words, never the row values that drivers attach to it.
 */
export const loggerOptions = ({logLevel}: Config, stream: Writable) => ({
  level: logLevel,
  stream,
  serializers: {
    req: (request: FastifyRequest) => ({
      method: request.method,
      route: request.routeOptions?.url,
    }),
    err: ({name, code, message, stack = ''}: FastifyError) => ({
      type: name,
      code,
      message,
      stack,
    }),
  },
});

export const logRequests = (app: App) =>
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      req: request,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
