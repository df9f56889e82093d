import {randomUUID} from 'node:crypto';

export const PASSWORD = 'fair winds';

/** Calls a server over HTTP. Each call resolves to `{status, body, headers}`, whatever the status. */
export const clientOf = (url: string, token?: string) => {
  const call = async (method: string, path: string, body?: unknown) => {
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
  return {
    call,
    get: (path: string) => call('GET', path),
    post: (path: string, body?: unknown) => call('POST', path, body),
    put: (path: string, body?: unknown) => call('PUT', path, body),
    patch: (path: string, body?: unknown) => call('PATCH', path, body),
    delete: (path: string, body?: unknown) => call('DELETE', path, body),
  };
};

export type Client = ReturnType<typeof clientOf>;

/** The body of a call that has to succeed. */
export const ok = async (call: ReturnType<Client['call']>) => {
  const {status, body} = await call;
  if (status >= 300) {
    throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  }
  return body;
};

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
  const id: string = user.id;
  return {...clientOf(url, token), id, email, token, refreshToken, displayName};
};

export type Account = Awaited<ReturnType<typeof signUpAt>>;
