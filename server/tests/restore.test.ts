import {cp, rm} from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import type {CheckpointRequest} from '@sailtrack/core/api/restore';
import {destination} from '@sailtrack/core/geo';
import {hiddenCircles} from '@sailtrack/core/privacy';
import {isoNow, isoTime, MINUTE_MS} from '@sailtrack/core/time';
import {expect, onTestFinished, test} from 'vitest';
import {linesOf, nearestApproachM} from '../../core/src/privacy/testing';
import {backUp, restore} from '../src/backup/backup';
import {registerBoat} from './support/boats';
import {
  type Account,
  type Client,
  clientOf,
  codeOf,
  ok,
  PASSWORD,
} from './support/client';
import {uploadPhoto} from './support/photos';
import {cheer, comment, follow, idsIn, publish} from './support/posts';
import {joinRace} from './support/racing';
import {BEAT, BERTH, sailBody, uploadSail} from './support/sails';
import {
  emptyStorage,
  onPostgres,
  serverForTests,
  startServer,
  temporaryDir,
  type TestServer,
} from './support/server';
import {beatTo, smallRace, soon} from './support/smallRace';

const server = serverForTests();

const ZONE = {center: BERTH, radiusM: 200};

const signIn = async (
  {url, anonymous}: TestServer,
  account: Account,
): Promise<Account> => {
  const {token} = await ok(
    anonymous.post('/auth/email', {email: account.email, password: PASSWORD}),
  );
  return {...account, ...clientOf(url, token), token};
};

const checkIn = (device: Client, body: CheckpointRequest = {}) =>
  ok(device.post('/me/checkpoint', body));

/** Backs up now, and gives the function that later restores that backup to a new server. */
const backUpNow = async (of: TestServer = server) => {
  const folder = await temporaryDir();
  onTestFinished(() => rm(folder, {recursive: true}));
  await backUp(of.ctx, folder);
  // What follows is in a later millisecond.
  await sleep(2);
  return async ({asItStands = false, current = false} = {}) => {
    const storage = await emptyStorage();
    await (asItStands
      ? cp(folder, storage.dataDir, {recursive: true})
      : restore({...of.config, ...storage}, folder, {current}));
    const restored = await startServer(storage);
    onTestFinished(restored.remove);
    return restored;
  };
};

/** An owner with a public sail and its post, and a follower. */
const sharing = async () => {
  const [owner, follower] = [await server.signUp('Ana'), await server.signUp()];
  await follow(follower, owner);
  const sailId = await uploadSail(owner);
  return {owner, follower, sailId, postId: await publish(owner, {sailId})};
};

const statusOf = async (viewer: Client, path: string) =>
  (await viewer.get(path)).status;

const nearestToBerthM = async (viewer: Client, sailId: string) =>
  nearestApproachM(
    linesOf((await ok(viewer.get(`/sails/${sailId}`))).track),
    BERTH,
  );

