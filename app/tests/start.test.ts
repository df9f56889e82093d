import {readFileSync} from 'node:fs';
import {destination} from '@sailtrack/core/geo';
import {HOUR_MS, MINUTE_MS} from '@sailtrack/core/time';
import {killApp, phone, switchPhone} from './phone';
import {
  ALLOWED,
  changeAccess,
  freezeTimers,
  receive,
  receiver,
  sail,
  settle,
} from './receiver';

const PIN = {lat: 38.68, lon: -9.42};
const LINE = {pin: PIN, boat: destination(PIN, 90, 200)};

const launch = async () => {
  killApp();
  const recorder = require('../services/recorder');
  const start = require('../services/start');
  const {store, storeRestored} = require('../store/store');
  const {preferencesChanged} = require('../store/settings');
  const {vibrate} = require('react-native').Vibration;
  const enable = startAssistEnabled =>
    store.dispatch(preferencesChanged({startAssistEnabled}));
  recorder.startRecorder();
  await storeRestored;
  enable(true);
  start.startSignals();
  await settle();
  return {
    ...recorder,
    ...start,
    ...require('../services/gps'),
    enable,
    setup: () => store.getState().start,
    buzzes: () => vibrate.mock.calls.map(([ms]) => ms),
    starts: async () => (await recorder.readRecording()).starts,
  };
};

const wait = ms => jest.setSystemTime(Date.now() + ms);
const inMinutes = minutes =>
  new Date(Date.now() + minutes * MINUTE_MS).toISOString();
const LAST_MINUTES = [600, ...Array(10).fill(120), 1200];

let app;

beforeEach(async () => {
  switchPhone();
  freezeTimers();
  changeAccess(ALLOWED);
  app = await launch();
});

describe('pinging', () => {
  beforeEach(async () => {
    app.watchGps();
    await settle();
  });

  test('sets each end where the phone is', async () => {
    await receive(PIN);
    expect(app.pingEnd('pin')).toBeNull();
    expect(app.pingEnd('boat')).toBe('sameSpot');
    const boat = await sail({from: PIN, cogDeg: 90, sogKn: 5, seconds: 60});
    expect(app.pingEnd('boat')).toBeNull();
    expect(app.setup()).toMatchObject({pin: PIN, boat});
  });

  test('is refused with no fix, an old one or a poor one', async () => {
    expect(app.pingEnd('pin')).toBe('noFix');
    await receive(PIN);
    wait(5000);
    expect(app.pingEnd('pin')).toBe('staleFix');
    for (const accuracyM of [25, 80]) {
      await receive({...PIN, t: Date.now() + 1000, accuracyM});
      expect(app.pingEnd('pin')).toBe('poorFix');
    }
    expect(app.setup().pin).toBeNull();
  });
});

describe('the countdown', () => {
  test('vibrates on the minutes, the last ten seconds and the gun', () => {
    app.startCountdown(4);
    jest.advanceTimersByTime(5 * MINUTE_MS);
    expect(app.buzzes()).toEqual([600, 600, ...LAST_MINUTES]);
  });

  test('vibrates from fixes alone on a locked phone, and then lets the GPS go', async () => {
    app.startCountdown(4);
    await settle();
    await sail({from: PIN, cogDeg: 90, sogKn: 5, seconds: 245});
    expect(app.buzzes()).toEqual([600, 600, ...LAST_MINUTES]);
    expect(receiver().enabled).toBe(false);
  });

  test('falls silent when the assistant is turned off', () => {
    app.startCountdown(1);
    app.enable(false);
    jest.advanceTimersByTime(2 * MINUTE_MS);
    expect(app.buzzes()).toEqual([]);
  });

  test('is right after the app was killed', async () => {
    app.loadLine(LINE);
    app.startCountdown(5);
    wait(48_000);
    app.syncCountdown();
    const gunMs = Date.now() + 4 * MINUTE_MS;
    await settle();
    jest.clearAllTimers();
    jest.setSystemTime(gunMs - 90_000);

    app = await launch();
    expect(app.setup()).toMatchObject({...LINE, countdown: {gunMs}});
    jest.advanceTimersByTime(2 * MINUTE_MS);
    expect(app.buzzes()).toEqual(LAST_MINUTES);
  });
});

describe('in the recording', () => {
  beforeEach(() => app.loadLine(LINE));

  test('a recall replaces the gun, and the next race adds one', async () => {
    await app.startRecording();
    app.startCountdown(5);
    wait(6 * MINUTE_MS);
    app.stopCountdown();
    wait(2 * MINUTE_MS);
    app.startCountdown(5);
    const first = {gunAt: inMinutes(5), line: LINE};

    wait(HOUR_MS);
    const moved = {...LINE, pin: destination(PIN, 0, 30)};
    app.loadLine(moved);
    app.startCountdown(4);

    expect(await app.starts()).toEqual([
      first,
      {gunAt: inMinutes(4), line: moved},
    ]);
  });

  test('a gun counts with no line', async () => {
    app.clearLine();
    await app.startRecording();
    app.startCountdown(5);
    expect(await app.starts()).toEqual([{gunAt: inMinutes(5)}]);
  });

  test('a start counts though Record came after the countdown, but not once postponed', async () => {
    app.startCountdown(5);
    await app.startRecording();
    expect(await app.starts()).toEqual([{gunAt: inMinutes(5), line: LINE}]);
    app.stopCountdown();
    expect(await app.starts()).toEqual([]);
  });
});

test("opens version 1's line, and forgets it by the next day", async () => {
  phone.keyValues.set(
    'persist:start',
    readFileSync(`${__dirname}/samples/start-v1.json`, 'utf8'),
  );
  app = await launch();
  app.forgetStaleSetup();
  expect(app.setup()).toMatchObject({
    pin: PIN,
    windFromDeg: 350,
    countdown: {running: true},
  });

  wait(20 * HOUR_MS);
  app.forgetStaleSetup();
  expect(app.setup()).toMatchObject({
    pin: null,
    windFromDeg: null,
    countdown: null,
  });
});
