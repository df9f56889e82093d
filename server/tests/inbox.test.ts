import {MAX_UNREAD} from '@sailtrack/core/limits';
import {isoNow} from '@sailtrack/core/time';
import {expect, test} from 'vitest';
import {registerBoat} from './support/boats';
import {type Account, ok} from './support/client';
import {cheer, comment, follow, idsIn, publish} from './support/posts';
import {enterBoat, liveEvent} from './support/racing';
import {BERTH, uploadSail} from './support/sails';
import {serverForTests} from './support/server';

const server = serverForTests();

const sailors = (names: string) =>
  Promise.all(names.split(' ').map(server.signUp));
const inboxOf = (sailor: Account) => ok(sailor.get('/me/inbox'));

/** The kinds in an inbox of which nothing has been read. */
const kindsFor = async (sailor: Account) => {
  const {items, unread} = await inboxOf(sailor);
  expect(unread).toBe(items.length);
  return items.map(({kind}) => kind).sort();
};

test("a post's cheers are one notice, in which one that is taken back or blocked leaves no trace", async () => {
  const [ana, bruno, chloe, dario] = await sailors('Ana Bruno Chloe Dario');
  const postId = await publish(ana, {sailId: await uploadSail(ana)});
  await cheer(ana, postId);
  expect(await kindsFor(ana)).toEqual([]);
  await cheer(bruno, postId);
  await ok(ana.put('/me/inbox/read', {}));
  const before = await inboxOf(ana);
  expect(before).toMatchObject({
    unread: 0,
    items: [
      {
        kind: 'cheer',
        postId,
        title: 'Evening beat',
        sailor: {id: bruno.id},
        others: 0,
        unread: false,
      },
    ],
  });

  await cheer(chloe, postId);
  await cheer(dario, postId);
  expect(await inboxOf(ana)).toMatchObject({
    unread: 1,
    items: [{sailor: {id: dario.id}, others: 2, unread: true}],
  });

  await ok(dario.delete(`/posts/${postId}/cheer`));
  await ok(chloe.put(`/users/${ana.id}/block`));
  expect(await inboxOf(ana)).toEqual(before);
  await ok(bruno.delete('/me', {confirm: 'DELETE'}));
  expect(await kindsFor(ana)).toEqual([]);
});

test("a comment is told to the post's author and to those in the conversation, while they may see it", async () => {
  const [ana, bruno, chloe] = await sailors('Ana Bruno Chloe');
  const postId = await publish(ana);
  const question = await comment(bruno, postId);
  await comment(bruno, postId, {}, question.id);
  await comment(chloe, postId);
  await comment(ana, postId, {text: 'A header'});
  expect((await inboxOf(bruno)).items).toMatchObject([
    {
      kind: 'comment',
      postId,
      title: 'Flat water',
      text: 'A header',
      sailor: {id: ana.id},
    },
    {sailor: {id: chloe.id}},
  ]);

  await ok(ana.put(`/users/${chloe.id}/block`));
  expect(await Promise.all([ana, bruno, chloe].map(kindsFor))).toEqual([
    ['comment'],
    ['comment'],
    [],
  ]);
  await ok(bruno.delete(`/posts/${postId}/comments/${question.id}`));
  await ok(
    ana.put(`/posts/${postId}`, {
      type: 'photo',
      text: 'Mine',
      visibility: 'private',
    }),
  );
  expect(await Promise.all([ana, bruno].map(kindsFor))).toEqual([[], []]);
});

test('followers, requests and crew places are told once, and vanish as they end', async () => {
  const [ana, bruno, chloe] = await sailors('Ana Bruno Chloe');
  await follow(bruno, ana);
  await ok(ana.patch('/me', {approveFollowers: true}));
  await follow(chloe, ana);
  const boatId = await registerBoat(bruno, ana);
  expect(await kindsFor(ana)).toEqual(['crew', 'follow', 'request']);

  await ok(ana.put('/me/inbox/read', {}));
  await follow(bruno, ana);
  await ok(bruno.put(`/boats/${boatId}/crew/${ana.id}`));
  expect((await inboxOf(ana)).unread).toBe(0);

  await ok(ana.put(`/me/followers/${chloe.id}`));
  await ok(bruno.delete(`/users/${ana.id}/follow`));
  await ok(bruno.delete(`/boats/${boatId}/crew/${ana.id}`));
  expect(await kindsFor(ana)).toEqual([]);
});