test('nothing of an account reaches others until its checkpoint has hidden again all that it hid', async () => {
  const {owner, follower, sailId, postId} = await sharing();
  const [blocked, removed, crew] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  await follow(blocked, owner);
  await follow(removed, owner);
  const [boatId, soldBoatId] = [
    await registerBoat(owner, crew),
    await registerBoat(owner),
  ];
  const [hidden, deleted, trimmed] = [
    await uploadSail(owner),
    await uploadSail(owner),
    await uploadSail(owner),
  ];
  await publish(owner, {sailId: hidden});
  await publish(owner, {sailId: deleted});
  const [withdrawn, reworded] = [
    await publish(owner),
    await publish(owner, {text: 'Berth 14'}),
  ];
  await ok(owner.patch('/me', {photoUrl: await uploadPhoto(owner)}));
  // By a phone whose clock is ahead of the server's.
  await ok(
    owner.patch(`/sails/${hidden}`, {
      visibility: 'public',
      changedAt: isoNow(MINUTE_MS),
    }),
  );
  const restoreIt = await backUpNow();

  const trim = {from: isoTime(BEAT[0].t[300]), to: isoTime(BEAT[0].t[400])};
  await ok(owner.patch(`/sails/${hidden}`, {visibility: 'private'}));
  await ok(owner.delete(`/sails/${deleted}`));
  const markedRaces = [{...trim, roundings: [], isRace: true}];
  await ok(
    owner.patch(`/sails/${trimmed}`, {trim, markedRaces, title: 'Renamed'}),
  );
  await ok(owner.delete(`/posts/${withdrawn}`));
  await ok(owner.put(`/posts/${reworded}`, {type: 'photo', text: 'A berth'}));
  await ok(owner.put('/me/zones/berth', ZONE));
  await ok(
    owner.patch('/me', {
      privacyCenter: destination(BERTH, 0, 9000),
      approveFollowers: true,
      matchPublicSails: true,
      displayName: 'A.',
      photoUrl: null,
    }),
  );
  await ok(owner.put(`/users/${blocked.id}/block`));
  await ok(owner.delete(`/me/followers/${removed.id}`));
  await ok(owner.delete(`/boats/${boatId}/crew/${crew.id}`));
  await ok(owner.delete(`/boats/${soldBoatId}`));
  const {checkpoint} = await checkIn(owner);

  const restored = await restoreIt();
  const [phone, reader] = [
    await signIn(restored, owner),
    await signIn(restored, follower),
  ];
  const profile = `/users/${owner.id}`;
  for (const path of [
    `/sails/${sailId}`,
    `/posts/${postId}`,
    `/boats/${boatId}`,
    profile,
    `${profile}/sails`,
    `${profile}/posts`,
  ]) {
    expect([
      path,
      await statusOf(reader, path),
      await statusOf(phone, path),
    ]).toEqual([path, 404, 200]);
  }
  expect(await idsIn(reader, '/feed')).toEqual([]);
  expect(await idsIn(reader, '/users?q=Ana')).toEqual([]);

  let isPuttingBack = true;
  const seen = new Set<string>();
  const polling = (async () => {
    while (isPuttingBack) {
      (await idsIn(reader, '/feed')).forEach(id => seen.add(id));
    }
  })();
  const answer = await checkIn(phone, {checkpoint}).finally(
    () => (isPuttingBack = false),
  );
  await polling;

  expect(answer.hold).toBeNull();
  expect([...seen].filter(id => id !== postId)).toEqual([]);
  expect(await idsIn(reader, '/feed')).toEqual([postId]);
  expect(await ok(phone.get('/me'))).toEqual(await ok(owner.get('/me')));
  expect(await nearestToBerthM(reader, sailId)).toBeGreaterThan(200);
  expect(
    await ok(reader.get(`${profile}/sails` as `/users/${string}/sails`)),
  ).toEqual(await ok(follower.get(`${profile}/sails`)));
  expect(await codeOf(phone.put(`/sails/${deleted}`, sailBody()))).toBe(
    'deleted',
  );
  expect(await ok(phone.get(`/posts/${reworded}`))).toMatchObject({
    visibility: 'private',
  });
  expect(await idsIn(phone, `${profile}/followers`)).toEqual([follower.id]);
  expect(await idsIn(phone, '/me/blocked')).toEqual([blocked.id]);
  expect(await idsIn(phone, '/boats')).toEqual([boatId]);
  expect(
    await statusOf(await signIn(restored, crew), `/boats/${boatId}/checklist`),
  ).toBe(404);
});

