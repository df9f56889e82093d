import {destination, distanceM, type LatLon} from '@sailtrack/core/geo';
import {MAX_ZONES} from '@sailtrack/core/limits';
import {linesOf, nearestApproachM} from '../../core/src/privacy/testing';
import {breakRequests, dropRequest} from './faults';
import {eventually, idle, launchServices} from './launchServices';
import {phone, reachable, switchPhone} from './phone';
import {ALLOWED, changeAccess, freezeTimers, sail} from './receiver';
import {type Sailor, serverForTests} from './server';

const NodeSocket = require('../../node_modules/ws/index.js');

const server = serverForTests();
const START = {lat: 38.655, lon: -9.41};

let sockets;
let sent;
let ana: Sailor;
let race;
let app;
let position;

/** A real socket, to the test's server alone. Offline it fails without touching the network. */
function PhoneSocket(address) {
  const {origin} = new URL(address.replace(/^ws/, 'http'));
  const isReachable = phone.online && reachable.has(origin);
  const socket = isReachable
    ? new NodeSocket(`${reachable.get(origin)}/live`)
    : {close: () => {}};
  const send = socket.send?.bind(socket);
  socket.send = text => {
    sent.push(JSON.parse(text));
    send(text);
  };
  sockets.push(socket);
  if (isReachable) {
    socket.on(
      'message',
      data => (socket.heard = `${socket.heard ?? ''}${data}`),
    );
  } else {
    process.nextTick(() => socket.onerror());
  }
  return socket;
}

const launch = async () => {
  sockets
    .filter(({terminate}) => terminate)
    .forEach(socket =>
      socket
        .removeAllListeners()
        .on('error', () => {})
        .terminate(),
    );
  const services = await launchServices();
  const recorder = require('../services/recorder');
  const live = require('../services/live');
  recorder.startRecorder();
  await live.startLive();
  app = {
    ...services,
    ...recorder,
    ...live,
    racing: () => services.store.getState().racing,
  };
};

const positionsSent = () => sent.filter(({type}) => type === 'position');
const openSockets = () =>
  sockets.filter(({readyState}) => readyState === NodeSocket.OPEN);
const standings = async () =>
  (await ana.call('GET', `/events/${race.eventId}/standings`)).standings;

const sailFor = async (seconds, cogDeg = 0) => {
  position = await sail({from: position, cogDeg, sogKn: 12, seconds});
  await idle();
};

/** Timers are frozen, so only a fix can make it try again. */
const connected = async () => {
  await idle();
  while (!sockets.at(-1).terminate) {
    await sailFor(1);
  }
  await eventually(() => expect(sockets.at(-1).heard).toBeDefined());
};

beforeEach(async () => {
  switchPhone();
  [sockets, sent, position] = [[], [], START];
  Object.assign(globalThis, {WebSocket: PhoneSocket});
  ana = await server.signUp();
  const boat = await ana.call('POST', '/boats', {
    name: 'Example',
    className: '',
    sailNumber: '1',
  });
  const club = await ana.call('POST', '/clubs', {name: 'Example Club'});
  const event = await ana.call('POST', `/clubs/${club.id}/events`, {
    name: 'Race 1',
    startsAt: new Date().toISOString(),
    marks: [destination(START, 0, 5000)],
  });
  race = {eventId: event.id, eventName: event.name, boatId: boat.id};
  await ana.call('POST', `/events/${event.id}/registrations`, {
    boatId: boat.id,
  });
  await ana.call('PATCH', `/events/${event.id}/registrations/${boat.id}`, {
    status: 'accepted',
  });
  await ana.call('PATCH', `/events/${event.id}`, {status: 'live'});

  changeAccess(ALLOWED);
  freezeTimers(new Date().toISOString());
  await launch();
  await app.signIn(ana);
  await app.joinAsBoat(race);
  await connected();
});

afterEach(async () => {
  await app.stopSending();
  await idle();
  jest.useRealTimers();
});

