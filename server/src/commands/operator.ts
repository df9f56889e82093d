import {existsSync} from 'node:fs';
import {readConfig} from '../config';
import {closeContext, type Context, openContext} from '../context';
import {sqliteFile} from '../database/sqlite';

export const DATA_OPTION = {data: {type: 'string', default: 'data'}} as const;

/** Runs an operator's job on a server's data, whether or not that server is running. */
export const withServerData = async (
  dataDir: string,
  job: (ctx: Context) => Promise<void>,
) => {
  const config = readConfig(dataDir);
  if (!config.databaseUrl && !existsSync(sqliteFile(config.dataDir))) {
    throw new Error(
      `There is no database in ${config.dataDir}. Name the server's folder with --data, or set DATABASE_URL.`,
    );
  }
  const ctx = await openContext(config);
  try {
    await job(ctx);
  } finally {
    await closeContext(ctx);
  }
};
