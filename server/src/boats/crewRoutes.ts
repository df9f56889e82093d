import {crewMemberSchema} from '@sailtrack/core/api/boats';
import {
  idParamsSchema,
  idSchema,
  noContentSchema,
  pageQuerySchema,
  pageSchema,
} from '@sailtrack/core/api/common';
import {requireBoatAboard} from '../access';
import {toSailor} from '../accounts/queries';
import {fetchPage, mapPage} from '../http/paging';
import type {Routes} from '../http/types';
import {addCrew, removeCrew, selectCrew} from './crew';

const CREW_PAGE_SIZE = 200;

const memberSchema = {
  params: idParamsSchema.extend({userId: idSchema}),
  response: {204: noContentSchema},
};

export const crewRoutes: Routes = async app => {
  const {db} = app.ctx;

  app.get('/boats/:id/crew', {
    schema: {
      summary: "A boat's crew, for those aboard",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: {200: pageSchema(crewMemberSchema)},
    },
    handler: async ({viewer, params, query}) => {
      await requireBoatAboard(db, viewer.id, params.id);
      const crew = await fetchPage(selectCrew(db, viewer.id, params.id), {
        by: ['crew.addedAt', 'users.id'],
        direction: 'asc',
        size: CREW_PAGE_SIZE,
        cursor: query.cursor,
      });
      return mapPage(crew, member => ({
        ...toSailor(viewer, member),
        addedAt: member.addedAt,
      }));
    },
  });

  app.put('/boats/:id/crew/:userId', {
    schema: {summary: 'Add a sailor to my crew', ...memberSchema},
    handler: async ({viewer, params}, reply) => {
      await addCrew(db, viewer.id, params.id, params.userId);
      reply.code(204);
    },
  });

  app.delete('/boats/:id/crew/:userId', {
    schema: {summary: 'Remove a crew member, or leave', ...memberSchema},
    handler: async ({viewer, params}, reply) => {
      await removeCrew(db, viewer.id, params.id, params.userId);
      reply.code(204);
    },
  });
};
