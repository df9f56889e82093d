import {execSync} from 'node:child_process';
import {join} from 'node:path';

/** Builds the server and the web app, so that nothing runs against a stale copy. */
export default function build(): void {
  execSync('npm run --silent build', {
    cwd: join(import.meta.dirname, '../..'),
    stdio: 'inherit',
  });
}
