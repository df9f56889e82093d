import {
  Kysely,
  Migrator,
  PostgresAdapter,
  type SelectQueryBuilder,
  sql,
} from 'kysely';
import type {Config} from '../config';
import {migrations} from './migrations';
import {postgresDialect} from './postgres';
import {sqliteDialect, sqliteFile} from './sqlite';
import type {Tables} from './tables';

/** The database, or a transaction. SQLite has one connection: in a transaction, use only that. */
export type Db = Kysely<Tables>;

/** Connects, and brings the schema up to date. */
export const openDatabase = async ({
  databaseUrl,
  dataDir,
}: Pick<Config, 'dataDir'> & {databaseUrl?: string}): Promise<Db> => {
  const db = new Kysely<Tables>({
    dialect: databaseUrl
      ? postgresDialect(databaseUrl)
      : sqliteDialect(sqliteFile(dataDir)),
  });
  const {error} = await new Migrator({
    db,
    provider: {getMigrations: async () => migrations},
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error) {
    await db.destroy();
    const {message, code} = error as NodeJS.ErrnoException;
    throw new Error(`Cannot open the database: ${message || code}`);
  }
  return db;
};

export const isPostgres = (db: Db) =>
  db.getExecutor().adapter instanceof PostgresAdapter;

/** SQLite's write-ahead log would otherwise keep old copies of rows for as long as it has room. */
export const eraseDeletedRows = async (db: Db) => {
  if (!isPostgres(db)) {
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
  }
};

/** `.$call(lockRows(trx))` holds the rows until the transaction ends. SQLite has one writer anyway. */
export const lockRows =
  (trx: Db) =>
  <From extends keyof Tables, Row>(
    query: SelectQueryBuilder<Tables, From, Row>,
  ) =>
    isPostgres(trx) ? query.forNoKeyUpdate() : query;
