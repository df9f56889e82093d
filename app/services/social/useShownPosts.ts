import type {Post} from '@sailtrack/core/api/social';
import remove from 'lodash/remove';
import {useStoreState} from '../../store/store';
import {selectMe} from '../session';
import {postChanges} from './posts';
import {relationChanges} from './relations';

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
