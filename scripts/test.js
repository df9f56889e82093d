import {installPrograms} from './programs.js';
import {installPackages, run} from './setup.js';

const STEPS = [
  'lint',
  'types',
  'build',
  'test:core',
  'test:server',
  'test:phone',
  'check:native',
  'test:browser',
];

installPackages();
installPrograms();

for (const step of STEPS) {
  const startMs = Date.now();
  run(`npm run --silent ${step}`);
  console.log(`✓ ${step} (${Math.round((Date.now() - startMs) / 1000)} s)`);
}
