import {expect, test} from 'vitest';
import {registerBoat} from './support/boats';
import {type Account, ok} from './support/client';
import {follow} from './support/posts';
import {enterBoat, liveEvent} from './support/racing';
import {serverForTests} from './support/server';

const server = serverForTests();
const signUp = (...names: string[]) =>
  Promise.all(names.map(name => server.signUp(name)));
const COURSE = {
  startsAt: '2025-06-14T12:00:00.000Z',
  marks: [{lat: 38.6, lon: -9.4}],
};

const search = async (viewer: Account, typed: string) =>
  (await ok(viewer.get(`/users?q=${encodeURIComponent(typed)}`))).items;

test('a class or a sail number finds its owner, however it is typed, and after a change', async () => {
  const [ana, bruno, carla] = await signUp('Ana', 'Bruno', 'Alice');
  const add = (owner: Account, className: string, sailNumber: string) =>
    ok(owner.post('/boats', {name: 'Gaivota', className, sailNumber}));
  const {id} = await add(bruno, 'J/80', 'ESP 214');
  await add(bruno, 'Snipe', '31000');
  await add(carla, 'ILCA 7', 'ESP 214500');
  const found = async (typed: string) =>
    (await search(ana, typed)).map(
      ({displayName, boat}) => `${displayName}, ${boat?.className}`,
    );

  for (const typed of ['J/80', 'j80', 'J 80', 'J-80', 'bruno j/80']) {
    expect(await found(typed)).toEqual(['Bruno, J/80']);
  }
  expect(await found('esp214')).toEqual(['Bruno, J/80', 'Alice, ILCA 7']);
  expect(await found('ESP 214')).toEqual(['Bruno, J/80', 'Alice, ILCA 7']);
  expect(await found('Bruno')).toEqual(['Bruno, Snipe']);
  expect(await found('.')).toEqual([]);

  await ok(bruno.patch(`/boats/${id}`, {sailNumber: 'FRA 9'}));
  expect(await found('ESP 214')).toEqual(['Alice, ILCA 7']);
  expect(await found('j80 fra 9')).toEqual(['Bruno, J/80']);
  await ok(bruno.put(`/users/${ana.id}/block`));
  expect(await found('j80')).toEqual([]);
});

test('suggestions come from my crews, my events and my follows, and from nothing that I may not see', async () => {
  const [me, owner, mate, rival, friend, theirs, asked, hiddenCrew, blocker] =
    await signUp(
      ...'Me Owner Mate Rival Friend Theirs Asked HiddenCrew Blocker'.split(
        ' ',
      ),
    );
  await registerBoat(owner, me, mate, blocker);
  const eventId = await liveEvent(owner, COURSE);
  await enterBoat(owner, eventId, me);
  const rivalBoat = await enterBoat(owner, eventId, rival);
  await ok(rival.put(`/boats/${rivalBoat}/crew/${hiddenCrew.id}`));
  await ok(asked.patch('/me', {approveFollowers: true}));
  await follow(me, friend);
  await follow(friend, theirs);
  await follow(friend, asked);
  await follow(rival, me);
  await ok(blocker.put(`/users/${me.id}/block`));
  const suggested = async () =>
    (await ok(me.get('/me/suggestions'))).items.map(
      ({displayName, tie}) => `${displayName}: ${tie}`,
    );

  expect(await suggested()).toEqual([
    'Mate: crew',
    'Owner: crew',
    'Rival: raced',
    'Theirs: friendOfFriend',
  ]);
  expect(await search(me, 'rival')).toMatchObject([
    {followsMe: true, tie: 'raced', boat: {sailNumber: 'POR 1'}},
  ]);
  expect(await search(me, 'hiddencrew')).toMatchObject([
    {followsMe: false, tie: null, boat: null},
  ]);
  // The race was sailed before this crew came aboard.
  expect(await search(hiddenCrew, 'me')).toMatchObject([{tie: null}]);

  await follow(me, owner);
  await ok(me.put(`/users/${friend.id}/block`));
  expect(await suggested()).toEqual(['Mate: crew', 'Rival: raced']);
});