test('a device that knew no later state releases nothing, and the owner can, having seen what waits', async () => {
  const {owner, follower, sailId} = await sharing();
  const {checkpoint: earlier} = await checkIn(owner);
  await uploadSail(owner, {visibility: 'private'});
  const restoreIt = await backUpNow();
  const {checkpoint: later} = await checkIn(owner);
  const {checkpoint: anothers} = await checkIn(follower);
  const restored = await restoreIt();
  const [phone, reader] = [
    await signIn(restored, owner),
    await signIn(restored, follower),
  ];
  const waiting = {
    backedUpAt: expect.any(String),
    sails: 1,
    posts: 1,
    liveTracks: 0,
    followers: 1,
  };

  for (const checkpoint of [
    undefined,
    '',
    earlier,
    anothers,
    'damaged',
    later.slice(1),
  ]) {
    expect(await checkIn(phone, {checkpoint})).toEqual({
      checkpoint: '',
      hold: waiting,
    });
  }
  expect(await ok(phone.get('/me/hold'))).toEqual({hold: waiting});
  expect(await statusOf(reader, `/sails/${sailId}`)).toBe(404);
  // Held too, but able to read, so the owner has to see them.
  expect(await idsIn(phone, `/users/${owner.id}/followers`)).toEqual([
    follower.id,
  ]);

  await ok(phone.delete('/me/hold'));
  expect(await statusOf(reader, `/sails/${sailId}`)).toBe(200);
  expect((await checkIn(phone, {checkpoint: earlier})).hold).toBeNull();
});

test('a checkpoint that missed a confirmed change is put back, but releases nothing', async () => {
  const {owner} = await sharing();
  const restoreIt = await backUpNow();
  await ok(owner.put('/me/zones/berth', ZONE));
  const {checkpoint} = await checkIn(owner);
  const phone = await signIn(await restoreIt(), owner);

  expect(
    (await checkIn(phone, {checkpoint, complete: false})).hold,
  ).not.toBeNull();
  expect((await ok(phone.get('/me'))).zones).toMatchObject([ZONE]);
});

test.each([
  [0, 1],
  [1, 0],
])(
  'with two devices it takes both, and the later state holds (order %i, %i)',
  async (...order) => {
    const {owner, follower, sailId} = await sharing();
    const tablet = await signIn(server, owner);
    const restoreIt = await backUpNow();
    await ok(owner.patch(`/sails/${sailId}`, {visibility: 'followers'}));
    const kept = [await checkIn(owner)];
    await ok(tablet.patch(`/sails/${sailId}`, {visibility: 'private'}));
    kept.push(await checkIn(tablet));
    const restored = await restoreIt();
    const [device, reader] = [
      await signIn(restored, owner),
      await signIn(restored, follower),
    ];

    expect((await checkIn(device, kept[order[0]])).hold).not.toBeNull();
    expect((await checkIn(device, kept[order[1]])).hold).toBeNull();
    expect(await statusOf(reader, `/sails/${sailId}`)).toBe(404);
  },
);

test('a checkpoint that comes after a release still hides, and undoes nothing done since the restore', async () => {
  const {owner, sailId} = await sharing();
  const restoreIt = await backUpNow();
  await ok(
    owner.patch(`/sails/${sailId}`, {visibility: 'private', title: 'Lost'}),
  );
  await ok(owner.put('/me/zones/berth', ZONE));
  await ok(owner.put('/me/zones/moved', {...ZONE, center: {lat: 1, lon: 1}}));
  const {checkpoint} = await checkIn(owner);
  const restored = await restoreIt();
  const [laptop, newcomer] = [
    await signIn(restored, owner),
    await restored.signUp(),
  ];
  await ok(laptop.delete('/me/hold'));
  await follow(newcomer, laptop);
  await ok(laptop.patch(`/sails/${sailId}`, {title: 'Newer'}));
  await ok(laptop.put('/me/zones/moved', {...ZONE, center: {lat: 2, lon: 2}}));
  await ok(laptop.patch('/me', {privacyCenter: {lat: 3, lon: 3}}));
  await checkIn(laptop, {checkpoint});
  const me = await ok(laptop.get('/me'));

  expect(await ok(laptop.get(`/sails/${sailId}`))).toMatchObject({
    visibility: 'private',
    title: 'Newer',
  });
  expect(me).toMatchObject({
    privacyCenter: {lat: 3},
    zones: [ZONE, {center: {lat: 2}}],
  });
  expect(hiddenCircles(me)).toContainEqual(
    hiddenCircles(await ok(owner.get('/me')))[0],
  );
  expect(await idsIn(laptop, `/users/${owner.id}/followers`)).toContain(
    newcomer.id,
  );
});

