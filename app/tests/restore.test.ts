import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {exampleSail, idle, launchServices} from './launchServices';
import {serverForTests} from './server';

const server = serverForTests();

const sailtrack = (...args) =>
  execFileSync(
    process.execPath,
    [
      join(__dirname, '../../server/bin/sailtrack.js'),
      ...args,
      '--data',
      server.dataDir,
    ],
    {env: {...process.env, DATABASE_URL: ''}},
  );

test('a sail that a restore has lost goes up again, as private', async () => {
  const backup = mkdtempSync(join(tmpdir(), 'sailtrack-backup-'));
  const ana = await server.signUp();
  let app = await launchServices();
  await app.signIn(ana);
  const kept = await app.saveSail(exampleSail({visibility: 'public'}));
  await idle();
  sailtrack('backup', backup);
  const lost = await app.saveSail(exampleSail({visibility: 'public'}));
  await idle();

  await server.kill();
  rmSync(server.dataDir, {recursive: true});
  sailtrack('restore', backup, '--current');
  rmSync(backup, {recursive: true});
  await server.start();
  const onServer = ({id}) => ana.call('GET', `/sails/${id}`);
  expect((await onServer(lost)).status).toBe(404);
  app = await launchServices();
  await idle();

  expect(await onServer(kept)).toMatchObject({visibility: 'public'});
  expect(await onServer(lost)).toMatchObject({
    visibility: 'private',
    points: lost.points,
  });
  expect(app.stateOf(lost)).toBe('synced');
  const {revision} = await ana.call('GET', '/me/sails');
  expect(
    await ana.call('GET', `/me/sails?since=${revision}`),
  ).not.toHaveProperty('idsAfterRestore');
});
