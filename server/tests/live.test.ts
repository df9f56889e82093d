import {simulateRace} from '@sailtrack/core/race';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import WebSocket from 'ws';
import {openRelay} from '../src/live/relay';
import {clientOf, ok, PASSWORD} from './support/client';
import {
  enterBoat,
  joinRace,
  liveEvent,
  type LiveSocket,
  openSocket,
  positionMessage,
} from './support/racing';
import {onPostgres, serverForTests, startServer} from './support/server';
import {
  at,
  beatTo,
  GUN,
  sail,
  secondsFor,
  smallRace,
  soon,
  wholeRace,
} from './support/smallRace';

const server = serverForTests({rateLimit: true});
const errorOf = (live: LiveSocket) => () => live.last('error')?.code;

test('a 50-boat, two-lap race played through the socket gives the true order and times', async () => {
  const {course, racers} = simulateRace({
    boats: 50,
    kinds: [
      'keelboat',
      'dinghy',
      'skiff',
      'keelboat',
      'cruiser',
      'foiler',
      'keelboat',
    ],
    startsAt: '2026-06-06T13:00:00.000Z',
  });
  const [admin, sailor] = [await server.signUp(), await server.signUp()];
  const eventId = await liveEvent(admin, course);
  const shore = await joinRace(server.url, admin, eventId);
  const trueFinish = new Map();
  for (const [i, {fixes, finishedAt}] of racers.entries()) {
    const boatId = await enterBoat(admin, eventId, sailor, `POR ${i}`);
    trueFinish.set(boatId, finishedAt);
    const withRepeatsAndLate = fixes.flatMap((fix, n) =>
      n % 20 === 19 ? [fix, fix, fixes[n - 15]] : fix,
    );
    (await joinRace(server.url, sailor, eventId, boatId)).sail(
      boatId,
      withRepeatsAndLate,
    );
  }

  const finishers = () =>
    shore.last('standings')?.standings.filter(({finishedAt}) => finishedAt) ??
    [];
  await soon(finishers).toHaveLength(50);
  const trueOrder = [...trueFinish]
    .sort((a, b) => a[1] - b[1])
    .map(([id]) => id);
  expect(finishers().map(({boatId}) => boatId)).toEqual(trueOrder);
  const errorsMs = finishers().map(({boatId, finishedAt}) =>
    Math.abs(Date.parse(`${finishedAt}`) - trueFinish.get(boatId)),
  );
  expect(Math.max(...errorsMs)).toBeLessThan(3000);
});

describe('viewers', () => {
  test('see a boat move, and a late one gets the whole state', async () => {
    const {phone, shore, viewer, eventId, boatId} = await smallRace(server);
    const fixes = beatTo(300);
    phone.sail(boatId, fixes);
    const {t, ...position} = fixes[fixes.length - 1];
    const boat = {
      ...position,
      boatId,
      sailNumber: 'POR 1',
      t: new Date(t).toISOString(),
      noSignal: false,
    };
    await soon(() => shore.boat(boatId)).toEqual(boat);

    const late = await joinRace(server.url, viewer, eventId);
    await soon(() => late.messages).toMatchObject([
      {type: 'joined'},
      {type: 'event', event: {status: 'live'}},
      {type: 'fleet', boats: [boat]},
      {type: 'standings', standings: [{boatId, place: 1, marksRounded: 0}]},
    ]);
  });

  test('a phone that only sends hears of its own boat and not of the fleet', async () => {
    const {owner, eventId, boatId} = await smallRace(server);
    const phone = await joinRace(server.url, owner, eventId, boatId);
    phone.sail(boatId, wholeRace());
    await soon(() => phone.last('boat')?.standing.finishedAt).toBeDefined();
    expect(phone.last('fleet')).toBeUndefined();
  });

  test('one that stops reading is sent no more, and holds up no one', async () => {
    const {phone, shore, viewer, eventId, boatId} = await smallRace(server);
    const send = vi.spyOn(WebSocket.prototype, 'send');
    const stalled = await joinRace(server.url, viewer, eventId);
    const serverSide = send.mock.contexts[
      send.mock.calls.findIndex(([text]) => text === '{"type":"joined"}')
    ] as WebSocket;
    stalled.socket.pause();
    // More than the kernel's buffers take, as minutes of a big fleet would be.
    serverSide.send(JSON.stringify({type: 'padding', text: 'x'.repeat(30e6)}));
    send.mockClear();

    phone.sail(boatId, beatTo(100));
    await soon(() => shore.boat(boatId)).toBeDefined();
    expect(send.mock.contexts.includes(serverSide)).toBe(false);
    send.mockRestore();
    stalled.socket.resume();
    await soon(() => stalled.boat(boatId)).toBeDefined();
  });
});

