import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {openSignedIn, PASSWORD, signIn, signUp} from './support/accounts';
import {
  acceptDisclaimer,
  answer,
  button,
  openAsGuest,
  openTab,
  topBar,
} from './support/app';
import {COMMAND} from './support/server';
import {expect, test} from './support/test';

test('mistakes show beside their fields, and an unknown address is offered an account', async ({
  page,
}) => {
  await acceptDisclaimer(page);
  await expect(
    button(page, 'Google: not set up on this server'),
  ).toBeDisabled();
  await signIn(page, 'ana.example.org', 'short');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a valid email address.',
    'Use at least 8 characters.',
  ]);

  await signIn(page, ` ${randomUUID()}@Example.org `);
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  await button(page, 'Create one').click();
  await page.getByRole('textbox', {name: 'Your name'}).fill('Ana Example');
  await button(page, 'Create account').click();
  await expect(page).toHaveURL('/app/sail');
});

test('a session outlives a reload in a cookie that no script can read, until sign-out', async ({
  page,
  server,
}) => {
  const ana = await signUp(server.url);
  await openSignedIn(page, ana, 'settings');
  await expect(page.getByText(ana.email)).toBeVisible();
  const [cookie] = await page.context().cookies();
  expect(cookie.httpOnly).toBe(true);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    cookie.value,
  );

  await ana.call('PATCH', '/me', {bowOffsetM: 4});
  await page.reload();
  await expect(page.getByRole('textbox', {name: 'Bow offset'})).toHaveValue(
    '4',
  );

  await page.context().setOffline(true);
  await button(page, /^Sign out/).click();
  await answer(page, 'Sign out');
  await expect(topBar(page)).toContainText('Sign in');
  await page.context().setOffline(false);
  await expect.poll(() => page.context().cookies()).toEqual([]);
});

test('with no account, the feed asks for one', async ({page, server}) => {
  await openAsGuest(page);
  await openTab(page, 'Feed');
  await button(page, 'Sign in').click();
  await signIn(page, (await signUp(server.url)).email, PASSWORD);
  await expect(page).toHaveURL('/app/sail');
});

test('a reset link opens before sign-in, and its new password works', async ({
  page,
  server,
}) => {
  const {email} = await signUp(server.url);
  await acceptDisclaimer(page);
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send link').click();
  await expect(page.getByRole('alert')).toContainText('can’t send email');

  const printed = execFileSync(
    process.execPath,
    [COMMAND, 'reset-password', email, '--data', server.dataDir],
    {encoding: 'utf8', env: {...process.env, DATABASE_URL: ''}},
  );
  await page.goto(printed.trim().split('\n')[1]);
  await page.getByLabel('New password').fill('a new password');
  await button(page, 'Save').click();
  await expect(page.getByText('Your password is changed')).toBeVisible();
  await signIn(page, email, 'a new password');
  await expect(page).toHaveURL('/app/sail');
});
