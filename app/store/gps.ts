import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Fix} from '@sailtrack/core/track';
import type {LocationAccess} from '../device/location.types';

interface Gps {
  /** `null` until the phone has said. */
  access: LocationAccess | null;
  /** The phone allows location, and still would not start the GPS. */
  failed: boolean;
  /** The last fix fit to use. `heardAt` is by the phone's clock, which may differ from the GPS's. */
  latest: {fix: Fix; heardAt: number} | null;
  /** The last fix of any quality. */
  signal: {accuracyM: number | null; heardAt: number} | null;
  tripNm: number;
}

const initialState: Gps = {
  access: null,
  failed: false,
  latest: null,
  signal: null,
  tripNm: 0,
};

const slice = createSlice({
  name: 'gps',
  initialState,
  reducers: {
    gpsChanged: (state, action: PayloadAction<Partial<Gps>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectGps: state => state,
    selectLocationAccess: state => state.access,
    selectGpsFailed: state => state.failed,
  },
});

export const gpsReducer = slice.reducer;

export const {gpsChanged} = slice.actions;

export const {selectGps, selectLocationAccess, selectGpsFailed} =
  slice.selectors;
