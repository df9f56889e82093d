import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {rm} from 'node:fs/promises';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {pointCount} from '@sailtrack/core/track';
import {sql} from 'kysely';
import {expect, onTestFinished, test, vi} from 'vitest';
import {clientOf, ok, signUpAt} from './support/client';
import {sailtrack, serveInChildProcess} from './support/command';
import {uploadPhoto} from './support/photos';
import {startPostgres} from './support/postgres';
import {BEAT, sailBody, uploadSail} from './support/sails';
import {emptyStorage, onPostgres, startServer} from './support/server';

test('a confirmed sail survives kill -9, and a shutdown lets an upload finish', async () => {
  const storage = await emptyStorage();
  onTestFinished(() => rm(storage.dataDir, {recursive: true}));
  const killed = await serveInChildProcess(storage);
  const sailor = await signUpAt(killed.url);
  const id = await uploadSail(sailor);
  await killed.signal('SIGKILL');

  const {url, signal} = await serveInChildProcess(storage);
  const kept = await ok(clientOf(url, sailor.token).get(`/sails/${id}`));
  const upload = request(`${url}/sails/${randomUUID()}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${sailor.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  const exitCode = signal('SIGTERM');
  await vi.waitFor(
    () => expect(fetch(`${url}/health`)).rejects.toThrow(),
    5000,
  );
  const [response] = await once(
    upload.end(JSON.stringify(sailBody())),
    'response',
  );

  expect(pointCount(kept.track)).toBe(pointCount(BEAT));
  expect(await json(response)).toMatchObject({points: pointCount(BEAT)});
  expect(await exitCode).toBe(0);
});

test.skipIf(onPostgres)(
  'with no room left, a sail is refused whole, reads go on, and a retry works',
  async () => {
    const server = await startServer();
    onTestFinished(server.remove);
    const sailor = await server.signUp();
    const earlier = await uploadSail(sailor);
    const path = `/sails/${randomUUID()}` as const;
    // SQLite then fails just as it does on a full disk.
    await sql`pragma max_page_count = 1`.execute(server.db);

    expect(await sailor.put(path, sailBody())).toMatchObject({
      status: 507,
      body: {code: 'storage_full'},
    });
    expect((await sailor.get(path)).status).toBe(404);
    expect((await ok(sailor.get(`/sails/${earlier}`))).tacks).toBe(4);

    await sql`pragma max_page_count = 1000000`.execute(server.db);
    expect((await ok(sailor.put(path, sailBody()))).points).toBe(
      pointCount(BEAT),
    );
    expect(
      await server.db.selectFrom('tracks').select('id').execute(),
    ).toHaveLength(2);
  },
);

test.runIf(onPostgres)(
  'while PostgreSQL is away, calls are refused clearly and no one is signed out',
  async () => {
    const postgres = await startPostgres();
    const server = await startServer({databaseUrl: `${postgres.url}/postgres`});
    onTestFinished(() => server.remove().then(postgres.remove));
    const sailor = await server.signUp();
    await uploadSail(sailor);
    const ids = Array.from({length: 30}, () => randomUUID());
    const upload = (id: string) => sailor.put(`/sails/${id}`, sailBody());
    const [during] = await Promise.all([
      Promise.all(ids.map(upload)),
      postgres.stop(),
    ]);
    const away = [
      ...during.filter(({status}) => status !== 200),
      await sailor.get('/health'),
      await sailor.get('/me'),
      await sailor.post('/auth/refresh', {refreshToken: sailor.refreshToken}),
    ];
    const starting = await sailtrack(server.config, 'serve', '--port', '0');

    expect(
      new Set(away.map(({status, body}) => `${status} ${body.code}`)),
    ).toEqual(new Set(['503 database_unavailable']));
    expect(starting).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(
        /^sailtrack: Cannot open the database: .*\n$/,
      ),
    });

    await postgres.start();
    await Promise.all(
      ids.filter((_, i) => during[i].status !== 200).map(id => ok(upload(id))),
    );
    expect((await ok(sailor.get('/me/sails'))).sails).toHaveLength(31);
  },
);

test.runIf(onPostgres)(
  'processes that start at once on an empty database share accounts and photos',
  async () => {
    const storage = await emptyStorage();
    const servers = await Promise.all(
      [1, 2, 3].map(() => startServer(storage)),
    );
    onTestFinished(
      async () => void (await Promise.all(servers.map(({remove}) => remove()))),
    );
    const sailor = await servers[0].signUp();
    const {pathname, search} = new URL(await uploadPhoto(sailor));

    for (const {url} of servers) {
      const client = clientOf(url, sailor.token);
      expect((await client.get('/me')).status).toBe(200);
      expect((await client.get(pathname + search)).status).toBe(200);
    }
  },
);
