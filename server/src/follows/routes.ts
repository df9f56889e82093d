import {idParamsSchema, noContentSchema} from '@sailtrack/core/api/common';
import {followSchema} from '@sailtrack/core/api/social';
import type {Routes} from '../http/types';
import {approveFollow, block, endFollow, follow, unblock} from './queries';

export const followRoutes: Routes = async app => {
  const {db} = app.ctx;

  app.put('/users/:id/follow', {
    schema: {
      summary: 'Follow a sailor, or ask to if they approve followers',
      params: idParamsSchema,
      response: {200: followSchema},
    },
    handler: async ({viewer, params}) => ({
      follow: await follow(db, viewer.id, params.id),
    }),
  });

  const action = (
    method: 'PUT' | 'DELETE',
    url: string,
    summary: string,
    act: (myId: string, theirId: string) => Promise<unknown>,
  ) =>
    app.route({
      method,
      url,
      schema: {
        summary,
        params: idParamsSchema,
        response: {204: noContentSchema},
      },
      handler: async ({viewer, params}, reply) => {
        await act(viewer.id, params.id);
        reply.code(204);
      },
    });

  action('DELETE', '/users/:id/follow', 'Stop following a sailor', (me, them) =>
    endFollow(db, me, them),
  );
  action('PUT', '/me/followers/:id', 'Approve a request', (me, them) =>
    approveFollow(db, them, me),
  );
  action(
    'DELETE',
    '/me/followers/:id',
    'Remove a follower, or decline a request',
    (me, them) => endFollow(db, them, me),
  );
  action('PUT', '/users/:id/block', 'Block a sailor', (me, them) =>
    block(db, me, them),
  );
  action('DELETE', '/users/:id/block', 'Unblock a sailor', (me, them) =>
    unblock(db, me, them),
  );
};
