import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';

/** Runs `sailtrack serve` on a free port. Resolves once it listens, with its origin. */
export const serve = async (
  command: string,
  args: string[],
  env: NodeJS.ProcessEnv,
) => {
  const child = spawn(
    process.execPath,
    [command, 'serve', '--port', '0', ...args],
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
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', () => reject(new Error('The server did not start.')));
    createInterface(child.stdout).on('line', line => {
      const [origin] = /http:\/\/[\d.:]+/.exec(line) ?? [];
      if (origin) {
        resolve(origin);
      }
    });
  });
  return {child, url};
};
