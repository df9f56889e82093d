import {sql} from 'kysely';
import {type Db, isPostgres} from '.';

/** `column in (…)` with the list as one parameter, so that it may be empty or thousands long. */
export const isOneOf = (db: Db, column: string, values: Iterable<string>) =>
  isPostgres(db)
    ? sql<boolean>`${sql.ref(column)} = any(${[...values]})`
    : sql<boolean>`${sql.ref(column)} in (select value from json_each(${JSON.stringify([...values])}))`;