test("those aboard hear of the club's decision and of the results, while these stand", async () => {
  const [admin, ana, mate] = await sailors('Admin Ana Mate');
  const eventId = await liveEvent(admin, {
    startsAt: isoNow(),
    marks: [{lat: 38, lon: -9}],
  });
  const boatId = await enterBoat(admin, eventId, ana);
  const event = `/events/${eventId}` as const;
  const decide = (by: Account, status: string) =>
    ok(by.patch(`${event}/registrations/${boatId}`, {status}));
  expect((await inboxOf(ana)).items).toMatchObject([
    {
      kind: 'entry',
      accepted: true,
      eventId,
      eventName: 'Race 1',
      boatName: 'Boat POR 1',
    },
  ]);

  await decide(ana, 'withdrawn');
  expect(await kindsFor(ana)).toEqual([]);
  await ok(ana.post(`${event}/registrations`, {boatId}));
  await decide(admin, 'withdrawn');
  expect((await inboxOf(ana)).items).toMatchObject([{accepted: false}]);
  await ok(ana.post(`${event}/registrations`, {boatId}));
  expect(await kindsFor(ana)).toEqual([]);

  await ok(ana.put(`/boats/${boatId}/crew/${mate.id}`));
  await decide(admin, 'accepted');
  await ok(admin.put(`${event}/results`, {results: [{boatId, place: 1}]}));
  expect(await kindsFor(mate)).toEqual(['crew', 'entry', 'results']);
  await ok(ana.put('/me/inbox/read', {}));
  await ok(admin.put(`${event}/results`, {results: [{boatId, place: 2}]}));
  expect((await inboxOf(ana)).unread).toBe(0);

  await ok(admin.patch(event, {status: 'live'}));
  expect(await kindsFor(mate)).toEqual(['crew', 'entry']);
});

test('who sailed the same water is told once, and only while that sail may be seen and was near', async () => {
  const [ana, bruno, stranger] = await sailors('Ana Bruno Stranger');
  await follow(ana, bruno);
  const sailId = await uploadSail(ana, {title: 'Mine'});
  await uploadSail(stranger);
  expect(await kindsFor(ana)).toEqual([]);

  const otherSailId = await uploadSail(bruno);
  const told = await inboxOf(ana);
  expect(told.items).toMatchObject([
    {
      kind: 'nearby',
      sailor: {id: bruno.id},
      sailId,
      otherSailId,
      title: 'Mine',
    },
  ]);
  expect(await inboxOf(ana)).toEqual(told);

  await ok(bruno.patch(`/sails/${otherSailId}`, {visibility: 'private'}));
  expect(await kindsFor(ana)).toEqual([]);
  await ok(bruno.patch(`/sails/${otherSailId}`, {visibility: 'followers'}));
  expect(await kindsFor(ana)).toEqual(['nearby']);
  await ok(bruno.patch('/me', {privacyCenter: BERTH, privacyRadiusM: 2000}));
  expect(await kindsFor(ana)).toEqual([]);
});

test('a silenced kind makes no notice', async () => {
  const [ana, bruno] = await sailors('Ana Bruno');
  const postId = await publish(ana);
  const silenced = ['cheer', 'follow'];
  expect(await ok(ana.patch('/me', {silenced}))).toMatchObject({silenced});
  await cheer(bruno, postId);
  await follow(bruno, ana);
  await comment(bruno, postId);

  expect(await kindsFor(ana)).toEqual(['comment']);
});

test('a long inbox pages, and is read only as far as it was seen', async () => {
  const [ana, bruno] = await sailors('Ana Bruno');
  const postId = await publish(ana);
  for (let i = 0; i < MAX_UNREAD + 1; i++) {
    await comment(bruno, postId);
  }
  const {items, unread} = await inboxOf(ana);
  expect(unread).toBe(MAX_UNREAD);
  expect(new Set(await idsIn(ana, '/me/inbox')).size).toBe(MAX_UNREAD + 1);

  await ok(ana.put('/me/inbox/read', {until: items[2].createdAt}));
  await ok(ana.put('/me/inbox/read', {until: items[9].createdAt}));
  expect((await inboxOf(ana)).unread).toBe(2);
});
