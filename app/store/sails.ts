import {
  createEntityAdapter,
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {SailEdits} from '@sailtrack/core/analysis';
import type {Sail, SailSummary} from '@sailtrack/core/api/sails';
import {signedIn, signedOut} from './session';

// A mirror of my sails' files, which services/library keeps.

export type SailSettings = SailEdits &
  Pick<Sail, 'title' | 'visibility' | 'boatId' | 'sailNumber' | 'eventId'>;

/** One of my sails, without its track. */
export interface SailEntry extends SailSettings, SailSummary {
  id: string;
  /** Of the file that it was imported from. */
  fingerprint: string | null;
  /** Simulated: never uploaded, never counted. */
  sample: boolean;
  /** As the server last said. It stays so after the boat has gone, when `boatId` no longer tells. */
  onOthersBoat?: boolean;
  /** The server has confirmed every point. */
  uploaded: boolean;
  /** The fields whose change the server has yet to confirm, and when each was changed. */
  unsent: Partial<Record<keyof SailSettings, string>>;
  /** Kept, unseen, until the server confirms the deletion. */
  deleted: boolean;
}

const entries = createEntityAdapter<SailEntry>();

const initialState = entries.getInitialState({loaded: false});

const slice = createSlice({
  name: 'sails',
  initialState,
  reducers: {
    // Frozen at the top, an entry is spared immer's walk through every point of its outline.
    libraryOpened: (_, {payload}: PayloadAction<SailEntry[]>) => ({
      loaded: true,
      ids: payload.map(({id}) => id),
      entities: Object.fromEntries(
        payload.map(entry => [entry.id, Object.freeze(entry)]),
      ),
    }),
    sailsStored: entries.setMany,
    sailsErased: entries.removeMany,
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
});

export const sailsReducer = slice.reducer;

export const {libraryOpened, sailsStored, sailsErased} = slice.actions;

interface State {
  sails: typeof initialState;
}

export const selectLibraryLoaded = (state: State) => state.sails.loaded;

/** Newest first. */
export const selectMySails = createSelector(
  [(state: State) => state.sails.entities],
  entities =>
    Object.values(entities)
      .filter(sail => !sail.deleted)
      .sort((a, b) => (a.startedAt < b.startedAt ? 1 : -1)),
);

/** Also finds a sail whose deletion is on its way. */
export const selectSailEntry = (state: State, id: string) =>
  state.sails.entities[id] as SailEntry | undefined;

export const selectMySail = (state: State, id: string) => {
  const entry = selectSailEntry(state, id);
  return entry?.deleted ? undefined : entry;
};
