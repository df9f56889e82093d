import type {ProviderSignIn} from '@sailtrack/core/api/accounts';
import type {Config} from '../config';
import {createTokenVerifier} from './identityToken';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export const createGoogleVerifier = (google: Config['google']) => {
  const verify = createTokenVerifier(google, ISSUERS);
  // The phone's library cannot set a nonce, though on iOS Google's SDK adds one that it keeps to itself.
  return ({idToken, nonce}: ProviderSignIn) => verify(idToken, nonce);
};
