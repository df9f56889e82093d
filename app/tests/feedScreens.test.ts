import {writeGpx} from '@sailtrack/core/formats';
import {type Regatta, simulateRegatta} from '@sailtrack/core/simulator';
import {launchApp} from './launchApp';
import {eventually, exampleSail, idle} from './launchServices';
import {phone, setOnline, switchPhone} from './phone';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();

let app;
let ana: Sailor;
let bo: Sailor;

/** Whatever takes time goes through this, since the screens move on meanwhile. */
const act = (work?) =>
  app.act(async () => {
    await work?.();
    await idle();
  });

const goTo = (name, props?) =>
  act(() => require('../navigation/router').goTo(name, props));

const relaunch = async (online: boolean) => {
  await act(() => require('../store/store').persistor.flush());
  phone.online = online;
  app = launchApp();
  await app.shows('Record');
  await goTo('Feed');
};

const outboxEmptied = () =>
  act(() =>
    eventually(() => {
      const {store} = require('../store/store');
      const {selectOutbox} = require('../store/outbox');
      expect(selectOutbox(store.getState())).toEqual([]);
    }),
  );

const follow = (follower: Sailor, {user}: Sailor) =>
  follower.call('PUT', `/users/${user.id}/follow`);

const publish = (author: Sailor, post) =>
  author.call('PUT', `/posts/${crypto.randomUUID()}`, {type: 'race', ...post});

beforeEach(async () => {
  switchPhone();
  [ana, bo] = await Promise.all([server.signUp(), server.signUp('Bo Example')]);
});

const signIn = async () => {
  app = launchApp();
  await app.press('I understand');
  await act(() =>
    require('../services/session').signInWithEmail(ana.credentials),
  );
  await app.shows('Record');
  await goTo('Feed');
};

test('a cheer and a comment show after a restart offline, and the bell rings for the answer', async () => {
  await follow(ana, bo);
  const {id} = await publish(bo, {text: 'Flat water'});
  await signIn();
  await app.press('Cheer');
  await app.shows('1 cheer');
  await app.press('Comment');
  await app.type('Write a comment', 'Why the turn?');
  await app.press('Send');
  await outboxEmptied();

  await relaunch(false);
  await app.shows('Cheered');
  await app.press('1 comment');
  await app.shows('Why the turn?');

  await act(() =>
    bo.call('PUT', `/posts/${id}/comments/${crypto.randomUUID()}`, {
      text: 'A header',
    }),
  );
  await relaunch(true);
  await app.pressInBar('Inbox, 1 unread');
  await app.press(/Bo Example commented/);
  await app.shows('A header');
}, 120_000);

test('a quiet feed suggests my crew, who is followed offline, and search finds a class and a number', async () => {
  const boat = await bo.call('POST', '/boats', {
    name: 'Vento',
    className: 'J/70',
    sailNumber: 'POR 214',
  });
  await bo.call('PUT', `/boats/${boat.id}/crew/${ana.user.id}`);
  await signIn();
  await app.shows(/^Follow sailors to see/);
  await app.shows(/Sails with you/);

  await act(() => setOnline(false));
  await app.press('Follow');
  await act(() => setOnline(true));
  await outboxEmptied();
  await app.shows(/have not posted yet/);

  await goTo('SailorSearch');
  for (const typed of ['j70', 'por 214']) {
    await app.type('Name, class or sail number', 'no such class');
    await app.shows(/no such class/);
    await app.type('Name, class or sail number', typed);
    await app.shows(/J\/70 · POR 214/);
  }
});

test('a request in the inbox opens its sailor, whose profile has a link to share', async () => {
  await ana.call('PATCH', '/me', {approveFollowers: true});
  await follow(bo, ana);
  await signIn();
  await goTo('Inbox');
  await app.press(/Bo Example asks to follow you/);
  await app.pressInBar('Share this profile');

  expect(require('react-native-share').default.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: expect.stringContaining(`/app/sailors/${bo.user.id}`),
    }),
  );
});

test('posts from one race stand together under Compare, offline and with no emoji at night', async () => {
  const [cy, di] = await Promise.all(
    ['Cy Example', 'Di Example'].map(name => server.signUp(name)),
  );
  const races: [Sailor, Regatta][] = [
    [bo, {sailor: 1}],
    [di, {sailor: 2, origin: {lat: 37, lon: -8.9}}],
    [cy, {sailor: 3}],
  ];
  for (const [sailor, boat] of races) {
    const sailId = crypto.randomUUID();
    const {track} = simulateRegatta({seed: 3, fixIntervalS: 4, ...boat});
    await follow(ana, sailor);
    await sailor.call('PUT', `/sails/${sailId}`, {
      title: 'Club race',
      visibility: 'public',
      track,
    });
    await publish(sailor, {sailId, text: `Boat ${boat.sailor} 🏆`});
  }
  await ana.call('PATCH', '/me', {nightMode: 'on'});
  await signIn();
  await app.shows('2 sailors on the same water');

  await relaunch(false);
  await app.shows('2 sailors on the same water');
  expect(
    app
      .visible()
      .getAllByText(/^Boat/)
      .map(({children}) => children[0]),
  ).toEqual(['Boat 3 ◇', 'Boat 1 ◇', 'Boat 2 ◇']);
  expect(app.visible().getAllByText('1 race')).toHaveLength(3);

  await act(() => setOnline(true));
  await app.press('Compare');
  await app.find(screen => screen.getAllByText('Bo Example'));
  expect(app.visible().queryByText(/Di Example/)).toBeNull();
}, 120_000);

test('an import posts nothing, and sharing it from Edit posts it once, offline and tapped twice', async () => {
  const bosFeed = async () => (await bo.call('GET', '/feed')).items;
  await follow(bo, ana);
  await signIn();
  let sailId;
  await act(async () => {
    const {importDocuments, pickDocuments} = require('../services/import');
    phone.kept.documents = [{name: 'a.gpx', bytes: writeGpx(exampleSail())}];
    await importDocuments(await pickDocuments(), {
      onProgress: () => {},
      signal: new AbortController().signal,
    });
    const {store} = require('../store/store');
    [{id: sailId}] = require('../services/library').selectMySails(
      store.getState(),
    );
  });
  await outboxEmptied();
  await act(async () =>
    expect((await ana.call('GET', '/feed')).items).toEqual([]),
  );

  await act(() => setOnline(false));
  await goTo('EditSail', {sailId});
  const choice = await app.shows('Public');
  await act(() => app.fireEvent.press(choice));
  const save = await app.shows('Save');
  await act(() => [save, save].forEach(each => app.fireEvent.press(each)));
  await app.shows('Evening sail');
  await act(() => setOnline(true));
  await outboxEmptied();

  await act(async () => expect(await bosFeed()).toMatchObject([{sailId}]));
});

test('photos beyond the limit are left out with a word', async () => {
  await signIn();
  await goTo('Compose');
  require('react-native-image-picker').choosePhotos(
    ...Array(12).fill(Buffer.from('photo')),
  );
  await app.press(/Add photos/);

  await app.shows(/the last 2 were left out/);
  expect(app.visible().getAllByLabelText(/^Remove photo/)).toHaveLength(10);
});
