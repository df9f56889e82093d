import {randomUUID} from 'node:crypto';
import {isoNow} from '@sailtrack/core/time';
import {describe, expect, test, vi} from 'vitest';
import {run as giveClub} from '../src/commands/giveClub';
import {type Account, type Answer, codeOf, ok} from './support/client';
import {enterBoat} from './support/racing';
import {serverForTests} from './support/server';
import {at, smallRace, soon, wholeRace} from './support/smallRace';

const server = serverForTests();
const DAY_MS = 86_400_000;
const namesIn = async (call: Promise<Answer<{items: {name: string}[]}>>) =>
  (await ok(call)).items.map(({name}) => name);

describe('clubs', () => {
  test('are found by any part of the name, whatever its case and accents', async () => {
    const sailor = await server.signUp();
    await ok(sailor.post('/clubs', {name: 'Clube Naval de Setúbal'}));
    await ok(sailor.post('/clubs', {name: '100% Foiling'}));
    expect(await namesIn(sailor.get('/clubs?q=SETUBAL'))).toEqual([
      'Clube Naval de Setúbal',
    ]);
    expect(await namesIn(sailor.get('/clubs?q=%25'))).toEqual(['100% Foiling']);
  });

  test('admins add admins, and the last one cannot leave', async () => {
    const [founder, other] = [await server.signUp(), await server.signUp()];
    const club = await ok(founder.post('/clubs', {name: 'Admins'}));
    const admin = ({id}: Account) => `/clubs/${club.id}/admins/${id}` as const;
    expect(await codeOf(other.put(admin(other)))).toBe('forbidden');
    expect(await codeOf(founder.delete(admin(founder)))).toBe('last_admin');
    await ok(founder.put(admin(other)));
    expect((await ok(other.delete(admin(founder)))).adminIds).toEqual([
      other.id,
    ]);
  });

  test("the operator gives away a club whose only admin's account is deleted", async () => {
    const [founder, heir] = [await server.signUp(), await server.signUp()];
    const club = await ok(founder.post('/clubs', {name: 'Orphaned Club'}));
    await ok(founder.delete('/me', {confirm: 'DELETE'}));
    vi.stubEnv('DATABASE_URL', server.config.databaseUrl);
    vi.spyOn(console, 'log').mockImplementationOnce(() => {});
    const data = ['--data', server.config.dataDir];
    await expect(
      giveClub(['No Such Club', heir.email, ...data]),
    ).rejects.toThrow('no club');
    await giveClub(['orphaned club', heir.email, ...data]);
    vi.unstubAllEnvs();
    expect((await ok(heir.get(`/clubs/${club.id}`))).adminIds).toEqual([
      heir.id,
    ]);
  });
});

describe('events', () => {
  test('a calendar lists those to come, soonest first, apart from past ones', async () => {
    const admin = await server.signUp();
    const calendar =
      `/clubs/${(await ok(admin.post('/clubs', {name: 'Calendar'}))).id}/events` as const;
    for (const days of [7, -7, 1, -1]) {
      await ok(
        admin.post(calendar, {
          name: `${days}`,
          startsAt: isoNow(days * DAY_MS),
          marks: [],
        }),
      );
    }
    expect(await namesIn(admin.get(`${calendar}?when=upcoming`))).toEqual([
      '1',
      '7',
    ]);
    expect(await namesIn(admin.get(`${calendar}?when=past`))).toEqual([
      '-1',
      '-7',
    ]);
  });

  test('a change that makes no sense is refused', async () => {
    const {admin, owner, path} = await smallRace(server);
    expect(await codeOf(owner.patch(path, {name: 'Mine'}))).toBe('forbidden');
    expect(await codeOf(admin.patch(path, {status: 'official'}))).toBe(
      'no_results',
    );
    expect(await codeOf(admin.patch(path, {shortenedAtMark: 1}))).toBe(
      'invalid_request',
    );
    expect(
      await codeOf(
        admin.patch(path, {startLine: {pin: at(0, 0), boat: at(0, 0)}}),
      ),
    ).toBe('invalid_request');
    expect(await codeOf(admin.delete(path))).toBe('forbidden');
  });

  test('cancelling one takes it from the calendar and ends its sockets', async () => {
    const {admin, owner, path, shore} = await smallRace(server);
    await ok(admin.patch(path, {status: 'scheduled'}));
    await ok(admin.delete(path));
    await shore.closed;
    expect(await namesIn(owner.get('/me/events'))).toEqual([]);
  });
});

