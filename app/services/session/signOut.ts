import type {Failure} from '../../client';
import {dropTokens, storedRefreshToken} from '../../client/tokens';
import {removePath} from '../../device/files';
import {removeArchive} from '../../device/zip';
import {api} from '../../store/api';
import {currentAccount} from '../../store/currentAccount';
import {positionForgotten} from '../../store/lastPosition';
import {dropReplies} from '../../store/replies';
import {signedOut} from '../../store/session';
import {
  boatChosen,
  DEFAULT_PREFERENCES,
  preferencesChanged,
  visibilityChosen,
} from '../../store/settings';
import {startForgotten} from '../../store/start';
import {persistor, store} from '../../store/store';
import {forgetTrip} from '../gps';
import {eraseRecordingsOf} from '../recorder';
import {finishSignOuts, noteSignOut} from './revocations';

/** The next sailor inherits nothing of this one's: no choice, no place and no race. */
export const forgetSailor = () => {
  store.dispatch(preferencesChanged(DEFAULT_PREFERENCES));
  store.dispatch(startForgotten());
  store.dispatch(positionForgotten());
  forgetTrip();
};

/**
 * Leaves the account's sails and outbox on disk, for its next sign-in. A session may expire in the
 * middle of a start, so then the sailor is forgotten only if someone else signs in.
 */
const leave = async (expired: boolean) => {
  const dropped = [
    dropTokens(),
    dropReplies(currentAccount()),
    removeArchive(),
  ];
  store.dispatch(signedOut({expired}));
  store.dispatch(api.util.resetApiState());
  store.dispatch(boatChosen(null));
  store.dispatch(visibilityChosen('private'));
  if (!expired) {
    forgetSailor();
  }
  await Promise.all([...dropped, persistor.flush()]);
};

export const signOut = async () => {
  await noteSignOut(currentAccount().serverUrl, await storedRefreshToken());
  await leave(false);
  await finishSignOuts();
};

/** For an account that the server has deleted: signs out, and removes all its files. */
export const eraseAccountFromPhone = async () => {
  const account = currentAccount();
  await leave(false);
  await Promise.all([eraseRecordingsOf(account), removePath(account.folder)]);
};

/** A server that merely does not know the session may have lost it, and the sails with it. */
export const expireSession = ({code}: Failure) =>
  void (code === 'account_deleted' ? eraseAccountFromPhone() : leave(true));
