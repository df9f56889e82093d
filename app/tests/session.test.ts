import omit from 'lodash/omit';
import {
  breakRequests,
  expireTokens,
  LOGIN_PAGE,
  loseReply,
  watchRequests,
} from './faults';
import {
  eventually,
  exampleSail,
  idle,
  launchServices,
  type Services,
} from './launchServices';
import {phone, setOnline, switchPhone} from './phone';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();
const clubServer = serverForTests({address: 'https://club.example.org'});

let ana: Sailor;
let app: Services;

beforeEach(async () => {
  switchPhone();
  ana = await server.signUp();
  app = await launchServices();
  await app.signIn(ana);
});

const status = () => app.select(app.selectSessionStatus);
const storedTokens = () => JSON.parse([...phone.keychain.values()][0]);

test('tokens live in the keychain alone, and outlast a relaunch', async () => {
  const {token, refreshToken} = storedTokens();
  const elsewhere = [
    ...phone.keyValues.values(),
    ...phone.files.values(),
  ].join();
  expect(elsewhere).toContain(ana.user.id);
  expect(elsewhere).not.toContain(token);
  expect(elsewhere).not.toContain(refreshToken);

  app = await launchServices();
  await app.refreshMe();
  expect(status()).toBe('signedIn');
});

test('calls in flight share one refresh', async () => {
  const {request} = require('../client');
  const account = app.select(app.selectAccount);
  expireTokens();
  const seen = watchRequests();

  const replies = await Promise.all(
    Array.from({length: 8}, () => request(account, {url: '/me'})),
  );
  expect(replies.map(({id}) => id)).toEqual(Array(8).fill(ana.user.id));
  expect(seen.filter(call => call === 'POST /auth/refresh')).toHaveLength(1);
});

test.each([
  ['whose reply is lost', loseReply],
  ['answered by a login page', () => LOGIN_PAGE],
  ['refused by a login page', () => ({...LOGIN_PAGE, status: 401})],
])('a refresh %s signs no one out', async (_, fault) => {
  expireTokens();
  const mend = breakRequests('POST /auth/refresh', fault);
  await expect(app.refreshMe()).rejects.toMatchObject({status: null});
  mend();

  app = await launchServices();
  await app.refreshMe();
  expect(status()).toBe('signedIn');
});

test('a session that the server ends leads to Sign-in, and the waiting sail goes up afterwards', async () => {
  await server.call('POST', '/auth/sign-out', {body: storedTokens()});
  const waiting = await app.saveSail(exampleSail());
  await eventually(() => expect(status()).toBe('mustSignIn'));
  expect(app.select(app.selectExpiredSession)).toMatchObject({
    email: ana.user.email,
  });
  expect(app.sails()).toEqual([]);

  await app.signIn(ana);
  expect(app.stateOf(waiting)).toBe('synced');
});

test('sign-out revokes the session on the server', async () => {
  const {token} = storedTokens();
  await app.signOut();
  expect(phone.keychain.size).toBe(0);
  expect((await server.call('GET', '/me', {token})).status).toBe(401);
});

test('a sign-out made offline is revoked later, also under another account and past a login page', async () => {
  const {token} = storedTokens();
  const statusOnServer = async () =>
    (await server.call('GET', '/me', {token})).status;
  setOnline(false);
  await app.signOut();

  const mend = breakRequests('POST /auth/sign-out', () => LOGIN_PAGE);
  setOnline(true);
  await app.signIn(await server.signUp('Bo Example'));
  expect(await statusOnServer()).toBe(200);

  mend();
  app = await launchServices();
  await eventually(async () => expect(await statusOnServer()).toBe(401));
  await idle();
  expect([...phone.keychain.keys()]).toEqual(['sailtrack.session']);
  await app.refreshMe();
  expect(status()).toBe('signedIn');
});

test('a reinstall does not bring back the session that iOS keeps', async () => {
  phone.keyValues.clear();
  app = await launchServices();
  await idle();
  expect(status()).toBe('mustSignIn');
  expect(phone.keychain.size).toBe(0);
});

test('another account or server neither sees nor gets a sail that is not uploaded', async () => {
  setOnline(false);
  const waiting = await app.saveSail(exampleSail());
  await app.signOut();
  setOnline(true);
  const seen = watchRequests();

  await app.signIn(await server.signUp('Bo Example'));
  expect(app.sails()).toEqual([]);
  await app.signOut();

  await app.chooseServer(clubServer.address);
  await app.signInWithEmail({
    ...ana.credentials,
    create: true,
    displayName: 'Ana',
  });
  await idle();
  expect(app.sails()).toEqual([]);
  await app.signOut();
  expect(seen.join()).not.toContain(waiting.id);

  await app.chooseServer(server.address);
  await app.signIn(ana);
  expect(app.sails()).toMatchObject([{id: waiting.id, uploaded: true}]);
});

