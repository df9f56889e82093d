import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {User} from '@sailtrack/core/api/accounts';
import {accountOf} from '../client';
import {OWN_SERVER_URL} from '../device/serverAddress';
import {persisted} from './persisted';

type SessionStatus = 'mustSignIn' | 'guest' | 'signedIn';

type Identity = Pick<User, 'id' | 'email'>;

interface SessionState {
  status: SessionStatus;
  /** `null` until one is chosen or signed in to. */
  serverUrl: string | null;
  /** Who is signed in. The rest of the account is a kept reply. */
  user: Identity | null;
  /** Set when the server ended the session, not the sailor. */
  expired: {email: string | null; userId?: string} | null;
  /** The server has yet to hear of a sign-out, so a browser may still hold its cookie. */
  unrevoked: boolean;
}

const initialState: SessionState = {
  status: 'mustSignIn',
  serverUrl: null,
  user: null,
  expired: null,
  unrevoked: false,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (
      _,
      action: PayloadAction<{serverUrl: string; user: Identity}>,
    ) => ({
      ...action.payload,
      status: 'signedIn' as const,
      expired: null,
      unrevoked: false,
    }),
    signedOut: (state, action: PayloadAction<{expired: boolean}>) => {
      state.status = 'mustSignIn';
      state.expired = action.payload.expired
        ? {email: state.user?.email ?? null, userId: state.user?.id}
        : null;
      state.user = null;
    },
    revocationChanged: (state, action: PayloadAction<{done: boolean}>) => {
      state.unrevoked = !action.payload.done;
    },
    continuedAsGuest: state => {
      state.status = state.user ? 'signedIn' : 'guest';
    },
    signInRequested: state => {
      state.status = state.user ? 'signedIn' : 'mustSignIn';
    },
    serverChosen: (state, action: PayloadAction<string>) => {
      // A session belongs to its server.
      if (!state.user) {
        state.serverUrl = action.payload;
      }
    },
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectSignedIn: state => state.status === 'signedIn',
    selectServerUrl: state => state.serverUrl ?? OWN_SERVER_URL,
    selectUserId: state => state.user?.id ?? null,
    selectIdentity: state => state.user,
    selectExpiredSession: state => state.expired,
    selectUnrevoked: state => state.unrevoked,
  },
});

export const sessionReducer = persisted(slice);

export const {
  signedIn,
  signedOut,
  revocationChanged,
  continuedAsGuest,
  signInRequested,
  serverChosen,
} = slice.actions;

export const {
  selectSessionStatus,
  selectSignedIn,
  selectServerUrl,
  selectUserId,
  selectIdentity,
  selectExpiredSession,
  selectUnrevoked,
} = slice.selectors;

export const accountChanged = isAnyOf(signedIn, signedOut);

export const selectAccount = createSelector(
  [selectServerUrl, selectUserId],
  accountOf,
);
