import {distanceM} from '@sailtrack/core/geo';
import {pointCount, type Track} from '@sailtrack/core/track';
import {describe, expect, test} from 'vitest';
import {seasonsSeenBy} from '../src/sails/seasons';
import {registerBoat} from './support/boats';
import {type Account, ok} from './support/client';
import {BEAT, BERTH, uploadSail} from './support/sails';
import {serverForTests} from './support/server';

const server = serverForTests();

const signUpAll = (count: number) =>
  Promise.all(Array.from({length: count}, () => server.signUp()));

const setZone = (sailor: Account, privacyRadiusM = 200) =>
  ok(sailor.patch('/me', {privacyCenter: BERTH, privacyRadiusM}));

const nearestToBerthM = ({track}: {track: Track}) =>
  Math.min(
    ...track.flatMap(({lat, lon}) =>
      lat.map((_, i) => distanceM(BERTH, {lat: lat[i], lon: lon[i]})),
    ),
  );

test.each([
  ['public', {stranger: true, pending: true, follower: true, blocked: false}],
  [
    'followers',
    {stranger: false, pending: false, follower: true, blocked: false},
  ],
  [
    'private',
    {stranger: false, pending: false, follower: false, blocked: false},
  ],
])(
  'who sees a %s sail, by id, in the list and in the season',
  async (visibility, expected: Record<string, boolean>) => {
    const [owner, stranger, pending, follower, blocked] = await signUpAll(5);
    const id = await uploadSail(owner, {visibility});
    const tie = {followeeId: owner.id, createdAt: ''};
    await server.db
      .insertInto('follows')
      .values([
        {...tie, followerId: pending.id, status: 'pending'},
        {...tie, followerId: follower.id, status: 'accepted'},
        {...tie, followerId: blocked.id, status: 'accepted'},
      ])
      .execute();
    await server.db
      .insertInto('blocks')
      .values({blockerId: owner.id, blockedId: blocked.id, createdAt: ''})
      .execute();

    for (const [role, viewer] of Object.entries({
      owner,
      stranger,
      pending,
      follower,
      blocked,
    })) {
      const sees = expected[role] ?? true;
      expect({
        role,
        byId: (await viewer.get(`/sails/${id}`)).status === 200,
        listed:
          (await viewer.get(`/users/${owner.id}/sails`)).body.items?.length ===
          1,
        counted:
          (await seasonsSeenBy(server.ctx, viewer.id, owner.id)).length === 1,
      }).toEqual({role, byId: sees, listed: sees, counted: sees});
    }
  },
);

describe('the privacy zone', () => {
  test('cuts the track and figures for others, and the owner can see that', async () => {
    const [owner, other] = await signUpAll(2);
    await setZone(owner);
    const wind = {windFromDeg: 10, windAnswerDeg: 45, windKn: 12};
    const path =
      `/sails/${await uploadSail(owner, {analysis: {tacks: 4}, ...wind})}` as const;
    const [whole, cut] = [await ok(owner.get(path)), await ok(other.get(path))];

    expect(pointCount(whole.track)).toBe(pointCount(BEAT));
    expect(nearestToBerthM(cut)).toBeGreaterThan(200);
    expect(cut.distanceNm).toBeLessThan(whole.distanceNm! - 0.1);
    expect(cut).toMatchObject({
      startedAt: new Date(cut.track[0].t[0]).toISOString(),
      analysis: null,
      ...wind,
    });
    expect(await ok(owner.get(`${path}?as=others`))).toEqual(cut);
  });

  test('a stored summary is never served after the zone or the trim has changed', async () => {
    const [owner, other] = await signUpAll(2);
    const path = `/sails/${await uploadSail(owner)}` as const;
    const seenNm = async () => {
      const [season] = await seasonsSeenBy(server.ctx, other.id, owner.id);
      const {items} = await ok(other.get(`/users/${owner.id}/sails`));
      expect(season?.distanceNm ?? null).toBe(items[0].distanceNm);
      return items[0].distanceNm;
    };

    const wholeNm = await seenNm();
    await setZone(owner);
    const cutNm = await seenNm();
    await ok(
      owner.patch(path, {
        trim: {from: '2025-06-14T12:00:00Z', to: '2025-06-14T12:09:00Z'},
      }),
    );
    const trimmedNm = await seenNm();
    await setZone(owner, 2000);

    expect(cutNm).toBeLessThan(wholeNm!);
    expect(trimmedNm).toBeLessThan(cutNm!);
    expect(await seenNm()).toBeNull();
    expect(await ok(other.get(path))).toMatchObject({
      track: [],
      startedAt: null,
      trim: null,
    });
  });

  test("the boat owner's zone cuts the crew's sails, also once they have left or the boat is gone", async () => {
    const [skipper, crew, other] = await signUpAll(3);
    await setZone(skipper);
    const boatId = await registerBoat(skipper, crew);
    const aboard = await uploadSail(crew, {boatId});
    const tagged = await uploadSail(crew);
    const untaggedM = nearestToBerthM(await ok(other.get(`/sails/${tagged}`)));
    await ok(crew.patch(`/sails/${tagged}`, {boatId}));
    await ok(skipper.delete(`/boats/${boatId}`));
    const late = await uploadSail(crew, {boatId});

    expect(untaggedM).toBe(0);
    for (const id of [aboard, tagged, late]) {
      const seen = await ok(other.get(`/sails/${id}`));
      expect(nearestToBerthM(seen)).toBeGreaterThan(200);
      expect(seen.points).toBe(pointCount(seen.track));
    }
  });

  test("the crew's sails stay cut when the boat's owner deletes their account", async () => {
    const [skipper, crew, other] = await signUpAll(3);
    await setZone(skipper);
    const boatId = await registerBoat(skipper, crew);
    const path = `/sails/${await uploadSail(crew, {boatId})}` as const;
    const before = await ok(other.get(path));
    await ok(skipper.call('DELETE', '/me', {confirm: 'DELETE'}));

    expect(await ok(other.get(path))).toEqual({...before, boatId: null});
    expect(await ok(crew.get(path))).toMatchObject({
      points: pointCount(BEAT),
      onOthersBoat: true,
    });
  });

  test("naming a stranger's boat reveals nothing of its owner's zone", async () => {
    const [skipper, prober] = await signUpAll(2);
    await setZone(skipper);
    const id = await uploadSail(prober, {boatId: await registerBoat(skipper)});

    expect(await ok(prober.get(`/sails/${id}?as=others`))).toMatchObject({
      boatId: null,
      points: pointCount(BEAT),
    });
  });
});

describe('in the background', () => {
  const warming = serverForTests({rebuildDelayMs: 0});

  test("a new zone's summaries are built before anyone asks, the crew's too", async () => {
    const [skipper, crew] = [await warming.signUp(), await warming.signUp()];
    const boatId = await registerBoat(skipper, crew);
    await uploadSail(skipper);
    await uploadSail(skipper, {visibility: 'private'});
    await uploadSail(crew, {boatId});
    const stored = warming.db
      .selectFrom('sailSummaries')
      .select('startedAt')
      .where('audience', '=', 'others');
    const storedStarts = expect.poll(() => stored.execute(), {timeout: 30_000});

    await storedStarts.toEqual(
      Array(2).fill({startedAt: '2025-06-14T12:00:00.000Z'}),
    );
    await setZone(skipper, 2000);
    await storedStarts.toEqual(Array(2).fill({startedAt: null}));
  });
});
