import type {Kysely} from 'kysely';

export const addIndex = (
  db: Kysely<unknown>,
  table: string,
  ...columns: string[]
) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
