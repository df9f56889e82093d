import {randomUUID} from 'node:crypto';
import {destination, distanceM, type LatLon} from '@sailtrack/core/geo';
import {MAX_ZONES} from '@sailtrack/core/limits';
import {hiddenCircles} from '@sailtrack/core/privacy';
import {isoTime} from '@sailtrack/core/time';
import {describe, expect, test} from 'vitest';
import {segmentThrough, straightRun} from '../../core/src/privacy/testing';
import {registerBoat} from './support/boats';
import {type Account, codeOf, ok} from './support/client';
import {uploadSail} from './support/sails';
import {serverForTests} from './support/server';
import {at, smallRace, soon, wholeRace} from './support/smallRace';
import {
  CASCAIS,
  fitCircleCenter,
  HORTA,
  leaving,
  linesOf,
  nearestApproachM,
  seenBy,
} from './support/zones';

const server = serverForTests();

const putZone = (sailor: Account, id: string, center: LatLon, more = {}) =>
  sailor.put(`/me/zones/${id}`, {center, radiusM: 300, ...more});
const zonesOf = async (sailor: Account) =>
  (await ok(sailor.get('/me/zones'))).items;
const minute = (n: number) => `2025-06-14T12:0${n}:00Z`;

test('an away zone cuts sails old and new, is listed and exported, and leaves the home port alone', async () => {
  const [sailor, other] = [await server.signUp(), await server.signUp()];
  const before = await ok(sailor.patch('/me', {privacyCenter: CASCAIS}));
  const sailId = await uploadSail(sailor, {track: leaving(HORTA)});
  const {season} = await ok(other.get(`/users/${sailor.id}`));
  const zone = await ok(putZone(sailor, 'horta', HORTA, {name: ' Horta '}));
  const {user} = await ok(sailor.get('/me/export'));

  expect(await zonesOf(sailor)).toEqual([
    {
      id: 'home',
      name: null,
      center: CASCAIS,
      radiusM: 500,
      offset: before.privacyOffset,
    },
    {
      id: 'horta',
      name: 'Horta',
      center: HORTA,
      radiusM: 300,
      offset: zone.offset,
    },
  ]);
  expect(user).toMatchObject({...before, zones: [zone]});
  expect(zone.offset).not.toEqual(before.privacyOffset);
  // The circle that the phone works out is the one that cuts.
  const [, hidden] = hiddenCircles(user);
  expect(
    nearestApproachM(await seenBy(other, sailId), hidden.center) -
      hidden.radiusM,
  ).toSatisfy(gapM => gapM > 0 && gapM <= 10);
  expect(
    (await ok(other.get(`/users/${sailor.id}`))).season.distanceNm,
  ).toBeLessThan(season.distanceNm - 0.15);

  await ok(sailor.delete('/me/zones/horta'));
  expect(nearestApproachM(await seenBy(other, sailId), HORTA)).toBeLessThan(1);
});

test('the zone `home` is the home port', async () => {
  const sailor = await server.signUp();
  await ok(putZone(sailor, 'home', CASCAIS));
  expect(await ok(sailor.get('/me'))).toMatchObject({
    privacyCenter: CASCAIS,
    privacyRadiusM: 300,
  });

  await ok(sailor.delete('/me/zones/home'));
  expect((await ok(sailor.get('/me'))).privacyCenter).toBeNull();
});

test("a phone's own offset serves a new place only, and a zone added again nearby gets the first", async () => {
  const sailor = await server.signUp();
  const offset = {eastM: 60, northM: -80};
  await ok(putZone(sailor, 'first', HORTA, {offset}));
  await ok(sailor.delete('/me/zones/first'));
  const again = putZone(sailor, 'second', destination(HORTA, 45, 400), {
    offset: {eastM: 0, northM: 90},
  });

  expect((await ok(again)).offset).toEqual(offset);
  expect(
    await codeOf(
      putZone(sailor, 'third', CASCAIS, {offset: {eastM: 0, northM: 0}}),
    ),
  ).toBe('invalid_request');
});

test.each(['home', 'away'])(
  'a late retry undoes no newer change to the zone %s',
  async id => {
    const sailor = await server.signUp();
    const remove = (n: number) =>
      ok(sailor.delete(`/me/zones/${id}?changedAt=${minute(n)}`));
    await remove(1);
    expect(
      await codeOf(putZone(sailor, id, CASCAIS, {changedAt: minute(0)})),
    ).toBe('deleted');

    await ok(putZone(sailor, id, HORTA, {changedAt: minute(3)}));
    await ok(putZone(sailor, id, CASCAIS, {changedAt: minute(2)}));
    await remove(1);
    expect(await zonesOf(sailor)).toMatchObject([{id, center: HORTA}]);
  },
);

