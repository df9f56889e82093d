import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'network',
  initialState: {online: true},
  reducers: {
    connectionChanged: (state, action: PayloadAction<boolean>) => {
      state.online = action.payload;
    },
  },
  selectors: {
    /** Whether the phone has a connection. The server may still be out of reach. */
    selectOnline: state => state.online,
  },
});

export const networkReducer = slice.reducer;
export const {connectionChanged} = slice.actions;
export const {selectOnline} = slice.selectors;
