import {installPackages, run} from './setup.js';

installPackages();
run('npm run --silent build');

process.argv.splice(2, 0, 'serve');
await import('../server/bin/sailtrack.js');
