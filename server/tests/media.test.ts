import {readdir} from 'node:fs/promises';
import {DAY_MS, HOUR_MS} from '@sailtrack/core/time';
import sharp from 'sharp';
import {afterEach, expect, onTestFinished, test, vi} from 'vitest';
import {tidyUp} from '../src/housekeeping';
import {mediaDir} from '../src/media/files';
import {registerBoat} from './support/boats';
import {ok} from './support/client';
import {blankPicture, formWith, uploadPhoto} from './support/photos';
import {publish} from './support/posts';
import {uploadSail} from './support/sails';
import {serverForTests, startServer} from './support/server';

const server = serverForTests();

const statusOf = async (url: string) =>
  (await server.anonymous.get(url)).status;
const later = (ms: number) =>
  vi.useFakeTimers({toFake: ['Date'], now: Date.now() + ms});
afterEach(() => void vi.useRealTimers());

test('a photo is turned upright, made smaller and stripped of all metadata', async () => {
  const sailor = await server.signUp();
  const original = await blankPicture(4000, 3000)
    .withExif({
      IFD0: {Artist: 'Home port'},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '38/1 41/1 24/1'},
    })
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  const {url} = await ok(sailor.post('/media', formWith(original)));
  const served = await server.anonymous.download(url);
  const {width, height, exif, xmp, iptc} = await sharp(served).metadata();

  expect(original.includes('Home port')).toBe(true);
  expect(served.includes('Home port')).toBe(false);
  expect({width, height, exif, xmp, iptc}).toEqual({width: 1200, height: 1600});
});

test.each([
  ['text', () => 'not a picture', 'not_an_image'],
  ['nothing', () => '', 'not_an_image'],
  [
    'SVG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'not_an_image',
  ],
  [
    'half a JPEG',
    async () =>
      (await blankPicture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    'not_an_image',
  ],
  ['26 MB', () => new Uint8Array(26 * 2 ** 20), 'too_large'],
])('a file of %s is refused', async (_kind, file, code) => {
  const sailor = await server.signUp();
  expect((await sailor.post('/media', formWith(await file()))).body.code).toBe(
    code,
  );
});

test('a request with no file, or a broken form, is refused', async () => {
  const sailor = await server.signUp();
  const broken = await server.app.inject({
    method: 'POST',
    url: '/media',
    headers: {
      authorization: `Bearer ${sailor.token}`,
      'content-type': 'multipart/form-data; boundary=x',
    },
    body: '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut sho',
  });

  expect(broken.statusCode).toBe(400);
  expect((await sailor.post('/media', new FormData())).status).toBe(400);
  expect((await sailor.post('/media', {})).status).toBe(400);
});

test('a link works only as it was signed, and within the hour', async () => {
  const sailor = await server.signUp();
  const [url, other] = [await uploadPhoto(sailor), await uploadPhoto(sailor)];

  expect(await statusOf(url)).toBe(200);
  expect(await statusOf(url.split('?')[0])).toBe(404);
  expect(await statusOf(url.replace('expires=', 'expires=9'))).toBe(404);
  expect(await statusOf(`${other.split('?')[0]}?${url.split('?')[1]}`)).toBe(
    404,
  );
  later(HOUR_MS);
  expect(await statusOf(url)).toBe(404);
});

test('a link stops working with the very request that ends its viewer’s access', async () => {
  const [sailor, viewer] = [await server.signUp(), await server.signUp()];
  const [face, hull, shot] = await Promise.all(
    [1, 2, 3].map(() => uploadPhoto(sailor)),
  );
  const boat = `/boats/${await registerBoat(sailor)}` as const;
  await ok(sailor.patch('/me', {photoUrl: face}));
  await ok(sailor.patch(boat, {photoUrl: hull}));
  const sailId = await uploadSail(sailor);
  const postId = await publish(sailor, {sailId, photoUrls: [shot]});
  const post = await ok(viewer.get(`/posts/${postId}`));
  const links = [
    post.photoUrls[0],
    post.author.photoUrl!,
    (await ok(viewer.get(boat))).photoUrl!,
  ];
  const statuses = () => Promise.all(links.map(statusOf));

  expect(await statuses()).toEqual([200, 200, 200]);
  await ok(sailor.patch(`/sails/${sailId}`, {visibility: 'private'}));
  expect(await statuses()).toEqual([404, 200, 200]);
  await ok(sailor.put(`/users/${viewer.id}/block`));
  expect(await statuses()).toEqual([404, 404, 404]);
  expect(await statusOf(links[0].replace(viewer.id, sailor.id))).toBe(404);
  expect(await statusOf(shot)).toBe(200);
});

test("a profile or a boat takes only its owner's uploads", async () => {
  const [sailor, other] = [await server.signUp(), await server.signUp()];
  const boatId = await registerBoat(sailor);
  for (const photoUrl of [
    await uploadPhoto(other),
    'https://example.org/a.jpg',
    '',
  ]) {
    for (const path of ['/me', `/boats/${boatId}`]) {
      expect((await sailor.patch(path, {photoUrl})).status).toBe(400);
    }
  }
});

test('a replaced photo is deleted, unless something else shows it', async () => {
  const sailor = await server.signUp();
  const boat = `/boats/${await registerBoat(sailor)}` as const;
  const photoUrl = await uploadPhoto(sailor);
  await ok(sailor.patch('/me', {photoUrl}));
  await ok(sailor.patch(boat, {photoUrl}));

  await ok(sailor.patch('/me', {photoUrl: null}));
  expect(await statusOf(photoUrl)).toBe(200);
  await ok(sailor.patch(boat, {photoUrl: await uploadPhoto(sailor)}));
  expect(await statusOf(photoUrl)).toBe(404);
});

test('housekeeping deletes old uploads that nothing shows, and no others', async () => {
  const sailor = await server.signUp();
  await uploadPhoto(sailor);
  await ok(sailor.patch('/me', {photoUrl: await uploadPhoto(sailor)}));
  const photos = server.db.selectFrom('media').select('id');
  const mine = photos.where('userId', '=', sailor.id);

  await tidyUp(server.ctx);
  expect(await mine.execute()).toHaveLength(2);
  later(31 * DAY_MS);
  await tidyUp(server.ctx);
  expect(await mine.execute()).toHaveLength(1);
  expect(await readdir(mediaDir(server.config))).toHaveLength(
    (await photos.execute()).length,
  );
});

test('a server started by mistake on another database leaves the photos alone', async () => {
  const photoUrl = await uploadPhoto(await server.signUp());
  const mistaken = await startServer();
  onTestFinished(mistaken.remove);
  later(31 * DAY_MS);
  await tidyUp({...mistaken.ctx, config: server.config});
  vi.useRealTimers();

  expect(await statusOf(photoUrl)).toBe(200);
});
