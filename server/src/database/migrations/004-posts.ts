import {type Kysely, sql} from 'kysely';
import {belongsTo, noChangesYet, primaryKey, required} from '../columns';
import {addIndex} from './addIndex';

export const up = async (db: Kysely<unknown>) => {
  await db.schema
    .createTable('posts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('type', 'text', required)
    .addColumn('text', 'text', required)
    // Left without its sail, a post meant for followers would become everyone's.
    .addColumn('sailId', 'text', column =>
      column.references('sails.id').onDelete('cascade'),
    )
    .addColumn('changeTimes', 'text', noChangesYet)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'posts', 'userId', 'createdAt', 'id', 'sailId');
  await addIndex(db, 'posts', 'createdAt', 'id', 'userId', 'sailId');
  await addIndex(db, 'posts', 'sailId');
  // These two let a feed be chosen from indexes alone.
  await addIndex(db, 'follows', 'followerId', 'status', 'followeeId');
  await db.schema
    .createIndex('sails_private')
    .on('sails')
    .column('id')
    .where(sql.ref('visibility'), '=', 'private')
    .execute();

  await db.schema
    .createTable('postPhotos')
    .addColumn('postId', 'text', belongsTo('posts'))
    .addColumn('position', 'integer', required)
    .addColumn('photoId', 'text', belongsTo('media'))
    .addPrimaryKeyConstraint('postPhotos_key', ['postId', 'position'])
    .execute();
  await addIndex(db, 'postPhotos', 'photoId');

  await db.schema
    .createTable('deletedPosts')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('deletedPosts_key', ['userId', 'id'])
    .execute();

  await db.schema
    .createTable('reports')
    .addColumn('id', 'text', primaryKey)
    .addColumn('reporterId', 'text', belongsTo('users'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('postId', 'text', column =>
      column.references('posts.id').onDelete('cascade'),
    )
    .addColumn('reason', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'reports', 'userId', 'reporterId');
  await addIndex(db, 'reports', 'postId');
};
