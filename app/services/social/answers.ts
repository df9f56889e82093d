import type {Comment, NewComment} from '@sailtrack/core/api/comments';
import type {Post} from '@sailtrack/core/api/social';
import takeWhile from 'lodash/takeWhile';
import {assertConfirmed, failureOf, unlessGone} from '../../client';
import {newId} from '../../helpers/id';
import {store} from '../../store/store';
import {defineOutboxKind, retrySubject} from '../outbox';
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
  /** The post's comments with this change. A step of one would count twice once a reply was lost. */
  count: number;
}

export const commentSubject = (id: string) => `comment:${id}`;

const waitingComments = () => commentChanges.selectWaiting(store.getState());

/** A post's comments go in the order written, but one that was refused holds back no other. */
const commentAhead = ({id, postId}: CommentChange): string[] =>
  takeWhile(waitingComments(), ({payload}) => payload.id !== id)
    .filter(({payload, dueAt}) => payload.postId === postId && dueAt !== null)
    .slice(-1)
    .map(({subject}) => subject);

export const commentChanges = defineOutboxKind<CommentChange>({
  name: 'comment',
  subject: ({id}) => commentSubject(id),
  waitsFor: change => [
    ...waitsForPost(change),
    ...(change.comment ? commentAhead(change) : []),
  ],
  merge: (_, newer) => newer,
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

/** As it is shown, with the comments that are on their way. */
type CountedPost = Pick<Post, 'id' | 'comments'>;

export const addComment = async (
  post: CountedPost,
  text: string,
  at?: string,
) => {
  const id = newId();
  await commentChanges.enqueue({
    id,
    postId: post.id,
    comment: {text: text.trim(), at},
    count: post.comments + 1,
  });
  retrySubject(commentSubject(id));
};

export const deleteComment = (post: CountedPost, id: string) => {
  const wasRefused = waitingComments().some(
    ({payload, dueAt}) => payload.id === id && dueAt === null,
  );
  const count = Math.max(0, post.comments - Number(!wasRefused));
  return commentChanges.enqueue({id, postId: post.id, comment: null, count});
};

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
