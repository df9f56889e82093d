import {type Provider, PROVIDERS} from '@sailtrack/core/api/accounts';
import {type CryptoKey, decodeJwt, generateKeyPair, UnsecuredJWT} from 'jose';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {tidyUp} from '../src/housekeeping';
import {sha256Hex} from '../src/secrets';
import {clientOf, ok} from './support/client';
import {CLIENT_ID, startProviders} from './support/providers';
import {serverForTests, startServer} from './support/server';

const providers = await startProviders();
const server = serverForTests(providers.config);

const NONCE = 'once';

const signIn = (body: object, to = server) =>
  to.anonymous.post('/auth/token', {nonce: NONCE, ...body});

const tokenFrom = (provider: Provider, claims = {}, key?: CryptoKey) =>
  providers.idToken(
    provider,
    {nonce: provider === 'apple' ? sha256Hex(NONCE) : NONCE, ...claims},
    key,
  );

describe.each(PROVIDERS)('%s', provider => {
  test('a good token makes an account, and later finds it again', async () => {
    const idToken = await tokenFrom(provider);
    const first = await ok(signIn({provider, idToken, displayName: 'Inês'}));
    const again = await ok(signIn({provider, idToken}));

    expect(again.user).toMatchObject({
      id: first.user.id,
      displayName: 'Inês',
      email: null,
    });
  });

  test.each([
    ['another issuer', () => tokenFrom(provider, {iss: 'https://example.org'})],
    ['another audience', () => tokenFrom(provider, {aud: 'another.app'})],
    ['a past expiry', () => tokenFrom(provider, {exp: Date.now() / 1000 - 60})],
    ['no expiry', () => tokenFrom(provider, {exp: undefined})],
    ['another nonce', () => tokenFrom(provider, {nonce: 'twice'})],
    ['no subject', () => tokenFrom(provider, {sub: undefined})],
    [
      "another's signature",
      async () =>
        tokenFrom(provider, {}, (await generateKeyPair('RS256')).privateKey),
    ],
    [
      'no signature',
      async () =>
        new UnsecuredJWT(decodeJwt(await tokenFrom(provider))).encode(),
    ],
    ['no sense in it', async () => 'a.b.c'],
  ])('a token with %s is refused', async (_fault, make) => {
    expect(await signIn({provider, idToken: await make()})).toMatchObject({
      status: 401,
      body: {code: 'bad_provider_token'},
    });
  });

  test('only Google may leave the nonce out', async () => {
    const idToken = await tokenFrom(provider);
    const {status} = await signIn({provider, idToken, nonce: undefined});
    expect(status).toBe(provider === 'google' ? 200 : 401);
  });
});

test("Facebook's access token must be valid, and for our app", async () => {
  const good = {is_valid: true, app_id: CLIENT_ID, user_id: 'android'};
  providers.state.accessTokens = {
    good,
    dead: {...good, is_valid: false},
    foreign: {...good, app_id: '1'},
  };
  const statuses = ['good', 'dead', 'foreign', 'unknown'].map(
    async idToken => (await signIn({provider: 'facebook', idToken})).status,
  );

  expect(await Promise.all(statuses)).toEqual([200, 401, 401, 401]);
});

test('accounts are never joined, by email address or by subject', async () => {
  const {id, email} = await server.signUp();
  const ids = new Set([id]);
  for (const provider of ['apple', 'google'] as const) {
    const idToken = await tokenFrom(provider, {
      sub: 'twin',
      email,
      email_verified: true,
    });
    ids.add((await ok(signIn({provider, idToken}))).user.id);
  }
  expect(ids.size).toBe(3);
});

test("deleting an account revokes Apple's token, later if Apple is down", async () => {
  const deleteAppleAccount = async (sub: string, down: boolean) => {
    const idToken = await tokenFrom('apple', {sub});
    const {token} = await ok(
      signIn({provider: 'apple', idToken, authorizationCode: sub}),
    );
    providers.state.down = down;
    await ok(clientOf(server.url, token).delete('/me', {confirm: 'DELETE'}));
  };
  const queued = server.db.selectFrom('appleRevocations').selectAll();

  await deleteAppleAccount('first', false);
  await vi.waitFor(
    async () => expect(await queued.execute()).toEqual([]),
    10_000,
  );
  await deleteAppleAccount('second', true);
  await vi.waitFor(
    () => expect(server.logLines.join()).toContain('not_yet_revoked'),
    10_000,
  );
  providers.state.down = false;
  await tidyUp(server.ctx);

  expect(providers.state.revoked).toEqual([
    'token for first',
    'token for second',
  ]);
  expect(await queued.execute()).toEqual([]);
});

test('a provider that is down, or not set up, is told apart from a bad token', async () => {
  const googleOnly = await startServer({google: providers.config.google});
  providers.state.down = true;
  onTestFinished(async () => {
    providers.state.down = false;
    await googleOnly.remove();
  });
  const codeFor = async (provider: Provider) =>
    (await signIn({provider, idToken: await tokenFrom(provider)}, googleOnly))
      .body.code;

  expect(await ok(googleOnly.anonymous.get('/auth/options'))).toEqual({
    providers: ['google'],
    mail: false,
  });
  expect(await codeFor('google')).toBe('provider_unreachable');
  expect(await codeFor('apple')).toBe('provider_not_set_up');
});
