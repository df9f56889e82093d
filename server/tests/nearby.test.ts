import {randomUUID} from 'node:crypto';
import {HOUR_MS, isoTime, MINUTE_MS} from '@sailtrack/core/time';
import {shiftTrack, sliceSegment} from '@sailtrack/core/track';
import {expect, test} from 'vitest';
import {segmentThrough, straightRun} from '../../core/src/privacy/testing';
import {sailsNear} from '../src/nearby';
import {registerBoat} from './support/boats';
import {type Account, ok} from './support/client';
import {follow} from './support/posts';
import {enterBoat, liveEvent} from './support/racing';
import {uploadSail} from './support/sails';
import {serverForTests} from './support/server';
import {at, GUN} from './support/smallRace';

const server = serverForTests();

let days = 0;

/** A day that no other test sails on. A track is half an hour northwards at 2 kn, from `x` metres east of the line. */
const newDay = async () => {
  const startMs = GUN - ++days * 24 * HOUR_MS;
  const trackAt = (x: number) => [
    segmentThrough(straightRun(at(x, 0), 0, 1790, 10), startMs, 10_000),
  ];
  const sail = (sailor: Account, fields = {}) =>
    uploadSail(sailor, {track: trackAt(100), ...fields});
  const [me, bruno] = [await server.signUp(), await server.signUp('Bruno')];
  const mine = await sail(me, {track: trackAt(0), visibility: 'private'});
  const nearby = async () =>
    (await ok(me.get(`/sails/${mine}/nearby`))).items.map(({id}) => id);
  return {startMs, trackAt, sail, me, bruno, mine, nearby};
};

const optIn = (sailor: Account, matchPublicSails = true) =>
  ok(sailor.patch('/me', {matchPublicSails}));

test('lists the sails of those I follow on the same water at the same time, longest together first', async () => {
  const {trackAt, sail, me, bruno, mine} = await newDay();
  await follow(me, bruno);
  const brief = await sail(bruno, {
    track: [sliceSegment(trackAt(100)[0], 0, 90)],
  });
  const whole = await sail(bruno, {visibility: 'followers'});
  await sail(me);
  await sail(bruno, {visibility: 'private'});
  await sail(bruno, {track: trackAt(3000)});
  await sail(bruno, {track: shiftTrack(trackAt(0), HOUR_MS)});

  const owner = {id: bruno.id, displayName: 'Bruno'};
  expect(await ok(me.get(`/sails/${mine}/nearby`))).toMatchObject({
    items: [
      {id: whole, owner, togetherS: 1800, points: 180},
      {id: brief, owner, togetherS: 900},
    ],
    next: null,
  });
  expect((await me.get(`/sails/${whole}/nearby`)).status).toBe(404);
});

test("a stranger's public sail is listed only while we have both opted in", async () => {
  const {sail, me, bruno, nearby} = await newDay();
  const open = await sail(bruno);
  await sail(bruno, {visibility: 'followers'});
  await follow(bruno, me);

  await optIn(me);
  expect(await nearby()).toEqual([]);
  await optIn(bruno);
  expect(await nearby()).toEqual([open]);
  await optIn(me, false);
  expect(await nearby()).toEqual([]);
});

test('a sail of the same event needs neither a follow nor an opt-in, but must be one that I may see', async () => {
  const {sail, me, bruno, mine, nearby} = await newDay();
  const eventId = randomUUID();
  const entered = await sail(bruno, {eventId});
  await sail(bruno, {eventId, visibility: 'followers'});
  await sail(bruno, {eventId: randomUUID()});

  expect(await nearby()).toEqual([]);
  await ok(me.patch(`/sails/${mine}`, {eventId}));
  expect(await nearby()).toEqual([entered]);
});