test('a phone that holds its positions back still hears from the server', async () => {
  const {owner, eventId, boatId} = await smallRace(server);
  const phone = await joinRace(server.url, owner, eventId, boatId);
  onTestFinished(() => phone.socket.close());
  const heard = () => phone.messages.filter(({type}) => type === 'boat');
  phone.sail(boatId, beatTo(10));
  await soon(heard).toHaveLength(1);

  vi.useFakeTimers({
    toFake: ['Date'],
    now: Date.now() + 10_000,
    shouldAdvanceTime: true,
  });
  onTestFinished(() => void vi.useRealTimers());
  await soon(heard).toHaveLength(2);
});

describe('the race officer', () => {
  test('moves a mark from that moment, or corrects it for the whole race', async () => {
    const {admin, path, play, standings} = await smallRace(server);
    await play(
      sail([
        [0, 0],
        [0, 1000],
        [0, 700],
      ]),
    );
    await ok(admin.patch(path, {marks: [at(600, 1000)]}));
    expect(await standings()).toMatchObject([{marksRounded: 1}]);
    await ok(admin.patch(path, {marks: [at(700, 1000)], correction: true}));
    expect(await standings()).toMatchObject([{marksRounded: 0}]);
  });

  test('shortens the course, and a new gun wipes what was sailed before it', async () => {
    const {admin, path, play, standings, shore} = await smallRace(server);
    await play(
      sail([
        [0, 0],
        [0, 1000],
        [0, 700],
      ]),
    );
    await ok(admin.patch(path, {shortenedAtMark: 0}));
    const [{finishedAt}] = await standings();
    expect(
      Math.abs((Date.parse(finishedAt!) - GUN) / 1000 - secondsFor(1000)),
    ).toBeLessThan(3);

    const startsAt = new Date(GUN + 1_201_000).toISOString();
    await ok(admin.patch(path, {startsAt}));
    await soon(() => shore.last('event')?.event.startsAt).toBe(startsAt);
    expect(await standings()).toEqual([
      {boatId: expect.any(String), place: 1, marksRounded: 0},
    ]);
  });
});

describe('who may send', () => {
  test("only an accepted boat's owner or crew, while the event is live", async () => {
    const {admin, owner, viewer, path, boatId, phone, shore, standings} =
      await smallRace(server);
    const [fix] = beatTo(100);
    shore.sail(boatId, [fix]);
    await soon(errorOf(shore)).toBe('forbidden');

    await ok(
      admin.patch(`${path}/registrations/${boatId}`, {status: 'pending'}),
    );
    phone.sail(boatId, [fix]);
    await soon(errorOf(phone)).toBe('boat_not_accepted');

    await ok(
      admin.patch(`${path}/registrations/${boatId}`, {status: 'accepted'}),
    );
    await ok(admin.patch(path, {status: 'finished'}));
    phone.sail(boatId, [fix]);
    await soon(errorOf(phone)).toBe('event_not_live');
    expect(await standings()).toEqual([]);

    await ok(admin.patch(path, {status: 'live'}));
    await ok(owner.put(`/boats/${boatId}/crew/${viewer.id}`));
    shore.sail(boatId, [fix]);
    await soon(standings).toHaveLength(1);
  });

  test('one phone at a time; after 30 s of silence the boat greys and another may take over', async () => {
    const {owner, eventId, boatId, play, shore} = await smallRace(server);
    const fixes = beatTo(100);
    await play(fixes.slice(0, 1));
    const session = await ok(
      server.anonymous.post('/auth/email', {
        email: owner.email,
        password: PASSWORD,
      }),
    );
    const spare = await joinRace(server.url, session, eventId);
    spare.sail(boatId, [fixes[1]]);
    await soon(errorOf(spare)).toBe('boat_in_use');
    expect(shore.boat(boatId)?.noSignal).not.toBe(true);

    await server.db
      .updateTable('registrations')
      .set({heardAt: Date.now() - 30_000})
      .where('boatId', '=', boatId)
      .execute();
    await soon(() => shore.boat(boatId)?.noSignal).toBe(true);
    spare.sail(boatId, [fixes[2]]);
    await soon(() => shore.boat(boatId)).toMatchObject({
      lat: fixes[2].lat,
      noSignal: false,
    });
  });

  test('signing out closes the socket', async () => {
    const {viewer, shore} = await smallRace(server);
    await ok(
      viewer.post('/auth/sign-out', {refreshToken: viewer.refreshToken}),
    );
    expect(await shore.closed).toBe(1008);
    expect(errorOf(shore)()).toBe('unauthorized');
  });
});

