import {type Kysely, sql} from 'kysely';
import {belongsTo, required} from '../columns';
import {addIndex} from './addIndex';

const offAtFirst = (db: Kysely<unknown>, table: string, flag: string) =>
  db.schema
    .alterTable(table)
    .addColumn(flag, 'integer', column => column.notNull().defaultTo(0))
    .execute();

/** The sails that are there get their visits once the server has started. */
export const up = async (db: Kysely<unknown>) => {
  await offAtFirst(db, 'users', 'matchPublicSails');
  await offAtFirst(db, 'sails', 'hasVisits');
  await db.schema
    .createIndex('sails_without_visits')
    .on('sails')
    .column('createdAt')
    .where(sql.ref('hasVisits'), '=', 0)
    .execute();
  await addIndex(db, 'sails', 'eventId');

  await db.schema
    .createTable('sailVisits')
    .addColumn('sailId', 'text', belongsTo('sails'))
    .addColumn('square', 'integer', required)
    .addColumn('fromMs', 'double precision', required)
    .addColumn('toMs', 'double precision', required)
    .execute();
  await addIndex(db, 'sailVisits', 'sailId');
  await addIndex(db, 'sailVisits', 'square', 'fromMs');

  await db.schema
    .createTable('sailPresences')
    .addColumn('sailId', 'text', belongsTo('sails'))
    .addColumn('madeFrom', 'text', required)
    .addColumn('presence', 'text', required)
    .addPrimaryKeyConstraint('sailPresences_key', ['sailId'])
    .execute();
};
