import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'network',
  initialState: {online: true, comebacks: 0},
  reducers: {
    connectionChanged: (state, action: PayloadAction<boolean>) => {
      state.online = action.payload;
    },
    cameBack: state => {
      state.comebacks++;
    },
  },
  selectors: {
    /** Whether the phone has a connection. The server may still be out of reach. */
    selectOnline: state => state.online,
    /** How often the connection has returned, or the app has come to the front. */
    selectComebacks: state => state.comebacks,
  },
});

export const networkReducer = slice.reducer;
export const {connectionChanged, cameBack} = slice.actions;
export const {selectOnline, selectComebacks} = slice.selectors;
