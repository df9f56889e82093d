import type {ColumnDefinitionBuilder} from 'kysely';

// One schema serves SQLite and PostgreSQL. Ids, times (ISO 8601) and JSON are `text`, a flag is an
// `integer`, and any other number is an `integer` or `double precision`.

/** SQLite cannot bind a boolean. */
export type Flag = 0 | 1;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

type Column = ColumnDefinitionBuilder;

export const primaryKey = (column: Column) => column.primaryKey().notNull();

export const required = (column: Column) => column.notNull();

/** The row is deleted with the one that it refers to. */
export const belongsTo = (table: string) => (column: Column) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');

/** The row outlives the one that it refers to. */
export const refersTo = (table: string) => (column: Column) =>
  column.references(`${table}.id`).onDelete('set null');

/** For a `changeTimes` column: see `newerChanges`. */
export const noChangesYet = (column: Column) =>
  column.notNull().defaultTo('{}');
