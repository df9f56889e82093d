import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {pointCount} from '@sailtrack/core/track';
import {breakRequests, dropRequest} from './faults';
import {launchApp} from './launchApp';
import {idle} from './launchServices';
import {setOnline, switchPhone} from './phone';
import {ALLOWED, changeAccess, freezeTimers, play, sail} from './receiver';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();

let ana: Sailor;
let app;

const onServer = async () => (await ana.call('GET', '/me/sails')).sails;

beforeEach(async () => {
  switchPhone();
  ana = await server.signUp();
  changeAccess(ALLOWED);
  freezeTimers(new Date().toISOString());
  app = launchApp();
  await app.press('I understand');
  await app.type('Email', ana.credentials.email);
  await app.type('Password', ana.credentials.password);
  await app.press('Sign in');
  await app.shows('Record');
});

afterEach(() => jest.useRealTimers());

test('Acceptance 1: Offline recording', async () => {
  const {track} = simulateSail({script: beatSteps(2, 100)});
  await app.act(async () => setOnline(false));
  await app.press('Record');
  await app.act(() => play(track));
  await app.press('Stop');
  await app.press('Save');
  await app.shows('Waiting to upload');
  expect(await onServer()).toEqual([]);

  await app.act(async () => setOnline(true));
  await app.shows('Synced');
  const [{durationS, points}] = await onServer();
  expect(durationS).toBeGreaterThanOrEqual(299);
  expect(points).toBe(pointCount(track));
});

test('with the screen locked and timers frozen, a fix sets off the retry that is due', async () => {
  const course = {from: {lat: 38.68, lon: -9.42}, cogDeg: 90, sogKn: 5};
  const mend = breakRequests('PUT', dropRequest);
  await app.press('Record');
  await app.act(() => sail({...course, seconds: 60}));
  await app.press('Stop');
  await app.press('Save');
  await app.shows('Not uploaded');
  mend();

  await app.act(() => require('../services/recorder').startRecording());
  await app.act(() => sail({...course, seconds: 28}).then(idle));
  expect(await onServer()).toEqual([]);
  await app.act(() => sail({...course, seconds: 3}).then(idle));
  expect(await onServer()).toHaveLength(1);
});
