import type {Page} from '@sailtrack/core/api/common';

export type Cursor = string | null;

/** The body of an `infiniteQuery` over one of the server's lists. */
export const pagedBy = <Arg>(
  call: (arg: Arg) => {url: string; params?: object},
) => ({
  infiniteQueryOptions: {
    initialPageParam: null as Cursor,
    getNextPageParam: ({next}: Page<unknown>) => next,
  },
  query: ({queryArg, pageParam}: {queryArg: Arg; pageParam: Cursor}) => {
    const {url, params} = call(queryArg);
    return {url, params: {...params, cursor: pageParam ?? undefined}};
  },
});
