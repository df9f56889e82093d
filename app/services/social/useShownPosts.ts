import type {Post} from '@sailtrack/core/api/social';
import {useMemo} from 'react';
import {useStoreState} from '../../store/store';
import {selectMe} from '../session';
import {selectWaitingPosts} from './posts';
import {selectRelations} from './relations';

/** The server's posts as they will be once the outbox is empty. `authorId` is unset for the feed. */
export const useShownPosts = (posts: Post[] | undefined, authorId?: string) => {
  const me = useStoreState(selectMe);
  const waiting = useStoreState(selectWaitingPosts);
  const relations = useStoreState(selectRelations);

  return useMemo(() => {
    const shown = new Map(posts?.map(post => [post.id, post]));
    const added: Post[] = [];
    const listsMine = me && (authorId ?? me.id) === me.id;
    for (const {payload, changedAt} of listsMine ? waiting : []) {
      const {id, draft} = payload;
      const former = shown.get(id);
      if (!draft) {
        shown.delete(id);
      } else if (former) {
        shown.set(id, {...former, ...draft, sail: null});
      } else if (me) {
        added.unshift({
          ...draft,
          id,
          userId: me.id,
          author: me,
          sail: null,
          createdAt: changedAt,
        });
      }
    }
    const all = [...added, ...shown.values()].filter(
      ({userId}) =>
        !relations.justBlocked(userId) &&
        (authorId || !relations.justUnfollowed(userId)),
    );
    return posts || all.length > 0 ? all : undefined;
  }, [authorId, me, posts, relations, waiting]);
};
