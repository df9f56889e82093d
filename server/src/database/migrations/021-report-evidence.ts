import {type Kysely, sql} from 'kysely';
import {belongsTo, required} from '../columns';
import {addIndex} from './addIndex';

/** A report keeps a copy of what it is about, and outlives the post. Open ones copy it as it is now. */
export const up = async (db: Kysely<unknown>) => {
  const reports = db.schema.alterTable('reports');
  for (const column of [
    'keptPostId',
    'displayName',
    'text',
    'sailId',
    'sailTitle',
  ]) {
    await reports.addColumn(column, 'text').execute();
  }
  await sql`update reports set
    "keptPostId" = "postId",
    "displayName" = (select "displayName" from users where id = reports."userId"),
    text = (select text from posts where id = reports."postId"),
    "sailId" = (select "sailId" from posts where id = reports."postId")`.execute(
    db,
  );
  await sql`update reports
    set "sailTitle" = (select title from sails where id = reports."sailId")`.execute(
    db,
  );

  // SQLite drops a foreign key only with its column.
  await db.schema.dropIndex('reports_postId').execute();
  await reports.dropColumn('postId').execute();
  await reports.renameColumn('keptPostId', 'postId').execute();

  await db.schema
    .createTable('reportPhotos')
    .addColumn('reportId', 'text', belongsTo('reports'))
    .addColumn('position', 'integer', required)
    .addColumn('photoId', 'text', belongsTo('media'))
    .addPrimaryKeyConstraint('reportPhotos_key', ['reportId', 'position'])
    .execute();
  await addIndex(db, 'reportPhotos', 'photoId');
  await sql`insert into "reportPhotos"
    select reports.id, position, "photoId" from reports
      join "postPhotos" on "postPhotos"."postId" = reports."postId"
    union all
    select reports.id, 0, "photoId" from reports
      join users on users.id = reports."userId"
      where "postId" is null and "photoId" is not null`.execute(db);
};
