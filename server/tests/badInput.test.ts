import {beforeAll, expect, test} from 'vitest';
import {ROUTES} from './routeTable';
import {serverForTests} from './support/server';
import {pathFor, signUpVeteran} from './support/veteran';

const TEXTS = [
  "'; drop table users; --",
  '%_\\',
  'nul\0',
  'half \ud83d',
  '\u202e<b>',
  'x'.repeat(6000),
];
const VALUES = [...TEXTS, null, -1, 1e308, [[]], {toString: 1}];

const server = serverForTests();

let veteran;
beforeAll(async () => {
  veteran = await signUpVeteran(server);
});

const fieldsOf = (method: string, pattern: string) => {
  const {paths} = server.app.swagger();
  const {parameters = [], requestBody} =
    paths[pattern.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()] ?? {};
  return {
    query: parameters
      .filter(parameter => parameter.in === 'query')
      .map(({name}) => name),
    body: Object.keys(
      requestBody?.content['application/json']?.schema.properties ?? {},
    ),
  };
};

const callsWithOddValues = (route: string) => {
  const [method, pattern] = route.split(' ');
  const path = pathFor(veteran, pattern);
  const {query, body} = fieldsOf(method, pattern);
  return [
    ...query.flatMap(name =>
      TEXTS.map(text => [
        method,
        `${path}?${new URLSearchParams({[name]: text})}`,
      ]),
    ),
    ...body.flatMap(name =>
      VALUES.map(value => [method, path, {...ROUTES[route][1], [name]: value}]),
    ),
  ];
};

test('any value in any field of any route is taken or refused, and never fails the server', async () => {
  const calls = Object.keys(ROUTES).flatMap(callsWithOddValues);
  const failed = [];
  for (const call of calls) {
    if ((await veteran.sailor.call(...call)).status >= 500) {
      failed.push(call);
    }
  }

  expect(calls.length).toBeGreaterThan(1000);
  expect(failed).toEqual([]);
  expect((await veteran.sailor.get('/me/export')).status).toBe(200);
  expect((await veteran.friend.get('/feed')).status).toBe(200);
});
