import {
  clubPageSchema,
  clubSchema,
  clubSearchSchema,
  newClubSchema,
} from '@sailtrack/core/api/clubs';
import {idParamsSchema, idSchema, pageSchema} from '@sailtrack/core/api/common';
import {requireVisibleUser} from '../access';
import type {Routes} from '../http/types';
import {
  addAdmin,
  createClub,
  findClub,
  removeAdmin,
  requireAdmin,
  searchClubs,
} from './queries';

const adminParamsSchema = idParamsSchema.extend({userId: idSchema});
const response = {200: clubPageSchema};

export const clubRoutes: Routes = async app => {
  const {db} = app.ctx;

  app.get('/clubs', {
    schema: {
      summary: 'Clubs by name',
      querystring: clubSearchSchema,
      response: {200: pageSchema(clubSchema)},
    },
    handler: ({viewer, query}) => searchClubs(db, viewer.id, query),
  });

  app.post('/clubs', {
    schema: {
      summary: 'Create a club, with me as its admin',
      body: newClubSchema,
      response,
    },
    handler: async ({viewer, body}) =>
      findClub(db, viewer, await createClub(db, viewer.id, body.name)),
  });

  app.get('/clubs/:id', {
    schema: {
      summary: 'A club and its admins',
      params: idParamsSchema,
      response,
    },
    handler: ({viewer, params}) => findClub(db, viewer, params.id),
  });

  app.put('/clubs/:id/admins/:userId', {
    schema: {summary: 'Add an admin', params: adminParamsSchema, response},
    handler: async ({viewer, params: {id, userId}}) => {
      await requireAdmin(db, viewer.id, id);
      await requireVisibleUser(db, viewer.id, userId);
      await addAdmin(db, id, userId);
      return findClub(db, viewer, id);
    },
  });

  app.delete('/clubs/:id/admins/:userId', {
    schema: {summary: 'Remove an admin', params: adminParamsSchema, response},
    handler: async ({viewer, params: {id, userId}}) => {
      await requireAdmin(db, viewer.id, id);
      await removeAdmin(db, id, userId);
      return findClub(db, viewer, id);
    },
  });
};
