import {beforeEach, describe, expect, onTestFinished, test} from 'vitest';
import {registerBoat} from './support/boats';
import {type Account, clientOf, ok} from './support/client';
import {follow, idsIn, publish} from './support/posts';
import {BEAT, uploadSail} from './support/sails';
import {onPostgres, serverForTests, startServer} from './support/server';

const server = serverForTests();
let ana: Account;
let bo: Account;

beforeEach(async () => {
  [ana, bo] = await Promise.all([server.signUp('Ana'), server.signUp('Bo')]);
});

test('a follow takes effect at once, shows on both profiles, and may be repeated', async () => {
  expect(await follow(bo, ana)).toEqual({follow: 'accepted'});
  await follow(bo, ana);
  expect(await ok(bo.get(`/users/${ana.id}`))).toMatchObject({
    follow: 'accepted',
    followsMe: false,
    followerCount: 1,
    followingCount: 0,
  });
  expect(await ok(ana.get(`/users/${bo.id}`))).toMatchObject({
    follow: 'none',
    followsMe: true,
    followingCount: 1,
  });
  expect(await idsIn(bo, `/users/${ana.id}/followers`)).toEqual([bo.id]);
  expect(await idsIn(ana, `/users/${bo.id}/following`)).toEqual([ana.id]);
  expect((await ana.put(`/users/${ana.id}/follow`)).status).toBe(400);
});

test('with approval on, a request gives nothing until it is approved', async () => {
  const early = await server.signUp();
  await follow(early, ana);
  await ok(ana.patch('/me', {approveFollowers: true}));
  const sailId = await uploadSail(ana, {visibility: 'followers'});
  const postId = await publish(ana);

  expect(await follow(early, ana)).toEqual({follow: 'accepted'});
  expect(await follow(bo, ana)).toEqual({follow: 'pending'});
  expect((await bo.put(`/me/followers/${ana.id}`)).status).toBe(404);
  expect((await bo.get(`/sails/${sailId}`)).status).toBe(404);
  expect(await idsIn(bo, '/feed')).toEqual([]);
  expect(await idsIn(ana, '/me/requests')).toEqual([bo.id]);
  expect(await idsIn(ana, `/users/${ana.id}/followers`)).toEqual([early.id]);

  await ok(ana.put(`/me/followers/${bo.id}`));
  expect((await bo.get(`/sails/${sailId}`)).status).toBe(200);
  expect(await idsIn(bo, '/feed')).toEqual([postId]);
  expect(await idsIn(ana, '/me/requests')).toEqual([]);
});

test('a block works both ways on every path, and undoing it brings no follow back', async () => {
  const friend = await server.signUp();
  const made = new Map<Account, Record<string, string>>();
  for (const [sailor, other] of [
    [ana, bo],
    [bo, ana],
  ]) {
    await follow(sailor, other);
    await follow(sailor, friend);
    made.set(sailor, {
      sailId: await uploadSail(sailor),
      postId: await publish(sailor),
      boatId: await registerBoat(sailor, other),
    });
  }
  await ok(ana.put(`/users/${bo.id}/block`));

  for (const [viewer, other] of [
    [ana, bo],
    [bo, ana],
  ]) {
    const {sailId, postId, boatId} = made.get(other)!;
    const lists = [
      '',
      '/sails',
      '/posts',
      '/boats',
      '/followers',
      '/following',
    ];
    for (const path of [
      ...lists.map(list => `/users/${other.id}${list}`),
      `/sails/${sailId}`,
      `/posts/${postId}`,
      `/boats/${boatId}/checklist`,
    ]) {
      expect([path, (await viewer.get(path)).status]).toEqual([path, 404]);
    }
    expect((await viewer.put(`/users/${other.id}/follow`)).status).toBe(404);
    expect(await idsIn(viewer, '/feed')).not.toContain(postId);
    expect(await idsIn(viewer, `/users?q=${other.displayName}`)).not.toContain(
      other.id,
    );
    expect(await idsIn(viewer, `/users/${friend.id}/followers`)).toEqual([
      viewer.id,
    ]);
  }
  expect(await idsIn(ana, '/me/blocked')).toEqual([bo.id]);
  expect(await idsIn(bo, '/me/blocked')).toEqual([]);

  await ok(bo.delete(`/users/${ana.id}/block`));
  expect((await bo.get(`/users/${ana.id}`)).status).toBe(404);
  await ok(ana.delete(`/users/${bo.id}/block`));
  expect(await ok(bo.get(`/users/${ana.id}`))).toMatchObject({
    follow: 'none',
    followsMe: false,
  });
});

