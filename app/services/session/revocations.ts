import {assertConfirmed, callServer} from '../../client';
import {defineFormat} from '../../device/formats';
import {
  eraseSecret,
  readSecret,
  REFRESH_TOKEN_IN_COOKIE,
  writeSecret,
} from '../../device/keychain';
import {parseJson} from '../../helpers/json';
import {withLock} from '../../helpers/lock';
import {currentAccount} from '../../store/currentAccount';
import {revocationChanged, selectUnrevoked} from '../../store/session';
import {store} from '../../store/store';

// A sign-out is noted first and sent when it can be, so that one made offline still ends the session.

interface Unrevoked {
  serverUrl: string;
  /** `null` in a browser, which sends its cookie. */
  refreshToken: string | null;
}

const FORMAT = defineFormat<Unrevoked>();

const readList = async () =>
  (parseJson<{version: number}[]>(await readSecret('unrevoked')) ?? []).map(
    ({version, ...noted}) => FORMAT.upgrade(noted, version),
  );

const changeList = (change: (list: Unrevoked[]) => Unrevoked[]) =>
  withLock('sign-outs', async () => {
    const list = change(await readList());
    await (list.length > 0
      ? writeSecret('unrevoked', `[${list.map(FORMAT.print)}]`)
      : eraseSecret('unrevoked'));
  });

export const noteSignOut = async (
  serverUrl: string,
  refreshToken: string | null,
) => {
  if (REFRESH_TOKEN_IN_COOKIE) {
    store.dispatch(revocationChanged({done: false}));
  } else if (refreshToken) {
    await changeList(list => [...list, {serverUrl, refreshToken}]);
  }
};

const revoke = async (serverUrl: string, refreshToken: string | null) => {
  const reply = await callServer(serverUrl, {
    method: 'POST',
    url: '/auth/sign-out',
    body: {refreshToken},
  });
  assertConfirmed(reply === null);
};

/** Only the server can remove a browser's cookie. A sign-in must wait, or its own would go. */
export const revokeCookie = () =>
  withLock('cookie', async () => {
    if (selectUnrevoked(store.getState())) {
      await revoke(currentAccount().serverUrl, null);
      store.dispatch(revocationChanged({done: true}));
    }
  });

const revokeToken = async ({serverUrl, refreshToken}: Unrevoked) => {
  await revoke(serverUrl, refreshToken);
  await changeList(list =>
    list.filter(other => other.refreshToken !== refreshToken),
  );
};

/** What is out of reach stays noted for the next call. */
export const finishSignOuts = async () => {
  const list = await withLock('sign-outs', readList);
  await Promise.allSettled([revokeCookie(), ...list.map(revokeToken)]);
};
