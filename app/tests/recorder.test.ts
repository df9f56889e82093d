import {readFileSync} from 'node:fs';
import {analyseSail} from '@sailtrack/core/analysis';
import {destination} from '@sailtrack/core/geo';
import {seededRandom} from '@sailtrack/core/simulator';
import {HOUR_MS, MINUTE_MS} from '@sailtrack/core/time';
import {
  type Fix,
  pointCount,
  trackBounds,
  trackTotals,
} from '@sailtrack/core/track';
import {killApp, phone, switchPhone} from './phone';
import {
  changeAccess,
  freezeTimers,
  receive,
  receiver,
  REFUSED,
  sail,
  settle,
} from './receiver';

const HARBOUR = {lat: 38.68, lon: -9.42};
const EAST_AT_5_KN = {from: HARBOUR, cogDeg: 90, sogKn: 5};
const LINE = {pin: HARBOUR, boat: {lat: 38.68, lon: -9.418}};

const launch = async () => {
  killApp();
  const recorder = require('../services/recorder');
  const {store} = require('../store/store');
  recorder.startRecorder();
  await settle();
  return {
    ...recorder,
    ...require('../services/gps'),
    state: () => store.getState().recording.current,
    gps: () => store.getState().gps,
    track: async () => (await recorder.readRecording()).track,
  };
};

const record = async () => {
  const app = await launch();
  await app.startRecording();
  await settle();
  return app;
};

const inASecond = () => Date.now() + 1000;
const wait = ms => jest.setSystemTime(Date.now() + ms);

beforeEach(() => {
  switchPhone();
  freezeTimers();
});

