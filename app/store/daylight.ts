import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'daylight',
  initialState: {dark: false},
  reducers: {
    darknessChanged: (state, action: PayloadAction<boolean>) => {
      state.dark = action.payload;
    },
  },
  selectors: {selectDarkOutside: state => state.dark},
});

export const daylightReducer = slice.reducer;

export const {darknessChanged} = slice.actions;

export const {selectDarkOutside} = slice.selectors;
