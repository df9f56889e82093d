import {lockUser} from '../accounts/queries';
import type {Db} from '../database';

/**
 * Runs a change to a user's sails in a transaction, after any other, under the next revision.
 * Revisions keep up with the clock, so they still rise after a backup has been restored.
 */
export const revising = <Result>(
  db: Db,
  userId: string,
  change: (trx: Db, revision: number) => Promise<Result>,
) =>
  db.transaction().execute(async trx => {
    const {sailsRevision} = await lockUser(trx, userId);
    const revision = Math.max(sailsRevision + 1, Date.now());
    await trx
      .updateTable('users')
      .set({sailsRevision: revision})
      .where('id', '=', userId)
      .execute();
    return change(trx, revision);
  });