describe('on the water', () => {
  test('a phone that reports "still" on a boat doing 5 kn leaves no gap', async () => {
    const app = await record();
    await sail({...EAST_AT_5_KN, seconds: 1200});

    const track = await app.track();
    expect(track).toHaveLength(1);
    expect(pointCount(track)).toBe(1200);
    expect(app.state().distanceNm).toBeCloseTo(5 / 3, 1);
  });

  test('an hour at the mooring with 5 m of jitter is no distance and no tack', async () => {
    const app = await record();
    const {uniform} = seededRandom(7);
    for (let s = 0; s < 3600; s++) {
      const jittered = destination(HARBOUR, uniform() * 360, uniform() * 5);
      await receive({t: inASecond(), ...jittered});
    }

    const analysed = analyseSail(await app.track())!;
    expect(app.state().distanceNm).toBeLessThan(0.05);
    expect(analysed.distanceNm).toBeLessThan(0.05);
    expect(analysed.tacks).toBe(0);
  });

  test.each([
    ['a fix at 0,0', () => ({t: inASecond(), lat: 0, lon: 0})],
    ['a 5 km spike', at => ({t: inASecond(), ...destination(at, 0, 5000)})],
    ['a repeated fix', at => ({...destination(at, 0, 20), sogKn: 30})],
    ['a late fix', () => ({t: Date.now() - 20_000, ...HARBOUR, sogKn: 30})],
    [
      'accuracy over 50 m',
      at => ({t: inASecond(), ...destination(at, 0, 20), accuracyM: 51}),
    ],
    [
      "one of the library's samples",
      at => ({t: inASecond(), ...destination(at, 0, 20), sample: true}),
    ],
  ])('%s adds neither distance nor top speed', async (_, badFix) => {
    const app = await record();
    const halfway = await sail({...EAST_AT_5_KN, seconds: 60});
    await receive(badFix(halfway));
    await sail({...EAST_AT_5_KN, from: halfway, seconds: 60});

    const totals = trackTotals(await app.track())!;
    expect(totals.points).toBe(120);
    expect(totals.maxSogKn).toBeCloseTo(5, 1);
    expect(totals.distanceNm).toBeCloseTo((5 * 119) / 3600, 2);
    expect(app.state().distanceNm).toBeCloseTo(totals.distanceNm, 3);
  });

  test('a speed and heading of -1 are unknown, and worked out for the screen', async () => {
    const app = await record();
    for (let s = 1; s <= 30; s++) {
      await receive({t: inASecond(), ...destination(HARBOUR, 90, 2.572 * s)});
    }

    expect(new Set((await app.track())[0].sogKn)).toEqual(new Set([null]));
    expect(app.gps().latest.fix.sogKn).toBeCloseTo(5, 0);
    expect(app.gps().latest.fix.cogDeg).toBeCloseTo(90, 0);
  });

  test('the position from before Record was tapped is left out', async () => {
    const app = await record();
    await receive({t: Date.now() - 10_000, ...destination(HARBOUR, 270, 25)});
    await sail({...EAST_AT_5_KN, seconds: 10});

    expect(pointCount(await app.track())).toBe(10);
  });

  test('a mile on tow while paused is a break, and is not counted', async () => {
    const app = await record();
    app.watchGps();
    const hookedOn = await sail({...EAST_AT_5_KN, seconds: 360});
    await app.pauseRecording();
    const castOff = await sail({...EAST_AT_5_KN, from: hookedOn, seconds: 720});
    wait(2000);
    await app.resumeRecording();
    await sail({...EAST_AT_5_KN, from: castOff, seconds: 360});
    await app.stopRecording();

    const track = await app.track();
    expect(track.map(({t}) => t.length)).toEqual([360, 360]);
    expect(trackTotals(track)!.distanceNm).toBeCloseTo(1, 1);
    expect(app.state()).toMatchObject({bankedMs: 720_000, status: 'stopped'});
    expect(app.state().distanceNm).toBeCloseTo(1, 1);
    expect(app.state().trail).toHaveLength(2);
  });

  test.each([
    [59, 1],
    [60, 2],
  ])('a gap of %i s leaves %i line(s)', async (gapS, lines) => {
    const app = await record();
    const lost = await sail({...EAST_AT_5_KN, seconds: 30});
    wait((gapS - 1) * 1000);
    await sail({
      ...EAST_AT_5_KN,
      from: destination(lost, 90, 150),
      seconds: 30,
    });

    expect(await app.track()).toHaveLength(lines);
  });

  test('179.999 to -179.999 at 17° S is 213 m, and a short line', async () => {
    const app = await record();
    await receive({t: inASecond(), lat: -17, lon: 179.999});
    await receive({t: Date.now() + 50_000, lat: -17, lon: -179.999});

    const {east, west} = trackBounds(app.state().trail)!;
    expect(app.state().distanceNm * 1852).toBeCloseTo(213, 0);
    expect(east - west).toBeCloseTo(0.002, 6);
  });

  test('a start is replaced after a recall, and can be withdrawn', async () => {
    const first = await record();
    const gun = minute => ({gunAt: `2026-06-13T10:${minute}:00Z`, line: LINE});
    await first.noteStart('race 1', gun(10));
    await first.noteStart('race 1', gun(15));
    await first.noteStart('race 2', gun(40));
    await first.noteStart('race 3', gun(55));
    await first.noteStart('race 3', null);
    await first.startRecording({eventId: 'regatta'});

    const app = await launch();
    expect((await app.readRecording()).starts).toEqual([gun(15), gun(40)]);
    expect(app.state().eventId).toBe('regatta');
  });

  test('each fix costs the same in hour 24 as in minute 1', async () => {
    const app = await record();
    const aMinute = async () => {
      const written: number[] = [];
      const readBefore = receiver().recordsRead;
      phone.onWrite = (_, bytes) => void written.push(bytes.length);
      await sail({...EAST_AT_5_KN, seconds: 60});
      return {written, read: receiver().recordsRead - readBefore};
    };
    const first = await aMinute();
    receiver().deliversTo = 'nobody';
    await sail({...EAST_AT_5_KN, seconds: 86_400});
    receiver().deliversTo = 'app';
    await aMinute();
    const last = await aMinute();

    expect(app.state().distanceNm).toBeGreaterThan(119);
    expect(last).toEqual(first);
    expect(pointCount(app.state().trail)).toBeLessThanOrEqual(1000);
  });
});

