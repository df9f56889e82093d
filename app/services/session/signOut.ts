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
import {persistor, store} from '../../store/store';
import {eraseRecordingsOf} from '../recorder';
import {finishSignOuts, noteSignOut} from './revocations';

/** Leaves the account's sails and outbox on disk, for its next sign-in. */
const leave = async (expired: boolean) => {
  const {startAssistEnabled, bowOffsetM} = DEFAULT_PREFERENCES;
  const dropped = [dropTokens(), dropReplies(currentAccount())];
  store.dispatch(signedOut({expired}));
  store.dispatch(api.util.resetApiState());
  // The next sailor must not inherit this one's boat, audience, or consent to a warning.
  store.dispatch(boatChosen(null));
  store.dispatch(visibilityChosen('private'));
  store.dispatch(preferencesChanged({startAssistEnabled, bowOffsetM}));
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
  store.dispatch(positionForgotten());
  await leave(false);
  await Promise.all([
    eraseRecordingsOf(account),
    removePath(account.folder),
    removeArchive(),
  ]);
};

/** A server that merely does not know the session may have lost it, and the sails with it. */
export const expireSession = ({code}: Failure) =>
  void (code === 'account_deleted' ? eraseAccountFromPhone() : leave(true));
