import {
  idParamsSchema,
  noContentSchema,
  pageQuerySchema,
  pageSchema,
} from '@sailtrack/core/api/common';
import {listedSailorSchema} from '@sailtrack/core/api/social';
import {perMinute} from '../http/rateLimit';
import type {Routes} from '../http/types';
import {cheer, listCheerers, takeBackCheer} from './queries';

export const cheerRoutes: Routes = async app => {
  const {db} = app.ctx;

  app.get('/posts/:id/cheers', {
    schema: {
      summary: 'Who cheered a post, the latest first',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: {200: pageSchema(listedSailorSchema)},
    },
    handler: ({viewer, params, query}) =>
      listCheerers(db, viewer, params.id, query.cursor),
  });

  for (const [method, summary, act] of [
    ['PUT', 'Cheer a post', cheer],
    ['DELETE', 'Take my cheer back', takeBackCheer],
  ] as const) {
    app.route({
      method,
      url: '/posts/:id/cheer',
      config: perMinute(120),
      schema: {
        summary,
        params: idParamsSchema,
        response: {204: noContentSchema},
      },
      handler: async ({viewer, params}, reply) => {
        await act(db, viewer.id, params.id);
        reply.code(204);
      },
    });
  }
};
