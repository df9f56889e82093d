import {weakMapMemoize} from '@reduxjs/toolkit';
import type {Sailor} from '@sailtrack/core/api/accounts';
import type {Comment} from '@sailtrack/core/api/comments';
import type {Post} from '@sailtrack/core/api/social';
import remove from 'lodash/remove';
import {useStoreState} from '../../store/store';
import {selectMe} from '../session';
import {cheerChanges, commentChanges, commentsOffChanges} from './answers';
import {relationChanges} from './relations';
import {UNANSWERED} from './unanswered';

const completed = weakMapMemoize((post: Post): Post => ({
  ...UNANSWERED,
  ...post,
}));

const selectCheered = relationChanges.layOver(
  cheerChanges.layOver(
    (_, post: Post) => completed(post),
    (post, {payload: {postId, cheered}}) => {
      if (postId === post.id) {
        post.cheers += Number(cheered) - Number(post.cheered);
        post.cheered = cheered;
      }
    },
  ),
  (post, {payload: {action, userId}}) => {
    if (action === 'block') {
      post.cheers -= remove(post.cheerers, {id: userId}).length;
    }
  },
);

const selectAnswered = commentsOffChanges.layOver(
  commentChanges.layOver(
    selectCheered,
    (post, {payload: {postId, comment, count}, dueAt}) => {
      const refused = dueAt === null;
      if (postId === post.id && !refused) {
        post.comments = (comment ? Math.max : Math.min)(post.comments, count);
      }
    },
  ),
  (post, {payload: {postId, commentsOff}}) =>
    postId === post.id && Object.assign(post, {commentsOff}),
);

/** The post with my cheer and comments that are on their way. */
export const useAnswered = (post: Post) =>
  useStoreState(state => selectAnswered(state, post));

const NONE: Comment[] = [];

const selectComments = relationChanges.layOver(
  commentChanges.layOver(
    (_, comments: Comment[], _postId: string | null, _me: Sailor | null) =>
      comments,
    (
      comments,
      {payload: {id, postId, comment}, changedAt},
      _,
      shownPostId,
      me,
    ) => {
      if (!comment) {
        remove(comments, {id});
      } else if (
        me &&
        postId === shownPostId &&
        !comments.some(each => each.id === id)
      ) {
        comments.push({
          id,
          postId,
          userId: me.id,
          author: me,
          text: comment.text,
          at: comment.at ?? null,
          createdAt: changedAt,
        });
      }
    },
  ),
  (comments, {payload: {action, userId}}) =>
    action === 'block' && remove(comments, {userId}),
);

/** The server's comments, oldest first, as they will be once the outbox is empty. */
export const useShownComments = (
  comments: Comment[] | undefined,
  postId: string | null,
) => {
  const shown = useStoreState(state =>
    selectComments(state, comments ?? NONE, postId, selectMe(state)),
  );
  return comments || shown.length > 0 ? shown : undefined;
};
