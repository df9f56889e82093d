import {seededRandom} from '@sailtrack/core/simulator';
import {
  breakRequests,
  dropRequest,
  expireTokens,
  LOGIN_PAGE,
  loseReply,
  nameOf,
  reply,
} from './faults';
import {eventually, exampleSail, idle, launchServices} from './launchServices';
import {killApp, phone, setOnline} from './phone';
import {freezeTimers} from './receiver';
import {serverForTests} from './server';

const SAILS = 200;

const server = serverForTests();

test(`${SAILS} sails each arrive once and whole, through every fault`, async () => {
  const random = seededRandom(4).uniform;
  const ana = await server.signUp();
  let app = await launchServices();
  await app.signIn(ana);
  freezeTimers(new Date().toISOString());

  let appAlive = true;
  const restartServer = async () => {
    await server.kill();
    await server.start();
  };
  const faults = {
    dropped: [0.08, dropRequest],
    replyLost: [0.08, loseReply],
    serverError: [0.05, () => reply(500, {code: 'internal_error'})],
    loginPage: [0.05, () => LOGIN_PAGE],
    tokenExpired: [
      0.04,
      send => {
        expireTokens();
        return send();
      },
    ],
    appKilled: [
      0.025,
      send =>
        send().finally(() => {
          appAlive = false;
          killApp();
        }),
    ],
    serverKilledMidRequest: [
      0.012,
      send => Promise.allSettled([send(), restartServer()]).then(dropRequest),
    ],
    serverKilledAfterReply: [0.012, send => send().finally(restartServer)],
  };
  const met = new Set();
  // Only uploads and refreshes, which go one at a time, so that the seed decides the whole run.
  const calm = breakRequests('P', (send, request) => {
    if (nameOf(request) === 'POST /me/checkpoint') {
      return send();
    }
    let roll = random();
    const name = Object.keys(faults).find(key => (roll -= faults[key][0]) < 0);
    if (
      !name ||
      (name.includes('Killed') && nameOf(request).includes('/auth/'))
    ) {
      return send();
    }
    met.add(name);
    return faults[name][1](send);
  });

  /** Lets the app finish what it is doing, and brings it back if that killed it. */
  const settle = async () => {
    await idle();
    while (!appAlive) {
      appAlive = true;
      app = await launchServices();
      await idle();
    }
  };

  const wanted = new Map();
  for (let n = 1; n <= SAILS; n++) {
    const sail = exampleSail({id: crypto.randomUUID(), title: `Sail ${n}`}, n);
    wanted.set(sail.id, sail);
    if (random() < 0.04) {
      met.add('appKilledMidSave');
      let writesLeft = 1 + Math.floor(random() * 5);
      phone.onWrite = () => {
        appAlive = --writesLeft > 0;
        return appAlive ? undefined : {killAfterBytes: 20};
      };
      app.saveSail(sail);
      await settle();
    }
    await app.saveSail(sail);
    await settle();

    if (random() < 0.15) {
      sail.title += ', renamed';
      await app.editSail(sail.id, {title: sail.title});
      await settle();
    }
    setOnline(random() < 0.9);
    jest.advanceTimersByTime(20_000);
    await settle();
  }
  expect([...met].sort()).toEqual(
    [...Object.keys(faults), 'appKilledMidSave'].sort(),
  );

  calm();
  setOnline(false);
  setOnline(true);
  await eventually(() => expect(app.select(app.selectOutbox)).toEqual([]));
  expect(app.sails().map(app.stateOf)).toEqual(Array(SAILS).fill('synced'));

  const arrived: string[] = [];
  for (let page = {more: true, revision: 0, sails: []}; page.more;) {
    page = await ana.call('GET', `/me/sails?since=${page.revision}`);
    arrived.push(...page.sails.map(({id}) => id));
  }
  expect(arrived.sort()).toEqual([...wanted.keys()].sort());
  for (const [id, {title, track}] of wanted) {
    const held = await ana.call('GET', `/sails/${id}`);
    expect(JSON.stringify([held.title, held.track])).toBe(
      JSON.stringify([title, track]),
    );
  }
});
