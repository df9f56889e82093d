import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {
  exportJWK,
  exportPKCS8,
  generateKeyPair,
  jwtVerify,
  SignJWT,
} from 'jose';
import type {Config} from '../../src/config';

export const CLIENT_ID = 'org.example.sailtrack';

const ISSUERS = {
  apple: 'https://appleid.apple.com',
  google: 'https://accounts.google.com',
  facebook: 'https://www.facebook.com',
};

/** A local stand-in for Apple, Google and Facebook, written from their documentation. */
export const startProviders = async () => {
  const signing = await generateKeyPair('RS256');
  const developer = await generateKeyPair('ES256', {extractable: true});
  const state = {
    down: false,
    revoked: [] as string[],
    accessTokens: {} as Record<string, object>,
  };

  const answer = async (
    {pathname, searchParams}: URL,
    form: URLSearchParams,
  ) => {
    if (pathname === '/keys') {
      return {keys: [{...(await exportJWK(signing.publicKey)), kid: 'one'}]};
    }
    if (pathname === '/debug_token') {
      const isOurs = searchParams.get('access_token') === `${CLIENT_ID}|secret`;
      return {
        data: isOurs && state.accessTokens[searchParams.get('input_token')!],
      };
    }
    await jwtVerify(form.get('client_secret')!, developer.publicKey, {
      issuer: 'TEAM',
      subject: form.get('client_id')!,
      audience: ISSUERS.apple,
    });
    if (pathname === '/revoke') {
      state.revoked.push(form.get('token')!);
    }
    return {refresh_token: `token for ${form.get('code')}`};
  };

  const server = createServer(async (request, response) => {
    const form = new URLSearchParams(await text(request));
    const body = state.down
      ? null
      : await answer(new URL(request.url!, url), form).catch(() => null);
    response
      .writeHead(body ? 200 : state.down ? 503 : 400)
      .end(JSON.stringify(body ?? {}));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const common = {clientIds: [CLIENT_ID], keysUrl: `${url}/keys`, apiUrl: url};
  const privateKey = await exportPKCS8(developer.privateKey);
  const config: Partial<Config> = {
    apple: {...common, teamId: 'TEAM', keyId: 'KEY', privateKey},
    google: common,
    facebook: {...common, appSecret: 'secret'},
  };

  const idToken = (
    provider: keyof typeof ISSUERS,
    claims = {},
    key = signing.privateKey,
  ) =>
    new SignJWT({
      iss: ISSUERS[provider],
      aud: CLIENT_ID,
      sub: 'subject',
      exp: Math.floor(Date.now() / 1000) + 600,
      ...claims,
    })
      .setProtectedHeader({alg: 'RS256', kid: 'one'})
      .sign(key);

  return {config, state, idToken};
};