describe('when the phone gets in the way', () => {
  const killWhileWritingFix = number => {
    let writes = 0;
    phone.onWrite = () =>
      ++writes === number ? {killAfterBytes: 20} : undefined;
  };

  test("killed while writing fix 300, it has 299 and the library's, and carries on", async () => {
    await record();
    killWhileWritingFix(300);
    const relaunchedAt = await sail({...EAST_AT_5_KN, seconds: 400});

    const app = await launch();
    expect(app.state().status).toBe('recording');
    await sail({...EAST_AT_5_KN, from: relaunchedAt, seconds: 100});
    const track = await app.track();
    expect(track).toHaveLength(1);
    expect(pointCount(track)).toBe(500);
  });

  test("killed while writing fix 300, it has 299 without the library's", async () => {
    await record();
    killWhileWritingFix(300);
    await sail({...EAST_AT_5_KN, seconds: 300});
    receiver().stored = [];

    expect(pointCount(await (await launch()).track())).toBe(299);
  });

  test.each(['headless', 'nobody'])(
    'nothing is lost while fixes go to %s',
    async deliversTo => {
      const app = await record();
      receiver().deliversTo = deliversTo;
      const from = await sail({...EAST_AT_5_KN, seconds: 450});
      expect(app.state().distanceNm > 0).toBe(deliversTo === 'headless');
      receiver().deliversTo = 'app';
      await sail({...EAST_AT_5_KN, from, seconds: 10});

      expect((await app.track()).map(({t}) => t.length)).toEqual([460]);
    },
  );

  test('found hours after the phone ended it, a recording waits to be resumed', async () => {
    await record();
    await sail({...EAST_AT_5_KN, seconds: 60});
    wait(5 * HOUR_MS);

    const app = await launch();
    await receive({t: inASecond(), lat: 38.75, lon: -9.2});
    expect(app.state()).toMatchObject({
      status: 'paused',
      interrupted: true,
      bankedMs: MINUTE_MS,
    });
    expect(receiver().enabled).toBe(false);
    expect(pointCount(await app.track())).toBe(60);
  });

  test('a full disk is told at once, keeps what was written, and mends itself', async () => {
    const app = await record();
    const {Vibration} = require('react-native');
    let from = await sail({...EAST_AT_5_KN, seconds: 100});
    phone.freeBytes = 10;
    from = await sail({...EAST_AT_5_KN, from, seconds: 1});
    expect(app.state().fault).toBe('diskFull');

    from = await sail({...EAST_AT_5_KN, from, seconds: 298});
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
    expect(pointCount(await app.track())).toBe(399);

    phone.freeBytes = Infinity;
    await sail({...EAST_AT_5_KN, from, seconds: 1});
    expect(app.state().fault).toBeNull();
    receiver().stored = [];
    expect(pointCount(await (await launch()).track())).toBe(400);
  });

  test('a recording survives location being switched off for a while', async () => {
    const app = await record();
    changeAccess({enabled: false});
    await settle();
    expect(app.gps().access).toBe('switchedOff');

    changeAccess({enabled: true});
    await sail({...EAST_AT_5_KN, seconds: 10});
    expect(pointCount(await app.track())).toBe(10);
  });

  test.each([
    ['refused', REFUSED],
    ['approximate', {status: 4, accuracyAuthorization: 1}],
    ['switchedOff', {status: 4, enabled: false}],
  ])('nothing starts while location is %s', async (access, answer) => {
    receiver().answer = answer;
    const app = await record();

    expect(app.state()).toBeNull();
    expect(app.gps().access).toBe(access);
    expect(receiver().enabled).toBe(false);
  });
});

describe('what stays on the phone', () => {
  test('discarding leaves no position behind, and the GPS off', async () => {
    const app = await record();
    await sail({...EAST_AT_5_KN, seconds: 10});
    await app.stopRecording();
    await app.discardRecording();

    expect((await launch()).state()).toBeNull();
    expect([...phone.files.keys()]).toEqual([]);
    expect(receiver()).toMatchObject({enabled: false, stored: []});
  });

  test('showing a position stores no track, and ends with its last watcher', async () => {
    const app = await launch();
    const seen: Fix[] = [];
    await app.askForLocation();
    const release = app.watchGps(fix => seen.push(fix));
    await settle();
    await sail({...EAST_AT_5_KN, seconds: 10});
    release();
    await settle();

    expect(seen).toHaveLength(10);
    expect([...phone.files.keys()]).toEqual([]);
    expect(receiver()).toMatchObject({enabled: false, stored: []});
  });

  test('a journal of version 1 opens whole', async () => {
    phone.folders.add('/documents/recordings');
    phone.files.set(
      '/documents/recordings/sample.jsonl',
      readFileSync(`${__dirname}/samples/recording-v1.jsonl`),
    );

    const app = await launch();
    const {track, starts} = await app.readRecording();
    expect(app.state()).toMatchObject({
      id: 'sample',
      status: 'stopped',
      boatId: 'a-boat',
      eventId: 'an-event',
      bankedMs: 8000,
    });
    expect(track.map(({t}) => t.length)).toEqual([3, 3]);
    expect(track[0].sogKn).toEqual([5, null, 5.1]);
    expect(starts).toEqual([{gunAt: '2026-06-13T10:00:03.000Z', line: LINE}]);
  });
});