test('zones added at once all hold, up to the limit, and then can still be changed', async () => {
  const sailor = await server.signUp();
  await ok(putZone(sailor, 'home', CASCAIS));
  const answers = await Promise.all(
    Array.from({length: MAX_ZONES}, (_, i) =>
      codeOf(putZone(sailor, randomUUID(), {lat: i, lon: 0})),
    ),
  );
  const zones = await zonesOf(sailor);

  expect(answers.filter(code => code)).toEqual(['limit_reached']);
  expect(new Set(zones.map(({offset}) => offset.eastM)).size).toBe(MAX_ZONES);
  await ok(putZone(sailor, zones[1].id, HORTA));
});

test('an away zone hides a boat live and in the replay', async () => {
  const {owner, boatId, shore, play, replay} = await smallRace(server);
  const mark = at(0, 1000);
  await play(wholeRace().slice(0, 70));
  await ok(putZone(owner, 'mark', mark));

  await soon(() => shore.boat(boatId)?.positionPrivate).toBe(true);
  expect(
    nearestApproachM(linesOf((await replay())[0].track), mark),
  ).toBeGreaterThan(300);
});

describe("an owner's zones and the crew", () => {
  const aboard = async () => {
    const [owner, crew] = [await server.signUp(), await server.signUp()];
    const boatId = await registerBoat(owner, crew);
    await ok(putZone(owner, 'horta', HORTA));
    const sailFrom = (berth: LatLon) =>
      uploadSail(crew, {boatId, track: leaving(berth)});
    return {owner, crew, boatId, sailFrom};
  };
  type Aboard = Awaited<ReturnType<typeof aboard>>;

  test.each<[string, (ship: Aboard) => Promise<unknown>]>([
    [
      'is put ashore',
      ({owner, crew, boatId}) =>
        ok(owner.delete(`/boats/${boatId}/crew/${crew.id}`)),
    ],
    ['is blocked', ({owner, crew}) => ok(owner.put(`/users/${crew.id}/block`))],
    [
      'has lost the boat',
      ({owner, boatId}) => ok(owner.delete(`/boats/${boatId}`)),
    ],
    [
      "has outlasted the owner's account",
      ({owner}) => ok(owner.delete('/me', {confirm: 'DELETE'})),
    ],
  ])(
    'the berth stays hidden in sails uploaded before and after a sailor %s',
    async (_, part) => {
      const ship = await aboard();
      const early = await ship.sailFrom(HORTA);
      await part(ship);

      for (const sailId of [early, await ship.sailFrom(HORTA)]) {
        const nearestM = nearestApproachM(
          await seenBy(ship.crew, sailId),
          HORTA,
        );
        expect(nearestM).toBeGreaterThan(300);
        expect(nearestM).toBeLessThan(1250);
      }
    },
  );

  test('made-up sails show past crew neither the hidden circle nor a later zone', async () => {
    const {owner, crew, boatId, sailFrom} = await aboard();
    const early = await sailFrom(CASCAIS);
    await ok(owner.delete(`/boats/${boatId}/crew/${crew.id}`));
    await ok(putZone(owner, 'cascais', CASCAIS));
    const rays = Array.from({length: 30}, (_, i) =>
      segmentThrough(
        straightRun(HORTA, i * 12, 1500, 2),
        Date.UTC(2020, 0, i + 1),
      ),
    );
    const cut = await seenBy(
      crew,
      await uploadSail(crew, {boatId, track: rays}),
    );
    const [hidden] = hiddenCircles(await ok(owner.get('/me')));

    expect(
      distanceM(fitCircleCenter(cut.map(([first]) => first)), hidden.center),
    ).toBeGreaterThan(95);
    expect(
      nearestApproachM(await seenBy(crew, await sailFrom(CASCAIS)), CASCAIS),
    ).toBeLessThan(1);
    expect(
      nearestApproachM(await seenBy(crew, early), CASCAIS),
    ).toBeGreaterThan(300);
  });

  test('the start lines that are left out of an old sail do not show past crew a zone elsewhere', async () => {
    const {owner, crew, boatId, sailFrom} = await aboard();
    const path = `/sails/${await sailFrom(HORTA)}` as const;
    await ok(owner.delete(`/boats/${boatId}/crew/${crew.id}`));
    const [{t}] = leaving(HORTA);
    const starts = [destination(HORTA, 90, 2000), CASCAIS].map(pin => ({
      gunAt: isoTime(t[200]),
      line: {pin, boat: destination(pin, 0, 200)},
    }));
    await ok(crew.patch(path, {starts}));
    const before = await ok(crew.get(`${path}?as=others`));
    await ok(putZone(owner, 'cascais', CASCAIS));

    expect(await ok(crew.get(`${path}?as=others`))).toEqual(before);
    expect(before.starts).toEqual([starts[0], {gunAt: starts[1].gunAt}]);
  });
});
