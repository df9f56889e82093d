import {randomUUID} from 'node:crypto';
import type {ApiErrorBody} from '@sailtrack/core/api/errors';
import type {ReplyTo} from './replies';

export const PASSWORD = 'fair winds';

export interface Answer<Reply = unknown> {
  status: number;
  headers: Headers;
  /** Parsed, if it is JSON, and otherwise a `Buffer`. */
  body: Reply & Partial<ApiErrorBody>;
}

/** Calls a server over HTTP. Each call resolves to its answer, whatever the status. */
export const clientOf = (url: string, token?: string) => {
  const call = async <Reply = unknown>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Answer<Reply>> => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, url), {
      method,
      redirect: 'manual',
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const {status, headers} = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const gaveJson = headers.get('content-type')?.includes('json');
    return {status, headers, body: gaveJson ? JSON.parse(`${bytes}`) : bytes};
  };
  const by =
    <Method extends string>(method: Method) =>
    <Path extends string>(path: Path, body?: unknown) =>
      call<ReplyTo<`${Method} ${Path}`>>(method, path, body);
  return {
    call,
    get: by('GET'),
    post: by('POST'),
    put: by('PUT'),
    patch: by('PATCH'),
    delete: by('DELETE'),
    download: (link: string) => ok(call<Buffer>('GET', link)),
  };
};

export type Client = ReturnType<typeof clientOf>;

/** The body of a call that has to succeed. */
export const ok = async <Reply>(
  call: Promise<Answer<Reply>>,
): Promise<Reply> => {
  const {status, body} = await call;
  if (status >= 300) {
    throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  }
  return body;
};

export const codeOf = async (call: Promise<Answer>) => (await call).body.code;

/** A new account, as a client that is signed in to it. */
export const signUpAt = async (url: string, displayName = 'Example Sailor') => {
  const email = `${randomUUID()}@example.org`;
  const {token, refreshToken, user} = await ok(
    clientOf(url).post('/auth/email', {
      email,
      password: PASSWORD,
      create: true,
      displayName,
    }),
  );
  const {id} = user;
  return {...clientOf(url, token), id, email, token, refreshToken, displayName};
};

export type Account = Awaited<ReturnType<typeof signUpAt>>;
