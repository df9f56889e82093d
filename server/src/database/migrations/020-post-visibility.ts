import {type Kysely, sql} from 'kysely';
import {addIndex} from './addIndex';

/** A post gets a visibility of its own, beginning with the one that its sail gave it. */
export const up = async (db: Kysely<unknown>) => {
  for (const index of [
    'posts_userId_createdAt_id_sailId',
    'posts_createdAt_id_userId_sailId',
    'sails_private',
  ]) {
    await db.schema.dropIndex(index).execute();
  }
  await db.schema
    .alterTable('posts')
    .addColumn('visibility', 'text', column =>
      column.notNull().defaultTo('public'),
    )
    .execute();
  await sql`update posts
    set visibility = (select visibility from sails where sails.id = posts."sailId")
    where "sailId" is not null`.execute(db);
  // These two let a feed be chosen from indexes alone.
  await addIndex(db, 'posts', 'userId', 'createdAt', 'id', 'visibility');
  await addIndex(db, 'posts', 'createdAt', 'id', 'userId', 'visibility');
};
