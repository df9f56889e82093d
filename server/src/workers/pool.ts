import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {Piscina} from 'piscina';
import {PACKAGE_ROOT, RUNS_FROM_SOURCE} from '../paths';
import {HOUR_MS} from '../time';
import type tasks from './tasks';

type Tasks = typeof tasks;

/** Threads for work on whole tracks, which would hold up every other request. */
export const createWorkerPool = () => {
  const pool = new Piscina({
    filename: join(
      PACKAGE_ROOT,
      RUNS_FROM_SOURCE ? 'server/src/workers/fromSource.js' : 'dist/tasks.js',
    ),
    minThreads: 0,
    maxThreads: Math.min(4, Math.max(2, availableParallelism())),
    idleTimeout: HOUR_MS,
  });
  return {
    run: <Name extends keyof Tasks>(
      name: Name,
      input: Parameters<Tasks[Name]>[0],
    ): Promise<Awaited<ReturnType<Tasks[Name]>>> => pool.run(input, {name}),
    close: () => pool.destroy(),
  };
};

export type WorkerPool = ReturnType<typeof createWorkerPool>;
