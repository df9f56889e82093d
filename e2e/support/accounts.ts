import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import type {Session, User} from '@sailtrack/core/api/accounts';
import {acceptDisclaimer, button} from './app';

export const PASSWORD = 'fair winds and seas';

export interface Account {
  email: string;
  token: string;
  user: User;
  /** A request in this sailor's name. It throws unless the server answers 2xx. */
  call: <Reply>(method: string, path: string, body?: unknown) => Promise<Reply>;
}

const caller =
  (serverUrl: string, token?: string): Account['call'] =>
  async (method, path, body) => {
    const reply = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(body !== undefined && {'content-type': 'application/json'}),
      },
      body: JSON.stringify(body),
    });
    const text = await reply.text();
    if (!reply.ok) {
      throw new Error(`${method} ${path}: ${reply.status} ${text}`);
    }
    return JSON.parse(text || 'null');
  };

/** Makes a new account through the API. */
export const signUp = async (
  serverUrl: string,
  displayName = 'Ana Example',
): Promise<Account> => {
  const email = `${randomUUID()}@example.org`;
  const {token, user} = await caller(serverUrl)<Session>(
    'POST',
    '/auth/email',
    {
      email,
      password: PASSWORD,
      create: true,
      displayName,
    },
  );
  return {email, token, user, call: caller(serverUrl, token)};
};

/** Fills in and sends the form on the Sign-in screen. */
export const signIn = async (
  page: Page,
  email: string,
  password = PASSWORD,
): Promise<void> => {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await button(page, 'Sign in').click();
};

/** A first launch, as far as the tabs, or as the screen at `path`. */
export const openSignedIn = async (
  page: Page,
  {email}: Pick<Account, 'email'>,
  path = '',
): Promise<void> => {
  await acceptDisclaimer(page, path);
  await signIn(page, email);
  await button(page, 'Continue without an account').waitFor({
    state: 'detached',
  });
};
