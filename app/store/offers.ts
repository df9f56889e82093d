import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {persisted} from './persisted';

interface Offers {
  /** The users who have answered, on this phone, the offer to approve new followers. */
  approval: Record<string, true>;
  /** The ends of sails that their sailor has chosen to show, by id. */
  shownEnds: Record<string, true>;
}

const initialState: Offers = {approval: {}, shownEnds: {}};

const slice = createSlice({
  name: 'offers',
  initialState,
  reducers: {
    approvalAnswered: (state, {payload: userId}: PayloadAction<string>) => {
      state.approval[userId] = true;
    },
    endsShown: (state, {payload: ids}: PayloadAction<string[]>) => {
      ids.forEach(id => (state.shownEnds[id] = true));
    },
  },
  selectors: {selectOffers: state => state},
});

export const offersReducer = persisted(slice);
export const {approvalAnswered, endsShown} = slice.actions;
export const {selectOffers} = slice.selectors;
