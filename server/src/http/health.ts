import {sql} from 'kysely';
import {z} from 'zod';
import type {Routes} from './types';

export const healthRoutes: Routes = async app => {
  app.get('/health', {
    config: {public: true},
    schema: {
      summary: 'Answers 200 while the server can reach its database',
      response: {200: z.object({status: z.literal('ok')})},
    },
    handler: async () => {
      await sql`select 1`.execute(app.ctx.db);
      return {status: 'ok' as const};
    },
  });
};