test('each change that hides or uncovers the shared water holds from the next request', async () => {
  const {startMs, trackAt, sail, me, bruno, nearby} = await newDay();
  const skipper = await server.signUp();
  await follow(me, bruno);
  const [together] = trackAt(100);
  const [faraway] = shiftTrack(trackAt(9000), HOUR_MS);
  const id = await sail(bruno, {
    track: [together, faraway],
    boatId: await registerBoat(skipper, bruno),
  });
  const edit = (changes: object) => ok(bruno.patch(`/sails/${id}`, changes));
  const zoneOf = (sailor: Account) => (hides: boolean) =>
    ok(
      sailor.patch('/me', {
        privacyCenter: hides ? at(0, 900) : null,
        privacyRadiusM: 1000,
      }),
    );
  const trim = {
    from: isoTime(startMs + 25 * MINUTE_MS),
    to: isoTime(startMs + 2 * HOUR_MS),
  };
  const changes: Record<string, (hides: boolean) => Promise<unknown>> = {
    'his zone': zoneOf(bruno),
    "the boat owner's zone": zoneOf(skipper),
    'my zone': zoneOf(me),
    trim: hides => edit({trim: hides ? trim : null}),
    clock: hides => edit({clockShiftMs: hides ? 9 * HOUR_MS : 0}),
    visibility: hides => edit({visibility: hides ? 'private' : 'public'}),
    block: async hides => {
      await ok(bruno.call(hides ? 'PUT' : 'DELETE', `/users/${me.id}/block`));
      return hides || follow(me, bruno);
    },
  };

  expect(await nearby()).toEqual([id]);
  for (const [name, change] of Object.entries(changes)) {
    await change(true);
    expect(await nearby(), name).toEqual([]);
    await change(false);
    expect(await nearby(), name).toEqual([id]);
  }
});

test('a sail is found on its corrected clock, whether that came with it or later', async () => {
  const {trackAt, sail, me, bruno, nearby} = await newDay();
  await follow(me, bruno);
  const clockShiftMs = 30 * 365 * 24 * HOUR_MS;
  const track = shiftTrack(trackAt(100), -clockShiftMs);
  const [early, late] = [
    await sail(bruno, {track, clockShiftMs}),
    await sail(bruno, {track}),
  ];

  expect(await nearby()).toEqual([early]);
  await ok(bruno.patch(`/sails/${late}`, {clockShiftMs}));
  expect(await nearby()).toEqual([early, late].sort().reverse());
});

test('a large fleet comes in pages', async () => {
  const {trackAt, sail, me, bruno, mine} = await newDay();
  await follow(me, bruno);
  const ids = [];
  for (let i = 0; i < 103; i++) {
    const track = [sliceSegment(trackAt(100)[0], 0, i < 2 ? 12 : 6)];
    ids.push(await sail(bruno, {track}));
  }
  const first = await ok(me.get(`/sails/${mine}/nearby`));
  const rest = await ok(me.get(`/sails/${mine}/nearby?cursor=${first.next}`));

  expect([first.items.length, rest.next]).toEqual([100, null]);
  expect([...first.items, ...rest.items].map(({id}) => id).sort()).toEqual(
    ids.sort(),
  );
});

test('a third sailor is told of a pair only if they could be told of each', async () => {
  const {sail, me, bruno, mine} = await newDay();
  const [ines, reader] = [await server.signUp(), await server.signUp()];
  const ids = [await sail(bruno), await sail(ines)].sort();
  await follow(reader, me);
  await follow(reader, bruno);

  expect(await sailsNear(server.ctx, reader.id, ids[0])).toEqual([]);
  await follow(reader, ines);
  expect(await sailsNear(server.ctx, reader.id, ids[0])).toMatchObject([
    {id: ids[1]},
  ]);
  expect(await sailsNear(server.ctx, reader.id, mine)).toEqual([]);
});

test("an event gives each accepted boat the fullest of its race's sails that I may see", async () => {
  const {startMs, trackAt, sail, me, bruno} = await newDay();
  const [admin, mate] = [await server.signUp(), await server.signUp()];
  const eventId = await liveEvent(admin, {
    startsAt: isoTime(startMs + MINUTE_MS),
    marks: [at(0, 1000)],
  });
  const boatId = await enterBoat(admin, eventId, bruno);
  await ok(bruno.put(`/boats/${boatId}/crew/${mate.id}`));
  const entered = {eventId, boatId};
  const whole = await sail(bruno, {...entered, visibility: 'followers'});
  const part = await sail(mate, {
    ...entered,
    track: [sliceSegment(trackAt(100)[0], 0, 90)],
  });
  for (const hours of [-1, 1]) {
    const track = shiftTrack(trackAt(100), hours * HOUR_MS);
    await sail(bruno, {...entered, track});
  }
  await sail(me, {eventId, boatId: await registerBoat(me)});
  const fleet = async () =>
    (await ok(me.get(`/events/${eventId}/sails`))).sails;

  expect(await fleet()).toMatchObject([{id: part, boatId}]);
  await follow(me, bruno);
  expect(await fleet()).toMatchObject([{id: whole, owner: {id: bruno.id}}]);
});
