import swagger from '@fastify/swagger';
import {apiErrorSchema} from '@sailtrack/core/api/errors';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import manifest from '../../../package.json';
import type {App} from './types';

export const describeRoutes = async (app: App) => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Sailtrack', version: manifest.version},
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
    transform: ({schema, ...document}) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          body: document.route.config?.describedBody,
          ...schema,
          security: document.route.config?.public ? [] : [{token: []}],
          response: {...(schema?.response as object), default: apiErrorSchema},
        },
      }),
  });

  app.get('/openapi.json', {
    config: {public: true},
    schema: {summary: 'This description'},
    handler: async () => app.swagger(),
  });
};
