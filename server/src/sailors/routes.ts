import {
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
} from '@sailtrack/core/api/common';
import {
  foundSailorSchema,
  listedSailorSchema,
  profileQuerySchema,
  profileSchema,
  sailorSearchSchema,
} from '@sailtrack/core/api/social';
import {requireVisibleUser} from '../access';
import type {Routes} from '../http/types';
import {listBlocked, listFollows} from './lists';
import {findBareProfile, findProfile} from './profile';
import {searchSailors, suggestSailors} from './search';

export const sailorRoutes: Routes = async app => {
  const {db} = app.ctx;
  const sailors = {
    querystring: pageQuerySchema,
    response: {200: pageSchema(listedSailorSchema)},
  };

  app.get('/users', {
    schema: {
      summary:
        "Find other sailors by name, or by a boat's class or sail number",
      querystring: sailorSearchSchema,
      response: {200: pageSchema(foundSailorSchema)},
    },
    handler: ({viewer, query}) =>
      searchSailors(db, viewer, query.q, query.cursor),
  });

  app.get('/me/suggestions', {
    schema: {
      summary: 'Sailors to follow: from my crews, my events and my follows',
      response: {200: pageSchema(foundSailorSchema)},
    },
    handler: ({viewer}) => suggestSailors(db, viewer),
  });

  app.get('/users/:id', {
    schema: {
      summary: "A sailor's profile, with totals of the sails that I may see",
      params: idParamsSchema,
      querystring: profileQuerySchema,
      response: {200: profileSchema.partial({season: true, seasons: true})},
    },
    handler: ({viewer, params, query}) =>
      (query.seasons ? findProfile : findBareProfile)(
        app.ctx,
        viewer,
        params.id,
      ),
  });

  for (const [list, summary] of [
    ['followers', 'Who follows a sailor'],
    ['following', 'Whom a sailor follows'],
  ] as const) {
    app.get(`/users/:id/${list}`, {
      schema: {...sailors, summary, params: idParamsSchema},
      handler: async ({viewer, params, query}) => {
        await requireVisibleUser(db, viewer.id, params.id);
        return listFollows(db, viewer, list, params.id, query.cursor);
      },
    });
  }

  app.get('/me/requests', {
    schema: {...sailors, summary: 'Who has asked to follow me'},
    handler: ({viewer, query}) =>
      listFollows(db, viewer, 'requests', viewer.id, query.cursor),
  });

  app.get('/me/blocked', {
    schema: {...sailors, summary: 'Whom I have blocked'},
    handler: ({viewer, query}) => listBlocked(db, viewer, query.cursor),
  });
};