test('an address is taken only when our server answers there', async () => {
  await app.signOut();
  await expect(
    app.chooseServer('https://typo.example.org'),
  ).rejects.toMatchObject({code: 'unreachable'});
  breakRequests('GET /auth/options', () => LOGIN_PAGE);
  await expect(app.chooseServer(clubServer.address)).rejects.toMatchObject({
    code: 'unconfirmed',
  });
  expect(app.select(app.selectServerUrl)).toBe(server.address);
});

test.each([
  [' Sail.Example.org ', 'https://sail.example.org'],
  ['https://sail.example.org:443/app/feed?x', 'https://sail.example.org'],
  ['HTTP://192.168.1.5:8080/', 'http://192.168.1.5:8080'],
  ['sail.example.org@other.example', null],
  ['ftp://sail.example.org', null],
  ['', null],
])('the address “%s” reads as %s', (typed, url) => {
  expect(app.serverUrlOf(typed)).toBe(url);
});

describe('preferences', () => {
  const preferences = () => app.select(app.selectPreferences);
  const prefer = changes => app.changePreferences(changes);

  test('follow the account to a second phone, which keeps only choices that the account has not made', async () => {
    await prefer({units: 'metric'});
    await idle();

    switchPhone();
    app = await launchServices();
    await prefer({units: 'imperial', language: 'pl'});
    await app.signIn(ana);
    expect(preferences()).toMatchObject({units: 'metric', language: 'pl'});
    expect(await ana.call('GET', '/me')).toMatchObject({
      units: 'metric',
      language: 'pl',
    });
  });

  test('changed offline, they wait through a relaunch and yield to a later change', async () => {
    setOnline(false);
    await prefer({units: 'metric', bowOffsetM: 3});
    await idle();
    app = await launchServices();
    expect(preferences()).toMatchObject({units: 'metric', bowOffsetM: 3});

    await ana.call('PATCH', '/me', {units: 'imperial'});
    setOnline(true);
    await idle();
    expect(preferences()).toMatchObject({units: 'imperial', bowOffsetM: 3});
  });
});

describe('the next sailor', () => {
  const CHOICES = {
    language: 'pl',
    units: 'metric',
    nightMode: 'on',
    startAssistEnabled: true,
    bowOffsetM: 3,
  } as const;

  /** All that the store holds, but for the connection and who is signed in. */
  const held = () =>
    omit(app.store.getState(), 'session', 'network', 'api', 'replies');

  const sailAsAna = async () => {
    await app.changePreferences(CHOICES);
    const place = {lat: 38.68, lon: -9.42};
    require('../services/start/setup').changeSetup({
      pin: place,
      windFromDeg: 350,
      countdown: {key: 'a', gunMs: Date.now() + 60_000, running: true},
    });
    app.store.dispatch(require('../store/lastPosition').positionSeen(place));
    app.store.dispatch(
      require('../store/gps').gpsChanged({tripNm: 4, latest: {fix: place}}),
    );
    app.store.dispatch(app.boatChosen('a-boat'));
    await app.saveSail(exampleSail());
    await idle();
  };

  const expire = async () => {
    await server.call('POST', '/auth/sign-out', {body: storedTokens()});
    await app.refreshMe().catch(() => {});
  };

  test.each([
    ['a sign-out', () => app.signOut()],
    ['an expired session', expire],
  ])('inherits nothing after %s', async (_, end) => {
    const bo = await server.signUp('Bo Example');
    const anasPhone = switchPhone();
    app = await launchServices();
    await app.signIn(bo);
    const onHisOwnPhone = held();

    switchPhone(anasPhone);
    app = await launchServices();
    await sailAsAna();
    await end();
    await app.signIn(bo);
    expect(held()).toEqual(onHisOwnPhone);
    expect(JSON.stringify(app.store.getState())).not.toContain(ana.user.id);
    expect(await bo.call('GET', '/me')).toMatchObject(app.DEFAULT_PREFERENCES);
    expect(await ana.call('GET', '/me')).toMatchObject(CHOICES);
  });

  test('keeps the start, if it is the one whose session expired', async () => {
    await sailAsAna();
    const {start} = held();
    await expire();
    await app.signIn(ana);
    expect(held().start).toEqual(start);
  });
});
