import type {Boat, ChecklistItem, CrewMember} from '@sailtrack/core/api/boats';
import type {Page} from '@sailtrack/core/api/common';
import {api, KEPT} from './api';

interface CrewChange {
  boatId: string;
  userId: string;
  aboard: boolean;
}

/** Screens read boats and checklists through services/boats, which lays changes over these replies. */
export const boatsApi = api
  .enhanceEndpoints({addTagTypes: ['Crew']})
  .injectEndpoints({
    endpoints: build => ({
      /** The boats that I own or crew. */
      myBoats: build.query<Page<Boat>, void>({
        query: () => '/boats',
        ...KEPT,
      }),
      /** Anyone's, as a sail names it. */
      boat: build.query<Boat, string>({query: boatId => `/boats/${boatId}`}),
      checklist: build.query<Page<ChecklistItem>, string>({
        query: boatId => `/boats/${boatId}/checklist`,
        ...KEPT,
      }),
      crew: build.query<Page<CrewMember>, string>({
        query: boatId => `/boats/${boatId}/crew`,
        providesTags: ['Crew'],
      }),
      changeCrew: build.mutation<null, CrewChange>({
        query: ({boatId, userId, aboard}) => ({
          method: aboard ? 'PUT' : 'DELETE',
          url: `/boats/${boatId}/crew/${userId}`,
        }),
        invalidatesTags: ['Crew'],
      }),
    }),
  });

export const {
  useMyBoatsQuery,
  useBoatQuery,
  useChecklistQuery,
  useCrewQuery,
  useChangeCrewMutation,
} = boatsApi;
