import {sql} from 'kysely';
import {type Db, isPostgres} from '../database';
import type {Tables} from '../database/tables';

/** A track's chunks are large; other rows are small, and may be millions. */
const batchSize = (table: string) => (table === 'trackChunks' ? 8 : 500);

/** In the order of their making, so that each comes after those it refers to. */
const tablesOf = async (sqlite: Db) => {
  const {rows} = await sql<{name: keyof Tables}>`
    select name from sqlite_master
    where type = 'table' and name not like 'kysely%' and name not like 'sqlite%'
    order by rowid`.execute(sqlite);
  return rows.map(({name}) => name);
};

async function* postgresRows(trx: Db, table: keyof Tables) {
  await sql`declare source cursor for select * from ${sql.table(table)}`.execute(
    trx,
  );
  const next = sql`fetch ${sql.lit(batchSize(table))} from source`;
  let {rows} = await next.execute(trx);
  while (rows.length > 0) {
    yield* rows;
    ({rows} = await next.execute(trx));
  }
  await sql`close source`.execute(trx);
}

const copyTable = async (from: Db, to: Db, table: keyof Tables) => {
  const rows = isPostgres(from)
    ? postgresRows(from, table)
    : from.selectFrom(table).selectAll().stream();
  const batch: never[] = [];
  const flush = () => to.insertInto(table).values(batch.splice(0)).execute();
  await to.deleteFrom(table).execute();
  for await (const row of rows) {
    if (batch.push(row as never) === batchSize(table)) {
      await flush();
    }
  }
  if (batch.length > 0) {
    await flush();
  }
};

/** From PostgreSQL to SQLite or the other way, as of one moment, and all or nothing. */
export const copyTables = async (from: Db, to: Db) => {
  const tables = await tablesOf(isPostgres(from) ? to : from);
  await from
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(source =>
      to.transaction().execute(async target => {
        for (const table of tables) {
          await copyTable(source, target, table);
        }
      }),
    );
};
