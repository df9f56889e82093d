import {beforeAll, describe, expect, test} from 'vitest';
import {ROUTES} from './routeTable';
import {clientOf, ok} from './support/client';
import {
  type FullAccount,
  pathFor,
  SECRET,
  signUpFullAccount,
} from './support/fullAccount';
import {registeredRoutes} from './support/registeredRoutes';
import {BERTH} from './support/sails';
import {serverForTests} from './support/server';

const server = serverForTests();

let account: FullAccount;
beforeAll(async () => {
  account = await signUpFullAccount(server);
});

/** Anyone may follow, of which the sailor is told, and a photo's link changes with the clock. */
const accountsData = async () =>
  JSON.stringify(await ok(account.sailor.get('/me/export')), (key, value) =>
    /^(exportedAt|follows|notices|url|photoUrl)$/.test(key) ? undefined : value,
  );

test('every route has a row, and is public only if its row says so', () => {
  expect(Object.fromEntries(registeredRoutes)).toEqual(
    Object.fromEntries(
      Object.entries(ROUTES).map(([route, [status]]) => [
        route,
        status === 'public',
      ]),
    ),
  );
});

test('/openapi.json describes every route of the API', async () => {
  const {paths} = await ok(server.anonymous.get('/openapi.json'));
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );

  expect(
    [...registeredRoutes.keys()]
      .filter(route => !described.includes(route))
      .sort(),
  ).toEqual(['GET /', 'GET /app', 'GET /app/*', 'GET /live']);
});

describe.each(
  Object.entries(ROUTES).filter(([, [status]]) => status !== 'public'),
)('%s', (route, [status, body]) => {
  const [method, pattern] = route.split(' ');

  test('is refused with no token or a dead one', async () => {
    for (const caller of [server.anonymous, clientOf(server.url, 'dead')]) {
      expect(
        await caller.call(method, pathFor(account, pattern), body),
      ).toMatchObject({
        status: 401,
        body: {code: 'unauthorized'},
      });
    }
  });

  test(`gives a stranger ${status}, no secret and no say`, async () => {
    const stranger = await server.signUp();
    const before = await accountsData();
    const answer = await stranger.call(method, pathFor(account, pattern), body);

    expect(answer.status).toBe(status);
    for (const secret of [SECRET, account.sailor.email, `${BERTH.lon}`]) {
      expect(JSON.stringify(answer.body)).not.toContain(secret);
    }
    expect(await accountsData()).toBe(before);
    if (status === 404) {
      expect(answer.body).toEqual((await stranger.get('/nowhere')).body);
    }
  });
});