test('with the screen locked, joining records and sends a position every 5 s', async () => {
  await sailFor(16);
  const times = positionsSent().map(({t}) => Date.parse(t));
  expect(times.map(t => t - times[0])).toEqual([0, 5000, 10_000, 15_000]);
  expect(app.store.getState().recording.current).toMatchObject({
    status: 'recording',
    eventId: race.eventId,
  });
  await eventually(() => expect(app.racing().sending).toBe('sending'));
  expect(await standings()).toHaveLength(1);
});

test('out of range it drops positions and backs off, and then it reconnects', async () => {
  phone.online = false;
  openSockets()[0].terminate();
  await eventually(() => expect(sockets[0].readyState).toBe(NodeSocket.CLOSED));
  await sailFor(120);
  expect(sockets.length).toBeGreaterThan(6);
  expect(sockets.length).toBeLessThan(18);
  expect(positionsSent()).toEqual([]);

  phone.online = true;
  const backAt = Date.now();
  await connected();
  await sailFor(1);
  expect(Date.now() - backAt).toBeLessThan(25_000);
  expect(positionsSent().map(({t}) => Date.parse(t))).toEqual([Date.now()]);
});

test('no position goes ahead of a privacy zone that the server does not have yet', async () => {
  const {onRequest} = phone;
  breakRequests('PATCH /me', dropRequest);
  await app.changeMe({privacyCenter: START});
  await sailFor(10);
  expect([app.racing().sending, positionsSent()]).toEqual([
    'privacyPending',
    [],
  ]);

  phone.onRequest = onRequest;
  await app.retrySubject(app.PRIVACY_SUBJECT);
  await eventually(() => expect(app.select(app.selectOutbox)).toEqual([]));
  await sailFor(1);
  expect(positionsSent()).toHaveLength(1);
});

describe('joining from a berth that no zone hides', () => {
  const MARINA = {lat: 38.692, lon: -9.418};
  const lieFor = async seconds => {
    position = await sail({from: MARINA, cogDeg: 0, sogKn: 0, seconds});
    await idle();
  };
  const lieUntil = async (isDone: () => unknown) => {
    for (let s = 0; s < 60 && !(await isDone()); s++) {
      await lieFor(1);
    }
  };

  test('a zone reaches the server before any position', async () => {
    phone.online = false;
    await lieUntil(() => app.racing().berthZoneId);
    await lieFor(10);
    expect(positionsSent()).toEqual([]);

    phone.online = true;
    await app.retrySubject(app.PRIVACY_SUBJECT);
    await eventually(() => expect(app.select(app.selectOutbox)).toEqual([]));
    await lieFor(6);
    expect(positionsSent()).not.toEqual([]);
    expect((await ana.call('GET', '/me/zones')).items).toMatchObject([
      {
        id: app.racing().berthZoneId,
        name: 'Race 1',
        center: {lat: expect.closeTo(MARINA.lat)},
      },
    ]);
  });

  test('it is hidden though the boat casts off before the chart has come', async () => {
    position = await sail({from: MARINA, cogDeg: 0, sogKn: 0, seconds: 1});
    await sailFor(20, 120);
    await sailFor(6, 120);
    await eventually(async () =>
      expect((await ana.call('GET', '/me/zones')).items).toMatchObject([
        {center: {lat: expect.closeTo(MARINA.lat, 4)}},
      ]),
    );
  });

  test('with no room for a zone, the phone sends nothing until it is clear', async () => {
    for (let i = 1; i <= MAX_ZONES; i++) {
      await ana.call('PUT', `/me/zones/z${i}`, {
        center: destination(START, 90, i * 5000),
        radiusM: 500,
      });
    }
    await app.refreshMe();
    await lieFor(10);
    await sailFor(150, 120);
    expect(distanceM(positionsSent()[0], MARINA)).toBeGreaterThan(499);
  });
});

