import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {persisted} from './persisted';

/** What sharing a sail offers only the first time. */
type Offer = 'zone' | 'approval';

/** The users who have answered each offer on this phone. */
const initialState: Record<Offer, Record<string, true>> = {
  zone: {},
  approval: {},
};

const slice = createSlice({
  name: 'offers',
  initialState,
  reducers: {
    offerAnswered: (
      state,
      {payload}: PayloadAction<{offer: Offer; userId: string}>,
    ) => {
      state[payload.offer][payload.userId] = true;
    },
  },
  selectors: {selectAnsweredOffers: state => state},
});

export const offersReducer = persisted(slice);
export const {offerAnswered} = slice.actions;
export const {selectAnsweredOffers} = slice.selectors;
