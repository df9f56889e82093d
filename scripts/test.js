import {exec} from 'node:child_process';
import {setPriority} from 'node:os';
import {installPrograms} from './programs.js';
import {installPackages, ROOT, run} from './setup.js';

const STEPS = [
  'lint',
  'types',
  'build',
  'test:core',
  'test:server',
  'test:phone',
  'test:browser',
];
const LOWEST_PRIORITY = 19;

installPackages();
installPrograms();

// Bundling is long and waits for nothing, so it takes the processor time that the tests leave.
const nativeCheck = exec(
  'npm run --silent check:native',
  {cwd: ROOT},
  (error, printed, complaints) => {
    console.log(`${printed}${complaints}${error ? '✗' : '✓'} check:native`);
    process.exitCode = error ? 1 : 0;
  },
);
setPriority(nativeCheck.pid, LOWEST_PRIORITY);

for (const step of STEPS) {
  const startMs = Date.now();
  run(`npm run --silent ${step}`);
  console.log(`✓ ${step} (${Math.round((Date.now() - startMs) / 1000)} s)`);
}
