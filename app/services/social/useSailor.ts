import {skipToken} from '@reduxjs/toolkit/query';
import {selectUserId} from '../../store/session';
import {
  type SailorListName,
  useOwnPostsInfiniteQuery,
  useOwnProfileQuery,
  useSailorListInfiniteQuery,
  useSailorPostsInfiniteQuery,
  useSailorProfileQuery,
} from '../../store/socialApi';
import {useStoreState} from '../../store/store';
import {usePages} from '../../store/usePages';
import {selectShownSailors} from './relations';

export const useIsMe = (userId: string | undefined) =>
  useStoreState(selectUserId) === userId;

export const useProfile = (userId: string | undefined) => {
  const useQuery = useIsMe(userId) ? useOwnProfileQuery : useSailorProfileQuery;
  return useQuery(userId ?? skipToken);
};

export const usePostsBy = (userId: string) => {
  const useQuery = useIsMe(userId)
    ? useOwnPostsInfiniteQuery
    : useSailorPostsInfiniteQuery;
  return usePages(useQuery(userId));
};

/** Followers, follows, requests or blocks, with the changes that are on their way. */
export const useSailorList = (name: SailorListName) => {
  const mine = useIsMe(name.userId);
  const {list} = usePages(useSailorListInfiniteQuery(name));
  const items = useStoreState(state =>
    selectShownSailors(state, list.items, mine ? name.list : 'other'),
  );
  return {...list, items};
};
