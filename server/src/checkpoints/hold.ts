import type {Hold} from '@sailtrack/core/api/restore';
import type {Context} from '../context';
import {type Db, lockRows} from '../database';
import {postsAnsweredBy, recount} from '../posts/tally';
import type {Checkpoint} from './checkpoint';
import {putBack} from './putBack';
import {followers, liveTracks} from './ties';

const selectRestore = (db: Db, userId: string) =>
  db.selectFrom('restores').selectAll().where('userId', '=', userId);

export const findRestore = (db: Db, userId: string) =>
  selectRestore(db, userId).executeTakeFirst();

type Restore = NonNullable<Awaited<ReturnType<typeof findRestore>>>;

const updateRestore = async (
  trx: Db,
  userId: string,
  changes: Partial<Restore>,
) => {
  await trx
    .updateTable('restores')
    .set(changes)
    .where('userId', '=', userId)
    .execute();
  await recount(trx, await postsAnsweredBy(trx, userId));
};

const setHeld = (db: Db, userId: string, held: Restore['held']) =>
  db.transaction().execute(trx => updateRestore(trx, userId, {held}));

export const release = (db: Db, userId: string) => setHeld(db, userId, 0);

/**
 * Takes in a checkpoint from before the restore. The account is released once one that is later than
 * the backup has been put back, and every session open at that time has been heard: any may have hidden more.
 */
export const hearCheckpoint = async (
  ctx: Context,
  {userId, knownUntil, restoredAt}: Restore,
  checkpoint: Checkpoint,
  complete: boolean,
) => {
  const {db} = ctx;
  const {takenAt, sessionId, sessionIds} = checkpoint;
  if (takenAt > knownUntil) {
    // Even after a release: what the owner looked over was not the whole story.
    await setHeld(db, userId, 1);
    await putBack(ctx, userId, checkpoint, restoredAt);
  }
  await db.transaction().execute(async trx => {
    const row = await selectRestore(trx, userId)
      .$call(lockRows(trx))
      .executeTakeFirstOrThrow();
    const latest =
      takenAt > row.knownUntil
        ? {knownUntil: takenAt, awaited: JSON.stringify(sessionIds)}
        : row;
    const heard = new Set<string>(JSON.parse(row.heard));
    if (complete) {
      heard.add(sessionId);
    }
    const awaited: string[] | null = JSON.parse(latest.awaited ?? 'null');
    await updateRestore(trx, userId, {
      ...latest,
      heard: JSON.stringify([...heard]),
      ...(awaited?.every(id => heard.has(id)) && {held: 0}),
    });
  });
};

const countShared = async (
  db: Db,
  table: 'sails' | 'posts',
  userId: string,
) => {
  const {count} = await db
    .selectFrom(table)
    .select(({fn}) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('visibility', '!=', 'private')
    .executeTakeFirstOrThrow();
  return count;
};

/** What is waiting for the owner's word, if the account is held. */
export const findHold = async (
  ctx: Context,
  userId: string,
): Promise<Hold | null> => {
  const restore = await findRestore(ctx.db, userId);
  if (!restore?.held) {
    return null;
  }
  return {
    backedUpAt: restore.backedUpAt,
    sails: await countShared(ctx.db, 'sails', userId),
    posts: await countShared(ctx.db, 'posts', userId),
    liveTracks: (await liveTracks(ctx, userId)).length,
    followers: (await followers(ctx, userId)).length,
  };
};