test('a profile totals each year, from the sails that the viewer may see', async () => {
  const yearEarlier = BEAT.map(segment => ({
    ...segment,
    t: segment.t.map(t => t - 365 * 86_400_000),
  }));
  await uploadSail(ana);
  await uploadSail(ana, {visibility: 'private'});
  await uploadSail(ana, {track: yearEarlier});

  const {season, seasons} = await ok(bo.get(`/users/${ana.id}`));
  expect(seasons.map(({year, sails}) => [year, sails])).toEqual([
    [2025, 1],
    [2024, 1],
  ]);
  expect(season.hours).toBeCloseTo(1 / 6, 1);
  expect((await ok(ana.get(`/users/${ana.id}`))).season.distanceNm).toBeCloseTo(
    2 * season.distanceNm,
  );
  expect((await ok(ana.get(`/users/${bo.id}`))).season).toMatchObject({
    sails: 0,
    distanceNm: 0,
    hours: 0,
  });
});

describe('search', () => {
  const found = async (name: string) =>
    (await ok(ana.get(`/users?q=${encodeURIComponent(name)}`))).items.map(
      ({displayName}) => displayName,
    );

  test('ignores case, accents and word order, and puts the closest first', async () => {
    for (const name of [
      'Maria João Sá',
      'João Pereira',
      'Sanjoaozinho',
      'Łukasz Żuk',
      '100% Sailor',
    ]) {
      await server.signUp(name);
    }
    expect(await found('joao')).toEqual([
      'João Pereira',
      'Maria João Sá',
      'Sanjoaozinho',
    ]);
    expect(await found(' ZUK lukasz')).toEqual(['Łukasz Żuk']);
    expect(await found('%')).toEqual(['100% Sailor']);
    expect(await found('_')).toEqual([]);
  });

  test('neither matches nor shows an email address', async () => {
    expect(await found(bo.email)).toEqual([]);
    const replies = [
      await ok(ana.get('/users?q=bo')),
      await ok(ana.get(`/users/${bo.id}`)),
    ];
    expect(JSON.stringify(replies)).toContain(bo.id);
    expect(JSON.stringify(replies)).not.toContain('@');
  });

  test('pages through namesakes', async () => {
    const namesakes = await Promise.all(
      Array.from({length: 23}, () => server.signUp('Inês')),
    );
    expect((await idsIn(ana, '/users?q=ines')).sort()).toEqual(
      namesakes.map(({id}) => id).sort(),
    );
  });
});

test.runIf(onPostgres)(
  'on two processes, no crew place or follow slips in beside a block',
  async () => {
    const other = await startServer(server.config);
    onTestFinished(other.stop);
    const blocker = clientOf(other.url, bo.token);
    const crew = `/boats/${await registerBoat(ana)}/crew`;
    const ties = [];
    for (let round = 0; round < 40; round++) {
      await Promise.all([
        ana.put(`${crew}/${bo.id}`),
        round % 2 && ana.put(`/users/${bo.id}/follow`),
        ok(blocker.put(`/users/${ana.id}/block`)),
      ]);
      await ok(blocker.delete(`/users/${ana.id}/block`));
      ties.push(
        ...(await idsIn(ana, crew)),
        ...(await idsIn(ana, `/users/${ana.id}/following`)),
      );
    }

    expect(ties).toEqual([]);
  },
);
