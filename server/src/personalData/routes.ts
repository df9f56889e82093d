import {accountDeletionSchema} from '@sailtrack/core/api/accounts';
import {noContentSchema} from '@sailtrack/core/api/common';
import {accountExportSchema} from '@sailtrack/core/api/export';
import {perMinute} from '../http/rateLimit';
import type {Routes} from '../http/types';
import {sendRevocations} from '../providers/revocations';
import {deleteAccount} from './deletion';
import {exportAccount} from './export';

export const personalDataRoutes: Routes = async app => {
  app.delete('/me', {
    schema: {
      summary: 'Delete my account and all that is mine, at once',
      body: accountDeletionSchema,
      response: {204: noContentSchema},
    },
    handler: async ({viewer, log}, reply) => {
      await deleteAccount(app.ctx, viewer.id);
      // Housekeeping tries again, so the sailor need not wait for Apple.
      sendRevocations(app.ctx).catch(err => log.warn({err}, 'not_yet_revoked'));
      reply.code(204);
    },
  });

  app.get('/me/export', {
    config: perMinute(10),
    schema: {
      summary: 'Everything held on me, tracks aside',
      response: {200: accountExportSchema},
    },
    handler: ({viewer}) => exportAccount(app.ctx, viewer),
  });
};
