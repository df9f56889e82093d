import {newResultsSchema, resultsSchema} from '@sailtrack/core/api/clubs';
import {
  idParamsSchema,
  idSchema,
  noContentSchema,
} from '@sailtrack/core/api/common';
import {replaySchema, standingsSchema} from '@sailtrack/core/api/live';
import type {App} from '../http/types';
import type {Hub} from '../live/hub';
import {blockedWith} from '../live/onlookers';
import {loadReplay, removeFromReplay} from '../live/replay';
import {standingsOf} from '../live/views';
import {requireEventAsAdmin, requireEventRow} from './queries';
import {loadResults, publishResults, toResult} from './results';

const params = idParamsSchema;
const response = {200: resultsSchema};

export const outcomeRoutes = (app: App, hub: Hub) => {
  const {db} = app.ctx;

  const resultsFor = async (viewerId: string, eventId: string) => {
    const {status} = await requireEventRow(db, eventId);
    const rows = status === 'official' ? await loadResults(db, eventId) : [];
    const blockedIds = await blockedWith(db, viewerId);
    return {results: rows.map(row => toResult(row, blockedIds))};
  };

  app.get(
    '/events/:id/standings',
    {
      schema: {
        summary: 'Standings on the water, or the official results',
        params,
        response: {200: standingsSchema},
      },
    },
    async ({params: {id}}) => {
      const race = await hub.raceNow(id);
      return {standings: standingsOf(race), official: !!race.results};
    },
  );

  app.get(
    '/events/:id/results',
    {
      schema: {
        summary: 'Official results; none until published',
        params,
        response,
      },
    },
    ({viewer, params: {id}}) => resultsFor(viewer.id, id),
  );

  app.put(
    '/events/:id/results',
    {
      schema: {
        summary: 'Publish or correct the official results',
        params,
        body: newResultsSchema,
        response,
      },
    },
    async ({viewer, params: {id}, body}) => {
      await requireEventAsAdmin(db, viewer.id, id);
      await publishResults(db, id, body.results);
      await hub.announce(id);
      return resultsFor(viewer.id, id);
    },
  );

  app.get(
    '/events/:id/replay',
    {
      schema: {
        summary: "The fleet's tracks, as I may see them",
        params,
        response: {200: replaySchema},
      },
    },
    async ({viewer, params: {id}}) =>
      loadReplay(db, viewer.id, await hub.raceNow(id)),
  );

  app.delete(
    '/events/:id/replay/:boatId',
    {
      schema: {
        summary:
          "Hide the positions that I sent or, as the boat's owner, all of them",
        params: params.extend({boatId: idSchema}),
        response: {204: noContentSchema},
      },
    },
    async ({viewer, params: {id, boatId}}, reply) => {
      await removeFromReplay(db, viewer.id, id, boatId);
      await hub.announce(id);
      reply.code(204);
    },
  );
};
