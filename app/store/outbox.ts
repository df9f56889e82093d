import {
  createEntityAdapter,
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Failure} from '../client';
import {signedIn, signedOut} from './session';

// A mirror of the outbox's files, which services/outbox keeps.

/** `local`: waiting for its turn or a connection. `failed`: tried, and not confirmed. */
export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

export interface OutboxItem<Payload = unknown> {
  id: string;
  kind: string;
  /** What it changes, such as `sail:<id>`. Items on one subject go in order. */
  subject: string;
  payload: Payload;
  /** When the sailor made the change. It rises strictly from item to item. */
  changedAt: string;
  /** The links to those of its photos that are already up, by path. */
  photoUrls: Record<string, string>;
  attempts: number;
  /** Epoch milliseconds; `null` after a refusal, which only Retry sends again. */
  dueAt: number | null;
  failure: Failure | null;
}

const items = createEntityAdapter<OutboxItem>();

const initialState = items.getInitialState({sendingId: null as string | null});

const slice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemsQueued: items.setMany,
    itemsUpdated: items.updateMany,
    itemsRemoved: items.removeMany,
    sendingChanged: (state, action: PayloadAction<string | null>) => {
      state.sendingId = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
});

export const outboxReducer = slice.reducer;

export const {itemsQueued, itemsUpdated, itemsRemoved, sendingChanged} =
  slice.actions;

interface State {
  outbox: typeof initialState;
}

/** Oldest first. */
export const selectOutbox = createSelector(
  [(state: State) => state.outbox.entities],
  entities =>
    Object.values(entities).sort((a, b) =>
      a.changedAt < b.changedAt ? -1 : 1,
    ),
);

export const selectOutboxItem = (state: State, id: string) =>
  state.outbox.entities[id] as OutboxItem | undefined;

/** The oldest item on each subject: the only one of them that may be sent. */
export const selectNextBySubject = createSelector([selectOutbox], queued => {
  const next = new Map<string, OutboxItem>();
  for (const item of queued) {
    if (!next.has(item.subject)) {
      next.set(item.subject, item);
    }
  }
  return next;
});

export const selectSyncState = (state: State, subject: string): SyncState => {
  const item = selectNextBySubject(state).get(subject);
  if (!item) {
    return 'synced';
  }
  if (item.id === state.outbox.sendingId) {
    return 'uploading';
  }
  return item.failure ? 'failed' : 'local';
};

export const selectSyncFailure = (state: State, subject: string) =>
  selectNextBySubject(state).get(subject)?.failure ?? null;
