import {
  idParamsSchema,
  idSchema,
  noContentSchema,
} from '@sailtrack/core/api/common';
import {replaySchema, standingsSchema} from '@sailtrack/core/api/live';
import type {App} from '../http/types';
import type {Hub} from './hub';
import {removeFromReplay} from './removal';
import {loadReplay} from './replay';
import {standingsOf} from './views';

const params = idParamsSchema;

export const replayRoutes = (app: App, hub: Hub) => {
  const {db} = app.ctx;

  app.get('/events/:id/standings', {
    schema: {
      summary: 'Standings on the water, or the official results',
      params,
      response: {200: standingsSchema},
    },
    handler: async ({params: {id}}) => {
      const race = await hub.raceNow(id);
      return {standings: standingsOf(race), official: !!race.results};
    },
  });

  app.get('/events/:id/replay', {
    schema: {
      summary: "The fleet's tracks, as I may see them",
      params,
      response: {200: replaySchema},
    },
    handler: async ({viewer, params: {id}}) =>
      loadReplay(db, viewer.id, await hub.raceNow(id)),
  });

  app.delete('/events/:id/replay/:boatId', {
    schema: {
      summary:
        "Delete the positions that I sent or, as the boat's owner, all of them",
      params: params.extend({boatId: idSchema}),
      response: {204: noContentSchema},
    },
    handler: async ({viewer, params: {id, boatId}}, reply) => {
      await removeFromReplay(db, viewer.id, id, boatId);
      await hub.announce(id);
      reply.code(204);
    },
  });
};
