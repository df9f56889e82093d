import {createNextState} from '@reduxjs/toolkit';
import {isoNow} from '@sailtrack/core/time';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import {
  type Account,
  assertConfirmed,
  type Call,
  failureOf,
  isGone,
  isRefusal,
  request,
} from '../client';
import {defineFormat} from '../device/formats';
import {idFor} from '../helpers/id';
import {withLock} from '../helpers/lock';
import {defineRecords, isCurrent} from './records';

// The server's last word at each address that the phone must know offline, or at once.

export interface KeptReply {
  id: string;
  url: string;
  laterPage: boolean;
  savedAt: string;
  reply: object;
}

/** A reply that came from the phone, the server being out of reach, says when it was saved. */
export type Saved<Reply> = Reply & {savedAt?: string};

const MAX_REPLIES = 200;

/** Selectors rest on these, so they never make room for others. */
const ALWAYS_KEPT = /^\/(me|boats)\b/;

export const replyRecords = defineRecords('replies', defineFormat<KeptReply>());

const idOf = ({url, params = {}}: Call) => idFor(url + JSON.stringify(params));
const idOfUrl = memoize((url: string) => idOf({url}));

export const selectReply = <Reply>(
  state: Parameters<typeof replyRecords.selectById>[0],
  url: string,
) => replyRecords.selectById(state)[idOfUrl(url)]?.reply as Reply | undefined;

const keptFor = (account: Account) =>
  Object.values(replyRecords.inStore(account)) as KeptReply[];

const drop = (account: Account, replies: KeptReply[]) =>
  replyRecords.remove(
    account,
    replies.map(({id}) => id),
  );

/** Drops the replies from this address and those below it: with none given, all. */
export const dropReplies = (account: Account, url = '') =>
  drop(
    account,
    keptFor(account).filter(kept => `${kept.url}/`.startsWith(`${url}/`)),
  );

export const keepReply = async (
  account: Account,
  call: Call,
  reply: object,
) => {
  if (!isCurrent(account)) {
    return;
  }
  const {url, params = {}} = call;
  const laterPage = 'cursor' in params && Boolean(params.cursor);
  const spare = keptFor(account).filter(
    kept => kept.laterPage || !ALWAYS_KEPT.test(kept.url),
  );
  await Promise.all([
    drop(account, [
      // A fresh first page outdates the rest: they may hold what has since been withdrawn.
      ...spare.filter(kept => kept.url === url && kept.laterPage && !laterPage),
      ...sortBy(spare, 'savedAt').slice(0, -MAX_REPLIES),
    ]),
    replyRecords.note(account, {
      id: idOf(call),
      url,
      laterPage,
      savedAt: isoNow(),
      reply,
    }),
  ]);
};

/** Alters the kept replies, as a reducer does. Each stays as old as it was. */
export const amendReplies = (
  account: Account,
  amend: (reply: object) => void,
) => {
  for (const kept of keptFor(account)) {
    const reply = createNextState(kept.reply, amend);
    if (reply !== kept.reply) {
      void replyRecords.note(account, {...kept, reply});
    }
  }
};

/** One call to an address at a time, so that no older reply is kept over a newer. */
export const requestAndKeep = <Reply extends object>(
  account: Account,
  call: Call,
  isConfirmed = (_reply: Reply) => true,
) =>
  withLock(`${account.folder} asks ${call.url}`, async () => {
    const reply = await request<Reply>(account, call).catch(async error => {
      if (isGone(error)) {
        await dropReplies(account, call.url);
      }
      throw error;
    });
    assertConfirmed(isConfirmed(reply));
    await keepReply(account, call, reply);
    return reply;
  });

export const requestOrRecall = (account: Account, call: Call) =>
  requestAndKeep(account, call).catch(error => {
    const kept = replyRecords.inStore(account)[idOf(call)];
    if (!kept || isRefusal(failureOf(error))) {
      throw error;
    }
    return {...kept.reply, savedAt: kept.savedAt};
  });
