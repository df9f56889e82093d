import {EXAMPLE_PHOTO} from './examplePhoto';
import {breakRequests, dropRequest, watchRequests} from './faults';
import {
  exampleSail,
  idle,
  launchServices,
  type Services,
} from './launchServices';
import {phone, setOnline, switchPhone} from './phone';
import {freezeTimers} from './receiver';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();

let ana: Sailor;
let app: Services;

beforeEach(async () => {
  switchPhone();
  ana = await server.signUp();
  app = await launchServices();
  await app.signIn(ana);
});

afterEach(() => jest.useRealTimers());

const definePortrait = () =>
  app.defineOutboxKind({
    name: 'portrait',
    subject: () => 'portrait',
    photos: ({path}) => [path],
    send: async ({path}, {request, uploadPhoto}) => {
      const body = {photoUrl: await uploadPhoto(path)};
      await request({method: 'PATCH', url: '/me', body});
    },
  });

const keptPhotos = () =>
  [...phone.files.keys()].filter(path => path.includes('outbox-photos'));

const queuePhoto = async bytes => {
  phone.files.set('/cache/picked photo.jpg', bytes);
  const path = await app.keepPhoto('file:///cache/picked%20photo.jpg');
  phone.files.delete('/cache/picked photo.jpg');
  await definePortrait().enqueue({path});
  await idle();
};

test('a photo waits through a relaunch, goes up once, and is then cleared away', async () => {
  const seen = watchRequests();
  const mend = breakRequests('PATCH /me', dropRequest);
  await queuePhoto(EXAMPLE_PHOTO);
  mend();
  expect(keptPhotos()).toHaveLength(1);

  app = await launchServices();
  definePortrait();
  await idle();
  expect((await ana.call('GET', '/me')).photoUrl).toContain('/media/');
  expect(seen.filter(name => name === 'POST /media')).toHaveLength(1);
  expect(keptPhotos()).toEqual([]);
});

test('a refused item says why, and can be given up', async () => {
  await queuePhoto(Buffer.from('not a picture'));
  expect(app.select(app.selectSyncFailure, 'portrait')?.code).toBe(
    'not_an_image',
  );

  await app.discardSubject('portrait');
  expect(app.select(app.selectOutbox)).toEqual([]);
  expect(keptPhotos()).toEqual([]);
});

test('items on one subject keep their order, though the clock is set back between launches', async () => {
  const sent: unknown[] = [];
  const defineNote = () =>
    app.defineOutboxKind({
      name: 'note',
      subject: () => 'notes',
      send: async (note, {request}) => {
        await request({url: '/me'});
        sent.push(note);
      },
    });
  setOnline(false);
  for (const note of [1, 2, 3, 4, 5]) {
    freezeTimers(`2026-06-13T1${5 - note}:00:00Z`);
    app = await launchServices();
    await defineNote().enqueue(note);
  }
  setOnline(true);
  await idle();
  expect(sent).toEqual([1, 2, 3, 4, 5]);
});

test('an outbox that is lost is rebuilt from the sails', async () => {
  setOnline(false);
  const sail = await app.saveSail(exampleSail());
  await idle();
  const items = [...phone.files.keys()].filter(path =>
    path.includes('/outbox/'),
  );
  expect(items).toHaveLength(1);
  phone.files.set(items[0], Buffer.from('{"ver'));

  phone.online = true;
  app = await launchServices();
  await idle();
  expect((await ana.call('GET', `/sails/${sail.id}`)).status).toBe(200);
});
