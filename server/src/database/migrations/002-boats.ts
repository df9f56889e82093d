import type {Kysely} from 'kysely';
import {
  belongsTo,
  noChangesYet,
  primaryKey,
  refersTo,
  required,
} from '../columns';
import {addIndex} from './addIndex';

export const up = async (db: Kysely<unknown>) => {
  await db.schema
    .createTable('boats')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', belongsTo('users'))
    .addColumn('name', 'text', required)
    .addColumn('className', 'text', required)
    .addColumn('sailNumber', 'text', required)
    .addColumn('photoId', 'text', refersTo('media'))
    .addColumn('changeTimes', 'text', noChangesYet)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'boats', 'ownerId');
  await addIndex(db, 'boats', 'photoId');

  await db.schema
    .createTable('crew')
    .addColumn('boatId', 'text', belongsTo('boats'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('addedAt', 'text', required)
    .addPrimaryKeyConstraint('crew_key', ['boatId', 'userId'])
    .execute();
  await addIndex(db, 'crew', 'userId');

  await db.schema
    .createTable('crewHistory')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('boatId', 'text', required)
    .addColumn('ownerId', 'text', belongsTo('users'))
    .addPrimaryKeyConstraint('crewHistory_key', ['userId', 'boatId'])
    .execute();

  await db.schema
    .createTable('checklistItems')
    .addColumn('boatId', 'text', belongsTo('boats'))
    .addColumn('id', 'text', required)
    .addColumn('text', 'text')
    .addColumn('done', 'integer', required)
    .addColumn('createdBy', 'text', refersTo('users'))
    .addColumn('doneBy', 'text', refersTo('users'))
    .addColumn('changeTimes', 'text', noChangesYet)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addPrimaryKeyConstraint('checklistItems_key', ['boatId', 'id'])
    .execute();
};
