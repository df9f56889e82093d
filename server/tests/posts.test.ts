import {randomUUID} from 'node:crypto';
import {postSchema} from '@sailtrack/core/api/social';
import {beforeEach, describe, expect, test} from 'vitest';
import {createUser} from '../src/accounts/queries';
import {type Account, ok} from './support/client';
import {uploadPhoto} from './support/photos';
import {follow, idsIn, publish} from './support/posts';
import {uploadSail} from './support/sails';
import {serverForTests} from './support/server';

const server = serverForTests();
let ana: Account;
let bo: Account;

beforeEach(async () => {
  [ana, bo] = await Promise.all([server.signUp('Ana'), server.signUp('Bo')]);
});

describe('a post', () => {
  test('carries its author, photos in order, and the sail with its figures', async () => {
    const photoUrls = [await uploadPhoto(ana), await uploadPhoto(ana)];
    const sailId = await uploadSail(ana);
    const text = '<b>4 tacks</b>; drop table posts';
    const id = await publish(ana, {type: 'race', text, photoUrls, sailId});

    const post = await ok(bo.get(`/posts/${id}`));
    expect(post).toMatchObject({
      userId: ana.id,
      type: 'race',
      text,
      sailId,
      author: {displayName: 'Ana'},
      sail: {title: 'Evening beat', tacks: 4},
    });
    expect(postSchema.parse(post)).toEqual(post);
    const paths = (links: string[]) =>
      links.map(link => new URL(link).pathname);
    expect(paths(post.photoUrls)).toEqual(paths(photoUrls));
  });

  test('is the same from a stored summary as from a fresh one', async () => {
    const sailId = await uploadSail(ana);
    const id = await publish(ana, {sailId});
    const [sail] = (await ok(bo.get(`/users/${ana.id}/sails`))).items;
    expect((await ok(bo.get(`/posts/${id}`))).sail).toEqual(sail);
    await server.db.deleteFrom('sailSummaries').execute();
    expect((await ok(bo.get(`/posts/${id}`))).sail).toEqual(sail);
  });

  test('is edited in place, and a late retry undoes neither an edit nor the deletion', async () => {
    const at = (minute: number) => ({
      changedAt: `2025-06-14T12:0${minute}:00Z`,
    });
    const id = await publish(ana, at(1));
    const later = await publish(ana);
    const send = (text: string, minute: number) =>
      ana.put(`/posts/${id}`, {type: 'photo', text, ...at(minute)});

    await ok(send('Edited', 2));
    expect((await send('First', 1)).body.text).toBe('Edited');
    expect(await idsIn(ana, '/feed')).toEqual([later, id]);

    await ok(ana.delete(`/posts/${id}`));
    await ok(ana.delete(`/posts/${id}`));
    expect((await send('Again', 3)).status).toBe(410);
    expect(await idsIn(ana, '/feed')).toEqual([later]);
  });

  test('takes its photos with it, unless another post has them', async () => {
    const [own, shared] = [await uploadPhoto(ana), await uploadPhoto(ana)];
    const id = await publish(ana, {photoUrls: [own, shared]});
    await publish(ana, {photoUrls: [shared]});
    await ok(ana.delete(`/posts/${id}`));
    expect((await bo.get(own)).status).toBe(404);
    expect((await bo.get(shared)).status).toBe(200);
  });

  test('is refused when empty, overfull, or made of what is another sailor’s', async () => {
    const photo = await uploadPhoto(ana);
    const codeOf = async (fields: object, id = randomUUID()) =>
      (await bo.put(`/posts/${id}`, {type: 'photo', text: 'Hello', ...fields}))
        .body.code;
    const anas = await publish(ana);

    expect(await codeOf({text: '  '})).toBe('invalid_request');
    expect(
      await codeOf({photoUrls: Array(11).fill(await uploadPhoto(bo))}),
    ).toBe('invalid_request');
    expect(await codeOf({photoUrls: [photo]})).toBe('unknown_photo');
    expect(await codeOf({sailId: await uploadSail(ana)})).toBe('not_found');
    expect(await codeOf({}, anas)).toBe('not_found');
    expect((await bo.delete(`/posts/${anas}`)).status).toBe(404);
    expect(await idsIn(bo, '/feed')).toEqual([]);
  });
});

