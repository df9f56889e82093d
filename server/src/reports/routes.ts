import {noContentSchema} from '@sailtrack/core/api/common';
import {newReportSchema} from '@sailtrack/core/api/social';
import {perMinute} from '../http/rateLimit';
import type {Routes} from '../http/types';
import {fileReport} from './queries';

export const reportRoutes: Routes = async app => {
  app.post('/reports', {
    config: perMinute(20),
    schema: {
      summary: 'Report a sailor, a post or a comment to the operator',
      body: newReportSchema,
      response: {204: noContentSchema},
    },
    handler: async ({viewer, body}, reply) => {
      await fileReport(app.ctx.db, viewer.id, body);
      reply.code(204);
    },
  });
};
