import type {InfiniteData} from '@reduxjs/toolkit/query';
import type {Page} from '@sailtrack/core/api/common';
import {useEffect, useMemo, useState} from 'react';
import type {Saved} from '../../client';
import {useOnReturn} from '../../navigation/useOnReturn';
import type {Cursor} from '../../store/paging';

interface PagedQuery<Item> {
  data?: InfiniteData<Saved<Page<Item>>, Cursor>;
  error?: unknown;
  isUninitialized: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: (options?: {refetchCachedPages?: boolean}) => unknown;
}

/** Any deeper, and a return to the screen would cost many requests and move what is being read. */
const PAGES_RELOADED_ON_RETURN = 3;

/** An `infiniteQuery` as the props of a `List`, and when its copy was saved if it came from disk. */
export const usePages = <Item>(query: PagedQuery<Item>) => {
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const refetch = (refetchCachedPages: boolean) =>
    !query.isUninitialized && query.refetch({refetchCachedPages});

  useOnReturn(
    () => (pages?.length ?? 0) <= PAGES_RELOADED_ON_RETURN && refetch(true),
  );

  // A list says only once that its end is near, and a reload may be under way just then.
  const [wantsMore, setWantsMore] = useState(false);
  const {isFetching, hasNextPage, fetchNextPage} = query;
  useEffect(() => {
    if (wantsMore && !isFetching) {
      setWantsMore(false);
      if (hasNextPage) {
        fetchNextPage();
      }
    }
  }, [fetchNextPage, hasNextPage, isFetching, wantsMore]);

  return {
    savedAt: pages?.[0].savedAt,
    list: {
      items,
      error: query.error,
      loadingMore: query.isFetchingNextPage,
      onRefresh: () => refetch(false),
      onRetry: () =>
        query.isFetchNextPageError ? query.fetchNextPage() : refetch(false),
      onEndReached: () =>
        !query.error && !query.isFetchingNextPage && setWantsMore(true),
    },
  };
};
