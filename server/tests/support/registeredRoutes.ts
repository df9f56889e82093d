import {subscribe} from 'node:diagnostics_channel';
import type {App} from '../../src/http/types';

/** The routes of every server started since, as in the route table, and whether each is public. */
export const registeredRoutes = new Map<string, boolean>();

subscribe('fastify.initialization', message =>
  (message as {fastify: App}).fastify.addHook(
    'onRoute',
    ({method, url, config}) => {
      for (const verb of [method].flat().filter(each => each !== 'HEAD')) {
        registeredRoutes.set(`${verb} ${url}`, config?.public ?? false);
      }
    },
  ),
);
