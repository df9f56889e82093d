import {installPrograms} from './programs.js';
import {installPackages, run} from './setup.js';

/** The longest first, so that the short ones fill the gaps. */
const STEPS = [
  'test:browser',
  'test:phone',
  'test:server',
  'check:native',
  'test:core',
  'lint',
  'types',
];

installPackages();
installPrograms();
run('npm run --silent build');
run(
  `npx concurrently --group --timings --max-processes 100% ${STEPS.map(step => `npm:${step}`).join(' ')}`,
  {SAILTRACK_SKIP_BUILD: '1'},
);
