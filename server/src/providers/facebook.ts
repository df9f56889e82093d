import type {ProviderSignIn} from '@sailtrack/core/api/accounts';
import type {Config} from '../config';
import {
  badToken,
  callProvider,
  createTokenVerifier,
  type Identity,
} from './identityToken';

const ISSUERS = ['https://www.facebook.com', 'https://facebook.com'];

type Facebook = Config['facebook'];

interface TokenReport {
  data?: {is_valid?: boolean; app_id?: string; user_id?: string};
}

const inspectAccessToken = async (
  {clientIds: [appId], appSecret, apiUrl}: Facebook,
  token: string,
): Promise<Identity> => {
  const query = new URLSearchParams({
    input_token: token,
    access_token: `${appId}|${appSecret}`,
  });
  const response = await callProvider(`${apiUrl}/debug_token?${query}`);
  const {data} = (await response.json()) as TokenReport;
  if (!data?.is_valid || data.app_id !== appId || !data.user_id) {
    throw badToken();
  }
  return {subject: data.user_id, clientId: appId};
};

/** iOS's Limited Login gives an OpenID token; Android gives an access token, with no dots in it. */
export const createFacebookVerifier = (facebook: Facebook) => {
  const verify = createTokenVerifier(facebook, ISSUERS);
  return async ({idToken, nonce}: ProviderSignIn) => {
    if (!idToken.includes('.')) {
      return inspectAccessToken(facebook, idToken);
    }
    if (!nonce) {
      throw badToken();
    }
    return verify(idToken, nonce);
  };
};
