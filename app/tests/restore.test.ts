import {execFile} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as pause} from 'node:timers/promises';
import {promisify} from 'node:util';
import {distanceM} from '@sailtrack/core/geo';
import {HOME_ZONE_ID} from '@sailtrack/core/privacy';
import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {breakRequests, dropRequest} from './faults';
import {launchApp} from './launchApp';
import {eventually, exampleSail, idle, launchServices} from './launchServices';
import {killApp, setOnline, switchPhone} from './phone';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();

const {track} = exampleSail();
const BERTH = {lat: track[0].lat[0], lon: track[0].lon[0]};
const ZONE = {
  name: null,
  center: BERTH,
  radiusM: 500,
  offset: {eastM: 60, northM: 0},
};

let ana: Sailor;
let bo: Sailor;
let app;
let backup: string;

const sailtrack = command =>
  promisify(execFile)(
    process.execPath,
    [
      join(__dirname, '../../server/bin/sailtrack.js'),
      command,
      backup,
      '--data',
      server.dataDir,
    ],
    {env: {...process.env, DATABASE_URL: ''}},
  );

const launch = async () => {
  app = {
    ...(await launchServices()),
    ...require('../services/social'),
    ...require('../services/checkpoint'),
  };
  await idle();
};

const restore = async () => {
  await idle();
  killApp();
  await server.kill();
  rmSync(server.dataDir, {recursive: true});
  await sailtrack('restore');
  await server.start();
};

/** A restore ends every session. */
const signInAgain = async () => {
  await launch();
  await eventually(() => expect(app.select(app.selectSignedIn)).toBe(false));
  await app.signIn(ana);
};

/** As this sailor, who signs in again whenever the server asks. */
const asker = ({credentials, token}: Sailor) => {
  const ask = async path => {
    const reply = await server.call('GET', path, {token});
    if (reply.status !== 401) {
      return reply;
    }
    ({token} = await server.call('POST', '/auth/email', {body: credentials}));
    return ask(path);
  };
  return ask;
};

const share = async (title, details = {}) => {
  const sail = await app.saveSail(
    exampleSail({title, visibility: 'followers', ...details}),
  );
  const postId = crypto.randomUUID();
  await app.savePost(postId, {
    type: 'training',
    text: title,
    photoUrls: [],
    sailId: sail.id,
    visibility: 'followers',
  });
  await idle();
  return {...sail, postId};
};

beforeEach(async () => {
  switchPhone();
  backup = mkdtempSync(join(tmpdir(), 'sailtrack-backup-'));
  [ana, bo] = [await server.signUp(), await server.signUp('Bo Example')];
  // The phone is to be Ana's only device.
  await server.call('POST', '/auth/sign-out', {
    body: {refreshToken: ana.refreshToken},
  });
  await bo.call('PUT', `/users/${ana.user.id}/follow`);
  await launch();
  await app.signIn(ana);
});

afterEach(() => rmSync(backup, {recursive: true}));

