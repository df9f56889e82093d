import {noContentSchema, pageSchema} from '@sailtrack/core/api/common';
import {
  zoneDeletionSchema,
  zoneParamsSchema,
  zoneSchema,
  zoneUploadSchema,
} from '@sailtrack/core/api/zones';
import {allZones} from '@sailtrack/core/privacy';
import {ApiError} from '../errors';
import {perMinute} from '../http/rateLimit';
import type {Routes} from '../http/types';
import {changeZone} from './changeZone';
import {findUser} from './queries';

const config = {outdatesSummaries: true, ...perMinute(120)};

export const zoneRoutes: Routes = async app => {
  const {ctx} = app;

  app.get('/me/zones', {
    schema: {
      summary: 'My privacy zones, the home port first',
      response: {200: pageSchema(zoneSchema)},
    },
    handler: async ({viewer}) => ({
      items: allZones(await findUser(ctx.db, viewer)),
      next: null,
    }),
  });

  app.put('/me/zones/:id', {
    config,
    schema: {
      summary: 'Add or change a privacy zone',
      params: zoneParamsSchema,
      body: zoneUploadSchema,
      response: {200: zoneSchema},
    },
    handler: async ({viewer, params, body: {changedAt, ...wanted}}) => {
      await changeZone(ctx, viewer.id, params.id, wanted, changedAt);
      const zone = allZones(await findUser(ctx.db, viewer)).find(
        ({id}) => id === params.id,
      );
      if (!zone) {
        throw new ApiError('deleted', 'That zone has since been deleted.');
      }
      return zone;
    },
  });

  app.delete('/me/zones/:id', {
    config,
    schema: {
      summary: 'Delete a privacy zone',
      params: zoneParamsSchema,
      querystring: zoneDeletionSchema,
      response: {204: noContentSchema},
    },
    handler: async ({viewer, params, query}, reply) => {
      await changeZone(ctx, viewer.id, params.id, null, query.changedAt);
      reply.code(204);
    },
  });
};
