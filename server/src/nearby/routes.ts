import {
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
} from '@sailtrack/core/api/common';
import {eventSailsSchema, nearbySailSchema} from '@sailtrack/core/api/nearby';
import {orNotFound} from '../errors';
import {readCursor, toPage} from '../http/paging';
import type {Routes} from '../http/types';
import {sailsWithOwners} from '../sails/views';
import {addMissingVisits, addMissingVisitsAfterStart} from './backfill';
import {eventSails} from './eventSails';
import {sailsNear} from './matching';

/** Most fleets fit. */
const PAGE_SIZE = 100;

const pageOf = (
  near: Awaited<ReturnType<typeof sailsNear>>,
  cursor?: string,
) => {
  const [lastS = Infinity, lastId = ''] = readCursor(cursor);
  const rest = near.filter(
    ({id, togetherS}) =>
      togetherS < +lastS || (togetherS === +lastS && id < lastId),
  );
  return toPage(
    rest.map(sail => ({
      ...sail,
      pageKey: `${sail.togetherS}`,
      pageId: sail.id,
    })),
    PAGE_SIZE,
  );
};

export const nearbyRoutes: Routes = async app => {
  const {ctx} = app;
  addMissingVisitsAfterStart(app);

  app.get('/sails/:id/nearby', {
    schema: {
      summary: "Others' sails on the same water at the same time as mine",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: {200: pageSchema(nearbySailSchema)},
    },
    handler: async ({viewer, params: {id}, query}) => {
      orNotFound(
        await ctx.db
          .selectFrom('sails')
          .select('id')
          .where('id', '=', id)
          .where('userId', '=', viewer.id)
          .executeTakeFirst(),
      );
      await addMissingVisits(ctx);
      const {items, next} = pageOf(
        await sailsNear(ctx, viewer.id, id),
        query.cursor,
      );
      return {items: await sailsWithOwners(ctx, viewer, items), next};
    },
  });

  app.get('/events/:id/sails', {
    schema: {
      summary: "The saved sails of an event's boats that I may see, one a boat",
      params: idParamsSchema,
      response: {200: eventSailsSchema},
    },
    handler: async ({viewer, params: {id}}) => ({
      sails: await eventSails(ctx, viewer, id),
    }),
  });
};
