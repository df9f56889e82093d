import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LatLon} from '@sailtrack/core/geo';
import {persisted} from './persisted';

interface LastPosition {
  position: LatLon | null;
}

const initialState: LastPosition = {position: null};

/** About a kilometre: enough to open the chart and time the sunset, and seldom in need of writing. */
const coarse = (deg: number) => Math.round(deg * 100) / 100;

const slice = createSlice({
  name: 'lastPosition',
  initialState,
  reducers: {
    positionSeen: (state, {payload}: PayloadAction<LatLon>) => {
      const lat = coarse(payload.lat);
      const lon = coarse(payload.lon);
      if (lat !== state.position?.lat || lon !== state.position.lon) {
        state.position = {lat, lon};
      }
    },
    positionForgotten: () => initialState,
  },
  selectors: {selectLastPosition: state => state.position},
});

export const lastPositionReducer = persisted(slice);

export const {positionSeen, positionForgotten} = slice.actions;

export const {selectLastPosition} = slice.selectors;
