import {expect, test} from 'vitest';
import {ok} from './support/client';
import {serverForTests} from './support/server';

const server = serverForTests();

const HOME = {lat: 38.69, lon: -9.42};

test('a new account has no zone, and the start assistant off', async () => {
  const sailor = await server.signUp('Zé');
  expect(await ok(sailor.get('/me'))).toMatchObject({
    displayName: 'Zé',
    privacyCenter: null,
    startAssistEnabled: false,
    approveFollowers: false,
    matchPublicSails: false,
  });
});

test('settings are kept, and a change leaves the other fields alone', async () => {
  const sailor = await server.signUp();
  const settings = {
    language: 'pl',
    units: 'metric',
    nightMode: 'on',
    startAssistEnabled: true,
    bowOffsetM: 2.5,
    privacyCenter: HOME,
    privacyRadiusM: 750,
    approveFollowers: true,
    matchPublicSails: true,
  };
  await ok(sailor.patch('/me', settings));
  await ok(sailor.patch('/me', {displayName: 'Łukasz'}));

  expect(await ok(sailor.get('/me'))).toMatchObject({
    ...settings,
    displayName: 'Łukasz',
  });
});

test("no change moves the zone's secret offset", async () => {
  const [sailor, other] = [await server.signUp(), await server.signUp()];
  const {privacyOffset} = await ok(sailor.get('/me'));
  for (const change of [
    {privacyCenter: HOME},
    {privacyRadiusM: 1000},
    {privacyCenter: null},
    {privacyOffset: {eastM: 0, northM: 0}},
  ]) {
    expect((await ok(sailor.patch('/me', change))).privacyOffset).toEqual(
      privacyOffset,
    );
  }
  expect((await ok(other.get('/me'))).privacyOffset).not.toEqual(privacyOffset);
});

test('a late retry does not take away a zone that was set since', async () => {
  const sailor = await server.signUp();
  const changedAt = new Date(Date.now() - 1000).toISOString();
  await ok(sailor.patch('/me', {privacyCenter: HOME}));

  expect(
    await ok(sailor.patch('/me', {privacyCenter: null, changedAt})),
  ).toMatchObject({privacyCenter: HOME});
});

test('changes made at the same moment to different fields all hold', async () => {
  const sailor = await server.signUp();
  const changes = [
    {privacyCenter: HOME},
    {privacyRadiusM: 900},
    {approveFollowers: true},
  ];
  await Promise.all(changes.map(change => ok(sailor.patch('/me', change))));

  expect(await ok(sailor.get('/me'))).toMatchObject(
    Object.assign({}, ...changes),
  );
});

test.each([
  {privacyRadiusM: 199},
  {privacyRadiusM: 2001},
  {privacyCenter: {lat: 91, lon: 0}},
  {bowOffsetM: 31},
  {language: 'de'},
  {displayName: 'half a pair \ud83d'},
  {changedAt: 'yesterday'},
])('%j is refused, naming the field', async change => {
  const sailor = await server.signUp();
  expect(await sailor.patch('/me', change)).toMatchObject({
    status: 400,
    body: {message: expect.stringContaining(Object.keys(change)[0])},
  });
});
