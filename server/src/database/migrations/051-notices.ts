import {type Kysely, sql} from 'kysely';
import {belongsTo, required} from '../columns';
import {addIndex} from './addIndex';

const SUBJECTS = {
  sailorId: 'users',
  postId: 'posts',
  commentId: 'comments',
  boatId: 'boats',
  eventId: 'events',
  sailId: 'sails',
  otherSailId: 'sails',
};

export const up = async (db: Kysely<unknown>) => {
  for (const [name, value] of Object.entries({
    silenced: '[]',
    inboxReadUntil: '',
  })) {
    await db.schema
      .alterTable('users')
      .addColumn(name, 'text', column => column.notNull().defaultTo(value))
      .execute();
  }

  let notices = db.schema
    .createTable('notices')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('createdAt', 'text', required);
  for (const [name, table] of Object.entries(SUBJECTS)) {
    notices = notices.addColumn(name, 'text', column =>
      column.references(`${table}.id`).onDelete('cascade'),
    );
  }
  await notices
    .addPrimaryKeyConstraint('notices_key', ['userId', 'id'])
    .execute();
  await addIndex(db, 'sails', 'userId', 'createdAt');
  await addIndex(db, 'notices', 'userId', 'createdAt', 'id');
  for (const name of Object.keys(SUBJECTS)) {
    await db.schema
      .createIndex(`notices_${name}`)
      .on('notices')
      .columns([name, 'kind'])
      .where(sql.ref(name), 'is not', null)
      .execute();
  }
  await db.schema
    .createIndex('notices_nearby')
    .on('notices')
    .columns(['userId', 'sailId'])
    .where(sql.ref('sailId'), 'is not', null)
    .execute();
};
