import {distanceM, type LatLon} from '@sailtrack/core/geo';
import {crossesHidden} from '@sailtrack/core/privacy';
import {HOUR_MS, isoNow, isoTime} from '@sailtrack/core/time';
import {fixAt, type Track} from '@sailtrack/core/track';
import {describe, expect, test} from 'vitest';
import {loadRace} from '../src/live/race';
import {loadReplay} from '../src/live/replay';
import {ok} from './support/client';
import {enterBoat, joinRace} from './support/racing';
import {serverForTests} from './support/server';
import {
  at,
  beatTo,
  sail,
  smallRace,
  soon,
  wholeRace,
} from './support/smallRace';
import {dumpTables} from './support/tables';

const server = serverForTests();

const PRIVATE = {
  t: null,
  lat: null,
  lon: null,
  sogKn: null,
  cogDeg: null,
  positionPrivate: true,
};
const zoneAt = (privacyCenter: LatLon) => ({
  privacyCenter,
  privacyRadiusM: 200,
});
const fixesOf = ({track}: {track: Track}) =>
  track.flatMap(segment => segment.t.map((_, i) => fixAt(segment, i)));
const nearestM = (fixes: LatLon[], position: LatLon) =>
  Math.min(...fixes.map(fix => distanceM(fix, position)));

test('a boat in its zone is private, live and in replay, while its rounding and finish count', async () => {
  const {owner, boatId, phone, shore, play, replay, standings} =
    await smallRace(server);
  await ok(owner.patch('/me', zoneAt(at(0, 1000))));
  const fixes = wholeRace();
  await play(fixes.slice(0, 70));
  await soon(() => shore.boat(boatId)).toEqual({
    boatId,
    sailNumber: 'POR 1',
    noSignal: false,
    ...PRIVATE,
  });
  await soon(() => phone.boat(boatId)?.lat).toBe(fixes[69].lat);
  expect(await standings()).toEqual([{boatId, place: 1, marksRounded: 1}]);

  await play(fixes.slice(70));
  await soon(
    () => shore.last('standings')?.standings[0].finishedAt,
  ).toBeDefined();
  const [boat] = await replay();
  const heard = shore.messages.flatMap(message =>
    message.type === 'fleet' ? message.boats : [],
  );
  expect(
    nearestM(
      [
        ...fixesOf(boat),
        ...heard.flatMap(({lat, lon}) => (lat && lon ? {lat, lon} : [])),
      ],
      at(0, 1000),
    ),
  ).toBeGreaterThan(200);
  expect(boat.track).toHaveLength(2);
  expect(boat.privateSpans).toEqual([
    {from: boat.track[0].t.at(-1), to: boat.track[1].t[0]},
  ]);
  expect(fixesOf((await replay(owner))[0])).toHaveLength(fixes.length);
});

test("crew's positions are cut by their own zone and by the owner's", async () => {
  const {owner, eventId, boatId, shore, replay} = await smallRace(server);
  const crew = await server.signUp();
  await ok(owner.put(`/boats/${boatId}/crew/${crew.id}`));
  await ok(owner.patch('/me', zoneAt(at(0, 0))));
  await ok(crew.patch('/me', zoneAt(at(0, 2000))));
  (await joinRace(server.url, crew, eventId)).sail(boatId, beatTo(2000));
  await soon(async () => (await replay())[0]?.privateSpans).toMatchObject([
    {from: null},
    {to: null},
  ]);
  await soon(() => shore.boat(boatId)).toMatchObject(PRIVATE);

  const seen = fixesOf((await replay())[0]);
  expect(
    Math.min(nearestM(seen, at(0, 0)), nearestM(seen, at(0, 2000))),
  ).toBeGreaterThan(200);
  expect(
    nearestM(fixesOf((await replay(owner))[0]), at(0, 2000)),
  ).toBeGreaterThan(200);
});

test('between marks, a hidden boat ranks by its last visible fix', async () => {
  const {admin, owner, viewer, eventId, boatId, shore, play, standings} =
    await smallRace(server);
  const rivalId = await enterBoat(admin, eventId, viewer, 'POR 2');
  await ok(owner.patch('/me', zoneAt(at(0, 800))));
  await play(beatTo(880));
  shore.sail(rivalId, beatTo(700));
  await soon(standings).toMatchObject([{boatId: rivalId}, {boatId}]);
});

