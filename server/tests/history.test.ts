import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {SUMMARY_VERSION} from '@sailtrack/core/summary';
import {expect, onTestFinished, test, vi} from 'vitest';
import {type Db, openDatabase} from '../src/database';
import {clientOf, ok, signUpAt} from './support/client';
import {serveInChildProcess} from './support/command';
import {idsIn} from './support/posts';
import {BEAT, BERTH, uploadSail} from './support/sails';
import {emptyStorage, serverForTests, startServer} from './support/server';

const server = serverForTests();

const SAILS = 50;
const daysLater = (days: number) =>
  BEAT.map(segment => ({
    ...segment,
    t: segment.t.map(t => t + days * 86_400_000),
  }));

test('after a change of zone a visitor waits for a page of sails, not for all, and sees them cut', async () => {
  const [sailor, visitor] = [await server.signUp(), await server.signUp()];
  const ids = [];
  for (let day = 0; day < SAILS; day++) {
    ids.unshift(await uploadSail(sailor, {track: daysLater(day)}));
  }
  const profile = `/users/${sailor.id}` as const;
  const list = `${profile}/sails` as const;
  const [uncut] = (await ok(visitor.get(list))).items;
  await ok(sailor.patch('/me', {privacyCenter: BERTH, privacyRadiusM: 200}));
  const rebuilds = vi.spyOn(server.ctx.workers, 'run');

  expect(await ok(visitor.get(`${profile}?seasons=false`))).not.toHaveProperty(
    'season',
  );
  const {items} = await ok(visitor.get(list));
  expect(rebuilds).toHaveBeenCalledTimes(items.length);
  expect(items.filter(({points}) => points! >= uncut.points!)).toEqual([]);

  expect((await ok(visitor.get(profile))).season.distanceNm).toBeCloseTo(
    SAILS * items[0].distanceNm!,
  );
  expect(await idsIn(visitor, list)).toEqual(ids);
});

test("a season goes by the sail's local date, and is the same from stored summaries", async () => {
  const [sailor, visitor] = [await server.signUp(), await server.signUp()];
  const {track} = simulateSail({
    script: beatSteps(4, 120),
    origin: {lat: -33.85, lon: 151.26},
    startedAt: '2026-01-01T09:30:00+11:00',
  });
  await uploadSail(sailor, {track});
  await uploadSail(sailor);
  const seasons = async () =>
    (await ok(visitor.get(`/users/${sailor.id}`))).seasons;
  const fresh = await seasons();

  expect(fresh).toMatchObject([
    {year: 2026, sails: 1},
    {year: 2025, sails: 1},
  ]);
  expect(await seasons()).toEqual(fresh);
});

const OFTEN = {interval: 5, timeout: 30_000};

const summariesForOthers = (db: Db) =>
  db
    .selectFrom('sailSummaries')
    .select(['version', 'startedAt'])
    .where('audience', '=', 'others')
    .execute();

test('killed in the midst of a change of zone, the server gives whole seasons and carries on unasked', async () => {
  const COUNT = 100;
  const storage = await emptyStorage();
  const killed = await serveInChildProcess(storage);
  const db = await openDatabase(storage);
  onTestFinished(() => db.destroy());
  const [asked, unasked, follower] = [
    await signUpAt(killed.url),
    await signUpAt(killed.url),
    await signUpAt(killed.url),
  ];
  for (const sailor of [asked, unasked]) {
    await Promise.all(Array.from({length: COUNT}, () => uploadSail(sailor)));
  }
  for (const sailor of [asked, unasked]) {
    await ok(sailor.patch('/me', {privacyCenter: BERTH, privacyRadiusM: 200}));
  }
  const cutSoFar = async () =>
    (await summariesForOthers(db)).filter(
      ({startedAt}) => Date.parse(startedAt!) > BEAT[0].t[0],
    ).length;
  await expect.poll(cutSoFar, OFTEN).toBeGreaterThan(0);
  await killed.signal('SIGKILL');
  expect(await cutSoFar()).toBeLessThan(COUNT);

  const {url, remove} = await startServer({...storage, rebuildDelayMs: 0});
  onTestFinished(remove);
  const visit = clientOf(url, follower.token).get;
  const {season} = await ok(visit(`/users/${asked.id}`));
  const [sail] = (await ok(visit(`/users/${asked.id}/sails`))).items;

  expect(season.sails).toBe(COUNT);
  expect(season.distanceNm).toBeCloseTo(COUNT * sail.distanceNm!);
  await expect.poll(cutSoFar, OFTEN).toBe(2 * COUNT);
});

test('summaries of an earlier version count at once, and are rebuilt after the next start', async () => {
  const [sailor, visitor] = [await server.signUp(), await server.signUp()];
  const sailId = await uploadSail(sailor);
  const profile = `/users/${sailor.id}` as const;
  const {season} = await ok(visitor.get(profile));
  await server.db
    .updateTable('sailSummaries')
    .set({version: '1.1', hours: 9})
    .where('sailId', '=', sailId)
    .execute();

  expect((await ok(visitor.get(profile))).season).toEqual({
    ...season,
    hours: 9,
  });

  const restarted = await startServer({...server.config, rebuildDelayMs: 0});
  onTestFinished(restarted.stop);
  await expect
    .poll(
      async () =>
        new Set(
          (await summariesForOthers(server.db)).map(({version}) => version),
        ),
      OFTEN,
    )
    .toEqual(new Set([SUMMARY_VERSION]));
  expect((await ok(visitor.get(profile))).season).toEqual(season);
});
