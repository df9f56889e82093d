import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {pointCount} from '@sailtrack/core/track';
import {breakRequests, dropRequest} from './faults';
import {launchApp} from './launchApp';
import {eventually, idle} from './launchServices';
import {setOnline, switchPhone} from './phone';
import {ALLOWED, changeAccess, freezeTimers, play, sail} from './receiver';
import {serverForTests} from './server';

const server = serverForTests();

let ana;
let app;

const shows = text =>
  eventually(async () => {
    await app.act(idle);
    app.visible().getByText(text);
  });

const press = async name => {
  const button = await eventually(async () => {
    await app.act(idle);
    return app.visible().getByRole('button', {name});
  });
  await app.act(async () => app.fireEvent.press(button));
};

const onServer = async () => (await ana.call('GET', '/me/sails')).sails;

beforeEach(async () => {
  switchPhone();
  ana = await server.signUp();
  changeAccess(ALLOWED);
  freezeTimers(new Date().toISOString());
  app = launchApp();
  await press('I understand');
  await shows('Continue without an account');
  app.fireEvent.changeText(
    app.visible().getByLabelText('Email'),
    ana.credentials.email,
  );
  app.fireEvent.changeText(
    app.visible().getByLabelText('Password'),
    ana.credentials.password,
  );
  await press('Sign in');
  await shows('Record');
});

afterEach(() => jest.useRealTimers());

test('Acceptance 1: Offline recording', async () => {
  const {track} = simulateSail({script: beatSteps(2, 100)});
  await app.act(async () => setOnline(false));
  await press('Record');
  await app.act(() => play(track));
  await press('Stop');
  await press('Save');
  await shows('Waiting to upload');
  expect(await onServer()).toEqual([]);

  await app.act(async () => setOnline(true));
  await shows('Synced');
  const [{durationS, points}] = await onServer();
  expect(durationS).toBeGreaterThanOrEqual(299);
  expect(points).toBe(pointCount(track));
});

test('with the screen locked and timers frozen, a fix sets off the retry that is due', async () => {
  const course = {from: {lat: 38.68, lon: -9.42}, cogDeg: 90, sogKn: 5};
  const mend = breakRequests('PUT', dropRequest);
  await press('Record');
  await app.act(() => sail({...course, seconds: 60}));
  await press('Stop');
  await press('Save');
  await shows('Not uploaded');
  mend();

  await app.act(() => require('../services/recorder').startRecording());
  await app.act(() => sail({...course, seconds: 28}).then(idle));
  expect(await onServer()).toEqual([]);
  await app.act(() => sail({...course, seconds: 3}).then(idle));
  expect(await onServer()).toHaveLength(1);
});