test('sailors register and withdraw; only admins list and accept', async () => {
  const {admin, owner, viewer, path, boatId} = await smallRace(server);
  const list = `${path}/registrations` as const;
  const entry = `${list}/${boatId}` as const;
  expect(await codeOf(viewer.post(list, {boatId}))).toBe('not_found');
  expect(await codeOf(viewer.patch(entry, {status: 'withdrawn'}))).toBe(
    'not_found',
  );
  expect(await codeOf(owner.get(list))).toBe('not_found');
  expect((await ok(owner.post(list, {boatId}))).status).toBe('accepted');
  expect(await namesIn(owner.get('/me/events'))).toEqual(['Race 1']);

  await ok(owner.patch(entry, {status: 'withdrawn'}));
  expect(await namesIn(owner.get('/me/events'))).toEqual([]);
  expect((await ok(owner.post(list, {boatId}))).status).toBe('pending');
  expect(await codeOf(owner.patch(entry, {status: 'accepted'}))).toBe(
    'forbidden',
  );
  expect((await ok(admin.get(list))).items).toMatchObject([
    {boatId, userId: owner.id, ownerName: 'Owner', status: 'pending'},
  ]);
  expect((await ok(viewer.get(path))).myRegistrations).toEqual([]);

  await ok(admin.patch(path, {status: 'finished'}));
  expect(await codeOf(owner.post(list, {boatId}))).toBe('registration_closed');
});

describe('official results', () => {
  test('replace the standings everywhere, and can be corrected', async () => {
    const {admin, viewer, eventId, path, boatId, play, shore, standings} =
      await smallRace(server);
    const untrackedId = await enterBoat(admin, eventId, viewer, 'POR 2');
    await play(wholeRace());
    const results = [
      {boatId: untrackedId, place: 1, elapsedS: 600},
      {boatId, place: 3, code: 'OCS'},
    ];
    await ok(admin.put(`${path}/results`, {results}));
    await soon(() => shore.last('official')?.results).toMatchObject(results);
    expect(await standings()).toMatchObject([
      {boatId: untrackedId},
      {boatId, place: 3, code: 'OCS'},
    ]);
    expect(shore.last('standings')?.standings).toEqual(await standings());
    expect((await ok(viewer.get(`${path}/replay`))).results).toMatchObject(
      results,
    );

    const unknown = [{boatId: randomUUID(), place: 1}];
    expect(await codeOf(admin.put(`${path}/results`, {results: unknown}))).toBe(
      'boat_not_accepted',
    );
    expect(await standings()).toHaveLength(2);
    await ok(admin.put(`${path}/results`, {results: [{boatId, place: 1}]}));
    await soon(() => shore.last('official')?.results).toMatchObject([
      {boatId, place: 1, code: null},
    ]);
  });

  test('outlive a boat with its name, and an account without', async () => {
    const {admin, owner, viewer, path, boatId} = await smallRace(server);
    const published = async () =>
      (await ok(viewer.get(`${path}/results`))).results;
    await ok(
      admin.put(`${path}/results`, {
        results: [{boatId, place: 1, elapsedS: 600}],
      }),
    );
    await ok(owner.delete(`/boats/${boatId}`));
    expect(await published()).toMatchObject([
      {sailNumber: 'POR 1', ownerName: 'Owner'},
    ]);

    await ok(owner.delete('/me', {confirm: 'DELETE'}));
    const [result] = await published();
    expect(result).toMatchObject({
      place: 1,
      elapsedS: 600,
      boatName: null,
      sailNumber: null,
      ownerName: null,
    });
    await ok(admin.put(`${path}/results`, {results: [{...result, place: 2}]}));
    expect(await published()).toEqual([{...result, place: 2}]);
  });
});