describe('going in without finishing', () => {
  const OFF_CASCAIS = {lat: 38.675, lon: -9.418};
  const nearestSentM = () =>
    Math.min(...positionsSent().map(each => distanceM(each, position)));
  const zones = async () => (await ana.call('GET', '/me/zones')).items;

  const sailIn = async (mark: LatLon) => {
    await ana.call('PATCH', `/events/${race.eventId}`, {
      startLine: {pin: START, boat: destination(START, 90, 200)},
      marks: [mark],
    });
    await eventually(() => expect(sockets[0].heard).toContain(`${mark.lat}`));
    position = OFF_CASCAIS;
    // In steps, so that the server's answers keep the connection alive.
    for (let s = 0; s < 300; s += 20) {
      await sailFor(20);
    }
  };
  const lieFor = async seconds => {
    position = await sail({from: position, cogDeg: 0, sogKn: 0, seconds});
    await idle();
  };

  test('to a harbour off the course, it is not seen on the way in, and gets a zone', async () => {
    await sailIn(destination(START, 180, 2000));
    await lieFor(10);
    expect(nearestSentM()).toBeGreaterThan(590);
    expect(app.racing().sending).toBe('heldBack');

    await lieFor(70);
    await eventually(async () => expect(await zones()).toHaveLength(1));
    expect(distanceM((await zones())[0].center, position)).toBeLessThan(20);
  });

  test('to one on the course, Stop takes it out of the replay', async () => {
    await sailIn({lat: 38.689, lon: -9.405});
    // Long enough for the smoothed speed to fall from 12 kn, whichever fix was due last.
    await lieFor(25);
    expect(nearestSentM()).toBeLessThan(50);

    await app.stopRecording();
    await eventually(async () => expect(await zones()).toHaveLength(1));
    const viewer = await server.signUp();
    const {boats} = await viewer.call('GET', `/events/${race.eventId}/replay`);
    const seen = linesOf(boats[0].track);
    expect(seen).not.toEqual([]);
    expect(nearestApproachM(seen, position)).toBeGreaterThan(499);
  });
});

test('a race that version 1 left on the phone opens whole', async () => {
  phone.keyValues.set(
    'persist:racing',
    JSON.stringify(require('./samples/racing-v1.json')),
  );
  const {store} = await launchServices();
  expect(store.getState().racing.joined).toEqual({
    eventId: 'event',
    eventName: 'Race 1',
    boatId: 'boat',
    accountFolder: 'accounts/example',
    recordingId: 'recording',
  });
  await launch();
  expect(app.racing().joined).toBeNull();
});

test('a connection that dies in silence is replaced', async () => {
  sockets[0].pause();
  await sailFor(28);
  await eventually(() => expect(sockets).toHaveLength(2));
  sockets[0].terminate();
});

test('it carries on after the phone has ended the app', async () => {
  await sailFor(1);
  await launch();
  await connected();
  await sailFor(6);
  expect(positionsSent()).toHaveLength(3);
});

test('Pause holds it, and Stop ends it', async () => {
  await app.pauseRecording();
  await sailFor(10);
  expect(app.racing().sending).toBe('paused');
  await app.stopRecording();
  await app.resumeRecording();
  await sailFor(10);
  expect([app.racing().joined, positionsSent()]).toEqual([null, []]);
});

test('Retire ends it, marks the boat and leaves the recording running', async () => {
  await sailFor(1);
  await app.retire(race);
  await sailFor(10);
  expect(positionsSent()).toHaveLength(1);
  await eventually(async () =>
    expect(await standings()).toMatchObject([{retired: true}]),
  );
  expect(app.store.getState().recording.current.status).toBe('recording');
});

test.each([
  [
    'the race is finished',
    () => ana.call('PATCH', `/events/${race.eventId}`, {status: 'finished'}),
  ],
  ['the sailor signs out', () => app.signOut()],
])('it ends when %s', async (_, happen) => {
  await happen();
  await eventually(() =>
    expect([app.racing().joined, openSockets()]).toEqual([null, []]),
  );
});
