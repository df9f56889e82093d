import {randomUUID} from 'node:crypto';
import type {Page} from '@sailtrack/core/api/common';
import {beforeEach, describe, expect, test} from 'vitest';
import {registerBoat} from './support/boats';
import {type Account, ok} from './support/client';
import {serverForTests} from './support/server';

const server = serverForTests();

let owner: Account;
let crew: Account;
let boat: `/boats/${string}`;
let checklist: `${typeof boat}/checklist`;
beforeEach(async () => {
  [owner, crew] = [await server.signUp('Owner'), await server.signUp('Crew')];
  boat = `/boats/${await registerBoat(owner, crew)}`;
  checklist = `${boat}/checklist`;
});

const itemsAt = async (sailor: Account, path: string) =>
  (await ok(sailor.call<Page<object>>('GET', path))).items;

describe('boats and crew', () => {
  test('shipmates with a block between them are not listed to each other', async () => {
    const mate = await server.signUp('Mate');
    await ok(owner.put(`${boat}/crew/${mate.id}`));
    await ok(mate.put(`/users/${crew.id}/block`));

    expect(await itemsAt(crew, `${boat}/crew`)).toMatchObject([{id: crew.id}]);
    expect(await itemsAt(owner, `${boat}/crew`)).toHaveLength(2);
  });

  test('nor do they see each other’s names on the checklist', async () => {
    const mate = await server.signUp('Mate');
    await ok(owner.put(`${boat}/crew/${mate.id}`));
    const {id} = await ok(mate.post(`${boat}/checklist`, {text: 'Flares'}));
    await ok(mate.patch(`${boat}/checklist/${id}`, {done: true}));
    await ok(mate.put(`/users/${crew.id}/block`));

    expect(await itemsAt(crew, `${boat}/checklist`)).toMatchObject([
      {done: true, doneByName: null},
    ]);
    expect(await itemsAt(owner, `${boat}/checklist`)).toMatchObject([
      {doneByName: 'Mate'},
    ]);
  });

  test('my boats are those that I own or crew; a profile shows those owned', async () => {
    await registerBoat(crew);

    expect(await itemsAt(crew, '/boats')).toMatchObject([
      {ownerId: owner.id},
      {ownerId: crew.id},
    ]);
    expect(await itemsAt(owner, `/users/${crew.id}/boats`)).toMatchObject([
      {ownerId: crew.id},
    ]);
    expect(await itemsAt(crew, `${boat}/crew`)).toMatchObject([
      {displayName: 'Crew'},
    ]);
  });

  test('registering twice under one id makes one boat, and never takes over another', async () => {
    const body = {
      id: randomUUID(),
      name: 'Maré',
      className: 'ILCA 7',
      sailNumber: '214',
    };
    const first = await ok(owner.post('/boats', body));

    expect(await ok(owner.post('/boats', body))).toEqual(first);
    expect((await crew.post('/boats', body)).status).toBe(404);
  });

  test('crew can leave, but cannot change the boat or the rest of its crew', async () => {
    const other = await server.signUp();

    expect((await crew.patch(boat, {name: 'Mine'})).status).toBe(404);
    expect((await crew.delete(boat)).status).toBe(404);
    expect((await crew.put(`${boat}/crew/${other.id}`)).status).toBe(404);
    await ok(owner.put(`${boat}/crew/${other.id}`));
    expect((await crew.delete(`${boat}/crew/${other.id}`)).status).toBe(403);
    await ok(crew.delete(`${boat}/crew/${crew.id}`));
    expect(await itemsAt(owner, `${boat}/crew`)).toMatchObject([
      {id: other.id},
    ]);
  });
});

describe('the checklist', () => {
  test('two people tick different items at once, and each sees who ticked', async () => {
    const flares = await ok(owner.post(checklist, {text: 'Flares'}));
    const bailer = await ok(crew.post(checklist, {text: 'Bailer'}));
    await Promise.all([
      ok(crew.patch(`${checklist}/${flares.id}`, {done: true})),
      ok(owner.patch(`${checklist}/${bailer.id}`, {done: true})),
    ]);

    expect(await itemsAt(owner, checklist)).toMatchObject([
      {text: 'Flares', done: true, doneBy: crew.id, doneByName: 'Crew'},
      {text: 'Bailer', done: true, doneBy: owner.id, createdBy: crew.id},
    ]);
  });

  test('a retry neither doubles an item, nor undoes a newer tick, nor brings it back', async () => {
    const body = {id: randomUUID(), text: 'Flares'};
    const item = `${checklist}/${body.id}` as const;
    const changedAt = new Date(Date.now() - 1000).toISOString();
    await ok(crew.post(checklist, body));
    await ok(owner.patch(item, {done: true}));
    await ok(crew.post(checklist, body));
    await ok(crew.patch(item, {done: false, changedAt}));
    expect(await itemsAt(owner, checklist)).toMatchObject([{done: true}]);

    await ok(owner.delete(item));
    expect((await crew.post(checklist, body)).status).toBe(410);
    expect((await crew.patch(item, {done: true})).status).toBe(404);
    expect(await itemsAt(owner, checklist)).toEqual([]);
  });

  test('a removed crew member is refused on the next request', async () => {
    await ok(crew.get(checklist));
    await ok(owner.delete(`${boat}/crew/${crew.id}`));

    expect((await crew.get(checklist)).status).toBe(404);
    expect((await crew.post(checklist, {text: 'Beer'})).status).toBe(404);
  });

  test("an item cannot be reached through another boat's checklist", async () => {
    const {id} = await ok(owner.post(checklist, {text: 'Flares'}));
    const stranger = await server.signUp();
    const detour =
      `/boats/${await registerBoat(stranger)}/checklist/${id}` as const;
    await stranger.patch(detour, {done: true});
    await stranger.delete(detour);

    expect(await itemsAt(owner, checklist)).toMatchObject([
      {text: 'Flares', done: false},
    ]);
  });

  test('an item has up to 200 characters', async () => {
    expect((await owner.post(checklist, {text: 'ż'.repeat(200)})).status).toBe(
      200,
    );
    expect((await owner.post(checklist, {text: 'ż'.repeat(201)})).status).toBe(
      400,
    );
  });
});
