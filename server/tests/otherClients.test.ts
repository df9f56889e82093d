import {randomUUID} from 'node:crypto';
import {beforeAll, expect, test} from 'vitest';
import {type Account, ok} from './support/client';
import {enterBoat, liveEvent} from './support/racing';
import {uploadSail} from './support/sails';
import {serverForTests} from './support/server';

// What other people's scripts send, and the app never does.

const server = serverForTests();

let ana: Account;
beforeAll(async () => {
  ana = await server.signUp();
});

test('an optional field may be null, even a list', async () => {
  const none = {boatId: null, eventId: null, windFromDeg: null, trim: null};
  const id = await uploadSail(ana, {
    ...none,
    starts: null,
    motoring: null,
    analysis: null,
  });
  const post = {type: 'training', text: 'Gybes', sailId: null};

  expect(await ok(ana.get(`/sails/${id}`))).toMatchObject({
    ...none,
    starts: [],
    motoring: [],
  });
  expect(
    await ok(ana.put(`/posts/${randomUUID()}`, {...post, photoUrls: null})),
  ).toMatchObject({...post, photoUrls: []});
});

test.each([
  '/sails/7',
  '/users/nobody',
  '/boats/x/checklist',
  '/events/x/standings',
])('%s, with no uuid in it, does not exist', async path => {
  expect(await ana.get(path)).toMatchObject({
    status: 404,
    body: {code: 'not_found'},
  });
});

test('an elapsed time worked out from the standings is rounded to the second', async () => {
  const eventId = await liveEvent(ana, {
    startsAt: new Date().toISOString(),
    marks: [],
  });
  const boatId = await enterBoat(ana, eventId, ana);
  const results = [{boatId, place: 1, elapsedS: 666.667}];

  expect(
    await ok(ana.put(`/events/${eventId}/results`, {results})),
  ).toMatchObject({
    results: [{elapsedS: 667}],
  });
});
