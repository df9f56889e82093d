import type {Account} from './account';
import {failureOf} from './failure';
import {type Call, callServer} from './http';
import {sessionToken} from './tokens';

/** A request in this account's name. On a 401 it refreshes the session and asks once more. */
export const request = async <Reply>(account: Account, call: Call) => {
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