test("a crew's sail waits for the boat's owner, and one whose boat was lost turns private", async () => {
  const [owner, crew, other] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const aboard = await uploadSail(crew, {
    boatId: await registerBoat(owner, crew),
  });
  const postId = await publish(crew, {sailId: aboard});
  const tagged = await uploadSail(crew);
  const restoreIt = await backUpNow();
  await ok(owner.put('/me/zones/berth', ZONE));
  await ok(
    crew.patch(`/sails/${tagged}`, {boatId: await registerBoat(owner, crew)}),
  );
  const [owners, crews] = [await checkIn(owner), await checkIn(crew)];
  const restored = await restoreIt();
  const reader = await signIn(restored, other);

  expect((await checkIn(await signIn(restored, crew), crews)).hold).toBeNull();
  expect(await statusOf(reader, `/sails/${aboard}`)).toBe(404);
  expect(await statusOf(reader, `/posts/${postId}`)).toBe(404);
  await checkIn(await signIn(restored, owner), owners);
  expect(await nearestToBerthM(reader, aboard)).toBeGreaterThan(200);
  expect(await statusOf(reader, `/sails/${tagged}`)).toBe(404);
});

test('live tracks are private during the hold, and one that was removed stays so', async () => {
  const races = [await smallRace(server), await smallRace(server)];
  for (const {play} of races) {
    await play(beatTo(300));
  }
  const restoreIt = await backUpNow();
  await ok(races[1].owner.delete(`${races[1].path}/replay/${races[1].boatId}`));
  const kept = [await checkIn(races[0].owner), await checkIn(races[1].owner)];
  const restored = await restoreIt();
  const reader = await restored.signUp();
  const tracks = () =>
    Promise.all(
      races.map(async ({path}) =>
        (await ok(reader.get(`${path}/replay`))).boats.flatMap(
          ({track}) => track,
        ),
      ),
    );
  const shore = await joinRace(restored.url, reader, races[0].eventId);

  await soon(() => shore.boat(races[0].boatId)).toMatchObject({
    lat: null,
    positionPrivate: true,
  });
  expect(await tracks()).toEqual([[], []]);
  for (const [i, {owner}] of races.entries()) {
    await checkIn(await signIn(restored, owner), kept[i]);
  }
  expect(await tracks()).toEqual([(await races[0].replay())[0].track, []]);
});

test('a deleted account stays hidden, also through a second restore, and its tokens are dead', async () => {
  const {owner, sailId} = await sharing();
  const restoreIt = await backUpNow();
  await ok(owner.delete('/me', {confirm: 'DELETE'}));
  const first = await restoreIt();
  const moved = await (await backUpNow(first))({current: true});

  for (const restored of [first, moved]) {
    const [ghost, reader] = [
      clientOf(restored.url, owner.token),
      await restored.signUp(),
    ];
    expect(await statusOf(ghost, '/me')).toBe(401);
    expect(
      await codeOf(
        ghost.post('/auth/refresh', {refreshToken: owner.refreshToken}),
      ),
    ).toBe('unauthorized');
    expect(await statusOf(reader, `/users/${owner.id}`)).toBe(404);
    expect(await statusOf(reader, `/sails/${sailId}`)).toBe(404);
  }
});

