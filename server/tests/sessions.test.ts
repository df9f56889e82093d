import {describe, expect, test} from 'vitest';
import {clientOf, ok, PASSWORD} from './support/client';
import {serverForTests} from './support/server';

const server = serverForTests();

const signIn = (body: object) => server.anonymous.post('/auth/email', body);
const refresh = (refreshToken: string | null) =>
  server.anonymous.post('/auth/refresh', {refreshToken});
const statusWith = async (token: string) =>
  (await clientOf(server.url, token).get('/me')).status;

describe('email and password', () => {
  test('an address is the same in any case and with stray spaces', async () => {
    const {id, email} = await server.signUp();
    const typed = {email: ` ${email.toUpperCase()} `, password: PASSWORD};

    expect((await ok(signIn(typed))).user).toMatchObject({id, email});
    expect(
      await signIn({...typed, create: true, displayName: 'Twin'}),
    ).toMatchObject({status: 409, body: {code: 'email_taken'}});
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const {email} = await server.signUp();
    const wrong = await signIn({email, password: 'foul winds'});
    const unknown = await signIn({email: 'no@example.org', password: PASSWORD});

    expect(wrong).toMatchObject({status: 401, body: {code: 'bad_credentials'}});
    expect(unknown.body).toEqual(wrong.body);
  });

  test.each([
    {email: 'not an address'},
    {password: '1234567'},
    {displayName: '  '},
    {displayName: undefined},
    {displayName: 'nul\0'},
  ])('registering with %j is refused', async fault => {
    const good = {email: 'a@example.org', password: PASSWORD, displayName: 'A'};
    expect(await signIn({...good, create: true, ...fault})).toMatchObject({
      status: 400,
      body: {code: 'invalid_request'},
    });
  });

  test('neither passwords nor tokens are stored as they are', async () => {
    const {token, refreshToken} = await server.signUp();
    const stored = JSON.stringify(
      await Promise.all(
        (['users', 'sessions', 'sessionTokens'] as const).map(table =>
          server.db.selectFrom(table).selectAll().execute(),
        ),
      ),
    );

    expect(stored).toContain('$argon2id$');
    for (const secret of [PASSWORD, token, refreshToken]) {
      expect(stored).not.toContain(secret);
    }
  });
});

describe('refreshing', () => {
  test('a refresh whose reply was lost can be repeated, even late', async () => {
    const {refreshToken} = await server.signUp();
    await refresh(refreshToken);
    const received = await ok(refresh(refreshToken));
    await refresh(refreshToken);

    expect(await statusWith(received.token)).toBe(200);
    expect((await refresh(received.refreshToken)).status).toBe(200);
  });

  test('a refresh token dies once its successor is used', async () => {
    const {refreshToken} = await server.signUp();
    const second = await ok(refresh(refreshToken));
    await ok(refresh(second.refreshToken));

    expect((await refresh(refreshToken)).status).toBe(401);
  });

  test('an expired token is refused, and a refresh gives a live one', async () => {
    const {token, refreshToken} = await server.signUp();
    await server.db
      .updateTable('sessionTokens')
      .set({expiresAt: new Date().toISOString()})
      .execute();

    expect(await statusWith(token)).toBe(401);
    expect(await statusWith((await ok(refresh(refreshToken))).token)).toBe(200);
  });

  test('signing out ends that session and no other', async () => {
    const {email, token, refreshToken} = await server.signUp();
    const otherPhone = await ok(signIn({email, password: PASSWORD}));
    await ok(server.anonymous.post('/auth/sign-out', {refreshToken}));

    expect(await statusWith(token)).toBe(401);
    expect((await refresh(refreshToken)).body.code).toBe('unauthorized');
    expect(await statusWith(otherPhone.token)).toBe(200);
  });

  test("a browser's refresh token travels only in an HttpOnly cookie", async () => {
    const {email} = await server.signUp();
    const first = await signIn({email, password: PASSWORD, useCookie: true});
    const [cookie] = first.headers.getSetCookie();
    const second = await server.app.inject({
      method: 'POST',
      url: '/auth/refresh',
      headers: {cookie: cookie.split(';')[0]},
      body: {},
    });

    expect(cookie).toMatch(/HttpOnly.*SameSite=Strict/);
    expect(first.body.refreshToken).toBeNull();
    expect(second.json()).toMatchObject({refreshToken: null, user: {email}});
    expect(second.headers['set-cookie']).not.toBe(cookie);
  });
});

describe('with rate limits on', () => {
  const limited = serverForTests({rateLimit: true});
  const attempt = (
    email: string,
    password: string,
    remoteAddress = '127.0.0.1',
  ) =>
    limited.app.inject({
      method: 'POST',
      url: '/auth/email',
      body: {email, password},
      remoteAddress,
    });

  test('guessing is throttled, for that account at that address alone', async () => {
    const [target, clubmate] = [await limited.signUp(), await limited.signUp()];
    const guesses = await Promise.all(
      Array.from({length: 12}, (_, i) =>
        attempt(target.email, `guess no ${i}`),
      ),
    );

    expect(guesses.filter(guess => guess.statusCode === 401)).toHaveLength(10);
    expect((await attempt(target.email, PASSWORD)).json().code).toBe(
      'rate_limited',
    );
    expect((await attempt(clubmate.email, PASSWORD)).statusCode).toBe(200);
    expect(
      (await attempt(target.email, PASSWORD, '127.0.0.2')).statusCode,
    ).toBe(200);
  });

  test('a flood is refused with a time to wait', async () => {
    const flood = () =>
      limited.app.inject({method: 'POST', url: '/auth/refresh', body: {}});
    const answers = await Promise.all(Array.from({length: 601}, flood));
    const refused = answers.filter(answer => answer.statusCode === 429);

    expect(refused).toHaveLength(1);
    expect(refused[0].json().code).toBe('rate_limited');
    expect(Number(refused[0].headers['retry-after'])).toBeGreaterThan(0);
  });
});
