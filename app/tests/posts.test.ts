import sharp from 'sharp';
import {eventually, exampleSail, idle, launchServices} from './launchServices';
import {phone, setOnline, switchPhone} from './phone';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();

let ana: Sailor;
let bo: Sailor;
let app;

const launch = async () => {
  app = {
    ...(await launchServices()),
    ...require('../services/social'),
    ...require('../device/photos'),
  };
};

beforeEach(async () => {
  switchPhone();
  [ana, bo] = await Promise.all([server.signUp(), server.signUp('Bo Example')]);
  await bo.call('PUT', `/users/${ana.user.id}/follow`);
  await launch();
  await app.signIn(ana);
});

const draft = fields => ({
  type: 'training',
  text: '',
  photoUrls: [],
  sailId: null,
  ...fields,
});
const bosFeed = async () => (await bo.call('GET', '/feed')).items;
const outboxEmptied = () =>
  eventually(() => expect(app.select(app.selectOutbox)).toEqual([]));

const pick = async count => {
  const jpeg = await sharp({
    create: {width: 8, height: 8, channels: 3, background: 'navy'},
  })
    .jpeg()
    .toBuffer();
  require('react-native-image-picker').choosePhotos(...Array(count).fill(jpeg));
  return app.pickPhotos(count);
};

test('a post made at sea outlives the app and the picker’s files, and follows its sail up', async () => {
  setOnline(false);
  const sail = await app.saveSail(exampleSail({visibility: 'public'}));
  await app.savePost(
    crypto.randomUUID(),
    draft({text: ' Flat water ', photoUrls: await pick(2), sailId: sail.id}),
  );
  await idle();
  [...phone.files.keys()]
    .filter(path => path.startsWith('/cache'))
    .forEach(path => phone.files.delete(path));

  await launch();
  setOnline(true);
  await outboxEmptied();
  expect(await bosFeed()).toMatchObject([
    {
      text: 'Flat water',
      sail: {id: sail.id},
      photoUrls: [expect.any(String), expect.any(String)],
    },
  ]);
  await eventually(() =>
    expect([...phone.files.keys()].join()).not.toContain('outbox-photos/'),
  );
});

test('an edit begun while the post waited keeps its photo, though the post went up meanwhile', async () => {
  const id = crypto.randomUUID();
  setOnline(false);
  await app.savePost(id, draft({photoUrls: await pick(1)}));
  const [{payload}] = app.select(app.selectOutbox);
  setOnline(true);
  await eventually(() =>
    expect([...phone.files.keys()].join()).not.toContain('outbox-photos/'),
  );

  await app.savePost(id, {...payload.draft, text: 'Edited'});
  await outboxEmptied();
  expect(await bosFeed()).toMatchObject([
    {text: 'Edited', photoUrls: [expect.any(String)]},
  ]);
});

test('a post edited at sea keeps its place, though its page is not loaded', async () => {
  const postOf = (text, day) => ({
    ...draft({text}),
    id: crypto.randomUUID(),
    createdAt: `2025-06-${day}T12:00:00.000Z`,
  });
  const [newer, older] = [postOf('Newer', 20), postOf('Older', 10)];
  setOnline(false);
  await app.savePost(older.id, draft({text: 'Edited'}), older);
  await app.savePost(crypto.randomUUID(), draft({text: 'New'}));
  expect(
    app.select(state => app.selectShownPosts(state, [newer], ana.user, true)),
  ).toMatchObject([
    {text: 'New'},
    {text: 'Newer'},
    {text: 'Edited', createdAt: older.createdAt},
  ]);
});

test('a waiting post goes with its sail', async () => {
  setOnline(false);
  const sail = await app.saveSail(exampleSail({visibility: 'public'}));
  await app.savePost(crypto.randomUUID(), draft({sailId: sail.id}));
  await app.deleteSail(sail.id);
  setOnline(true);
  await outboxEmptied();
  expect(await bosFeed()).toEqual([]);
});

test('a follower removed at sea is gone before that day’s sail goes up', async () => {
  setOnline(false);
  const sail = await app.saveSail(exampleSail({visibility: 'followers'}));
  await app.changeRelation('remove', bo.user);
  await idle();
  const answers: number[] = [];
  phone.onRequest = async (_, send) => {
    const reply = await send();
    answers.push((await bo.call('GET', `/sails/${sail.id}`)).status);
    return reply;
  };
  setOnline(true);
  await outboxEmptied();
  expect(new Set(answers)).toEqual(new Set([404]));
  expect((await ana.call('GET', `/sails/${sail.id}`)).status).toBe(200);
});
