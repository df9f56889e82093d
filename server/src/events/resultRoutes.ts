import {idParamsSchema} from '@sailtrack/core/api/common';
import {newResultsSchema, resultsSchema} from '@sailtrack/core/api/results';
import {raceViewer} from '../access';
import type {App} from '../http/types';
import {requireEventAsAdmin, requireEventRow} from './queries';
import {loadResults, publishResults, toResult} from './results';
import type {Races} from './routes';

const params = idParamsSchema;
const response = {200: resultsSchema};

export const resultRoutes = (app: App, races: Races) => {
  const {db} = app.ctx;

  const resultsFor = async (viewerId: string, eventId: string) => {
    const {status} = await requireEventRow(db, eventId);
    const rows = status === 'official' ? await loadResults(db, eventId) : [];
    const viewer = await raceViewer(db, viewerId);
    return {results: rows.map(row => toResult(row, viewer))};
  };

  app.get('/events/:id/results', {
    schema: {
      summary: 'Official results; none until published',
      params,
      response,
    },
    handler: ({viewer, params: {id}}) => resultsFor(viewer.id, id),
  });

  app.put('/events/:id/results', {
    schema: {
      summary: 'Publish or correct the official results',
      params,
      body: newResultsSchema,
      response,
    },
    handler: async ({viewer, params: {id}, body}) => {
      await requireEventAsAdmin(db, viewer.id, id);
      await publishResults(db, viewer.id, id, body.results);
      await races.announce(id);
      return resultsFor(viewer.id, id);
    },
  });
};
