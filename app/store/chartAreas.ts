import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ChartPack} from '../device/chartPacks.types';

// A view of the packs, which the device keeps.

export interface ChartArea extends ChartPack {
  /** The download waits for a connection or a Retry. */
  stalled: boolean;
}

const initialState: {areas: ChartArea[]} = {areas: []};

const slice = createSlice({
  name: 'chartAreas',
  initialState,
  reducers: {
    areaAdded: (state, {payload}: PayloadAction<ChartArea>) => {
      state.areas.push(payload);
      state.areas.sort((a, b) => (a.savedAt < b.savedAt ? 1 : -1));
    },
    areaChanged: (
      state,
      {payload}: PayloadAction<Pick<ChartArea, 'id'> & Partial<ChartArea>>,
    ) => {
      state.areas = state.areas.map(area =>
        area.id === payload.id ? {...area, ...payload} : area,
      );
    },
    areaDeleted: (state, {payload: id}: PayloadAction<string>) => {
      state.areas = state.areas.filter(area => area.id !== id);
    },
  },
  selectors: {selectChartAreas: state => state.areas},
});

export const chartAreasReducer = slice.reducer;

export const {areaAdded, areaChanged, areaDeleted} = slice.actions;

export const {selectChartAreas} = slice.selectors;
