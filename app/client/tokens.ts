import type {Session} from '@sailtrack/core/api/accounts';
import {defineFormat} from '../device/formats';
import {eraseSecret, readSecret, writeSecret} from '../device/keychain';
import {withLock} from '../helpers/lock';
import type {Account} from './account';
import {type Failure, FailureError, failureOf} from './failure';
import {assertConfirmed, callServer} from './http';

interface Tokens extends Pick<Session, 'token' | 'refreshToken'> {
  /** Names the account, so that its tokens never go to another's server. */
  folder: string;
}

interface Holder {
  account: Account;
  onExpired: (why: Failure) => void;
  tokens?: Tokens | null;
  refreshing?: Promise<string>;
}

const FORMAT = defineFormat<Tokens>();

let holder: Holder | null = null;

const inKeychain = <Result>(task: () => Promise<Result>) =>
  withLock('keychain', task);

const readTokens = () =>
  inKeychain(async () => FORMAT.parse(await readSecret('session')));

const holderOf = (account: Account) => {
  if (holder?.account.folder !== account.folder) {
    throw new FailureError('unauthorized');
  }
  return holder;
};

const tokensOf = async (held: Holder) => {
  if (held.tokens === undefined) {
    const stored = await readTokens();
    held.tokens ??= stored?.folder === held.account.folder ? stored : null;
  }
  return held.tokens;
};

export const storeTokens = async (
  {folder}: Account,
  {token, refreshToken}: Session,
) => {
  const tokens: Tokens = {folder, token, refreshToken};
  await inKeychain(() => writeSecret('session', FORMAT.print(tokens)));
  return tokens;
};

/** From now on, only this account's requests get a token. */
export const holdTokens = (
  account: Account,
  onExpired: Holder['onExpired'],
) => {
  holder = {account, onExpired};
};

export const storedRefreshToken = async () =>
  (await readTokens())?.refreshToken ?? null;

export const dropTokens = () => {
  holder = null;
  return inKeychain(() => eraseSecret('session'));
};

const refresh = async (held: Holder) => {
  const {account} = held;
  try {
    const session = await callServer<Session>(account.serverUrl, {
      method: 'POST',
      url: '/auth/refresh',
      body: {refreshToken: (await tokensOf(held))?.refreshToken},
    });
    assertConfirmed(typeof session.token === 'string');
    // In a browser, another tab may have put another account's session in the cookie.
    if (session.user.id !== account.userId || holder !== held) {
      throw new FailureError('unauthorized', 401);
    }
    held.tokens = await storeTokens(account, session);
    return session.token;
  } catch (error) {
    // Only our server's own word ends a session. After a lost reply, the old token still works.
    if (failureOf(error).status === 401 && holder === held) {
      held.onExpired(failureOf(error));
    }
    throw error;
  } finally {
    held.refreshing = undefined;
  }
};

/** The account's session token. Name one that the server has rejected to get its successor. */
export const sessionToken = async (account: Account, rejected?: string) => {
  const held = holderOf(account);
  await tokensOf(held);
  const token = held.tokens?.token;
  return token && token !== rejected
    ? token
    : (held.refreshing ??= refresh(held));
};
