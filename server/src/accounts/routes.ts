import {userChangesSchema, userSchema} from '@sailtrack/core/api/accounts';
import type {Routes} from '../http/types';
import {findUser, updateUser} from './queries';

export const accountRoutes: Routes = async app => {
  const {db} = app.ctx;

  app.get('/me', {
    schema: {summary: 'My account', response: {200: userSchema}},
    handler: ({viewer}) => findUser(db, viewer),
  });

  app.patch('/me', {
    config: {outdatesSummaries: true},
    schema: {
      summary: 'Change my profile, settings or privacy zone',
      body: userChangesSchema,
      response: {200: userSchema},
    },
    handler: async ({viewer, body}) => {
      await updateUser(app.ctx, viewer.id, body);
      return findUser(db, viewer);
    },
  });
};
