import {existsSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {readConfig} from '../config';
import {closeContext, type Context, openContext} from '../context';
import {sqliteFile} from '../database/sqlite';

export const DATA_OPTION = {data: {type: 'string', default: 'data'}} as const;

/** The arguments of a command whose only option is `--data`. */
export const readOperands = (args: string[]) => {
  const {values, positionals} = parseArgs({
    args,
    options: DATA_OPTION,
    allowPositionals: true,
  });
  return {operands: positionals, dataDir: values.data};
};

/** The arguments of a command that takes one operand and `--data`. */
export const operandAndData = (args: string[], wanted: string) => {
  const {operands, dataDir} = readOperands(args);
  if (operands.length !== 1) {
    throw new Error(`Give ${wanted}.`);
  }
  return [operands[0], dataDir];
};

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