describe('a post with a sail is seen only where the sail is', () => {
  /** Whether Bo gets it by id, in the feed and on Ana's profile, and how many sails her season has. */
  const seen = async (id: string) => [
    (await bo.get(`/posts/${id}`)).status === 200,
    (await idsIn(bo, '/feed')).includes(id),
    (await idsIn(bo, `/users/${ana.id}/posts`)).includes(id),
    (await ok(bo.get(`/users/${ana.id}`))).season.sails,
  ];
  const NOWHERE = [false, false, false, 0];

  test.each([
    [
      'making the sail private',
      (sailId: string) =>
        ana.patch(`/sails/${sailId}`, {visibility: 'private'}),
    ],
    ['deleting the sail', (sailId: string) => ana.delete(`/sails/${sailId}`)],
    ['unfollowing', () => bo.delete(`/users/${ana.id}/follow`)],
    ['removing the follower', () => ana.delete(`/me/followers/${bo.id}`)],
  ])('%s withdraws it on the very next request', async (_, withdraw) => {
    const sailId = await uploadSail(ana, {visibility: 'followers'});
    const id = await publish(ana, {sailId});
    expect(await seen(id)).toEqual(NOWHERE);
    await follow(bo, ana);
    expect(await seen(id)).toEqual([true, true, true, 1]);
    await ok(withdraw(sailId));
    expect(await seen(id)).toEqual(NOWHERE);
  });

  test('an "Only you" post stays so, through edits too, until its author shares it', async () => {
    await follow(bo, ana);
    const sailId = await uploadSail(ana, {visibility: 'private'});
    const secret = {type: 'training', text: 'secret words', sailId};
    const id = await publish(ana, secret);
    await ok(ana.patch(`/sails/${sailId}`, {visibility: 'public'}));
    const open = await publish(ana, {sailId});

    expect(await seen(open)).toEqual([true, true, true, 1]);
    for (const edit of [secret, {...secret, sailId: null}, secret]) {
      const {visibility} = await ok(ana.put(`/posts/${id}`, edit));
      expect([visibility, ...(await seen(id))]).toEqual([
        'private',
        false,
        false,
        false,
        1,
      ]);
    }
    await ok(ana.put(`/posts/${id}`, {...secret, visibility: 'public'}));
    expect(await seen(id)).toEqual([true, true, true, 1]);
  });

  test('it narrows with its sail, never widens with it, and cannot be made wider than it', async () => {
    const sailId = await uploadSail(ana);
    const id = await publish(ana, {sailId});
    const after = async (visibility: string) => {
      await ok(ana.patch(`/sails/${sailId}`, {visibility}));
      return (await ok(ana.get(`/posts/${id}`))).visibility;
    };

    expect(await after('followers')).toBe('followers');
    expect(await after('public')).toBe('followers');
    expect(await seen(id)).toEqual([false, false, false, 1]);
    expect(await after('private')).toBe('private');
    expect(await after('followers')).toBe('private');
    const shared = {type: 'race', sailId, visibility: 'public'};
    expect((await ok(ana.put(`/posts/${id}`, shared))).visibility).toBe(
      'followers',
    );
  });

  test('a public one is on the profile for all, and in the feeds of followers only', async () => {
    const id = await publish(ana, {sailId: await uploadSail(ana)});
    expect(await seen(id)).toEqual([true, false, true, 1]);
  });
});

describe.each([
  ['few', 0],
  ['many', 301],
])('the feed of someone who follows %s', (_, quietFollows) => {
  const addSailors = (count: number) =>
    server.db
      .transaction()
      .execute(trx =>
        Promise.all(
          Array.from({length: count}, () =>
            createUser(trx, {displayName: 'Example'}),
          ),
        ),
      );

  beforeEach(async () => {
    const follows = (await addSailors(quietFollows)).map(followeeId => ({
      followerId: bo.id,
      followeeId,
      status: 'accepted' as const,
      createdAt: '',
    }));
    if (follows.length > 0) {
      await server.db.insertInto('follows').values(follows).execute();
    }
    await follow(bo, ana);
  });

  test('is newest first, and neither skips nor repeats while new posts arrive', async () => {
    const [stranger, sailId] = await Promise.all([
      server.signUp(),
      uploadSail(ana, {visibility: 'private'}),
    ]);
    const expected = [];
    for (let i = 0; i < 45; i++) {
      expected.unshift(await publish(i % 3 ? ana : bo));
      await (i % 2 ? publish(stranger) : publish(ana, {sailId}));
    }
    const ids = await idsIn(bo, '/feed', async () => void (await publish(ana)));
    expect(ids).toEqual(expected);
  });

  test('reaches posts that thousands by strangers have buried', async () => {
    const buried = await publish(ana);
    const [userId] = await addSailors(1);
    const createdAt = (i: number) =>
      new Date(Date.now() + 1000 + i).toISOString();
    await server.db
      .insertInto('posts')
      .values(
        Array.from({length: 2100}, (_unused, i) => ({
          id: randomUUID(),
          userId,
          type: 'photo' as const,
          text: 'Elsewhere',
          visibility: 'public' as const,
          createdAt: createdAt(i),
        })),
      )
      .execute();
    expect(await idsIn(bo, '/feed')).toEqual([buried]);
    await server.db.deleteFrom('users').where('id', '=', userId).execute();
  });

  test('refuses a cursor that is not one', async () => {
    expect((await bo.get('/feed?cursor=nonsense')).body.code).toBe(
      'invalid_cursor',
    );
  });
});
