import {
  commentSchema,
  commentsQuerySchema,
  newCommentSchema,
  sailCommentsSchema,
} from '@sailtrack/core/api/comments';
import {
  idParamsSchema,
  idSchema,
  noContentSchema,
  pageSchema,
} from '@sailtrack/core/api/common';
import {perMinute} from '../http/rateLimit';
import type {Routes} from '../http/types';
import {findComment, listComments, listPinned} from './views';
import {addComment, deleteOrRefuse} from './writes';

export const commentRoutes: Routes = async app => {
  const {ctx} = app;
  const commentParams = idParamsSchema.extend({commentId: idSchema});

  app.get('/posts/:id/comments', {
    schema: {
      summary: "A post's comments",
      params: idParamsSchema,
      querystring: commentsQuerySchema,
      response: {200: pageSchema(commentSchema)},
    },
    handler: ({viewer, params, query}) =>
      listComments(ctx, viewer, params.id, query),
  });

  app.get('/sails/:id/comments', {
    schema: {
      summary: "The comments that are pinned to a sail's moments, in one page",
      params: idParamsSchema,
      response: {200: sailCommentsSchema},
    },
    handler: ({viewer, params}) => listPinned(ctx, viewer, params.id),
  });

  app.put('/posts/:id/comments/:commentId', {
    config: perMinute(30),
    schema: {
      summary: 'Comment on a post. A repeat changes nothing',
      params: commentParams,
      body: newCommentSchema,
      response: {200: commentSchema},
    },
    handler: async ({viewer, params: {id, commentId}, body}) => {
      await addComment(ctx, viewer.id, id, commentId, body);
      return findComment(ctx, viewer, commentId);
    },
  });

  app.delete('/posts/:id/comments/:commentId', {
    config: perMinute(120),
    schema: {
      summary: 'Delete my comment, or one on my post',
      params: commentParams,
      response: {204: noContentSchema},
    },
    handler: async ({viewer, params: {id, commentId}}, reply) => {
      await deleteOrRefuse(ctx.db, viewer.id, id, commentId);
      reply.code(204);
    },
  });
};
