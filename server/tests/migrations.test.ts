import {cp} from 'node:fs/promises';
import {join} from 'node:path';
import type {LatLon} from '@sailtrack/core/geo';
import {judge, type RaceFix} from '@sailtrack/core/race';
import {isoTime} from '@sailtrack/core/time';
import Sqlite from 'better-sqlite3';
import {describe, expect, onTestFinished, test} from 'vitest';
import {courseOf} from '../../core/src/race/testing';
import type {Db} from '../src/database';
import {sqliteFile} from '../src/database/sqlite';
import {loadRace} from '../src/live/race';
import {ok} from './support/client';
import {uploadSail} from './support/sails';
import {startServer, temporaryDir} from './support/server';
import {at, beatTo, soon, wholeRace} from './support/smallRace';

/** Starts on the data folder of version 0.1.0, with rows added that its sample lacks. */
const upgrade = async (statements: string, config = {}) => {
  const dataDir = await temporaryDir();
  await cp(join(import.meta.dirname, 'samples/0.1.0'), dataDir, {
    recursive: true,
  });
  new Sqlite(sqliteFile(dataDir)).exec(statements).close();
  const server = await startServer({dataDir, ...config});
  onTestFinished(server.remove);
  return server;
};

test('an open report takes a copy of its post, and then outlives it', async () => {
  const {db} = await upgrade(`
    update reports set (userId, postId) =
      (select userId, id from posts join postPhotos on postId = id)`);
  await db.deleteFrom('posts').execute();

  expect(
    await db
      .selectFrom('reports')
      .innerJoin('reportPhotos', 'reportId', 'id')
      .selectAll()
      .execute(),
  ).toMatchObject([
    {
      postId: expect.any(String),
      displayName: 'Example Veterano',
      text: 'Veterano',
      sailTitle: 'Veterano',
    },
  ]);
});

test('a sail that was stored before is found nearby from the first request', async () => {
  const {db, signUp} = await upgrade('');
  const old = await db
    .selectFrom('sails')
    .select(['id', 'userId'])
    .where('visibility', '=', 'public')
    .executeTakeFirstOrThrow();
  const newcomer = await signUp();
  await ok(newcomer.put(`/users/${old.userId}/follow`));
  const {track} = await ok(newcomer.get(`/sails/${old.id}`));
  const id = await uploadSail(newcomer, {track});

  expect((await ok(newcomer.get(`/sails/${id}/nearby`))).items).toContainEqual(
    expect.objectContaining({id: old.id}),
  );
});

test('all such sails get their visits unasked', async () => {
  const {db} = await upgrade('', {rebuildDelayMs: 0});
  const sails = await db.selectFrom('sails').select('id').execute();

  await soon(() =>
    db.selectFrom('sailVisits').select('sailId').distinct().execute(),
  ).toHaveLength(sails.length);
});

test('a boat that was stored before is found by its class and its number', async () => {
  const {db, signUp} = await upgrade(
    `update boats set className = 'J/70', sailNumber = 'POR 214'`,
  );
  const {ownerId} = await db
    .selectFrom('boats')
    .select('ownerId')
    .executeTakeFirstOrThrow();
  const newcomer = await signUp();

  for (const typed of ['j70', 'por214']) {
    expect((await ok(newcomer.get(`/users?q=${typed}`))).items).toContainEqual(
      expect.objectContaining({id: ownerId}),
    );
  }
});

/** In place of the sample's race, a live one to a mark and back. */
const raceOf = (fixes: RaceFix[], event: Record<string, string | number>) => {
  const {startsAt, startLine, marks} = courseOf({});
  const columns = {
    startsAt,
    status: 'live',
    layout: JSON.stringify({startLine, marks, finishLine: null}),
    ...event,
  };
  return `
    update events set ${Object.entries(columns).map(([name, value]) => `${name} = '${value}'`)};
    update registrations set lastT = ${fixes.at(-1)!.t}, positions = ${fixes.length};
    delete from positions;
    ${fixes
      .map(
        ({t, lat, lon}) => `insert into positions
        select eventId, boatId, ${t}, userId, ${lat}, ${lon}, 6, 0, 0 from registrations;`,
      )
      .join('')}`;
};

const progressIn = async (db: Db) => {
  const {id} = await db
    .selectFrom('events')
    .select('id')
    .executeTakeFirstOrThrow();
  return (await loadRace(db, id)).boats[0].progress;
};

test('positions that were only marked as removed are deleted, and their finish is kept', async () => {
  const {db} = await upgrade(`${raceOf(wholeRace(), {})}
    update positions set removed = 1;
    update registrations set removals = 1`);

  expect(await db.selectFrom('positions').selectAll().execute()).toEqual([]);
  expect((await progressIn(db)).finishedAt).toBe(
    judge(courseOf({}), wholeRace()).finishedAt,
  );
});

describe('a race with a mark in the zone is judged as it was', () => {
  const fixes = beatTo(1000);
  const lastT = fixes.at(-1)!.t;
  const zone = `update users set zone = json_set(zone, '$.privacyCenter', json('${JSON.stringify(at(0, 1000))}'));`;
  const layout = (mark: LatLon) => ({
    startLine: null,
    marks: [mark],
    finishLine: null,
  });
  const movedFrom = (mark: LatLon, t: number) =>
    JSON.stringify([{...layout(mark), until: isoTime(t)}]);

  test.each<[string, Record<string, string | number>, number]>([
    ['corrected before the rounding', {correctedUntil: fixes[5].t}, 1],
    ['corrected after it', {correctedUntil: lastT}, 0],
    [
      'moved away after it',
      {
        layout: JSON.stringify(layout(at(900, 0))),
        earlierLayouts: movedFrom(at(0, 1000), lastT),
      },
      1,
    ],
    [
      'moved there before it',
      {earlierLayouts: movedFrom(at(900, 0), fixes[5].t)},
      1,
    ],
    ['moved there after it', {earlierLayouts: movedFrom(at(900, 0), lastT)}, 0],
  ])('%s', async (_, event, rounded) => {
    const {db} = await upgrade(raceOf(fixes, event) + zone);
    expect((await progressIn(db)).roundedAt).toHaveLength(rounded);
  });
});
