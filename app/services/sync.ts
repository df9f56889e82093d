import {AppState} from 'react-native';
import {dropTokens, holdTokens} from '../client/tokens';
import {watchConnection} from '../device/network';
import {errorText} from '../locale/errorText';
import {currentAccount} from '../store/currentAccount';
import {selectGps} from '../store/gps';
import {cameBack, connectionChanged, selectComebacks} from '../store/network';
import {outboxRecords} from '../store/outbox';
import {sailRecords} from '../store/sails';
import {selectUserId} from '../store/session';
import {store} from '../store/store';
import {toastChanged} from '../store/toast';
import {watch} from '../store/watch';
import {
  openLibrary,
  queueUploads,
  rebuildSummaries,
  refreshSails,
  withLibrary,
} from './library';
import {resumeSending, sendDue, startSending, stopSending} from './outbox';
import {refreshMe} from './session';
import {followAccountPreferences} from './session/preferences';
import {finishSignOuts} from './session/revocations';
import {expireSession} from './session/signOut';
import {upgradeFolder} from './upgrade';

/** Fetches what other phones have changed. Out of reach, the phone carries on with what it has. */
export const catchUp = () => {
  const account = currentAccount();
  const isOpen = account.userId && sailRecords.selectOpened(store.getState());
  void Promise.allSettled([
    finishSignOuts(),
    ...(isOpen ? [refreshMe(), refreshSails(), queueUploads(account)] : []),
  ]);
};

const openAccount = () => {
  const account = currentAccount();
  stopSending();
  if (account.userId) {
    holdTokens(account, expireSession);
  }
  return withLibrary(async () => {
    await outboxRecords.open(account);
    await upgradeFolder(account);
    await openLibrary(account);
    await queueUploads(account);
    startSending(account);
    catchUp();
    void rebuildSummaries();
  }).catch(error => store.dispatch(toastChanged(errorText(error))));
};

/** Ties the library, the outbox and the session together. It settles once the account is open. */
export const startSync = () => {
  if (!currentAccount().userId) {
    // On iOS the keychain outlives an uninstall.
    void dropTokens();
  }
  watch(selectUserId, () => void openAccount());
  watch(selectComebacks, catchUp);
  followAccountPreferences();

  watchConnection(online => {
    store.dispatch(connectionChanged(online));
    if (online) {
      resumeSending();
      store.dispatch(cameBack());
    }
  });
  // With the screen locked, Android runs no timers but still delivers fixes.
  watch(state => selectGps(state).signal, sendDue);
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void sendDue();
      store.dispatch(cameBack());
    }
  });

  return openAccount();
};
