import type {Boat} from '@sailtrack/core/api/boats';
import type {Page} from '@sailtrack/core/api/common';
import type {Saved} from '../services/server';
import {api} from './api';

export const boatsApi = api
  .enhanceEndpoints({addTagTypes: ['Boat']})
  .injectEndpoints({
    endpoints: build => ({
      /** The boats that I own or crew. */
      myBoats: build.query<Saved<Page<Boat>>, void>({
        query: () => '/boats',
        extraOptions: {offline: true},
        providesTags: ['Boat'],
      }),
    }),
  });

export const {useMyBoatsQuery} = boatsApi;
