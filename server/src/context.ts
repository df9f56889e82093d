import {mkdir} from 'node:fs/promises';
import type {Config} from './config';
import {type Db, openDatabase} from './database';
import {loadSigner, type Signer} from './secrets';
import {createWorkerPool, type WorkerPool} from './workers/pool';

/** What routes and the operator's commands work with. */
export interface Context {
  config: Config;
  db: Db;
  sign: Signer;
  workers: WorkerPool;
}

export const openContext = async (config: Config): Promise<Context> => {
  await mkdir(config.dataDir, {recursive: true, mode: 0o700});
  const db = await openDatabase(config);
  return {config, db, sign: await loadSigner(db), workers: createWorkerPool()};
};

export const closeContext = async ({db, workers}: Context) => {
  await workers.close();
  await db.destroy();
};
