import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, readdirSync} from 'node:fs';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {type AddressInfo, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

const exec = promisify(execFile);
const DEBIAN_HOME = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
const postgresProgram = (name: string) => {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  const newest = Math.max(...versions.map(Number));
  return versions.length ? join(DEBIAN_HOME, `${newest}`, 'bin', name) : name;
};

/** PostgreSQL refuses to run as root. */
const unprivilegedUser = async () => {
  if (process.getuid?.() !== 0) {
    return undefined;
  }
  const idOf = async (flag: string) =>
    Number((await exec('id', [flag, 'nobody'])).stdout);
  return {uid: await idOf('-u'), gid: await idOf('-g')};
};

const freePort = async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
};

/** A throw-away PostgreSQL server, from the system's package. */
export const startPostgres = async () => {
  const dir = await mkdtemp(join(tmpdir(), 'sailtrack-postgres-'));
  const user = await unprivilegedUser();
  if (user) {
    await chown(dir, user.uid, user.gid);
  }
  const run = (program: string, ...args: string[]) =>
    exec(postgresProgram(program), ['-D', dir, ...args], {...user, cwd: dir});
  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -k ${dir} -c fsync=off`;
  const start = () => run('pg_ctl', 'start', '-l', 'log', '-o', settings);
  const stop = () => run('pg_ctl', 'stop', '-m', 'fast');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '-N');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}`,
    start,
    stop,
    remove: async () => {
      await stop();
      await rm(dir, {recursive: true});
    },
  };
};
