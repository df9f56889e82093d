import {AppState} from 'react-native';
import {onChangeConfirmed} from '../client';
import {dropTokens, holdTokens} from '../client/tokens';
import {watchConnection} from '../device/network';
import {coalesced} from '../helpers/lock';
import {errorText} from '../locale/errorText';
import {currentAccount} from '../store/currentAccount';
import {selectGps} from '../store/gps';
import {cameBack, connectionChanged, selectComebacks} from '../store/network';
import {outboxRecords, selectOutbox} from '../store/outbox';
import {sailRecords} from '../store/sails';
import {selectUserId} from '../store/session';
import {selectUnqueued} from '../store/settings';
import {store} from '../store/store';
import {toastChanged} from '../store/toast';
import {watch} from '../store/watch';
import {
  CHECKPOINT_URL,
  noteCheckpointBehind,
  refreshHold,
  renewCheckpoint,
} from './checkpoint';
import {
  openLibrary,
  queueUploads,
  rebuildSummaries,
  refreshSails,
  withLibrary,
} from './library';
import {resumeSending, sendDue, startSending, stopSending} from './outbox';
import {changePreferences, refreshMe} from './session';
import {followAccountPreferences} from './session/preferences';
import {finishSignOuts} from './session/revocations';
import {expireSession} from './session/signOut';
import {upgradeFolder} from './upgrade';

const openedAccount = () => {
  const account = currentAccount();
  return account.userId && sailRecords.selectOpened(store.getState())
    ? account
    : null;
};

/** Fetches what other phones have changed. Out of reach, the phone carries on with what it has. */
export const refreshAccount = async () => {
  const account = openedAccount();
  if (account) {
    await Promise.allSettled([
      refreshMe(),
      refreshSails(),
      refreshHold(account),
    ]);
  }
};

const renewCheckpointOnceSent = coalesced('renew checkpoint', async () => {
  await sendDue();
  const account = openedAccount();
  await (account && renewCheckpoint(account).catch(() => {}));
});

const catchUp = async () => {
  void finishSignOuts().catch(() => {});
  await queueUploads(currentAccount());
  if (selectOutbox(store.getState()).length > 0) {
    // Sending may take long.
    void refreshAccount();
  }
  // First, so that what a restore has undone is put back before the phone takes it in.
  await renewCheckpointOnceSent();
  await refreshAccount();
};

const openAccount = () => {
  const account = currentAccount();
  stopSending();
  if (account.userId) {
    holdTokens(account, expireSession);
  }
  return withLibrary(async () => {
    await outboxRecords.open(account);
    // A choice that the app was closed too soon after to queue.
    void changePreferences(selectUnqueued(store.getState())).catch(() => {});
    await upgradeFolder(account);
    await openLibrary(account);
    await queueUploads(account);
    startSending(account);
    void catchUp();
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
  onChangeConfirmed(async (account, {url}) => {
    if (url !== CHECKPOINT_URL) {
      await noteCheckpointBehind(account);
      void renewCheckpointOnceSent();
    }
  });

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
