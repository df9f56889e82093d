import type {
  EmailSignIn,
  Provider,
  ProviderSignIn,
  Session,
} from '@sailtrack/core/api/accounts';
import {accountOf, assertConfirmed, callServer} from '../../client';
import {storeTokens} from '../../client/tokens';
import {REFRESH_TOKEN_IN_COOKIE} from '../../device/keychain';
import {OWN_SERVER_URL} from '../../device/serverAddress';
import {askProvider} from '../../device/signIn';
import {currentAccount} from '../../store/currentAccount';
import {keepReply} from '../../store/replies';
import {selectExpiredSession, signedIn} from '../../store/session';
import {selectPreferences} from '../../store/settings';
import {persistor, store} from '../../store/store';
import {distrustCheckpointIfBehind} from '../checkpoint';
import {offerPreferences} from './preferences';
import {revokeCookie} from './revocations';
import {forgetSailor} from './signOut';

const signIn = async (
  serverUrl: string,
  url: string,
  credentials: EmailSignIn | ProviderSignIn,
) => {
  await revokeCookie();
  const session = await callServer<Session>(serverUrl, {
    method: 'POST',
    url,
    body: {...credentials, useCookie: REFRESH_TOKEN_IN_COOKIE},
  });
  assertConfirmed(typeof session.token === 'string');

  const {user} = session;
  const account = accountOf(serverUrl, user.id);
  await distrustCheckpointIfBehind(account);
  await storeTokens(account, session);
  const expired = selectExpiredSession(store.getState());
  if (expired && expired.userId !== user.id) {
    forgetSailor();
  }
  const chosen = selectPreferences(store.getState());
  store.dispatch(signedIn({serverUrl, user: {id: user.id, email: user.email}}));
  await Promise.all([
    keepReply(account, {url: '/me'}, user),
    expired?.userId !== user.id && offerPreferences(user, chosen),
    persistor.flush(),
  ]);
};

export const signInWithEmail = (credentials: EmailSignIn) =>
  signIn(currentAccount().serverUrl, '/auth/email', credentials);

/** Only with the build's own server: any other could use the token to sign in there. */
export const signInWithProvider = async (provider: Provider) => {
  const proof = await askProvider(provider);
  if (proof) {
    await signIn(OWN_SERVER_URL, '/auth/token', proof);
  }
};
