import {existsSync, readdirSync} from 'node:fs';
import {copyFile, cp, mkdir, mkdtemp, rename, rm, stat} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {sql} from 'kysely';
import type {Config} from '../config';
import type {Context} from '../context';
import {type Db, isPostgres, openDatabase} from '../database';
import {sqliteFile} from '../database/sqlite';
import {copyTables} from './copyTables';
import {backupTimeOf, markAsBackup, noteRestore} from './restored';

// A backup is a data folder with an SQLite database in it, whichever database the server uses.

const withDatabase = async (
  where: Parameters<typeof openDatabase>[0],
  job: (db: Db) => Promise<unknown>,
) => {
  const db = await openDatabase(where);
  await job(db).finally(() => db.destroy());
};

/** Photos and chart cells. */
const copyFiles = (from: string, to: string) =>
  cp(from, to, {
    recursive: true,
    preserveTimestamps: true,
    filter: path => !resolve(path).startsWith(resolve(sqliteFile(from))),
  });

/** Safe while the server runs. The folder gets its name only once the backup is whole. */
export const backUp = async ({db, config}: Context, folder: string) => {
  if (existsSync(folder) && readdirSync(folder).length > 0) {
    throw new Error(`${folder} is not empty. Name a new folder.`);
  }
  await mkdir(resolve(folder, '..'), {recursive: true});
  const draft = await mkdtemp(`${resolve(folder)}.partial-`);
  try {
    if (isPostgres(db)) {
      await withDatabase({dataDir: draft}, copy => copyTables(db, copy));
    } else {
      await sql`vacuum into ${sqliteFile(draft)}`.execute(db);
    }
    await withDatabase({dataDir: draft}, markAsBackup);
    await copyFiles(config.dataDir, draft);
    await rename(draft, folder);
  } finally {
    await rm(draft, {recursive: true, force: true});
  }
};

const refuseToOverwrite = () => {
  throw new Error(
    'There is a database here already. Restore into a new data folder or an empty database.',
  );
};

const fillPostgres = (config: Config, dataDir: string) =>
  withDatabase(config, async postgres => {
    if (
      await postgres
        .selectFrom('users')
        .select('id')
        .limit(1)
        .executeTakeFirst()
    ) {
      refuseToOverwrite();
    }
    await withDatabase({dataDir}, backup => copyTables(backup, postgres));
  });

/** Unless the backup is `current`, every account is held, and every session ends. */
export const restore = async (
  config: Config,
  folder: string,
  {current = false} = {},
) => {
  if (!existsSync(sqliteFile(folder))) {
    throw new Error(`${folder} is not a backup: it has no sailtrack.db.`);
  }
  if (!config.databaseUrl && existsSync(sqliteFile(config.dataDir))) {
    refuseToOverwrite();
  }
  await mkdir(config.dataDir, {recursive: true, mode: 0o700});
  // Opening an older database upgrades it, so a copy is opened and the backup left as it is.
  const draft = await mkdtemp(join(config.dataDir, 'restoring-'));
  try {
    await copyFile(sqliteFile(folder), sqliteFile(draft));
    // A backup by 0.1.0 does not say when it was made.
    const {mtime} = await stat(sqliteFile(folder));
    await withDatabase({dataDir: draft}, async db =>
      noteRestore(
        db,
        current ? null : ((await backupTimeOf(db)) ?? mtime.toISOString()),
      ),
    );
    await (config.databaseUrl
      ? fillPostgres(config, draft)
      : rename(sqliteFile(draft), sqliteFile(config.dataDir)));
    await copyFiles(folder, config.dataDir);
  } finally {
    await rm(draft, {recursive: true});
  }
};
