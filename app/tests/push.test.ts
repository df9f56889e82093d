import {launchApp} from './launchApp';
import {idle, launchServices, type Services} from './launchServices';
import {phone, setOnline, switchPhone} from './phone';
import stored from './samples/told-v1.json';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();

const MINUTE_MS = 60_000;
const inMinutes = count =>
  new Date(Date.now() + count * MINUTE_MS).toISOString();

let ana: Sailor;
let bo: Sailor;
let app: Services;

const tray = () => require('@notifee/react-native').tray();
const shown = () => tray().shown.map(({title, body}) => body ?? title);

const relaunch = async () => {
  app = await launchServices();
  await require('../services/push').startPush();
  await idle();
};

const follow = sailor => sailor.call('PUT', `/users/${ana.user.id}/follow`);

/** Bo's club runs it, and Ana enters. */
const enterRace = async startsAt => {
  const club = await bo.call('POST', '/clubs', {name: 'Example Club'});
  const {id} = await bo.call('POST', `/clubs/${club.id}/events`, {
    name: 'Spring Cup',
    startsAt,
  });
  const boat = await ana.call('POST', '/boats', {
    name: 'Gaivota',
    className: '',
    sailNumber: '',
  });
  const url = `/events/${id}/registrations`;
  await ana.call('POST', url, {boatId: boat.id});
  return {id, entry: `${url}/${boat.id}`};
};

beforeEach(async () => {
  switchPhone();
  [ana, bo] = await Promise.all([server.signUp(), server.signUp('Bo Example')]);
  await follow(await server.signUp('Old Follower'));
  await (await launchServices()).signIn(ana);
  await relaunch();
});

afterEach(() => jest.restoreAllMocks());

test('with nothing new, nothing is shown or asked', async () => {
  await relaunch();
  expect(tray()).toMatchObject({asked: 0, shown: [], triggers: []});
});

test('news comes on the timer, keeps while offline, and is told once', async () => {
  const timer = jest.spyOn(globalThis, 'setInterval');
  await relaunch();
  const [tick] = timer.mock.calls.find(([, ms]) => ms === 5 * MINUTE_MS)!;
  const {id, entry} = await enterRace(inMinutes(600));
  await bo.call('PATCH', entry, {status: 'accepted'});
  await follow(bo);

  setOnline(false);
  await tick();
  setOnline(true);
  await tick();
  await idle();
  const news = [
    'The registration of Gaivota has been accepted.',
    'Bo Example now follows you',
  ];
  expect(shown()).toEqual(news);
  expect(tray().shown[0].data).toEqual({path: `events/${id}`});
  await relaunch();
  expect(shown()).toEqual(news);
});

test('cheers share one note, and a note leaves the tray with its subject, on being read, and at sign-out', async () => {
  const post = `/posts/${crypto.randomUUID()}`;
  const comment = `${post}/comments/${crypto.randomUUID()}`;
  const titles = () => tray().shown.map(({title}) => title);
  await ana.call('PUT', post, {type: 'photo', text: 'Flat water'});
  await bo.call('PUT', `${post}/cheer`);
  await bo.call('PUT', comment, {text: 'Why the turn?'});
  await relaunch();
  expect(shown()).toEqual(['Flat water', 'Why the turn?']);

  await bo.call('DELETE', comment);
  await (await server.signUp('Cy Example')).call('PUT', `${post}/cheer`);
  await relaunch();
  expect(titles()).toEqual(['Cy Example and 1 other cheered your post']);

  await ana.call('PUT', '/me/inbox/read', {});
  await follow(bo);
  await relaunch();
  expect(titles()).toEqual(['Bo Example now follows you']);
  await app.signOut();
  await idle();
  expect(titles()).toEqual([]);
});

test('the phone holds a reminder for an hour before the gun, and it follows the event', async () => {
  const reminders = () => tray().triggers.map(({timestamp}) => timestamp);
  const hourBefore = time => [Date.parse(time) - 60 * MINUTE_MS];
  const [first, postponed] = [inMinutes(120), inMinutes(180)];
  const {id, entry} = await enterRace(first);
  await relaunch();
  expect(reminders()).toEqual(hourBefore(first));

  await bo.call('PATCH', `/events/${id}`, {startsAt: postponed});
  await relaunch();
  expect(reminders()).toEqual(hourBefore(postponed));

  await ana.call('PATCH', entry, {status: 'withdrawn'});
  await relaunch();
  expect(reminders()).toEqual([]);
  expect(shown()).toEqual([]);
});

test('signing out takes the reminders away', async () => {
  await enterRace(inMinutes(120));
  await relaunch();
  expect(tray().triggers).toHaveLength(1);
  await app.signOut();
  expect(tray().triggers).toEqual([]);
});

test('a start within the hour is told at once, and one gone by never', async () => {
  await enterRace(inMinutes(-5));
  await enterRace(inMinutes(30));
  await relaunch();
  await relaunch();
  expect(shown()).toEqual([
    expect.stringMatching(/^The start is at \d\d:\d\d/),
  ]);
});

test('what version 1 noted as told is not told again', async () => {
  await follow(bo);
  const folder = `/documents/${app.select(app.selectAccount).folder}`;
  const text = JSON.stringify(stored).replace('USER', bo.user.id);
  phone.files.set(`${folder}/told.json`, Buffer.from(text));
  phone.files.delete(`${folder}/version.json`);
  await follow(await server.signUp('Cy Example'));
  await relaunch();
  expect(shown()).toEqual(['Cy Example now follows you']);
});

test('a tap opens the right screen, whether the app is closed or running', async () => {
  await bo.call('PATCH', (await enterRace(inMinutes(600))).entry, {
    status: 'accepted',
  });
  await follow(bo);
  await relaunch();
  app.store.dispatch(app.disclaimerAccepted());
  await require('../store/store').persistor.flush();
  const [accepted, follower] = tray().shown;

  tray().initial = follower;
  const {visible, waitFor, act} = launchApp();
  const shows = text =>
    waitFor(() => visible().getAllByText(text), {timeout: 30_000});
  await shows('Bo Example');
  await act(async () => require('@notifee/react-native').tap(accepted));
  await shows('Spring Cup');
}, 120_000);
