import {
  idParamsSchema,
  noContentSchema,
  type Page,
  pageQuerySchema,
  pageSchema,
} from '@sailtrack/core/api/common';
import {
  postChangesSchema,
  postSchema,
  postUploadSchema,
} from '@sailtrack/core/api/social';
import {requireVisibleUser} from '../access';
import {orNotFound} from '../errors';
import {fetchPage} from '../http/paging';
import {perMinute} from '../http/rateLimit';
import type {Routes, Viewer} from '../http/types';
import {feedPage} from './feed';
import {NEWEST_FIRST, visiblePosts} from './selection';
import {toPosts} from './views';
import {deletePost, savePost, updatePost} from './writes';

export const postRoutes: Routes = async app => {
  const {ctx} = app;
  const {db} = ctx;
  // Checking a page against its schema on the way out would add a tenth to its cost.
  app.setSerializerCompiler(() => JSON.stringify);
  const list = {
    querystring: pageQuerySchema,
    response: {200: pageSchema(postSchema)},
  };
  const one = {params: idParamsSchema, response: {200: postSchema}};

  const inFull = async (viewer: Viewer, {items, next}: Page<{id: string}>) => ({
    items: await toPosts(ctx, viewer, items),
    next,
  });

  const findPost = async (viewer: Viewer, id: string) => {
    const found = await visiblePosts(db, viewer.id)
      .where('posts.id', '=', id)
      .execute();
    return orNotFound((await toPosts(ctx, viewer, found))[0]);
  };

  app.get('/feed', {
    schema: {
      summary: 'My posts and those of the sailors I follow, newest first',
      ...list,
    },
    handler: async ({viewer, query}) =>
      inFull(viewer, await feedPage(db, viewer.id, query.cursor)),
  });

  app.get('/users/:id/posts', {
    schema: {
      summary: "A sailor's posts, newest first",
      params: idParamsSchema,
      ...list,
    },
    handler: async ({viewer, params, query}) => {
      await requireVisibleUser(db, viewer.id, params.id);
      const posts = visiblePosts(db, viewer.id).where(
        'posts.userId',
        '=',
        params.id,
      );
      return inFull(
        viewer,
        await fetchPage(posts, {...NEWEST_FIRST, cursor: query.cursor}),
      );
    },
  });

  app.get('/posts/:id', {
    schema: {summary: 'A post', ...one},
    handler: ({viewer, params}) => findPost(viewer, params.id),
  });

  app.put('/posts/:id', {
    config: perMinute(120),
    schema: {summary: 'Make or edit a post', body: postUploadSchema, ...one},
    handler: async ({viewer, params, body}) => {
      await savePost(ctx, viewer.id, params.id, body);
      return findPost(viewer, params.id);
    },
  });

  app.patch('/posts/:id', {
    schema: {
      summary: "Turn my post's comments off or on",
      body: postChangesSchema,
      ...one,
    },
    handler: async ({viewer, params, body}) => {
      await updatePost(db, viewer.id, params.id, body);
      return findPost(viewer, params.id);
    },
  });

  app.delete('/posts/:id', {
    schema: {
      summary: 'Delete my post',
      params: idParamsSchema,
      response: {204: noContentSchema},
    },
    handler: async ({viewer, params}, reply) => {
      await deletePost(ctx, viewer.id, params.id);
      reply.code(204);
    },
  });
};
