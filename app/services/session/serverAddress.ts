import type {SignInOptions} from '@sailtrack/core/api/accounts';
import {assertConfirmed, callServer, failureOf, isRefusal} from '../../client';
import {serverChosen} from '../../store/session';
import {persistor, store} from '../../store/store';

const ADDRESS =
  /^(?:(https?):\/\/)?([\p{L}\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/u;

/**
 * The server in an address as typed or pasted, always spelt the same, since an account's files are
 * kept under it. `null` when it is no address.
 */
export const serverUrlOf = (typed: string) => {
  const match = ADDRESS.exec(typed.trim().toLowerCase());
  if (!match) {
    return null;
  }
  const [, scheme = 'https', host, port = ''] = match;
  const usualPort = scheme === 'https' ? ':443' : ':80';
  return `${scheme}://${host}${port === usualPort ? '' : port}`;
};

/** Takes the address only once a Sailtrack server has answered there. */
export const chooseServer = async (serverUrl: string) => {
  const options = await callServer<SignInOptions>(serverUrl, {
    url: '/auth/options',
  }).catch(error => {
    // Ours never refuses this call, so a refusal comes from some other service.
    assertConfirmed(!isRefusal(failureOf(error)));
    throw error;
  });
  assertConfirmed(Array.isArray(options.providers));
  store.dispatch(serverChosen(serverUrl));
  await persistor.flush();
};
