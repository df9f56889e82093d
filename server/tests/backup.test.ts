import {readdirSync} from 'node:fs';
import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import {hiddenCircles} from '@sailtrack/core/privacy';
import {pointCount} from '@sailtrack/core/track';
import {expect, onTestFinished, test} from 'vitest';
import {restore} from '../src/backup/backup';
import type {Config} from '../src/config';
import type {Db} from '../src/database';
import {type Client, clientOf, ok, PASSWORD} from './support/client';
import {sailtrack} from './support/command';
import {signUpFullAccount, TRACE} from './support/fullAccount';
import {
  emptyStorage,
  serverForTests,
  startServer,
  temporaryDir,
} from './support/server';
import {dumpTables} from './support/tables';

const server = serverForTests();

const SAMPLES = join(import.meta.dirname, 'samples');

const startOn = async (storage: Partial<Config>) => {
  const restored = await startServer(storage);
  onTestFinished(restored.remove);
  return restored;
};

test('a current backup of a running server restores to the same rows, photos and sessions', async () => {
  const {sailor, sailId} = await signUpFullAccount(server);
  const [folder, storage] = [await temporaryDir(), await emptyStorage()];
  onTestFinished(() => rm(folder, {recursive: true}));

  expect(await sailtrack(server.config, 'backup', folder)).toMatchObject({
    stderr: '',
    exitCode: 0,
  });
  expect(
    await sailtrack(storage, 'restore', folder, '--current'),
  ).toMatchObject({
    stderr: '',
    exitCode: 0,
  });
  const restored = await startOn(storage);
  const again = clientOf(restored.url, sailor.token);

  const original = await dumpTables(server.db);
  expect(await dumpTables(restored.db)).toEqual({
    ...original,
    secrets: [expect.stringMatching(/^restoredAt/), ...original.secrets],
  });
  expect(await ok(again.get(`/sails/${sailId}`))).toEqual({
    ...(await ok(sailor.get(`/sails/${sailId}`))),
    owner: expect.objectContaining({id: sailor.id}),
  });
  const photoOf = async (client: Client) =>
    client.download((await ok(client.get('/me'))).photoUrl!);
  expect(await photoOf(again)).toEqual(await photoOf(sailor));
  await expect(restore(restored.config, folder)).rejects.toThrow(
    'There is a database here already',
  );
});

const versions = readdirSync(SAMPLES).filter(name => /^\d/.test(name));

test.each(versions)(
  'the data folder of version %s opens whole',
  async version => {
    const storage = await emptyStorage();
    await restore({...server.config, ...storage}, join(SAMPLES, version));
    const {db, url, anonymous} = await startOn(storage);
    const {email} = await db
      .selectFrom('users')
      .select('email')
      .where('displayName', '=', `Example ${TRACE}`)
      .executeTakeFirstOrThrow();
    const {token} = await ok(
      anonymous.post('/auth/email', {email, password: PASSWORD}),
    );
    const sailor = clientOf(url, token);
    const {user, sails, posts, results} = await ok(sailor.get('/me/export'));
    const path = `/sails/${sails[1].id}` as const;
    const [whole, cut] = [
      await ok(sailor.get(path)),
      await ok(sailor.get(`${path}?as=others`)),
    ];
    const columnsOf = async (database: Db) =>
      (await database.introspection.getTables())
        .flatMap(({name, columns}) =>
          columns.map(column => `${name}.${column.name} ${column.dataType}`),
        )
        .sort();

    // They differ if a released migration was edited, where a new one should have been added.
    expect(await columnsOf(db)).toEqual(await columnsOf(server.db));
    expect([sails.length, posts.length, results.length]).toEqual([2, 2, 1]);
    expect(posts).toMatchObject([
      {visibility: 'public'},
      {visibility: 'private'},
    ]);
    expect(whole).toMatchObject({
      title: TRACE,
      tacks: 4,
      points: pointCount(whole.track),
    });
    // The circle and the cut are those that 0.1.0 itself gave.
    expect(hiddenCircles(user)).toEqual([
      {
        center: {lat: 38.678699558627855, lon: -9.386482375966528},
        radiusM: 350,
      },
    ]);
    expect([whole.points, pointCount(cut.track)]).toEqual([601, 479]);
    const lateCuts = await db
      .selectFrom('crewCircles')
      .select('circles')
      .execute();
    expect(lateCuts.flatMap(({circles}) => JSON.parse(circles))).toMatchObject([
      {radiusM: 650},
    ]);
    await sailor.download(user.photoUrl!);
  },
);
