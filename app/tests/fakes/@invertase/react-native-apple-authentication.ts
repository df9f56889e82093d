import {createHash} from 'node:crypto';
import {providerSheet} from '../../providers';

const sheet = providerSheet();

/** The library hashes the nonce on its way to Apple. */
const tokenFor = async (nonce, cancelled) => {
  const token = await sheet(createHash('sha256').update(nonce).digest('hex'));
  if (!token) {
    throw cancelled;
  }
  return token;
};

export const appleAuth = {
  Operation: {LOGIN: 1},
  Scope: {FULL_NAME: 1},
  Error: {CANCELED: '1001'},
  performRequest: async ({nonce}) => ({
    identityToken: await tokenFor(nonce, {code: '1001'}),
    authorizationCode: 'example-code',
    fullName: {givenName: 'Ana', familyName: 'Example'},
  }),
};

let configured;

export const appleAuthAndroid = {
  ResponseType: {ALL: 'ALL'},
  Scope: {NAME: 'NAME'},
  Error: {SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR'},
  configure: options => (configured = options),
  signIn: async () => ({
    id_token: await tokenFor(
      configured.nonce,
      new Error('E_SIGNIN_CANCELLED_ERROR'),
    ),
    code: 'example-code',
    user: {name: {firstName: 'Ana', lastName: 'Example'}},
  }),
};
