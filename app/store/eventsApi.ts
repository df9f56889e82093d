import type {Page} from '@sailtrack/core/api/common';
import type {
  CalendarQuery,
  EventChanges,
  MyEvent,
  NewEvent,
} from '@sailtrack/core/api/events';
import type {RaceReplay, Standings} from '@sailtrack/core/api/live';
import type {EventSails} from '@sailtrack/core/api/nearby';
import type {
  Registration,
  RegistrationChanges,
} from '@sailtrack/core/api/registrations';
import type {NewResult, Result} from '@sailtrack/core/api/results';
import {api, KEPT} from './api';
import {type Cursor, pagedBy} from './paging';
import type {Saved} from './replies';

export interface RaceEntry {
  eventId: string;
  boatId: string;
}

const READS = {providesTags: ['Event']} as const;
const CHANGES = {invalidatesTags: ['Event']} as const;

// A sailor needs the course and the start line on the water, out of range.
const KEPT_READS = {...READS, ...KEPT};

export const eventsApi = api
  .enhanceEndpoints({addTagTypes: ['Event']})
  .injectEndpoints({
    endpoints: build => ({
      calendar: build.infiniteQuery<
        Page<MyEvent>,
        {clubId: string; when: CalendarQuery['when']},
        Cursor
      >({
        ...pagedBy(({clubId, when}) => ({
          url: `/clubs/${clubId}/events`,
          params: {when},
        })),
        ...READS,
      }),
      /** Those that my boats are registered for, latest first. */
      myEvents: build.query<Saved<Page<MyEvent>>, void>({
        query: () => '/me/events',
        ...KEPT_READS,
      }),
      event: build.query<Saved<MyEvent>, string>({
        query: id => `/events/${id}`,
        ...KEPT_READS,
      }),
      registrations: build.query<Page<Registration>, string>({
        query: id => `/events/${id}/registrations`,
        ...READS,
      }),
      standings: build.query<Standings, string>({
        query: id => `/events/${id}/standings`,
        ...READS,
      }),
      results: build.query<{results: Result[]}, string>({
        query: id => `/events/${id}/results`,
        ...READS,
      }),
      eventSails: build.query<EventSails, string>({
        query: id => `/events/${id}/sails`,
        ...READS,
      }),
      raceReplay: build.query<RaceReplay, string>({
        query: id => `/events/${id}/replay`,
        ...READS,
      }),

      createEvent: build.mutation<MyEvent, NewEvent & {clubId: string}>({
        query: ({clubId, ...body}) => ({
          method: 'POST',
          url: `/clubs/${clubId}/events`,
          body,
        }),
        ...CHANGES,
      }),
      updateEvent: build.mutation<MyEvent, EventChanges & {id: string}>({
        query: ({id, ...body}) => ({
          method: 'PATCH',
          url: `/events/${id}`,
          body,
        }),
        ...CHANGES,
      }),
      cancelEvent: build.mutation<null, string>({
        query: id => ({method: 'DELETE', url: `/events/${id}`}),
        ...CHANGES,
      }),
      register: build.mutation<Registration, RaceEntry>({
        query: ({eventId, boatId}) => ({
          method: 'POST',
          url: `/events/${eventId}/registrations`,
          body: {boatId},
        }),
        ...CHANGES,
      }),
      updateRegistration: build.mutation<
        Registration,
        RaceEntry & RegistrationChanges
      >({
        query: ({eventId, boatId, ...body}) => ({
          method: 'PATCH',
          url: `/events/${eventId}/registrations/${boatId}`,
          body,
        }),
        ...CHANGES,
      }),
      publishResults: build.mutation<
        unknown,
        {eventId: string; results: NewResult[]}
      >({
        query: ({eventId, results}) => ({
          method: 'PUT',
          url: `/events/${eventId}/results`,
          body: {results},
        }),
        ...CHANGES,
      }),
      removeFromReplay: build.mutation<null, RaceEntry>({
        query: ({eventId, boatId}) => ({
          method: 'DELETE',
          url: `/events/${eventId}/replay/${boatId}`,
        }),
        ...CHANGES,
      }),
    }),
  });

export const {
  useCalendarInfiniteQuery,
  useMyEventsQuery,
  useEventQuery,
  useRegistrationsQuery,
  useStandingsQuery,
  useResultsQuery,
  useEventSailsQuery,
  useRaceReplayQuery,
  useCreateEventMutation,
  useUpdateEventMutation,
  useCancelEventMutation,
  useRegisterMutation,
  useUpdateRegistrationMutation,
  usePublishResultsMutation,
  useRemoveFromReplayMutation,
} = eventsApi;
