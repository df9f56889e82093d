import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Failure} from '../client';
import {defineFormat} from '../device/formats';
import {defineRecords} from './records';

/** `local`: waiting for its turn or a connection. `failed`: tried, and not confirmed. */
export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

export interface OutboxItem<Payload = unknown> {
  id: string;
  kind: string;
  /** What it changes, such as `sail:<id>`. Items on one subject go in order. */
  subject: string;
  /** On its subject, a lower rank goes first, whatever its age. */
  rank: number;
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

export const outboxRecords = defineRecords(
  'outbox',
  defineFormat<OutboxItem>(({item}: {item: object}) => ({...item, rank: 0})),
);

const sending = createSlice({
  name: 'sendingId',
  initialState: null as string | null,
  reducers: {
    sendingChanged: (_, action: PayloadAction<string | null>) => action.payload,
  },
});

export const sendingIdReducer = sending.reducer;

export const {sendingChanged} = sending.actions;

type State = Parameters<typeof outboxRecords.selectById>[0] & {
  sendingId: string | null;
};

/** Oldest first. */
export const selectOutbox = createSelector([outboxRecords.selectById], byId =>
  Object.values(byId).sort((a, b) => (a.changedAt < b.changedAt ? -1 : 1)),
);

/** The only item on each subject that may be sent. */
export const selectNextBySubject = createSelector([selectOutbox], queued => {
  const next = new Map<string, OutboxItem>();
  for (const item of queued) {
    if (item.rank < (next.get(item.subject)?.rank ?? Infinity)) {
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
  if (item.id === state.sendingId) {
    return 'uploading';
  }
  return item.failure ? 'failed' : 'local';
};

export const selectSyncFailure = (state: State, subject: string) =>
  selectNextBySubject(state).get(subject)?.failure ?? null;
