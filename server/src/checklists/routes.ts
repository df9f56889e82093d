import {
  checklistItemSchema,
  checklistTickSchema,
  newChecklistItemSchema,
} from '@sailtrack/core/api/boats';
import {
  idParamsSchema,
  idSchema,
  noContentSchema,
  pageQuerySchema,
  pageSchema,
} from '@sailtrack/core/api/common';
import {requireBoatAboard} from '../access';
import type {Routes} from '../http/types';
import {addItem, deleteItem, listItems, tickItem} from './queries';

const itemParamsSchema = idParamsSchema.extend({itemId: idSchema});

export const checklistRoutes: Routes = async app => {
  const {db} = app.ctx;

  app.addHook<{Params: {id: string}}>(
    'preHandler',
    async ({viewer, params}) => {
      await requireBoatAboard(db, viewer.id, params.id);
    },
  );

  app.get('/boats/:id/checklist', {
    schema: {
      summary: "A boat's checklist, for those aboard",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: {200: pageSchema(checklistItemSchema)},
    },
    handler: ({viewer, params, query}) =>
      listItems(db, viewer.id, params.id, query.cursor),
  });

  app.post('/boats/:id/checklist', {
    schema: {
      summary: 'Add an item',
      params: idParamsSchema,
      body: newChecklistItemSchema,
      response: {200: checklistItemSchema},
    },
    handler: ({viewer, params, body}) =>
      addItem(db, viewer.id, params.id, body),
  });

  app.patch('/boats/:id/checklist/:itemId', {
    schema: {
      summary: 'Tick or untick an item',
      params: itemParamsSchema,
      body: checklistTickSchema,
      response: {200: checklistItemSchema},
    },
    handler: ({viewer, params, body}) =>
      tickItem(db, viewer.id, {boatId: params.id, id: params.itemId}, body),
  });

  app.delete('/boats/:id/checklist/:itemId', {
    schema: {
      summary: 'Delete an item',
      params: itemParamsSchema,
      response: {204: noContentSchema},
    },
    handler: async ({params}, reply) => {
      await deleteItem(db, {boatId: params.id, id: params.itemId});
      reply.code(204);
    },
  });
};
