import type {Page} from '@sailtrack/core/api/common';
import type {MyEvent} from '@sailtrack/core/api/events';
import type {ListedSailor} from '@sailtrack/core/api/social';
import {MINUTE_MS} from '@sailtrack/core/time';
import partition from 'lodash/partition';
import takeWhile from 'lodash/takeWhile';
import {AppState} from 'react-native';
import {type Account, request} from '../../client';
import type {Note} from '../../device/notifications.types';
import {withLock} from '../../helpers/lock';
import {currentAccount, isCurrent} from '../../store/currentAccount';
import {keepReply, selectReply} from '../../store/replies';
import {selectUserId} from '../../store/session';
import {store} from '../../store/store';
import {watch} from '../../store/watch';
import type {PushGateway, PushMessage} from './gateway';
import {acceptedNotes, followerNotes, startReminders} from './notes';

const CHECK_EVERY_MS = 5 * MINUTE_MS;

/** Kept as a reply: the ids of the facts that the server gave last time. */
const TOLD_URL = '/me/told';

const fetchFacts = async (account: Account) => {
  const [events, followers] = await Promise.all([
    request<Page<MyEvent>>(account, {url: '/me/events'}),
    request<Page<ListedSailor>>(account, {
      url: `/users/${account.userId}/followers`,
    }),
  ]);
  return {
    starts: startReminders(events.items),
    accepted: acceptedNotes(events.items),
    followers: followerNotes(followers.items),
  };
};

/** Compares the server's facts with those already told. `null` when another account has taken over. */
const messageFor = async (account: Account): Promise<PushMessage | null> => {
  const {starts, accepted, followers} = await fetchFacts(account);
  if (!isCurrent(account)) {
    return null;
  }
  const told = selectReply<{ids: string[]}>(store.getState(), TOLD_URL);
  const ids = [...starts, ...accepted, ...followers].map(({id}) => id);
  await keepReply(account, {url: TOLD_URL}, {ids});

  const isNew = ({id}: Note) => !told?.ids.includes(id);
  const [due, reminders] = partition(starts, ({at}) => at <= Date.now());
  // What happened before this phone's first look is no news. Followers come newest first.
  const happened = told
    ? [...accepted.filter(isNew), ...takeWhile(followers, isNew)]
    : [];
  return {news: [...due.filter(isNew), ...happened], reminders};
};

/** Needs no vendor: it asks our own server on a timer, and as the app comes and goes. */
export const createLocalGateway = (): PushGateway => {
  const listeners = new Set<(message: PushMessage) => void>();

  const send = (message: PushMessage | null) =>
    message && listeners.forEach(listener => listener(message));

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
        send({news: [], reminders: []});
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
