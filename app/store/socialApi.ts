import type {Boat} from '@sailtrack/core/api/boats';
import type {Comment, SailComments} from '@sailtrack/core/api/comments';
import type {Page} from '@sailtrack/core/api/common';
import type {Inbox} from '@sailtrack/core/api/inbox';
import type {NearbySail} from '@sailtrack/core/api/nearby';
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

const COMMENT_TAGS = ['Comment', ...POST_TAGS] as const;
const NOTICE_TAGS = ['Notice', 'Comment', 'Post', 'Relation'] as const;

export const INBOX_URL = '/me/inbox';

const posts = {
  ...pagedBy((id: string) => ({url: `/users/${id}/posts`})),
  providesTags: POST_TAGS,
};

export const socialApi = api
  .enhanceEndpoints({addTagTypes: ['Post', 'Relation', 'Comment', 'Notice']})
  .injectEndpoints({
    endpoints: build => ({
      feed: build.infiniteQuery<Page<Post>, void, Cursor>({
        ...pagedBy<void>(() => ({url: '/feed'})),
        ...KEPT,
        providesTags: POST_TAGS,
      }),
      post: build.query<Saved<Post>, string>({
        query: id => `/posts/${id}`,
        ...KEPT,
        providesTags: POST_TAGS,
      }),
      cheerers: build.infiniteQuery<Page<ListedSailor>, string, Cursor>({
        ...pagedBy((id: string) => ({url: `/posts/${id}/cheers`})),
        providesTags: ['Relation'],
      }),
      comments: build.infiniteQuery<Page<Comment>, string, Cursor>({
        ...pagedBy((id: string) => ({
          url: `/posts/${id}/comments`,
          params: {first: 'newest'},
        })),
        ...KEPT,
        providesTags: COMMENT_TAGS,
      }),
      sailComments: build.query<SailComments, string>({
        query: id => `/sails/${id}/comments`,
        ...KEPT,
        providesTags: COMMENT_TAGS,
      }),
      inbox: build.infiniteQuery<Inbox, void, Cursor>({
        ...pagedBy<void>(() => ({url: INBOX_URL})),
        ...KEPT,
        providesTags: NOTICE_TAGS,
      }),
      latestNotices: build.query<Inbox, void>({
        query: () => INBOX_URL,
        ...KEPT,
        providesTags: NOTICE_TAGS,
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
      nearbySails: build.query<Page<NearbySail>, string>({
        query: id => `/sails/${id}/nearby`,
        providesTags: SAILOR_TAGS,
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
  usePostQuery,
  useCheerersInfiniteQuery,
  useCommentsInfiniteQuery,
  useSailCommentsQuery,
  useInboxInfiniteQuery,
  useLatestNoticesQuery,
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
  useNearbySailsQuery,
  useSailAsOthersQuery,
  useReportMutation,
} = socialApi;
