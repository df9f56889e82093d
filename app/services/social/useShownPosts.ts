import type {Page} from '@sailtrack/core/api/common';
import type {Post} from '@sailtrack/core/api/social';
import remove from 'lodash/remove';
import {useMemo} from 'react';
import {FailureError, isGone} from '../../client';
import {replyRecords} from '../../store/replies';
import {usePostQuery} from '../../store/socialApi';
import {type RootState, useStoreState} from '../../store/store';
import {selectMe} from '../session';
import {postChanges} from './posts';
import {relationChanges} from './relations';
import {UNANSWERED} from './unanswered';

const NONE: Post[] = [];

export const selectShownPosts = relationChanges.layOver(
  postChanges.layOver(
    // `author` is me, if the list is one that my own posts belong in.
    (_, posts: Post[], _author: Post['author'] | null, _isFeed: boolean) =>
      posts,
    (posts, {payload, changedAt}, _, author) => {
      const {id, draft, createdAt = changedAt} = payload;
      const former = posts.find(post => post.id === id);
      if (!draft) {
        remove(posts, {id});
      } else if (former) {
        Object.assign(former, draft, {sail: null});
      } else if (author) {
        const newer = payload.createdAt
          ? posts.filter(post => post.createdAt > createdAt)
          : [];
        posts.splice(newer.length, 0, {
          ...draft,
          id,
          userId: author.id,
          author,
          sail: null,
          createdAt,
          ...UNANSWERED,
        });
      }
    },
  ),
  (posts, {payload: {action, userId}}, _, _author, isFeed) =>
    (action === 'block' || (isFeed && action === 'unfollow')) &&
    remove(posts, {userId}),
);

/** The server's posts as they will be once the outbox is empty. `authorId` is unset for the feed. */
export const useShownPosts = (posts: Post[] | undefined, authorId?: string) => {
  const me = useStoreState(selectMe);
  const author = !authorId || authorId === me?.id ? me : null;
  const shown = useStoreState(state =>
    selectShownPosts(state, posts ?? NONE, author, !authorId),
  );
  return posts || shown.length > 0 ? shown : undefined;
};

const selectKeptPost = (state: RootState, id: string) =>
  Object.values(replyRecords.selectById(state))
    .flatMap(({url, reply}) =>
      /^\/feed|\/posts$/.test(url) ? (reply as Page<Post>).items : [],
    )
    .find(post => post.id === id);

/** One post. Until the server answers, and out of its reach, it is as a kept list has it. */
export const usePost = (id: string) => {
  const {data, error, refetch} = usePostQuery(id);
  const known = useStoreState(
    state => data ?? (isGone(error) ? undefined : selectKeptPost(state, id)),
  );
  const posts = useShownPosts(useMemo(() => known && [known], [known]));
  const post = posts?.find(each => each.id === id);
  return {
    data: post,
    // I have deleted it, or blocked its author.
    error: known && !post ? new FailureError('not_found', 404) : error,
    refetch,
  };
};
