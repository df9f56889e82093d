import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {afterAll, expect, test, vi} from 'vitest';
import {ok, PASSWORD} from './support/client';
import {sailtrack} from './support/command';
import {serverForTests} from './support/server';

const inboxes = new Map<string, string>();
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData: async (stream, {envelope}, done) => {
    const quotedPrintable = await text(stream);
    inboxes.set(
      envelope.rcptTo[0].address,
      quotedPrintable.replaceAll('=\r\n', '').replaceAll('=3D', '='),
    );
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void smtp.close());

const server = serverForTests({
  origin: 'https://club.example.org',
  mail: {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    from: 'club@example.org',
  },
});

const forgot = (body: object) =>
  server.anonymous.post('/auth/forgot-password', body);
const mailTo = (email: string) =>
  vi.waitUntil(() => inboxes.get(email), 10_000);
const tokenIn = (words: string) =>
  words.match(
    /https:\/\/club\.example\.org\/app\/reset-password\?token=([\w-]+)/,
  )![1];
const reset = (token: string) =>
  server.anonymous.post('/auth/reset-password', {
    token,
    password: 'a new password',
  });
const signInStatus = async (email: string, password: string) =>
  (await server.anonymous.post('/auth/email', {email, password})).status;

test("the mail is in the sailor's language; its link works once and ends every session", async () => {
  const sailor = await server.signUp();
  await ok(sailor.patch('/me', {language: 'it'}));
  await ok(forgot({email: sailor.email.toUpperCase(), language: 'fr'}));
  const mail = await mailTo(sailor.email);
  await ok(reset(tokenIn(mail)));

  expect(mail).toContain('Subject: Reimposta');
  expect((await sailor.get('/me')).status).toBe(401);
  expect(
    (await sailor.post('/auth/refresh', {refreshToken: sailor.refreshToken}))
      .status,
  ).toBe(401);
  expect(await signInStatus(sailor.email, PASSWORD)).toBe(401);
  expect(await signInStatus(sailor.email, 'a new password')).toBe(200);
  expect((await reset(tokenIn(mail))).body.code).toBe('invalid_reset_token');
});

test('an expired link changes nothing', async () => {
  const {email} = await server.signUp();
  await ok(forgot({email}));
  const token = tokenIn(await mailTo(email));
  await server.db
    .updateTable('passwordResets')
    .set({expiresAt: new Date().toISOString()})
    .execute();

  expect((await reset(token)).body.code).toBe('invalid_reset_token');
  expect(await signInStatus(email, PASSWORD)).toBe(200);
});

test('an unknown address gets the same answer, and no address can be flooded', async () => {
  const statuses = [];
  for (let i = 0; i < 6; i++) {
    statuses.push((await forgot({email: 'nobody@example.org'})).status);
  }

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  expect(inboxes.has('nobody@example.org')).toBe(false);
});

test("the operator's command gives a link while the server runs", async () => {
  const {email} = await server.signUp();
  const {stdout} = await sailtrack(server.config, 'reset-password', email);
  await ok(reset(stdout.match(/token=(\S+)/)![1]));

  expect(await signInStatus(email, 'a new password')).toBe(200);
});

test('neither an address nor a name can add a line to the mail', async () => {
  const header = '\r\nBcc: other@example.org';
  const sailor = await server.signUp(`Ana${header}`);

  expect((await forgot({email: sailor.email + header})).status).toBe(400);
  await ok(forgot({email: sailor.email}));
  expect(await mailTo(sailor.email)).not.toContain('other@example.org');
});