test('the phone puts back what was hidden since the backup, and no follower gets any of it meanwhile', async () => {
  const cy = await server.signUp('Cy Example');
  await cy.call('PUT', `/users/${ana.user.id}/follow`);
  const long = {
    track: simulateSail({script: beatSteps(2, 900), seed: 1}).track,
  };
  const kept = await share('Kept', long);
  const trimmed = await share('Trimmed', long);
  const hidden = await share('Secret: hidden', long);
  const deleted = await share('Secret: deleted', long);
  const unposted = crypto.randomUUID();
  await app.savePost(unposted, {
    type: 'training',
    text: 'Secret words',
    photoUrls: [],
    sailId: null,
    visibility: 'followers',
  });
  await idle();
  await sailtrack('backup');

  const trimEndMs = Date.parse(trimmed.endedAt) - 300_000;
  await app.editSail(trimmed.id, {
    trim: {from: trimmed.startedAt, to: new Date(trimEndMs).toISOString()},
  });
  await app.editSail(hidden.id, {visibility: 'private'});
  await app.deleteSail(deleted.id);
  await app.deletePost(unposted);
  await app.putZone(HOME_ZONE_ID, ZONE);
  await app.changeRelation('block', cy.user);
  const lost = await share('Lost', long);

  const [boAsks, cyAsks] = [bo, cy].map(asker);
  const leaks = new Set<string>();
  const look = async () => {
    const paths = [
      '/feed',
      `/users/${ana.user.id}/posts`,
      `/users/${ana.user.id}/sails`,
      ...[kept, trimmed, hidden, deleted].map(({id}) => `/sails/${id}`),
    ];
    for (const path of paths) {
      const [forBo, forCy] = [await boAsks(path), await cyAsks(path)];
      const points = (forBo.track ?? []).flatMap(({t, lat, lon}) =>
        t.map((ms, i) => ({ms, lat: lat[i], lon: lon[i]})),
      );
      const found = {
        words: JSON.stringify(forBo).includes('Secret'),
        berth: points.some(point => distanceM(point, BERTH) < ZONE.radiusM),
        'trimmed end':
          forBo.id === trimmed.id && points.some(({ms}) => ms > trimEndMs),
        'blocked follower': JSON.stringify(forCy).includes(ana.user.id),
      };
      Object.keys(found).forEach(
        what => found[what] && leaks.add(`${what} in ${path}`),
      );
    }
  };
  await look();
  let polling = true;
  const polled = (async () => {
    while (polling) {
      // It fails while the server is down.
      await look().catch(() => pause(20));
    }
  })();

  await restore();
  await look();
  // And the followers look between any two requests of the phone.
  const stopLooking = breakRequests('', send => send().finally(look));
  await signInAgain();
  await eventually(async () =>
    expect((await boAsks(`/sails/${kept.id}`)).track).not.toHaveLength(0),
  );
  await idle();
  stopLooking();
  polling = false;
  await polled;
  await look();

  expect([...leaks]).toEqual([]);
  expect(app.select(app.selectHold)).toBeNull();
  expect(app.select(app.selectZones)).toMatchObject([{center: BERTH}]);
  expect(
    app
      .sails()
      .map(sail => [sail.title, sail.visibility, app.stateOf(sail)])
      .sort(),
  ).toEqual([
    ['Kept', 'followers', 'synced'],
    ['Lost', 'private', 'synced'],
    ['Secret: hidden', 'private', 'synced'],
    ['Trimmed', 'followers', 'synced'],
  ]);
  expect(await asker(ana)(`/sails/${lost.id}`)).toMatchObject({
    visibility: 'private',
    points: lost.points,
  });
});

test('what was hidden out of reach is sent before the account is shown again', async () => {
  const [kept, hidden] = [await share('Kept'), await share('Hidden')];
  await sailtrack('backup');
  await share('Later');
  setOnline(false);
  await app.editSail(hidden.id, {visibility: 'private'});
  await restore();

  setOnline(true);
  const boAsks = asker(bo);
  const statuses = new Set();
  breakRequests('', send =>
    send().finally(async () =>
      statuses.add((await boAsks(`/sails/${hidden.id}`)).status),
    ),
  );
  await signInAgain();
  expect(statuses).toEqual(new Set([404]));
  expect((await boAsks(`/sails/${kept.id}`)).status).toBe(200);
});

test('a second restore, while the account is still held, is put right again', async () => {
  const sail = await share('Hidden');
  // A second phone, which is not heard from.
  await server.call('POST', '/auth/email', {body: ana.credentials});
  await sailtrack('backup');
  await app.putZone(HOME_ZONE_ID, ZONE);
  await app.editSail(sail.id, {visibility: 'private'});
  for (let round = 0; round < 2; round++) {
    await restore();
    await signInAgain();
    await eventually(() =>
      expect(app.select(app.selectHold)).toMatchObject({sails: 0}),
    );
    expect(await asker(ana)('/me')).toMatchObject({privacyCenter: BERTH});
  }
});

test('a checkpoint that lacks a change releases nothing: the app says so, and the owner does it', async () => {
  const [kept, hidden] = [await share('Kept'), await share('Hidden')];
  await sailtrack('backup');
  await share('Later');
  const mend = breakRequests('POST /me/checkpoint', dropRequest);
  await app.editSail(hidden.id, {visibility: 'private'});
  await restore();
  mend();
  await signInAgain();
  const boAsks = asker(bo);
  const statuses = async () => [
    (await boAsks(`/sails/${kept.id}`)).status,
    (await boAsks(`/sails/${hidden.id}`)).status,
  ];
  expect(await statuses()).toEqual([404, 404]);
  await app.editSail(hidden.id, {visibility: 'private'});
  await idle();

  const screen = launchApp();
  await screen.press('I understand');
  await screen.shows(/The server was restored from a backup/);
  await screen.press('Details');
  await screen.press('Show my account again');
  expect(await statuses()).toEqual([404, 404]);
  await screen.press('Show');
  await screen.shows('Record');
  expect(await statuses()).toEqual([200, 404]);
  expect(screen.visible().queryByText(/was restored/)).toBeNull();
});
