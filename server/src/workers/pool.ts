import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import pLimit from 'p-limit';
import {Piscina} from 'piscina';
import {MINUTE_MS} from '@sailtrack/core/geo';
import {PACKAGE_ROOT, RUNS_FROM_SOURCE} from '../paths';
import {bulkIn} from './bulk';
import type {Tasks} from './tasks';

type Input<Name extends keyof Tasks> = Parameters<Tasks[Name]>[0];

const THREADS = Math.min(4, Math.max(2, availableParallelism()));

/** Threads for work on whole tracks, which would hold up every other request. */
export const createWorkerPool = () => {
  const pool = new Piscina({
    filename: join(
      PACKAGE_ROOT,
      RUNS_FROM_SOURCE ? 'server/src/workers/fromSource.js' : 'dist/tasks.js',
    ),
    // A thread that waits on an atomic never gets to collect the last track's garbage.
    atomics: 'disabled',
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: 2 * MINUTE_MS,
  });
  const inTurn = pLimit(THREADS);
  const run = <Name extends keyof Tasks>(
    name: Name,
    input: Input<Name>,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> =>
    pool.run({name, input}, {transferList: bulkIn(input)});
  return {
    /** A large byte array in the input is handed over: the caller cannot use it afterwards. */
    run,
    /** Loads the input only once it has its turn, so that waiting tasks hold no memory. */
    runInTurn: <Name extends keyof Tasks>(
      name: Name,
      load: () => Promise<Input<Name>>,
    ) => inTurn(async () => run(name, await load())),
    close: () => pool.destroy(),
  };
};

export type WorkerPool = ReturnType<typeof createWorkerPool>;
