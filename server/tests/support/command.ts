import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {onTestFinished} from 'vitest';

interface Storage {
  dataDir: string;
  databaseUrl?: string;
}

const CLI = join(import.meta.dirname, '../../bin/sailtrack.js');

const start = ({dataDir, databaseUrl = ''}: Storage, args: string[]) => {
  const child = spawn(process.execPath, [CLI, ...args, '--data', dataDir], {
    env: {...process.env, DATABASE_URL: databaseUrl},
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
};

/** Runs `sailtrack` to its end, on this storage. */
export const sailtrack = async (storage: Storage, ...args: string[]) => {
  const child = start(storage, args);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return {stdout, stderr, exitCode};
};

/** `sailtrack serve` in a process of its own, which lasts until the test ends. */
export const serveInChildProcess = async (storage: Storage) => {
  const child = start(storage, ['serve', '--port', '0']);
  const [printed] = await once(child.stdout, 'data');
  return {
    url: new URL(`${printed}`.match(/http\S+/)![0]).origin,
    /** Resolves to the exit code. */
    signal: async (signal: NodeJS.Signals) => {
      child.kill(signal);
      return (await once(child, 'exit'))[0];
    },
  };
};
