import type {FastifyReply} from 'fastify';
import {
  idParamsSchema,
  type Page,
  noContentSchema,
  pageQuerySchema,
  pageSchema,
} from '@sailtrack/core/api/common';
import {postSchema, postUploadSchema} from '@sailtrack/core/api/social';
import {requireVisibleUser} from '../access';
import {orNotFound} from '../errors';
import {fetchPage} from '../http/paging';
import {perMinute} from '../http/rateLimit';
import type {Routes} from '../http/types';
import {feedPage} from './feed';
import {NEWEST_FIRST, visiblePosts} from './selection';
import {postsJson} from './views';
import {deletePost, savePost} from './writes';

export const postRoutes: Routes = async app => {
  const {ctx} = app;
  const {db} = ctx;
  const list = {
    querystring: pageQuerySchema,
    response: {200: pageSchema(postSchema)},
  };
  const one = {params: idParamsSchema, response: {200: postSchema}};

  const sendPage = async (
    reply: FastifyReply,
    {items, next}: Page<{id: string}>,
  ) => {
    const posts = await postsJson(ctx, reply.request.viewer, items);
    const json = `{"items":[${posts.join()}],"next":${JSON.stringify(next)}}`;
    // Sent as a string, it would be gone through twice: for its length, and to encode it.
    return reply
      .type('application/json; charset=utf-8')
      .send(Buffer.from(json));
  };

  const sendPost = async (reply: FastifyReply, id: string) => {
    const {viewer} = reply.request;
    const found = await visiblePosts(db, viewer.id)
      .where('posts.id', '=', id)
      .execute();
    const [post] = await postsJson(ctx, viewer, found);
    return reply.type('application/json').send(orNotFound(post));
  };

  app.get(
    '/feed',
    {
      schema: {
        summary: 'My posts and those of the sailors I follow, newest first',
        ...list,
      },
    },
    async ({viewer, query}, reply) =>
      sendPage(reply, await feedPage(db, viewer.id, query.cursor)),
  );

  app.get(
    '/users/:id/posts',
    {
      schema: {
        summary: "A sailor's posts, newest first",
        params: idParamsSchema,
        ...list,
      },
    },
    async ({viewer, params, query}, reply) => {
      await requireVisibleUser(db, viewer.id, params.id);
      const posts = visiblePosts(db, viewer.id).where(
        'posts.userId',
        '=',
        params.id,
      );
      return sendPage(
        reply,
        await fetchPage(posts, {...NEWEST_FIRST, cursor: query.cursor}),
      );
    },
  );

  app.get(
    '/posts/:id',
    {schema: {summary: 'A post', ...one}},
    ({params}, reply) => sendPost(reply, params.id),
  );

  app.put(
    '/posts/:id',
    {
      config: perMinute(120),
      schema: {summary: 'Make or edit a post', body: postUploadSchema, ...one},
    },
    async ({viewer, params, body}, reply) => {
      await savePost(ctx, viewer.id, params.id, body);
      return sendPost(reply, params.id);
    },
  );

  app.delete(
    '/posts/:id',
    {
      schema: {
        summary: 'Delete my post',
        params: idParamsSchema,
        response: {204: noContentSchema},
      },
    },
    async ({viewer, params}, reply) => {
      await deletePost(ctx, viewer.id, params.id);
      reply.code(204);
    },
  );
};
