import type {Account} from './account';
import {failureOf} from './failure';
import {type Call, callServer} from './http';
import {sessionToken} from './tokens';

/** On a 401 it refreshes the session and asks once more. */
const authorised = async <Reply>(account: Account, call: Call) => {
  const {serverUrl, userId} = account;
  if (!userId || call.url.startsWith('/auth/')) {
    return callServer<Reply>(serverUrl, call);
  }

  const token = await sessionToken(account);
  try {
    return await callServer<Reply>(serverUrl, call, token);
  } catch (error) {
    if (failureOf(error).status !== 401) {
      throw error;
    }
    const fresh = await sessionToken(account, token);
    return callServer<Reply>(serverUrl, call, fresh);
  }
};

let afterChange = async (_account: Account, _call: Call) => {};

/** The listener hears of each change that the server confirms, before whoever asked for it does. */
export const onChangeConfirmed = (listener: typeof afterChange) => {
  afterChange = listener;
};

/** A request in this account's name. */
export const request = async <Reply>(account: Account, call: Call) => {
  const reply = await authorised<Reply>(account, call);
  if (account.userId && (call.method ?? 'GET') !== 'GET') {
    await afterChange(account, call);
  }
  return reply;
};
