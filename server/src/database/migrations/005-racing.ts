import type {Kysely} from 'kysely';
import {belongsTo, primaryKey, refersTo, required} from '../columns';
import {addIndex} from './addIndex';

export const up = async (db: Kysely<unknown>) => {
  await db.schema
    .createTable('clubs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('searchName', 'text', required)
    .execute();
  await addIndex(db, 'clubs', 'searchName', 'id');

  await db.schema
    .createTable('clubAdmins')
    .addColumn('clubId', 'text', belongsTo('clubs'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addPrimaryKeyConstraint('clubAdmins_key', ['clubId', 'userId'])
    .execute();
  await addIndex(db, 'clubAdmins', 'userId');

  await db.schema
    .createTable('events')
    .addColumn('id', 'text', primaryKey)
    .addColumn('clubId', 'text', belongsTo('clubs'))
    .addColumn('name', 'text', required)
    .addColumn('startsAt', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('layout', 'text', required)
    .addColumn('earlierLayouts', 'text', required)
    .addColumn('shortenedAtMark', 'integer')
    .addColumn('correctedUntil', 'double precision', required)
    .execute();
  await addIndex(db, 'events', 'clubId', 'startsAt');

  await db.schema
    .createTable('registrations')
    .addColumn('eventId', 'text', belongsTo('events'))
    .addColumn('boatId', 'text', belongsTo('boats'))
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('status', 'text', required)
    .addColumn('retired', 'integer', required)
    .addColumn('phoneId', 'text', refersTo('sessions'))
    .addColumn('heardAt', 'double precision', required)
    .addColumn('lastT', 'double precision', required)
    .addColumn('positions', 'integer', required)
    .addColumn('removals', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('registrations_key', ['eventId', 'boatId'])
    .execute();
  await addIndex(db, 'registrations', 'boatId');
  await addIndex(db, 'registrations', 'userId');
  await addIndex(db, 'registrations', 'phoneId');

  await db.schema
    .createTable('positions')
    .addColumn('eventId', 'text', required)
    .addColumn('boatId', 'text', required)
    .addColumn('t', 'double precision', required)
    .addColumn('senderId', 'text', belongsTo('users'))
    .addColumn('lat', 'double precision', required)
    .addColumn('lon', 'double precision', required)
    .addColumn('sogKn', 'double precision')
    .addColumn('cogDeg', 'double precision')
    .addColumn('removed', 'integer', required)
    .addPrimaryKeyConstraint('positions_key', ['eventId', 'boatId', 't'])
    .addForeignKeyConstraint(
      'positions_registration',
      ['eventId', 'boatId'],
      'registrations',
      ['eventId', 'boatId'],
      key => key.onDelete('cascade'),
    )
    .execute();
  await addIndex(db, 'positions', 'senderId');

  await db.schema
    .createTable('results')
    .addColumn('id', 'text', primaryKey)
    .addColumn('eventId', 'text', belongsTo('events'))
    .addColumn('boatId', 'text', refersTo('boats'))
    .addColumn('line', 'integer', required)
    .addColumn('place', 'integer', required)
    .addColumn('elapsedS', 'integer')
    .addColumn('code', 'text')
    .execute();
  await addIndex(db, 'results', 'eventId');
  await addIndex(db, 'results', 'boatId');

  await db.schema
    .createTable('resultNames')
    .addColumn('resultId', 'text', belongsTo('results'))
    .addColumn('ownerId', 'text', belongsTo('users'))
    .addColumn('boatName', 'text', required)
    .addColumn('sailNumber', 'text', required)
    .addPrimaryKeyConstraint('resultNames_key', ['resultId'])
    .execute();
  await addIndex(db, 'resultNames', 'ownerId');
};
