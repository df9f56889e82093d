import {AppState} from 'react-native';
import {dropTokens, holdTokens} from '../client/tokens';
import {watchConnection} from '../device/network';
import {currentAccount} from '../store/currentAccount';
import {selectGps} from '../store/gps';
import {cameBack, connectionChanged} from '../store/network';
import {selectUserId} from '../store/session';
import {store} from '../store/store';
import {watch} from '../store/watch';
import {openLibrary, queueUnsentSails, refreshSails} from './library';
import {openOutbox, resumeSending, sendDue} from './outbox';
import {refreshMe} from './session';
import {linkPreferences, queueUnsentPreferences} from './session/preferences';
import {finishSignOuts} from './session/revocations';
import {expireSession} from './session/signOut';

/** Fetches what other phones have changed. Out of reach, the phone carries on with what it has. */
const catchUp = () => {
  void Promise.allSettled([
    finishSignOuts(),
    ...(currentAccount().userId ? [refreshMe(), refreshSails()] : []),
  ]);
};

const openAccount = async () => {
  const account = currentAccount();
  if (account.userId) {
    holdTokens(account, expireSession);
  }
  // The library opens first: a waiting upload reads its sail from there.
  await openLibrary(account);
  await openOutbox(account);
  queueUnsentPreferences();
  await queueUnsentSails(account);
  catchUp();
};

/** Ties the library, the outbox and the session together. Call it once the store is restored. */
export const startSync = () => {
  if (!currentAccount().userId) {
    // On iOS the keychain outlives an uninstall.
    void dropTokens();
  }
  watch(selectUserId, () => void openAccount());
  linkPreferences();

  watchConnection(online => {
    store.dispatch(connectionChanged(online));
    if (online) {
      resumeSending();
      store.dispatch(cameBack());
      catchUp();
    }
  });
  // With the screen locked, Android runs no timers but still delivers fixes.
  watch(state => selectGps(state).signal, sendDue);
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void sendDue();
      void queueUnsentSails(currentAccount());
      store.dispatch(cameBack());
      catchUp();
    }
  });

  return openAccount();
};