describe('bad input', () => {
  test('before a join, it ends the socket', async () => {
    const {viewer, eventId, boatId} = await smallRace(server);
    for (const [message, code] of [
      [{type: 'join', token: 'wrong', eventId}, 'unauthorized'],
      [{type: 'join', token: viewer.token, eventId: boatId}, 'not_found'],
      [positionMessage(eventId, boatId, beatTo(100)[0]), 'unauthorized'],
      [{type: 'ahoy'}, 'invalid_request'],
    ] as const) {
      const live = await openSocket(server.url);
      live.send(message);
      await live.closed;
      expect(live.messages).toMatchObject([{type: 'error', code}]);
    }
  });

  test('after it, each bad message gets an error and the good ones count', async () => {
    const {phone, eventId, boatId, play, replay} = await smallRace(server);
    const [fix] = beatTo(100);
    phone.socket.send('{');
    phone.sail(boatId, [
      {...fix, lat: 91},
      {...fix, t: Date.UTC(2099, 0)},
    ]);
    phone.send(positionMessage(boatId, eventId, fix));
    await play([fix]);
    await soon(() =>
      phone.messages.filter(({type}) => type === 'error'),
    ).toHaveLength(4);
    expect((await replay())[0].track[0].t).toEqual([fix.t]);
  });

  test('a message over 4 KB, or 60,000 in a minute, ends the socket', async () => {
    const {phone, shore, boatId} = await smallRace(server);
    shore.socket.send('x'.repeat(5000));
    expect(await shore.closed).toBe(1009);
    phone.sail(boatId, Array(60_001).fill(beatTo(100)[0]));
    await phone.closed;
    expect(errorOf(phone)()).toBe('rate_limited');
  });
});

test('a restart mid-race loses neither standings nor replay', async () => {
  const first = await startServer();
  const {owner, eventId, boatId, path, play} = await smallRace(first);
  const fixes = wholeRace();
  await play(fixes.slice(0, 90));
  await first.stop();

  const second = await startServer(first.config);
  const phone = await joinRace(second.url, owner, eventId);
  await soon(() => phone.last('standings')?.standings).toMatchObject([
    {marksRounded: 1},
  ]);
  phone.sail(boatId, fixes.slice(90));
  await soon(() => phone.boat(boatId)?.lat).toBe(fixes[fixes.length - 1].lat);
  expect(phone.last('standings')?.standings[0].finishedAt).toBeDefined();
  const {boats} = await ok(
    clientOf(second.url, owner.token).get(`${path}/replay`),
  );
  expect(boats[0].track[0].t).toEqual(fixes.map(({t}) => t));
  await second.remove();
});

test.runIf(onPostgres)(
  'boats and viewers on different processes see one race',
  async () => {
    const other = await startServer(server.config);
    const {viewer, eventId, boatId, phone} = await smallRace(server);
    const notices: string[] = [];
    const relay = openRelay(other.db, `${other.config.databaseUrl}`, id =>
      notices.push(id),
    );
    const shore = await joinRace(other.url, viewer, eventId);
    await soon(() => shore.last('fleet')).toBeDefined();
    phone.sail(boatId, wholeRace());
    await soon(
      () => shore.last('standings')?.standings[0]?.finishedAt,
    ).toBeDefined();
    expect(notices).toContain(eventId);
    await relay.close();
    await other.stop();
  },
);
