import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {PassThrough} from 'node:stream';
import {HOUR_MS} from '@sailtrack/core/time';
import pg from 'pg';
import {afterAll, beforeAll, inject} from 'vitest';
import {buildApp} from '../../src/app';
import {type Config, readConfig} from '../../src/config';
import {clientOf, signUpAt} from './client';

export const onPostgres = inject('database') === 'postgres';

export const temporaryDir = () => mkdtemp(join(tmpdir(), 'sailtrack-test-'));

const newPostgresDatabase = async () => {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = await new pg.Client(inject('postgresUrl')).connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return `${inject('postgresUrl')}/${name}`;
};

/** An empty data folder and, where the tests run on PostgreSQL, an empty database. */
export const emptyStorage = async () => ({
  dataDir: await temporaryDir(),
  databaseUrl: onPostgres ? await newPostgresDatabase() : undefined,
});

/** A real server on a free port. Given another's `config`, it shares that one's data. */
export const startServer = async (overrides: Partial<Config> = {}) => {
  const config: Config = {
    ...readConfig('', {SAILTRACK_RATE_LIMIT: 'off'}),
    // No work in the background, unless a test asks for it.
    rebuildDelayMs: HOUR_MS,
    live: {broadcastEveryMs: 20, checkEveryMs: 100},
    ...(!overrides.dataDir && (await emptyStorage())),
    ...overrides,
  };
  const logLines: string[] = [];
  const log = new PassThrough().on('data', line => {
    logLines.push(`${line}`);
    if (`${line}`.includes('internal_error')) {
      console.error(`${line}`);
    }
  });
  const app = await buildApp(config, log);
  const url = await app.listen({port: 0, host: '127.0.0.1'});
  return {
    app,
    ctx: app.ctx,
    db: app.ctx.db,
    config,
    url,
    logLines,
    anonymous: clientOf(url),
    signUp: (displayName?: string) => signUpAt(url, displayName),
    /** Keeps the data, for a restart. */
    stop: () => app.close(),
    remove: async () => {
      await app.close();
      await rm(config.dataDir, {recursive: true, force: true});
    },
  };
};

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** One server for the tests of a file or a `describe`, ready once they run. */
export const serverForTests = (
  overrides?: Partial<Config> | (() => Promise<Partial<Config>>),
) => {
  const server = {} as TestServer;
  beforeAll(async () => {
    const config =
      typeof overrides === 'function' ? await overrides() : overrides;
    Object.assign(server, await startServer(config));
  });
  afterAll(() => server.remove());
  return server;
};
