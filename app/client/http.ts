import type {ApiErrorBody} from '@sailtrack/core/api/errors';
import {MINUTE_MS, SECOND_MS} from '@sailtrack/core/time';
import axios from 'axios';
import {postPhoto} from '../device/upload';
import {parseJson} from '../helpers/json';
import {noteServerDate} from './clock';
import {FailureError} from './failure';

export interface Call {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  body?: unknown;
  /** Posts this file, in place of a body. */
  photoPath?: string;
  /** The reply may be large. */
  slow?: boolean;
}

const TIMEOUT_MS = 20 * SECOND_MS;
const SLOW_TIMEOUT_MS = 10 * MINUTE_MS;
/** A weak signal offshore. The timeout covers the whole request, so it must grow with the body. */
const SLOWEST_BYTES_PER_MS = 5;

interface RawReply {
  status: number;
  text: string;
  date?: unknown;
}

const exchange = async (
  serverUrl: string,
  call: Call,
  token?: string,
): Promise<RawReply> => {
  const url = serverUrl + call.url;
  const headers: Record<string, string> = token
    ? {Authorization: `Bearer ${token}`}
    : {};
  if (call.photoPath) {
    const path = call.photoPath;
    return postPhoto({url, headers, path, timeoutMs: SLOW_TIMEOUT_MS});
  }

  const data = call.body === undefined ? undefined : JSON.stringify(call.body);
  const reply = await axios.request<string>({
    url,
    method: call.method,
    params: call.params,
    headers: data ? {...headers, 'Content-Type': 'application/json'} : headers,
    data,
    timeout:
      (call.slow ? SLOW_TIMEOUT_MS : TIMEOUT_MS) +
      Math.round((data?.length ?? 0) / SLOWEST_BYTES_PER_MS),
    // Left to itself, axios would parse the text again to check it.
    transformRequest: [],
    responseType: 'text',
    validateStatus: null,
  });
  return {status: reply.status, text: reply.data, date: reply.headers.date};
};

/** One request. It resolves only with a reply in our server's form, and else throws a `FailureError`. */
export const callServer = async <Reply>(
  serverUrl: string,
  call: Call,
  token?: string,
): Promise<Reply> => {
  const sentAt = Date.now();
  const {status, text, date} = await exchange(serverUrl, call, token).catch(
    () => {
      throw new FailureError('unreachable');
    },
  );
  if (status === 204) {
    return null as Reply;
  }

  const body = parseJson<Partial<ApiErrorBody>>(text);
  if (status < 300 && body && typeof body === 'object') {
    noteServerDate(date, sentAt);
    return body as Reply;
  }
  throw typeof body?.code === 'string'
    ? new FailureError(body.code, status)
    : new FailureError(status >= 500 ? 'unreachable' : 'unconfirmed');
};

/** Throws unless the reply shows that the server did what was asked. */
export const assertConfirmed = (shown: boolean) => {
  if (!shown) {
    throw new FailureError('unconfirmed');
  }
};
