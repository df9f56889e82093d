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
    .createTable('secrets')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', column => column.unique())
    .addColumn('passwordHash', 'text')
    .addColumn('displayName', 'text', required)
    .addColumn('searchName', 'text', required)
    .addColumn('photoId', 'text')
    .addColumn('language', 'text')
    .addColumn('units', 'text', required)
    .addColumn('nightMode', 'text', required)
    .addColumn('startAssistEnabled', 'integer', required)
    .addColumn('bowOffsetM', 'double precision', required)
    .addColumn('approveFollowers', 'integer', required)
    .addColumn('zone', 'text', required)
    .addColumn('zoneVersion', 'integer', required)
    .addColumn('sailsRevision', 'double precision', required)
    .addColumn('changeTimes', 'text', noChangesYet)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'users', 'photoId');

  await db.schema
    .createTable('identities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('clientId', 'text', required)
    .addColumn('revocationToken', 'text')
    .addPrimaryKeyConstraint('identities_key', ['provider', 'subject'])
    .execute();
  await addIndex(db, 'identities', 'userId');

  await db.schema
    .createTable('appleRevocations')
    .addColumn('token', 'text', required)
    .addColumn('clientId', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('refreshHash', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'sessions', 'userId');
  await addIndex(db, 'sessions', 'refreshHash');

  await db.schema
    .createTable('sessionTokens')
    .addColumn('hash', 'text', primaryKey)
    .addColumn('sessionId', 'text', belongsTo('sessions'))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'sessionTokens', 'sessionId');

  await db.schema
    .createTable('deletedSessions')
    .addColumn('refreshHash', 'text', primaryKey)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await db.schema
    .createTable('passwordResets')
    .addColumn('hash', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('expiresAt', 'text', required)
    .execute();

  await db.schema
    .createTable('media')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'media', 'userId');

  await db.schema
    .createTable('follows')
    .addColumn('followerId', 'text', belongsTo('users'))
    .addColumn('followeeId', 'text', belongsTo('users'))
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('follows_key', ['followerId', 'followeeId'])
    .execute();
  await addIndex(db, 'follows', 'followeeId', 'status', 'createdAt');

  await db.schema
    .createTable('blocks')
    .addColumn('blockerId', 'text', belongsTo('users'))
    .addColumn('blockedId', 'text', belongsTo('users'))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('blocks_key', ['blockerId', 'blockedId'])
    .execute();
  await addIndex(db, 'blocks', 'blockedId', 'blockerId');
};