test('a checkpoint still counts after a backup that was made during the hold', async () => {
  const {owner} = await sharing();
  const restoreIt = await backUpNow();
  await ok(owner.put('/me/zones/berth', ZONE));
  const {checkpoint} = await checkIn(owner);
  const restoreAgain = await backUpNow(await restoreIt());
  const phone = await signIn(await restoreAgain(), owner);

  expect((await checkIn(phone, {checkpoint})).hold).toBeNull();
  expect((await ok(phone.get('/me'))).zones).toMatchObject([ZONE]);
});

test.skipIf(onPostgres)(
  "a backup's folder that is served as it stands is held too",
  async () => {
    const {sailId} = await sharing();
    const restored = await (await backUpNow())({asItStands: true});

    expect(await statusOf(await restored.signUp(), `/sails/${sailId}`)).toBe(
      404,
    );
  },
);

test('a held account is near no one, and one released by hand is matched with no stranger until it opts in again', async () => {
  const {owner, follower, sailId} = await sharing();
  const stranger = await server.signUp();
  const [followersSail, strangersSail] = [
    await uploadSail(follower),
    await uploadSail(stranger),
  ];
  for (const sailor of [owner, stranger]) {
    await ok(sailor.patch('/me', {matchPublicSails: true}));
  }
  const restoreIt = await backUpNow();
  const {checkpoint} = await checkIn(stranger);
  const restored = await restoreIt();
  const [phone, reader, other] = [
    await signIn(restored, owner),
    await signIn(restored, follower),
    await signIn(restored, stranger),
  ];
  await checkIn(other, {checkpoint});
  const nearby = async () => [
    await idsIn(reader, `/sails/${followersSail}/nearby`),
    await idsIn(other, `/sails/${strangersSail}/nearby`),
  ];

  expect(await nearby()).toEqual([[], []]);
  await ok(phone.delete('/me/hold'));
  expect(await nearby()).toEqual([[sailId], []]);
  await ok(phone.patch('/me', {matchPublicSails: true}));
  expect(await nearby()).toEqual([[sailId], [sailId]]);
});

test('no cheer or comment that was taken back, and none of a held sailor, is shown or counted', async () => {
  const {owner, follower, postId} = await sharing();
  const post = `/posts/${postId}` as const;
  const [fan, reader] = [await server.signUp(), await server.signUp()];
  await cheer(follower, postId);
  await cheer(fan, postId);
  const [regretted, rude, kept] = [
    await comment(follower, postId),
    await comment(fan, postId),
    await comment(fan, postId),
  ];
  const restoreIt = await backUpNow();

  await ok(follower.delete(`${post}/cheer`));
  await ok(follower.delete(`${post}/comments/${regretted.id}`));
  await ok(owner.delete(`${post}/comments/${rude.id}`));
  await ok(owner.patch(post, {commentsOff: true}));
  const checkpoints = await Promise.all(
    [owner, follower, fan].map(each => checkIn(each)),
  );

  const restored = await restoreIt();
  const [ownerAgain, followerAgain, fanAgain, readerAgain] = await Promise.all(
    [owner, follower, fan, reader].map(each => signIn(restored, each)),
  );
  const handIn = (device: Client, i: number) =>
    checkIn(device, {...checkpoints[i], complete: true});
  await handIn(ownerAgain, 0);
  expect(await ok(readerAgain.get(post))).toMatchObject({
    cheers: 0,
    cheerers: [],
    comments: 0,
    commentsOff: true,
  });
  expect(await ok(fanAgain.get(post))).toMatchObject({cheers: 1, comments: 1});
  expect((await ok(ownerAgain.get('/me/inbox'))).items).toEqual([]);

  await handIn(followerAgain, 1);
  await handIn(fanAgain, 2);
  expect(await ok(readerAgain.get(post))).toMatchObject({
    cheers: 1,
    comments: 1,
  });
  expect(await idsIn(readerAgain, `${post}/comments`)).toEqual([kept.id]);
  expect((await ok(ownerAgain.get('/me/inbox'))).unread).toBe(3);
});
