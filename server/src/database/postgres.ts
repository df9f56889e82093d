import {type Dialect, PostgresDialect} from 'kysely';
import pg from 'pg';

// Counts come back as numbers, as they do from SQLite.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** A lost connection fails its queries, which report it; the pool then connects again. */
const ignoreLostConnection = () => {};

export const postgresDialect = (connectionString: string): Dialect => {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  pool.on('error', ignoreLostConnection);
  pool.on('connect', client => client.on('error', ignoreLostConnection));
  return new PostgresDialect({pool});
};
