import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import type {ResourceLimits} from 'node:worker_threads';
import {MINUTE_MS} from '@sailtrack/core/time';
import pLimit from 'p-limit';
import {Piscina} from 'piscina';
import {LARGE_BYTES, oneLargeJobAtATime} from '../memory';
import {PACKAGE_ROOT, RUNS_FROM_SOURCE} from '../paths';
import {bulkIn} from './bulk';
import type {Tasks} from './tasks';

type Input<Name extends keyof Tasks> = Parameters<Tasks[Name]>[0];

const THREADS = Math.min(4, Math.max(2, availableParallelism()));

/** Half of V8's default, which each lasting thread would grow into after minutes of work. */
const LASTING_THREAD: ResourceLimits = {maxYoungGenerationSizeMb: 24};

const openThreads = (maxThreads: number, resourceLimits?: ResourceLimits) =>
  new Piscina({
    filename: join(
      PACKAGE_ROOT,
      RUNS_FROM_SOURCE ? 'server/src/workers/fromSource.js' : 'dist/tasks.js',
    ),
    // A thread that waits on an atomic never gets to collect the last track's garbage.
    atomics: 'disabled',
    minThreads: 0,
    maxThreads,
    resourceLimits,
    idleTimeout: 2 * MINUTE_MS,
  });

/** Threads for work on whole tracks, which would hold up every other request. */
export const createWorkerPool = () => {
  const pool = openThreads(THREADS, LASTING_THREAD);
  const inTurn = pLimit(THREADS);
  return {
    /**
     * Loads the input, of about this size, only once it has its turn, so that waiting tasks hold no
     * memory. A large byte array in it is handed over: the caller cannot use it afterwards.
     */
    run: <Name extends keyof Tasks>(
      name: Name,
      sizeBytes: number,
      load: () => Promise<Input<Name>>,
    ): Promise<Awaited<ReturnType<Tasks[Name]>>> => {
      const runOn = async (threads: Piscina) => {
        const input = await load();
        return threads.run({name, input}, {transferList: bulkIn(input)});
      };
      // A large task gets a thread of its own, whose memory goes back the moment it ends.
      const runAlone = () => {
        const thread = openThreads(1);
        return runOn(thread).finally(() => thread.destroy());
      };
      return sizeBytes > LARGE_BYTES
        ? oneLargeJobAtATime(runAlone)
        : inTurn(runOn, pool);
    },
    close: () => pool.destroy(),
  };
};

export type WorkerPool = ReturnType<typeof createWorkerPool>;
