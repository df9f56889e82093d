import {pointCount} from '@sailtrack/core/track';
import {eventually, idle, launchServices} from './launchServices';
import {phone, switchPhone} from './phone';
import {ALLOWED, changeAccess, freezeTimers, sail} from './receiver';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();

const A_MINUTE = {
  from: {lat: 38.68, lon: -9.42},
  cogDeg: 90,
  sogKn: 6,
  seconds: 60,
};

let ana: Sailor;
let bo: Sailor;
let app;

const launch = async () => {
  const services = await launchServices();
  const recorder = require('../services/recorder');
  recorder.startRecorder();
  await idle();
  app = {...services, ...recorder};
};

const shown = () => app.store.getState().recording.current;
const journals = () =>
  [...phone.files.keys()].filter(path => path.includes('/recordings/'));

const recordAMinute = async () => {
  await app.startRecording();
  await idle();
  await sail(A_MINUTE);
  return shown().id;
};

const save = async (draft?) =>
  require('../views/save-sail/saveDraft').saveDraft(
    draft ?? (await app.readRecording()),
    {title: 'Evening sail', visibility: 'private', trim: null},
  );

beforeEach(async () => {
  switchPhone();
  [ana, bo] = await Promise.all([server.signUp(), server.signUp('Bo Example')]);
  freezeTimers();
  changeAccess(ALLOWED);
  await launch();
});

test('a recording carries on through a sign-out and a relaunch, and only its account can save it', async () => {
  await app.signIn(ana);
  await app.startRecording();
  await app.signOut();
  await launch();
  await sail(A_MINUTE);
  expect(shown()).toMatchObject({
    status: 'recording',
    distanceNm: expect.closeTo(0.1, 1),
  });
  expect(await app.readRecording()).toBeNull();

  expect(await app.stopRecording()).toBe(false);
  expect(shown()).toBeNull();

  await app.signIn(ana);
  expect(await save()).toMatchObject({points: 60});
});

test('another account neither sees a recording nor adds to it, and records its own', async () => {
  await app.signIn(ana);
  const anas = await recordAMinute();
  await app.signOut();
  await app.signIn(bo);
  expect(shown()).toBeNull();

  const bos = await recordAMinute();
  await app.stopRecording();
  await save();
  await launch();
  expect(shown()).toBeNull();
  expect(app.sails()).toMatchObject([{id: bos, points: 60}]);
  await app.signOut();
  expect(shown()).toBeNull();

  await app.signIn(ana);
  expect(shown()).toMatchObject({id: anas, status: 'stopped'});
  expect(pointCount((await app.readRecording()).track)).toBe(60);
});

test('a recording with no account goes to the first that signs in, and to no later one', async () => {
  const id = await recordAMinute();
  await app.signIn(ana);
  expect(shown()).toMatchObject({id, status: 'recording'});
  await app.signOut();
  await app.signIn(bo);
  expect(shown()).toBeNull();
});

test('a session that ends during Save leaves the sail with its account', async () => {
  await app.signIn(ana);
  const id = await recordAMinute();
  await app.stopRecording();
  const draft = await app.readRecording();
  await app.signOut();
  await save(draft);
  expect(journals()).toEqual([]);

  await app.signIn(bo);
  expect(app.sails()).toEqual([]);
  await app.signOut();
  await app.signIn(ana);
  expect(app.sails()).toMatchObject([{id}]);
});

test('a sign-in during a Save with no account gets the sail at once', async () => {
  const id = await recordAMinute();
  const draft = await app.readRecording();
  await app.signIn(ana);
  await save(draft);
  expect(app.sails()).toMatchObject([{id}]);
});

test('a start keeps its sailor’s bow offset, on the server too', async () => {
  await app.signIn(ana);
  await app.changePreferences({bowOffsetM: 4});
  const id = await recordAMinute();
  const line = {pin: A_MINUTE.from, boat: {lat: 38.681, lon: -9.42}};
  await app.noteStart('first', {gunAt: new Date().toISOString(), line});
  await save();
  await eventually(async () =>
    expect((await ana.call('GET', `/sails/${id}`)).starts).toMatchObject([
      {bowOffsetM: 4},
    ]),
  );
});

describe('on another phone of the account', () => {
  const accountFiles = () =>
    [...phone.files.keys()].filter(path => path.includes('/accounts/'));

  const hearFromServer = async () => {
    await app.refreshMe().catch(() => {});
    await eventually(() => expect(app.select(app.selectSignedIn)).toBe(false));
    await idle();
  };

  beforeEach(async () => {
    await app.signIn(ana);
    await recordAMinute();
    await save();
    await recordAMinute();
    await idle();
  });

  test('deletion removes its sails and its stopped recording', async () => {
    await app.stopRecording();
    await ana.call('DELETE', '/me', {confirm: 'DELETE'});
    await hearFromServer();
    expect([...accountFiles(), ...journals()]).toEqual([]);
  });

  test('deletion lets a sail under way carry on', async () => {
    await ana.call('DELETE', '/me', {confirm: 'DELETE'});
    await hearFromServer();
    expect(shown().status).toBe('recording');
    expect(pointCount((await app.readRecording()).track)).toBe(60);
  });

  test('a server that has only forgotten the session removes nothing', async () => {
    await app.stopRecording();
    const before = [
      ...accountFiles().filter(path => /tracks/.test(path)),
      ...journals(),
    ];
    const body = JSON.parse([...phone.keychain.values()][0]);
    await server.call('POST', '/auth/sign-out', {body});
    await hearFromServer();
    expect(before).toHaveLength(2);
    expect([...phone.files.keys()]).toEqual(expect.arrayContaining(before));
  });
});
