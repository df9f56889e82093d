import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {LatLon, Line} from '@sailtrack/core/geo';
import {lineFrame} from '@sailtrack/core/start';
import {persisted} from './persisted';

export interface StartSetup {
  pin: LatLon | null;
  boat: LatLon | null;
  windFromDeg: number | null;
  /** When that was entered, which tells the sail that it belongs to. */
  windAtMs?: number;
  /** Towards the course side, from an event's first mark or the sailor's word. Else the wind says. */
  courseDeg: number | null;
  /** The latest countdown. `key` names its start in the recording. */
  countdown: {key: string; gunMs: number; running: boolean} | null;
  changedAtMs: number;
}

const initialState: StartSetup = {
  pin: null,
  boat: null,
  windFromDeg: null,
  courseDeg: null,
  countdown: null,
  changedAtMs: 0,
};

const slice = createSlice({
  name: 'start',
  initialState,
  reducers: {
    startChanged: (state, action: PayloadAction<Partial<StartSetup>>) => ({
      ...state,
      ...action.payload,
    }),
    startForgotten: () => initialState,
  },
  selectors: {
    selectStartSetup: state => state,
    selectGunMs: ({countdown}) => (countdown?.running ? countdown.gunMs : null),
  },
});

export const startReducer = persisted(slice);

export const {startChanged, startForgotten} = slice.actions;

export const {selectStartSetup, selectGunMs} = slice.selectors;

export const selectStartLine = createSelector(
  selectStartSetup,
  ({pin, boat}): Line | null => pin && boat && {pin, boat},
);

export const selectLineFrame = createSelector(
  [selectStartLine, selectStartSetup],
  (line, {courseDeg, windFromDeg}) =>
    line && lineFrame(line, courseDeg ?? windFromDeg),
);
