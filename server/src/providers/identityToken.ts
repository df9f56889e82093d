import {SECOND_MS} from '@sailtrack/core/time';
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import {ApiError} from '../errors';

/** Who a provider says the caller is. */
export interface Identity {
  subject: string;
  clientId: string;
  name?: string;
  revocationToken?: string;
}

export const badToken = () =>
  new ApiError(
    'bad_provider_token',
    'The provider did not issue that token for this app and sign-in.',
  );

const unreachable = () =>
  new ApiError(
    'provider_unreachable',
    'The provider cannot be reached. Try again shortly.',
  );

const TIMEOUT_MS = 10 * SECOND_MS;
const CLOCK_TOLERANCE_S = 30;

export const callProvider = async (
  url: string,
  form?: Record<string, string>,
) => {
  const response = await fetch(url, {
    ...(form && {method: 'POST', body: new URLSearchParams(form)}),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => null);
  if (!response || response.status >= 500) {
    throw unreachable();
  }
  return response;
};

/** Gives the function that checks an OpenID token's signature, issuer, audience, expiry and nonce. */
export const createTokenVerifier = (
  {keysUrl, clientIds}: {keysUrl: string; clientIds: string[]},
  issuer: string[],
) => {
  const publishedKeys = createRemoteJWKSet(new URL(keysUrl));
  const keyFor: JWTVerifyGetKey = (header, token) =>
    publishedKeys(header, token).catch(error => {
      throw error instanceof errors.JWKSNoMatchingKey ? error : unreachable();
    });

  return async (
    token: string,
    nonce: string | undefined,
  ): Promise<Identity> => {
    const {payload} = await jwtVerify<{nonce?: string; name?: string}>(
      token,
      keyFor,
      {
        issuer,
        audience: clientIds,
        algorithms: ['RS256', 'ES256'],
        requiredClaims: ['exp'],
        clockTolerance: CLOCK_TOLERANCE_S,
      },
    ).catch(error => {
      throw error instanceof ApiError ? error : badToken();
    });
    const clientId = clientIds.find(id => [payload.aud].flat().includes(id));
    if (!payload.sub || !clientId || (nonce && payload.nonce !== nonce)) {
      throw badToken();
    }
    return {subject: payload.sub, clientId, name: payload.name};
  };
};
