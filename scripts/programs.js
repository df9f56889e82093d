import {spawnSync} from 'node:child_process';
import {run} from './setup.js';

/** Debian's name for each program that the tests need, and how to tell that it is there. */
const PROGRAMS = {
  // With the fonts that the screens were laid out and measured in.
  'chromium fonts-roboto-unhinted fonts-noto-core':
    'test -n "$CHROMIUM_PATH" || command -v chromium',
  postgresql: 'ls /usr/lib/postgresql/*/bin/initdb || command -v initdb',
  'gdal-bin': 'command -v ogr2ogr',
};

const succeeds = commandLine =>
  spawnSync(commandLine, {shell: true}).status === 0;

export const installPrograms = () => {
  const missing = Object.keys(PROGRAMS)
    .filter(name => !succeeds(PROGRAMS[name]))
    .join(' ');
  if (!missing) {
    return;
  }
  const sudo = process.getuid?.() === 0 ? '' : 'sudo -n ';
  if (!succeeds(`${sudo}apt-get --version`)) {
    console.error(
      `The tests need ${missing}: on Debian, run "sudo apt-get install ${missing}"; CHROMIUM_PATH can name another Chrome.`,
    );
    process.exit(1);
  }
  run(`${sudo}apt-get update -qq`);
  run(
    `${sudo}env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends ${missing}`,
  );
};