test('a zone set mid-race hides what was already sent', async () => {
  const {owner, boatId, shore, play, replay} = await smallRace(server);
  await play(beatTo(150));
  await soon(() => shore.boat(boatId)?.lat).toEqual(expect.any(Number));
  await ok(owner.patch('/me', zoneAt(at(0, 0))));
  expect((await replay())[0].track).toEqual([]);
  await soon(() => shore.boat(boatId)).toMatchObject(PRIVATE);
});

test('an admin cannot find a hidden boat by trying marks afterwards', async () => {
  const {admin, owner, path, play, standings} = await smallRace(server);
  const berth = at(2000, 0);
  await ok(owner.patch('/me', zoneAt(berth)));
  await play(
    sail([
      [0, 0],
      [2000, 0],
    ]),
  );
  await ok(admin.patch(path, {marks: [berth], correction: true}));
  expect(await standings()).toMatchObject([{marksRounded: 0}]);
  await ok(admin.patch(path, {status: 'finished'}));
  await ok(admin.patch(path, {marks: [at(1990, 0)]}));
  expect(await standings()).toMatchObject([{marksRounded: 0}]);
});

test('nor by moving a mark into its way, in a zone that the course was clear of when it joined', async () => {
  const {admin, owner, path, play, standings} = await smallRace(server);
  await ok(owner.patch('/me', zoneAt(at(0, 2000))));
  await ok(admin.patch(path, {marks: [at(500, 500)]}));
  const fixes = beatTo(2100);
  await play(fixes.slice(0, 10));
  await ok(admin.patch(path, {marks: [at(0, 2000)]}));
  await play(fixes.slice(10));
  expect(await standings()).toMatchObject([{marksRounded: 0}]);
});

test('a hidden rounding stands when the mark is moved, and the move is dated by what was seen', async () => {
  const {admin, owner, path, play, replay, standings} = await smallRace(server);
  await ok(owner.patch('/me', zoneAt(at(0, 1000))));
  await play(beatTo(1000));
  const {earlierLayouts} = await ok(
    admin.patch(path, {marks: [at(900, 1000)]}),
  );
  const [boat] = await replay();

  expect(await standings()).toMatchObject([{marksRounded: 1}]);
  expect(earlierLayouts.map(({until}) => Date.parse(until))).toEqual([
    boat.track[0].t.at(-1),
  ]);
});

test('before the gun, a boat still in its zone is listed to no one, but its phone hears that it is sending', async () => {
  const {admin, owner, eventId, boatId, path, replay, standings} =
    await smallRace(server);
  await ok(admin.patch(path, {startsAt: isoNow(HOUR_MS)}));
  await ok(owner.patch('/me', zoneAt(at(0, 0))));
  const phone = await joinRace(server.url, owner, eventId, boatId);
  const fixes = beatTo(800);
  phone.sail(boatId, fixes.slice(0, 5));
  await soon(() => phone.last('boat')?.t).toBe(isoTime(fixes[4].t));

  expect([await standings(), await replay()]).toEqual([[], []]);
  expect((await ok(owner.get(path))).myRegistrations).toMatchObject([
    {tracked: true},
  ]);
  phone.sail(boatId, fixes.slice(5));
  await soon(standings).toHaveLength(1);
});

test.each([false, true])(
  'where the course lay in the zone, a mark put on the berth (as a correction: %s) counts only under way',
  async correction => {
    const {admin, owner, path, play, standings} = await smallRace(server);
    const berth = at(2000, 0);
    await ok(owner.patch('/me', zoneAt(berth)));
    await ok(admin.patch(path, {marks: [at(2000, -150)]}));
    const moored = (fromS: number) =>
      sail(
        [
          [2000, 0],
          [2010, 0],
        ],
        {sogKn: 0.5, fromS},
      );
    await play(moored(10));
    await ok(admin.patch(path, {marks: [berth], correction}));
    await play(moored(100));
    expect(await standings()).toMatchObject([{marksRounded: 0}]);

    await ok(admin.patch(path, {marks: [at(2000, 150)], correction}));
    await play(
      sail(
        [
          [2000, 0],
          [2000, 150],
        ],
        {fromS: 140},
      ),
    );
    expect(await standings()).toMatchObject([{marksRounded: 1}]);
  },
);

test('a block hides the position from that viewer alone', async () => {
  const {admin, owner, viewer, eventId, boatId, shore, play, replay} =
    await smallRace(server);
  const other = await joinRace(server.url, admin, eventId);
  await ok(owner.put(`/users/${viewer.id}/block`));
  await play(beatTo(300));
  await soon(() => shore.boat(boatId)).toMatchObject(PRIVATE);
  await soon(() => other.boat(boatId)?.lat).toEqual(expect.any(Number));
  expect((await replay())[0].track).toEqual([]);
});

