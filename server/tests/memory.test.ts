import {randomUUID} from 'node:crypto';
import {gunzipSync} from 'node:zlib';
import {expect, onTestFinished, test, vi} from 'vitest';
import {gzipToKeep} from '../src/chart/gzipToKeep';
import {LARGE_BYTES, MB, oneLargeJobAtATime, openLease} from '../src/memory';
import {ok} from './support/client';
import {blankPicture, formWith} from './support/photos';
import {sailBody, uploadSail} from './support/sails';
import {serverForTests} from './support/server';

const server = serverForTests();

const hold = (bytes: number) => {
  const lease = openLease();
  onTestFinished(lease.release);
  lease.resize(bytes);
  return lease;
};

const LARGE = {padding: ' '.repeat(LARGE_BYTES)};

test('a cached tile holds no more memory than its own bytes', async () => {
  const tile = await gzipToKeep('open sea');

  expect(String(gunzipSync(tile))).toBe('open sea');
  expect(tile.buffer.byteLength).toBe(tile.length);
});

test('a list far past its limit is refused as one fault, not item by item', async () => {
  const sailor = await server.signUp();
  const motoring = Array(100_000).fill({});
  const refusals = [
    await sailor.put(`/sails/${randomUUID()}`, sailBody({motoring})),
    await sailor.patch(`/sails/${await uploadSail(sailor)}`, {motoring}),
  ];

  for (const {body} of refusals) {
    expect(body).toEqual({
      code: 'invalid_request',
      message: 'A list may have up to 2000 items.',
    });
  }
});

test('transfers share one budget, keep room for everyday ones, and give back what they took', async () => {
  const sailor = await server.signUp();
  const path = `/sails/${randomUUID()}` as const;
  const leases = [hold(256 * MB)];

  expect((await sailor.put(path, sailBody(LARGE))).body.code).toBe('busy');
  await ok(sailor.put(path, sailBody()));

  leases.push(...Array.from({length: 8}, () => hold(8 * MB)));
  const refusals = [
    await sailor.put(path, sailBody()),
    await sailor.patch(path, {title: 'x'.repeat(4 * MB)}),
    await sailor.post('/media', formWith(new Uint8Array(4 * MB))),
  ];
  expect(refusals.map(({body}) => body.code)).toEqual(['busy', 'busy', 'busy']);
  // Hanging up would cut off a client that is still sending, before it hears why.
  expect(refusals.map(({headers}) => headers.get('connection'))).not.toContain(
    'close',
  );

  leases.forEach(({release}) => release());
  await ok(sailor.patch(path, {title: 'Renamed'}));
  await vi.waitFor(() => {
    hold(256 * MB);
    Array.from({length: 8}, () => hold(8 * MB));
  });
});

test('large sails and photos wait for each other, and everyday ones do not', async () => {
  const sailor = await server.signUp();
  const photo = await blankPicture(4000, 4000).jpeg().toBuffer();
  let finish = () => {};
  void oneLargeJobAtATime(
    () => new Promise<void>(resolve => (finish = resolve)),
  );
  const large = [
    uploadSail(sailor, LARGE),
    ok(sailor.post('/media', formWith(photo))),
  ];

  await vi.waitFor(
    () => expect(oneLargeJobAtATime.pendingCount).toBe(2),
    20_000,
  );
  await uploadSail(sailor);
  finish();
  await Promise.all(large);
});

test('an analysis nested too deeply to store is refused, and the edit with it', async () => {
  const sailor = await server.signUp();
  const path = `/sails/${await uploadSail(sailor)}` as const;
  const response = await fetch(server.url + path, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${sailor.token}`,
      'content-type': 'application/json',
    },
    body: `{"title":"Deep","analysis":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
  });

  expect(await response.json()).toMatchObject({code: 'invalid_request'});
  expect((await ok(sailor.get(path))).title).toBe(sailBody().title);
});
