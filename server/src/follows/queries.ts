import {isoNow} from '@sailtrack/core/time';
import {requireVisibleUser} from '../access';
import {betweenSailors} from '../accounts/queries';
import type {Db} from '../database';
import {orNotFound} from '../errors';

export const follow = (db: Db, followerId: string, followeeId: string) =>
  betweenSailors(db, [followerId, followeeId], async trx => {
    const {approveFollowers} = await requireVisibleUser(
      trx,
      followerId,
      followeeId,
    );
    const {status} = await trx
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
      .returning('status')
      .executeTakeFirstOrThrow();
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
export const endFollow = (db: Db, followerId: string, followeeId: string) =>
  db
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .execute();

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

/** Ends every tie between the two. */
export const block = (db: Db, blockerId: string, blockedId: string) =>
  betweenSailors(db, [blockerId, blockedId], async trx => {
    await trx
      .insertInto('blocks')
      .values({blockerId, blockedId, createdAt: isoNow()})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await endFollow(trx, blockerId, blockedId);
    await endFollow(trx, blockedId, blockerId);
    await putAshore(trx, blockerId, blockedId);
    await putAshore(trx, blockedId, blockerId);
  });

export const unblock = (db: Db, blockerId: string, blockedId: string) =>
  db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
