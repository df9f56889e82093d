import type {Kysely} from 'kysely';
import {belongsTo, required} from '../columns';

export const up = (db: Kysely<unknown>) =>
  db.schema
    .createTable('restores')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('held', 'integer', required)
    .addColumn('backedUpAt', 'text', required)
    .addColumn('restoredAt', 'text', required)
    .addColumn('knownUntil', 'text', required)
    .addColumn('awaited', 'text')
    .addColumn('heard', 'text', required)
    .addPrimaryKeyConstraint('restores_key', ['userId'])
    .execute();
