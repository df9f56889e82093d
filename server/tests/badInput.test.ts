import {beforeAll, expect, test} from 'vitest';
import {ROUTES} from './routeTable';
import {
  type FullAccount,
  pathFor,
  signUpFullAccount,
} from './support/fullAccount';
import {publish} from './support/posts';
import type {ApiDescription} from './support/replies';
import {uploadSail} from './support/sails';
import {serverForTests} from './support/server';

const TEXTS = [
  "'; drop table users; --",
  '%_\\',
  'nul\0',
  'half \ud83d',
  '\u202e<b>',
  '../../sailtrack.db',
  'a\r\nBcc: b@example.org\u001b[2J',
  'x'.repeat(6000),
];
const VALUES = [...TEXTS, null, -1, 1e308, [[]], {toString: 1}];

const server = serverForTests();

let account: FullAccount;
beforeAll(async () => {
  account = await signUpFullAccount(server);
});

const fieldsOf = (method: string, pattern: string) => {
  const {paths} = server.app.swagger() as ApiDescription;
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

type Call = [method: string, path: string, body?: object];

const callsWithOddValues = (route: string): Call[] => {
  const [method, pattern] = route.split(' ');
  const path = pathFor(account, pattern);
  const {query, body} = fieldsOf(method, pattern);
  return [
    ...(pattern.match(/:\w+|\*/g) ?? []).flatMap(part =>
      TEXTS.map((text): Call => [
        method,
        pathFor(
          account,
          pattern.replace(part, encodeURIComponent(`${Buffer.from(text)}`)),
        ),
      ]),
    ),
    ...query.flatMap(name =>
      TEXTS.map((text): Call => [
        method,
        `${path}?${new URLSearchParams({[name]: text})}`,
      ]),
    ),
    ...body.flatMap(name =>
      VALUES.map((value): Call => [
        method,
        path,
        {...ROUTES[route][1], [name]: value},
      ]),
    ),
  ];
};

test('any value in any field of any route is taken or refused, and never fails the server', async () => {
  const calls = Object.keys(ROUTES).flatMap(callsWithOddValues);
  const failed = [];
  for (const call of calls) {
    if ((await account.sailor.call(...call)).status >= 500) {
      failed.push(call);
    }
  }

  expect(calls.length).toBeGreaterThan(1000);
  expect(failed).toEqual([]);
  expect((await account.sailor.get('/me/export')).status).toBe(200);
  expect((await account.friend.get('/feed')).status).toBe(200);
}, 180_000);

test.each([
  "'; drop table users; --",
  '<img src=x>',
  '../..\\%_',
  '\u202eשלום ⛵',
])('the text %j comes back as it was typed', async text => {
  const sailor = await server.signUp(text);
  await publish(sailor, {
    text,
    sailId: await uploadSail(sailor, {title: text}),
  });

  expect((await sailor.get('/feed')).body.items).toMatchObject([
    {text, author: {displayName: text}, sail: {title: text}},
  ]);
});
