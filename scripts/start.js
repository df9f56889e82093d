import {installPackages, run} from './setup.js';

const WATCH_EVERY_MS = 250;
const shellPid = process.ppid;

installPackages();
run('npm run --silent build');

// npm passes a signal to the shell that it runs this in, and Debian's ends without passing it on.
const watch = setInterval(() => {
  if (process.ppid !== shellPid) {
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }
}, WATCH_EVERY_MS).unref();

process.argv.splice(2, 0, 'serve');
await import('../server/bin/sailtrack.js');
