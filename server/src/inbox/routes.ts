import {noContentSchema, pageQuerySchema} from '@sailtrack/core/api/common';
import {inboxReadSchema, inboxSchema} from '@sailtrack/core/api/inbox';
import type {Routes} from '../http/types';
import {markRead, readInbox} from './queries';

export const inboxRoutes: Routes = async app => {
  const {db} = app.ctx;

  app.get('/me/inbox', {
    schema: {
      summary: 'My notices, newest first',
      querystring: pageQuerySchema,
      response: {200: inboxSchema},
    },
    handler: ({viewer, query}) => readInbox(app.ctx, viewer, query.cursor),
  });

  app.put('/me/inbox/read', {
    schema: {
      summary: 'Mark my notices as read',
      body: inboxReadSchema,
      response: {204: noContentSchema},
    },
    handler: async ({viewer, body}, reply) => {
      await markRead(db, viewer.id, body.until);
      reply.code(204);
    },
  });
};
