import {idParamsSchema, idSchema, pageSchema} from '@sailtrack/core/api/common';
import {
  newRegistrationSchema,
  registrationChangesSchema,
  registrationSchema,
} from '@sailtrack/core/api/registrations';
import {isClubAdmin, requireBoatAboard} from '../access';
import {notFound} from '../errors';
import type {App} from '../http/types';
import {requireEventRow} from './queries';
import {listRegistrations, register, updateRegistration} from './registrations';
import type {Races} from './routes';

const response = {200: registrationSchema};

export const registrationRoutes = (app: App, races: Races) => {
  const {db} = app.ctx;

  app.get('/events/:id/registrations', {
    schema: {
      summary: 'Every registration, for admins, in one page',
      params: idParamsSchema,
      response: {200: pageSchema(registrationSchema)},
    },
    handler: async ({viewer, params: {id}}) => {
      const {clubId} = await requireEventRow(db, id);
      if (!(await isClubAdmin(db, viewer.id, clubId))) {
        throw notFound();
      }
      return {items: await listRegistrations(db, viewer.id, id), next: null};
    },
  });

  app.post('/events/:id/registrations', {
    schema: {
      summary: 'Register a boat that I own or crew',
      params: idParamsSchema,
      body: newRegistrationSchema,
      response,
    },
    handler: async ({viewer, params: {id}, body: {boatId}}) => {
      await requireBoatAboard(db, viewer.id, boatId);
      return register(db, viewer.id, await requireEventRow(db, id), boatId);
    },
  });

  app.patch('/events/:id/registrations/:boatId', {
    schema: {
      summary: 'Accept, withdraw or retire a boat',
      params: idParamsSchema.extend({boatId: idSchema}),
      body: registrationChangesSchema,
      response,
    },
    handler: async ({viewer, params: {id, boatId}, body}) => {
      const event = await requireEventRow(db, id);
      const registration = await updateRegistration(
        db,
        viewer.id,
        event,
        boatId,
        body,
      );
      await races.announce(id);
      return registration;
    },
  });
};
