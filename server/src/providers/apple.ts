import type {ProviderSignIn} from '@sailtrack/core/api/accounts';
import {importPKCS8, SignJWT} from 'jose';
import type {Config} from '../config';
import {sha256Hex} from '../secrets';
import {
  badToken,
  callProvider,
  createTokenVerifier,
  type Identity,
} from './identityToken';

const ISSUER = 'https://appleid.apple.com';

type Apple = Config['apple'];

const callApple = async (
  apple: Apple,
  path: string,
  clientId: string,
  form: Record<string, string>,
) => {
  const secret = await new SignJWT()
    .setProtectedHeader({alg: 'ES256', kid: apple.keyId})
    .setIssuer(apple.teamId)
    .setSubject(clientId)
    .setAudience(ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(apple.privateKey, 'ES256'));
  return callProvider(`${apple.apiUrl}/${path}`, {
    ...form,
    client_id: clientId,
    client_secret: secret,
  });
};

const exchangeCode = async (apple: Apple, clientId: string, code: string) => {
  const response = await callApple(apple, 'token', clientId, {
    code,
    grant_type: 'authorization_code',
  });
  return ((await response.json()) as {refresh_token?: string}).refresh_token;
};

export const revokeAppleToken = async (
  apple: Apple,
  clientId: string,
  token: string,
) => {
  const {ok, status} = await callApple(apple, 'revoke', clientId, {
    token,
    token_type_hint: 'refresh_token',
  });
  if (!ok) {
    throw new Error(`Apple refused to revoke a token (${status}).`);
  }
};

export const createAppleVerifier = (apple: Apple) => {
  const verify = createTokenVerifier(apple, [ISSUER]);
  return async (signIn: ProviderSignIn): Promise<Identity> => {
    const {idToken, nonce, authorizationCode} = signIn;
    if (!nonce) {
      throw badToken();
    }
    // The phone's library sends Apple the nonce's digest.
    const identity = await verify(idToken, sha256Hex(nonce));
    // A code works once, so a repeated sign-in gets no token here, and keeps the earlier one.
    const revocationToken =
      authorizationCode &&
      (await exchangeCode(apple, identity.clientId, authorizationCode));
    return {...identity, revocationToken};
  };
};
