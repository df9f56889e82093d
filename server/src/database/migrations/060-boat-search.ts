import {foldCode} from '@sailtrack/core/text';
import type {Kysely} from 'kysely';

interface Tables {
  boats: Record<'id' | 'className' | 'sailNumber' | 'searchCodes', string>;
}

/** A sailor is found by a boat's class and sail number too. */
export const up = async (db: Kysely<Tables>) => {
  await db.schema
    .alterTable('boats')
    .addColumn('searchCodes', 'text', column => column.notNull().defaultTo(''))
    .execute();
  for (const boat of await db.selectFrom('boats').selectAll().execute()) {
    const codes = [boat.className, boat.sailNumber].map(foldCode);
    await db
      .updateTable('boats')
      .set({searchCodes: codes.join(' ')})
      .where('id', '=', boat.id)
      .execute();
  }
};
