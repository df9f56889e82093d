import type {Comment, NewComment} from '@sailtrack/core/api/comments';
import type {Post} from '@sailtrack/core/api/social';
import {assertConfirmed, failureOf, unlessGone} from '../../client';
import {newId} from '../../helpers/id';
import {defineOutboxKind} from '../outbox';
import {postSubject} from './posts';
import {reloadAnswers, reloadShown} from './reload';

// What is meant for a post that has gone, or is no longer mine to see, goes with it.

const waitsForPost = ({postId}: {postId: string}) => [postSubject(postId)];

export const cheerChanges = defineOutboxKind<{
  postId: string;
  cheered: boolean;
}>({
  name: 'cheer',
  subject: ({postId}) => `cheer:${postId}`,
  waitsFor: waitsForPost,
  merge: (_, newer) => newer,
  send: async ({postId, cheered}, {account, request}) => {
    await request({
      method: cheered ? 'PUT' : 'DELETE',
      url: `/posts/${postId}/cheer`,
    }).then(reply => assertConfirmed(reply === null), unlessGone);
    await reloadAnswers(account, postId);
  },
});

export const setCheered = (postId: string, cheered: boolean) =>
  cheerChanges.enqueue({postId, cheered});

interface CommentChange {
  id: string;
  postId: string;
  /** `null` deletes it. */
  comment: NewComment | null;
  /** It deletes one that was still waiting, and so is not in the post's count. */
  uncounted?: boolean;
}

export const commentSubject = (id: string) => `comment:${id}`;

export const commentChanges = defineOutboxKind<CommentChange>({
  name: 'comment',
  subject: ({id}) => commentSubject(id),
  waitsFor: waitsForPost,
  merge: (older, newer) => ({
    ...newer,
    uncounted: older.uncounted || !!older.comment,
  }),
  send: async ({id, postId, comment}, {account, request}) => {
    const url = `/posts/${postId}/comments/${id}`;
    await request<Comment | null>(
      comment ? {method: 'PUT', url, body: comment} : {method: 'DELETE', url},
    ).then(
      reply => assertConfirmed(comment ? reply?.id === id : reply === null),
      async error => {
        if (failureOf(error).code === 'comments_off') {
          await reloadAnswers(account, postId);
        }
        unlessGone(error);
      },
    );
    await reloadShown(account, 'Comment');
    await reloadAnswers(account, postId);
  },
});

export const addComment = (postId: string, text: string, at?: string) =>
  commentChanges.enqueue({
    id: newId(),
    postId,
    comment: {text: text.trim(), at},
  });

export const deleteComment = ({id, postId}: Comment) =>
  commentChanges.enqueue({id, postId, comment: null});

export const commentsOffChanges = defineOutboxKind<{
  postId: string;
  commentsOff: boolean;
}>({
  name: 'commentsOff',
  subject: ({postId}) => `commentsOff:${postId}`,
  waitsFor: waitsForPost,
  merge: (_, newer) => newer,
  send: async ({postId, commentsOff}, {account, request, changedAt}) => {
    await request<Post>({
      method: 'PATCH',
      url: `/posts/${postId}`,
      body: {commentsOff, changedAt},
    }).then(post => assertConfirmed(post.id === postId), unlessGone);
    await reloadAnswers(account, postId);
  },
});

export const setCommentsOff = (postId: string, commentsOff: boolean) =>
  commentsOffChanges.enqueue({postId, commentsOff});
