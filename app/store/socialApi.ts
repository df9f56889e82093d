import type {Boat} from '@sailtrack/core/api/boats';
import type {Page} from '@sailtrack/core/api/common';
import type {Sail, SailDetail} from '@sailtrack/core/api/sails';
import type {
  BareProfile,
  FoundSailor,
  ListedSailor,
  NewReport,
  Post,
  Profile,
} from '@sailtrack/core/api/social';
import {api, KEPT} from './api';
import {type Cursor, pagedBy} from './paging';
import type {Saved} from './replies';

export interface SailorListName {
  list: 'followers' | 'following' | 'requests' | 'blocked';
  userId: string;
}

const listUrl = ({list, userId}: SailorListName) =>
  list === 'requests' || list === 'blocked'
    ? `/me/${list}`
    : `/users/${userId}/${list}`;

const POST_TAGS = ['Post', 'Relation', 'Sail', 'Me'] as const;
const SAILOR_TAGS = ['Relation', 'Sail', 'Me'] as const;

const posts = {
  ...pagedBy((id: string) => ({url: `/users/${id}/posts`})),
  providesTags: POST_TAGS,
};

export const socialApi = api
  .enhanceEndpoints({addTagTypes: ['Post', 'Relation']})
  .injectEndpoints({
    endpoints: build => ({
      feed: build.infiniteQuery<Page<Post>, void, Cursor>({
        ...pagedBy<void>(() => ({url: '/feed'})),
        ...KEPT,
        providesTags: POST_TAGS,
      }),
      ownProfile: build.query<Saved<BareProfile>, string>({
        query: id => `/users/${id}`,
        ...KEPT,
        providesTags: SAILOR_TAGS,
      }),
      ownPosts: build.infiniteQuery<Page<Post>, string, Cursor>({
        ...posts,
        ...KEPT,
      }),
      sailorProfile: build.query<Saved<BareProfile>, string>({
        query: id => ({url: `/users/${id}`, params: {seasons: false}}),
        providesTags: SAILOR_TAGS,
      }),
      // Apart from the profile, since after a change of zone the server has every sail to cut again.
      sailorSeasons: build.query<Pick<Profile, 'seasons'>, string>({
        query: id => ({url: `/users/${id}`, slow: true}),
        providesTags: SAILOR_TAGS,
      }),
      sailorPosts: build.infiniteQuery<Page<Post>, string, Cursor>(posts),
      sailorSails: build.infiniteQuery<Page<Sail>, string, Cursor>({
        ...pagedBy((id: string) => ({url: `/users/${id}/sails`})),
        providesTags: SAILOR_TAGS,
      }),
      sailorBoats: build.query<Page<Boat>, string>({
        query: id => `/users/${id}/boats`,
      }),
      sailorList: build.infiniteQuery<
        Page<ListedSailor>,
        SailorListName,
        Cursor
      >({
        ...pagedBy((name: SailorListName) => ({url: listUrl(name)})),
        providesTags: ['Relation'],
      }),
      sailorSearch: build.infiniteQuery<Page<FoundSailor>, string, Cursor>({
        ...pagedBy((q: string) => ({url: '/users', params: {q}})),
        providesTags: ['Relation'],
      }),
      suggestions: build.query<Page<FoundSailor>, void>({
        query: () => '/me/suggestions',
        providesTags: ['Relation'],
      }),
      sailAsOthers: build.query<SailDetail, string>({
        query: id => ({
          url: `/sails/${id}`,
          params: {as: 'others'},
          slow: true,
        }),
        providesTags: ['Sail'],
      }),
      report: build.mutation<null, NewReport>({
        query: body => ({method: 'POST', url: '/reports', body}),
      }),
    }),
  });

export const {
  useFeedInfiniteQuery,
  useOwnProfileQuery,
  useOwnPostsInfiniteQuery,
  useSailorProfileQuery,
  useSailorSeasonsQuery,
  useSailorPostsInfiniteQuery,
  useSailorSailsInfiniteQuery,
  useSailorBoatsQuery,
  useSailorListInfiniteQuery,
  useSailorSearchInfiniteQuery,
  useSuggestionsQuery,
  useSailAsOthersQuery,
  useReportMutation,
} = socialApi;
