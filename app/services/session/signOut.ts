import {removePath} from '../../device/files';
import {REFRESH_TOKEN_IN_COOKIE} from '../../device/keychain';
import {api} from '../../store/api';
import {currentAccount} from '../../store/currentAccount';
import {
  revocationChanged,
  selectUnrevoked,
  signedOut,
} from '../../store/session';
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

const revoke = (refreshToken: string | null) =>
  callServer(currentAccount().serverUrl, {
    method: 'POST',
    url: '/auth/sign-out',
    body: {refreshToken},
  });

/** Only the server can remove a browser's cookie, so a sign-out made offline is repeated. */
export const finishSignOut = async () => {
  if (selectUnrevoked(store.getState())) {
    await revoke(null);
    store.dispatch(revocationChanged({done: true}));
  }
};

export const signOut = async () => {
  store.dispatch(revocationChanged({done: !REFRESH_TOKEN_IN_COOKIE}));
  const refreshToken = await leave(false);
  // With the server out of reach, a phone still leaves nothing behind: its tokens are erased.
  await (refreshToken ? revoke(refreshToken) : finishSignOut()).catch(() => {});
};

/** For an account that the server has deleted: signs out, and removes all its files. */
export const eraseAccountFromPhone = async () => {
  const {folder} = currentAccount();
  await leave(false);
  await removePath(folder);
};
