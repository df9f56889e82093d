import {MINUTE_MS, SECOND_MS} from '@sailtrack/core/time';
import {
  type Account,
  callServer,
  failureOf,
  isRefusal,
  request,
} from '../../client';
import {currentAccount} from '../../store/currentAccount';
import {selectOnline} from '../../store/network';
import {
  type OutboxItem,
  selectNextBySubject,
  selectOutbox,
  sendingChanged,
} from '../../store/outbox';
import {store} from '../../store/store';
import {photoUploader, removeItems, updateItem} from './items';
import {kinds} from './kinds';

const FIRST_RETRY_MS = 30 * SECOND_MS;
const LONGEST_RETRY_MS = 30 * MINUTE_MS;

interface Sender {
  account: Account;
  /** Settles once nothing more is due. */
  run: Promise<void> | null;
  /** The connection came back during this attempt, which the old one may have doomed. */
  hurried: boolean;
}

let sender: Sender | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

const isOnline = () => selectOnline(store.getState());

/** The items that nothing holds back but the time. */
const unblockedItems = () => {
  const next = selectNextBySubject(store.getState());
  return [...next.values()].filter(({kind: name, payload, dueAt}) => {
    const kind = kinds.get(name);
    return (
      kind &&
      dueAt !== null &&
      !kind.waitsFor?.(payload).some(subject => next.has(subject))
    );
  });
};

const waitMs = ({dueAt}: OutboxItem) => {
  const wait = (dueAt ?? 0) - Date.now();
  // Any longer, and the clock has been set back.
  return wait > LONGEST_RETRY_MS ? 0 : wait;
};

const afterFailure = (item: OutboxItem, error: unknown, hurried: boolean) => {
  const failure = failureOf(error);
  if (isRefusal(failure)) {
    const rank = kinds.get(item.kind)?.rank?.(item.payload, true) ?? 0;
    // The server may have cleared away photos that nothing came to use.
    return {failure, rank, dueAt: null, photoUrls: {}};
  }
  const delayMs = Math.min(
    FIRST_RETRY_MS * 2 ** item.attempts,
    LONGEST_RETRY_MS,
  );
  return {
    // With no connection nothing has failed: the item is waiting for one.
    failure: isOnline() ? failure : item.failure,
    attempts: item.attempts + 1,
    dueAt: hurried ? 0 : Date.now() + delayMs,
  };
};

const attempt = async (current: Sender, item: OutboxItem) => {
  const {account} = current;
  current.hurried = false;
  store.dispatch(sendingChanged(isOnline() ? item.id : null));
  try {
    if (!isOnline()) {
      // Phones get that wrong. Asking is cheap, where reading a long track is not.
      await callServer(account.serverUrl, {url: '/health'});
    }
    if (sender !== current) {
      return;
    }
    await kinds.get(item.kind)?.send(item.payload, {
      account,
      changedAt: item.changedAt,
      request: call => request(account, call),
      uploadPhoto: photoUploader(account, item),
    });
    await removeItems(account, [item]);
  } catch (error) {
    await updateItem(
      account,
      item.id,
      afterFailure(item, error, current.hurried),
    );
  }
  store.dispatch(sendingChanged(null));
};

const run = async (current: Sender) => {
  clearTimeout(timer);
  while (sender === current) {
    const items = unblockedItems();
    const due = items.find(item => waitMs(item) <= 0);
    if (!due) {
      if (items.length > 0) {
        timer = setTimeout(sendDue, Math.min(...items.map(waitMs)));
      }
      break;
    }
    await attempt(current, due);
  }
  current.run = null;
};

/** Sends what is due, one item at a time. Call it on any sign of life: Android freezes timers. */
export const sendDue = async () => {
  const current = sender;
  if (current) {
    await (current.run ??= Promise.resolve(current).then(run));
  }
};

/** Ends the wait of the items picked. */
export const sendNow = (isPicked: (item: OutboxItem) => boolean) => {
  for (const item of selectOutbox(store.getState())) {
    if (item.dueAt !== 0 && isPicked(item)) {
      void updateItem(currentAccount(), item.id, {dueAt: 0, attempts: 0});
    }
  }
  void sendDue();
};

/** For when the connection returns. */
export const resumeSending = () => {
  if (sender) {
    sender.hurried = true;
  }
  sendNow(item => item.dueAt !== null);
};

export const stopSending = () => {
  sender = null;
  store.dispatch(sendingChanged(null));
};

/** Once the account is open: sooner, an item on disk might have to go before those in memory. */
export const startSending = (account: Account) => {
  sender = {account, run: null, hurried: false};
  resumeSending();
};
