import type {Page} from '@sailtrack/core/api/common';
import type {MyEvent} from '@sailtrack/core/api/events';
import type {Inbox} from '@sailtrack/core/api/inbox';
import {MINUTE_MS} from '@sailtrack/core/time';
import difference from 'lodash/difference';
import max from 'lodash/max';
import partition from 'lodash/partition';
import takeRightWhile from 'lodash/takeRightWhile';
import {AppState} from 'react-native';
import {type Account, request} from '../../client';
import type {Note} from '../../device/notifications.types';
import {withLock} from '../../helpers/lock';
import {currentAccount, isCurrent} from '../../store/currentAccount';
import {keepReply, requestAndKeep, selectReply} from '../../store/replies';
import {selectUserId} from '../../store/session';
import {INBOX_URL} from '../../store/socialApi';
import {type RootState, store} from '../../store/store';
import {watch} from '../../store/watch';
import {selectLatestNotices} from '../inbox';
import type {PushGateway, PushMessage} from './gateway';
import {noteOf, startReminders} from './notes';

const CHECK_EVERY_MS = 5 * MINUTE_MS;

/** Kept as a reply. */
const TOLD_URL = '/me/told';

interface Told {
  /** Of the notes that stood last time. */
  ids: string[];
  /** The time of the newest notice so far. Version 0.1.0 did not keep it. */
  until?: string;
}

const selectTold = (state: RootState) => selectReply<Told>(state, TOLD_URL);

/** Compares the server's facts with those already told. `null` when another account has taken over. */
const messageFor = async (account: Account): Promise<PushMessage | null> => {
  const [events, inbox] = await Promise.all([
    request<Page<MyEvent>>(account, {url: '/me/events'}),
    requestAndKeep<Inbox>(account, {url: INBOX_URL}),
  ]);
  if (!isCurrent(account)) {
    return null;
  }
  const told = selectTold(store.getState());
  const starts = startReminders(events.items);
  const unread = (selectLatestNotices(store.getState())?.items ?? [])
    .filter(notice => notice.unread)
    .map(notice => ({note: noteOf(notice), createdAt: notice.createdAt}))
    .reverse();
  const ids = [...starts, ...unread.map(({note}) => note)].map(({id}) => id);
  const until = max([told?.until, inbox.items[0]?.createdAt]) ?? '';
  await keepReply(account, {url: TOLD_URL}, {ids, until});

  const isNew = ({id}: Note) => !told?.ids.includes(id);
  const [due, reminders] = partition(starts, ({at}) => at <= Date.now());
  // What happened before this phone's first look is no news.
  const happened = told
    ? takeRightWhile(unread, ({note, createdAt}) =>
        told.until === undefined ? isNew(note) : createdAt > told.until,
      )
    : [];
  return {
    news: [...due.filter(isNew), ...happened.map(({note}) => note)],
    withdrawn: difference(told?.ids, ids),
    reminders,
  };
};

/** Needs no vendor: it asks our own server on a timer, and as the app comes and goes. */
export const createLocalGateway = (): PushGateway => {
  const listeners = new Set<(message: PushMessage) => void>();

  /** The next sailor must not find these in the tray. */
  let toldIds: string[] = [];

  const send = (message: PushMessage | null) => {
    if (message) {
      toldIds = selectTold(store.getState())?.ids ?? [];
      listeners.forEach(listener => listener(message));
    }
  };

  const check = async () => {
    const account = currentAccount();
    if (account.userId) {
      // Out of reach, the reminders that are set stand, and the news keeps.
      await withLock('news', () => messageFor(account)).then(
        message => isCurrent(account) && send(message),
        () => {},
      );
    }
  };

  return {
    register: () => {
      setInterval(check, CHECK_EVERY_MS);
      AppState.addEventListener('change', check);
      watch(selectUserId, () => {
        send({news: [], withdrawn: toldIds, reminders: []});
        void check();
      });
      return check();
    },
    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
