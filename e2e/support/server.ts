import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

export const COMMAND = join(
  import.meta.dirname,
  '../../server/bin/sailtrack.js',
);

export interface RunningServer {
  /** The origin, with no path. */
  url: string;
  dataDir: string;
  pid: number;
  stop: () => Promise<void>;
}

/** Runs the built `sailtrack serve` on a free port, with a throw-away data folder. */
export const startServer = async (
  args: string[] = [],
  env: NodeJS.ProcessEnv = {},
): Promise<RunningServer> => {
  const dataDir = mkdtempSync(join(tmpdir(), 'sailtrack-'));
  const child = spawn(
    process.execPath,
    [COMMAND, 'serve', '--port', '0', '--data', dataDir, ...args],
    {
      env: {
        ...process.env,
        DATABASE_URL: '',
        SAILTRACK_RATE_LIMIT: 'off',
        ...env,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', printed => {
      const origin = /http:\/\/[\d.:]+/.exec(String(printed));
      if (origin) {
        resolve(origin[0]);
      }
    });
    void exited.then(() => reject(new Error('The server did not start.')));
  });

  const stop = async () => {
    child.kill();
    await exited;
    rmSync(dataDir, {recursive: true, force: true});
  };
  return {url, dataDir, pid: child.pid!, stop};
};
