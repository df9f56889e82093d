import {reactHooksModule} from '@reduxjs/toolkit/query/react';
import upperFirst from 'lodash/upperFirst';
import {isGone} from '../client';
import {useIsVisible} from '../helpers/visibility';
import {useRecheck} from './useRecheck';

type QueryHook = (
  arg: unknown,
  options?: {pollingInterval?: number},
) => {error?: unknown; isUninitialized: boolean; refetch: () => unknown};

const keptCurrent = (useQuery: QueryHook): QueryHook =>
  function useCurrentQuery(arg, options) {
    const pollingInterval = useIsVisible() ? options?.pollingInterval : 0;
    const query = useQuery(arg, {...options, pollingInterval});
    useRecheck(() => query.isUninitialized || query.refetch());
    return isGone(query.error)
      ? {...query, data: undefined, currentData: undefined}
      : query;
  };

const standard = reactHooksModule();

/**
 * RTK Query's hooks, changed so that no screen has to remember this: a query is asked again by
 * `useRecheck`, polls only while it is in view, and shows nothing that the server has withdrawn.
 */
export const queryHooks: typeof standard = {
  name: standard.name,
  init: (api, options, context) => {
    const {injectEndpoint} = standard.init(api, options, context);
    const hooks = api as unknown as Record<string, QueryHook | undefined>;
    return {
      injectEndpoint: (name, definition) => {
        injectEndpoint(name, definition);
        for (const ending of ['Query', 'InfiniteQuery']) {
          const hook = `use${upperFirst(name)}${ending}`;
          hooks[hook] &&= keptCurrent(hooks[hook]);
        }
      },
    };
  },
};
