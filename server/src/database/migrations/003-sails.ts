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
    .createTable('tracks')
    .addColumn('id', 'text', primaryKey)
    .addColumn('points', 'integer', required)
    .addColumn('chunks', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('trackChunks')
    .addColumn('trackId', 'text', belongsTo('tracks'))
    .addColumn('position', 'integer', required)
    .addColumn('bytes', 'bytea', required)
    .addPrimaryKeyConstraint('trackChunks_key', ['trackId', 'position'])
    .execute();

  await db.schema
    .createTable('sails')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('trackId', 'text', belongsTo('tracks'))
    .addColumn('title', 'text', required)
    .addColumn('visibility', 'text', required)
    .addColumn('boatId', 'text', refersTo('boats'))
    .addColumn('boatOwnerId', 'text', refersTo('users'))
    .addColumn('keptCircles', 'text')
    .addColumn('sailNumber', 'text')
    .addColumn('eventId', 'text')
    .addColumn('edits', 'text', required)
    .addColumn('editsVersion', 'integer', required)
    .addColumn('revision', 'double precision', required)
    .addColumn('changeTimes', 'text', noChangesYet)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'sails', 'userId', 'revision');
  await addIndex(db, 'sails', 'trackId');
  await addIndex(db, 'sails', 'boatId');
  await addIndex(db, 'sails', 'boatOwnerId');

  await db.schema
    .createTable('sailAnalyses')
    .addColumn('sailId', 'text', belongsTo('sails'))
    .addColumn('analysis', 'text', required)
    .addPrimaryKeyConstraint('sailAnalyses_key', ['sailId'])
    .execute();

  await db.schema
    .createTable('sailSummaries')
    .addColumn('sailId', 'text', belongsTo('sails'))
    .addColumn('audience', 'text', required)
    .addColumn('madeFrom', 'text', required)
    .addColumn('startedAt', 'text')
    .addColumn('distanceNm', 'double precision')
    .addColumn('durationS', 'double precision')
    .addColumn('summary', 'text', required)
    .addPrimaryKeyConstraint('sailSummaries_key', ['sailId', 'audience'])
    .execute();

  await db.schema
    .createTable('deletedSails')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('id', 'text', required)
    .addColumn('revision', 'double precision', required)
    .addPrimaryKeyConstraint('deletedSails_key', ['userId', 'id'])
    .execute();
};
