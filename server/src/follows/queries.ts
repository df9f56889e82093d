import {isoNow} from '@sailtrack/core/time';
import {requireVisibleUser} from '../access';
import {betweenSailors} from '../accounts/queries';
import type {Db} from '../database';
import {orNotFound} from '../errors';
import {notify, retract} from '../notices/notify';
import {postsAnsweredBy, recount} from '../posts/tally';

export const follow = (db: Db, followerId: string, followeeId: string) =>
  betweenSailors(db, [followerId, followeeId], async trx => {
    const {approveFollowers} = await requireVisibleUser(
      trx,
      followerId,
      followeeId,
    );
    const {status, createdAt} = await trx
      .insertInto('follows')
      .values({
        followerId,
        followeeId,
        status: approveFollowers ? 'pending' : 'accepted',
        createdAt: isoNow(),
      })
      .onConflict(conflict =>
        conflict.columns(['followerId', 'followeeId']).doUpdateSet(({ref}) => ({
          status: approveFollowers ? ref('follows.status') : 'accepted',
        })),
      )
      .returning(['status', 'createdAt'])
      .executeTakeFirstOrThrow();
    const kind = status === 'pending' ? 'request' : 'follow';
    await notify(trx, [followeeId], {kind, sailorId: followerId}, createdAt);
    return status;
  });

export const approveFollow = async (
  db: Db,
  followerId: string,
  followeeId: string,
) =>
  orNotFound(
    await db
      .updateTable('follows')
      .set({status: 'accepted'})
      .where('followerId', '=', followerId)
      .where('followeeId', '=', followeeId)
      .returning('status')
      .executeTakeFirst(),
  );

/** Ends a follow, or a request for one. */
export const endFollow = async (
  db: Db,
  followerId: string,
  followeeId: string,
) => {
  await db
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .execute();
  for (const kind of ['follow', 'request'] as const) {
    await retract(db, {kind, userId: followeeId, sailorId: followerId});
  }
};

const putAshore = (db: Db, userId: string, ownerId: string) =>
  db
    .deleteFrom('crew')
    .where('userId', '=', userId)
    .where(
      'boatId',
      'in',
      db.selectFrom('boats').select('id').where('ownerId', '=', ownerId),
    )
    .execute();

const recountBetween = async (trx: Db, oneId: string, otherId: string) =>
  recount(trx, [
    ...(await postsAnsweredBy(trx, oneId, otherId)),
    ...(await postsAnsweredBy(trx, otherId, oneId)),
  ]);

/** Ends every tie between the two. */
export const block = (db: Db, blockerId: string, blockedId: string) =>
  betweenSailors(db, [blockerId, blockedId], async trx => {
    await trx
      .insertInto('blocks')
      .values({blockerId, blockedId, createdAt: isoNow()})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    for (const [oneId, otherId] of [
      [blockerId, blockedId],
      [blockedId, blockerId],
    ]) {
      await endFollow(trx, oneId, otherId);
      await putAshore(trx, oneId, otherId);
      await retract(trx, {userId: oneId, sailorId: otherId});
    }
    await recountBetween(trx, blockerId, blockedId);
  });

export const unblock = (db: Db, blockerId: string, blockedId: string) =>
  db.transaction().execute(async trx => {
    await trx
      .deleteFrom('blocks')
      .where('blockerId', '=', blockerId)
      .where('blockedId', '=', blockedId)
      .execute();
    await recountBetween(trx, blockerId, blockedId);
  });
