import type {InfiniteData} from '@reduxjs/toolkit/query';
import type {Page} from '@sailtrack/core/api/common';
import {useEffect, useMemo, useState} from 'react';
import type {Cursor} from './paging';
import type {Saved} from './replies';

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

/** An `infiniteQuery` as the props of a `List`, and when its copy was saved if it came from disk. */
export const usePages = <Item>(query: PagedQuery<Item>) => {
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const reloadFromTop = () =>
    !query.isUninitialized && query.refetch({refetchCachedPages: false});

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
      onRefresh: reloadFromTop,
      onRetry: () =>
        query.isFetchNextPageError ? query.fetchNextPage() : reloadFromTop(),
      onEndReached: () =>
        !query.error && !query.isFetchingNextPage && setWantsMore(true),
    },
  };
};
