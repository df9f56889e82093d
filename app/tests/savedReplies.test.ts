import {breakRequests, LOGIN_PAGE} from './faults';
import {
  exampleSail,
  idle,
  launchServices,
  type Services,
} from './launchServices';
import {phone, setOnline, switchPhone} from './phone';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();

let ana: Sailor;
let bo: Sailor;
let app: Services;
let sailId;

beforeEach(async () => {
  switchPhone();
  [ana, bo] = await Promise.all([server.signUp(), server.signUp('Bo Example')]);
  sailId = crypto.randomUUID();
  await bo.call(
    'PUT',
    `/sails/${sailId}`,
    exampleSail({title: 'Bo’s sail', visibility: 'public'}),
  );
  app = await launchServices();
  await app.signIn(ana);
});

/** As a screen would, on a fresh launch. */
const query = async (params?) => {
  app = await launchServices();
  const {endpoints} = require('../store/api').api.injectEndpoints({
    endpoints: build => ({
      example: build.query({
        query: () => ({url: `/sails/${sailId}`, params}),
        extraOptions: {offline: true},
      }),
    }),
  });
  const result = await app.store.dispatch(endpoints.example.initiate());
  await idle();
  return result;
};

const onDisk = () => [...phone.files.values()].join().includes('Bo’s sail');
const withdraw = () =>
  bo.call('PATCH', `/sails/${sailId}`, {visibility: 'private'});

test.each([
  ['offline', () => setOnline(false)],
  ['behind a login page', () => breakRequests('GET', () => LOGIN_PAGE)],
])('%s, a query gives its last reply, marked as saved', async (_, cutOff) => {
  expect((await query()).data.savedAt).toBeUndefined();
  cutOff();
  expect((await query()).data).toMatchObject({
    title: 'Bo’s sail',
    savedAt: expect.any(String),
  });
});

test('what the server withdraws leaves the disk', async () => {
  await query();
  expect(onDisk()).toBe(true);
  await withdraw();
  expect((await query()).error).toEqual({code: 'not_found', status: 404});
  expect(onDisk()).toBe(false);
});

test('a fresh first page drops the later ones', async () => {
  await query({cursor: 'second'});
  await query();
  setOnline(false);
  expect((await query({cursor: 'second'})).error.code).toBe('unreachable');
});

test('sign-out drops every saved reply, also one on its way', async () => {
  await query();
  breakRequests('GET /sails', async send => {
    const reply = await send();
    await app.signOut();
    return reply;
  });
  await query();
  expect(onDisk()).toBe(false);
});

test('another’s sail is analysed here, never stored, and gone once withdrawn', async () => {
  const {result, waitFor, act} = app.renderHook(() => app.useSail(sailId));
  await waitFor(() => expect(result.current.analysed.tacks).toBe(2));
  expect(result.current.entry).toBeNull();
  expect(onDisk()).toBe(false);

  await withdraw();
  act(result.current.reload);
  await waitFor(() =>
    expect(result.current).toMatchObject({
      sail: null,
      track: null,
      analysed: null,
      error: {code: 'not_found'},
    }),
  );
});
