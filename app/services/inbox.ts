import type {Inbox, Notice} from '@sailtrack/core/api/inbox';
import {assertConfirmed} from '../client';
import {requestAndKeep, selectReply} from '../store/replies';
import {INBOX_URL} from '../store/socialApi';
import type {RootState} from '../store/store';
import {defineOutboxKind} from './outbox';

const readings = defineOutboxKind<{until: string}>({
  name: 'inboxRead',
  subject: () => 'inbox',
  merge: (older, newer) => (older.until > newer.until ? older : newer),
  send: async (body, {account, request}) => {
    assertConfirmed(
      (await request({method: 'PUT', url: `${INBOX_URL}/read`, body})) === null,
    );
    await requestAndKeep(account, {url: INBOX_URL});
  },
});

/** Marks this notice and all before it as read. */
export const readUpTo = ({createdAt}: Notice) =>
  readings.enqueue({until: createdAt});

/** The inbox's first page, as the phone last had it from the server and less what has been read since. */
export const selectLatestNotices = readings.layOver(
  state => selectReply<Inbox>(state, INBOX_URL) ?? null,
  (inbox, {payload: {until}}) => {
    const read = inbox?.items.filter(({createdAt}) => createdAt <= until) ?? [];
    read.forEach(notice => (notice.unread = false));
    if (inbox && read.length > 0) {
      inbox.unread = inbox.items.filter(({unread}) => unread).length;
    }
  },
);

export const selectUnreadCount = (state: RootState) =>
  selectLatestNotices(state)?.unread ?? 0;
