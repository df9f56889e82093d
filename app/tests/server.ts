import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {serve} from '../../e2e/support/serve';
import buildConfig from '../build.config.json';
import {reachable} from './phone';

const COMMAND = join(__dirname, '../../server/bin/sailtrack.js');

/**
 * Runs the real, built server for this file's tests. The phone finds it at `address`, by default
 * the build's own, whichever port it has.
 */
export const serverForTests = ({
  address = buildConfig.serverUrl,
  env = {},
} = {}) => {
  const dataDir = mkdtempSync(join(tmpdir(), 'sailtrack-'));
  let child;

  const server = {
    address,
    dataDir,
    /** Where it really listens. */
    url: '',

    start: async () => {
      ({child, url: server.url} = await serve(
        COMMAND,
        ['--data', dataDir],
        env,
      ));
      reachable.set(address, server.url).set(server.url, server.url);
    },

    /** As `kill -9`. */
    kill: async () => {
      reachable.delete(address);
      if (reachable.delete(server.url)) {
        child.kill('SIGKILL');
        await once(child, 'exit');
      }
    },

    /** A request from outside the phone. */
    call: async (
      method,
      path,
      {token, body}: {token?: string; body?: object} = {},
    ) => {
      const reply = await fetch(server.url + path, {
        method,
        headers: {
          // A kept socket may be closed by the time that a busy test gets round to writing on it.
          connection: 'close',
          ...(token && {authorization: `Bearer ${token}`}),
          ...(body && {'content-type': 'application/json'}),
        },
        body: JSON.stringify(body),
      });
      return {
        status: reply.status,
        ...JSON.parse((await reply.text()) || '{}'),
      };
    },

    /** Makes an account, from outside the phone. */
    signUp: async (displayName = 'Ana Example') => {
      const credentials = {
        email: `${crypto.randomUUID()}@example.org`,
        password: 'fair winds and seas',
      };
      const {token, refreshToken, user} = await server.call(
        'POST',
        '/auth/email',
        {
          body: {...credentials, create: true, displayName},
        },
      );
      const call = (method, path, body?) =>
        server.call(method, path, {token, body});
      return {credentials, user, token, refreshToken, call};
    },
  };

  beforeAll(server.start);
  afterAll(async () => {
    await server.kill();
    rmSync(dataDir, {recursive: true, force: true});
  });
  return server;
};

export type Sailor = Awaited<
  ReturnType<ReturnType<typeof serverForTests>['signUp']>
>;
