import type {Db} from '../../src/database';
import type {Tables} from '../../src/database/tables';

/** Every row of every table that the database itself lists, as text, sorted. */
export const dumpTables = async (db: Db) => {
  const dump: Record<string, string[]> = {};
  for (const {name} of await db.introspection.getTables()) {
    const rows = await db
      .selectFrom(name as keyof Tables)
      .selectAll()
      .execute();
    dump[name] = rows
      .map(row => Object.values(row).map(String).join('|'))
      .sort();
  }
  return dump;
};
