import type {Db} from '../database';

const NAME = 'restoredAt';

/** Phones that last caught up before this moment are told to check what the server has lost. */
export const noteRestore = async (db: Db) => {
  const value = String(Date.now());
  await db
    .insertInto('secrets')
    .values({name: NAME, value})
    .onConflict(key => key.column('name').doUpdateSet({value}))
    .execute();
};

/** 0 on a server that has never been restored. */
export const restoredAtMs = async (db: Db) => {
  const row = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', NAME)
    .executeTakeFirst();
  return Number(row?.value ?? 0);
};
