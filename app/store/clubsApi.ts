import type {Club, ClubPage} from '@sailtrack/core/api/clubs';
import type {Page} from '@sailtrack/core/api/common';
import {api} from './api';
import {type Cursor, pagedBy} from './paging';

interface AdminChange {
  clubId: string;
  userId: string;
  isAdmin: boolean;
}

const clubsApi = api.enhanceEndpoints({addTagTypes: ['Club']}).injectEndpoints({
  endpoints: build => ({
    clubs: build.infiniteQuery<Page<Club>, string, Cursor>({
      ...pagedBy((q: string) => ({url: '/clubs', params: {q}})),
      providesTags: ['Club'],
    }),
    club: build.query<ClubPage, string>({
      query: id => `/clubs/${id}`,
      providesTags: ['Club'],
    }),
    createClub: build.mutation<ClubPage, {name: string}>({
      query: body => ({method: 'POST', url: '/clubs', body}),
      invalidatesTags: ['Club'],
    }),
    setAdmin: build.mutation<ClubPage, AdminChange>({
      query: ({clubId, userId, isAdmin}) => ({
        method: isAdmin ? 'PUT' : 'DELETE',
        url: `/clubs/${clubId}/admins/${userId}`,
      }),
      invalidatesTags: ['Club'],
    }),
  }),
});

export const {
  useClubsInfiniteQuery,
  useClubQuery,
  useCreateClubMutation,
  useSetAdminMutation,
} = clubsApi;
