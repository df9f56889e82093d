import {mkdir, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {afterAll, describe, expect, test} from 'vitest';
import {readConfig} from '../src/config';
import {ok, PASSWORD} from './support/client';
import {uploadPhoto} from './support/photos';
import {serverForTests, temporaryDir, type TestServer} from './support/server';

const webDir = await temporaryDir();
await mkdir(join(webDir, 'assets'));
await writeFile(join(webDir, 'index.html'), 'the page');
await writeFile(join(webDir, 'assets/app.js'), 'the script');
await writeFile(join(webDir, 'assets/app.js.gz'), gzipSync('the script'));
afterAll(() => rm(webDir, {recursive: true}));

const server = serverForTests({webDir, logLevel: 'debug'});

describe('the web app', () => {
  test('the root leads to it, and a deep link gets its page', async () => {
    expect((await server.anonymous.get('/')).headers.get('location')).toBe(
      '/app/',
    );
    for (const path of [
      '/app/',
      '/app/events/1',
      '/app/reset-password?token=a.b',
    ]) {
      const {body, headers} = await server.anonymous.get(path);
      expect([`${body}`, headers.get('cache-control')]).toEqual([
        'the page',
        'public, max-age=0',
      ]);
    }
  });

  test('an asset comes compressed and is cached for good', async () => {
    const {body, headers} = await server.anonymous.get('/app/assets/app.js');

    expect(`${body}`).toBe('the script');
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test('a missing file is not answered with the page, nor one outside the folder at all', async () => {
    await writeFile(`${webDir}.txt`, 'outside');
    const outside = await server.anonymous.get(
      `/app/..%2F${webDir.split('/').pop()}.txt`,
    );
    await rm(`${webDir}.txt`);

    expect((await server.anonymous.get('/app/assets/old.js')).status).toBe(404);
    expect(outside.body).toHaveProperty('code');
  });
});

test.each([
  ['an unknown route', {url: '/nowhere'}, 'not_found'],
  ['a malformed URL', {url: '/sails/%zz'}, 'invalid_request'],
  ['broken JSON', {body: '{"email":'}, 'invalid_request'],
  ['a prototype in JSON', {body: '{"__proto__": {}}'}, 'invalid_request'],
  [
    'deeply nested JSON',
    {body: `${'['.repeat(200_000)}${']'.repeat(200_000)}`},
    'invalid_request',
  ],
  ['a body over 1 MB', {body: `"${'x'.repeat(2 ** 20)}"`}, 'too_large'],
  [
    'a form',
    {body: 'a=b', headers: {'content-type': 'text/plain'}},
    'unsupported_media_type',
  ],
])('%s is refused in the one error shape', async (_name, request, code) => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/email',
    headers: {'content-type': 'application/json'},
    ...request,
  });
  expect(response.json()).toEqual({code, message: expect.any(String)});
});

test('the log names routes, but no token, address or position', async () => {
  const sailor = await server.signUp();
  await ok(sailor.patch('/me', {privacyCenter: {lat: 38.6912, lon: -9.4187}}));
  await sailor.get('/chart/tiles/14/7763/6281.pbf');
  await sailor.get('/chart/tile/14/7763/6281.pbf');
  const photoUrl = await uploadPhoto(sailor);
  await ok(sailor.get(photoUrl));
  const log = server.logLines.join();

  expect(log).toContain('"route":"/me"');
  for (const secret of [
    sailor.token,
    sailor.refreshToken,
    sailor.email,
    PASSWORD,
    '38.6912',
    '7763/6281',
    'signature',
  ]) {
    expect(log).not.toContain(secret);
  }
});

test.each([
  [{DATABASE_URL: 'mysql://localhost/club'}, 'DATABASE_URL'],
  [{SAILTRACK_TRUST_PROXY: 'true'}, 'SAILTRACK_TRUST_PROXY'],
  [{SAILTRACK_RATE_LIMIT: 'sometimes'}, 'SAILTRACK_RATE_LIMIT'],
  [
    {
      SAILTRACK_SMTP_URL: 'smtp://localhost',
      SAILTRACK_MAIL_FROM: 'a@example.org',
    },
    'SAILTRACK_ORIGIN',
  ],
  [{SAILTRACK_FACEBOOK_APP_ID: '1'}, 'SAILTRACK_FACEBOOK_APP_SECRET'],
])('the settings %j are refused, naming %s', (environment, name) => {
  expect(() => readConfig('data', environment)).toThrow(name);
});

describe('behind a proxy', () => {
  const proxied = serverForTests({trustProxy: '127.0.0.1'});

  test('forwarded headers count only where the proxy is trusted', async () => {
    const originSeenBy = async (host: TestServer) => {
      const sailor = await host.signUp();
      const response = await host.app.inject({
        method: 'PATCH',
        url: '/me',
        body: {photoUrl: await uploadPhoto(sailor)},
        headers: {
          authorization: `Bearer ${sailor.token}`,
          'x-forwarded-host': 'club.example.org',
          'x-forwarded-proto': 'https',
        },
      });
      return new URL(response.json().photoUrl).origin;
    };

    expect(await originSeenBy(proxied)).toBe('https://club.example.org');
    expect(await originSeenBy(server)).toBe('http://localhost');
  });
});
