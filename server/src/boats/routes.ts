import {
  boatChangesSchema,
  boatSchema,
  newBoatSchema,
} from '@sailtrack/core/api/boats';
import {
  idParamsSchema,
  noContentSchema,
  pageQuerySchema,
  pageSchema,
} from '@sailtrack/core/api/common';
import {isAboard, requireVisibleUser} from '../access';
import {orNotFound} from '../errors';
import {fetchPage, mapPage} from '../http/paging';
import type {Routes, Viewer} from '../http/types';
import {
  createBoat,
  deleteBoat,
  selectBoats,
  toBoat,
  updateBoat,
} from './queries';

const BOATS_PAGE_SIZE = 200;

const pageOfBoats = async (
  viewer: Viewer,
  boats: ReturnType<typeof selectBoats>,
  cursor?: string,
) =>
  mapPage(
    await fetchPage(boats, {
      by: ['createdAt', 'id'],
      direction: 'asc',
      size: BOATS_PAGE_SIZE,
      cursor,
    }),
    boat => toBoat(viewer, boat),
  );

export const boatRoutes: Routes = async app => {
  const {ctx} = app;
  const {db} = ctx;

  app.get('/boats', {
    schema: {
      summary: 'The boats that I own or crew',
      querystring: pageQuerySchema,
      response: {200: pageSchema(boatSchema)},
    },
    handler: ({viewer, query}) =>
      pageOfBoats(
        viewer,
        selectBoats(db, viewer.id).where(isAboard(viewer.id)),
        query.cursor,
      ),
  });

  app.get('/users/:id/boats', {
    schema: {
      summary: 'The boats that a sailor owns',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: {200: pageSchema(boatSchema)},
    },
    handler: async ({viewer, params, query}) => {
      await requireVisibleUser(db, viewer.id, params.id);
      const boats = selectBoats(db, viewer.id).where('ownerId', '=', params.id);
      return pageOfBoats(viewer, boats, query.cursor);
    },
  });

  app.post('/boats', {
    schema: {
      summary: 'Register a boat',
      body: newBoatSchema,
      response: {200: boatSchema},
    },
    handler: async ({viewer, body}) =>
      toBoat(viewer, await createBoat(db, viewer.id, body)),
  });

  app.get('/boats/:id', {
    schema: {
      summary: 'A boat',
      params: idParamsSchema,
      response: {200: boatSchema},
    },
    handler: async ({viewer, params}) => {
      const boat = selectBoats(db, viewer.id).where('id', '=', params.id);
      return toBoat(viewer, orNotFound(await boat.executeTakeFirst()));
    },
  });

  app.patch('/boats/:id', {
    schema: {
      summary: 'Change my boat',
      params: idParamsSchema,
      body: boatChangesSchema,
      response: {200: boatSchema},
    },
    handler: async ({viewer, params, body}) =>
      toBoat(viewer, await updateBoat(ctx, viewer.id, params.id, body)),
  });

  app.delete('/boats/:id', {
    schema: {
      summary: 'Delete my boat. Its sails stay',
      params: idParamsSchema,
      response: {204: noContentSchema},
    },
    handler: async ({viewer, params}, reply) => {
      await deleteBoat(ctx, viewer.id, params.id);
      reply.code(204);
    },
  });
};
