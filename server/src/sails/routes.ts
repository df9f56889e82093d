import {finished} from 'node:stream';
import {
  idParamsSchema,
  noContentSchema,
  pageQuerySchema,
  pageSchema,
} from '@sailtrack/core/api/common';
import {
  sailChangesSchema,
  sailDetailSchema,
  sailQuerySchema,
  sailReceiptSchema,
  sailSchema,
  sailUpdatesQuerySchema,
  sailUpdatesSchema,
  sailUploadSchema,
} from '@sailtrack/core/api/sails';
import type {FastifyReply} from 'fastify';
import {requireVisibleUser} from '../access';
import {orNotFound} from '../errors';
import {meterBody} from '../http/bodies';
import type {Routes} from '../http/types';
import {openLease} from '../memory';
import {MAX_ANALYSIS_BYTES} from '../workers/analysisText';
import {createSail} from './create';
import {sailDetailJson} from './detail';
import {createUploadReceiver} from './receiveUpload';
import {deleteSail, updateSail} from './update';
import {sailUpdates} from './updates';
import {listSails, sailsSeenBy} from './views';

const uploadRoute: Routes = async app => {
  const receiveUpload = createUploadReceiver(app.ctx.workers);
  // Parsed here, a week's track would hold up every other request for over a second.
  app.removeContentTypeParser('application/json');
  app.addContentTypeParser('application/json', async () => {});

  app.put('/sails/:id', {
    config: {describedBody: sailUploadSchema, outdatesSummaries: true},
    schema: {
      summary: 'Upload a sail. A repeat changes nothing',
      params: idParamsSchema,
      response: {200: sailReceiptSchema},
    },
    handler: async ({viewer, params, raw}) =>
      createSail(app.ctx.db, viewer.id, params.id, await receiveUpload(raw)),
  });
};

export const sailRoutes: Routes = async app => {
  const {ctx} = app;
  app.register(uploadRoute);

  app.get('/sails/:id', {
    schema: {
      summary: 'A sail and its track, as this viewer may see them',
      params: idParamsSchema,
      querystring: sailQuerySchema,
      response: {200: sailDetailSchema},
    },
    handler: async ({viewer, params, query}, reply) => {
      const lease = openLease();
      finished(reply.raw, lease.release);
      const json = await sailDetailJson(
        ctx,
        lease,
        viewer,
        params.id,
        query.as,
      );
      return (reply as FastifyReply).type('application/json').send(json);
    },
  });

  app.patch('/sails/:id', {
    config: {outdatesSummaries: true},
    bodyLimit: MAX_ANALYSIS_BYTES,
    preParsing: meterBody,
    schema: {
      summary: 'Change my sail',
      params: idParamsSchema,
      body: sailChangesSchema,
      response: {200: sailSchema},
    },
    handler: async ({viewer, params: {id}, body}) => {
      await updateSail(ctx.db, viewer.id, id, body);
      const sails = await sailsSeenBy(ctx, viewer.id, [id]);
      return orNotFound(sails.get(id));
    },
  });

  app.delete('/sails/:id', {
    schema: {
      summary: 'Delete my sail, for good',
      params: idParamsSchema,
      response: {204: noContentSchema},
    },
    handler: async ({viewer, params}, reply) => {
      await deleteSail(ctx.db, viewer.id, params.id);
      reply.code(204);
    },
  });

  app.get('/me/sails', {
    schema: {
      summary: 'My sails that were added, changed or deleted since a revision',
      querystring: sailUpdatesQuerySchema,
      response: {200: sailUpdatesSchema},
    },
    handler: ({viewer, query}) => sailUpdates(ctx, viewer.id, query.since),
  });

  app.get('/users/:id/sails', {
    schema: {
      summary: "A sailor's sails, newest first",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: {200: pageSchema(sailSchema)},
    },
    handler: async ({viewer, params, query}) => {
      await requireVisibleUser(ctx.db, viewer.id, params.id);
      return listSails(ctx, viewer.id, params.id, query.cursor);
    },
  });
};
