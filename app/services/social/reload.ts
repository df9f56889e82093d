import type {Post} from '@sailtrack/core/api/social';
import pick from 'lodash/pick';
import {type Account, assertConfirmed, request, unlessGone} from '../../client';
import {keysOf} from '../../helpers/keysOf';
import {dispatchFor, isCurrent} from '../../store/currentAccount';
import {amendReplies} from '../../store/replies';
import {socialApi} from '../../store/socialApi';
import {store} from '../../store/store';
import {UNANSWERED} from './unanswered';

const queriesSettled = () =>
  Promise.all(store.dispatch(socialApi.util.getRunningQueriesThunk()));

/**
 * Resolves once the screens show a change that the server has confirmed. Until then its item stays
 * in the outbox and is laid over them, so nothing flickers back to how it was.
 */
export const reloadShown = async (
  account: Account,
  tag: 'Post' | 'Relation' | 'Comment',
) => {
  await queriesSettled();
  dispatchFor(account, socialApi.util.invalidateTags([tag]));
  await queriesSettled();
};

const POST_LISTS = ['feed', 'ownPosts', 'sailorPosts', 'post'] as const;

/** What holds posts: a post itself, a page, or a list's pages. */
interface Holder {
  id?: string;
  items?: Holder[];
  pages?: Holder[];
}

const copiesOf = (id: string, holder: Holder): Holder[] =>
  holder.id === id
    ? [holder]
    : (holder.pages ?? holder.items ?? []).flatMap(part => copiesOf(id, part));

/**
 * The same for one post's cheers and comments, changed in place: asking for the feed again would
 * move it under the reader's thumb.
 */
export const reloadAnswers = async (account: Account, id: string) => {
  const post = await request<Post>(account, {url: `/posts/${id}`}).catch(
    unlessGone,
  );
  if (!post) {
    return reloadShown(account, 'Post');
  }
  assertConfirmed(post.id === id);
  await queriesSettled();
  if (!isCurrent(account)) {
    return;
  }

  const answers = pick(post, keysOf(UNANSWERED));
  // A sail may have the same id as its post.
  const amend = (holder: unknown) =>
    copiesOf(id, holder as Holder).forEach(
      copy => 'author' in copy && Object.assign(copy, answers),
    );
  const {selectCachedArgsForQuery, updateQueryData} = socialApi.util;
  for (const name of POST_LISTS) {
    for (const arg of selectCachedArgsForQuery(store.getState(), name)) {
      store.dispatch(updateQueryData(name, arg as never, amend));
    }
  }
  amendReplies(account, amend);
};
