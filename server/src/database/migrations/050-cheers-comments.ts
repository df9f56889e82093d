import type {Kysely} from 'kysely';
import {belongsTo, primaryKey, required} from '../columns';
import {addIndex} from './addIndex';

export const up = async (db: Kysely<unknown>) => {
  for (const name of ['cheers', 'comments', 'commentsOff']) {
    await db.schema
      .alterTable('posts')
      .addColumn(name, 'integer', column => column.notNull().defaultTo(0))
      .execute();
  }
  await db.schema
    .alterTable('reports')
    .addColumn('commentId', 'text')
    .execute();

  await db.schema
    .createTable('cheers')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('postId', 'text', belongsTo('posts'))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('cheers_key', ['userId', 'postId'])
    .execute();
  await addIndex(db, 'cheers', 'postId', 'createdAt', 'userId');

  await db.schema
    .createTable('deletedCheers')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('postId', 'text', required)
    .addPrimaryKeyConstraint('deletedCheers_key', ['userId', 'postId'])
    .execute();

  await db.schema
    .createTable('comments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('postId', 'text', belongsTo('posts'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('text', 'text', required)
    .addColumn('at', 'text')
    .addColumn('clockShiftMs', 'double precision', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'comments', 'postId', 'createdAt', 'id', 'userId');
  await addIndex(db, 'comments', 'userId', 'postId');

  await db.schema
    .createTable('deletedComments')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('deletedComments_key', ['userId', 'id'])
    .execute();
};
