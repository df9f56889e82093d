import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {Boat, ChecklistItem} from '@sailtrack/core/api/boats';
import pick from 'lodash/pick';
import {isGone} from '../client';
import {boatsApi} from './boatsApi';
import {persisted} from './persisted';
import {signedIn, signedOut} from './session';

// The server's last word on my boats. It is at hand at once, however weak the signal on the dock.

interface BoatsState {
  /** `null` until the server has first answered. */
  boats: Boat[] | null;
  /** By boat. */
  checklists: Record<string, ChecklistItem[] | undefined>;
}

interface ItemOutcome {
  boatId: string;
  id: string;
  /** `null` once it is deleted. */
  item: ChecklistItem | null;
}

const initialState: BoatsState = {boats: null, checklists: {}};

const withEntry = <Entry extends {id: string}>(list: Entry[], entry: Entry) =>
  list.some(({id}) => id === entry.id)
    ? list.map(other => (other.id === entry.id ? entry : other))
    : [...list, entry];

const dropBoat = (state: BoatsState, boatId: string) => {
  state.boats &&= state.boats.filter(({id}) => id !== boatId);
  delete state.checklists[boatId];
};

const {myBoats, checklist} = boatsApi.endpoints;

const slice = createSlice({
  name: 'boats',
  initialState,
  reducers: {
    boatConfirmed: (state, {payload}: PayloadAction<Boat>) => {
      state.boats = withEntry(state.boats ?? [], payload);
    },
    boatLeft: (state, {payload}: PayloadAction<string>) =>
      dropBoat(state, payload),
    itemConfirmed: (state, action: PayloadAction<ItemOutcome>) => {
      const {boatId, id, item} = action.payload;
      const items = state.checklists[boatId];
      state.checklists[boatId] = item
        ? withEntry(items ?? [], item)
        : items?.filter(other => other.id !== id);
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(myBoats.matchFulfilled, (state, {payload: {items}}) => {
        state.boats = items;
        state.checklists = pick(
          state.checklists,
          items.map(({id}) => id),
        );
      })
      .addMatcher(checklist.matchFulfilled, (state, {payload, meta}) => {
        state.checklists[meta.arg.originalArgs] = payload.items;
      })
      .addMatcher(checklist.matchRejected, (state, {payload, meta}) => {
        if (payload && isGone(payload)) {
          dropBoat(state, meta.arg.originalArgs);
        }
      })
      .addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
  selectors: {
    selectConfirmedBoats: state => state.boats,
    selectConfirmedItems: (state, boatId: string) => state.checklists[boatId],
  },
});

export const boatsReducer = persisted(slice, 1);

export const {boatConfirmed, boatLeft, itemConfirmed} = slice.actions;

export const {selectConfirmedBoats, selectConfirmedItems} = slice.selectors;
