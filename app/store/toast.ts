import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState: {text: string | null} = {text: null};

const slice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastChanged: (state, action: PayloadAction<string | null>) => {
      state.text = action.payload;
    },
  },
  selectors: {selectToast: state => state.text},
});

export const toastReducer = slice.reducer;

export const {toastChanged} = slice.actions;

export const {selectToast} = slice.selectors;
