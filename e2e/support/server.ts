import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {serve} from './serve';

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
  const {child, url} = await serve(COMMAND, ['--data', dataDir, ...args], env);
  const exited = once(child, 'exit');
  const stop = async () => {
    child.kill();
    await exited;
    rmSync(dataDir, {recursive: true, force: true});
  };
  return {url, dataDir, pid: child.pid!, stop};
};
