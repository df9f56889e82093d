import {rm} from 'node:fs/promises';
import type {ServerMessage} from '@sailtrack/core/api/live';
import {DAY_MS, HOUR_MS, SECOND_MS} from '@sailtrack/core/time';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {backUp, restore} from '../src/backup/backup';
import {ROUTES} from './routeTable';
import {registeredRoutes} from './support/registeredRoutes';
import {emptyStorage, startServer, temporaryDir} from './support/server';
import {GUN} from './support/smallRace';
import {createCommon} from './twoWorlds/common';
import {createObserver, type Observation} from './twoWorlds/observe';
import {raceDay, type World} from './twoWorlds/story';

// Copies of one server live the same day, except inside Ana's zones and in what she keeps to
// herself. Whatever anyone else asks or hears, at any stage, must be the same in all of them.

const NEAR_BERTH: World = {wayIn: [[100, 50]], harbourKn: 6, hasSecrets: false};
const FAR_BERTH: World = {
  wayIn: [
    [0, -400],
    [350, -200],
  ],
  harbourKn: 3,
  hasSecrets: false,
};
const SECRETIVE: World = {...FAR_BERTH, hasSecrets: true};

const MESSAGES: Record<ServerMessage['type'], true> = {
  joined: true,
  event: true,
  fleet: true,
  standings: true,
  official: true,
  boat: true,
  error: true,
};

/** Every other route must answer someone, or comparing its replies would show nothing. */
const ALWAYS_REFUSED = [
  // These know nothing of anyone but the caller.
  /^POST \/auth\//,
  // The web app need not be built.
  /^GET \/app\/\*/,
  // It is heard as a socket.
  /^GET \/live$/,
  // The race has begun.
  /^DELETE \/events\/:id$/,
];

const routes = Object.keys(ROUTES);
const reads = routes.filter(route => route.startsWith('GET'));
const raceReads = reads.filter(route => route.includes('/events'));
/** Those that end something come last, and the outer thing after the inner. */
const changes = [
  ...routes.filter(route => /^P/.test(route) && !route.endsWith('/block')),
  ...routes
    .filter(route => route.startsWith('DELETE'))
    .sort((a, b) => b.length - a.length),
].toSpliced(-1, 0, 'PUT /users/:id/block');

let near: Observation[];
let far: Observation[];
let secretive: Observation[];

beforeAll(async () => {
  vi.setSystemTime(GUN - HOUR_MS);
  const first = await startServer({
    origin: 'https://club.example.org',
    tokenTtlS: DAY_MS / SECOND_MS,
  });
  const common = await createCommon(first);
  const folder = await temporaryDir();
  await backUp(first.ctx, folder);
  await first.remove();

  const observe = async (world: World) => {
    vi.setSystemTime(GUN - HOUR_MS);
    const config = {...first.config, ...(await emptyStorage())};
    await restore(config, folder, {current: true});
    const server = await startServer(config);
    const {observations, callRoutes, listen} = createObserver(
      server.url,
      common,
    );
    for await (const when of raceDay(server, common, world)) {
      await callRoutes(when, when === 'ashore' ? reads : raceReads);
      await listen(when);
    }
    vi.setSystemTime(Date.now() + HOUR_MS);
    await callRoutes('at the end', changes);
    await server.remove();
    return observations;
  };
  near = await observe(NEAR_BERTH);
  far = await observe(FAR_BERTH);
  secretive = await observe(SECRETIVE);
  await rm(folder, {recursive: true});
}, 600_000);

afterAll(() => void vi.useRealTimers());

/** One by one, so that a failure names the first request that differs. */
const expectSame = (one: Observation[], other: Observation[]) => {
  one.forEach((seen, i) => expect(other[i], seen.label).toEqual(seen));
  expect(other).toHaveLength(one.length);
};

test('tracks that differ only inside zones give everyone else the same replies and messages', () =>
  expectSame(near, far));

test('so do private, withdrawn and deleted sails, and "Only you" posts', () =>
  expectSame(far, secretive));

test('a follower, a rival and a stranger who opted in were told that Ana sailed there too', () => {
  const told = near.filter(
    ({kind, reply}) =>
      kind === 'GET /sails/:id/nearby' && JSON.stringify(reply).includes('Ana'),
  );

  expect(told.map(({label}) => label.split(/[,:] /)[1])).toEqual([
    'rival',
    'follower',
    'stranger',
  ]);
});

test.each([
  // Of her two races, the zone leaves one.
  ['GET /feed', /"racing":\{"races":1,/],
  ['GET /me/suggestions', /"Ana"/],
])('%s had something of Ana’s to give away', (route, pattern) =>
  expect(
    near.filter(
      ({kind, reply}) => kind === route && pattern.test(JSON.stringify(reply)),
    ),
  ).not.toEqual([]),
);

test('every route and every socket message has been compared', () => {
  const answered = new Set(
    near.filter(({isRefusal}) => !isRefusal).map(({kind}) => kind),
  );

  expect(
    [...registeredRoutes.keys(), ...Object.keys(MESSAGES)].filter(
      kind =>
        !answered.has(kind) &&
        !ALWAYS_REFUSED.some(refused => refused.test(kind)),
    ),
  ).toEqual([]);
});
