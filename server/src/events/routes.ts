import {
  idParamsSchema,
  noContentSchema,
  pageSchema,
} from '@sailtrack/core/api/common';
import {
  calendarQuerySchema,
  eventChangesSchema,
  myEventSchema,
  newEventSchema,
} from '@sailtrack/core/api/events';
import {requireAdmin, requireClub} from '../clubs/queries';
import {ApiError} from '../errors';
import type {App} from '../http/types';
import {
  clubCalendar,
  createEvent,
  findEvent,
  myCalendar,
  requireEventAsAdmin,
} from './queries';
import {updateEvent} from './updateEvent';

const params = idParamsSchema;
const response = {200: myEventSchema};
const calendar = {
  querystring: calendarQuerySchema,
  response: {200: pageSchema(myEventSchema)},
};

/** What events need of the races that are sailed in them. */
export interface Races {
  /** Tells those who watch an event that it has changed. */
  announce: (eventId: string) => Promise<void>;
  /** "Now" in a race: its newest position that anyone may see. One played in from a recording has that too. */
  timeIn: (eventId: string) => Promise<string | null>;
}

export const eventRoutes = (app: App, races: Races) => {
  const {db} = app.ctx;

  app.get('/me/events', {
    schema: {summary: 'Events that my boats are registered for', ...calendar},
    handler: ({viewer, query}) => myCalendar(db, viewer.id, query),
  });

  app.get('/clubs/:id/events', {
    schema: {summary: "A club's calendar", params, ...calendar},
    handler: async ({viewer, params: {id}, query}) => {
      await requireClub(db, id);
      return clubCalendar(db, viewer.id, id, query);
    },
  });

  app.post('/clubs/:id/events', {
    schema: {
      summary: 'Create an event',
      params,
      body: newEventSchema,
      response,
    },
    handler: async ({viewer, params: {id}, body}) => {
      await requireAdmin(db, viewer.id, id);
      return findEvent(db, viewer.id, await createEvent(db, id, body));
    },
  });

  app.get('/events/:id', {
    schema: {summary: 'An event, with my registrations', params, response},
    handler: ({viewer, params: {id}}) => findEvent(db, viewer.id, id),
  });

  app.patch('/events/:id', {
    schema: {
      summary: 'Change the status, the gun or the course',
      params,
      body: eventChangesSchema,
      response,
    },
    handler: async ({viewer, params: {id}, body}) => {
      await requireEventAsAdmin(db, viewer.id, id);
      await updateEvent(db, id, body, await races.timeIn(id));
      await races.announce(id);
      return findEvent(db, viewer.id, id);
    },
  });

  app.delete('/events/:id', {
    schema: {
      summary: 'Cancel a scheduled event',
      params,
      response: {204: noContentSchema},
    },
    handler: async ({viewer, params: {id}}, reply) => {
      const {status} = await requireEventAsAdmin(db, viewer.id, id);
      if (status !== 'scheduled') {
        throw new ApiError(
          'forbidden',
          'Only a scheduled event can be cancelled.',
        );
      }
      await db.deleteFrom('events').where('id', '=', id).execute();
      await races.announce(id);
      reply.code(204);
    },
  });
};
