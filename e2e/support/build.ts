import {execSync} from 'node:child_process';
import {join} from 'node:path';

const runScript = (name: string) =>
  void execSync(`npm run --silent ${name}`, {
    cwd: join(import.meta.dirname, '../..'),
    stdio: 'inherit',
  });

export const buildServer = (): void => runScript('build:server');

/** Builds the server and the web app, so that nothing runs against a stale copy. `npm test` has built them already. */
export default function build(): void {
  if (!process.env.SAILTRACK_SKIP_BUILD) {
    runScript('build');
  }
}
