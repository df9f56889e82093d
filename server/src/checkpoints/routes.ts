import {noContentSchema} from '@sailtrack/core/api/common';
import {
  checkpointReplySchema,
  checkpointRequestSchema,
  holdReplySchema,
} from '@sailtrack/core/api/restore';
import {meterBody} from '../http/bodies';
import {perMinute} from '../http/rateLimit';
import type {Routes} from '../http/types';
import {MB} from '../memory';
import {openCheckpoint, sealCheckpoint, takeCheckpoint} from './checkpoint';
import {findHold, findRestore, hearCheckpoint, release} from './hold';

export const checkpointRoutes: Routes = async app => {
  const {ctx} = app;

  app.post('/me/checkpoint', {
    config: {outdatesSummaries: true, ...perMinute(300)},
    bodyLimit: 8 * MB,
    preParsing: meterBody,
    schema: {
      summary:
        'Trade my last checkpoint for a new one. After a restore, it hides again what I had hidden',
      body: checkpointRequestSchema,
      response: {200: checkpointReplySchema},
    },
    handler: async ({viewer: {id}, sessionId, body}) => {
      const restore = await findRestore(ctx.db, id);
      const kept =
        restore && (await openCheckpoint(ctx, id, body.checkpoint ?? ''));
      if (kept && kept.restoredAt !== restore.restoredAt) {
        await hearCheckpoint(ctx, restore, kept, body.complete);
      }
      const hold = await findHold(ctx, id);
      // What a held account hides is not known, so nothing may vouch for it after a second restore.
      if (hold) {
        return {hold, checkpoint: ''};
      }
      const taken = await takeCheckpoint(
        ctx,
        id,
        sessionId,
        restore?.restoredAt ?? null,
      );
      return {hold, checkpoint: await sealCheckpoint(ctx, id, taken)};
    },
  });

  app.get('/me/hold', {
    schema: {
      summary: 'What of mine is hidden since a restore, until I release it',
      response: {200: holdReplySchema},
    },
    handler: async ({viewer}) => ({hold: await findHold(ctx, viewer.id)}),
  });

  app.delete('/me/hold', {
    schema: {
      summary: 'Show my account again, now that I have looked it over',
      response: {204: noContentSchema},
    },
    handler: async ({viewer}, reply) => {
      await release(ctx.db, viewer.id);
      reply.code(204);
    },
  });
};
