import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import pLimit from 'p-limit';
import {Piscina} from 'piscina';
import {PACKAGE_ROOT, RUNS_FROM_SOURCE} from '../paths';
import {HOUR_MS} from '../time';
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
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: HOUR_MS,
  });
  const inTurn = pLimit(THREADS);
  const run = <Name extends keyof Tasks>(
    name: Name,
    input: Input<Name>,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> => pool.run({name, input});
  return {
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
