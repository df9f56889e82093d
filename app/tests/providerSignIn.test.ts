import {createHash} from 'node:crypto';
import {providerSignInSchema} from '@sailtrack/core/api/accounts';
import {breakRequests, reply, watchRequests} from './faults';
import {launchServices} from './launchServices';
import {switchPhone} from './phone';
import {answerProvider} from './providers';
import {serverForTests} from './server';

// What the phone hands over. The server's own tests check such tokens against a local key server.

const server = serverForTests();

jest.mock('../build.config.json', () => ({
  ...jest.requireActual('../build.config.json'),
  googleWebClientId: 'example-web-client',
}));

let mockPlatform;
jest.mock('react-native', () => {
  const real = jest.requireActual('react-native');
  real.Platform.OS = mockPlatform;
  return real;
});

const launchOn = platform => {
  mockPlatform = platform;
  switchPhone();
  return launchServices();
};

const sha256 = text => createHash('sha256').update(text).digest('hex');
const hashed = ({nonce}) => `token for ${sha256(nonce)}`;
const plain = ({nonce}) => `token for ${nonce}`;
const unbound = () => 'token for undefined';

test.each([
  [
    'apple',
    'ios',
    hashed,
    {authorizationCode: 'example-code', displayName: 'Ana Example'},
  ],
  [
    'apple',
    'android',
    hashed,
    {authorizationCode: 'example-code', displayName: 'Ana Example'},
  ],
  ['google', 'ios', unbound, {}],
  ['google', 'android', unbound, {}],
  ['facebook', 'ios', plain, {nonce: expect.any(String)}],
  ['facebook', 'android', unbound, {}],
] as const)(
  '%s on %s: backing out sends nothing, and a token goes with its nonce',
  async (provider, platform, tokenOf, extras) => {
    const app = await launchOn(platform);
    const seen = watchRequests();
    await app.signInWithProvider(provider);
    expect(seen).toEqual([]);

    const {credentials} = await server.signUp();
    const session = await server.call('POST', '/auth/email', {
      body: credentials,
    });
    let sent;
    breakRequests('POST /auth/token', (_, {data}) => {
      sent = providerSignInSchema.parse(JSON.parse(data));
      return reply(200, session);
    });
    answerProvider(nonce => `token for ${nonce}`);
    await app.signInWithProvider(provider);

    expect(sent).toMatchObject({provider, idToken: tokenOf(sent), ...extras});
    expect(app.select(app.selectUserId)).toBe(session.user.id);
  },
);

test('a provider’s token never goes to a typed server', async () => {
  const app = await launchOn('ios');
  app.store.dispatch(app.serverChosen('https://club.example.org'));
  const sentTo: string[] = [];
  breakRequests('POST', (send, {url}) => sentTo.push(url) && send());
  answerProvider(() => 'token');

  await expect(app.signInWithProvider('google')).rejects.toMatchObject({
    code: 'provider_not_set_up',
  });
  expect(sentTo).toEqual([`${server.address}/auth/token`]);
});
