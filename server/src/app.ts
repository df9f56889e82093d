import type {Writable} from 'node:stream';
import {MINUTE_MS} from '@sailtrack/core/time';
import Fastify, {LogController} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import {restoreIfBackup} from './backup/restored';
import type {Config} from './config';
import {closeContext, openContext} from './context';
import {scheduleHousekeeping} from './housekeeping';
import {parseJsonBodies} from './http/bodies';
import {answerErrors, sendError} from './http/errorHandler';
import {setSecurityHeaders} from './http/headers';
import {loggerOptions, logRequests} from './http/logging';
import {describeRoutes} from './http/openapi';
import {limitRequestRate} from './http/rateLimit';
import {drainOnClose} from './http/shutdown';
import type {App} from './http/types';
import {resources} from './resources';
import {rebuildStaleSummaries} from './sails/rebuilding';
import {authenticateRequests} from './sessions/authentication';

/** The whole server, not yet listening. Closing it closes its database and workers. */
export const buildApp = async (
  config: Config,
  logStream: Writable = process.stderr,
): Promise<App> => {
  const ctx = await openContext(config);
  await restoreIfBackup(ctx.db);
  const app = Fastify({
    logger: loggerOptions(config, logStream),
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: config.trustProxy,
    frameworkErrors: sendError,
    // Long enough for a week's track over a weak signal.
    requestTimeout: 30 * MINUTE_MS,
    // A transfer that has stalled gives back its memory.
    connectionTimeout: 5 * MINUTE_MS,
    // Requests that arrive during shutdown are served, so that every refusal has our error shape.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.decorate('ctx', ctx);
  app.addHook('onClose', () => closeContext(ctx));
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  drainOnClose(app);
  scheduleHousekeeping(app);
  rebuildStaleSummaries(app);
  answerErrors(app);
  parseJsonBodies(app);
  logRequests(app);
  setSecurityHeaders(app);
  authenticateRequests(app);
  await limitRequestRate(app);
  await describeRoutes(app);
  for (const routes of resources) {
    app.register(routes);
  }
  return app;
};
