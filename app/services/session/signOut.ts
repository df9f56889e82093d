import {removePath} from '../../device/files';
import {api} from '../../store/api';
import {currentAccount} from '../../store/currentAccount';
import {signedOut} from '../../store/session';
import {
  boatChosen,
  DEFAULT_PREFERENCES,
  preferencesChanged,
  visibilityChosen,
} from '../../store/settings';
import {persistor, store} from '../../store/store';
import {callServer, forgetAllReplies} from '../server';
import {dropTokens} from '../server/tokens';

/** Leaves the account's sails and outbox on disk, for its next sign-in. */
const leave = async (expired: boolean) => {
  const account = currentAccount();
  const {startAssistEnabled, bowOffsetM} = DEFAULT_PREFERENCES;
  const dropped = dropTokens();
  store.dispatch(signedOut({expired}));
  store.dispatch(api.util.resetApiState());
  // The next sailor must not inherit this one's boat, audience, or consent to a warning.
  store.dispatch(boatChosen(null));
  store.dispatch(visibilityChosen('private'));
  store.dispatch(preferencesChanged({startAssistEnabled, bowOffsetM}));
  await Promise.all([forgetAllReplies(account), persistor.flush()]);
  return dropped;
};

export const expireSession = () => void leave(true);

export const signOut = async () => {
  const {serverUrl} = currentAccount();
  const refreshToken = await leave(false);
  // With no connection the session can't be revoked, but the phone no longer holds its tokens.
  await callServer(serverUrl, {
    method: 'POST',
    url: '/auth/sign-out',
    body: {refreshToken},
  }).catch(() => {});
};

/** For an account that the server has deleted: signs out, and removes all its files. */
export const eraseAccountFromPhone = async () => {
  const {folder} = currentAccount();
  await leave(false);
  await removePath(folder);
};
