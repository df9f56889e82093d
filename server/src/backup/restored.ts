import {isoNow} from '@sailtrack/core/time';
import {sql} from 'kysely';
import type {Db} from '../database';

type Moment = 'backedUpAt' | 'restoredAt';

const noteMoment = (db: Db, name: Moment, value: string) =>
  db
    .insertInto('secrets')
    .values({name, value})
    .onConflict(key => key.column('name').doUpdateSet({value}))
    .execute();

const readMoment = async (db: Db, name: Moment) => {
  const row = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
};

/** Only a backup carries this mark, and loses it on being restored. */
export const markAsBackup = (db: Db) => noteMoment(db, 'backedUpAt', isoNow());

export const backupTimeOf = (db: Db) => readMoment(db, 'backedUpAt');

/** Phones that last caught up before this are told what the server has lost. 0 if it has never been restored. */
export const restoredAtMs = async (db: Db) =>
  Number((await readMoment(db, 'restoredAt')) ?? 0);

/** Any account may since have hidden something, been deleted or ended a session, and the backup cannot tell which. */
const holdEveryAccount = async (trx: Db, backedUpAt: string) => {
  const restoredAt = isoNow();
  // One that was still held when the backup was made is known only up to the backup before.
  await trx.deleteFrom('restores').where('held', '=', 0).execute();
  await sql`insert into restores ("userId", held, "backedUpAt", "restoredAt", "knownUntil", heard)
    select id, 1, ${backedUpAt}, '', ${backedUpAt}, '' from users
    where id not in (select "userId" from restores)`.execute(trx);
  await trx
    .updateTable('restores')
    .set({restoredAt, awaited: null, heard: '[]'})
    .execute();
  // An owner who looks the account over is not asked about this. A checkpoint puts it back.
  await trx.updateTable('users').set({matchPublicSails: 0}).execute();
  // A held sailor's cheers and comments do not count.
  await trx
    .updateTable('posts')
    .set({cheers: 0, comments: 0})
    .where(({eb}) => eb('cheers', '>', 0).or('comments', '>', 0))
    .execute();
  await trx.deleteFrom('notices').where('kind', '=', 'cheer').execute();
  await trx.deleteFrom('sessions').execute();
  await trx.deleteFrom('passwordResets').execute();
};

/** Turns a backup into a server's database. `backedUpAt` is `null` where nothing has changed since. */
export const noteRestore = (db: Db, backedUpAt: string | null) =>
  db.transaction().execute(async trx => {
    await trx.deleteFrom('secrets').where('name', '=', 'backedUpAt').execute();
    await noteMoment(trx, 'restoredAt', String(Date.now()));
    if (backedUpAt) {
      await holdEveryAccount(trx, backedUpAt);
    }
  });

/** A backup's folder that is served as it stands has been restored all the same. */
export const restoreIfBackup = async (db: Db) => {
  const backedUpAt = await backupTimeOf(db);
  if (backedUpAt) {
    await noteRestore(db, backedUpAt);
  }
};