describe('removing a track', () => {
  const storedOf = (boatId: string) =>
    server.db
      .selectFrom('positions')
      .select('senderId')
      .distinct()
      .where('boatId', '=', boatId)
      .execute();

  test('deletes its positions and keeps the standing, until a later gun', async () => {
    const {admin, owner, viewer, path, boatId, play, replay, standings} =
      await smallRace(server);
    const fixes = wholeRace();
    await play(fixes);
    const before = await standings();
    expect((await viewer.delete(`${path}/replay/${boatId}`)).status).toBe(404);
    expect((await replay())[0].track).toHaveLength(1);
    await ok(owner.delete(`${path}/replay/${boatId}`));
    await ok(owner.delete(`${path}/replay/${boatId}`));

    expect(await storedOf(boatId)).toEqual([]);
    expect((await dumpTables(server.db)).registrations.join()).not.toContain(
      `${fixes.at(-1)!.lat}`,
    );
    expect((await replay())[0].track).toEqual([]);
    expect(await standings()).toEqual(before);
    expect(before[0].finishedAt).toBeDefined();

    await ok(admin.patch(path, {shortenedAtMark: 0}));
    expect((await standings())[0].finishedAt).toBe(
      (await replay())[0].roundedAt[0],
    );
    await ok(admin.patch(path, {startsAt: isoTime(fixes.at(-1)!.t)}));
    expect(await standings()).toEqual([{boatId, place: 1, marksRounded: 0}]);
  });

  test('in mid-race keeps the lead, and the boat sails on from there', async () => {
    const {
      admin,
      owner,
      viewer,
      eventId,
      path,
      boatId,
      play,
      shore,
      standings,
    } = await smallRace(server);
    const rivalId = await enterBoat(admin, eventId, viewer, 'POR 2');
    const fixes = wholeRace();
    await play(fixes.slice(0, 100));
    shore.sail(rivalId, fixes.slice(0, 90));
    await soon(standings).toHaveLength(2);
    await ok(owner.delete(`${path}/replay/${boatId}`));

    expect(await standings()).toMatchObject([
      {boatId, marksRounded: 1},
      {boatId: rivalId, marksRounded: 1},
    ]);
    await play(fixes.slice(100));
    expect((await standings())[0].finishedAt).toBeDefined();
  });

  test('by crew who have left deletes what they sent, and no more', async () => {
    const {owner, eventId, path, boatId, play, standings} =
      await smallRace(server);
    const crew = await server.signUp();
    await ok(owner.put(`/boats/${boatId}/crew/${crew.id}`));
    const fixes = wholeRace();
    await play(fixes.slice(0, 20));
    await server.db
      .updateTable('registrations')
      .set({heardAt: 1})
      .where('boatId', '=', boatId)
      .execute();
    (await joinRace(server.url, crew, eventId)).sail(boatId, fixes.slice(20));
    await soon(async () => (await standings())[0].finishedAt).toBeDefined();
    const before = await standings();
    await ok(crew.delete(`/boats/${boatId}/crew/${crew.id}`));
    await ok(crew.delete(`${path}/replay/${boatId}`));

    expect(await storedOf(boatId)).toEqual([{senderId: owner.id}]);
    expect(await standings()).toEqual(before);
  });
});

test('a long replay is thinned with no shortcut across the zone', async () => {
  const {owner, viewer, eventId, play} = await smallRace(server);
  await ok(owner.patch('/me', zoneAt(at(0, 0))));
  const roundTheZone = sail([
    [-600, 0],
    [-600, 600],
    [600, 600],
    [600, 0],
  ]);
  await play(roundTheZone);
  const {boats} = await loadReplay(
    server.db,
    viewer.id,
    await loadRace(server.db, eventId),
    2,
  );
  const seen = fixesOf(boats[0]);
  expect(seen.length).toBeLessThan(10);
  const zone = [{center: at(0, 0), radiusM: 200}];
  expect(
    seen.slice(1).map((fix, i) => crossesHidden(seen[i], fix, zone)),
  ).toEqual(Array(seen.length - 1).fill(false));
  expect(boats[0].privateSpans).toEqual([]);
});

test("a socket that claims to send for another's boat is not told when it was last heard", async () => {
  const {viewer, eventId, boatId, play} = await smallRace(server);
  await play(wholeRace());
  const spare = await joinRace(server.url, viewer, eventId, boatId);
  await soon(() => spare.last('boat')).toMatchObject({t: null});
});
